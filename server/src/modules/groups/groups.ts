import { randomUUID } from 'node:crypto';
import type { Group, Input, Paged } from '@carnation/contract';
import type { RequestContext } from '../../core/context';
import { ApiError, requireFound } from '../../core/errors';
import { mapPage } from '../../db/paging';
import { withTransaction } from '../../db/transaction';
import { parsePinPosition, resolvePositionCity } from '../cities/position';
import { removeCommunity } from '../communities/removal';
import { toCommunity, toCommunityColumns } from '../communities/service';
import { joinGroup } from './membership';
import { withOwnedGroup } from './ownership';
import { findGroup, findGroups, insertGroup, updateGroupRow } from './repository';
import type { GroupRow } from './repository';

function toGroup(context: RequestContext, row: GroupRow): Group {
  const { category, lat, lng, memberCount, isMember, isRemoved, canListMembers } = row;
  return {
    ...toCommunity(context, row),
    ownerId: row.visibleOwnerId,
    category,
    lat,
    lng,
    memberCount,
    isMember,
    isRemoved,
    canListMembers,
  };
}

async function resolveMeetingPoint(
  context: RequestContext,
  input: Input<'createGroup'>,
): Promise<Pick<Group, 'lat' | 'lng'>> {
  const position = parsePinPosition(input);
  if (!position) {
    return { lat: null, lng: null };
  }
  await resolvePositionCity(context, position, input.cityId);
  return position;
}

export async function listGroups(
  context: RequestContext,
  input: Input<'listGroups'>,
): Promise<Paged<Group>> {
  return mapPage(await findGroups(context, input), row => toGroup(context, row));
}

export async function getGroup(context: RequestContext, { id }: Input<'getGroup'>): Promise<Group> {
  return toGroup(context, requireFound(await findGroup(context, id)));
}

export function createGroup(context: RequestContext, input: Input<'createGroup'>): Promise<Group> {
  const id = randomUUID();
  return withTransaction(context, async transaction => {
    await insertGroup(transaction, {
      ...toCommunityColumns(input),
      ...(await resolveMeetingPoint(transaction, input)),
      id,
      category: input.category,
      ownerId: context.viewer.id,
      createdAt: context.clock.now(),
    });
    await joinGroup(transaction, { id });
    return getGroup(transaction, { id });
  });
}

export function updateGroup(
  context: RequestContext,
  { id, ...changes }: Input<'updateGroup'>,
): Promise<Group> {
  return withOwnedGroup(context, id, async (transaction, group) => {
    const input = { ...group, cityId: requireFound(group.cityId), ...changes };
    // Another category would publish a member list that was private when its members joined.
    if (group.category === 'support' && input.category !== 'support') {
      throw new ApiError(
        'support_category_locked',
        `category must stay "support", received "${input.category}"`,
      );
    }
    await updateGroupRow(transaction, id, {
      ...toCommunityColumns(input),
      ...(await resolveMeetingPoint(transaction, input)),
      category: input.category,
    });
    return getGroup(transaction, { id });
  });
}

export function deleteGroup(context: RequestContext, { id }: Input<'deleteGroup'>): Promise<void> {
  return withOwnedGroup(context, id, transaction => removeCommunity(transaction, 'group', id));
}
