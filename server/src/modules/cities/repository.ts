import { sql } from 'drizzle-orm';
import type { ServerContext } from '../../core/context';
import { cities, members } from '../../db/schema';
import { CITY_RECORDS } from './directory';

export async function upsertCities({ db }: ServerContext): Promise<void> {
  const rows = CITY_RECORDS.map(({ id, name, countryCode, lat, lng }) => ({
    id,
    name,
    country_code: countryCode,
    lat,
    lng,
  }));
  await db.execute(sql`
    insert into cities (id, name, country_code, lat, lng)
    select id, name, country_code, lat, lng from json_populate_recordset(null::cities, ${JSON.stringify(rows)})
    on conflict (id) do update
    set name = excluded.name, country_code = excluded.country_code, lat = excluded.lat, lng = excluded.lng`);
}

export function findCountries({
  db,
}: ServerContext): Promise<{ countryCode: string; isHighRisk: boolean }[]> {
  return db
    .selectDistinct({ countryCode: cities.countryCode, isHighRisk: cities.isHighRisk })
    .from(cities);
}

/** Makes `countryCodes` the set of high-risk countries and returns the updated members' ids. Requires a transaction. */
export async function setHighRiskCountries(
  { db }: ServerContext,
  countryCodes: string[],
): Promise<string[]> {
  const isListed = sql`(${cities.countryCode} = any(${sql.param(countryCodes)}::text[]))`;
  const changedCities = await db
    .update(cities)
    .set({ isHighRisk: isListed })
    .where(sql`${cities.isHighRisk} <> ${isListed}`)
    .returning({ id: cities.id });
  if (changedCities.length === 0) {
    return [];
  }
  // Without the lock, a concurrent sign-up or move would read the old flag and be missed below.
  await db.execute(sql`lock table ${members} in share row exclusive mode`);
  const changedIds = sql.param(changedCities.map(city => city.id));
  // Assigning the column fires the trigger derive_member_location.
  const changedMembers = await db
    .update(members)
    .set({ homeCityId: members.homeCityId })
    .where(
      sql`array[${members.homeCityId}, ${members.currentCityId}, ${members.nearestCityId}] && ${changedIds}::text[]`,
    )
    .returning({ id: members.id });
  return changedMembers.map(member => member.id);
}

export async function isCityHighRisk({ db }: ServerContext, cityId: string): Promise<boolean> {
  return (await db.$count(cities, sql`${cities.id} = ${cityId} and ${cities.isHighRisk}`)) > 0;
}
