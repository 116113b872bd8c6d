const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';
const BIDI_CONTROL_PATTERN = /[\u202A-\u202E\u2066-\u2069]/g;

/** Matches an http, https or `www.` address, with balanced parentheses and without trailing punctuation. */
export const WEB_LINK_PATTERN =
  /\b(?:https?:\/\/|www\.(?=[\w-]+\.\w))(?:[^\s<>"()]|\([^\s<>"()]*\))*(?:[^\s<>"().,;:!?'’”»…،؟\]]|\([^\s<>"()]*\))/i;

/** Removes the embedding, override and isolate controls that can reorder adjacent text. */
export function stripBidiControls(text: string): string {
  return text.replace(BIDI_CONTROL_PATTERN, '');
}

/** Wraps `text` so that its direction does not affect the sentence that contains it. */
export function isolateBidiText(text: string): string {
  return `${FIRST_STRONG_ISOLATE}${stripBidiControls(text)}${POP_DIRECTIONAL_ISOLATE}`;
}
