import type { ArticleKind, RightsFacts } from '@carnation/contract';
import { boolean, index, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { createIdColumn, createTimeColumn } from '../columns';

/** Moderators' edits. A field that is absent from `fields` follows the reference data. */
export const rightsOverrides = pgTable('rights_overrides', {
  countryCode: text().primaryKey(),
  fields: jsonb().$type<Partial<RightsFacts>>().notNull(),
  updatedAt: createTimeColumn().notNull(),
});

export const articles = pgTable(
  'articles',
  {
    id: createIdColumn(),
    kind: text().$type<ArticleKind>().notNull(),
    countryCode: text(),
    /** Null for a built-in guide until a moderator edits it. */
    content: jsonb().$type<{ title: string; body: string }>(),
    /** The row stays, so that a deleted built-in guide does not return at the next start. */
    isDeleted: boolean().notNull().default(false),
    publishedAt: createTimeColumn().notNull(),
  },
  table => [
    index('articles_time_index').on(table.publishedAt, table.id),
    index('articles_country_index').on(table.countryCode, table.kind, table.publishedAt, table.id),
  ],
);
