import { recordUsageJob } from '@carnation/server/modules/usage/service';
import type { Seeder } from './seedContext';

const PAST_DAY_COUNT = 6;

/** Counts the backdated sample content, as the hourly job would have. */
export const seedUsage: Seeder = async ({ server, setMinutesAgo }) => {
  for (let dayOffset = 0; dayOffset < PAST_DAY_COUNT; dayOffset += 1) {
    setMinutesAgo(dayOffset * 24 * 60);
    await recordUsageJob.run(server.context, {});
  }
};
