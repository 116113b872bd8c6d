import { DAY_MS, getLocalTimeMs, resolveLocalTime } from '@carnation/contract';

export const DATE_PRESETS = ['any', 'today', 'tomorrow', 'weekend', 'week'] as const;
/** `date` is `YYYY-MM-DD`. */
export type DateFilter = (typeof DATE_PRESETS)[number] | { date: string };

interface DateRange {
  endsAfter?: string;
  startsBefore?: string;
}

/** Returns the first and the last day of `filter`, counted from the local day `todayMs`. */
function getDayOffsets(filter: Exclude<DateFilter, 'any'>, todayMs: number): [number, number] {
  switch (filter) {
    case 'today':
      return [0, 0];
    case 'tomorrow':
      return [1, 1];
    case 'week':
      return [0, 6];
    case 'weekend': {
      // Friday to Sunday.
      const sundayOffset = (7 - new Date(todayMs).getUTCDay()) % 7;
      return [Math.max(0, sundayOffset - 2), sundayOffset];
    }
    default: {
      const dayOffset = (Date.parse(filter.date) - todayMs) / DAY_MS;
      return [dayOffset, dayOffset];
    }
  }
}

/** A range that begins today has no `endsAfter`, so the server omits what has already ended. */
export function getDateRange(filter: DateFilter, timeZone: string, now: Date): DateRange {
  if (filter === 'any') {
    return {};
  }
  const todayMs = Math.floor(getLocalTimeMs(now, timeZone) / DAY_MS) * DAY_MS;
  const getDayStart = (dayOffset: number): string =>
    resolveLocalTime(todayMs + dayOffset * DAY_MS, timeZone).instant.toISOString();
  const [firstOffset, lastOffset] = getDayOffsets(filter, todayMs);
  return {
    endsAfter: firstOffset === 0 ? undefined : getDayStart(firstOffset),
    startsBefore: getDayStart(lastOffset + 1),
  };
}
