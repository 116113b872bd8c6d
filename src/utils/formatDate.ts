import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isSameYear } from 'date-fns/isSameYear';
import { minutesInDay, minutesInHour, daysInWeek } from 'date-fns/constants';
import type { TFunction } from 'i18next';

type DateInput = Date | string | number;

const DATE_STYLES = {
  time: { hour: 'numeric', minute: '2-digit' },
  day: { day: 'numeric' },
  weekday: { weekday: 'short' },
  month: { month: 'short' },
  dayMonth: { day: 'numeric', month: 'short' },
  monthYear: { month: 'long', year: 'numeric' },
  weekdayDate: { weekday: 'short', day: 'numeric', month: 'short' },
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  dateTime: {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    hour: 'numeric',
    minute: '2-digit',
  },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

const CALENDAR_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

export interface DateFormatters {
  /** `timeZone` defaults to the device's. A YYYY-MM-DD `date` is the same day in every zone. */
  formatDate: (date: DateInput, style?: DateStyle, timeZone?: string) => string;
  formatTime: (date: DateInput, timeZone?: string) => string;
  /** "Today", "Yesterday", "Tomorrow" or a date. */
  formatDayLabel: (date: DateInput, now?: DateInput) => string;
  /** "Just now", "12 min", "3 h", "2 d", or a date from one week on. */
  formatRelativeTime: (date: DateInput, now?: DateInput) => string;
}

/** With a null `uses24HourClock`, the hour cycle is the default of `locale`. */
export function createDateFormatters(
  t: TFunction,
  locale: string,
  uses24HourClock: boolean | null,
): DateFormatters {
  const clockOptions: Intl.DateTimeFormatOptions =
    uses24HourClock === null ? {} : { hourCycle: uses24HourClock ? 'h23' : 'h12' };
  const is24HourClock =
    uses24HourClock ??
    new Intl.DateTimeFormat(locale, DATE_STYLES.time).resolvedOptions().hour12 === false;
  // Without a leading zero, "1:22" could be read as a time in the afternoon.
  const hourOptions: Intl.DateTimeFormatOptions = is24HourClock ? { hour: '2-digit' } : {};
  // Constructing an Intl.DateTimeFormat is too slow to repeat for every list row.
  const formatCache = new Map<string, Intl.DateTimeFormat>();

  function formatDate(
    date: DateInput,
    style: DateStyle = 'medium',
    requestedTimeZone?: string,
  ): string {
    const isCalendarDate = typeof date === 'string' && CALENDAR_DATE_PATTERN.test(date);
    const timeZone = isCalendarDate ? 'UTC' : requestedTimeZone;
    const cacheKey = `${style}:${timeZone}`;
    const format =
      formatCache.get(cacheKey) ??
      new Intl.DateTimeFormat(locale, {
        ...DATE_STYLES[style],
        ...('hour' in DATE_STYLES[style] && hourOptions),
        ...clockOptions,
        timeZone,
      });
    formatCache.set(cacheKey, format);
    return format.format(new Date(date));
  }

  function formatDayLabel(date: DateInput, now: DateInput = Date.now()): string {
    switch (differenceInCalendarDays(date, now)) {
      case -1:
        return t('common.time.yesterday');
      case 0:
        return t('common.time.today');
      case 1:
        return t('common.time.tomorrow');
      default:
        return formatDate(date, isSameYear(date, now) ? 'weekdayDate' : 'medium');
    }
  }

  function formatRelativeTime(date: DateInput, now: DateInput = Date.now()): string {
    const elapsedMinutes = differenceInMinutes(now, date);
    if (elapsedMinutes < 1) {
      return t('common.time.now');
    }
    if (elapsedMinutes < minutesInHour) {
      return t('common.time.minutes', { value: elapsedMinutes });
    }
    if (elapsedMinutes < minutesInDay) {
      return t('common.time.hours', { value: Math.floor(elapsedMinutes / minutesInHour) });
    }
    if (elapsedMinutes < daysInWeek * minutesInDay) {
      return t('common.time.days', { value: Math.floor(elapsedMinutes / minutesInDay) });
    }
    return formatDate(date, isSameYear(date, now) ? 'dayMonth' : 'medium');
  }

  return {
    formatDate,
    formatTime: (date, timeZone) => formatDate(date, 'time', timeZone),
    formatDayLabel,
    formatRelativeTime,
  };
}
