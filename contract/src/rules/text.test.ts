import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  createNameSchema,
  createTextSchema,
  emailSchema,
  signInCodeSchema,
} from '../core/validation';
import { countCharacters, normalizeName, normalizeSearchText } from './text';

test.each([
  'Sam@Example.com',
  ' sam@example.com\n',
  'mailto:sam@example.com',
  'Sam <sam@example.com>',
  'ｓａｍ＠example。com',
  '\u200esam@example.com.',
])('parses the address %j', input => {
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
  'parses the code %j',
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
])('normalises %j and %j to the same search text', (first, second) => {
  expect(normalizeSearchText(first)).toBe(normalizeSearchText(second));
});

test('removes invisible and direction-changing characters at any index of a name', () => {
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
