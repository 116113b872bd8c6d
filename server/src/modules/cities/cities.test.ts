import { endpoints, getDistanceKm } from '@carnation/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { positionArbitrary } from '../../../../dev/testing/arbitraries';
import { setUpTestServer } from '../../../../dev/testing/setUpTestServer';
import { CITY_RECORDS, getNearestCity } from './directory';

const server = await setUpTestServer();
const { api } = await server.createMember({ status: 'new' });

test.each([
  [' sao PAULO ', 'São Paulo'],
  ['München', 'Munich'],
  ['Москва', 'Moscow'],
  ['İSTANBUL', 'Istanbul'],
  ['chic', 'Chicago'],
  ['Kampala, Uganda', 'Kampala'],
  ['washington dc', 'Washington'],
  ['New York, NY', 'New York City'],
  ['st petersburg', 'Saint Petersburg'],
  ['sain', 'Saint Petersburg'],
  ['Saint Louis (US)', 'St. Louis'],
  ['st louis, sénégal', 'Saint-Louis'],
  ['xian', 'Xi’an'],
])('the query %j finds %s first', async (query, expectedName) => {
  expect((await api.call(endpoints.listCities, { query })).items[0].name).toBe(expectedName);
});

test.each(['-', '%', 'Nowhereville, Uganda'])('the query %j finds no city', async query => {
  const { items } = await api.call(endpoints.listCities, { query });
  expect(items).toEqual([]);
});

test('pages through the cities of one country without gaps', async () => {
  const cities = await api.listAll(endpoints.listCities, { countryCode: 'de', limit: 30 });
  expect(cities.map(city => city.id)).toEqual(
    CITY_RECORDS.filter(city => city.countryCode === 'DE').map(city => city.id),
  );
});

test('names countries in the requested language', async () => {
  const { items } = await api.call(endpoints.listCountries, { language: 'es' });
  expect(items.length).toBeGreaterThan(230);
  expect(items).toContainEqual({ countryCode: 'DE', name: 'Alemania', isHighRisk: false });
});

test('getNearestCity equals a linear scan, at the antimeridian and the poles too', () => {
  fc.assert(
    fc.property(positionArbitrary, position => {
      const expectedKm = Math.min(...CITY_RECORDS.map(city => getDistanceKm(position, city)));
      expect(getDistanceKm(position, getNearestCity(position))).toBeCloseTo(expectedKm, 3);
    }),
    {
      examples: [[{ lat: -18, lng: -179.9 }], [{ lat: 89.9, lng: -170 }], [{ lat: 65, lng: 180 }]],
    },
  );
});
