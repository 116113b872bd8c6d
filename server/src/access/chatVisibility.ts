import type { Conversation } from '@carnation/contract';
import { and, eq, gt, ne, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import type { AccountContext } from '../core/context';
import { conversations, members, messages, participants } from '../db/schema';
import { nestSql } from '../db/sqlFragments';
import { isBlockedForViewer } from './memberVisibility';
import { viewerId } from './viewer';

// These fragments read a row of `participants` joined to its row of `conversations`, and the
// partner's row of `members`, which is missing once the partner has deleted the account.

export const partnerId = nestSql(sql<string | null>`case
  when ${conversations.firstMemberId} = ${participants.memberId} then ${conversations.secondMemberId}
  else ${conversations.firstMemberId} end`);

/** A conversation without messages exists only for a member who opened it. */
export const isKnownToParticipant = nestSql(
  sql<boolean>`${participants.listedAt} is not null or ${conversations.lastSequence} > 0`,
);

export const isConversationVisible = nestSql(
  sql<boolean>`${participants.memberId} = ${viewerId} and ${isKnownToParticipant}`,
);

/** A partner who is hidden by reports remains in the conversations that have messages. */
export function selectConversationState(isBlocked: SQL<boolean>): SQL<Conversation['state']> {
  return nestSql(sql<Conversation['state']>`case when ${members.id} is null then 'deleted'
    when ${members.status} <> 'approved' or (${members.isHidden} and ${conversations.lastSequence} = 0)
      or ${isBlocked} then 'unavailable'
    else 'active' end`);
}

export const conversationState = selectConversationState(isBlockedForViewer(members.id));

export function isConversationBetween(oneId: string, otherId: string): SQL<boolean> {
  const [firstId, secondId] = [oneId, otherId].sort();
  return sql`${conversations.firstMemberId} = ${firstId} and ${conversations.secondMemberId} = ${secondId}`;
}

/** A member with whom the viewer has exchanged a message can always be blocked and reported. */
export async function isConversationPartner(
  { db, viewer }: AccountContext,
  memberId: string,
): Promise<boolean> {
  const condition = and(
    isConversationBetween(viewer.id, memberId),
    gt(conversations.lastSequence, 0),
  );
  return (await db.$count(conversations, condition)) > 0;
}

/** Finds a message that the viewer received and that still has content, despite a block or a ban. */
export async function findReportableMessage(
  { db, viewer }: AccountContext,
  messageId: string,
): Promise<typeof messages.$inferSelect | undefined> {
  const [row] = await db
    .select({ message: messages })
    .from(messages)
    .innerJoin(participants, eq(participants.conversationId, messages.conversationId))
    .where(
      and(
        eq(messages.id, messageId),
        eq(messages.state, 'sent'),
        ne(messages.senderId, viewer.id),
        eq(participants.memberId, viewer.id),
      ),
    );
  return row?.message;
}
