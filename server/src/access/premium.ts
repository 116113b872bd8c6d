import { ApiError } from '../core/errors';
import type { AccountViewer } from './viewer';

/** The one premium check. */
export function isPremiumActive(premiumUntil: Date | null, now: Date): boolean {
  return premiumUntil !== null && premiumUntil > now;
}

export function requirePremium(viewer: AccountViewer, featureName: string): void {
  if (!viewer.isPremium) {
    throw new ApiError(
      'premium_required',
      `${featureName} requires an active premium subscription`,
    );
  }
}
