import {
  addLocalWeeks,
  CITY_RADIUS_KM,
  COMING_OUT_GROUP_ID,
  findPeriodViolation,
  getDistanceKm,
  MAX_EVENT_DURATION_DAYS,
} from '@carnation/contract';
import type {
  City,
  Coordinates,
  EventPeriod,
  HostType,
  PeriodViolation,
} from '@carnation/contract';
import { requirePublishingRight } from '../../access/publishingRights';
import type { RequestContext, ServerContext } from '../../core/context';
import { InvalidFieldError } from '../../core/errors';
import { getNearestCity, requireKnownCity } from '../cities/directory';

const PERIOD_PROBLEMS: Record<PeriodViolation, string> = {
  endBeforeStart: 'must be after startAt',
  endInPast: 'must be in the future',
  eventTooLong: `must be at most ${MAX_EVENT_DURATION_DAYS} days after startAt`,
};

export function requireValidPeriod({ clock }: ServerContext, period: EventPeriod): void {
  const violation = findPeriodViolation(period, clock.now());
  if (violation) {
    throw new InvalidFieldError('endAt', PERIOD_PROBLEMS[violation]);
  }
}

export function requireWeeklyPeriod(
  period: EventPeriod,
  weekCount: number,
  { timeZone }: City,
): EventPeriod {
  const shiftedPeriod = addLocalWeeks(period, weekCount, timeZone);
  if (!shiftedPeriod) {
    throw new InvalidFieldError(
      'startAt',
      `has a local time that daylight saving skips in ${timeZone} on date ${weekCount + 1}`,
      'nonexistent_local_time',
    );
  }
  return shiftedPeriod;
}

/** The city decides the time zone and the high-risk rules, so it must match the position. */
export function resolveEventCity(position: Coordinates, cityId: string | null | undefined): City {
  const nearestCity = getNearestCity(position);
  const city = cityId ? requireKnownCity('cityId', cityId) : nearestCity;
  if (city.id !== nearestCity.id && getDistanceKm(position, city) > CITY_RADIUS_KM) {
    throw new InvalidFieldError(
      'cityId',
      `must be the city nearest to lat and lng, or within ${CITY_RADIUS_KM} km of them`,
      'venue_outside_city',
    );
  }
  return city;
}

export async function resolveHostId(
  context: RequestContext,
  hostType: HostType,
  hostId: string | null | undefined,
): Promise<string> {
  if (hostType === 'user') {
    if (hostId && hostId !== context.viewer.id) {
      throw new InvalidFieldError('hostId', `must be the viewer's id for hostType "user"`);
    }
    return context.viewer.id;
  }
  if (!hostId || hostId === COMING_OUT_GROUP_ID) {
    throw new InvalidFieldError('hostId', `must be the id of a ${hostType} that can host events`);
  }
  await requirePublishingRight(context, hostType, hostId);
  return hostId;
}
