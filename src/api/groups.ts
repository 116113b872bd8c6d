import { endpoints, type EndpointInput, type Group } from '@carnation/contract';
import { patchEntity, removeEntity, setEndpointData } from './cache';
import { COMMUNITY_DEPENDENT_ENDPOINTS } from './communities';
import {
  useEndpointMutation,
  useEndpointPagedQuery,
  useEndpointQuery,
  type ApiMutation,
  type ApiPagedQuery,
  type ApiQuery,
} from './hooks';

const GROUP_ENDPOINTS = [endpoints.listGroups, endpoints.getGroup];
const SAVE_OPTIONS = { onSuccess: storeGroupDetail, invalidates: COMMUNITY_DEPENDENT_ENDPOINTS };

/** Makes `group` available to `useGroup` at once, and offline. */
export function storeGroupDetail(group: Group): void {
  setEndpointData(endpoints.getGroup, { id: group.id }, group);
}

export function useGroups(
  input: EndpointInput<typeof endpoints.listGroups>,
): ApiPagedQuery<'listGroups'> {
  return useEndpointPagedQuery(endpoints.listGroups, input);
}

export function useGroup(id: string): ApiQuery<'getGroup'> {
  return useEndpointQuery(endpoints.getGroup, { id });
}

export function useCreateGroup(): ApiMutation<'createGroup'> {
  return useEndpointMutation(endpoints.createGroup, SAVE_OPTIONS);
}

export function useUpdateGroup(): ApiMutation<'updateGroup'> {
  return useEndpointMutation(endpoints.updateGroup, SAVE_OPTIONS);
}

/** Joins a group when `isMember` is true, otherwise leaves it. */
export function useSetMembership(isMember: boolean): ApiMutation<'joinGroup' | 'leaveGroup'> {
  return useEndpointMutation(isMember ? endpoints.joinGroup : endpoints.leaveGroup, {
    updateOptimistically: ({ id }) =>
      patchEntity(GROUP_ENDPOINTS, id, group => ({
        isMember,
        memberCount: group.memberCount + Number(isMember) - Number(group.isMember),
      })),
    invalidates: [
      ...GROUP_ENDPOINTS,
      endpoints.listGroupMembers,
      endpoints.listEvents,
      endpoints.getEvent,
      endpoints.getFeed,
      endpoints.listPostDestinations,
    ],
  });
}

/** Member lists are not persisted, because a searched phone must not reveal them. */
export function useGroupMembers(id: string, enabled = true): ApiPagedQuery<'listGroupMembers'> {
  return useEndpointPagedQuery(endpoints.listGroupMembers, { id }, { enabled });
}

export function useGroupRemovals(id: string): ApiPagedQuery<'listGroupRemovals'> {
  return useEndpointPagedQuery(endpoints.listGroupRemovals, { id });
}

export function useRemoveGroupMember(): ApiMutation<'removeGroupMember'> {
  return useEndpointMutation(endpoints.removeGroupMember, {
    onSuccess: (_response, { memberId }) => removeEntity([endpoints.listGroupMembers], memberId),
    invalidates: [...GROUP_ENDPOINTS, endpoints.listGroupMembers, endpoints.listGroupRemovals],
  });
}

export function useLiftGroupRemoval(): ApiMutation<'liftGroupRemoval'> {
  return useEndpointMutation(endpoints.liftGroupRemoval, {
    invalidates: [endpoints.listGroupRemovals],
  });
}

export function useTransferGroup(): ApiMutation<'transferGroup'> {
  return useEndpointMutation(endpoints.transferGroup, {
    invalidates: COMMUNITY_DEPENDENT_ENDPOINTS,
  });
}
