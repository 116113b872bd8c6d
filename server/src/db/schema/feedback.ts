import type { Diagnostics } from '@carnation/contract';
import { boolean, index, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { createIdColumn, createTimeColumn } from '../columns';
import { createMemberColumn } from '../references';

export const feedback = pgTable(
  'feedback',
  {
    id: createIdColumn(),
    memberId: createMemberColumn(),
    text: text().notNull(),
    diagnostics: jsonb().$type<Diagnostics>(),
    isResolved: boolean().notNull().default(false),
    createdAt: createTimeColumn().notNull(),
  },
  table => [
    index('feedback_inbox_index').on(table.isResolved, table.createdAt, table.id),
    index('feedback_member_index').on(table.memberId),
  ],
);
