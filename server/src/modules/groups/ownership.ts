import type { Input } from '@carnation/contract';
import type { RequestContext, ServerContext } from '../../core/context';
import { NotFoundError, requireFound } from '../../core/errors';
import { withTransaction } from '../../db/transaction';
import { findOwnedCommunityIds, lockCommunity } from '../communities/repository';
import { removeCommunity } from '../communities/removal';
import { requireOwner } from '../communities/service';
import { findSuccessorId, isListedGroupMember } from './memberRepository';
import { findGroup, lockJoinedGroups, updateGroupRow } from './repository';
import type { GroupRow } from './repository';

/** Runs `operation` with the viewer's group locked. Nobody owns the coming-out group. */
export function withOwnedGroup<Result>(
  context: RequestContext,
  id: string,
  operation: (transaction: RequestContext, group: GroupRow) => Promise<Result>,
): Promise<Result> {
  return withTransaction(context, async transaction => {
    await lockCommunity(transaction, 'group', id);
    const group = requireFound(await findGroup(transaction, id));
    requireOwner(transaction, group);
    return operation(transaction, group);
  });
}

export function transferGroup(
  context: RequestContext,
  { id, memberId }: Input<'transferGroup'>,
): Promise<void> {
  return withOwnedGroup(context, id, async transaction => {
    if (!(await isListedGroupMember(transaction, { groupId: id, memberId }))) {
      throw new NotFoundError();
    }
    await updateGroupRow(transaction, id, { ownerId: memberId });
  });
}

/** Passes each group of `memberId` to its longest-standing member, or deletes it if it has none. */
export async function reassignOwnedGroups(context: ServerContext, memberId: string): Promise<void> {
  // Joined groups are locked too, so that none passes to this member during the deletion.
  await lockJoinedGroups(context, memberId);
  for (const groupId of await findOwnedCommunityIds(context, 'group', memberId)) {
    const ownerId = await findSuccessorId(context, { groupId, memberId });
    if (ownerId) {
      await updateGroupRow(context, groupId, { ownerId });
    } else {
      await removeCommunity(context, 'group', groupId);
    }
  }
}
