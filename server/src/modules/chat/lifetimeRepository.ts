import type { MessageLifetimeHours } from '@carnation/contract';
import { and, isNull, not } from 'drizzle-orm';
import { isBlockBetween } from '../../access/memberVisibility';
import type { ServerContext } from '../../core/context';
import { conversations } from '../../db/schema';
import { isAnyId } from '../../db/sqlFragments';

/** Sets `lifetimeHours` on those of the conversations `ids` that have none, and returns their ids. */
export async function fillMessageLifetimes(
  { db }: ServerContext,
  ids: string[],
  lifetimeHours: MessageLifetimeHours,
): Promise<string[]> {
  const rows = await db
    .update(conversations)
    .set({ lifetimeHours })
    .where(
      and(
        isAnyId(conversations.id, ids),
        isNull(conversations.lifetimeHours),
        not(isBlockBetween(conversations.firstMemberId, conversations.secondMemberId)),
      ),
    )
    .returning({ id: conversations.id });
  return rows.map(row => row.id);
}
