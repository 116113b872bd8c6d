import { boolean, doublePrecision, index, pgTable, text } from 'drizzle-orm/pg-core';

export const cities = pgTable(
  'cities',
  {
    /** GeoNames id. */
    id: text().primaryKey(),
    name: text().notNull(),
    countryCode: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    /** Derived from the country's rights data by `setHighRiskCountries`. */
    isHighRisk: boolean().notNull().default(false),
  },
  table => [index('cities_country_index').on(table.countryCode)],
);
