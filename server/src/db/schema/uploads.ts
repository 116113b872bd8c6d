import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, createTimeColumn } from '../columns';
import { accounts } from './accounts';

/** An upload is kept while any foreign key refers to it; see `deleteUnusedUploads`. */
export const uploads = pgTable(
  'uploads',
  {
    id: createIdColumn(),
    ownerId: uuid().references(() => accounts.id, { onDelete: 'set null' }),
    width: integer().notNull(),
    height: integer().notNull(),
    thumbhash: text().notNull(),
    createdAt: createTimeColumn().notNull(),
  },
  table => [
    index('uploads_owner_index').on(table.ownerId),
    index('uploads_created_index').on(table.createdAt),
  ],
);
