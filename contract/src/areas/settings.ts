import { z } from 'zod';
import { defineEndpoint } from '../core/endpoint';
import { idParamsSchema, timestampSchema } from '../core/primitives';
import { booleanQuerySchema, createPagedSchema, pagingQuerySchema } from '../core/query';
import { createNameSchema, createTextSchema } from '../core/validation';

/** Does not name the app, because others may see the file. */
export const EXPORT_FILE_NAME = 'my-data.zip';
export const MAX_FEEDBACK_LENGTH = 2000;
export const MAX_DIAGNOSTIC_LENGTH = 200;
export const MAX_RECENT_ERROR_COUNT = 10;

const diagnosticTextSchema = createNameSchema(0, MAX_DIAGNOSTIC_LENGTH);

export const diagnosticsSchema = z.object({
  appVersion: diagnosticTextSchema,
  deviceModel: diagnosticTextSchema,
  recentErrors: z.array(diagnosticTextSchema).max(MAX_RECENT_ERROR_COUNT),
});
export type Diagnostics = z.infer<typeof diagnosticsSchema>;

export const feedbackTextSchema = z.object({ text: createTextSchema(1, MAX_FEEDBACK_LENGTH) });

const feedbackSchema = z.object({
  id: z.string(),
  userId: z.string(),
  displayName: z.string(),
  text: z.string(),
  diagnostics: diagnosticsSchema.nullable(),
  isResolved: z.boolean(),
  createdAt: timestampSchema,
});
export type Feedback = z.infer<typeof feedbackSchema>;

const dailyUsageSchema = z.object({
  /** A UTC day. */
  date: z.string(),
  activeMemberCount: z.number(),
  signUpCount: z.number(),
  postCount: z.number(),
  messageCount: z.number(),
});
export type DailyUsage = z.infer<typeof dailyUsageSchema>;

const operatorSchema = z.object({
  name: z.string().nullable(),
  contactEmail: z.string().nullable(),
});
export type Operator = z.infer<typeof operatorSchema>;

export const settingsEndpoints = {
  deleteAccount: defineEndpoint({
    summary: 'Delete the account with its content, files and sessions',
    method: 'DELETE',
    path: '/me',
    access: 'signedIn',
    response: z.void(),
  }),
  exportAccount: defineEndpoint({
    summary: "Download the account's data and photos as a ZIP archive",
    method: 'GET',
    path: '/me/export',
    access: 'signedIn',
    rateLimit: 'exports',
    downloadType: 'application/zip',
    response: z.unknown(),
  }),
  getOperator: defineEndpoint({
    summary: 'Get the name and contact address of the operator of this server',
    method: 'GET',
    path: '/operator',
    access: 'public',
    response: operatorSchema,
  }),
  createFeedback: defineEndpoint({
    summary: 'Send feedback to the moderators',
    method: 'POST',
    path: '/feedback',
    access: 'reader',
    rateLimit: 'feedback',
    body: feedbackTextSchema.extend({ diagnostics: diagnosticsSchema.nullish() }),
    isCreation: true,
    response: feedbackSchema,
  }),
  listFeedback: defineEndpoint({
    summary: 'List open or resolved feedback, newest first',
    method: 'GET',
    path: '/moderation/feedback',
    access: 'moderator',
    query: pagingQuerySchema.extend({ isResolved: booleanQuerySchema.default(false) }),
    response: createPagedSchema(feedbackSchema),
  }),
  updateFeedback: defineEndpoint({
    summary: 'Resolve or reopen feedback',
    method: 'PATCH',
    path: '/moderation/feedback/:id',
    access: 'moderator',
    params: idParamsSchema,
    body: z.object({ isResolved: z.boolean() }),
    response: feedbackSchema,
  }),
  listDailyUsage: defineEndpoint({
    summary: 'List the usage totals per UTC day, newest first',
    method: 'GET',
    path: '/moderation/usage',
    access: 'moderator',
    query: pagingQuerySchema,
    response: createPagedSchema(dailyUsageSchema),
  }),
};
