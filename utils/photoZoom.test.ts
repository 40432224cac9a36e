import { constrainZoom, getFittedSize, MAX_ZOOM_SCALE, NO_ZOOM, zoomAroundPoint } from './photoZoom';

const viewport = { width: 400, height: 800 };
const fittedSize = { width: 400, height: 300 };

test('fits a landscape photo to the width of the viewport', () => {
  expect(getFittedSize({ width: 2048, height: 1536 }, viewport)).toEqual(fittedSize);
});

test('keeps the content under the focal point still', () => {
  expect(zoomAroundPoint(NO_ZOOM, 2, 100, -50)).toEqual({ scale: 2, x: -100, y: 50 });
});

test.each([
  [0.2, 1],
  [100, MAX_ZOOM_SCALE],
])('limits a factor of %d to a scale of %d', (factor, expectedScale) => {
  expect(zoomAroundPoint(NO_ZOOM, factor, 0, 0).scale).toBe(expectedScale);
});

test('stops panning at the edge of the photo', () => {
  expect(constrainZoom({ scale: 2, x: -999, y: 0 }, fittedSize, viewport).x).toBe(-200);
});

test('centres the photo on an axis where it fits', () => {
  expect(constrainZoom({ scale: 2, x: 0, y: 90 }, fittedSize, viewport).y).toBe(0);
});
