import type { City, Group } from '@carnation/contract';
import { GroupDetailScreen } from '@/screens/groups/GroupDetailScreen';
import { GroupFormScreen } from '@/screens/groups/GroupFormScreen';
import { GroupMembersScreen } from '@/screens/groups/GroupMembersScreen';
import { GroupRemovalsScreen } from '@/screens/groups/GroupRemovalsScreen';
import { GroupsScreen } from '@/screens/groups/GroupsScreen';
import type { AreaRoutes } from '../types';

export type GroupsParamList = {
  Groups: { city: City } | undefined;
  GroupDetail: { groupId: string };
  GroupForm: { group: Group } | undefined;
  GroupMembers: { groupId: string };
  GroupRemovals: { groupId: string };
};

export const groupsRoutes: AreaRoutes = {
  screens: {
    Groups: { getComponent: () => GroupsScreen },
    GroupDetail: { getComponent: () => GroupDetailScreen },
    GroupForm: { getComponent: () => GroupFormScreen },
    GroupMembers: { getComponent: () => GroupMembersScreen },
    GroupRemovals: { getComponent: () => GroupRemovalsScreen },
  },
};
