import { z } from 'zod';

/** Every error `code` with its HTTP status. The app translates the code. */
export const ERROR_STATUSES = {
  invalid_input: 400,
  invalid_image: 400,
  receipt_refused: 400,
  receipt_expired: 400,
  underage: 400,
  outside_own_city: 400,
  nonexistent_local_time: 400,
  venue_outside_city: 400,

  unauthenticated: 401,
  invalid_code: 401,
  pin_required: 401,
  invalid_pin: 401,

  forbidden: 403,
  onboarding_required: 403,
  profile_under_review: 403,
  profile_rejected: 403,
  profile_hidden: 403,
  profile_paused: 403,
  account_banned: 403,
  moderator_required: 403,
  billing_unavailable: 403,
  premium_required: 403,
  owner_required: 403,
  challenge_closed: 403,
  host_required: 403,
  follower_required: 403,
  event_ended: 403,
  event_cancelled: 403,
  membership_required: 403,
  removed_from_group: 403,
  owner_cannot_leave: 403,
  support_category_locked: 403,
  birth_date_locked: 403,
  photo_limit_reached: 403,
  last_photo_required: 403,

  not_found: 404,

  conflict: 409,
  email_unavailable: 409,
  already_answered: 409,
  challenge_has_entries: 409,
  receipt_in_use: 409,
  payment_pending: 409,
  already_decided: 409,
  review_outdated: 409,
  already_appealed: 409,

  payload_too_large: 413,
  upload_too_large: 413,
  unsupported_media_type: 415,

  rate_limited: 429,
  pin_locked: 429,

  internal_error: 500,
  store_unreachable: 503,
  service_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

export const errorBodySchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUSES) as ErrorCode[]),
  message: z.string(),
  /**
   * For a 400, a message per field path. For `rate_limited`, the `name`, `limit` and
   * `windowSeconds` of the rate limit, and `retryAfterSeconds`.
   */
  details: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
