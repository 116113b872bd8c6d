import type { TextDirection } from '@carnation/contract';
import { isolateBidiText } from '@/utils/formatUserText';

export const RIGHT_TO_LEFT_MARK = '\u200F';
/** The Hebrew, Arabic, Syriac and Thaana blocks, with their presentation forms. */
const RTL_CHARACTER_PATTERN = /[\u05D0-\u08C9\uFB1D-\uFDFF\uFE70-\uFEFC]/;
const LETTER_PATTERN = /\p{L}/u;

/** Returns the direction of the first letter of `text`, or undefined if it has no letter. */
export function detectTextDirection(text: string): TextDirection | undefined {
  const letter = LETTER_PATTERN.exec(text)?.[0];
  if (letter === undefined) {
    return undefined;
  }
  return RTL_CHARACTER_PATTERN.test(letter) ? 'rtl' : 'ltr';
}

/** Keeps a left-to-right `text` from absorbing the digits and punctuation that follow it. */
export function isolateLtrText(text: string): string {
  const isLtr = !text.startsWith(RIGHT_TO_LEFT_MARK) && detectTextDirection(text) === 'ltr';
  return isLtr ? isolateBidiText(text) : text;
}

/**
 * Platforms take a paragraph's direction from its first letter, so a right-to-left `text` that
 * starts with a Latin name or a number gets a leading direction mark.
 */
export function markRtlText(text: string): string {
  return text.search(RTL_CHARACTER_PATTERN) > 0 ? RIGHT_TO_LEFT_MARK + text : text;
}
