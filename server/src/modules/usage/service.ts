import { DAY_MS } from '@carnation/contract';
import type { DailyUsage, Paged, PagingQuery } from '@carnation/contract';
import { getTimeFromNow } from '../../core/clock';
import type { ServerContext } from '../../core/context';
import type { Job } from '../../jobs/job';
import { findDailyUsage, getCountedRowCount, upsertDailyUsage } from './repository';

/** A day with more counted rows is recounted only by the hourly job, not by each request. */
export const MAX_RECOUNTED_ROW_COUNT = 5000;

function getDate({ clock }: ServerContext, dayOffset: number): string {
  return getTimeFromNow(clock, dayOffset * DAY_MS)
    .toISOString()
    .slice(0, 10);
}

/** Counting in a job keeps counters out of the requests that write posts and messages. */
export const recordUsageJob: Job = {
  name: 'record_usage',
  schedule: '0 * * * *',
  async run(context) {
    await upsertDailyUsage(context, getDate(context, -1));
    await upsertDailyUsage(context, getDate(context, 0));
  },
};

export async function listDailyUsage(
  context: ServerContext,
  paging: PagingQuery,
): Promise<Paged<DailyUsage>> {
  const today = getDate(context, 0);
  if (!paging.cursor && (await getCountedRowCount(context, today)) <= MAX_RECOUNTED_ROW_COUNT) {
    await upsertDailyUsage(context, today);
  }
  return findDailyUsage(context, paging);
}
