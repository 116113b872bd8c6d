import { z } from 'zod';
import { defineEndpoint } from '../core/endpoint';
import {
  cityIdSchema,
  idParamsSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  timestampSchema,
} from '../core/primitives';
import { createPagedSchema, pagingQuerySchema } from '../core/query';
import { createTextSchema } from '../core/validation';
import { memberSummarySchema } from './memberSummary';
import { pageTypeSchema } from './pages';
import { photoSchema, photoUrlSchema } from './uploads';

/** The fixed support group that holds the coming-out stories. It has no owner and no city. */
export const COMING_OUT_GROUP_ID = '7c0a9e52-3b1d-4f6e-9a47-c5d2e8b10f34';
export const MAX_POST_LENGTH = 2000;
export const MAX_COMMENT_LENGTH = 1000;
export const MAX_PHOTO_DESCRIPTION_LENGTH = 500;
export const POST_SCOPES = ['profile', 'group', 'page'] as const;
export type PostScope = (typeof POST_SCOPES)[number];
export const ANNOUNCED_CHANGES = ['created', 'updated', 'cancelled'] as const;

export const postSchema = z.object({
  id: z.string(),
  /** Null, like `author`, for a page's post and for an event announcement. */
  authorId: z.string().nullable(),
  author: memberSummarySchema.nullable(),
  scope: z.enum(POST_SCOPES),
  scopeId: z.string(),
  group: z.object({ id: z.string(), name: z.string() }).nullable(),
  page: z
    .object({ id: z.string(), name: z.string(), type: pageTypeSchema, verified: z.boolean() })
    .nullable(),
  /** The event that this post announces. */
  event: z
    .object({
      id: z.string(),
      change: z.enum(ANNOUNCED_CHANGES),
      title: z.string(),
      venue: z.string(),
      startAt: timestampSchema,
      timeZone: z.string(),
      isCancelled: z.boolean(),
    })
    .nullable(),
  text: z.string(),
  photoUrl: z.string().nullable(),
  photo: photoSchema.nullable(),
  photoDescription: z.string(),
  cityId: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  isComingOutStory: z.boolean(),
  /** The story is pinned on its author's profile. */
  isPinned: z.boolean(),
  likeCount: z.number(),
  commentCount: z.number(),
  isLiked: z.boolean(),
  /** The viewer wrote the post. */
  isOwn: z.boolean(),
  canDelete: z.boolean(),
  /** Hidden by reports. Only the author still receives the post. */
  hidden: z.boolean(),
  createdAt: timestampSchema,
  editedAt: timestampSchema.nullable(),
});
export type Post = z.infer<typeof postSchema>;

export const commentSchema = z.object({
  id: z.string(),
  postId: z.string(),
  authorId: z.string(),
  author: memberSummarySchema,
  text: z.string(),
  canDelete: z.boolean(),
  /** Hidden by reports. Only the author still receives the comment. */
  hidden: z.boolean(),
  createdAt: timestampSchema,
});
export type PostComment = z.infer<typeof commentSchema>;

export const postTextSchema = createTextSchema(0, MAX_POST_LENGTH);
export const photoDescriptionSchema = createTextSchema(0, MAX_PHOTO_DESCRIPTION_LENGTH);
export const storyInputSchema = z.object({ text: createTextSchema(1, MAX_POST_LENGTH) });
export const commentInputSchema = z.object({ text: createTextSchema(1, MAX_COMMENT_LENGTH) });

/** A post needs a text or a photo. `lat` and `lng` come together. */
const postContentSchema = z.object({
  text: postTextSchema.optional(),
  photoUrl: photoUrlSchema.nullish(),
  photoDescription: photoDescriptionSchema.optional(),
  lat: latitudeSchema.nullish(),
  lng: longitudeSchema.nullish(),
});
export type PostContent = z.infer<typeof postContentSchema>;

export const postDestinationSchema = z.object({
  id: z.string(),
  scope: z.enum(['group', 'page']),
  name: z.string(),
  isSupportGroup: z.boolean(),
});
export type PostDestination = z.infer<typeof postDestinationSchema>;

const postListRoute = {
  method: 'GET',
  access: 'reader',
  query: pagingQuerySchema,
  response: createPagedSchema(postSchema),
} as const;
const commandRoute = { access: 'approved', params: idParamsSchema, response: z.void() } as const;

