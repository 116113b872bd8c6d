import { normalizeSearchText } from '@carnation/contract';
import type { Input, Output } from '@carnation/contract';
import { z } from 'zod';
import { createPage, decodeCursor } from '../../db/paging';
import { CITY_RECORDS } from './directory';
import type { CityRecord } from './directory';

interface SearchEntry {
  city: CityRecord;
  name: string;
  /** Every alternate name, each enclosed in `|`. */
  alternateNames: string;
}

/** From the best kind of match to the weakest. */
const MATCHERS: ((entry: SearchEntry, query: string) => boolean)[] = [
  (entry, query) => entry.name === query,
  (entry, query) => entry.name.startsWith(query),
  (entry, query) => entry.alternateNames.includes(`|${query}|`),
  (entry, query) => entry.name.includes(query),
  (entry, query) => entry.alternateNames.includes(`|${query}`),
];

let searchEntries: SearchEntry[] | undefined;

function searchCities(query: string): CityRecord[] {
  const entries = (searchEntries ??= CITY_RECORDS.map(city => ({
    city,
    name: normalizeSearchText(city.name),
    alternateNames: normalizeSearchText(`|${city.alternateNames.join('|')}|`),
  })));
  const matches = MATCHERS.flatMap(isMatch => entries.filter(entry => isMatch(entry, query)));
  return [...new Set(matches)].map(entry => entry.city);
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
