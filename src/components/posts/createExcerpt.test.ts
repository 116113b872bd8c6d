import { expect, test } from 'vitest';
import { createExcerpt } from './createExcerpt';

test.each([
  ['keeps a text of 320 perceived characters', '🏳️‍🌈'.repeat(320), null],
  ['never splits a character', '🏳️‍🌈'.repeat(321), `${'🏳️‍🌈'.repeat(240)}…`],
  ['cuts between words', 'rainbows '.repeat(50), `${'rainbows '.repeat(26).trim()}…`],
  ['keeps 8 lines', 'a\n'.repeat(30), `${'a\n'.repeat(8).trim()}…`],
])('%s', (_title, text, expected) => {
  expect(createExcerpt(text)).toBe(expected);
});
