import { DAY_MS } from '@carnation/contract';
import type { DailyUsage, Paged, PagingQuery } from '@carnation/contract';
import { getTimeFromNow } from '../../core/clock';
import type { ServerContext } from '../../core/context';
import type { Job } from '../../jobs/job';
import { findDailyUsage, upsertDailyUsage } from './repository';

function recordUsage(context: ServerContext, dayOffset: number): Promise<void> {
  const time = getTimeFromNow(context.clock, dayOffset * DAY_MS);
  return upsertDailyUsage(context, time.toISOString().slice(0, 10));
}

/** Counting in a job keeps counters out of the requests that write posts and messages. */
export const recordUsageJob: Job = {
  name: 'record_usage',
  schedule: '0 * * * *',
  async run(context) {
    await recordUsage(context, -1);
    await recordUsage(context, 0);
  },
};

export async function listDailyUsage(
  context: ServerContext,
  paging: PagingQuery,
): Promise<Paged<DailyUsage>> {
  if (!paging.cursor) {
    await recordUsage(context, 0);
  }
  return findDailyUsage(context, paging);
}
