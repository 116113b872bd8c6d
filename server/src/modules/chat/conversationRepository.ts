import type { MessageLifetimeHours, Paged, PagingQuery } from '@carnation/contract';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import {
  conversationState,
  isConversationBetween,
  isConversationVisible,
  isKnownToParticipant,
  partnerId,
} from '../../access/chatVisibility';
import { memberSummaryColumns } from '../../access/memberSummary';
import type { MemberSummaryRow } from '../../access/memberSummary';
import { isFollowing } from '../../access/memberVisibility';
import { viewerId } from '../../access/viewer';
import type { RequestContext, ServerContext } from '../../core/context';
import { prepareQuery } from '../../db/database';
import { prepareListQuery } from '../../db/listQuery';
import type { ListQuery } from '../../db/listQuery';
import { createKeyset } from '../../db/paging';
import { conversations, members, participants } from '../../db/schema';
import { isAnyId } from '../../db/sqlFragments';
import { lastMessageJson, lastReceivedMessageId } from './messageRepository';

const keyset = createKeyset(participants.listedAt, participants.conversationId);

const conversationColumns = {
  id: conversations.id,
  state: conversationState,
  lastSequence: conversations.lastSequence,
  lifetimeHours: conversations.lifetimeHours,
  unreadCount: participants.unreadCount,
  readSequence: participants.readSequence,
  clearedSequence: participants.clearedSequence,
  arePhotosCovered: sql<boolean>`not ${participants.hasWritten} and not ${isFollowing(viewerId, members.id)}`,
  doesPartnerShareReceipts: sql<boolean>`${members.shareReadReceipts} is true`,
  lastMessage: lastMessageJson,
  reportableMessageId: sql<
    string | null
  >`case when ${conversationState} = 'unavailable' then ${lastReceivedMessageId} end`,
  // Only a page reads it, and a listed conversation has a time.
  cursorTime: participants.listedAt as typeof participants.listedAt & { _: { notNull: true } },
  cursorId: participants.conversationId,
};

export interface ConversationRow extends SelectResultFields<typeof conversationColumns> {
  partner: MemberSummaryRow | null;
}

function prepareConversationQuery(
  name: string,
  condition: SQL,
  order: SQL[] = [],
): ListQuery<ConversationRow[]> {
  return prepareListQuery(name, db =>
    db
      .select({ ...conversationColumns, partner: memberSummaryColumns })
      .from(participants)
      .innerJoin(conversations, eq(conversations.id, participants.conversationId))
      .leftJoin(members, eq(members.id, partnerId))
      .where(condition)
      .orderBy(...order)
      .limit(keyset.limit),
  );
}

const pageQuery = prepareConversationQuery(
  'list_conversations',
  sql`${isConversationVisible} and ${keyset.condition}`,
  keyset.order,
);
const byIdQuery = prepareConversationQuery(
  'find_conversations',
  // `coalesce` rules out the index on the member, which would read all of their conversations.
  sql`coalesce(${isConversationVisible}, false)
    and ${participants.conversationId} = any(${sql.placeholder('ids')}::uuid[])`,
);

/** The badge shows at most "99+", which this many unread conversations always exceed. */
const MAX_COUNTED_CONVERSATION_COUNT = 100;

const unreadCountQuery = prepareQuery('count_unread_messages', db => {
  // A join would hash every member for a viewer with many unread conversations.
  const state = db
    .select({ state: conversationState })
    .from(conversations)
    .innerJoin(members, eq(members.id, partnerId))
    .where(eq(conversations.id, participants.conversationId));
  const unread = db
    .select({ unreadCount: participants.unreadCount })
    .from(participants)
    .where(
      sql`${participants.memberId} = ${viewerId} and ${participants.unreadCount} > 0 and ${state} = 'active'`,
    )
    .limit(MAX_COUNTED_CONVERSATION_COUNT)
    .as('unread');
  return db
    .select({ unreadCount: sql<number>`coalesce(sum(${unread.unreadCount}), 0)::int` })
    .from(unread);
});

export function findConversationPage(
  { db, viewerParams }: RequestContext,
  paging: PagingQuery,
): Promise<Paged<ConversationRow>> {
  return keyset.readPage(paging, params => pageQuery(db).execute({ ...viewerParams, ...params }));
}

