import { DAY_MS, HOUR_MS, MINUTE_MS } from '../core/limits';
import { SIGN_IN_CODE_LENGTH, signInCodeSchema } from '../core/validation';

export const PIN_LENGTH = SIGN_IN_CODE_LENGTH;
export const pinSchema = signInCodeSchema;

export const PIN_RESET_DELAY_DAYS = 7;
export const UNDELAYED_PIN_ATTEMPT_COUNT = 5;

const PIN_DELAYS_MS = [MINUTE_MS / 2, 2 * MINUTE_MS, 10 * MINUTE_MS, HOUR_MS, 4 * HOUR_MS];

/** Returns the delay before the next attempt, after `failureCount` consecutive wrong PINs. */
export function getPinDelayMs(failureCount: number): number {
  return failureCount < UNDELAYED_PIN_ATTEMPT_COUNT
    ? 0
    : (PIN_DELAYS_MS[failureCount - UNDELAYED_PIN_ATTEMPT_COUNT] ?? DAY_MS);
}
