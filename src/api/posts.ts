import { endpoints, type Post } from '@carnation/contract';
import { patchEntity, removeEntity, setEndpointData } from './cache';
import {
  useEndpointMutation,
  useEndpointPagedQuery,
  useEndpointQuery,
  type ApiMutation,
  type ApiPagedQuery,
  type ApiQuery,
} from './hooks';
import { queryClient } from './queryClient';
import { getQueryKey } from './queryKeys';

export type PostListQuery = ApiPagedQuery<'getFeed'>;

export const POST_LIST_ENDPOINTS = [
  endpoints.getFeed,
  endpoints.listCityPosts,
  endpoints.listGroupPosts,
  endpoints.listPagePosts,
  endpoints.listMemberPosts,
  endpoints.listStories,
];
const POST_ENDPOINTS = [...POST_LIST_ENDPOINTS, endpoints.getPost];
const STORY_DEPENDENT_ENDPOINTS = [...POST_ENDPOINTS, endpoints.getMember];

/** The viewer's feed, or the posts of `cityId` if it is given. */
export function useFeed(cityId?: string): PostListQuery {
  const followedPosts = useEndpointPagedQuery(endpoints.getFeed, {}, { enabled: !cityId });
  const cityPosts = useEndpointPagedQuery(
    endpoints.listCityPosts,
    { id: cityId ?? '' },
    { enabled: !!cityId },
  );
  return cityId ? cityPosts : followedPosts;
}

export function useGroupPosts(id: string): PostListQuery {
  return useEndpointPagedQuery(endpoints.listGroupPosts, { id });
}

export function usePagePosts(id: string): PostListQuery {
  return useEndpointPagedQuery(endpoints.listPagePosts, { id });
}

export function useMemberPosts(id: string): PostListQuery {
  return useEndpointPagedQuery(endpoints.listMemberPosts, { id });
}

export function useStories(): PostListQuery {
  return useEndpointPagedQuery(endpoints.listStories, {});
}

export function usePost(id: string | undefined): ApiQuery<'getPost'> {
  return useEndpointQuery(endpoints.getPost, { id: id ?? '' }, { enabled: !!id });
}

/** Makes a post from a list available to `usePost` at once, and offline. */
export function storePostDetail(post: Post): void {
  setEndpointData(endpoints.getPost, { id: post.id }, post);
}

export function usePostDestinations(): ApiQuery<'listPostDestinations'> {
  return useEndpointQuery(endpoints.listPostDestinations, {});
}

export function useCreatePost(): ApiMutation<'createPost'> {
  return useEndpointMutation(endpoints.createPost, { invalidates: POST_LIST_ENDPOINTS });
}

export function useUpdatePost(): ApiMutation<'updatePost'> {
  return useEndpointMutation(endpoints.updatePost, {
    onSuccess: post => patchEntity(POST_ENDPOINTS, post.id, () => post),
    invalidates: [endpoints.getMember],
  });
}

export function useDeletePost(): ApiMutation<'deletePost'> {
  return useEndpointMutation(endpoints.deletePost, {
    onSuccess: (_response, { id }) => {
      removeEntity(POST_LIST_ENDPOINTS, id);
      queryClient.removeQueries({ queryKey: getQueryKey(endpoints.getPost, { id }) });
    },
    invalidates: [endpoints.getMember],
  });
}

/** Likes a post when `isLiked` is true, otherwise removes the like. */
export function useSetPostLike(isLiked: boolean): ApiMutation<'likePost' | 'unlikePost'> {
  return useEndpointMutation(isLiked ? endpoints.likePost : endpoints.unlikePost, {
    updateOptimistically: ({ id }) =>
      patchEntity(POST_ENDPOINTS, id, post => ({
        isLiked,
        likeCount: post.likeCount + Number(isLiked) - Number(post.isLiked),
      })),
  });
}

export function useComments(id: string): ApiPagedQuery<'listComments'> {
  return useEndpointPagedQuery(endpoints.listComments, { id });
}

function adjustCommentCount(postId: string, delta: number): void {
  patchEntity(POST_ENDPOINTS, postId, post => ({
    commentCount: Math.max(0, post.commentCount + delta),
  }));
}

export function useCreateComment(): ApiMutation<'createComment'> {
  return useEndpointMutation(endpoints.createComment, {
    onSuccess: comment => adjustCommentCount(comment.postId, 1),
    invalidates: [endpoints.listComments],
  });
}

export function useDeleteComment(postId: string): ApiMutation<'deleteComment'> {
  return useEndpointMutation(endpoints.deleteComment, {
    onSuccess: (_response, { id }) => {
      removeEntity([endpoints.listComments], id);
      adjustCommentCount(postId, -1);
    },
  });
}

export function useCreateStory(): ApiMutation<'createStory'> {
  return useEndpointMutation(endpoints.createStory, { invalidates: STORY_DEPENDENT_ENDPOINTS });
}

/** Pins a story when `isPinned` is true, otherwise unpins it. */
export function useSetStoryPin(isPinned: boolean): ApiMutation<'pinStory' | 'unpinStory'> {
  return useEndpointMutation(isPinned ? endpoints.pinStory : endpoints.unpinStory, {
    invalidates: STORY_DEPENDENT_ENDPOINTS,
  });
}
