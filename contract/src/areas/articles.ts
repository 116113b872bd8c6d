import { z } from 'zod';
import { defineEndpoint } from '../core/endpoint';
import {
  countryCodeSchema,
  idParamsSchema,
  languageSchema,
  timestampSchema,
} from '../core/primitives';
import { createPagedSchema, pagingQuerySchema } from '../core/query';
import { createNameSchema, createTextSchema } from '../core/validation';

export const ARTICLE_KINDS = ['news', 'guide'] as const;
export type ArticleKind = (typeof ARTICLE_KINDS)[number];

export const MAX_ARTICLE_TITLE_LENGTH = 120;
export const MAX_ARTICLE_BODY_LENGTH = 10_000;

export const articleSchema = z.object({
  id: z.string(),
  kind: z.enum(ARTICLE_KINDS),
  /** Null for an article that applies to every country. */
  countryCode: z.string().nullable(),
  title: z.string(),
  /** Markdown. A client must render neither raw HTML nor images. */
  body: z.string(),
  publishedAt: timestampSchema,
});
export type Article = z.infer<typeof articleSchema>;

export const articleInputSchema = z.object({
  kind: z.enum(ARTICLE_KINDS),
  countryCode: countryCodeSchema.nullable(),
  title: createNameSchema(1, MAX_ARTICLE_TITLE_LENGTH),
  body: createTextSchema(1, MAX_ARTICLE_BODY_LENGTH),
});
export type ArticleInput = z.infer<typeof articleInputSchema>;

const language = languageSchema.default('en');
const editorRoute = {
  path: '/moderation/articles/:id',
  access: 'moderator',
  params: idParamsSchema,
} as const;

export const articleEndpoints = {
  listArticles: defineEndpoint({
    summary: "List articles, newest first. A country's list includes the worldwide ones",
    method: 'GET',
    path: '/articles',
    access: 'notBanned',
    query: pagingQuerySchema.extend({
      countryCode: countryCodeSchema.optional(),
      kind: z.enum(ARTICLE_KINDS).optional(),
      language,
    }),
    response: createPagedSchema(articleSchema),
  }),
  getArticle: defineEndpoint({
    summary: 'Get an article. `language` applies to the built-in guides',
    method: 'GET',
    path: '/articles/:id',
    access: 'notBanned',
    params: idParamsSchema,
    query: z.object({ language }),
    response: articleSchema,
  }),
  createArticle: defineEndpoint({
    summary: 'Publish an article',
    method: 'POST',
    path: '/moderation/articles',
    access: 'moderator',
    body: articleInputSchema,
    response: articleSchema,
    isCreation: true,
  }),
  updateArticle: defineEndpoint({
    ...editorRoute,
    summary: 'Replace an article',
    method: 'PUT',
    body: articleInputSchema,
    response: articleSchema,
  }),
  deleteArticle: defineEndpoint({
    ...editorRoute,
    summary: 'Delete an article',
    method: 'DELETE',
    response: z.void(),
  }),
};
