import { DEFAULT_RATE_LIMITS, type RateLimitName } from '@carnation/contract';
import { i18n } from '@/i18n';
import { PhotoPickerError } from '@/services/photoPicker';
import { ApiError, hasErrorCode } from './apiError';

const MAX_DISPLAYED_MINUTE_COUNT = 90;

function isRateLimitName(name: unknown): name is RateLimitName {
  return typeof name === 'string' && name in DEFAULT_RATE_LIMITS;
}

export function getPinDelayMessage(delaySeconds: number): string {
  if (delaySeconds < 60) {
    return i18n.t('safety.pin.delayInSeconds', { count: delaySeconds });
  }
  const delayMinutes = Math.ceil(delaySeconds / 60);
  return delayMinutes <= 60
    ? i18n.t('safety.pin.delayInMinutes', { count: delayMinutes })
    : i18n.t('safety.pin.delayInHours', { count: Math.ceil(delayMinutes / 60) });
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
  if (error.code === 'pin_locked') {
    return getPinDelayMessage(Number(error.details.retryAfterSeconds));
  }
  // A newer server can send a code that this version has no text for.
  return error.code === 'rate_limited'
    ? getRateLimitMessage(error.details)
    : i18n.t([`errors.codes.${error.code}`, 'errors.unknown']);
}

/** For the screens that must not name the app: sign-in and the PIN prompts. */
export function getUnbrandedErrorMessage(error: unknown): string {
  return hasErrorCode(error, 'unreachable', 'service_unavailable')
    ? i18n.t('errors.connectionFailed')
    : getErrorMessage(error);
}
