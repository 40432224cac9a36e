import fc from 'fast-check';

import { MAX_TILE_LEVEL, MAX_ZOOM } from '@/constants/map';
import { PROPERTY_OPTIONS } from '@/test/support/arbitraries';

import {
  fitCamera,
  getDistanceKm,
  getTileFileName,
  isInView,
  panCamera,
  projectCoordinate,
  unprojectPoint,
  zoomCamera,
} from './mapGeometry';

const SIZE = { width: 390, height: 844 };
const INSETS = { top: 180, bottom: 120, horizontal: 44 };

test('unprojecting reverses projecting', () => {
  expect(unprojectPoint(projectCoordinate({ lat: -33.87, lng: 151.21 }))).toEqual({
    lat: expect.closeTo(-33.87),
    lng: expect.closeTo(151.21),
  });
});

test('a fitted camera has every coordinate in view', () => {
  const coordinate = fc.record({
    lat: fc.integer({ min: -70, max: 70 }),
    lng: fc.integer({ min: -120, max: 150 }),
  });
  fc.assert(
    fc.property(fc.array(coordinate, { minLength: 1 }), (coordinates) => {
      const camera = fitCamera(coordinates, SIZE, INSETS);
      return coordinates.every((item) => isInView(item, camera, SIZE, INSETS));
    }),
    PROPERTY_OPTIONS,
  );
});

test('fits across the antimeridian if that is shorter', () => {
  const camera = fitCamera(
    [
      { lat: -18, lng: 178 },
      { lat: -14, lng: -172 },
    ],
    SIZE,
    INSETS,
  );

  expect(camera.lng).toBeCloseTo(-177);
});

test('fits a single coordinate at the deepest tile level', () => {
  expect(fitCamera([{ lat: 37, lng: 23 }], SIZE, INSETS).zoom).toBe(MAX_TILE_LEVEL);
});

test('zooming keeps the focal point in place', () => {
  const camera = { x: 0.5, y: 0.4, zoom: 3 };
  const { x, y } = panCamera(camera, -100, -50);

  expect(panCamera(zoomCamera(camera, 1, 100, 50), -100, -50)).toEqual({
    x: expect.closeTo(x, 6),
    y: expect.closeTo(y, 6),
    zoom: 4,
  });
});

test('zooming stops at the maximum', () => {
  expect(zoomCamera({ x: 0.5, y: 0.5, zoom: MAX_ZOOM }, 1, 0, 0).zoom).toBe(MAX_ZOOM);
});

test('a column west of the antimeridian wraps to the last one', () => {
  expect(getTileFileName({ level: 2, column: -1, row: 1 })).toBe('2-3-1.png');
});

test('London is 343.5 km from Paris', () => {
  expect(getDistanceKm({ lat: 51.507, lng: -0.128 }, { lat: 48.857, lng: 2.352 })).toBeCloseTo(343.5, 0);
});
