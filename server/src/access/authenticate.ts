import { hash } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@carnation/contract';
import DataLoader from 'dataloader';
import { eq, sql } from 'drizzle-orm';
import { extendContext } from '../core/context';
import type { AccountContext, ServerContext } from '../core/context';
import { ApiError } from '../core/errors';
import type { Database } from '../db/database';
import { prepareListQuery } from '../db/listQuery';
import { accounts, members, sessions } from '../db/schema';
import { isPremiumActive } from './premium';
import { createViewerParams } from './viewer';
import type { AccountViewer, MemberViewer } from './viewer';

export const SESSION_IDLE_TIMEOUT_MS = 90 * DAY_MS;
/** `lastUsedAt` and `lastActiveAt` are written at most this often. */
const ACTIVITY_RESOLUTION_MS = 10 * MINUTE_MS;
const MAX_LOOKUP_BATCH_SIZE = 200;

const sessionQuery = prepareListQuery('find_sessions', db =>
  db
    .select({
      id: accounts.id,
      sessionId: sessions.id,
      tokenHash: sessions.tokenHash,
      lastUsedAt: sessions.lastUsedAt,
      role: accounts.role,
      premiumUntil: accounts.premiumUntil,
      member: {
        status: members.status,
        isHidden: members.isHidden,
        isProtected: members.isProtected,
        invisible: members.invisible,
        shareReadReceipts: members.shareReadReceipts,
        homeCityId: members.homeCityId,
        deviceCityId: members.deviceCityId,
        cityOverrideId: members.cityOverrideId,
        cellLat: members.cellLat,
        cellLng: members.cellLng,
      },
    })
    .from(sessions)
    .innerJoin(accounts, eq(accounts.id, sessions.accountId))
    .leftJoin(members, eq(members.id, sessions.accountId))
    .where(
      sql`${sessions.tokenHash} = any((select ${sql.placeholder('tokenHashes')}::text[])::text[])`,
    ),
);

type SessionRow = Awaited<ReturnType<ReturnType<typeof sessionQuery>['execute']>>[number];

type SessionLoader = DataLoader<string, SessionRow | undefined>;

const loadersByDatabase = new WeakMap<Database, SessionLoader>();

/** Requests of one turn of the event loop share a query, which starts after all of them arrived. */
function createSessionLoader(db: Database): SessionLoader {
  return new DataLoader(
    async tokenHashes => {
      const rows = await sessionQuery(db).execute({ tokenHashes });
      const rowsByHash = new Map(rows.map(row => [row.tokenHash, row]));
      return tokenHashes.map(tokenHash => rowsByHash.get(tokenHash));
    },
    { cache: false, maxBatchSize: MAX_LOOKUP_BATCH_SIZE, batchScheduleFn: setImmediate },
  );
}

function findSession(db: Database, token: string): Promise<SessionRow | undefined> {
  const loader = loadersByDatabase.get(db) ?? createSessionLoader(db);
  loadersByDatabase.set(db, loader);
  return loader.load(hashToken(token));
}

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
  const {
    status,
    isHidden,
    isProtected,
    shareReadReceipts,
    homeCityId,
    deviceCityId,
    cellLat,
    cellLng,
  } = member;
  const cityOverrideId = isPremium ? member.cityOverrideId : null;
  return {
    id,
    sessionId,
    role,
    isPremium,
    status,
    isHidden,
    isProtected,
    shareReadReceipts,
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
  const row = token ? await findSession(context.db, token) : undefined;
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
