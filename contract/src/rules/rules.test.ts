import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { positionArbitrary } from '../../../dev/testing/arbitraries';
import {
  createNameSchema,
  createTextSchema,
  emailSchema,
  signInCodeSchema,
} from '../core/validation';
import { getAge } from './age';
import { getDistanceKm, snapToGrid } from './geo';
import { countCharacters, normalizeName, normalizeSearchText } from './text';

describe('grid', () => {
  test('moves a position by less than 1 km, and leaves a cell centre unchanged', () => {
    fc.assert(
      fc.property(positionArbitrary, position => {
        const cell = snapToGrid(position);
        expect(getDistanceKm(position, cell)).toBeLessThan(1);
        expect(snapToGrid(cell)).toEqual(cell);
      }),
      { numRuns: 2000 },
    );
  });

  test('measures distance across the antimeridian', () => {
    expect(getDistanceKm({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 })).toBeCloseTo(111.2, 1);
  });
});

describe('age', () => {
  test('never exceeds the age on the local calendar of any time zone', () => {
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

  test('counts 29 February from 1 March', () => {
    expect(getAge('2008-02-29', new Date('2026-02-28T23:00:00Z'))).toBe(17);
    expect(getAge('2008-02-29', new Date('2026-03-01T12:00:00Z'))).toBe(18);
  });
});

describe('text', () => {
  test.each([
    'Sam@Example.com',
    ' sam@example.com\n',
    'mailto:sam@example.com',
    'Sam <sam@example.com>',
    'ｓａｍ＠example。com',
    '\u200esam@example.com.',
  ])('reads the address %j', input => {
    expect(emailSchema.parse(input)).toBe('sam@example.com');
  });

  test.each([
    'sam',
    'sam@example',
    'a@example.com, b@example.com',
    'sam@example.com\r\nBcc: b@example.com',
  ])('refuses the address %j', input => {
    expect(emailSchema.safeParse(input).success).toBe(false);
  });

  test.each([' 042 917\n', '042-917', '٠٤٢٩١٧', '０４２９１７', '๐๔๒๙๑๗'])(
    'reads the code %j',
    input => {
      expect(signInCodeSchema.parse(input)).toBe('042917');
    },
  );

  test.each([
    ['Zoë', 'zoe'],
    ['  ŁUKASZ  Ø ', 'lukasz o'],
    ['Straße', 'STRASSE'],
    ['İpek', 'ıpek'],
    ['ΝΊΚΟΣ', 'νικοσ'],
    ['مُحَمَّد', 'محمد'],
    ['السعودية', 'السعوديه'],
    ['أفريقيا الوسطى', 'افريقيا الوسطي'],
  ])('searches %j and %j alike', (first, second) => {
    expect(normalizeSearchText(first)).toBe(normalizeSearchText(second));
  });

  test('removes invisible and direction-changing characters wherever they stand in a name', () => {
    const invisibleArbitrary = fc.constantFrom(
      ...'\u202e\u2066\u200b\u200f\u00ad\u3164\u2800\ufeff\u0007',
    );
    fc.assert(
      fc.property(invisibleArbitrary, fc.nat(7), (character, index) => {
        expect(normalizeName('Zoë Lee'.slice(0, index) + character + 'Zoë Lee'.slice(index))).toBe(
          'Zoë Lee',
        );
      }),
    );
  });

  test('counts characters as Intl.Segmenter does', () => {
    const textArbitrary = fc.string({
      unit: fc.constantFrom('a', ' ', '\n', 'e\u0301', '🏳️‍🌈', '👨‍👨‍👦', '🇹🇭', '한', 'ที่'),
    });
    fc.assert(
      fc.property(textArbitrary, text => {
        expect(countCharacters(text)).toBe([...new Intl.Segmenter().segment(text)].length);
      }),
    );
  });

  test.each(['a\0b', 'a\ud800b', `a${'\u0301'.repeat(50)}b`, '\u200b \n'])(
    'refuses the text %j',
    input => {
      expect(createTextSchema(1, 100).safeParse(input).success).toBe(false);
      expect(createNameSchema(1, 100).safeParse(input).success).toBe(false);
    },
  );
});
