import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getAge } from './age';

test('getAge never exceeds the age on the local calendar of any time zone', () => {
  const timeArbitrary = fc.integer({ min: Date.UTC(2026, 4, 8), max: Date.UTC(2026, 4, 12) });
  fc.assert(
    fc.property(timeArbitrary, fc.integer({ min: -12, max: 14 }), (timeMs, offsetHours) => {
      const localDate = new Date(timeMs + offsetHours * 3_600_000).toISOString().slice(0, 10);
      expect(getAge('2008-05-10', new Date(timeMs))).toBeLessThanOrEqual(
        localDate < '2026-05-10' ? 17 : 18,
      );
    }),
  );
});

test('getAge counts 29 February from 1 March', () => {
  expect(getAge('2008-02-29', new Date('2026-02-28T23:00:00Z'))).toBe(17);
  expect(getAge('2008-02-29', new Date('2026-03-01T12:00:00Z'))).toBe(18);
});
