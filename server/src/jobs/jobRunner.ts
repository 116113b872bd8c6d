import { once } from 'node:events';
import { setTimeout as waitForTimeout } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { Logger, parseCronItems, run } from 'graphile-worker';
import type { Runner, Task } from 'graphile-worker';
import type { ServerContext } from '../core/context';
import type { StopCallback } from '../core/serverModule';
import type { Job } from './job';

const CONCURRENT_JOB_COUNT = 4;
const RESTART_DELAY_MS = 1000;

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
      const scheduledAt = (payload as { _cron?: { ts: string } })._cron?.ts;
      context.logger.debug({ job: job.name, scheduledAt }, 'job finished');
    } catch (error) {
      context.logger.error({ error, job: job.name }, 'job failed');
      // The queue stores the thrown message, and the original can quote an e-mail address.
      throw new Error(`job ${job.name} failed; the server log has the cause`);
    }
  };
}

function createRunner(context: ServerContext, jobs: Job<never>[]): Promise<Runner> {
  return run({
    pgPool: context.pool,
    concurrency: CONCURRENT_JOB_COUNT,
    noHandleSignals: true,
    pollInterval: 1000,
    // Without batching, a failure to record a job's result is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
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
}

/** graphile-worker stops permanently after a long database outage, so it is started again. */
export async function startJobRunner(
  context: ServerContext,
  moduleJobs: Job<never>[],
): Promise<StopCallback> {
  const jobs = [...moduleJobs, releaseAbandonedJobs];
  const logError = (error: unknown): undefined => {
    context.logger.error({ error }, 'job runner stopped');
  };
  let runner: Runner | undefined = await createRunner(context, jobs);
  const stopController = new AbortController();
  const stopRequest = once(stopController.signal, 'abort');

  async function superviseRunner(): Promise<void> {
    while (!stopController.signal.aborted) {
      await Promise.race([stopRequest, runner?.promise.catch(logError)]);
      if (!stopController.signal.aborted) {
        await waitForTimeout(RESTART_DELAY_MS);
        runner = await createRunner(context, jobs).catch(logError);
      }
    }
    await runner?.stop().catch(logError);
  }

  const supervision = superviseRunner();
  return () => {
    stopController.abort();
    return supervision;
  };
}
