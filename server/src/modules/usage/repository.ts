import { DAY_MS } from '@carnation/contract';
import type { DailyUsage, Paged, PagingQuery } from '@carnation/contract';
import { and, desc, eq, exists, gte, isNull, lt, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import type { ServerContext } from '../../core/context';
import { createPage, decodeCursor } from '../../db/paging';
import { accounts, dailyUsage, members, messages, posts } from '../../db/schema';

/** PostgreSQL has no year 0. */
const cursorSchema = z.iso.date().regex(/^[1-9]/);

/**
 * Counts the UTC day `date` from the existing rows. A stored total never decreases, because rows
 * are deleted and `lastActiveAt` advances to later days.
 */
export async function upsertDailyUsage({ db }: ServerContext, date: string): Promise<void> {
  const startAt = new Date(date);
  const isOnDate = (column: AnyPgColumn): SQL | undefined =>
    and(gte(column, startAt), lt(column, new Date(startAt.getTime() + DAY_MS)));
  const hasProfile = exists(
    db.select({ id: members.id }).from(members).where(eq(members.id, accounts.id)),
  );
  await db
    .insert(dailyUsage)
    .values({
      date,
      activeMemberCount: db.$count(accounts, and(isOnDate(accounts.lastActiveAt), hasProfile)),
      signUpCount: db.$count(members, isOnDate(members.createdAt)),
      postCount: db.$count(posts, and(isOnDate(posts.createdAt), isNull(posts.eventId))),
      messageCount: db.$count(messages, isOnDate(messages.sentAt)),
    })
    .onConflictDoUpdate({
      target: dailyUsage.date,
      set: {
        activeMemberCount: sql`greatest(${dailyUsage.activeMemberCount}, excluded.active_member_count)`,
        signUpCount: sql`greatest(${dailyUsage.signUpCount}, excluded.sign_up_count)`,
        postCount: sql`greatest(${dailyUsage.postCount}, excluded.post_count)`,
        messageCount: sql`greatest(${dailyUsage.messageCount}, excluded.message_count)`,
      },
    });
}

/** Returns the sum of the stored totals from `startDate` on. */
export async function getCountedRowCount(
  { db }: ServerContext,
  startDate: string,
): Promise<number> {
  const days = await db.select().from(dailyUsage).where(gte(dailyUsage.date, startDate));
  return days.reduce(
    (sum, day) => sum + day.activeMemberCount + day.signUpCount + day.postCount + day.messageCount,
    0,
  );
}

export async function findDailyUsage(
  { db }: ServerContext,
  { cursor, limit }: PagingQuery,
): Promise<Paged<DailyUsage>> {
  const rows = await db
    .select()
    .from(dailyUsage)
    .where(cursor ? lt(dailyUsage.date, decodeCursor(cursor, cursorSchema)) : undefined)
    .orderBy(desc(dailyUsage.date))
    .limit(limit + 1);
  return createPage(rows, limit, row => row.date);
}
