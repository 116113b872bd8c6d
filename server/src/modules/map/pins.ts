import { CITY_RADIUS_KM, DAY_MS, getDistanceKm, PIN_TYPES } from '@carnation/contract';
import type { Input, MemberPin, Output, Pin, PinType } from '@carnation/contract';
import { toMemberSummary } from '../../access/memberSummary';
import type { MemberSummaryRow } from '../../access/memberSummary';
import { getTimeFromNow } from '../../core/clock';
import type { RequestContext, ServerContext } from '../../core/context';
import { getCity, getNearbyCityIds } from '../cities/directory';
import { findEventPins, findGroupPins, findMemberPins, findPostPins } from './pinRepository';
import type { PresenceRow } from './presenceRepository';

export const MAX_PIN_COUNT = 5000;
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

type PinReader = (context: RequestContext, cityIds: string[], limit: number) => Promise<Pin[]>;

const PIN_READERS: Record<PinType, PinReader> = {
  member: async (context, cityIds, limit) =>
    (await findMemberPins(context, cityIds, limit)).map(row =>
      toMemberPin(context, row.presence, row),
    ),
  group: async (context, cityIds, limit) =>
    (await findGroupPins(context, cityIds, limit)).map(row => ({
      ...row,
      type: 'group',
      expiresAt: null,
    })),
  post: async (context, cityIds, limit) =>
    (
      await findPostPins(
        context,
        cityIds,
        limit,
        getTimeFromNow(context.clock, -POST_PIN_LIFETIME_MS),
      )
    ).map(row => ({
      ...row,
      type: 'post',
      createdAt: row.createdAt.toISOString(),
      expiresAt: new Date(row.createdAt.getTime() + POST_PIN_LIFETIME_MS).toISOString(),
    })),
  event: async (context, cityIds, limit) =>
    (await findEventPins(context, cityIds, limit)).map(row => ({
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
  let pins: Pin[] = [];
  // Each type gets an equal share of what is left. Members are read last, and get all of it.
  for (const [index, type] of [...types.entries()].reverse()) {
    const limit = Math.floor((MAX_PIN_COUNT - pins.length) / (index + 1));
    pins = [...(await PIN_READERS[type](context, cityIds, limit)), ...pins];
  }
  return {
    items: pins.filter(pin => getDistanceKm(city, pin) <= CITY_RADIUS_KM),
    serverTime: context.clock.now().toISOString(),
  };
}
