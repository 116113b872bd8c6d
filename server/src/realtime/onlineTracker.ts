import { randomUUID } from 'node:crypto';
import { and, eq, lt, sql } from 'drizzle-orm';
import { getTimeFromNow } from '../core/clock';
import type { ServerContext } from '../core/context';
import type { StopCallback } from '../core/serverModule';
import { accounts, onlineMembers } from '../db/schema';
import { isAnyId } from '../db/sqlFragments';

const HEARTBEAT_INTERVAL_MS = 30_000;
/** Rows that an instance has stopped refreshing are deleted after this time. */
const STALE_AFTER_MS = 3 * HEARTBEAT_INTERVAL_MS;

/** Mirrors this instance's open sockets into `online_members`, in batches. */
export function startOnlineTracker({ io, db, clock, logger }: ServerContext): StopCallback {
  const instanceId = randomUUID();
  const changedIds = new Set<string>();
  let lastWrite = Promise.resolve();

  function queueWrite(write: () => Promise<unknown>): void {
    lastWrite = lastWrite.then(write).then(
      () => {},
      error => logger.error({ error }, 'online state update failed'),
    );
  }

  async function writeChanges(): Promise<void> {
    const isConnected = (accountId: string): boolean => io.sockets.adapter.rooms.has(accountId);
    const onlineIds = [...changedIds].filter(isConnected);
    const offlineIds = [...changedIds].filter(accountId => !isConnected(accountId));
    changedIds.clear();
    if (onlineIds.length > 0) {
      const seenAt = clock.now();
      await db
        .insert(onlineMembers)
        .select(
          sql`select id, ${instanceId}::uuid, ${seenAt}::timestamptz from ${accounts} where ${isAnyId(accounts.id, onlineIds)} for key share skip locked`,
        )
        .onConflictDoUpdate({
          target: [onlineMembers.memberId, onlineMembers.instanceId],
          set: { seenAt },
        });
    }
    if (offlineIds.length > 0) {
      await db
        .delete(onlineMembers)
        .where(
          and(
            eq(onlineMembers.instanceId, instanceId),
            isAnyId(onlineMembers.memberId, offlineIds),
          ),
        );
    }
  }

  function markChanged(accountId: string): void {
    if (changedIds.size === 0) {
      queueWrite(writeChanges);
    }
    changedIds.add(accountId);
  }

  io.on('connection', socket => {
    markChanged(socket.data.accountId);
    socket.on('disconnect', () => markChanged(socket.data.accountId));
  });
  const heartbeat = setInterval(() => {
    io.sockets.sockets.forEach(socket => markChanged(socket.data.accountId));
    queueWrite(() =>
      db
        .delete(onlineMembers)
        .where(lt(onlineMembers.seenAt, getTimeFromNow(clock, -STALE_AFTER_MS))),
    );
  }, HEARTBEAT_INTERVAL_MS);

  return () => {
    clearInterval(heartbeat);
    return lastWrite;
  };
}
