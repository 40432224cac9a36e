import type { ImageSize } from './photos';

export const MAX_ZOOM_SCALE = 5;

/** `x` and `y` are the offset of the photo's centre from the viewport's centre. */
export interface Zoom {
  scale: number;
  x: number;
  y: number;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

/** Returns the largest size with the shape of `photo` that fits in `viewport`. */
export function getFittedSize(photo: ImageSize, viewport: ImageSize): ImageSize {
  const scale = Math.min(viewport.width / photo.width, viewport.height / photo.height);
  return { width: photo.width * scale, height: photo.height * scale };
}

/** Multiplies the scale by `factor`, within its limits, keeping the content under the focal point still. */
export function zoomAroundPoint(zoom: Zoom, factor: number, focalX: number, focalY: number): Zoom {
  'worklet';
  const scale = Math.min(Math.max(zoom.scale * factor, 1), MAX_ZOOM_SCALE);
  const ratio = scale / zoom.scale;
  return { scale, x: focalX - (focalX - zoom.x) * ratio, y: focalY - (focalY - zoom.y) * ratio };
}

/** Limits the offset so that no gap opens beside the photo on an axis where it overflows `viewport`. */
export function constrainZoom(zoom: Zoom, fittedSize: ImageSize, viewport: ImageSize): Zoom {
  'worklet';
  const maxX = Math.max((fittedSize.width * zoom.scale - viewport.width) / 2, 0);
  const maxY = Math.max((fittedSize.height * zoom.scale - viewport.height) / 2, 0);
  return {
    scale: zoom.scale,
    x: Math.min(Math.max(zoom.x, -maxX), maxX),
    y: Math.min(Math.max(zoom.y, -maxY), maxY),
  };
}
