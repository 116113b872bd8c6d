import { CITY_RECORDS } from '../cities/directory';

const countryCodesByTimeZone = new Map<string, Set<string>>();
for (const { timeZone, countryCode } of CITY_RECORDS) {
  countryCodesByTimeZone.set(
    timeZone,
    (countryCodesByTimeZone.get(timeZone) ?? new Set<string>()).add(countryCode),
  );
}

/** Returns the time zones whose cities are all in `countryCode`. */
export function getExclusiveTimeZones(countryCode: string): string[] {
  return [...countryCodesByTimeZone]
    .filter(([, countryCodes]) => countryCodes.size === 1 && countryCodes.has(countryCode))
    .map(([timeZone]) => timeZone);
}
