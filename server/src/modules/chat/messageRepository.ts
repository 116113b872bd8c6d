import type { Message } from '@carnation/contract';
import { and, asc, between, desc, eq, gt, lt, or, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import type { RequestContext, ServerContext } from '../../core/context';
import { accounts, messages, participants } from '../../db/schema';
import { formatIsoTime, nestSql } from '../../db/sqlFragments';
import { selectPhoto } from '../../storage/photoUrls';
import type { StoredPhoto } from '../../storage/photoUrls';

export interface MessageRow extends Omit<Message, 'photo' | 'photoUrl'> {
  photo: StoredPhoto | null;
  isReadShared: boolean;
}

interface ConversationLog {
  id: string;
  lastSequence: number;
  readSequence: number;
  clearedSequence: number;
}

const messageJson = nestSql(sql<MessageRow>`json_build_object(
  'id', ${messages.id}, 'conversationId', ${messages.conversationId}, 'sequence', ${messages.sequence},
  'senderId', ${messages.senderId}, 'clientId', ${messages.clientId}, 'state', ${messages.state},
  'text', ${messages.text}, 'photo', ${selectPhoto(messages.photoId)}, 'sentAt', ${formatIsoTime(messages.sentAt)},
  'readAt', ${formatIsoTime(messages.readAt)}, 'isReadShared', ${messages.isReadShared}, 'expiresAt', ${formatIsoTime(messages.expiresAt)})`);

/** The latest message that the member in the row of `participants` has not cleared. */
export const lastMessageJson = nestSql(sql<MessageRow | null>`select ${messageJson} from ${messages}
  where ${messages.conversationId} = ${participants.conversationId} and ${messages.sequence} > ${participants.clearedSequence}
  order by ${messages.sequence} desc limit 1`);

export const lastReceivedMessageId = nestSql(sql<
  string | null
>`select ${messages.id} from ${messages}
  where ${messages.conversationId} = ${participants.conversationId} and ${messages.sequence} > 0
    and ${messages.senderId} <> ${participants.memberId} and ${messages.state} = 'sent'
  order by ${messages.sequence} desc limit 1`);

async function findMessages(
  { db }: ServerContext,
  conditions: (SQL | undefined)[],
  order: SQL,
  rowLimit: number,
): Promise<MessageRow[]> {
  const rows = await db
    .select({ message: messageJson })
    .from(messages)
    .where(and(...conditions))
    .orderBy(order)
    .limit(rowLimit);
  return rows.map(row => row.message);
}

/** Newest first. */
export function findMessagesBefore(
  context: ServerContext,
  { id, clearedSequence }: ConversationLog,
  beforeSequence: number,
  rowLimit: number,
): Promise<MessageRow[]> {
  const conditions = [
    eq(messages.conversationId, id),
    gt(messages.sequence, clearedSequence),
    lt(messages.sequence, beforeSequence),
  ];
  return findMessages(context, conditions, desc(messages.sequence), rowLimit);
}

/** Finds the messages that were created or last changed in the inclusive range of sequence numbers. */
export function findChangedMessages(
  context: ServerContext,
  { id, clearedSequence }: ConversationLog,
  first: number,
  last: number,
): Promise<MessageRow[]> {
  // Most messages have low numbers. Without the limits, the planner would scan the whole conversation.
  const idQueries = [messages.sequence, messages.changeSequence].map(column =>
    context.db
      .select({ id: messages.id })
      .from(messages)
      .where(and(eq(messages.conversationId, id), between(column, first, last)))
      .orderBy(column)
      .limit(last - first + 1),
  );
  const conditions = [
    sql`${messages.id} = any(array(${sql.join(idQueries, sql` union all `)}))`,
    or(gt(messages.sequence, clearedSequence), eq(messages.state, 'expired')),
  ];
  return findMessages(context, conditions, asc(messages.sequence), Number.MAX_SAFE_INTEGER);
}

export async function findOwnMessage(
  { db, viewer }: RequestContext,
  id: string,
): Promise<{ conversationId: string } | undefined> {
  const [row] = await db
    .select({ conversationId: messages.conversationId })
    .from(messages)
    .where(and(eq(messages.id, id), eq(messages.senderId, viewer.id)));
  return row;
}

export async function findConversationIdOfSentMessage(
  { db }: ServerContext,
  id: string,
): Promise<string | undefined> {
  const [row] = await db
    .select({ conversationId: messages.conversationId })
    .from(messages)
    .where(and(eq(messages.id, id), eq(messages.state, 'sent')));
  return row?.conversationId;
}

export async function findPremiumUntil(
  { db }: ServerContext,
  accountId: string,
): Promise<Date | null> {
  const [row] = await db
    .select({ premiumUntil: accounts.premiumUntil })
    .from(accounts)
    .where(eq(accounts.id, accountId));
  return row?.premiumUntil ?? null;
}

/** Returns the number of marked messages. With `isLogged`, each takes the next sequence number. */
export async function markMessagesRead(
  { db, viewer }: RequestContext,
  { id, lastSequence, readSequence }: ConversationLog,
  { readAt, isLogged }: { readAt: Date; isLogged: boolean },
): Promise<number> {
  const { rowCount } = await db.execute(sql`
    update messages set read_at = ${readAt}, is_read_shared = ${viewer.shareReadReceipts},
      change_sequence = case when ${isLogged} then ${lastSequence} + unread.ordinal else change_sequence end
    from (select id, row_number() over (order by sequence) as ordinal from messages
      where conversation_id = ${id} and sequence > ${readSequence} and sender_id <> ${viewer.id} and state = 'sent') unread
    where messages.id = unread.id`);
  return rowCount ?? 0;
}
