import { endpoints } from '@carnation/contract';
import type { ServerModule } from '../../core/serverModule';
import { defineRoute } from '../../http/route';
import { createReport } from './service';

export const reportsModule: ServerModule = {
  routes: [defineRoute(endpoints.createReport, createReport)],
};
