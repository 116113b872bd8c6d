import { ACTIVITIES } from '@carnation/contract';
import { doublePrecision, index, pgEnum, pgTable, text } from 'drizzle-orm/pg-core';
import { createTimeColumn } from '../columns';
import { createMemberColumn } from '../references';
import { cities } from './cities';

export const activityEnum = pgEnum('presence_activity', ACTIVITIES);

export const presences = pgTable(
  'presences',
  {
    memberId: createMemberColumn().primaryKey(),
    activity: activityEnum().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    cityId: text()
      .notNull()
      .references(() => cities.id),
    expiresAt: createTimeColumn().notNull(),
  },
  table => [
    index('presences_city_index').on(table.cityId),
    index('presences_expiry_index').on(table.expiresAt),
  ],
);
