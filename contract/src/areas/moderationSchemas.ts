import { z } from 'zod';
import { MEMBER_STATUSES, ROLES } from '../core/access';
import { timestampSchema } from '../core/primitives';
import { createTextSchema } from '../core/validation';
import { identitySchema } from './account';
import { AUDIT_ACTIONS } from './auditActions';
import { citySchema } from './cities';
import { REPORT_REASONS, REPORT_STATES, REPORT_TARGET_TYPES } from './reports';
import { photoSchema } from './uploads';

export const MAX_DECISION_REASON_LENGTH = 500;
export const MAX_APPEAL_LENGTH = 2000;

/** The affected member reads `reason`. */
export const decisionReasonSchema = z.object({
  reason: createTextSchema(1, MAX_DECISION_REASON_LENGTH),
});
export const appealFormSchema = z.object({ text: createTextSchema(1, MAX_APPEAL_LENGTH) });

export const QUEUE_NAMES = ['reports', 'profiles', 'photos', 'appeals'] as const;
export type QueueName = (typeof QUEUE_NAMES)[number];

/** Counting stops here. The app shows this count as "999+". */
export const MAX_QUEUE_COUNT = 1000;

const queueStatusSchema = z.object({
  count: z.number(),
  oldestQueuedAt: timestampSchema.nullable(),
});
export type QueueStatus = z.infer<typeof queueStatusSchema>;

export const queueSummarySchema = z.object({
  reports: queueStatusSchema,
  profiles: queueStatusSchema,
  photos: queueStatusSchema,
  appeals: queueStatusSchema,
  urgentReportCount: z.number(),
});
export type QueueSummary = z.infer<typeof queueSummarySchema>;

const namedMemberSchema = z.object({ id: z.string(), displayName: z.string() });
export type NamedMember = z.infer<typeof namedMemberSchema>;

/** How a member appears to a moderator: no e-mail address and no position. */
export const moderatedMemberSchema = namedMemberSchema.extend({
  age: z.number(),
  photo: photoSchema.nullable(),
  status: z.enum(MEMBER_STATUSES),
  statusReason: z.string().nullable(),
  role: z.enum(ROLES),
  hidden: z.boolean(),
  createdAt: timestampSchema,
});
export type ModeratedMember = z.infer<typeof moderatedMemberSchema>;

/** `photo` is the photo that the decision applies to. */
export const queuedProfileSchema = moderatedMemberSchema.extend({
  identity: identitySchema,
  pronouns: z.string(),
  bio: z.string(),
  interests: z.array(z.string()),
  homeCity: citySchema,
  queuedAt: timestampSchema,
});
export type QueuedProfile = z.infer<typeof queuedProfileSchema>;

export const queuedPhotoSchema = photoSchema.extend({
  userId: z.string(),
  member: moderatedMemberSchema,
  replacesPhotoId: z.string().nullable(),
  queuedAt: timestampSchema,
});
export type QueuedPhoto = z.infer<typeof queuedPhotoSchema>;

/** The reports of one target. */
export const reportCaseSchema = z.object({
  id: z.string(),
  targetType: z.enum(REPORT_TARGET_TYPES),
  targetId: z.string(),
  state: z.enum(REPORT_STATES),
  isUrgent: z.boolean(),
  reasons: z.array(z.enum(REPORT_REASONS)),
  reportCount: z.number(),
  /** The start of the reported title or text. Empty once the case is decided. */
  excerpt: z.string(),
  /** Null for a deleted account, and where the target withholds its owner, as a page does. */
  owner: namedMemberSchema.nullable(),
  queuedAt: timestampSchema,
});
export type ReportCase = z.infer<typeof reportCaseSchema>;

const evidenceSchema = z.object({
  title: z.string(),
  text: z.string(),
  photo: photoSchema.nullable(),
  publishedAt: timestampSchema.nullable(),
});
export type Evidence = z.infer<typeof evidenceSchema>;

const caseReportSchema = z.object({
  id: z.string(),
  reporter: namedMemberSchema.nullable(),
  reason: z.enum(REPORT_REASONS),
  note: z.string(),
  evidence: z.array(evidenceSchema),
  createdAt: timestampSchema,
});
export type CaseReport = z.infer<typeof caseReportSchema>;

export const reportCaseDetailSchema = reportCaseSchema.extend({
  /** Reports hide the target, or the sender of a reported message. */
  hidden: z.boolean(),
  /** True also when `owner` is withheld. */
  hasOwner: z.boolean(),
  /** At most 100 open reports: urgent ones first, then the oldest. */
  reports: z.array(caseReportSchema),
});
export type ReportCaseDetail = z.infer<typeof reportCaseDetailSchema>;

export const auditEntrySchema = z.object({
  id: z.string(),
  action: z.enum(AUDIT_ACTIONS),
  moderator: namedMemberSchema.nullable(),
  member: namedMemberSchema.nullable(),
  targetId: z.string().nullable(),
  details: z.string(),
  createdAt: timestampSchema,
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;

export const appealSchema = z.object({
  id: z.string(),
  text: z.string(),
  state: z.enum(['open', 'declined']),
  declineReason: z.string().nullable(),
  createdAt: timestampSchema,
});
export type Appeal = z.infer<typeof appealSchema>;

export const queuedAppealSchema = z.object({
  id: z.string(),
  text: z.string(),
  member: moderatedMemberSchema,
  queuedAt: timestampSchema,
});
export type QueuedAppeal = z.infer<typeof queuedAppealSchema>;

export const moderatedPageSchema = z.object({
  id: z.string(),
  name: z.string(),
  city: citySchema,
  followerCount: z.number(),
  verified: z.boolean(),
});
export type ModeratedPage = z.infer<typeof moderatedPageSchema>;
