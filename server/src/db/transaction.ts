import type pg from 'pg';
import { isUnavailableError } from '../core/availability';
import { extendContext } from '../core/context';
import type { ServerContext } from '../core/context';
import { createDatabase, DEADLOCK_DETECTED, getDatabaseErrorCode } from './database';
import type { Database } from './database';

type CommitCallback = NonNullable<ServerContext['commitCallbacks']>[number];

const MAX_ATTEMPT_COUNT = 4;

const databasesByClient = new WeakMap<pg.PoolClient, Database>();

/** Given the pool, Drizzle never releases a connection on which BEGIN fails, and reuses one that timed out. */
async function runPoolTransaction<Result>(
  pool: pg.Pool,
  operation: (db: Database) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  const db = databasesByClient.get(client) ?? createDatabase(client);
  databasesByClient.set(client, db);
  let isBroken = false;
  try {
    return await db.transaction(operation);
  } catch (error) {
    isBroken = isUnavailableError(error);
    throw error;
  } finally {
    client.release(isBroken);
  }
}

/** The data is committed by now, so a failure is logged and does not fail the request. */
async function runCommitCallback(context: ServerContext, callback: CommitCallback): Promise<void> {
  try {
    await callback(context);
  } catch (error) {
    context.logger.error({ error }, 'commit callback failed');
  }
}

/** Runs `callback`, with a context outside the transaction, after the commit; at once if none is open. */
export function runAfterCommit(context: ServerContext, callback: CommitCallback): void {
  if (context.commitCallbacks) {
    context.commitCallbacks.push(callback);
  } else {
    void runCommitCallback(context, callback);
  }
}

/**
 * Runs `operation` in a transaction, or in the one that is already open. `operation` must use only
 * the context that it receives, and runs again after a deadlock.
 */
export async function withTransaction<Context extends ServerContext, Result>(
  context: Context,
  operation: (transaction: Context) => Promise<Result>,
): Promise<Result> {
  if (context.commitCallbacks) {
    return operation(context);
  }
  for (let attemptCount = 1; ; attemptCount += 1) {
    const commitCallbacks: CommitCallback[] = [];
    try {
      const result = await runPoolTransaction(context.pool, db =>
        operation(extendContext(context, { db, commitCallbacks })),
      );
      await Promise.all(commitCallbacks.map(callback => runCommitCallback(context, callback)));
      return result;
    } catch (error) {
      if (getDatabaseErrorCode(error) !== DEADLOCK_DETECTED || attemptCount === MAX_ATTEMPT_COUNT) {
        throw error;
      }
    }
  }
}
