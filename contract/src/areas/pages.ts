import { z } from 'zod';
import { defineEndpoint } from '../core/endpoint';
import { idParamsSchema } from '../core/primitives';
import { createPagedSchema } from '../core/query';
import { communityInputSchema, communitySchema, communitySearchSchema } from './communities';

export const PAGE_TYPES = ['club', 'bar', 'blogger', 'organisation', 'artist', 'festival'] as const;
export type PageType = (typeof PAGE_TYPES)[number];
export const PAGE_RELATIONS = ['followed', 'owned'] as const;
export type PageRelation = (typeof PAGE_RELATIONS)[number];

export const pageTypeSchema = z.enum(PAGE_TYPES);

export const pageSchema = communitySchema.extend({
  type: pageTypeSchema,
  verified: z.boolean(),
  followerCount: z.number(),
  isFollowing: z.boolean(),
});
export type Page = z.infer<typeof pageSchema>;

export const pageInputSchema = communityInputSchema.extend({ type: pageTypeSchema });

const pageRoute = { path: '/pages/:id', params: idParamsSchema, response: pageSchema } as const;

export const pageEndpoints = {
  listPages: defineEndpoint({
    summary: "Search pages, newest first. `relation` restricts the search to the viewer's",
    method: 'GET',
    path: '/pages',
    access: 'reader',
    query: communitySearchSchema.extend({
      type: pageTypeSchema.optional(),
      relation: z.enum(PAGE_RELATIONS).optional(),
    }),
    response: createPagedSchema(pageSchema),
  }),
  getPage: defineEndpoint({ ...pageRoute, summary: 'Get a page', method: 'GET', access: 'reader' }),
  createPage: defineEndpoint({
    summary: 'Create a page. No other member learns who owns it',
    method: 'POST',
    path: '/pages',
    access: 'approved',
    rateLimit: 'creations',
    body: pageInputSchema,
    isCreation: true,
    response: pageSchema,
  }),
  updatePage: defineEndpoint({
    ...pageRoute,
    summary: 'Edit an owned page. A new name resets `verified`',
    method: 'PATCH',
    access: 'approved',
    body: pageInputSchema.partial(),
  }),
  deletePage: defineEndpoint({
    ...pageRoute,
    summary: 'Delete an owned page with its posts, photos and events',
    method: 'DELETE',
    access: 'approved',
    response: z.void(),
  }),
};
