import { DAY_MS } from '../core/limits';
import { getLocalTimeMs, resolveLocalTime } from './localTime';

export const MAX_EVENT_DURATION_DAYS = 90;
export const MAX_EVENT_DATE_COUNT = 26;
const WEEK_MS = 7 * DAY_MS;

export interface EventPeriod {
  startAt: Date;
  endAt: Date;
}

export type PeriodViolation = 'endBeforeStart' | 'endInPast' | 'eventTooLong';

export function hasEventEnded({ endAt }: Pick<EventPeriod, 'endAt'>, now: Date): boolean {
  return endAt <= now;
}

export function findPeriodViolation(period: EventPeriod, now: Date): PeriodViolation | null {
  const durationMs = period.endAt.getTime() - period.startAt.getTime();
  if (durationMs <= 0) {
    return 'endBeforeStart';
  }
  if (durationMs > MAX_EVENT_DURATION_DAYS * DAY_MS) {
    return 'eventTooLong';
  }
  return hasEventEnded(period, now) ? 'endInPast' : null;
}

/**
 * Returns the period with the same local times `weekCount` weeks later, or null when `timeZone`
 * skips its start. A skipped end moves forward by the length of the transition.
 */
export function addLocalWeeks(
  period: EventPeriod,
  weekCount: number,
  timeZone: string,
): EventPeriod | null {
  if (weekCount === 0) {
    return period;
  }
  const getShiftedTimeMs = (instant: Date): number =>
    getLocalTimeMs(instant, timeZone) + weekCount * WEEK_MS;
  const { instant: startAt, isSkipped } = resolveLocalTime(
    getShiftedTimeMs(period.startAt),
    timeZone,
  );
  const { instant: endAt } = resolveLocalTime(getShiftedTimeMs(period.endAt), timeZone);
  if (isSkipped) {
    return null;
  }
  // Within a repeated hour, the local end of `period` can precede its local start.
  const durationMs = period.endAt.getTime() - period.startAt.getTime();
  return { startAt, endAt: endAt > startAt ? endAt : new Date(startAt.getTime() + durationMs) };
}
