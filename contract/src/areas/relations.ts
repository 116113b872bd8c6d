import { z } from 'zod';
import { defineEndpoint } from '../core/endpoint';
import {
  idParamsSchema,
  idSchema,
  memberIdParamsSchema,
  timestampSchema,
} from '../core/primitives';
import { createPagedSchema, pagingQuerySchema } from '../core/query';
import { memberSummarySchema } from './memberSummary';

export const FOLLOW_TARGET_TYPES = ['user', 'page', 'group'] as const;

const followTargetSchema = z.object({
  targetType: z.enum(FOLLOW_TARGET_TYPES),
  targetId: idSchema,
});
export type FollowTarget = z.infer<typeof followTargetSchema>;

/** `displayName` is the name at the time of the block: later changes stay hidden. */
export const blockedMemberSchema = z.object({
  id: z.string(),
  displayName: z.string(),
  blockedAt: timestampSchema,
});
export type BlockedMember = z.infer<typeof blockedMemberSchema>;

const followRoute = {
  path: '/follows/:targetType/:targetId',
  access: 'approved',
  params: followTargetSchema,
  response: z.void(),
} as const;
const followListRoute = {
  method: 'GET',
  access: 'reader',
  params: idParamsSchema,
  query: pagingQuerySchema,
  response: createPagedSchema(memberSummarySchema),
} as const;
const blockRoute = {
  path: '/blocks/:memberId',
  access: 'reader',
  params: memberIdParamsSchema,
  response: z.void(),
} as const;

export const relationEndpoints = {
  followTarget: defineEndpoint({
    ...followRoute,
    summary: 'Follow a member, page or group',
    method: 'PUT',
    rateLimit: 'follows',
  }),
  unfollowTarget: defineEndpoint({ ...followRoute, summary: 'Stop following', method: 'DELETE' }),
  listFollowers: defineEndpoint({
    ...followListRoute,
    summary: 'List followers. Empty when the member hides follow lists',
    path: '/members/:id/followers',
  }),
  listFollowing: defineEndpoint({
    ...followListRoute,
    summary: 'List followed members. Empty when the member hides follow lists',
    path: '/members/:id/following',
  }),
  blockMember: defineEndpoint({
    ...blockRoute,
    summary: 'Hide two members from each other and remove their follows',
    method: 'PUT',
  }),
  unblockMember: defineEndpoint({ ...blockRoute, summary: 'Remove a block', method: 'DELETE' }),
  listBlockedMembers: defineEndpoint({
    summary: 'List the members whom the viewer has blocked',
    method: 'GET',
    path: '/blocks',
    access: 'reader',
    query: pagingQuerySchema,
    response: createPagedSchema(blockedMemberSchema),
  }),
};
