import { z } from 'zod';
import { defineEndpoint } from '../core/endpoint';
import {
  idParamsSchema,
  latitudeSchema,
  longitudeSchema,
  memberIdParamsSchema,
} from '../core/primitives';
import { createPagedSchema, pagingQuerySchema } from '../core/query';
import { communityInputSchema, communitySchema, communitySearchSchema } from './communities';
import { memberSummarySchema } from './memberSummary';

export const GROUP_CATEGORIES = ['interest', 'location', 'occupation', 'support'] as const;
export type GroupCategory = (typeof GROUP_CATEGORIES)[number];
export const GROUP_RELATIONS = ['joined', 'owned'] as const;
export type GroupRelation = (typeof GROUP_RELATIONS)[number];

const categorySchema = z.enum(GROUP_CATEGORIES);

export const groupSchema = communitySchema.extend({
  category: categorySchema,
  /** The meeting point. */
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  memberCount: z.number(),
  isMember: z.boolean(),
  /** The owner removed the viewer, who cannot join until the owner lifts the removal. */
  isRemoved: z.boolean(),
  canListMembers: z.boolean(),
});
export type Group = z.infer<typeof groupSchema>;

export const groupMemberSchema = memberSummarySchema.extend({
  groupId: z.string(),
  userId: z.string(),
  role: z.enum(['owner', 'member']),
});
export type GroupMember = z.infer<typeof groupMemberSchema>;

/** `lat` and `lng` come together. Null removes the meeting point. */
export const groupInputSchema = communityInputSchema.extend({
  category: categorySchema,
  lat: latitudeSchema.nullish(),
  lng: longitudeSchema.nullish(),
});

const groupRoute = { path: '/groups/:id', access: 'approved', params: idParamsSchema } as const;
const membershipRoute = {
  ...groupRoute,
  path: '/groups/:id/membership',
  response: z.void(),
} as const;
const memberListRoute = { ...groupRoute, method: 'GET', query: pagingQuerySchema } as const;
const memberRoute = {
  method: 'DELETE',
  access: 'approved',
  params: idParamsSchema.extend(memberIdParamsSchema.shape),
  response: z.void(),
} as const;

export const groupEndpoints = {
  listGroups: defineEndpoint({
    summary: "Search groups, newest first. `relation` restricts the search to the viewer's",
    method: 'GET',
    path: '/groups',
    access: 'reader',
    query: communitySearchSchema.extend({
      category: categorySchema.optional(),
      relation: z.enum(GROUP_RELATIONS).optional(),
    }),
    response: createPagedSchema(groupSchema),
  }),
  createGroup: defineEndpoint({
    summary: 'Create a group, with the viewer as its owner and first member',
    method: 'POST',
    path: '/groups',
    access: 'approved',
    rateLimit: 'creations',
    body: groupInputSchema,
    isCreation: true,
    response: groupSchema,
  }),
  getGroup: defineEndpoint({
    ...groupRoute,
    summary: 'Get a group',
    method: 'GET',
    access: 'reader',
    response: groupSchema,
  }),
  updateGroup: defineEndpoint({
    ...groupRoute,
    summary: 'Edit an owned group. A support group keeps its category',
    method: 'PATCH',
    body: groupInputSchema.partial(),
    response: groupSchema,
  }),
  deleteGroup: defineEndpoint({
    ...groupRoute,
    summary: 'Delete an owned group with its posts, photos and events',
    method: 'DELETE',
    response: z.void(),
  }),
  joinGroup: defineEndpoint({
    ...membershipRoute,
    summary: 'Join and follow a group',
    method: 'PUT',
    rateLimit: 'follows',
  }),
  leaveGroup: defineEndpoint({
    ...membershipRoute,
    summary: 'Leave and unfollow a group. Its owner must transfer it first',
    method: 'DELETE',
  }),
  listGroupMembers: defineEndpoint({
    ...memberListRoute,
    summary: 'List members, longest-standing first. A support group requires membership',
    path: '/groups/:id/members',
    response: createPagedSchema(groupMemberSchema),
  }),
  removeGroupMember: defineEndpoint({
    ...memberRoute,
    summary: 'Remove a member from an owned group and prevent rejoining',
    path: '/groups/:id/members/:memberId',
  }),
  listGroupRemovals: defineEndpoint({
    ...memberListRoute,
    summary: 'List the members who were removed from an owned group',
    path: '/groups/:id/removals',
    response: createPagedSchema(memberSummarySchema),
  }),
  liftGroupRemoval: defineEndpoint({
    ...memberRoute,
    summary: 'Allow a removed member to join an owned group again',
    path: '/groups/:id/removals/:memberId',
  }),
  transferGroup: defineEndpoint({
    ...groupRoute,
    summary: 'Make another member of an owned group its owner',
    method: 'PUT',
    path: '/groups/:id/owner',
    body: memberIdParamsSchema,
    response: z.void(),
  }),
};
