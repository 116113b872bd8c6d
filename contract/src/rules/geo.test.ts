import fc from 'fast-check';
import { expect, test } from 'vitest';
import { positionArbitrary } from '../../../dev/testing/arbitraries';
import { getDistanceKm, snapToGrid } from './geo';

test('snapToGrid moves a position by less than 1 km, and leaves a cell centre unchanged', () => {
  fc.assert(
    fc.property(positionArbitrary, position => {
      const cell = snapToGrid(position);
      expect(getDistanceKm(position, cell)).toBeLessThan(1);
      expect(snapToGrid(cell)).toEqual(cell);
    }),
    { numRuns: 2000 },
  );
});

test('getDistanceKm measures across the antimeridian', () => {
  expect(getDistanceKm({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 })).toBeCloseTo(111.2, 1);
});
