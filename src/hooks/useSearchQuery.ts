import { MAX_SEARCH_LENGTH, normalizeSearchText, splitCharacters } from '@carnation/contract';
import { useDebounce } from 'use-debounce';

const DEBOUNCE_MS = 200;

/** Returns the `query` parameter for `searchText`. It is debounced, except when the text is cleared. */
export function useSearchQuery(searchText: string): string {
  const [debouncedText] = useDebounce(searchText, DEBOUNCE_MS);
  return (
    searchText &&
    splitCharacters(normalizeSearchText(debouncedText)).slice(0, MAX_SEARCH_LENGTH).join('')
  );
}
