import { endpoints } from '@carnation/contract';
import type { ServerModule } from '../../core/serverModule';
import { defineRoute } from '../../http/route';
import { COMMUNITY_PURGE_JOBS } from '../communities/removal';
import {
  createPage,
  deletePage,
  getPage,
  listPages,
  removeOwnedPages,
  updatePage,
} from './service';

export const pagesModule: ServerModule = {
  routes: [
    defineRoute(endpoints.listPages, listPages),
    defineRoute(endpoints.createPage, createPage),
    defineRoute(endpoints.getPage, getPage),
    defineRoute(endpoints.updatePage, updatePage),
    defineRoute(endpoints.deletePage, deletePage),
  ],
  jobs: [COMMUNITY_PURGE_JOBS.page],
  subscriptions: {
    'account.deleting': (context, { accountId }) => removeOwnedPages(context, accountId),
  },
};
