import { date, integer, pgTable } from 'drizzle-orm/pg-core';

/** Totals per UTC day. They refer to no member. */
export const dailyUsage = pgTable('daily_usage', {
  date: date({ mode: 'string' }).primaryKey(),
  activeMemberCount: integer().notNull(),
  signUpCount: integer().notNull(),
  postCount: integer().notNull(),
  messageCount: integer().notNull(),
});
