import { z } from 'zod';
import { defineEndpoint } from '../core/endpoint';
import { idParamsSchema, idSchema, memberIdParamsSchema } from '../core/primitives';
import { createPagedSchema, pagingQuerySchema } from '../core/query';
import { searchQuerySchema } from '../core/validation';
import {
  appealFormSchema,
  appealSchema,
  auditEntrySchema,
  decisionReasonSchema,
  moderatedMemberSchema,
  moderatedPageSchema,
  queuedAppealSchema,
  queuedPhotoSchema,
  queuedProfileSchema,
  queueSummarySchema,
  reportCaseDetailSchema,
  reportCaseSchema,
} from './moderationSchemas';

const readRoute = { method: 'GET', access: 'moderator' } as const;
const listRoute = { ...readRoute, query: pagingQuerySchema } as const;
const searchRoute = {
  ...readRoute,
  query: pagingQuerySchema.extend({ query: searchQuerySchema.optional() }),
} as const;
const decisionRoute = {
  method: 'POST',
  access: 'moderator',
  params: idParamsSchema,
  response: z.void(),
} as const;
const memberDecisionRoute = { ...decisionRoute, params: memberIdParamsSchema } as const;
const verificationRoute = { ...decisionRoute, path: '/moderation/pages/:id/verification' } as const;

/** The photo that the moderator saw. The answer is `review_outdated` if it has been replaced. */
const seenPhotoSchema = z.object({ photoId: idSchema.optional() });
/** The `reportCount` that the moderator saw. The answer is `review_outdated` if it has changed. */
const seenReportsSchema = z.object({ reportCount: z.int().min(0).optional() });

export const moderationEndpoints = {
  getQueueSummary: defineEndpoint({
    ...readRoute,
    summary: 'Count the items in each queue, up to 1,000',
    path: '/moderation/summary',
    response: queueSummarySchema,
  }),
  listQueuedProfiles: defineEndpoint({
    ...listRoute,
    summary: 'List pending profiles, oldest first',
    path: '/moderation/profiles',
    response: createPagedSchema(queuedProfileSchema),
  }),
  approveProfile: defineEndpoint({
    ...memberDecisionRoute,
    summary: 'Approve a pending profile and its photo',
    path: '/moderation/profiles/:memberId/approve',
    body: seenPhotoSchema,
  }),
  rejectProfile: defineEndpoint({
    ...memberDecisionRoute,
    summary: 'Reject a pending profile and its photo',
    path: '/moderation/profiles/:memberId/reject',
    body: decisionReasonSchema.extend(seenPhotoSchema.shape),
  }),
  listQueuedPhotos: defineEndpoint({
    ...listRoute,
    summary: 'List the pending photos of approved members, oldest first',
    path: '/moderation/photos',
    response: createPagedSchema(queuedPhotoSchema),
  }),
  approvePhoto: defineEndpoint({
    ...decisionRoute,
    summary: 'Approve a photo and delete the one that it replaces',
    path: '/moderation/photos/:id/approve',
  }),
  rejectPhoto: defineEndpoint({
    ...decisionRoute,
    summary: 'Reject a photo',
    path: '/moderation/photos/:id/reject',
    body: decisionReasonSchema,
  }),
  listReportCases: defineEndpoint({
    ...listRoute,
    summary: 'List open reports by target: urgent first, then oldest. Omits those about the viewer',
    path: '/moderation/reports',
    response: createPagedSchema(reportCaseSchema),
  }),
  getReportCase: defineEndpoint({
    ...readRoute,
    summary: 'Get the open reports of one target with their evidence',
    path: '/moderation/reports/:id',
    params: idParamsSchema,
    response: reportCaseDetailSchema,
  }),
  dismissReportCase: defineEndpoint({
    ...decisionRoute,
    summary: 'Dismiss the reports and restore their target',
    path: '/moderation/reports/:id/dismiss',
    body: seenReportsSchema,
  }),
  removeReportedTarget: defineEndpoint({
    ...decisionRoute,
    summary: 'Remove the target. A profile or profile photo is rejected, which requires `reason`',
    path: '/moderation/reports/:id/remove',
    body: decisionReasonSchema.partial().extend(seenReportsSchema.shape),
  }),
  banReportedMember: defineEndpoint({
    ...decisionRoute,
    summary: 'Remove the reported content and ban the member responsible for it',
    path: '/moderation/reports/:id/ban',
    body: decisionReasonSchema.extend(seenReportsSchema.shape),
  }),
  lookUpMembers: defineEndpoint({
    ...searchRoute,
    summary: 'Find members by name or id. Lists the banned members when `query` is empty',
    path: '/moderation/members',
    response: createPagedSchema(moderatedMemberSchema),
  }),
  getModeratedMember: defineEndpoint({
    ...readRoute,
    summary: 'Get the moderation state of a member',
    path: '/moderation/members/:memberId',
    params: memberIdParamsSchema,
    response: moderatedMemberSchema,
  }),
  listMemberReportCases: defineEndpoint({
    ...listRoute,
    summary: 'List open and decided reports about a member, newest first',
    path: '/moderation/members/:memberId/reports',
    params: memberIdParamsSchema,
    response: createPagedSchema(reportCaseSchema),
  }),
  banMember: defineEndpoint({
    ...memberDecisionRoute,
    summary: 'Ban a member, close their sockets and dismiss the open reports that they made',
    path: '/moderation/members/:memberId/ban',
    body: decisionReasonSchema,
  }),
  unbanMember: defineEndpoint({
    ...memberDecisionRoute,
    summary: 'Restore the status that the member had before the ban',
    path: '/moderation/members/:memberId/unban',
  }),
  listQueuedAppeals: defineEndpoint({
    ...listRoute,
    summary: 'List open appeals, oldest first',
    path: '/moderation/appeals',
    response: createPagedSchema(queuedAppealSchema),
  }),
  acceptAppeal: defineEndpoint({
    ...decisionRoute,
    summary: 'Accept an appeal and lift the ban',
    path: '/moderation/appeals/:id/accept',
  }),
  declineAppeal: defineEndpoint({
    ...decisionRoute,
    summary: 'Decline an appeal',
    path: '/moderation/appeals/:id/decline',
    body: decisionReasonSchema,
  }),
  listModeratedPages: defineEndpoint({
    ...searchRoute,
    summary: 'List pages with their verification, newest first',
    path: '/moderation/pages',
    response: createPagedSchema(moderatedPageSchema),
  }),
  verifyPage: defineEndpoint({ ...verificationRoute, summary: 'Verify a page', method: 'PUT' }),
  unverifyPage: defineEndpoint({
    ...verificationRoute,
    summary: 'Remove the verification of a page',
    method: 'DELETE',
  }),
  listAuditEntries: defineEndpoint({
    ...readRoute,
    summary: 'List moderator actions, newest first',
    path: '/moderation/audit-log',
    query: pagingQuerySchema.extend({ memberId: idSchema.optional() }),
    response: createPagedSchema(auditEntrySchema),
  }),
  getOwnAppeal: defineEndpoint({
    summary: 'Get the appeal against the current ban',
    method: 'GET',
    path: '/me/appeal',
    access: 'banned',
    response: z.object({ appeal: appealSchema.nullable() }),
  }),
  createAppeal: defineEndpoint({
    summary: 'Appeal against the current ban, once',
    method: 'POST',
    path: '/me/appeal',
    access: 'banned',
    body: appealFormSchema,
    response: appealSchema,
    isCreation: true,
  }),
};
