import { CITY_RADIUS_KM, DAY_MS, getDistanceKm, PIN_TYPES } from '@carnation/contract';
import type { Input, MemberPin, Output, Pin, PinType } from '@carnation/contract';
import { toMemberSummary } from '../../access/memberSummary';
import type { MemberSummaryRow } from '../../access/memberSummary';
import { getTimeFromNow } from '../../core/clock';
import type { RequestContext, ServerContext } from '../../core/context';
import { getCity, getNearbyCityIds } from '../cities/directory';
import { findEventPins, findGroupPins, findMemberPins, findPostPins } from './pinRepository';
import type { PresenceRow } from './presenceRepository';

const POST_PIN_LIFETIME_MS = 7 * DAY_MS;

export function toMemberPin(
  context: ServerContext,
  { lat, lng, activity, expiresAt }: PresenceRow,
  member: MemberSummaryRow,
): MemberPin {
  return {
    type: 'member',
    id: member.id,
    lat,
    lng,
    activity,
    expiresAt: expiresAt.toISOString(),
    member: toMemberSummary(context, member),
  };
}

const PIN_READERS: Record<PinType, (context: RequestContext, cityIds: string[]) => Promise<Pin[]>> =
  {
    member: async (context, cityIds) =>
      (await findMemberPins(context, cityIds)).map(row => toMemberPin(context, row.presence, row)),
    group: async (context, cityIds) =>
      (await findGroupPins(context, cityIds)).map(row => ({
        ...row,
        type: 'group',
        expiresAt: null,
      })),
    post: async (context, cityIds) =>
      (
        await findPostPins(context, cityIds, getTimeFromNow(context.clock, -POST_PIN_LIFETIME_MS))
      ).map(row => ({
        ...row,
        type: 'post',
        createdAt: row.createdAt.toISOString(),
        expiresAt: new Date(row.createdAt.getTime() + POST_PIN_LIFETIME_MS).toISOString(),
      })),
    event: async (context, cityIds) =>
      (await findEventPins(context, cityIds))
        .sort((first, second) => first.startAt.getTime() - second.startAt.getTime())
        .map(row => ({
          ...row,
          type: 'event',
          startAt: row.startAt.toISOString(),
          expiresAt: row.endAt.toISOString(),
        })),
  };

export async function listPins(
  context: RequestContext,
  { id, pinTypes }: Input<'listPins'>,
): Promise<Output<'listPins'>> {
  const city = getCity(id);
  const cityIds = getNearbyCityIds(id);
  const types = PIN_TYPES.filter(type => !pinTypes?.length || pinTypes.includes(type));
  const pins = (await Promise.all(types.map(type => PIN_READERS[type](context, cityIds)))).flat();
  return {
    items: pins.filter(pin => getDistanceKm(city, pin) <= CITY_RADIUS_KM),
    serverTime: context.clock.now().toISOString(),
  };
}
