import { z } from 'zod';
import { cityIdSchema, timestampSchema } from '../core/primitives';
import { pagingQuerySchema } from '../core/query';
import { createNameSchema, createTextSchema, searchQuerySchema } from '../core/validation';
import { citySchema } from './cities';

export const MAX_COMMUNITY_NAME_LENGTH = 60;
export const MAX_COMMUNITY_DESCRIPTION_LENGTH = 1000;

/** A community is a group or a page. */
export type CommunityKind = 'group' | 'page';

export const communitySchema = z.object({
  id: z.string(),
  name: z.string(),
  description: z.string(),
  /** Null, like `city`, for the coming-out group. */
  cityId: z.string().nullable(),
  city: citySchema.nullable(),
  /** A page's is sent to its owner only; a group's to those who may list its members. */
  ownerId: z.string().nullable(),
  isOwner: z.boolean(),
  /** Hidden by reports. Only the owner still receives it. */
  hidden: z.boolean(),
  createdAt: timestampSchema,
});
export type Community = z.infer<typeof communitySchema>;

export const communityInputSchema = z.object({
  name: createNameSchema(1, MAX_COMMUNITY_NAME_LENGTH),
  description: createTextSchema(0, MAX_COMMUNITY_DESCRIPTION_LENGTH).optional(),
  cityId: cityIdSchema,
});
export type CommunityInput = z.infer<typeof communityInputSchema>;

export const communitySearchSchema = pagingQuerySchema.extend({
  query: searchQuerySchema.optional(),
  cityId: cityIdSchema.optional(),
});
export type CommunitySearch = z.infer<typeof communitySearchSchema>;
