import type { AreaRoutes } from '../types';

export type GroupsParamList = {
  Groups: undefined;
  GroupDetail: { groupId: string };
};

export const groupsRoutes: AreaRoutes = {
  screens: {},
};
