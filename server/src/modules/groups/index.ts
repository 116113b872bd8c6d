import { endpoints } from '@carnation/contract';
import type { ServerModule } from '../../core/serverModule';
import { defineRoute } from '../../http/route';
import { COMMUNITY_PURGE_JOBS } from '../communities/removal';
import { createGroup, deleteGroup, getGroup, listGroups, updateGroup } from './groups';
import {
  joinGroup,
  leaveGroup,
  liftGroupRemoval,
  listGroupMembers,
  listGroupRemovals,
  removeGroupMember,
} from './membership';
import { reassignOwnedGroups, transferGroup } from './ownership';

export const groupsModule: ServerModule = {
  routes: [
    defineRoute(endpoints.listGroups, listGroups),
    defineRoute(endpoints.createGroup, createGroup),
    defineRoute(endpoints.getGroup, getGroup),
    defineRoute(endpoints.updateGroup, updateGroup),
    defineRoute(endpoints.deleteGroup, deleteGroup),
    defineRoute(endpoints.joinGroup, joinGroup),
    defineRoute(endpoints.leaveGroup, leaveGroup),
    defineRoute(endpoints.listGroupMembers, listGroupMembers),
    defineRoute(endpoints.removeGroupMember, removeGroupMember),
    defineRoute(endpoints.listGroupRemovals, listGroupRemovals),
    defineRoute(endpoints.liftGroupRemoval, liftGroupRemoval),
    defineRoute(endpoints.transferGroup, transferGroup),
  ],
  jobs: [COMMUNITY_PURGE_JOBS.group],
  subscriptions: {
    'account.closing': (context, { accountId }) => reassignOwnedGroups(context, accountId),
    'account.deleting': (context, { accountId }) => reassignOwnedGroups(context, accountId),
  },
};
