import { and, eq } from 'drizzle-orm';
import type { AccountContext } from '../core/context';
import { ApiError } from '../core/errors';
import { groupMembers, groupRemovals } from '../db/schema';
import { requireVisibleGroup, requireVisiblePage } from './contentVisibility';

/** Returns the group or page `id` if the viewer may publish its posts and events. */
export async function requirePublishingRight(
  context: AccountContext,
  type: 'group' | 'page',
  id: string,
): Promise<{ cityId: string | null }> {
  const { db, viewer } = context;
  if (type === 'page') {
    const page = await requireVisiblePage(context, id);
    if (page.ownerId !== viewer.id) {
      throw new ApiError('owner_required', `the viewer does not own page ${id}`);
    }
    return page;
  }
  const group = await requireVisibleGroup(context, id);
  const isMembership = and(eq(groupMembers.groupId, id), eq(groupMembers.memberId, viewer.id));
  if ((await db.$count(groupMembers, isMembership)) === 0) {
    throw new ApiError('membership_required', `the viewer is not a member of group ${id}`);
  }
  return group;
}

/** A member whom the owner removed from the post's group can neither comment on it nor edit it. */
export async function requireNotRemoved(
  { db, viewer }: AccountContext,
  { groupId }: { groupId: string | null },
): Promise<void> {
  if (groupId === null) {
    return;
  }
  const isRemoval = and(eq(groupRemovals.groupId, groupId), eq(groupRemovals.memberId, viewer.id));
  if ((await db.$count(groupRemovals, isRemoval)) > 0) {
    throw new ApiError('removed_from_group', `the viewer was removed from group ${groupId}`);
  }
}
