import {
  DAY_MS,
  parseLocalTime,
  serializeLocalTime,
  type LocalDateTime,
} from '@carnation/contract';

/**
 * Returns `end` with its time of day changed to `time`. An event of up to a day then ends at the
 * first `time` after `start`, before or after midnight. A longer event keeps its end date.
 */
export function getEndAtTime(
  start: LocalDateTime,
  end: LocalDateTime,
  time: string,
): LocalDateTime {
  const startMs = parseLocalTime(start);
  const sameDayMs = parseLocalTime({ date: start.date, time });
  const durationMs = parseLocalTime({ date: end.date, time: end.time || '00:00' }) - startMs;
  return durationMs <= DAY_MS && !Number.isNaN(sameDayMs)
    ? serializeLocalTime(sameDayMs > startMs ? sameDayMs : sameDayMs + DAY_MS)
    : { ...end, time };
}
