export const MIN_RETRY_DELAY_MS = 500;
export const MAX_RETRY_DELAY_MS = 15_000;

/** Exponential backoff with jitter. `retryCount` is 0 for the first retry. */
export function getRetryDelayMs(retryCount: number): number {
  return Math.min(MAX_RETRY_DELAY_MS, MIN_RETRY_DELAY_MS * 2 ** retryCount) * (0.5 + Math.random());
}
