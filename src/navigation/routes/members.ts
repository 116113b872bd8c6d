import type { FollowDirection } from '@/api/relations';
import { BlockedMembersScreen } from '@/screens/members/BlockedMembersScreen';
import { FollowListScreen } from '@/screens/members/FollowListScreen';
import { MemberProfileScreen } from '@/screens/members/MemberProfileScreen';
import { MembersScreen } from '@/screens/members/MembersScreen';
import { VisitorsScreen } from '@/screens/members/VisitorsScreen';
import type { AreaRoutes } from '../types';

export type MembersParamList = {
  MemberProfile: { memberId: string };
  FollowList: { memberId: string; direction: FollowDirection };
  Visitors: undefined;
  BlockedMembers: undefined;
};

export const membersRoutes: AreaRoutes = {
  screens: {
    MemberProfile: { getComponent: () => MemberProfileScreen },
    FollowList: { getComponent: () => FollowListScreen },
    Visitors: { getComponent: () => VisitorsScreen },
    BlockedMembers: { getComponent: () => BlockedMembersScreen },
  },
  tabs: { Members: { getComponent: () => MembersScreen } },
};
