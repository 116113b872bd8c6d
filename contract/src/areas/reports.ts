import { z } from 'zod';
import { defineEndpoint } from '../core/endpoint';
import { idSchema, timestampSchema } from '../core/primitives';
import { createTextSchema } from '../core/validation';

export const REPORT_TARGET_TYPES = [
  'user',
  'photo',
  'post',
  'comment',
  'message',
  'group',
  'page',
  'event',
] as const;
export type ReportTargetType = (typeof REPORT_TARGET_TYPES)[number];

export const REPORT_REASONS = [
  'fake_profile',
  'underage',
  'harassment',
  'hate',
  'outing',
  'blackmail',
  'sexual_content',
  'spam',
  'other',
] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];
export const URGENT_REPORT_REASONS: readonly ReportReason[] = ['underage', 'outing', 'blackmail'];

export const REPORT_STATES = ['open', 'actioned', 'dismissed'] as const;
export const MAX_REPORT_NOTE_LENGTH = 1000;
/** Open reports from this many distinct approved members hide their target. */
export const AUTO_HIDE_REPORTER_COUNT = 3;

const reportTargetSchema = z.object({
  targetType: z.enum(REPORT_TARGET_TYPES),
  targetId: idSchema,
});
export type ReportTarget = z.infer<typeof reportTargetSchema>;

export const reportFormSchema = z.object({
  reason: z.enum(REPORT_REASONS),
  note: createTextSchema(0, MAX_REPORT_NOTE_LENGTH).default(''),
});

export const reportSchema = z.object({
  id: z.string(),
  reporterId: z.string(),
  targetType: z.enum(REPORT_TARGET_TYPES),
  targetId: z.string(),
  reason: z.enum(REPORT_REASONS),
  note: z.string(),
  state: z.enum(REPORT_STATES),
  createdAt: timestampSchema,
  /** The member behind the target. Null if already blocked, and for a group, event or anything by a page. */
  blockableMemberId: z.string().nullable(),
});
export type Report = z.infer<typeof reportSchema>;

export const reportEndpoints = {
  createReport: defineEndpoint({
    summary: 'Report a member or content. Repeating an open report returns that report',
    method: 'POST',
    path: '/reports',
    access: 'reader',
    body: reportTargetSchema.extend(reportFormSchema.shape),
    response: reportSchema,
    isCreation: true,
    rateLimit: 'reports',
  }),
};
