import { LANGUAGES } from '@carnation/contract';
import type { Input, Language, Output } from '@carnation/contract';
import type { ServerContext } from '../../core/context';
import { findCountries } from './repository';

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
