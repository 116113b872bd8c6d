import fs from 'node:fs';
import { CITIES_PATH, type CityRecord } from '../cities';
import { selectAlternateNames } from './alternateNames';
import { DISTRICT_IDS, DISTRICT_NAMES, RESORT_NAMES, type NamesByCountry } from './cityOverrides';
import { readGeoNames, readRegionNames, type GeoNamesRecord } from './geoNames';

const MIN_POPULATION = 100_000;
const CAPITAL_FEATURE_CODES = new Set(['PPLC', 'PPLG']);

function isListed(names: NamesByCountry, record: GeoNamesRecord): boolean {
  return names[record.countryCode]?.split(/,\s+/).includes(record.asciiName) ?? false;
}

function getNameKey({ countryCode, name }: GeoNamesRecord): string {
  return `${countryCode}.${name}`;
}

/** Keeps the first record for each key, which in sorted `records` is the most populous. */
function selectFirstByKey(
  records: GeoNamesRecord[],
  getKey: (record: GeoNamesRecord) => string,
): GeoNamesRecord[] {
  return [...new Map([...records].reverse().map(record => [getKey(record), record])).values()];
}

/** A listed name denotes a district only within 0.3° of another city; a distant homonym stays. */
function isDistrict(record: GeoNamesRecord, cities: GeoNamesRecord[]): boolean {
  const isNearby = (city: GeoNamesRecord): boolean =>
    city !== record && Math.hypot(city.lat - record.lat, city.lng - record.lng) < 0.3;
  return DISTRICT_IDS.has(record.id) || (isListed(DISTRICT_NAMES, record) && cities.some(isNearby));
}

function selectCities(records: GeoNamesRecord[]): GeoNamesRecord[] {
  const candidates = records.filter(
    ({ featureCode, population }) =>
      CAPITAL_FEATURE_CODES.has(featureCode) ||
      (population >= MIN_POPULATION && featureCode !== 'PPLX'),
  );
  const resorts = records.filter(record => isListed(RESORT_NAMES, record));
  const selectedRecords = new Set([
    ...candidates,
    ...selectFirstByKey(resorts, getNameKey),
    ...selectFirstByKey(records, record => record.countryCode),
  ]);
  return records.filter(record => selectedRecords.has(record) && !isDistrict(record, candidates));
}

function createCityRecords(records: GeoNamesRecord[]): CityRecord[] {
  const regionNames = readRegionNames();
  // Homonyms within one region would be indistinguishable in the city picker.
  const distinctRecords = selectFirstByKey(
    records,
    record => `${getNameKey(record)}.${record.admin1Code}`,
  ).sort((first, second) => Number(first.id) - Number(second.id));
  const nameKeys = distinctRecords.map(getNameKey);
  return distinctRecords.map(record => {
    const { id, name, countryCode, lat, lng, timeZone, population } = record;
    const nameKey = getNameKey(record);
    const isAmbiguous = nameKeys.indexOf(nameKey) !== nameKeys.lastIndexOf(nameKey);
    const regionName = regionNames.get(`${countryCode}.${record.admin1Code}`) ?? null;
    const region = isAmbiguous ? regionName : null;
    const alternateNames = selectAlternateNames(record);
    return { id, name, region, countryCode, lat, lng, timeZone, population, alternateNames };
  });
}

const cities = createCityRecords(selectCities(readGeoNames()));
fs.writeFileSync(CITIES_PATH, `[\n${cities.map(city => JSON.stringify(city)).join(',\n')}\n]\n`);
console.log(`Wrote ${cities.length} cities to ${CITIES_PATH}`);
