const COLUMN_COUNT = 3;
const GAP = 14;

interface Point {
  x: number;
  y: number;
}

export function getTileSize(gridWidth: number): number {
  return (gridWidth - (COLUMN_COUNT - 1) * GAP) / COLUMN_COUNT;
}

export function getGridHeight(tileCount: number, tileSize: number): number {
  return Math.ceil(tileCount / COLUMN_COUNT) * (tileSize + GAP) - GAP;
}

/** Returns the top left corner of the tile at `index`. */
export function getTileOrigin(index: number, tileSize: number): Point {
  'worklet';
  const pitch = tileSize + GAP;
  return { x: (index % COLUMN_COUNT) * pitch, y: Math.floor(index / COLUMN_COUNT) * pitch };
}

/** Returns the index, below `tileCount`, of the tile whose origin is nearest to `origin`. */
export function findNearestTileIndex(origin: Point, tileSize: number, tileCount: number): number {
  'worklet';
  const pitch = tileSize + GAP;
  const columnIndex = Math.min(Math.max(Math.round(origin.x / pitch), 0), COLUMN_COUNT - 1);
  const rowIndex = Math.max(Math.round(origin.y / pitch), 0);
  return Math.min(rowIndex * COLUMN_COUNT + columnIndex, tileCount - 1);
}

export function moveItem<Item>(items: Item[], fromIndex: number, toIndex: number): Item[] {
  'worklet';
  const movedItems = [...items];
  movedItems.splice(toIndex, 0, ...movedItems.splice(fromIndex, 1));
  return movedItems;
}
