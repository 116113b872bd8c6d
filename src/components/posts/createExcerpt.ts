import { splitCharacters } from '@carnation/contract';

const EXCERPT_LENGTH = 240;
const EXCERPT_LINE_COUNT = 8;
/** A text up to this length is shown whole, so that "Read more" never reveals only a few words. */
const MAX_WHOLE_LENGTH = 320;

/** Returns the start of a long `text`, cut between words where it has spaces, or null for a short one. */
export function createExcerpt(text: string): string | null {
  const firstLines = text.split('\n', EXCERPT_LINE_COUNT).join('\n');
  const characters = firstLines.length > MAX_WHOLE_LENGTH ? splitCharacters(firstLines) : [];
  const excerpt =
    characters.length > MAX_WHOLE_LENGTH
      ? characters
          .slice(0, EXCERPT_LENGTH)
          .join('')
          .replace(/\s\S{0,20}$/, '')
      : firstLines;
  return excerpt === text ? null : `${excerpt.replace(/[\s.,]+$/, '')}…`;
}
