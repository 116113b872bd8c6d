import type { Clock } from '@carnation/server/core/clock';
import { createMemoryRateCounter } from '@carnation/server/core/rateLimiter';
import type { RateCounter, RateCounterFactory } from '@carnation/server/core/rateLimiter';

/** Runs at normal speed, at an adjustable offset from the system time. */
export interface AdjustableClock extends Clock {
  advance(durationMs: number): void;
  set(time: Date | string): void;
}

export function createAdjustableClock(): AdjustableClock {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    advance(durationMs) {
      offsetMs += durationMs;
    },
    set(time) {
      offsetMs = new Date(time).getTime() - Date.now();
    },
  };
}

/** The real counters read the system time, so each is replaced once `clock` has moved by its window. */
export function createClockedRateCounters(clock: Clock): RateCounterFactory {
  const getOffsetSeconds = (): number => Math.round((clock.now().getTime() - Date.now()) / 1000);
  return (name, rateLimit) => {
    let counter = createMemoryRateCounter(name, rateLimit);
    let startOffsetSeconds = getOffsetSeconds();
    function getCounter(): RateCounter {
      if (Math.abs(getOffsetSeconds() - startOffsetSeconds) >= rateLimit.windowSeconds) {
        counter = createMemoryRateCounter(name, rateLimit);
        startOffsetSeconds = getOffsetSeconds();
      }
      return counter;
    }
    return { consume: key => getCounter().consume(key), reward: key => getCounter().reward(key) };
  };
}
