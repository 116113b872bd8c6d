import { CITY_RADIUS_KM, getDistanceKm, snapToGrid } from '@carnation/contract';
import type { Coordinates, Input, Me } from '@carnation/contract';
import { requirePremium } from '../../access/premium';
import { publishEvent } from '../../core/context';
import type { RequestContext, ServerContext } from '../../core/context';
import { withTransaction } from '../../db/transaction';
import { getNearestCity, requireKnownCity } from '../cities/directory';
import { getMe } from './me';
import { updateMember } from './repository';
import type { NewMember } from './repository';

/** Every column derives from the grid cell, so two positions in one cell store the same values. */
export function toLocationColumns(position: Coordinates): Partial<NewMember> {
  const cell = snapToGrid(position);
  const nearestCity = getNearestCity(cell);
  return {
    cellLat: cell.lat,
    cellLng: cell.lng,
    nearestCityId: nearestCity.id,
    deviceCityId: getDistanceKm(cell, nearestCity) <= CITY_RADIUS_KM ? nearestCity.id : null,
  };
}

export function relocateMember(
  context: ServerContext,
  memberId: string,
  changes: Partial<NewMember>,
): Promise<void> {
  return withTransaction(context, async transaction => {
    await updateMember(transaction, memberId, changes);
    await publishEvent(transaction, 'member.relocated', { memberId });
  });
}

export async function setLocation(context: RequestContext, position: Coordinates): Promise<Me> {
  await relocateMember(context, context.viewer.id, toLocationColumns(position));
  return getMe(context);
}

export async function clearLocation(context: RequestContext): Promise<Me> {
  await relocateMember(context, context.viewer.id, {
    cellLat: null,
    cellLng: null,
    // Switching location off must not end a traveller's protection. The next position does.
    nearestCityId: context.viewer.isProtected ? undefined : null,
    deviceCityId: null,
  });
  return getMe(context);
}

export async function setCityOverride(
  context: RequestContext,
  { cityId }: Input<'setCityOverride'>,
): Promise<Me> {
  if (cityId !== null) {
    requirePremium(context.viewer, 'choosing the current city');
    requireKnownCity('cityId', cityId);
  }
  await relocateMember(context, context.viewer.id, { cityOverrideId: cityId });
  return getMe(context);
}
