import { z } from 'zod';
import { defineEndpoint } from '../core/endpoint';
import { countryCodeSchema, idParamsSchema } from '../core/primitives';
import { createPagedSchema, pagingQuerySchema } from '../core/query';
import { createNameSchema, createTextSchema, storableStringSchema } from '../core/validation';
import { photoSchema, photoUrlSchema } from './uploads';

/** A free member's feed has an ad after this many posts. */
export const POSTS_PER_AD = 8;
export const MAX_AD_TITLE_LENGTH = 60;
export const MAX_AD_TEXT_LENGTH = 200;
export const HOUSE_AD_KEYS = ['premium', 'events', 'rights'] as const;
export type HouseAdKey = (typeof HOUSE_AD_KEYS)[number];

const HTTPS_URL_PATTERN = /^https:\/\/[\p{L}\p{N}-]+(\.[\p{L}\p{N}-]+)+(:\d+)?([/?#]\S*)?$/u;

export const adSchema = z.object({
  id: z.string(),
  /** Set on an ad for a part of the app. The app translates it and opens that part. */
  houseAdKey: z.enum(HOUSE_AD_KEYS).nullable(),
  advertiser: z.string(),
  title: z.string(),
  text: z.string(),
  linkUrl: z.string().nullable(),
  photo: photoSchema.nullable(),
  /** Null for an ad that is shown in every country. */
  countryCode: z.string().nullable(),
  isActive: z.boolean(),
});
export type Ad = z.infer<typeof adSchema>;

export const adInputSchema = z.object({
  advertiser: createNameSchema(1, MAX_AD_TITLE_LENGTH),
  title: createNameSchema(1, MAX_AD_TITLE_LENGTH),
  text: createTextSchema(1, MAX_AD_TEXT_LENGTH),
  linkUrl: storableStringSchema
    .max(1000, { abort: true })
    .overwrite(url => url.trim().replace(/^https/i, 'https'))
    .refine(url => HTTPS_URL_PATTERN.test(url), {
      message: 'must be an https URL',
      params: { rule: 'invalidUrl' },
    }),
  photoUrl: photoUrlSchema.nullable().default(null),
  countryCode: countryCodeSchema.nullable().default(null),
  isActive: z.boolean().default(true),
});

const adListRoute = { path: '/moderation/ads', access: 'moderator' } as const;
const adRoute = {
  path: '/moderation/ads/:id',
  access: 'moderator',
  params: idParamsSchema,
} as const;

export const adEndpoints = {
  listAds: defineEndpoint({
    summary: "List the ads for the viewer's country on one page. Empty for a premium member",
    method: 'GET',
    path: '/ads',
    access: 'reader',
    response: createPagedSchema(adSchema),
  }),
  listManagedAds: defineEndpoint({
    ...adListRoute,
    summary: 'List every ad, newest first',
    method: 'GET',
    query: pagingQuerySchema,
    response: createPagedSchema(adSchema),
  }),
  createAd: defineEndpoint({
    ...adListRoute,
    summary: 'Create an ad',
    method: 'POST',
    body: adInputSchema,
    isCreation: true,
    response: adSchema,
  }),
  updateAd: defineEndpoint({
    ...adRoute,
    summary: 'Replace an ad',
    method: 'PUT',
    body: adInputSchema,
    response: adSchema,
  }),
  deleteAd: defineEndpoint({
    ...adRoute,
    summary: 'Delete an ad',
    method: 'DELETE',
    response: z.void(),
  }),
};
