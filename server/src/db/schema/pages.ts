import { PAGE_TYPES } from '@carnation/contract';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgEnum, pgTable, text } from 'drizzle-orm/pg-core';
import { createIdColumn, createTimeColumn } from '../columns';
import { createMemberColumn } from '../references';
import { cities } from './cities';
import { selectNameNgrams } from './search';

export const pageTypeEnum = pgEnum('page_type', PAGE_TYPES);

export const pages = pgTable(
  'pages',
  {
    id: createIdColumn(),
    ownerId: createMemberColumn(),
    type: pageTypeEnum().notNull(),
    name: text().notNull(),
    searchName: text().notNull(),
    description: text().notNull().default(''),
    cityId: text()
      .notNull()
      .references(() => cities.id),
    verified: boolean().notNull().default(false),
    followerCount: integer().notNull().default(0),
    isHidden: boolean().notNull().default(false),
    /** Set while the job purge_page deletes the dependent rows. */
    isDeleted: boolean().notNull().default(false),
    createdAt: createTimeColumn().notNull(),
  },
  table => [
    index('pages_owner_index').on(table.ownerId),
    index('pages_city_index').on(table.cityId, table.createdAt, table.id),
    index('pages_type_index').on(table.type, table.createdAt, table.id),
    index('pages_newest_index').on(table.createdAt, table.id),
    index('pages_name_index')
      .using('gin', selectNameNgrams(sql`search_name`))
      .with({ fastupdate: false }),
  ],
);
