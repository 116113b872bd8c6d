import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 15;

/** Polls `getValue` until it returns a truthy value, and resolves to that value. */
export async function waitUntil<Value>(
  description: string,
  getValue: () => Promise<Value | false | null | undefined> | Value | false | null | undefined,
  timeoutMs = 30_000,
): Promise<Value> {
  const deadlineMs = performance.now() + timeoutMs;
  do {
    const value = await getValue();
    if (value) {
      return value;
    }
    await sleep(POLL_INTERVAL_MS);
  } while (performance.now() < deadlineMs);
  throw new Error(`timed out after ${timeoutMs} ms waiting for ${description}`);
}
