import { splitGraphemes } from 'unicode-segmenter/grapheme';

const PRINTABLE_ASCII = /^[ -~\n]*$/;
const INVISIBLE_CHARACTERS = /[\p{Cc}\p{Default_Ignorable_Code_Point}\u2800\ufff9-\ufffc]/gu;
/** Joiners, variation selectors and tags: invisible, and required by emoji and by several scripts. */
const SHAPING_CHARACTER = /\u200c|\u200d|[\ufe00-\ufe0f]|[\u{e0020}-\u{e007f}]/u;
const VISIBLE_CHARACTER = /[^\p{M}\p{Cf}\p{Z}]/u;
/** Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel points, and the Arabic tatweel. */
const ACCENTS = /[\u0300-\u036f]|[\u0591-\u05c7]|[\u064b-\u065f]|\u0670|\u0640/g;
/** Characters that have no Unicode decomposition and that people type as their plain form. */
const SEARCH_FOLDS: Record<string, string> = {
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ħ: 'h',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
  ς: 'σ',
  // Arabic teh marbuta as heh, and alef maksura as yeh.
  '\u0629': '\u0647',
  '\u0649': '\u064a',
  '‘': "'",
  '’': "'",
};
const DECIMAL_DIGIT = /\p{Nd}/u;

/** Splits `text` into user-perceived characters. */
export function splitCharacters(text: string): string[] {
  return PRINTABLE_ASCII.test(text) ? text.split('') : [...splitGraphemes(text)];
}

export function countCharacters(text: string): number {
  return splitCharacters(text).length;
}

/** PostgreSQL cannot store NUL or a lone surrogate. */
export function isStorableText(text: string): boolean {
  return !text.includes('\0') && !/\p{Cs}/u.test(text);
}

function hasVisibleCharacter(text: string): boolean {
  return VISIBLE_CHARACTER.test(text.replace(INVISIBLE_CHARACTERS, ''));
}

/** Unifies line breaks and trims. Text without a visible character becomes empty. */
export function normalizeBodyText(text: string): string {
  return hasVisibleCharacter(text) ? text.replace(/\r\n?/g, '\n').trim() : '';
}

/** Returns one line without the characters that could hide, reverse or blank a name. */
export function normalizeName(text: string): string {
  const words = text
    .replace(/\ufeff/g, '')
    .split(/\s+/)
    .map(word =>
      word.replace(INVISIBLE_CHARACTERS, match => (SHAPING_CHARACTER.test(match) ? match : '')),
    )
    .map(word =>
      splitCharacters(word)
        .filter(character => character.replace(INVISIBLE_CHARACTERS, '') !== '')
        .join(''),
    );
  return words.filter(hasVisibleCharacter).join(' ').normalize('NFC');
}

/** Returns the form in which texts are compared: without case, accents or repeated spaces. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(ACCENTS, '')
    .toUpperCase()
    .toLowerCase()
    .replace(/[^ -~]/g, character => SEARCH_FOLDS[character] ?? character)
    .split(/\s+/)
    .map(word => word.replace(INVISIBLE_CHARACTERS, ''))
    .filter(Boolean)
    .join(' ')
    .normalize('NFC');
}

/** Accepts any case, full-width characters, `mailto:`, `Name <address>` and trailing punctuation. */
export function normalizeEmail(text: string): string {
  const cleanText = text.normalize('NFKC').replace(INVISIBLE_CHARACTERS, '').toLowerCase();
  const address = /^[^<>]*<([^<>]+)>[^<>@]*$/.exec(cleanText)?.[1] ?? cleanText;
  return address
    .trim()
    .replace(/^mailto:/, '')
    .replace(/。/g, '.')
    .replace(/[.,;]$/, '');
}

/** Unicode encodes the digits of each script as a contiguous run that starts at zero. */
function getDigitValue(digit: string): number {
  const codePoint = digit.codePointAt(0) ?? 0;
  let offset = 0;
  while (DECIMAL_DIGIT.test(String.fromCodePoint(codePoint - offset - 1))) {
    offset += 1;
  }
  return offset % 10;
}

/** Returns the digits of `text` in ASCII, whichever script they were typed in. */
export function extractDigits(text: string): string {
  return [...text]
    .filter(character => DECIMAL_DIGIT.test(character))
    .map(getDigitValue)
    .join('');
}
