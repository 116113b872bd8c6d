import { endpoints } from '@carnation/contract';
import type { ServerModule } from '../../core/serverModule';
import { defineRoute } from '../../http/route';
import { getMember } from './profile';
import { deleteUnusedSearchPointsJob, listFollowSuggestions, searchMembers } from './search';
import { deleteExpiredVisitsJob, listVisitors } from './visits';

export const membersModule: ServerModule = {
  routes: [
    defineRoute(endpoints.searchMembers, searchMembers),
    defineRoute(endpoints.getMember, getMember),
    defineRoute(endpoints.listVisitors, listVisitors),
    defineRoute(endpoints.listFollowSuggestions, listFollowSuggestions),
  ],
  jobs: [deleteExpiredVisitsJob, deleteUnusedSearchPointsJob],
};
