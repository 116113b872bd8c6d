import { readFileSync } from 'node:fs';
import path from 'node:path';
import { CITY_RADIUS_KM } from '@carnation/contract';
import type { City, Coordinates } from '@carnation/contract';
import { around } from 'geokdbush';
import KDBush from 'kdbush';
import { InvalidFieldError, requireFound } from '../../core/errors';
import { DATA_DIRECTORY } from '../../paths';

export interface CityRecord extends City {
  population: number;
  alternateNames: string[];
}

/** Every city, largest first. The list is constant, so responses read it from memory and join nothing. */
export const CITY_RECORDS = (
  JSON.parse(readFileSync(path.join(DATA_DIRECTORY, 'cities.json'), 'utf8')) as CityRecord[]
).sort((first, second) => second.population - first.population);

const citiesById = new Map(CITY_RECORDS.map(city => [city.id, city]));
const spatialIndex = new KDBush(CITY_RECORDS.length);
CITY_RECORDS.forEach(city => spatialIndex.add(city.lng, city.lat));
spatialIndex.finish();

/** Throws 404 for an unknown `cityId`. */
export function getCity(cityId: string): City {
  return requireFound(citiesById.get(cityId));
}

export function getOptionalCity(cityId: string | null | undefined): City | null {
  return cityId ? getCity(cityId) : null;
}

/** Throws 400 naming `fieldName` for an unknown `cityId`. */
export function requireKnownCity(fieldName: string, cityId: string): City {
  if (!citiesById.has(cityId)) {
    throw new InvalidFieldError(fieldName, `must be the id of a city, received "${cityId}"`);
  }
  return getCity(cityId);
}

export function getNearestCity({ lat, lng }: Coordinates): City {
  const [index = 0] = around(spatialIndex, lng, lat, 1);
  return requireFound(CITY_RECORDS[index]);
}

/** Returns the ids of the cities whose centres are on the map of `cityId`, itself included. */
export function getNearbyCityIds(cityId: string): string[] {
  const { lat, lng } = getCity(cityId);
  return around(spatialIndex, lng, lat, Infinity, CITY_RADIUS_KM).map(
    index => requireFound(CITY_RECORDS[index]).id,
  );
}
