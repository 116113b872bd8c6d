import type { Message } from '@carnation/contract';
import { and, eq, inArray, lte, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import type { ServerContext } from '../../core/context';
import { BATCH_SIZE, isInFullBatch } from '../../db/batches';
import { conversations, messages, participants, unansweredTexts } from '../../db/schema';
import { isAnyId } from '../../db/sqlFragments';

/** Which messages lose their content, and the state that they get. */
export interface Removal {
  state: Exclude<Message['state'], 'sent'>;
  condition: SQL;
}

export function selectUnsent(messageId: string): Removal {
  return { state: 'unsent', condition: eq(messages.id, messageId) };
}

export function selectSentBy(senderId: string, conversationIds: string[]): Removal {
  return {
    state: 'erased',
    // `coalesce` rules out the index on the conversation, which would read the partners' messages too.
    condition: sql`${messages.senderId} = ${senderId}
      and coalesce(${isAnyId(messages.conversationId, conversationIds)}, false)`,
  };
}

export function selectErased(messageIds: string[]): Removal {
  return { state: 'erased', condition: isAnyId(messages.id, messageIds) };
}

export function selectExpired(messageIds: string[]): Removal {
  return { state: 'expired', condition: isAnyId(messages.id, messageIds) };
}

/** Finds a batch of the messages that every member of the conversation has cleared. */
export async function findClearedMessageIds(
  { db }: ServerContext,
  conversationId: string,
): Promise<string[]> {
  const rows = await db
    .select({ id: messages.id })
    .from(messages)
    .where(
      sql`${messages.conversationId} = ${conversationId} and ${messages.sequence} between 1
        and (select min(cleared_sequence) from participants where conversation_id = ${conversationId})`,
    )
    .orderBy(messages.sequence)
    .limit(BATCH_SIZE);
  return rows.map(row => row.id);
}

/** Finds a full batch of the messages of `senderId`, or none. */
export function findSentBatch(
  { db }: ServerContext,
  senderId: string,
): Promise<{ id: string; conversationId: string }[]> {
  return db
    .select({ id: messages.id, conversationId: messages.conversationId })
    .from(messages)
    .where(isInFullBatch(messages.senderId, senderId));
}

/** `blankMessages` skips expired messages, which would stay in the sender's next batch. */
export async function clearExpiredSenders(
  { db }: ServerContext,
  messageIds: string[],
): Promise<void> {
  await db
    .update(messages)
    .set({ senderId: null })
    .where(and(isAnyId(messages.id, messageIds), eq(messages.state, 'expired')));
}

/** Does for `conversationIds` what the foreign keys do when the member is deleted. */
export async function detachMember(
  { db }: ServerContext,
  conversationIds: string[],
  memberId: string,
): Promise<void> {
  await db
    .delete(participants)
    .where(
      and(
        isAnyId(participants.conversationId, conversationIds),
        eq(participants.memberId, memberId),
      ),
    );
  await db
    .update(conversations)
    .set({
      firstMemberId: sql`nullif(${conversations.firstMemberId}, ${memberId})`,
      secondMemberId: sql`nullif(${conversations.secondMemberId}, ${memberId})`,
    })
    .where(isAnyId(conversations.id, conversationIds));
}

/** Blanks the messages, logs each change, and returns the ids of the photos that they referred to. */
export async function blankMessages(
  { db, clock }: ServerContext,
  { state, condition }: Removal,
): Promise<string[]> {
  // Clearing `sender_id` here saves the second update of each row by ON DELETE SET NULL.
  const { rows } = await db.execute<{ photo_id: string }>(sql`
    with target as (
      select messages.id, conversation_id, photo_id,
        last_sequence + row_number() over (partition by conversation_id order by sequence) as change_sequence
      from messages join conversations on conversations.id = conversation_id
      where ${condition} and state not in (${state}, 'expired')
    ), blanked as (
      update messages set state = ${state}, text = '', photo_id = null, read_at = null,
        change_sequence = target.change_sequence
        ${state === 'expired' ? sql`, sequence = 0, expires_at = ${clock.now()}` : sql``}
        ${sql`, sender_id = null`.if(state === 'erased')}
      from target where messages.id = target.id
    ), advanced as (
      update conversations set last_sequence = latest.sequence
      from (select conversation_id, max(change_sequence) as sequence from target group by conversation_id) latest
      where conversations.id = latest.conversation_id
    )
    select photo_id from target where photo_id is not null`);
  return rows.map(row => row.photo_id);
}

/** Corrects the unread counters after a removal, and returns those that have reached zero. */
export async function recountUnreadMessages(
  { db }: ServerContext,
  conversationIds: string[],
): Promise<{ conversationId: string; readerId: string }[]> {
  const { rows } = await db.execute<{ conversationId: string; readerId: string }>(sql`
    with recounted as (
      update participants set unread_count = (select count(*) from messages
        where messages.conversation_id = participants.conversation_id
          and sequence > read_sequence and sender_id <> member_id and state = 'sent')
      where ${isAnyId(sql`conversation_id`, conversationIds)} and unread_count > 0
      returning conversation_id, member_id, unread_count
    )
    select conversation_id as "conversationId", member_id as "readerId" from recounted where unread_count = 0`);
  return rows;
}

export function findDueMessages(
  { db, clock }: ServerContext,
  rowLimit: number,
): Promise<{ id: string; conversationId: string }[]> {
  return db
    .select({ id: messages.id, conversationId: messages.conversationId })
    .from(messages)
    .where(
      and(
        inArray(messages.state, ['sent', 'unsent', 'erased']),
        lte(messages.expiresAt, clock.now()),
      ),
    )
    .limit(rowLimit);
}

export async function deleteTombstones({ db }: ServerContext, expiredBefore: Date): Promise<void> {
  await db
    .delete(messages)
    .where(and(eq(messages.state, 'expired'), lte(messages.expiresAt, expiredBefore)));
}

export async function deleteUnansweredTexts(
  { db }: ServerContext,
  sentBefore: Date,
): Promise<void> {
  await db.delete(unansweredTexts).where(lte(unansweredTexts.sentAt, sentBefore));
}
