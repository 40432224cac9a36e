import { MAX_TILE_LEVEL, MAX_ZOOM, MIN_ZOOM, TILE_SIZE_POINTS } from '@/constants/map';
import type { Camera, Coordinate, Size, Tile } from '@/types/places';

const MAX_MERCATOR_LATITUDE = 85.0511;
const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;
/** Fitting stops at the deepest tile level, so that a single place opens on a sharp map. */
const MAX_FIT_ZOOM = MAX_TILE_LEVEL;
/** Switches to the next level a little early, which keeps labels between 0.8 and 1.6 times their size. */
const TILE_LEVEL_BIAS = 0.3;

/** Web Mercator position: the world spans 0 to 1 from its north-west corner and repeats along `x`. */
export interface WorldPoint {
  x: number;
  y: number;
}

export interface WorldCamera extends WorldPoint {
  zoom: number;
}

export interface Insets {
  top: number;
  bottom: number;
  horizontal: number;
}

export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

function clamp(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

export function getWorldSize(zoom: number): number {
  'worklet';
  return TILE_SIZE_POINTS * 2 ** zoom;
}

/** Returns the horizontal distance from `fromX` to the nearest repetition of `toX`, between -0.5 and 0.5. */
export function getWrappedOffset(fromX: number, toX: number): number {
  'worklet';
  return toX - fromX - Math.round(toX - fromX);
}

export function getTileLevel(zoom: number): number {
  'worklet';
  return clamp(Math.floor(zoom + TILE_LEVEL_BIAS), 0, MAX_TILE_LEVEL);
}

export function clampZoom(zoom: number): number {
  'worklet';
  return clamp(zoom, MIN_ZOOM, MAX_ZOOM);
}

/** Moves the map with a drag of `changeX` and `changeY` points. */
export function panCamera(camera: WorldCamera, changeX: number, changeY: number): WorldCamera {
  'worklet';
  const worldSize = getWorldSize(camera.zoom);
  return {
    x: camera.x - changeX / worldSize,
    y: clamp(camera.y - changeY / worldSize, 0, 1),
    zoom: camera.zoom,
  };
}

/** Zooms so that the point at `offsetX` and `offsetY` from the view's centre stays fixed on screen. */
export function zoomCamera(
  camera: WorldCamera,
  zoomChange: number,
  offsetX: number,
  offsetY: number,
): WorldCamera {
  'worklet';
  const focused = panCamera(camera, -offsetX, -offsetY);
  return panCamera(
    { x: focused.x, y: focused.y, zoom: clampZoom(camera.zoom + zoomChange) },
    offsetX,
    offsetY,
  );
}

export function projectCoordinate({ lat, lng }: Coordinate): WorldPoint {
  const latitude = clamp(lat, -MAX_MERCATOR_LATITUDE, MAX_MERCATOR_LATITUDE) * RADIANS_PER_DEGREE;
  return { x: lng / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(latitude)) / (2 * Math.PI) };
}

export function unprojectPoint({ x, y }: WorldPoint): Coordinate {
  return {
    lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lng: getWrappedOffset(0.5, x) * 360,
  };
}

export function toWorldCamera(camera: Camera): WorldCamera {
  return { ...projectCoordinate(camera), zoom: camera.zoom };
}

export function toCamera(camera: WorldCamera): Camera {
  return { ...unprojectPoint(camera), zoom: camera.zoom };
}

/** `west` and `east` are not wrapped, so they can exceed ±180. */
export function getVisibleBounds(camera: Camera, size: Size): Bounds {
  const { x, y } = projectCoordinate(camera);
  const worldSize = getWorldSize(camera.zoom);
  const halfSpanDegrees = (size.width / worldSize) * 180;
  const halfHeight = size.height / worldSize / 2;
  return {
    west: camera.lng - halfSpanDegrees,
    east: camera.lng + halfSpanDegrees,
    north: unprojectPoint({ x, y: y - halfHeight }).lat,
    south: unprojectPoint({ x, y: y + halfHeight }).lat,
  };
}

