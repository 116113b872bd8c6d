import { endpoints } from '@carnation/contract';
import type { ServerModule } from '../../core/serverModule';
import { defineRoute } from '../../http/route';
import { listDailyUsage, recordUsageJob } from './service';

export const usageModule: ServerModule = {
  routes: [defineRoute(endpoints.listDailyUsage, listDailyUsage)],
  jobs: [recordUsageJob],
};
