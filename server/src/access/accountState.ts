import { hasAccess } from '@carnation/contract';
import type { AccountStatus, ErrorCode, SessionAccessLevel } from '@carnation/contract';
import { ApiError } from '../core/errors';
import type { AccountViewer } from './viewer';

export const REFUSAL_CODES: Record<AccountStatus, ErrorCode> = {
  new: 'onboarding_required',
  pending: 'profile_under_review',
  rejected: 'profile_rejected',
  banned: 'account_banned',
  approved: 'moderator_required',
};

export function requireAccess(
  viewer: Pick<AccountViewer, 'status' | 'role'>,
  level: SessionAccessLevel,
): void {
  if (!hasAccess(viewer, level)) {
    const code = level === 'banned' ? 'forbidden' : REFUSAL_CODES[viewer.status];
    throw new ApiError(
      code,
      `access level "${level}" excludes status "${viewer.status}" with role "${viewer.role}"`,
    );
  }
}
