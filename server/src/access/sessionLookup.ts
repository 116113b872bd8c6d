import DataLoader from 'dataloader';
import { eq, sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { prepareListQuery } from '../db/listQuery';
import { accounts, members, sessions } from '../db/schema';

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

export type SessionRow = Awaited<ReturnType<ReturnType<typeof sessionQuery>['execute']>>[number];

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

export function findSession(db: Database, tokenHash: string): Promise<SessionRow | undefined> {
  const loader = loadersByDatabase.get(db) ?? createSessionLoader(db);
  loadersByDatabase.set(db, loader);
  return loader.load(tokenHash);
}
