import type { CommunityEvent } from '@carnation/contract';

/** A past or cancelled event is read-only. */
export function isEventOpen({ isPast, isCancelled }: CommunityEvent): boolean {
  return !isPast && !isCancelled;
}
