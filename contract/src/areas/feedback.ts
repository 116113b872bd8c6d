import { z } from 'zod';
import { defineEndpoint } from '../core/endpoint';
import { idParamsSchema, timestampSchema } from '../core/primitives';
import { booleanQuerySchema, createPagedSchema, pagingQuerySchema } from '../core/query';
import { createNameSchema, createTextSchema } from '../core/validation';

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

export const feedbackEndpoints = {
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
};
