import { ApiError } from './errors';

export class OverloadError extends ApiError {
  constructor(limitName: string) {
    super('service_unavailable', `the server has reached ${limitName}`, { retryAfterSeconds: 1 });
  }
}

export interface Capacity {
  /** Reserves `amount` and returns the function that releases it, or throws `OverloadError`. */
  reserve(amount?: number): () => void;
}

/** Refuses work over `maxAmount` at once, where a queue would grow without bound. */
export function createCapacity(limitName: string, maxAmount: number): Capacity {
  let usedAmount = 0;
  return {
    reserve(amount = 1) {
      if (usedAmount + amount > maxAmount) {
        throw new OverloadError(limitName);
      }
      usedAmount += amount;
      return () => {
        usedAmount -= amount;
      };
    },
  };
}