export function findConversations(
  { db, viewerParams }: RequestContext,
  ids: string[],
): Promise<ConversationRow[]> {
  return byIdQuery(db).execute({ ...viewerParams, ids, rowLimit: ids.length });
}

export async function countUnreadMessages({ db, viewerParams }: RequestContext): Promise<number> {
  const [row] = await unreadCountQuery(db).execute(viewerParams);
  return row?.unreadCount ?? 0;
}

/**
 * Locks the matching conversations until the transaction ends, and returns their ids. The update
 * changes each row's `xmin`, by which a concurrent message batch detects that its snapshot is stale.
 */
async function lockMatchingConversations({ db }: ServerContext, condition: SQL): Promise<string[]> {
  const lockedIds = db
    .select({ id: conversations.id })
    .from(conversations)
    .where(condition)
    .orderBy(conversations.id)
    .for('no key update');
  const rows = await db
    .update(conversations)
    .set({ lastSequence: conversations.lastSequence })
    .where(sql`${conversations.id} = any(array${lockedIds})`)
    .returning({ id: conversations.id });
  return rows.map(row => row.id);
}

export function lockConversations(context: ServerContext, ids: string[]): Promise<string[]> {
  return lockMatchingConversations(context, isAnyId(conversations.id, ids));
}

export function lockConversationsOf(context: ServerContext, memberId: string): Promise<string[]> {
  return lockMatchingConversations(
    context,
    sql`${memberId} in (${conversations.firstMemberId}, ${conversations.secondMemberId})`,
  );
}

export async function lockConversationBetween(
  context: ServerContext,
  oneId: string,
  otherId: string,
): Promise<string | undefined> {
  return (await lockMatchingConversations(context, isConversationBetween(oneId, otherId)))[0];
}

/** Uses the shorter default message lifetime. Does nothing when the two have a conversation. */
export async function insertConversation(
  { db }: ServerContext,
  memberIds: [string, string],
): Promise<void> {
  const [firstMemberId, secondMemberId] = [...memberIds].sort();
  const lifetimeHours = sql`(select min(${members.defaultMessageLifetimeHours}) from ${members}
    where ${isAnyId(members.id, memberIds)})`;
  const [row] = await db
    .insert(conversations)
    .values({ firstMemberId, secondMemberId, lifetimeHours })
    .onConflictDoNothing()
    .returning({ conversationId: conversations.id });
  if (row) {
    await db.insert(participants).values(memberIds.map(memberId => ({ ...row, memberId })));
  }
}

export async function addToConversationList(
  { db, clock, viewer }: RequestContext,
  id: string,
): Promise<void> {
  await db
    .update(participants)
    .set({ listedAt: clock.now() })
    .where(
      and(
        eq(participants.conversationId, id),
        eq(participants.memberId, viewer.id),
        isNull(participants.listedAt),
      ),
    );
}

export async function updateOwnParticipant(
  { db, viewer }: RequestContext,
  id: string,
  changes: Partial<typeof participants.$inferInsert>,
): Promise<void> {
  await db
    .update(participants)
    .set(changes)
    .where(and(eq(participants.conversationId, id), eq(participants.memberId, viewer.id)));
}

export async function updateConversation(
  { db }: ServerContext,
  id: string,
  changes: { lifetimeHours?: MessageLifetimeHours; lastSequence?: number },
): Promise<void> {
  await db.update(conversations).set(changes).where(eq(conversations.id, id));
}

/** Finds the members who can see each of the conversations `ids`. */
export function findAudience(
  { db }: ServerContext,
  ids: string[],
): Promise<{ conversationId: string; memberId: string }[]> {
  return db
    .select({ conversationId: participants.conversationId, memberId: participants.memberId })
    .from(participants)
    .innerJoin(conversations, eq(conversations.id, participants.conversationId))
    .where(and(isAnyId(participants.conversationId, ids), isKnownToParticipant));
}

/** Deletes those of the conversations `ids` that no member but `memberId` can see. */
export async function deleteUnsharedConversations(
  { db }: ServerContext,
  ids: string[],
  memberId: string,
): Promise<void> {
  await db.delete(conversations).where(sql`${isAnyId(conversations.id, ids)} and not exists (
    select from ${participants} where ${participants.conversationId} = ${conversations.id}
      and ${participants.memberId} <> ${memberId} and ${isKnownToParticipant})`);
}
