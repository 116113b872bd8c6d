import { CITY_RADIUS_KM, getDistanceKm, HOUR_MS, roundPinPosition } from '@carnation/contract';
import type { Coordinates, Input, Output, Presence } from '@carnation/contract';
import { requirePremium } from '../../access/premium';
import type { MemberViewer } from '../../access/viewer';
import { getTimeFromNow } from '../../core/clock';
import type { RequestContext, ServerContext } from '../../core/context';
import type { DomainEvents } from '../../core/domainEvents';
import { ApiError, InvalidFieldError } from '../../core/errors';
import { withTransaction } from '../../db/transaction';
import { emitToAccount } from '../../realtime/emit';
import { getCity, getNearestCity } from '../cities/directory';
import { broadcastPresence, findWatcherIds } from './broadcast';
import {
  deletePresence,
  findPresence,
  lockPresenceOwner,
  upsertPresence,
} from './presenceRepository';
import type { PresenceRow } from './presenceRepository';

function toPresence(row: PresenceRow): Presence {
  return { ...row, userId: row.memberId, expiresAt: row.expiresAt.toISOString() };
}

function requireAllowedCityId(viewer: MemberViewer, position: Coordinates): string {
  const isNearby = (city: Coordinates): boolean => getDistanceKm(city, position) <= CITY_RADIUS_KM;
  const cityId = [viewer.cityOverrideId, viewer.homeCityId, viewer.deviceCityId].find(
    id => id && isNearby(getCity(id)),
  );
  if (cityId) {
    return cityId;
  }
  if (isNearby(getNearestCity(position))) {
    requirePremium(viewer, 'a pin outside the home and device city');
  }
  throw new InvalidFieldError(
    'lat',
    `and lng must be within ${CITY_RADIUS_KM} km of the home, device or chosen city`,
    'outside_own_city',
  );
}

export async function getPresence(context: RequestContext): Promise<Output<'getPresence'>> {
  const now = context.clock.now();
  const row = await findPresence(context, context.viewer.id);
  return {
    presence: row && row.expiresAt > now ? toPresence(row) : null,
    serverTime: now.toISOString(),
  };
}

export function setPresence(
  context: RequestContext,
  { activity, durationHours, lat, lng }: Input<'setPresence'>,
): Promise<Presence> {
  const { viewer, clock } = context;
  const position = roundPinPosition({ lat, lng });
  const cityId = requireAllowedCityId(viewer, position);
  const presence = {
    memberId: viewer.id,
    activity,
    ...position,
    cityId,
    expiresAt: getTimeFromNow(clock, durationHours * HOUR_MS),
  };

  return withTransaction(context, async transaction => {
    const owner = await lockPresenceOwner(transaction, viewer.id);
    if (!owner) {
      throw new ApiError(
        viewer.isHidden ? 'profile_hidden' : 'profile_paused',
        'a hidden or paused profile cannot appear on the map',
      );
    }
    const previous = await findPresence(transaction, viewer.id);
    if (previous && previous.cityId !== cityId) {
      await broadcastPresence(transaction, previous, null);
    }
    await upsertPresence(transaction, presence);
    await broadcastPresence(transaction, presence, owner.summary);
    return toPresence(presence);
  });
}

export async function removePresence(context: ServerContext, memberId: string): Promise<void> {
  for (const presence of await deletePresence(context, memberId)) {
    await broadcastPresence(context, presence, null);
  }
}

/** Removes the pin of a member who may no longer appear on the map, or in the pin's city. */
export async function revalidatePresence(
  context: ServerContext,
  { memberId }: { memberId: string },
): Promise<void> {
  const presence = await findPresence(context, memberId);
  if (
    presence &&
    !(await lockPresenceOwner(context, memberId))?.allowedCityIds.includes(presence.cityId)
  ) {
    await removePresence(context, memberId);
  }
}

/** Takes the blocker's pin off the blocked member's open map, exactly as if the blocker had left it. */
export async function withdrawPresence(
  context: ServerContext,
  { blockerId, blockedId }: DomainEvents['member.blocked'],
): Promise<void> {
  const presence = await findPresence(context, blockerId);
  if (presence && (await findWatcherIds(context, presence.cityId)).includes(blockedId)) {
    emitToAccount(context, blockedId, 'presence.changed', {
      userId: blockerId,
      cityId: presence.cityId,
      pin: null,
    });
  }
}
