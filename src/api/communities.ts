import { endpoints, type CommunityKind } from '@carnation/contract';
import { removeEntity } from './cache';
import { useEndpointMutation, type ApiMutation } from './hooks';
import { POST_LIST_ENDPOINTS } from './posts';

/** The responses that change when a group or page is created, edited, transferred or deleted. */
export const COMMUNITY_DEPENDENT_ENDPOINTS = [
  endpoints.listGroups,
  endpoints.getGroup,
  endpoints.listGroupMembers,
  endpoints.listPages,
  endpoints.getPage,
  endpoints.listPostDestinations,
  endpoints.listEvents,
  endpoints.getEvent,
  endpoints.getPost,
  ...POST_LIST_ENDPOINTS,
];

export function useDeleteCommunity(kind: CommunityKind): ApiMutation<'deleteGroup' | 'deletePage'> {
  return useEndpointMutation(kind === 'group' ? endpoints.deleteGroup : endpoints.deletePage, {
    onSuccess: (_response, { id }) => removeEntity([endpoints.listGroups, endpoints.listPages], id),
    invalidates: COMMUNITY_DEPENDENT_ENDPOINTS,
  });
}
