import {
  addLocalWeeks,
  COMING_OUT_GROUP_ID,
  findPeriodViolation,
  MAX_EVENT_DURATION_DAYS,
} from '@carnation/contract';
import type { City, EventPeriod, HostType, PeriodViolation } from '@carnation/contract';
import { requirePublishingRight } from '../../access/publishingRights';
import type { RequestContext, ServerContext } from '../../core/context';
import { InvalidFieldError } from '../../core/errors';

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
