import { z } from 'zod';
import { defineEndpoint } from '../core/endpoint';
import { createPagedSchema, pagingQuerySchema } from '../core/query';

const dailyUsageSchema = z.object({
  /** A UTC day. */
  date: z.string(),
  activeMemberCount: z.number(),
  signUpCount: z.number(),
  postCount: z.number(),
  messageCount: z.number(),
});
export type DailyUsage = z.infer<typeof dailyUsageSchema>;

export const usageEndpoints = {
  listDailyUsage: defineEndpoint({
    summary: 'List the usage totals per UTC day, newest first',
    method: 'GET',
    path: '/moderation/usage',
    access: 'moderator',
    query: pagingQuerySchema,
    response: createPagedSchema(dailyUsageSchema),
  }),
};
