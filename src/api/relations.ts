import { endpoints } from '@carnation/contract';
import { ALL_ENDPOINTS, patchEntity, removeEntity, type Rollback } from './cache';
import {
  useEndpointMutation,
  useEndpointPagedQuery,
  type ApiMutation,
  type ApiPagedQuery,
} from './hooks';
import { queryClient } from './queryClient';
import { getQueryKey } from './queryKeys';

export type FollowDirection = 'followers' | 'following';

const MEMBER_LIST_ENDPOINTS = [
  endpoints.searchMembers,
  endpoints.listVisitors,
  endpoints.listFollowers,
  endpoints.listFollowing,
  endpoints.listFollowSuggestions,
];
const FOLLOW_DEPENDENT_ENDPOINTS = [
  endpoints.getFeed,
  endpoints.getMe,
  endpoints.listFollowers,
  endpoints.listFollowing,
];

function patchFollowState(memberId: string, isFollowing: boolean): Rollback {
  const rollbacks = [
    patchEntity([endpoints.listFollowSuggestions], memberId, () => ({ isFollowing })),
    patchEntity([endpoints.getMember], memberId, member => ({
      isFollowing,
      followerCount: member.followerCount + Number(isFollowing) - Number(member.isFollowing),
    })),
  ];
  return () => rollbacks.forEach(rollback => rollback());
}

/** Follows a member when `isFollowing` is true, otherwise unfollows. */
export function useSetMemberFollow(
  isFollowing: boolean,
): ApiMutation<'followTarget' | 'unfollowTarget'> {
  return useEndpointMutation(isFollowing ? endpoints.followTarget : endpoints.unfollowTarget, {
    updateOptimistically: ({ targetId }) => patchFollowState(targetId, isFollowing),
    invalidates: FOLLOW_DEPENDENT_ENDPOINTS,
  });
}

export function useFollowList(
  id: string,
  direction: FollowDirection,
): ApiPagedQuery<'listFollowers' | 'listFollowing'> {
  const endpoint = direction === 'followers' ? endpoints.listFollowers : endpoints.listFollowing;
  return useEndpointPagedQuery(endpoint, { id });
}

/** A block changes every list that can hold a member or their content. */
export function useCreateBlock(): ApiMutation<'blockMember'> {
  return useEndpointMutation(endpoints.blockMember, {
    onSuccess: (_response, { memberId }) => {
      removeEntity(MEMBER_LIST_ENDPOINTS, memberId);
      queryClient.removeQueries({ queryKey: getQueryKey(endpoints.getMember, { id: memberId }) });
    },
    invalidates: ALL_ENDPOINTS,
  });
}

export function useDeleteBlock(): ApiMutation<'unblockMember'> {
  return useEndpointMutation(endpoints.unblockMember, {
    onSuccess: (_response, { memberId }) => removeEntity([endpoints.listBlockedMembers], memberId),
    invalidates: ALL_ENDPOINTS,
  });
}

export function useBlockedMembers(): ApiPagedQuery<'listBlockedMembers'> {
  return useEndpointPagedQuery(endpoints.listBlockedMembers, {});
}
