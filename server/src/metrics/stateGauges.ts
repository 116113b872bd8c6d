import { sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import { Gauge } from 'prom-client';
import type { Registry } from 'prom-client';
import type { ServerContext } from '../core/context';

/** Registers the gauges that are read at each scrape. */
export function registerStateGauges(
  { db, pool, io, redis }: ServerContext,
  registry: Registry,
): void {
  function registerGauge(
    name: string,
    help: string,
    getValue: () => number | Promise<number>,
  ): void {
    registry.registerMetric(
      new Gauge({
        name: `carnation_${name}`,
        help,
        registers: [],
        async collect(): Promise<void> {
          this.set(await getValue());
        },
      }),
    );
  }

  /** Resolves to NaN while the database is down, so that the scrape still succeeds. */
  const aggregateJobs = (expression: SQL): Promise<number> =>
    db.execute(sql`select coalesce(${expression}, 0) as value from graphile_worker.jobs`).then(
      ({ rows }) => Number(rows[0]?.value),
      () => NaN,
    );

  registerGauge('sockets', 'Authenticated sockets.', () => io.sockets.sockets.size);
  registerGauge('database_connections', 'Open database connections.', () => pool.totalCount);
  registerGauge(
    'database_waiting_queries',
    'Queries that wait for a connection.',
    () => pool.waitingCount,
  );
  registerGauge('job_delay_seconds', 'Age of the oldest due job that is not running.', () =>
    aggregateJobs(sql`extract(epoch from now() - min(run_at)
      filter (where run_at <= now() and locked_at is null and attempts < max_attempts))`),
  );
  registerGauge('failed_jobs', 'Jobs whose last attempt failed.', () =>
    aggregateJobs(sql`count(last_error)`),
  );
  if (redis) {
    registerGauge('redis_up', '1 while both Redis connections are open.', () =>
      Number(Object.values(redis).every(client => client.status === 'ready')),
    );
  }
}
