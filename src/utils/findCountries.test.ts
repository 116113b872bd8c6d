import { expect, test } from 'vitest';
import { findCountries } from './findCountries';

const countries = Object.entries({
  CI: 'Côte d’Ivoire',
  RO: 'Romania',
  OM: 'Oman',
  TR: 'Türkiye',
  US: 'United States',
}).map(([countryCode, name]) => ({ countryCode, name }));

test.each([
  [" COTE d'iv ", ['CI']],
  ['oman', ['OM', 'RO']],
  ['Turkey', ['TR']],
  ['USA', ['US']],
  ['%', []],
  ['', ['CI', 'RO', 'OM', 'TR', 'US']],
])('%j finds %j', (searchText, expectedCodes) => {
  expect(findCountries(countries, searchText).map(country => country.countryCode)).toEqual(
    expectedCodes,
  );
});
