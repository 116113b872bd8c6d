import fc from 'fast-check';
import { expect, it } from 'vitest';
import { getTileBounds, listTiles, type TileId } from './tileGrid';

it('the interior of a tile is covered by that tile alone', () => {
  fc.assert(
    fc.property(fc.nat(14), fc.nat(), fc.nat(), (zoom, column, row) => {
      const tileId: TileId = [zoom, column % 2 ** zoom, row % 2 ** zoom];
      expect(listTiles(getTileBounds(tileId, -0.01), zoom)).toEqual([tileId]);
    }),
  );
});

it('bounds at the antimeridian and the poles list no tile outside the grid', () => {
  expect(listTiles([-180, -90, 180, 90], 1)).toHaveLength(4);
});
