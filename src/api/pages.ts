import { endpoints, type EndpointInput, type Page } from '@carnation/contract';
import { patchEntity, setEndpointData } from './cache';
import { COMMUNITY_DEPENDENT_ENDPOINTS } from './communities';
import {
  useEndpointMutation,
  useEndpointPagedQuery,
  useEndpointQuery,
  type ApiMutation,
  type ApiPagedQuery,
  type ApiQuery,
} from './hooks';

const PAGE_ENDPOINTS = [endpoints.listPages, endpoints.getPage];
const SAVE_OPTIONS = { onSuccess: storePageDetail, invalidates: COMMUNITY_DEPENDENT_ENDPOINTS };

/** Makes `page` available to `usePage` at once, and offline. */
export function storePageDetail(page: Page): void {
  setEndpointData(endpoints.getPage, { id: page.id }, page);
}

export function usePages(
  input: EndpointInput<typeof endpoints.listPages>,
): ApiPagedQuery<'listPages'> {
  return useEndpointPagedQuery(endpoints.listPages, input);
}

export function usePage(id: string): ApiQuery<'getPage'> {
  return useEndpointQuery(endpoints.getPage, { id });
}

/** Follows a page when `isFollowing` is true, otherwise unfollows it. */
export function useSetPageFollow(
  isFollowing: boolean,
): ApiMutation<'followTarget' | 'unfollowTarget'> {
  return useEndpointMutation(isFollowing ? endpoints.followTarget : endpoints.unfollowTarget, {
    updateOptimistically: ({ targetId }) =>
      patchEntity(PAGE_ENDPOINTS, targetId, page => ({
        isFollowing,
        followerCount: page.followerCount + Number(isFollowing) - Number(page.isFollowing),
      })),
    invalidates: [...PAGE_ENDPOINTS, endpoints.getFeed],
  });
}

export function useCreatePage(): ApiMutation<'createPage'> {
  return useEndpointMutation(endpoints.createPage, SAVE_OPTIONS);
}

export function useUpdatePage(): ApiMutation<'updatePage'> {
  return useEndpointMutation(endpoints.updatePage, SAVE_OPTIONS);
}
