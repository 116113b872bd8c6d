import { endpoints } from '@carnation/contract';
import type { ServerModule } from '../../core/serverModule';
import { defineRoute } from '../../http/route';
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
  subscriptions: {
    'account.deleting': (context, { accountId }) => reassignOwnedGroups(context, accountId),
  },
};
