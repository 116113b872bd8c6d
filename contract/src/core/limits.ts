export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const MAX_PAYLOAD_BYTES = 256 * 1024;
export const MAX_UPLOAD_BYTES = 25 * 1024 * 1024;
export const MAX_UPLOAD_PIXELS = 120_000_000;

export interface RateLimit {
  limit: number;
  windowSeconds: number;
}

function defineRateLimit(limit: number, windowMs: number): RateLimit {
  return { limit, windowSeconds: windowMs / 1000 };
}

export const DEFAULT_RATE_LIMITS = {
  codesPerAddress: defineRateLimit(5, HOUR_MS),
  codesPerIp: defineRateLimit(300, HOUR_MS),
  reads: defineRateLimit(600, MINUTE_MS),
  writes: defineRateLimit(600, MINUTE_MS),
  uploads: defineRateLimit(120, HOUR_MS),
  exports: defineRateLimit(20, HOUR_MS),
  messages: defineRateLimit(60, MINUTE_MS),
  posts: defineRateLimit(30, HOUR_MS),
  comments: defineRateLimit(120, HOUR_MS),
  follows: defineRateLimit(300, HOUR_MS),
  presence: defineRateLimit(60, HOUR_MS),
  receipts: defineRateLimit(60, HOUR_MS),
  /** Accepted requests that hash a PIN. Wrong PINs have a lockout of their own. */
  pinChecks: defineRateLimit(60, HOUR_MS),
  reports: defineRateLimit(30, DAY_MS),
  /** New groups, pages and events, counted together. */
  creations: defineRateLimit(20, DAY_MS),
  feedback: defineRateLimit(20, DAY_MS),
};

export type RateLimitName = keyof typeof DEFAULT_RATE_LIMITS;
