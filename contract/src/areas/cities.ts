import { z } from 'zod';
import { defineEndpoint } from '../core/endpoint';
import { cityIdSchema, countryCodeSchema, languageSchema } from '../core/primitives';
import { createPagedSchema, pagingQuerySchema } from '../core/query';
import { searchQuerySchema } from '../core/validation';

export const citySchema = z.object({
  id: z.string(),
  name: z.string(),
  /** Set when the name repeats within the country. */
  region: z.string().nullable(),
  countryCode: z.string(),
  lat: z.number(),
  lng: z.number(),
  timeZone: z.string(),
});
export type City = z.infer<typeof citySchema>;

export const countrySchema = z.object({
  countryCode: z.string(),
  name: z.string(),
  isHighRisk: z.boolean(),
});
export type Country = z.infer<typeof countrySchema>;

export const cityEndpoints = {
  listCountries: defineEndpoint({
    summary: 'List every country on one page, named and sorted in `language`',
    method: 'GET',
    path: '/countries',
    access: 'notBanned',
    query: z.object({ language: languageSchema.default('en') }),
    response: createPagedSchema(countrySchema),
  }),
  listCities: defineEndpoint({
    summary: 'Search cities: best match first, then largest first',
    method: 'GET',
    path: '/cities',
    access: 'notBanned',
    query: pagingQuerySchema.extend({
      countryCode: countryCodeSchema.optional(),
      query: searchQuerySchema.optional(),
    }),
    response: createPagedSchema(citySchema),
  }),
  getCity: defineEndpoint({
    summary: 'Get a city',
    method: 'GET',
    path: '/cities/:id',
    access: 'notBanned',
    params: z.object({ id: cityIdSchema }),
    response: citySchema,
  }),
};
