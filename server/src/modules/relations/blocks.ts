import type { BlockedMember, Input, Paged, PagingQuery } from '@carnation/contract';
import { isConversationPartner } from '../../access/chatVisibility';
import { findVisibleMember } from '../../access/memberVisibility';
import { hasReportedMember } from '../../access/reportVisibility';
import { requireOtherMember } from '../../access/viewer';
import { publishEvent } from '../../core/context';
import type { RequestContext } from '../../core/context';
import { NotFoundError } from '../../core/errors';
import { mapPage } from '../../db/paging';
import { withTransaction } from '../../db/transaction';
import { deleteBlock, findBlocks, hasBlock, insertBlock } from './blockRepository';
import { deleteFollow, lockMemberPair } from './followRepository';

export async function blockMember(
  context: RequestContext,
  { memberId: blockedId }: Input<'blockMember'>,
): Promise<void> {
  const blockerId = context.viewer.id;
  requireOtherMember(context.viewer, 'memberId', blockedId);
  await withTransaction(context, async transaction => {
    await lockMemberPair(transaction, blockerId, blockedId);
    if (await hasBlock(transaction, blockerId, blockedId)) {
      return;
    }
    const member = await findVisibleMember(transaction, blockedId);
    if (
      !member &&
      !(await isConversationPartner(transaction, blockedId)) &&
      !(await hasReportedMember(transaction, blockedId))
    ) {
      throw new NotFoundError();
    }
    await insertBlock(transaction, {
      blockerId,
      blockedId,
      blockedName: member?.displayName ?? '',
    });
    await deleteFollow(transaction, blockerId, blockedId);
    await deleteFollow(transaction, blockedId, blockerId);
    await publishEvent(transaction, 'member.blocked', { blockerId, blockedId });
  });
}

export function unblockMember(
  context: RequestContext,
  { memberId: blockedId }: Input<'unblockMember'>,
): Promise<void> {
  const blockerId = context.viewer.id;
  return withTransaction(context, async transaction => {
    if (await deleteBlock(transaction, blockerId, blockedId)) {
      await publishEvent(transaction, 'member.unblocked', { blockerId, blockedId });
    }
  });
}

export async function listBlockedMembers(
  context: RequestContext,
  paging: PagingQuery,
): Promise<Paged<BlockedMember>> {
  return mapPage(await findBlocks(context, paging), ({ block }) => ({
    id: block.blockedId,
    displayName: block.blockedName,
    blockedAt: block.createdAt.toISOString(),
  }));
}
