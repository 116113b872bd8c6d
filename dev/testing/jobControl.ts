import type { ServerContext } from '@carnation/server/core/context';
import { serverModules } from '@carnation/server/modules/index';
import { sql } from 'drizzle-orm';
import { waitUntil } from '../server/waitUntil';

/** Resolves when no job is running or due. A job that waits for a retry is not due. */
export async function waitForJobs(
  { db }: Pick<ServerContext, 'db'>,
  timeoutMs?: number,
): Promise<void> {
  await db.execute(sql`select pg_notify('jobs:insert', '{"count":4}')`);
  await waitUntil(
    'the job queue to drain',
    async () => {
      const { rowCount } = await db.execute(sql`select from graphile_worker.jobs
      where locked_at is not null or (run_at <= now() and attempts < max_attempts)`);
      return rowCount === 0;
    },
    timeoutMs,
  );
}

/** Runs every scheduled job once, then each queued job that is due on the injected clock or waits for a retry. */
export async function runDueJobs(context: ServerContext): Promise<void> {
  await waitForJobs(context);
  for (const job of serverModules
    .flatMap(module => module.jobs ?? [])
    .filter(({ schedule }) => schedule)) {
    await job.run(context, {} as never);
  }
  await context.db.execute(sql`select from graphile_worker.reschedule_jobs(
    array(select id from graphile_worker.jobs where run_at <= ${context.clock.now()} or attempts > 0), run_at := now())`);
  await waitForJobs(context);
}
