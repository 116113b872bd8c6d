export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

/** Returns the time `offsetMs` after the clock's current time, or before it if negative. */
export function getTimeFromNow(clock: Clock, offsetMs: number): Date {
  return new Date(clock.now().getTime() + offsetMs);
}
