import type { MessageLifetimeHours } from '@carnation/contract';
import { and, eq, gt } from 'drizzle-orm';
import type { ServerContext } from '../../core/context';
import { BATCH_SIZE } from '../../db/batches';
import { NIL_UUID } from '../../db/paging';
import { conversations } from '../../db/schema';
import { defineBatchedJob } from '../../jobs/batchedJob';
import { lockConversations } from './conversationRepository';
import { announceChanges } from './conversations';
import { fillMessageLifetimes } from './lifetimeRepository';

const { firstMemberId, secondMemberId } = conversations;

/**
 * Locks the next batch of the member's conversations that have a partner, in the order of the
 * partners' ids. `lastPartnerId` is set only for a full batch.
 */
export async function lockConversationBatch(
  transaction: ServerContext,
  memberId: string,
  afterPartnerId: string = NIL_UUID,
): Promise<{ ids: string[]; lastPartnerId?: string | null }> {
  const rows: { id: string; partnerId: string | null }[] = [];
  for (const [ownColumn, partnerColumn] of [
    [secondMemberId, firstMemberId],
    [firstMemberId, secondMemberId],
  ] as const) {
    const sideRows = await transaction.db
      .select({ id: conversations.id, partnerId: partnerColumn })
      .from(conversations)
      .where(and(eq(ownColumn, memberId), gt(partnerColumn, afterPartnerId)))
      .orderBy(partnerColumn)
      .limit(BATCH_SIZE - rows.length);
    rows.push(...sideRows);
  }
  return {
    ids: await lockConversations(
      transaction,
      rows.map(row => row.id),
    ),
    lastPartnerId: rows[BATCH_SIZE - 1]?.partnerId,
  };
}

interface MemberChange {
  memberId: string;
  /** If set, only the conversations without a lifetime change, and they get this one. */
  lifetimeHours?: MessageLifetimeHours;
  afterPartnerId?: string;
}

/** Announces a change in each of a member's conversations. */
export const updateConversationsJob = defineBatchedJob<MemberChange>(
  'update_member_conversations',
  async (transaction, change) => {
    const { memberId, lifetimeHours, afterPartnerId } = change;
    const { ids, lastPartnerId } = await lockConversationBatch(
      transaction,
      memberId,
      afterPartnerId,
    );
    await announceChanges(
      transaction,
      lifetimeHours ? await fillMessageLifetimes(transaction, ids, lifetimeHours) : ids,
    );
    return lastPartnerId ? { ...change, afterPartnerId: lastPartnerId } : null;
  },
);
