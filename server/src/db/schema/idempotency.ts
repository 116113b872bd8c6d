import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { createTimeColumn } from '../columns';

/** The responses to recent requests that had an idempotency key. A row names no account. */
export const storedResponses = pgTable(
  'stored_responses',
  {
    requestHash: text().primaryKey(),
    encryptedBody: text().notNull(),
    createdAt: createTimeColumn().notNull(),
  },
  table => [index('stored_responses_time_index').on(table.createdAt)],
);
