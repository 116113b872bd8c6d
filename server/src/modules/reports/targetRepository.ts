import type { ReportTargetType } from '@carnation/contract';
import { and, between, desc, eq, or, sql } from 'drizzle-orm';
import { conversationState } from '../../access/chatVisibility';
import type { AccountContext, ServerContext } from '../../core/context';
import {
  comments,
  conversations,
  events,
  groups,
  members,
  messages,
  pages,
  posts,
  profilePhotos,
} from '../../db/schema';

const SUBJECT_TABLES = {
  user: members,
  message: members,
  photo: profilePhotos,
  post: posts,
  comment: comments,
  group: groups,
  page: pages,
  event: events,
};

/** The row that reports of a target hide: the target itself, or the sender of a message. */
export interface ReportSubject {
  targetType: ReportTargetType;
  subjectId: string;
}

export function isMemberSubject({ targetType }: ReportSubject): boolean {
  return SUBJECT_TABLES[targetType] === members;
}

/** Resolves to false when the row is missing or already has that value. */
export async function updateSubjectHidden(
  { db }: ServerContext,
  { targetType, subjectId }: ReportSubject,
  isHidden: boolean,
): Promise<boolean> {
  const table = SUBJECT_TABLES[targetType];
  const isInSeries = table === events ? eq(events.seriesId, subjectId) : undefined;
  const result = await db
    .update(table)
    .set({ isHidden })
    .where(and(or(eq(table.id, subjectId), isInSeries), eq(table.isHidden, !isHidden)));
  return result.rowCount === 1;
}

export async function isSubjectHidden(
  { db }: ServerContext,
  { targetType, subjectId }: ReportSubject,
): Promise<boolean> {
  const table = SUBJECT_TABLES[targetType];
  return (await db.$count(table, sql`${table.id} = ${subjectId} and ${table.isHidden}`)) > 0;
}

export async function isConversationActive(
  { db, viewerParams }: AccountContext,
  conversationId: string,
  partnerId: string,
): Promise<boolean> {
  const [conversation] = await db
    .select({ state: conversationState })
    .from(conversations)
    .innerJoin(members, eq(members.id, partnerId))
    .where(eq(conversations.id, conversationId))
    .execute(viewerParams);
  return conversation?.state === 'active';
}

/** Returns the same sender's messages before `sequence`, newest first. */
export function findEarlierMessages(
  { db }: ServerContext,
  {
    conversationId,
    senderId,
    sequence,
  }: { conversationId: string; senderId: string; sequence: number },
  rowLimit: number,
): Promise<(typeof messages.$inferSelect)[]> {
  return db
    .select()
    .from(messages)
    .where(
      and(
        eq(messages.conversationId, conversationId),
        between(messages.sequence, 1, sequence - 1),
        eq(messages.senderId, senderId),
        eq(messages.state, 'sent'),
      ),
    )
    .orderBy(desc(messages.sequence))
    .limit(rowLimit);
}
