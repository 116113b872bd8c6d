import { z } from 'zod';
import { defineEndpoint } from '../core/endpoint';
import { idParamsSchema, timestampSchema } from '../core/primitives';
import {
  booleanQuerySchema,
  createIntegerQuerySchema,
  createListQuerySchema,
  createPagedSchema,
  pagingQuerySchema,
} from '../core/query';
import { searchQuerySchema } from '../core/validation';
import { MAX_AGE, MIN_AGE } from '../rules/age';
import { identitySchema, interestSchema } from './account';
import { citySchema } from './cities';
import { memberSummarySchema } from './memberSummary';
import { photoSchema } from './uploads';

export const NEW_MEMBER_DAY_COUNT = 14;
export const VISIT_RETENTION_DAY_COUNT = 30;
const MAX_SEARCH_DISTANCE_KM = 50_000;

export const nearbyMemberSchema = memberSummarySchema.extend({
  /** Whole kilometres between two grid cells. Null when the member has no position or hides it. */
  distanceKm: z.number().nullable(),
  /** The member's current city. */
  cityId: z.string(),
  cityName: z.string(),
  /** The current city is not the home city. */
  isVisiting: z.boolean(),
});
export type NearbyMember = z.infer<typeof nearbyMemberSchema>;

export const suggestedMemberSchema = nearbyMemberSchema.extend({ isFollowing: z.boolean() });
export type SuggestedMember = z.infer<typeof suggestedMemberSchema>;

export const memberProfileSchema = suggestedMemberSchema.extend({
  identity: identitySchema,
  pronouns: z.string(),
  bio: z.string(),
  interests: z.array(z.string()),
  /** Approved photos in display order. */
  photos: z.array(photoSchema.extend({ order: z.number(), isPrimary: z.boolean() })),
  city: citySchema,
  /** The pinned coming-out story. `id` is the id of its post. */
  story: z.object({ id: z.string(), text: z.string() }).nullable(),
  followerCount: z.number(),
  followingCount: z.number(),
  areFollowListsHidden: z.boolean(),
  /** The member follows the viewer. */
  isFollower: z.boolean(),
  /** Position in the all-time top list. */
  rank: z.number().nullable(),
});
export type MemberProfile = z.infer<typeof memberProfileSchema>;

export const visitorSchema = memberSummarySchema.extend({
  viewerId: z.string(),
  /** The time of the member's latest visit. */
  at: timestampSchema,
});
export type Visitor = z.infer<typeof visitorSchema>;

const ageQuerySchema = createIntegerQuerySchema(MIN_AGE, MAX_AGE);

const memberFiltersSchema = z
  .object({
    maxDistanceKm: createIntegerQuerySchema(0, MAX_SEARCH_DISTANCE_KM),
    minAge: ageQuerySchema,
    maxAge: ageQuerySchema,
    isOnline: booleanQuerySchema,
    identity: createListQuerySchema(identitySchema),
    interests: createListQuerySchema(interestSchema),
    hasStory: booleanQuerySchema,
    isNewMember: booleanQuerySchema,
  })
  .partial();
/** `false` and an empty list do not filter. A list matches any of its values. */
export type MemberFilters = z.output<typeof memberFiltersSchema>;

export const PREMIUM_FILTER_NAMES = ['identity', 'interests', 'hasStory', 'isNewMember'] as const;

export function isFilterActive(value: MemberFilters[keyof MemberFilters]): boolean {
  return Array.isArray(value) ? value.length > 0 : value !== undefined && value !== false;
}

export const memberEndpoints = {
  searchMembers: defineEndpoint({
    summary:
      'Search members, nearest first. `identity`, `interests`, `hasStory` and `isNewMember` require premium',
    method: 'GET',
    path: '/members',
    access: 'reader',
    query: pagingQuerySchema.extend({
      query: searchQuerySchema.optional(),
      ...memberFiltersSchema.shape,
    }),
    response: createPagedSchema(nearbyMemberSchema),
  }),
  getMember: defineEndpoint({
    summary: 'Get a profile. Records a visit unless the viewer is pending or invisible',
    method: 'GET',
    path: '/members/:id',
    access: 'reader',
    params: idParamsSchema,
    response: memberProfileSchema,
  }),
  listVisitors: defineEndpoint({
    summary: `List the members who opened the viewer's profile in the last ${VISIT_RETENTION_DAY_COUNT} days`,
    method: 'GET',
    path: '/me/visitors',
    access: 'reader',
    query: pagingQuerySchema,
    response: createPagedSchema(visitorSchema),
  }),
  listFollowSuggestions: defineEndpoint({
    summary: 'List the nearest members whom the viewer does not follow',
    method: 'GET',
    path: '/me/follow-suggestions',
    access: 'reader',
    query: pagingQuerySchema,
    response: createPagedSchema(suggestedMemberSchema),
  }),
};
