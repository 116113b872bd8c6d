import type { Paged, PagingQuery } from '@carnation/contract';
import { and, eq, isNull } from 'drizzle-orm';
import type { AccountContext, ServerContext } from '../../core/context';
import { createKeyset } from '../../db/paging';
import { appeals, bans, members } from '../../db/schema';
import { moderatedMemberColumns } from './moderatedMember';
import type { ModeratedMemberRow } from './moderatedMember';

type BanRow = typeof bans.$inferSelect;
export type AppealRow = typeof appeals.$inferSelect;

export async function upsertBan({ db }: ServerContext, ban: BanRow): Promise<void> {
  await db.insert(bans).values(ban).onConflictDoUpdate({ target: bans.memberId, set: ban });
}

/** Deletes the ban with its appeal, and returns it. */
export async function deleteBan(
  { db }: ServerContext,
  memberId: string,
): Promise<BanRow | undefined> {
  await db.delete(appeals).where(eq(appeals.memberId, memberId));
  const [ban] = await db.delete(bans).where(eq(bans.memberId, memberId)).returning();
  return ban;
}

export async function findAppeal(
  { db }: ServerContext,
  columnName: 'id' | 'memberId',
  id: string,
): Promise<AppealRow | undefined> {
  const [appeal] = await db.select().from(appeals).where(eq(appeals[columnName], id));
  return appeal;
}

/** Resolves to undefined when the member has already appealed. */
export async function insertAppeal(
  { db, clock }: ServerContext,
  memberId: string,
  text: string,
): Promise<AppealRow | undefined> {
  const [appeal] = await db
    .insert(appeals)
    .values({ memberId, text, createdAt: clock.now() })
    .onConflictDoNothing()
    .returning();
  return appeal;
}

export async function updateDeclineReason(
  { db }: ServerContext,
  id: string,
  declineReason: string,
): Promise<void> {
  await db.update(appeals).set({ declineReason }).where(eq(appeals.id, id));
}

export const isAppealQueued = isNull(appeals.declineReason);
const appealKeyset = createKeyset(appeals.createdAt, appeals.id, 'oldestFirst');

export function findQueuedAppeals(
  { db, viewerParams }: AccountContext,
  paging: PagingQuery,
): Promise<Paged<ModeratedMemberRow & { appeal: AppealRow }>> {
  return appealKeyset.readPage(paging, keysetParams =>
    db
      .select({ ...moderatedMemberColumns, ...appealKeyset.columns, appeal: appeals })
      .from(appeals)
      .innerJoin(members, eq(members.id, appeals.memberId))
      .where(and(isAppealQueued, appealKeyset.condition))
      .orderBy(...appealKeyset.order)
      .limit(appealKeyset.limit)
      .execute({ ...viewerParams, ...keysetParams }),
  );
}
