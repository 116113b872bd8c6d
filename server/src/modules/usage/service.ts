import { DAY_MS } from '@carnation/contract';
import type { DailyUsage, Paged, PagingQuery } from '@carnation/contract';
import { getTimeFromNow } from '../../core/clock';
import type { ServerContext } from '../../core/context';
import type { Job } from '../../jobs/job';
import { findDailyUsage, getCountedRowCount, upsertDailyUsage } from './repository';

/** With more counted rows since yesterday, only the hourly job recounts today, not each request. */
export const MAX_RECOUNTED_ROW_COUNT = 1000;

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
  // Yesterday is included because today's stored totals are zero during its first hour.
  const rowCount = await getCountedRowCount(context, getDate(context, -1));
  if (!paging.cursor && rowCount <= MAX_RECOUNTED_ROW_COUNT) {
    await upsertDailyUsage(context, getDate(context, 0));
  }
  return findDailyUsage(context, paging);
}
