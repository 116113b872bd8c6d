import { LANGUAGES, normalizeSearchText } from '@carnation/contract';
import type { Input, Output } from '@carnation/contract';
import { z } from 'zod';
import { createPage, decodeCursor } from '../../db/paging';
import { getCountryName } from './countries';
import { CITY_RECORDS } from './directory';
import type { CityRecord } from './directory';

interface SearchEntry {
  city: CityRecord;
  name: string;
  /** Every alternate name, each enclosed in `|`. */
  alternateNames: string;
}

type Matcher = (entry: SearchEntry, query: string) => boolean;

const hasName: Matcher = (entry, query) => entry.name === query;
const hasAlternateName: Matcher = (entry, query) => entry.alternateNames.includes(`|${query}|`);

const MAX_NAME_WORD_COUNT = 5;
const WHOLE_NAME_MATCHERS: Matcher[] = [
  hasName,
  (entry, query) => hasName(entry, `${query} city`),
  hasAlternateName,
];
/** From the best kind of match to the weakest. */
const MATCHERS: Matcher[] = [
  hasName,
  (entry, query) => entry.name.startsWith(query),
  hasAlternateName,
  (entry, query) => entry.name.includes(query),
  (entry, query) => entry.alternateNames.includes(`|${query}`),
];

let searchEntries: SearchEntry[] | undefined;

/** Makes "St. Louis", "Saint-Louis" and "st louis" equal. */
function normalizePlaceName(name: string): string {
  return normalizeSearchText(name)
    .replace(/'/g, '')
    .replace(/[\s.,()-]+/g, ' ')
    .replace(/\bst /g, 'saint ')
    .trim();
}

function findMatches(query: string, matchers: Matcher[]): CityRecord[] {
  const entries = (searchEntries ??= CITY_RECORDS.map(city => ({
    city,
    name: normalizePlaceName(city.name),
    alternateNames: `|${city.alternateNames.map(normalizePlaceName).join('|')}|`,
  })));
  const matches = matchers.flatMap(isMatch => entries.filter(entry => isMatch(entry, query)));
  return [...new Set(matches)].map(entry => entry.city);
}

function matchesCountry({ countryCode }: CityRecord, qualifier: string): boolean {
  return [countryCode, ...LANGUAGES.map(language => getCountryName(countryCode, language))].some(
    name => normalizePlaceName(name).startsWith(qualifier),
  );
}

/** Reads `query` as a whole city name followed by a country or region, as in "Portland, Oregon". */
function findQualifiedMatches(query: string): CityRecord[] {
  const words = query.split(' ');
  for (
    let wordCount = Math.min(words.length - 1, MAX_NAME_WORD_COUNT);
    wordCount > 0;
    wordCount -= 1
  ) {
    const matches = findMatches(words.slice(0, wordCount).join(' '), WHOLE_NAME_MATCHERS);
    if (matches.length > 0) {
      const qualifier = words.slice(wordCount).join(' ');
      const countryMatches = matches.filter(city => matchesCountry(city, qualifier));
      return countryMatches.length > 0 ? countryMatches : matches;
    }
  }
  return [];
}

function searchCities(searchText: string): CityRecord[] {
  const query = normalizePlaceName(searchText) || searchText;
  const matches = findMatches(query, MATCHERS);
  return matches.length > 0 ? matches : findQualifiedMatches(query);
}

export function listCities({
  countryCode,
  query,
  cursor,
  limit,
}: Input<'listCities'>): Output<'listCities'> {
  const offset = cursor ? decodeCursor(cursor, z.int().min(0)) : 0;
  const matches = (query ? searchCities(query) : CITY_RECORDS).filter(
    city => !countryCode || city.countryCode === countryCode,
  );
  return createPage(matches.slice(offset, offset + limit + 1), limit, () => offset + limit);
}
