import { hash } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@carnation/contract';
import { eq } from 'drizzle-orm';
import { extendContext } from '../core/context';
import type { AccountContext, ServerContext } from '../core/context';
import { ApiError } from '../core/errors';
import { accounts, sessions } from '../db/schema';
import { isPremiumActive } from './premium';
import { findSession } from './sessionLookup';
import type { SessionRow } from './sessionLookup';
import { createViewerParams } from './viewer';
import type { AccountViewer, MemberViewer } from './viewer';

export const SESSION_IDLE_TIMEOUT_MS = 90 * DAY_MS;
/** `lastUsedAt` and `lastActiveAt` are written at most this often. */
const ACTIVITY_RESOLUTION_MS = 10 * MINUTE_MS;

/** Tokens have 256 random bits, so an unkeyed hash suffices and sessions survive a new SECRET_KEY. */
export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

export function parseBearerToken(authorizationHeader: string | undefined): string | undefined {
  return /^Bearer +(\S+)$/i.exec(authorizationHeader ?? '')?.[1];
}

function toViewer(
  { id, sessionId, role, premiumUntil, member }: SessionRow,
  now: Date,
): AccountViewer | MemberViewer {
  const isPremium = isPremiumActive(premiumUntil, now);
  if (!member) {
    return { id, sessionId, role, isPremium, status: 'new' };
  }
  const { homeCityId, deviceCityId, cellLat, cellLng } = member;
  const cityOverrideId = isPremium ? member.cityOverrideId : null;
  return {
    id,
    sessionId,
    role,
    isPremium,
    status: member.status,
    isHidden: member.isHidden,
    isProtected: member.isProtected,
    shareReadReceipts: member.shareReadReceipts,
    homeCityId,
    deviceCityId,
    cityOverrideId,
    currentCityId: cityOverrideId ?? deviceCityId ?? homeCityId,
    isInvisible: isPremium && member.invisible,
    cell: cellLat === null || cellLng === null ? null : { lat: cellLat, lng: cellLng },
  };
}

/** Reads the account on every call, so that a change of state, role or premium applies at once. */
export async function authenticate(
  context: ServerContext,
  token: string | undefined,
): Promise<AccountContext> {
  const now = context.clock.now();
  const row = token ? await findSession(context.db, hashToken(token)) : undefined;
  const idleMs = row ? now.getTime() - row.lastUsedAt.getTime() : Infinity;
  if (!row || idleMs >= SESSION_IDLE_TIMEOUT_MS) {
    throw new ApiError('unauthenticated', 'the Bearer token is missing, unknown or expired');
  }
  if (idleMs >= ACTIVITY_RESOLUTION_MS) {
    await context.db
      .update(sessions)
      .set({ lastUsedAt: now })
      .where(eq(sessions.id, row.sessionId));
    await context.db.update(accounts).set({ lastActiveAt: now }).where(eq(accounts.id, row.id));
  }
  const viewer = toViewer(row, now);
  return extendContext(context, { viewer, viewerParams: createViewerParams(viewer) });
}
