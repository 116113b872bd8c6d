import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getNearestIndex, getTileOffset, moveItem } from './gridLayout';

const tileSizes = fc.integer({ min: 60, max: 200 });

test('a tile dragged by less than half its size keeps its index', () => {
  const ratios = fc.double({ min: -0.5, max: 0.5, noNaN: true });
  fc.assert(
    fc.property(fc.nat(8), tileSizes, ratios, ratios, (index, tileSize, ratioX, ratioY) => {
      const { x, y } = getTileOffset(index, tileSize);
      const offset = { x: x + ratioX * tileSize, y: y + ratioY * tileSize };
      expect(getNearestIndex(offset, tileSize, 9)).toBe(index);
    }),
  );
});

test('a drop at any offset moves the item to an existing index and keeps the others in order', () => {
  const offsets = fc.record({ x: fc.integer(), y: fc.integer() });
  const itemLists = fc.uniqueArray(fc.nat(), { minLength: 1, maxLength: 9 });
  fc.assert(
    fc.property(itemLists, fc.nat(), offsets, tileSizes, (items, seed, offset, tileSize) => {
      const fromIndex = seed % items.length;
      const toIndex = getNearestIndex(offset, tileSize, items.length);
      const result = moveItem(items, fromIndex, toIndex);
      const isOtherItem = item => item !== items[fromIndex];
      expect(result[toIndex]).toBe(items[fromIndex]);
      expect(result.filter(isOtherItem)).toEqual(items.filter(isOtherItem));
    }),
  );
});
