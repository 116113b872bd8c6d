import { endpoints } from '@carnation/contract';
import type { ServerModule } from '../../core/serverModule';
import { defineRoute } from '../../http/route';
import { deleteAccount, purgeAccountJob } from './deletion';
import { checkExportLimit, exportAccount } from './export';

export const personalDataModule: ServerModule = {
  routes: [
    defineRoute(endpoints.deleteAccount, context =>
      deleteAccount(context, context.viewer.id, context.viewer.sessionId),
    ),
    defineRoute(endpoints.exportAccount, exportAccount),
    defineRoute(endpoints.checkExportLimit, checkExportLimit),
  ],
  jobs: [purgeAccountJob],
};
