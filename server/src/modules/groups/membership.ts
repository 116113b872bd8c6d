import type { GroupMember, Input, MemberSummary, Paged } from '@carnation/contract';
import { requireVisibleGroup } from '../../access/contentVisibility';
import { toMemberSummary } from '../../access/memberSummary';
import type { RequestContext, ServerContext } from '../../core/context';
import { ApiError, NotFoundError, requireFound } from '../../core/errors';
import { mapPage } from '../../db/paging';
import { withTransaction } from '../../db/transaction';
import { lockCommunity } from '../communities/repository';
import { requireOwner } from '../communities/service';
import { deleteFollow, insertFollow } from '../relations/followRepository';
import {
  deleteMembership,
  deleteRemoval,
  findGroupMembers,
  insertMembership,
  insertRemoval,
} from './memberRepository';
import type { MembershipKey } from './memberRepository';
import { withOwnedGroup } from './ownership';
import { findGroup } from './repository';

/** Resolves to false when there was no such membership. */
async function endMembership(context: ServerContext, key: MembershipKey): Promise<boolean> {
  await deleteFollow(context, key.memberId, key.groupId);
  return deleteMembership(context, key);
}

export function joinGroup(context: RequestContext, { id }: Input<'joinGroup'>): Promise<void> {
  const memberId = context.viewer.id;
  return withTransaction(context, async transaction => {
    await lockCommunity(transaction, 'group', id);
    if (requireFound(await findGroup(transaction, id)).isRemoved) {
      throw new ApiError('removed_from_group', `the viewer was removed from group ${id}`);
    }
    await insertMembership(transaction, { groupId: id, memberId });
    await insertFollow(transaction, memberId, { targetType: 'group', targetId: id });
  });
}

/** A member can also leave a group that is hidden by reports. */
export function leaveGroup(context: RequestContext, { id }: Input<'leaveGroup'>): Promise<void> {
  const memberId = context.viewer.id;
  return withTransaction(context, async transaction => {
    await lockCommunity(transaction, 'group', id);
    const group = await findGroup(transaction, id);
    if (group?.ownerId === memberId) {
      throw new ApiError('owner_cannot_leave', `the viewer must transfer or delete group ${id}`);
    }
    const wasMember = await endMembership(transaction, { groupId: id, memberId });
    if (!group && !wasMember) {
      throw new NotFoundError();
    }
  });
}

export async function listGroupMembers(
  context: RequestContext,
  { id, ...paging }: Input<'listGroupMembers'>,
): Promise<Paged<GroupMember>> {
  const group = requireFound(await findGroup(context, id));
  if (!group.canListMembers) {
    throw new ApiError('membership_required', `support group ${id} lists members to members only`);
  }
  return mapPage(await findGroupMembers(context, 'current', id, paging), row => ({
    ...toMemberSummary(context, row),
    groupId: id,
    userId: row.id,
    role: row.id === group.ownerId ? 'owner' : 'member',
  }));
}

/** Answers the same for every `memberId`, so that a block neither prevents it nor is revealed. */
export function removeGroupMember(
  context: RequestContext,
  { id, memberId }: Input<'removeGroupMember'>,
): Promise<void> {
  return withOwnedGroup(context, id, async transaction => {
    if (memberId === context.viewer.id) {
      throw new ApiError('owner_cannot_leave', "memberId must not be the owner's id");
    }
    if (await endMembership(transaction, { groupId: id, memberId })) {
      await insertRemoval(transaction, { groupId: id, memberId });
    }
  });
}

export async function listGroupRemovals(
  context: RequestContext,
  { id, ...paging }: Input<'listGroupRemovals'>,
): Promise<Paged<MemberSummary>> {
  requireOwner(context, await requireVisibleGroup(context, id));
  const rows = await findGroupMembers(context, 'removed', id, paging);
  return mapPage(rows, row => toMemberSummary(context, row));
}

export function liftGroupRemoval(
  context: RequestContext,
  { id, memberId }: Input<'liftGroupRemoval'>,
): Promise<void> {
  return withOwnedGroup(context, id, transaction =>
    deleteRemoval(transaction, { groupId: id, memberId }),
  );
}
