import type { GeoNamesRecord } from './geoNames';

const MAX_NAME_LENGTH = 24;
const MIN_WORLD_CITY_POPULATION = 1_000_000;

/** Unicode scripts of the ISO 15924 codes that denote a variant or a combination. */
const COMPOSITE_SCRIPTS: Record<string, string[]> = {
  Hans: ['Hani'],
  Hant: ['Hani'],
  Jpan: ['Hani', 'Hira'],
  Kore: ['Hang'],
};

/** Scripts that are searchable for every capital and every city of a million inhabitants. */
const WORLD_CITY_SCRIPTS = ['Arab', 'Cyrl', 'Hani', 'Thai'];

/** GeoNames writes machine transliterations in lower case and airport codes in upper case. */
const LATIN_NAME_PATTERN = /^(?=.*\p{Ll})(?=\p{Lu})[\p{Script=Latin} '’.-]+$/u;

function normalizeName(name: string): string {
  return name
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ '’.-]+/g, ' ')
    .toLowerCase();
}

function createScriptPattern({ countryCode, featureCode, population }: GeoNamesRecord): RegExp {
  const { script = 'Latn' } = new Intl.Locale(`und-${countryCode}`).maximize();
  const isWorldCity = featureCode === 'PPLC' || population >= MIN_WORLD_CITY_POPULATION;
  const scripts = [
    ...(COMPOSITE_SCRIPTS[script] ?? [script]),
    ...(isWorldCity ? WORLD_CITY_SCRIPTS : []),
  ].filter(code => code !== 'Latn');
  return new RegExp(`^[${scripts.map(code => `\\p{scx=${code}}`).join('')} -]+$`, 'u');
}

/**
 * Selects the spellings that a search for `record.name` would miss: Latin ones, and those in the
 * country's script. Of spellings that differ only in diacritics, the last in code point order stays.
 */
export function selectAlternateNames(record: GeoNamesRecord): string[] {
  const scriptPattern = createScriptPattern(record);
  const primaryKeys = [record.name, record.asciiName].map(normalizeName);
  const namesByKey = new Map(
    record.alternateNames
      .filter(name => name.length <= MAX_NAME_LENGTH)
      .filter(name => LATIN_NAME_PATTERN.test(name) || scriptPattern.test(name))
      .map(name => [normalizeName(name), name] as const)
      .filter(([key]) => !primaryKeys.some(primaryKey => ` ${key} `.includes(` ${primaryKey} `))),
  );
  return [record.asciiName, ...namesByKey.values()].filter(name => name !== record.name);
}
