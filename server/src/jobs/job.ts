import { sql } from 'drizzle-orm';
import type { ServerContext } from '../core/context';

/** A job can run more than once, so `run` must be idempotent. A payload holds ids, never personal data. */
export interface Job<Payload = Record<string, never>> {
  name: string;
  /** A crontab schedule in UTC, for a job that repeats. It runs on one instance. */
  schedule?: string;
  run: (context: ServerContext, payload: Payload) => Promise<void>;
}

export interface JobOptions {
  runAt?: Date;
  /** A job replaces the waiting job that has the same name and key. */
  key?: string;
}

function getJobKey({ name }: Job<never>, key: string): string {
  return `${name}:${key}`;
}

/** Inside a transaction, the job exists only if the transaction commits. A failed job is retried with backoff. */
export async function enqueueJob<Payload>(
  context: Pick<ServerContext, 'db'>,
  job: Job<Payload>,
  payload: Payload,
  { runAt, key }: JobOptions = {},
): Promise<void> {
  await context.db.execute(sql`select from graphile_worker.add_job(
    ${job.name}::text, ${JSON.stringify(payload)}::json,
    run_at := ${runAt?.toISOString() ?? null}::timestamptz, job_key := ${key ? getJobKey(job, key) : null}::text)`);
}

/** Removes the waiting job that was enqueued with `key`. */
export async function cancelJob(
  context: Pick<ServerContext, 'db'>,
  job: Job<never>,
  key: string,
): Promise<void> {
  await context.db.execute(
    sql`select from graphile_worker.remove_job(${getJobKey(job, key)}::text)`,
  );
}
