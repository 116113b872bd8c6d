import { sql } from 'drizzle-orm';
import { Logger, parseCronItems, run } from 'graphile-worker';
import type { Task } from 'graphile-worker';
import type pg from 'pg';
import type { ServerContext } from '../core/context';
import type { StopCallback } from '../core/serverModule';
import type { Job } from './job';

const CONCURRENT_JOB_COUNT = 4;

/** graphile-worker itself keeps the jobs of a killed process locked for 4 hours. */
const releaseAbandonedJobs: Job = {
  name: 'release_abandoned_jobs',
  schedule: '* * * * *',
  async run({ db }) {
    await db.execute(sql`select graphile_worker.force_unlock_workers(array(
      select distinct locked_by from graphile_worker.jobs where locked_at < now() - interval '10 minutes'))`);
  },
};

function createTask(context: ServerContext, job: Job<never>): Task {
  return async payload => {
    try {
      await job.run(context, payload as never);
    } catch (error) {
      context.logger.error({ error, job: job.name }, 'job failed');
      // The queue stores the thrown message, and the original can quote an e-mail address.
      throw new Error(`job ${job.name} failed; the server log has the cause`);
    }
  };
}

export async function startJobRunner(
  context: ServerContext,
  pool: pg.Pool,
  moduleJobs: Job<never>[],
): Promise<StopCallback> {
  const jobs = [...moduleJobs, releaseAbandonedJobs];
  const runner = await run({
    pgPool: pool,
    concurrency: CONCURRENT_JOB_COUNT,
    noHandleSignals: true,
    pollInterval: 1000,
    logger: new Logger(() => () => {}),
    taskList: Object.fromEntries(jobs.map(job => [job.name, createTask(context, job)])),
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, schedule }) =>
        schedule
          ? [{ task: name, match: schedule, options: { maxAttempts: 3, jobKey: name } }]
          : [],
      ),
    ),
  });
  runner.promise.catch(error => context.logger.error({ error }, 'job runner stopped'));
  return () => runner.stop();
}