export const postEndpoints = {
  getFeed: defineEndpoint({
    ...postListRoute,
    summary: "List the viewer's posts and those of followed members, groups and pages",
    path: '/feed',
  }),
  listCityPosts: defineEndpoint({
    ...postListRoute,
    summary: 'List the posts of a city, except those of support groups',
    path: '/cities/:id/posts',
    params: z.object({ id: cityIdSchema }),
  }),
  listGroupPosts: defineEndpoint({
    ...postListRoute,
    summary: 'List the posts of a group',
    path: '/groups/:id/posts',
    params: idParamsSchema,
  }),
  listPagePosts: defineEndpoint({
    ...postListRoute,
    summary: 'List the posts of a page',
    path: '/pages/:id/posts',
    params: idParamsSchema,
  }),
  listMemberPosts: defineEndpoint({
    ...postListRoute,
    summary: "List a member's pinned story and posts, except those of pages and support groups",
    path: '/members/:id/posts',
    params: idParamsSchema,
  }),
  listPostDestinations: defineEndpoint({
    summary: "List the viewer's pages and joined groups on one page",
    method: 'GET',
    path: '/posts/destinations',
    access: 'reader',
    response: createPagedSchema(postDestinationSchema),
  }),
  createPost: defineEndpoint({
    summary: "Publish a post on the viewer's profile, in a joined group or as an owned page",
    method: 'POST',
    path: '/posts',
    access: 'approved',
    rateLimit: 'posts',
    body: postContentSchema.extend({ scope: z.enum(POST_SCOPES), scopeId: idSchema.nullish() }),
    isCreation: true,
    response: postSchema,
  }),
  getPost: defineEndpoint({
    summary: 'Get a post',
    method: 'GET',
    path: '/posts/:id',
    access: 'reader',
    params: idParamsSchema,
    response: postSchema,
  }),
  updatePost: defineEndpoint({
    summary: 'Edit an own post. Null removes the photo or the position',
    method: 'PATCH',
    path: '/posts/:id',
    access: 'approved',
    params: idParamsSchema,
    body: postContentSchema,
    response: postSchema,
  }),
  deletePost: defineEndpoint({
    ...commandRoute,
    summary: 'Delete a post, as its author or as the owner of its group or page',
    method: 'DELETE',
    path: '/posts/:id',
  }),
  likePost: defineEndpoint({
    ...commandRoute,
    summary: 'Like a post',
    method: 'PUT',
    path: '/posts/:id/like',
  }),
  unlikePost: defineEndpoint({
    ...commandRoute,
    summary: 'Remove a like',
    method: 'DELETE',
    path: '/posts/:id/like',
  }),
  listComments: defineEndpoint({
    summary: 'List the comments of a post, oldest first',
    method: 'GET',
    path: '/posts/:id/comments',
    access: 'reader',
    params: idParamsSchema,
    query: pagingQuerySchema,
    response: createPagedSchema(commentSchema),
  }),
  createComment: defineEndpoint({
    summary: 'Comment on a post',
    method: 'POST',
    path: '/posts/:id/comments',
    access: 'approved',
    rateLimit: 'comments',
    params: idParamsSchema,
    body: commentInputSchema,
    isCreation: true,
    response: commentSchema,
  }),
  deleteComment: defineEndpoint({
    ...commandRoute,
    summary: 'Delete a comment, as its author or as a member who may delete its post',
    method: 'DELETE',
    path: '/comments/:id',
  }),
  listStories: defineEndpoint({
    ...postListRoute,
    summary: 'List coming-out stories',
    path: '/stories',
  }),
  createStory: defineEndpoint({
    summary: "Publish a story in the coming-out group and pin it on the viewer's profile",
    method: 'POST',
    path: '/stories',
    access: 'approved',
    rateLimit: 'posts',
    body: storyInputSchema,
    isCreation: true,
    response: postSchema,
  }),
  pinStory: defineEndpoint({
    ...commandRoute,
    summary: 'Pin an own story on the profile, instead of the pinned one',
    method: 'PUT',
    path: '/stories/:id/pin',
  }),
  unpinStory: defineEndpoint({
    ...commandRoute,
    summary: 'Unpin an own story. It stays in the coming-out group',
    method: 'DELETE',
    path: '/stories/:id/pin',
  }),
};
