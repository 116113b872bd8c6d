import { DAY_MS } from '../core/limits';
import { normalizeSearchText } from './text';

/** Returns the UTC day of `time` as YYYY-MM-DD. */
export function getChallengeDate(time: Date): string {
  return time.toISOString().slice(0, 10);
}

/** Ignores case, accents and spacing. */
export function isSameAnswer(first: string, second: string): boolean {
  const toKey = (answer: string): string => normalizeSearchText(answer).replace(/ /g, '');
  return toKey(first) === toKey(second);
}

/** The streak of the latest entry holds through the following day, and is 0 after that. */
export function getCurrentStreak(
  latestEntry: { date: string; streak: number } | undefined,
  today: string,
): number {
  return latestEntry && Date.parse(today) - Date.parse(latestEntry.date) <= DAY_MS
    ? latestEntry.streak
    : 0;
}
