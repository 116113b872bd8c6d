import type { AccountStatus, Coordinates, Role } from '@carnation/contract';
import { sql } from 'drizzle-orm';
import { InvalidFieldError } from '../core/errors';

export interface AccountViewer {
  id: string;
  sessionId: string;
  status: AccountStatus;
  role: Role;
  isPremium: boolean;
}

export interface MemberViewer extends AccountViewer {
  isHidden: boolean;
  isProtected: boolean;
  /** Invisible visits are switched on and premium is active. */
  isInvisible: boolean;
  shareReadReceipts: boolean;
  homeCityId: string;
  deviceCityId: string | null;
  cityOverrideId: string | null;
  currentCityId: string;
  /** Centre of the device's grid cell. */
  cell: Coordinates | null;
}

// The predicates in this directory are constants that refer to the viewer through these
// placeholders, so that any query that uses them can be prepared.
export const viewerId = sql<string>`${sql.placeholder('viewerId')}::uuid`;
/** A subquery, because PostgreSQL replans every execution if the bare value lets it drop branches. */
export const isViewerApproved = sql<boolean>`(select ${sql.placeholder('isViewerApproved')}::boolean)`;

export type ViewerParams = { viewerId: string; isViewerApproved: boolean };

export function createViewerParams(viewer: Pick<AccountViewer, 'id' | 'status'>): ViewerParams {
  return { viewerId: viewer.id, isViewerApproved: viewer.status === 'approved' };
}

/** Throws 400 naming `fieldName` when `memberId` is the viewer's id. */
export function requireOtherMember(
  viewer: AccountViewer,
  fieldName: string,
  memberId: string,
): void {
  if (memberId === viewer.id) {
    throw new InvalidFieldError(fieldName, "must not be the viewer's id");
  }
}
