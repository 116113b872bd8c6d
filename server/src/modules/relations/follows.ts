import type { FollowTarget, Input, MemberSummary, Paged } from '@carnation/contract';
import { requireVisibleGroup, requireVisiblePage } from '../../access/contentVisibility';
import { toMemberSummary } from '../../access/memberSummary';
import { requireVisibleMember } from '../../access/memberVisibility';
import { requireOtherMember } from '../../access/viewer';
import { publishEvent } from '../../core/context';
import type { RequestContext } from '../../core/context';
import { EMPTY_PAGE, mapPage } from '../../db/paging';
import { withTransaction } from '../../db/transaction';
import { deleteFollow, findFollowList, insertFollow, lockMemberPair } from './followRepository';
import type { FollowDirection } from './followRepository';

async function followMember(context: RequestContext, memberId: string): Promise<void> {
  const followerId = context.viewer.id;
  requireOtherMember(context.viewer, 'targetId', memberId);
  await withTransaction(context, async transaction => {
    await lockMemberPair(transaction, followerId, memberId);
    await requireVisibleMember(transaction, memberId);
    if (await insertFollow(transaction, followerId, { targetType: 'user', targetId: memberId })) {
      await publishEvent(transaction, 'member.followed', { followerId, memberId });
    }
  });
}

export async function followTarget(context: RequestContext, target: FollowTarget): Promise<void> {
  if (target.targetType === 'user') {
    return followMember(context, target.targetId);
  }
  const requireVisibleTarget =
    target.targetType === 'page' ? requireVisiblePage : requireVisibleGroup;
  await requireVisibleTarget(context, target.targetId);
  await insertFollow(context, context.viewer.id, target);
}

export function unfollowTarget(context: RequestContext, { targetId }: FollowTarget): Promise<void> {
  return withTransaction(context, async transaction => {
    await lockMemberPair(transaction, context.viewer.id, targetId);
    await deleteFollow(transaction, context.viewer.id, targetId);
  });
}

export async function listFollows(
  context: RequestContext,
  direction: FollowDirection,
  { id, ...paging }: Input<'listFollowers'>,
): Promise<Paged<MemberSummary>> {
  const member = await requireVisibleMember(context, id);
  if (member.areFollowListsHidden) {
    return EMPTY_PAGE;
  }
  return mapPage(await findFollowList(context, direction, id, paging), row =>
    toMemberSummary(context, row),
  );
}
