export const COLUMN_COUNT = 3;
export const TILE_GAP = 8;

/** `x` is measured from the start edge of the grid. */
export interface Offset {
  x: number;
  y: number;
}

export function getTileOffset(index: number, tileSize: number): Offset {
  'worklet';
  const stride = tileSize + TILE_GAP;
  return { x: (index % COLUMN_COUNT) * stride, y: Math.floor(index / COLUMN_COUNT) * stride };
}

/** Returns the index, below `tileCount`, of the tile nearest to `offset`. */
export function getNearestIndex(offset: Offset, tileSize: number, tileCount: number): number {
  'worklet';
  const stride = tileSize + TILE_GAP;
  const column = Math.min(Math.max(Math.round(offset.x / stride), 0), COLUMN_COUNT - 1);
  const row = Math.max(Math.round(offset.y / stride), 0);
  return Math.min(row * COLUMN_COUNT + column, tileCount - 1);
}

export function moveItem<Item>(items: readonly Item[], fromIndex: number, toIndex: number): Item[] {
  const result = [...items];
  result.splice(toIndex, 0, ...result.splice(fromIndex, 1));
  return result;
}
