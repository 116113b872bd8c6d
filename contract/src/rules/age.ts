import { HOUR_MS } from '../core/limits';

export const MIN_AGE = 18;
export const MAX_AGE = 120;

/**
 * Returns a time whose UTC date is the one against which ages are counted: the date at UTC-12, the
 * last zone to reach a day, so that nobody comes of age early.
 */
function getAgeReferenceDate(now: Date): Date {
  return new Date(now.getTime() - 12 * HOUR_MS);
}

/** Returns the completed years since `birthDate` (YYYY-MM-DD). 29 February counts from 1 March. */
export function getAge(birthDate: string, now: Date): number {
  const today = getAgeReferenceDate(now);
  const yearCount = today.getUTCFullYear() - Number(birthDate.slice(0, 4));
  const monthCount = today.getUTCMonth() + 1 - Number(birthDate.slice(5, 7));
  const dayCount = today.getUTCDate() - Number(birthDate.slice(8));
  return (monthCount || dayCount) < 0 ? yearCount - 1 : yearCount;
}

/** Returns the latest birth date (YYYY-MM-DD) for which `getAge` is at least `age`. */
export function getLatestBirthDate(age: number, now: Date): string {
  const date = getAgeReferenceDate(now);
  const month = date.getUTCMonth();
  date.setUTCFullYear(date.getUTCFullYear() - age);
  // In a common year, 29 February has overflowed into March.
  if (date.getUTCMonth() !== month) {
    date.setUTCDate(0);
  }
  return date.toISOString().slice(0, 10);
}