/** Returns the shortest horizontal range that holds every value of `xValues`. It can cross the antimeridian. */
function getShortestRange(xValues: number[]): { start: number; length: number } {
  const sorted = [...xValues].sort((first, second) => first - second);
  let range = { start: sorted[0]!, length: sorted.at(-1)! - sorted[0]! };
  for (let index = 1; index < sorted.length; index += 1) {
    const length = 1 - (sorted[index]! - sorted[index - 1]!);
    if (length < range.length) range = { start: sorted[index]!, length };
  }
  return range;
}

/** Returns the camera that shows all of `coordinates`, which must not be empty, inside `insets`. */
export function fitCamera(
  coordinates: Coordinate[],
  size: Size,
  insets: Insets,
  maxZoom: number = MAX_FIT_ZOOM,
): Camera {
  const points = coordinates.map(projectCoordinate);
  const horizontalRange = getShortestRange(points.map((point) => point.x));
  const top = points.reduce((minimum, point) => Math.min(minimum, point.y), 1);
  const bottom = points.reduce((maximum, point) => Math.max(maximum, point.y), 0);
  const worldSize = Math.min(
    Math.max(size.width - 2 * insets.horizontal, 1) / horizontalRange.length,
    Math.max(size.height - insets.top - insets.bottom, 1) / Math.max(bottom - top, 0),
  );
  const centered = {
    x: horizontalRange.start + horizontalRange.length / 2,
    y: (top + bottom) / 2,
    zoom: clamp(Math.log2(worldSize / TILE_SIZE_POINTS), MIN_ZOOM, maxZoom),
  };
  return toCamera(panCamera(centered, 0, (insets.top - insets.bottom) / 2));
}

/** Returns the tiles of `level` that cover `size`. Columns are not wrapped, so they can be out of range. */
export function getCoveringTiles(camera: WorldCamera, size: Size, level: number): Tile[] {
  const tileCount = 2 ** level;
  const halfWidth = size.width / getWorldSize(camera.zoom) / 2;
  const halfHeight = size.height / getWorldSize(camera.zoom) / 2;
  const toIndex = (position: number): number => Math.floor(position * tileCount);
  const lastRow = Math.min(toIndex(camera.y + halfHeight), tileCount - 1);
  const tiles: Tile[] = [];
  for (let row = Math.max(toIndex(camera.y - halfHeight), 0); row <= lastRow; row += 1) {
    for (let column = toIndex(camera.x - halfWidth); column <= toIndex(camera.x + halfWidth); column += 1) {
      tiles.push({ level, column, row });
    }
  }
  return tiles;
}

export function getTileFileName({ level, column, row }: Tile): string {
  const tileCount = 2 ** level;
  return `${level}-${((column % tileCount) + tileCount) % tileCount}-${row}.png`;
}

/** Returns the distance on screen, in points, between two coordinates at `zoom`. */
export function getScreenDistance(from: Coordinate, to: Coordinate, zoom: number): number {
  const start = projectCoordinate(from);
  const end = projectCoordinate(to);
  return Math.hypot(getWrappedOffset(start.x, end.x), end.y - start.y) * getWorldSize(zoom);
}

/** Returns the great-circle distance. */
export function getDistanceKm(from: Coordinate, to: Coordinate): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(Math.sqrt(haversine), 1));
}

/** Returns whether `coordinate` is on screen and inside `insets`. */
export function isInView(coordinate: Coordinate, camera: Camera, size: Size, insets: Insets): boolean {
  const point = projectCoordinate(coordinate);
  const center = projectCoordinate(camera);
  const worldSize = getWorldSize(camera.zoom);
  const offsetX = Math.round(getWrappedOffset(center.x, point.x) * worldSize);
  const screenY = Math.round(size.height / 2 + (point.y - center.y) * worldSize);
  return (
    Math.abs(offsetX) <= size.width / 2 - insets.horizontal &&
    screenY >= insets.top &&
    screenY <= size.height - insets.bottom
  );
}
