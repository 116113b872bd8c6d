import type { AreaRoutes } from '../types';

export type MembersParamList = {
  MemberProfile: { memberId: string };
  Visitors: undefined;
  BlockedMembers: undefined;
};

export const membersRoutes: AreaRoutes = {
  screens: {},
};
