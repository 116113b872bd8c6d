import { DEFAULT_RATE_LIMITS, type RateLimitName } from '@carnation/contract';
import { i18n } from '@/i18n';
import { PhotoPickerError } from '@/services/photoPicker';
import { ApiError } from './apiError';

const MAX_DISPLAYED_MINUTE_COUNT = 90;

function isRateLimitName(name: unknown): name is RateLimitName {
  return typeof name === 'string' && name in DEFAULT_RATE_LIMITS;
}

function getRateLimitMessage({ name, limit, retryAfterSeconds }: ApiError['details']): string {
  if (!isRateLimitName(name)) {
    return i18n.t('errors.codes.rate_limited');
  }
  const rule = i18n.t(`errors.rateLimits.${name}`, { limit: String(limit) });
  const minuteCount = Math.max(1, Math.ceil(Number(retryAfterSeconds ?? 0) / 60));
  return minuteCount <= MAX_DISPLAYED_MINUTE_COUNT
    ? i18n.t('errors.retryInMinutes', { rule, count: minuteCount })
    : i18n.t('errors.retryInHours', { rule, count: Math.ceil(minuteCount / 60) });
}

/** Returns the translated sentence that explains `error` to a member. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof PhotoPickerError) {
    return i18n.t(`errors.photoPicker.${error.code}`);
  }
  if (!(error instanceof ApiError)) {
    return i18n.t('errors.unknown');
  }
  // A newer server can send a code that this version has no text for.
  return error.code === 'rate_limited'
    ? getRateLimitMessage(error.details)
    : i18n.t([`errors.codes.${error.code}`, 'errors.unknown']);
}
