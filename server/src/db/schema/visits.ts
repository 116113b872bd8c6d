import { index, pgTable, primaryKey } from 'drizzle-orm/pg-core';
import { createTimeColumn } from '../columns';
import { createMemberColumn } from '../references';

/** The latest visit of each viewer to each profile. */
export const visits = pgTable(
  'visits',
  {
    viewerId: createMemberColumn(),
    viewedId: createMemberColumn(),
    at: createTimeColumn().notNull(),
  },
  table => [
    primaryKey({ columns: [table.viewerId, table.viewedId] }),
    index('visits_viewed_index').on(table.viewedId, table.at, table.viewerId),
    index('visits_retention_index').on(table.at),
  ],
);
