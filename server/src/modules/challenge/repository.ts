import { and, desc, eq, gte, not, sql } from 'drizzle-orm';
import type { ServerContext } from '../../core/context';
import { acquireAdvisoryLock } from '../../db/advisoryLocks';
import { challengeEntries, challenges } from '../../db/schema';
import { nestSql } from '../../db/sqlFragments';

export type ChallengeRow = typeof challenges.$inferSelect;
export type NewChallenge = typeof challenges.$inferInsert;
export type EntryRow = typeof challengeEntries.$inferSelect;

/** The order rules out a table scan, which reads every row for a challenge without entries. */
const hasEntries = nestSql(sql<boolean>`coalesce((select true from ${challengeEntries}
  where ${challengeEntries.challengeId} = ${challenges.id}
  order by ${challengeEntries.createdAt} limit 1), false)`);

/** Serialises entries and schedule changes until the transaction ends, which fixes the order of ties. */
export function lockChallenges(context: ServerContext): Promise<void> {
  return acquireAdvisoryLock(context, 'challenges');
}

export async function findChallenge(
  { db }: ServerContext,
  key: { id: string } | { date: string },
): Promise<ChallengeRow | undefined> {
  const [challenge] = await db
    .select()
    .from(challenges)
    .where('id' in key ? eq(challenges.id, key.id) : eq(challenges.date, key.date));
  return challenge;
}

export function findChallengesFrom(
  { db }: ServerContext,
  date: string,
  rowLimit: number,
): Promise<{ challenge: ChallengeRow; hasEntries: boolean }[]> {
  return db
    .select({ challenge: challenges, hasEntries })
    .from(challenges)
    .where(gte(challenges.date, date))
    .orderBy(challenges.date)
    .limit(rowLimit);
}

/** Does nothing when the date has a challenge. */
export async function insertChallenge(
  { db }: ServerContext,
  challenge: NewChallenge,
): Promise<void> {
  await db.insert(challenges).values(challenge).onConflictDoNothing();
}

/** Resolves to false when the challenge has entries. */
export async function deleteUnansweredChallenge(
  { db }: ServerContext,
  id: string,
): Promise<boolean> {
  const result = await db.delete(challenges).where(and(eq(challenges.id, id), not(hasEntries)));
  return result.rowCount === 1;
}

export async function findLatestEntry(
  { db }: ServerContext,
  memberId: string,
): Promise<EntryRow | undefined> {
  const [entry] = await db
    .select()
    .from(challengeEntries)
    .where(eq(challengeEntries.memberId, memberId))
    .orderBy(desc(challengeEntries.date))
    .limit(1);
  return entry;
}

export async function insertEntry({ db }: ServerContext, entry: EntryRow): Promise<void> {
  await db.insert(challengeEntries).values(entry);
}
