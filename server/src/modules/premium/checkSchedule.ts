import { DAY_MS, HOUR_MS, MINUTE_MS } from '@carnation/contract';

export const MAX_CHECK_INTERVAL_MS = 6 * HOUR_MS;
const MIN_CHECK_INTERVAL_MS = 5 * MINUTE_MS;
/** Covers 60 days of billing retries and Google's longest pause, 3 months. */
export const RECOVERY_PERIOD_MS = 100 * DAY_MS;

/**
 * Returns when to query the store again: periodically for refunds, shortly before `expiresAt` for
 * the renewal, and with exponential backoff after it for a late payment.
 */
export function getNextCheckTime(expiresAt: Date, now: Date): Date | null {
  const remainingMs = expiresAt.getTime() - now.getTime();
  if (remainingMs < -RECOVERY_PERIOD_MS) {
    return null;
  }
  const delayMs =
    remainingMs > MIN_CHECK_INTERVAL_MS
      ? remainingMs - MIN_CHECK_INTERVAL_MS
      : Math.max(MIN_CHECK_INTERVAL_MS, -remainingMs);
  return new Date(now.getTime() + Math.min(delayMs, MAX_CHECK_INTERVAL_MS));
}
