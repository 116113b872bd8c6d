import fs from 'node:fs';
import path from 'node:path';

export interface CityRecord {
  /** GeoNames id. */
  id: string;
  name: string;
  /** First-level division; null unless `name` repeats within the country. */
  region: string | null;
  countryCode: string;
  lat: number;
  lng: number;
  timeZone: string;
  population: number;
  alternateNames: string[];
}

export const CITIES_PATH = path.join(__dirname, '../../server/data/cities.json');

export function readCities(): CityRecord[] {
  return JSON.parse(fs.readFileSync(CITIES_PATH, 'utf8'));
}
