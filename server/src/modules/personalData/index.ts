import { endpoints } from '@carnation/contract';
import type { ServerModule } from '../../core/serverModule';
import { defineRoute } from '../../http/route';
import { deleteAccount, purgeAccountJob } from './deletion';
import { exportAccount } from './export';

export const personalDataModule: ServerModule = {
  routes: [
    defineRoute(endpoints.deleteAccount, context =>
      deleteAccount(context, context.viewer.id, context.viewer.sessionId),
    ),
    defineRoute(endpoints.exportAccount, exportAccount),
  ],
  jobs: [purgeAccountJob],
};
