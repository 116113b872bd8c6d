import { normalizeSearchText, type Country } from '@carnation/contract';

/** Common names that differ from the displayed one, in normalised form. */
const ALIASES: Record<string, string[]> = {
  AE: ['uae'],
  CD: ['drc', 'democratic republic of the congo'],
  CI: ['ivory coast'],
  CZ: ['czech republic'],
  GB: ['uk', 'great britain', 'england', 'scotland', 'wales'],
  NL: ['holland'],
  SZ: ['swaziland'],
  TR: ['turkey'],
  US: ['usa'],
};

/** Returns the matches for `searchText`: the earlier it occurs in a name, the better. */
export function findCountries(countries: readonly Country[], searchText: string): Country[] {
  const query = normalizeSearchText(searchText);
  return countries
    .map(country => ({ country, matchIndex: normalizeSearchText(country.name).indexOf(query) }))
    .map(match =>
      ALIASES[match.country.countryCode]?.some(alias => query.length > 1 && alias.startsWith(query))
        ? { ...match, matchIndex: 0 }
        : match,
    )
    .filter(({ matchIndex }) => matchIndex >= 0)
    .sort((first, second) => first.matchIndex - second.matchIndex)
    .map(({ country }) => country);
}
