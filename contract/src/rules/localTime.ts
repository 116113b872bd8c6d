import { DAY_MS } from '../core/limits';

/** A date (`YYYY-MM-DD`) and a time (`HH:mm`) without a time zone. */
export interface LocalDateTime {
  date: string;
  time: string;
}

export interface ResolvedLocalTime {
  instant: Date;
  /** The zone skips this local time. `instant` then uses the offset before the transition. */
  isSkipped: boolean;
}

const formatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

/**
 * Returns the local time of `instant` in `timeZone`, as milliseconds since 1970-01-01T00:00 local.
 * Reads numeric fields only, because Hermes lacks the `longOffset` name that @date-fns/tz parses.
 */
export function getLocalTimeMs(instant: Date, timeZone: string): number {
  const format =
    formatsByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      second: '2-digit',
    });
  formatsByTimeZone.set(timeZone, format);
  const [month = 1, day, year = NaN, hour = 0, minute, second] =
    format.format(instant).match(/\d+/g)?.map(Number) ?? [];
  // With `hour12: false`, some engines format the first hour of a day as 24.
  return Date.UTC(year, month - 1, day, hour % 24, minute, second, instant.getUTCMilliseconds());
}

/** The inverse of `getLocalTimeMs`. A local time that occurs twice gives its first instant. */
export function resolveLocalTime(localTimeMs: number, timeZone: string): ResolvedLocalTime {
  const applyOffsetAt = (timeMs: number): Date =>
    new Date(localTimeMs - (getLocalTimeMs(new Date(timeMs), timeZone) - timeMs));
  const earlierOffsetInstant = applyOffsetAt(localTimeMs - DAY_MS);
  const instant = [earlierOffsetInstant, applyOffsetAt(localTimeMs + DAY_MS)].find(
    candidate => getLocalTimeMs(candidate, timeZone) === localTimeMs,
  );
  return { instant: instant ?? earlierOffsetInstant, isSkipped: !instant };
}

export function parseLocalTime({ date, time }: LocalDateTime): number {
  return Date.parse(`${date}T${time}:00Z`);
}

export function serializeLocalTime(localTimeMs: number): LocalDateTime {
  const isoString = new Date(localTimeMs).toISOString();
  return { date: isoString.slice(0, 10), time: isoString.slice(11, 16) };
}
