import { citySchema } from '@carnation/contract';
import { expect, it } from 'vitest';
import { readCities } from './cities';

const cities = readCities();

it('every city matches the contract and has a valid time zone', () => {
  expect(citySchema.array().safeParse(cities).error).toBeUndefined();
  for (const timeZone of new Set(cities.map(city => city.timeZone))) {
    expect(() => new Intl.DateTimeFormat('en', { timeZone })).not.toThrow();
  }
});

it('id is unique, and so is the combination of country, name and region', () => {
  expect(new Set(cities.map(({ id }) => id)).size).toBe(cities.length);
  const labels = cities.map(({ countryCode, name, region }) => `${countryCode}/${name}/${region}`);
  expect(new Set(labels).size).toBe(cities.length);
});

it.each([
  ['München', 'Munich'],
  ['Cologne', 'Köln'],
  ['กรุงเทพ', 'Bangkok'],
  ['Москва', 'Moscow'],
  ['القاهرة', 'Cairo'],
])('%s is an alternate name of %s', (alternateName, expectedName) => {
  const matches = cities.filter(({ alternateNames }) => alternateNames.includes(alternateName));
  expect(matches.map(({ name }) => name)).toContain(expectedName);
});

it('includes resorts and excludes districts', () => {
  const names = cities.map(({ name }) => name);
  expect(names).toEqual(
    expect.arrayContaining(['Sitges', 'Palm Springs', 'Provincetown', 'Mykonos', 'Maspalomas']),
  );
  expect(names).not.toContain('Brooklyn');
});
