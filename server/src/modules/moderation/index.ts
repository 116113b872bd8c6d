import { endpoints } from '@carnation/contract';
import type { ServerModule } from '../../core/serverModule';
import { defineRoute } from '../../http/route';
import {
  acceptAppeal,
  createAppeal,
  declineAppeal,
  getOwnAppeal,
  listQueuedAppeals,
} from './appeals';
import { listAuditEntries } from './auditLog';
import { banMember, unbanMember } from './bans';
import { banReportedMember, dismissReportCase, removeReportedTarget } from './caseDecisions';
import { eraseModerationTexts } from './erasureRepository';
import { getModeratedMember, lookUpMembers } from './memberLookup';
import { listModeratedPages, setPageVerified } from './pageVerification';
import { getReportCase, listMemberReportCases, listReportCases } from './reportCases';
import { decidePhoto, decideProfile, listQueuedPhotos, listQueuedProfiles } from './reviews';
import { getQueueSummary } from './summaryRepository';

export const moderationModule: ServerModule = {
  routes: [
    defineRoute(endpoints.getQueueSummary, getQueueSummary),
    defineRoute(endpoints.listQueuedProfiles, listQueuedProfiles),
    defineRoute(endpoints.approveProfile, decideProfile),
    defineRoute(endpoints.rejectProfile, decideProfile),
    defineRoute(endpoints.listQueuedPhotos, listQueuedPhotos),
    defineRoute(endpoints.approvePhoto, decidePhoto),
    defineRoute(endpoints.rejectPhoto, decidePhoto),
    defineRoute(endpoints.listReportCases, listReportCases),
    defineRoute(endpoints.getReportCase, getReportCase),
    defineRoute(endpoints.dismissReportCase, dismissReportCase),
    defineRoute(endpoints.removeReportedTarget, removeReportedTarget),
    defineRoute(endpoints.banReportedMember, banReportedMember),
    defineRoute(endpoints.lookUpMembers, lookUpMembers),
    defineRoute(endpoints.getModeratedMember, getModeratedMember),
    defineRoute(endpoints.listMemberReportCases, listMemberReportCases),
    defineRoute(endpoints.banMember, banMember),
    defineRoute(endpoints.unbanMember, unbanMember),
    defineRoute(endpoints.getOwnAppeal, getOwnAppeal),
    defineRoute(endpoints.createAppeal, createAppeal),
    defineRoute(endpoints.listQueuedAppeals, listQueuedAppeals),
    defineRoute(endpoints.acceptAppeal, acceptAppeal),
    defineRoute(endpoints.declineAppeal, declineAppeal),
    defineRoute(endpoints.listAuditEntries, listAuditEntries),
    defineRoute(endpoints.listModeratedPages, listModeratedPages),
    defineRoute(endpoints.verifyPage, (context, { id }) => setPageVerified(context, id, true)),
    defineRoute(endpoints.unverifyPage, (context, { id }) => setPageVerified(context, id, false)),
  ],
  subscriptions: {
    'account.deleting': (context, { accountId }) => eraseModerationTexts(context, accountId),
  },
};
