import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, createTimeColumn } from '../columns';
import { createSparseIndex } from '../references';
import { uploads } from './uploads';

export const ads = pgTable(
  'ads',
  {
    id: createIdColumn(),
    advertiser: text().notNull(),
    title: text().notNull(),
    text: text().notNull(),
    linkUrl: text().notNull(),
    photoId: uuid().references(() => uploads.id),
    /** The only targeting. Null means every country. */
    countryCode: text(),
    isActive: boolean().notNull(),
    createdAt: createTimeColumn().notNull(),
  },
  table => [
    index('ads_created_index').on(table.createdAt, table.id),
    index('ads_active_index')
      .on(table.countryCode)
      .where(sql`${table.isActive}`),
    createSparseIndex('ads_photo_index', table.photoId),
  ],
);
