import type { DateTimeMode } from '../dateTimePicker';

/** The native picker works with instants. It runs in UTC, which has no offset changes. */
export const PICKER_TIME_ZONE = 'UTC';

export function parsePickerValue(mode: DateTimeMode, value: string): Date {
  return new Date(mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`);
}

export function serializePickerDate(mode: DateTimeMode, date: Date): string {
  const isoString = date.toISOString();
  return mode === 'date' ? isoString.slice(0, 10) : isoString.slice(11, 16);
}

/** Returns the date or time that the device's clock shows at `instant`. */
export function getLocalPickerValue(mode: DateTimeMode, instant: Date): string {
  const offsetMs = instant.getTimezoneOffset() * 60_000;
  return serializePickerDate(mode, new Date(instant.getTime() - offsetMs));
}

/** Both value formats sort chronologically as strings. */
export function clampPickerValue(value: string, min?: string, max?: string): string {
  if (min && value < min) {
    return min;
  }
  return max && value > max ? max : value;
}
