import { LANGUAGES, normalizeSearchText } from '@carnation/contract';
import type { Input, Language, Output } from '@carnation/contract';
import { z } from 'zod';
import type { ServerContext } from '../../core/context';
import { InvalidFieldError } from '../../core/errors';
import { createPage, decodeCursor } from '../../db/paging';
import { CITY_RECORDS, getNearestCity } from './directory';
import type { CityRecord } from './directory';
import { findCountries, isCityHighRisk } from './repository';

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

const COUNTRY_NAMES = new Map(
  LANGUAGES.map(language => [language, new Intl.DisplayNames(language, { type: 'region' })]),
);

export function getCountryName(countryCode: string, language: Language): string {
  return COUNTRY_NAMES.get(language)?.of(countryCode) ?? countryCode;
}

export async function listCountries(
  context: ServerContext,
  { language }: Input<'listCountries'>,
): Promise<Output<'listCountries'>> {
  const collator = new Intl.Collator(language);
  const items = (await findCountries(context))
    .map(country => ({
      ...country,
      name: getCountryName(country.countryCode, language),
    }))
    .sort((first, second) => collator.compare(first.name, second.name));
  return { items, nextCursor: null };
}

/** Visibility follows `cityId`, so a spot across a border must not be filed under a safer city. */
export async function requireMatchingRisk(
  context: ServerContext,
  { cityId, lat, lng }: { cityId: string; lat?: number | null; lng?: number | null },
): Promise<void> {
  if (
    typeof lat === 'number' &&
    typeof lng === 'number' &&
    (await isCityHighRisk(context, getNearestCity({ lat, lng }).id)) &&
    !(await isCityHighRisk(context, cityId))
  ) {
    throw new InvalidFieldError(
      'cityId',
      'must be in a high-risk country when the city nearest to lat and lng is',
      'venue_outside_city',
    );
  }
}
