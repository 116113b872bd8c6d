import type { RateLimit, RateLimitName } from '@carnation/contract';
import { RateLimiterMemory, RateLimiterRes } from 'rate-limiter-flexible';
import type { RateLimiterAbstract } from 'rate-limiter-flexible';
import { ApiError } from './errors';

export type RateCounter = Pick<RateLimiterAbstract, 'consume' | 'reward'>;
export type RateCounterFactory = (name: RateLimitName, rateLimit: RateLimit) => RateCounter;

export interface RateLimiter {
  /** Counts one use by `key`, or throws `rate_limited` and counts nothing. */
  consume(name: RateLimitName, key: string): Promise<void>;
  /** Takes back one counted use. */
  refund(name: RateLimitName, key: string): Promise<void>;
}

export function createMemoryRateCounter(
  name: RateLimitName,
  { limit, windowSeconds }: RateLimit,
): RateLimiterMemory {
  return new RateLimiterMemory({ keyPrefix: name, points: limit, duration: windowSeconds });
}

export function createRateLimiter(
  rateLimits: Record<RateLimitName, RateLimit>,
  createCounter: RateCounterFactory,
): RateLimiter {
  const counters: Partial<Record<RateLimitName, RateCounter>> = {};
  const getCounter = (name: RateLimitName): RateCounter =>
    (counters[name] ??= createCounter(name, rateLimits[name]));

  async function refund(name: RateLimitName, key: string): Promise<void> {
    await getCounter(name).reward(key);
  }

  async function consume(name: RateLimitName, key: string): Promise<void> {
    try {
      await getCounter(name).consume(key);
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) {
        throw rejection;
      }
      await refund(name, key);
      const { limit, windowSeconds } = rateLimits[name];
      const retryAfterSeconds = Math.max(1, Math.ceil(rejection.msBeforeNext / 1000));
      throw new ApiError('rate_limited', `${name} is limited to ${limit} in ${windowSeconds} s`, {
        name,
        limit,
        windowSeconds,
        retryAfterSeconds,
      });
    }
  }

  return { consume, refund };
}

/** Counts one use by `key` for `operation`, unless it fails. */
export async function withRateLimit<Result>(
  rateLimiter: RateLimiter,
  name: RateLimitName,
  key: string,
  operation: () => Promise<Result>,
): Promise<Result> {
  await rateLimiter.consume(name, key);
  try {
    return await operation();
  } catch (error) {
    await rateLimiter.refund(name, key);
    throw error;
  }
}
