import { and, eq, gt } from 'drizzle-orm';
import { SESSION_IDLE_TIMEOUT_MS } from '../access/authenticate';
import { isPremiumActive } from '../access/premium';
import { getTimeFromNow } from '../core/clock';
import type { ServerContext } from '../core/context';
import type { StopCallback } from '../core/serverModule';
import { accounts, members, sessions } from '../db/schema';
import { isAnyId } from '../db/sqlFragments';
import type { MemberSocket } from './types';

const BATCH_SIZE = 500;

export function formatEntitlements(role: string, isPremium: boolean): string {
  return isPremium ? `${role}+premium` : role;
}

async function checkBatch({ db, clock }: ServerContext, sockets: MemberSocket[]): Promise<void> {
  const sessionIds = sockets.map(socket => socket.data.sessionId);
  const rows = await db
    .select({
      id: sessions.id,
      role: accounts.role,
      premiumUntil: accounts.premiumUntil,
      status: members.status,
    })
    .from(sessions)
    .innerJoin(accounts, eq(accounts.id, sessions.accountId))
    .leftJoin(members, eq(members.id, sessions.accountId))
    .where(
      and(
        isAnyId(sessions.id, sessionIds),
        gt(sessions.lastUsedAt, getTimeFromNow(clock, -SESSION_IDLE_TIMEOUT_MS)),
      ),
    );
  const rowsById = new Map(rows.map(row => [row.id, row]));

  for (const socket of sockets) {
    const row = rowsById.get(socket.data.sessionId);
    if (!row || row.status === 'banned') {
      socket.emit(row ? 'account.changed' : 'session.ended');
      socket.disconnect(true);
      continue;
    }
    const entitlements = formatEntitlements(
      row.role,
      isPremiumActive(row.premiumUntil, clock.now()),
    );
    if (entitlements !== socket.data.checkedEntitlements) {
      socket.data.checkedEntitlements = entitlements;
      socket.emit('account.changed');
    }
  }
}

/**
 * Applies to this instance's sockets what no event announced: an expired session, an admin command,
 * or a ban or sign-out during a handshake or a Redis outage.
 */
export async function checkSocketSessions(context: ServerContext): Promise<void> {
  const sockets = [...context.io.sockets.sockets.values()];
  while (sockets.length > 0) {
    await checkBatch(context, sockets.splice(-BATCH_SIZE));
  }
}

export function startSessionChecks(context: ServerContext): StopCallback {
  let runningCheck: Promise<void> | undefined;
  const timer = setInterval(() => {
    runningCheck ??= checkSocketSessions(context)
      .catch(error => context.logger.error({ error }, 'session check failed'))
      .finally(() => {
        runningCheck = undefined;
      });
  }, context.config.sessionCheckIntervalMs);
  return async () => {
    clearInterval(timer);
    await runningCheck;
  };
}
