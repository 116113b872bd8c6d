export const GLYPH_RANGE_SIZE = 256;

/** First code points of the ranges that have glyphs: Latin, Greek, Cyrillic and punctuation. */
const GLYPH_RANGE_STARTS = new Set([0x0000, 0x0100, 0x0200, 0x0300, 0x0400, 0x1e00, 0x2000]);

export function hasGlyph(character: string): boolean {
  const codePoint = character.codePointAt(0) ?? 0;
  const rangeStart = codePoint - (codePoint % GLYPH_RANGE_SIZE);
  return GLYPH_RANGE_STARTS.has(rangeStart) && !/\p{C}/u.test(character);
}

/** Returns the first of `candidates` that is a non-empty string with a glyph for every character. */
export function selectLabel(...candidates: unknown[]): string | undefined {
  return candidates.find(
    (text): text is string => typeof text === 'string' && text !== '' && [...text].every(hasGlyph),
  );
}
