import type { QueueName } from '@carnation/contract';
import { BannedScreen } from '@/screens/banned/BannedScreen';
import { ModerationScreen } from '@/screens/moderation/ModerationScreen';
import { ModerationQueueScreen } from '@/screens/moderation/queues/ModerationQueueScreen';
import { AuditLogScreen } from '@/screens/moderation/records/AuditLogScreen';
import { MemberHistoryScreen } from '@/screens/moderation/records/MemberHistoryScreen';
import { MemberLookUpScreen } from '@/screens/moderation/records/MemberLookUpScreen';
import { PageVerificationScreen } from '@/screens/moderation/records/PageVerificationScreen';
import { ReportCaseScreen } from '@/screens/moderation/records/ReportCaseScreen';
import type { AreaRoutes } from '../types';

export type ModerationParamList = {
  Moderation: undefined;
  ModerationQueue: { queueName: QueueName };
  MemberLookUp: undefined;
  MemberHistory: { memberId: string };
  PageVerification: undefined;
  ReportCase: { caseId: string };
  AuditLog: undefined;
  Banned: undefined;
};

export const moderationRoutes: AreaRoutes = {
  screens: {
    Moderation: { getComponent: () => ModerationScreen, isModeratorOnly: true },
    ModerationQueue: { getComponent: () => ModerationQueueScreen, isModeratorOnly: true },
    MemberLookUp: { getComponent: () => MemberLookUpScreen, isModeratorOnly: true },
    MemberHistory: { getComponent: () => MemberHistoryScreen, isModeratorOnly: true },
    PageVerification: { getComponent: () => PageVerificationScreen, isModeratorOnly: true },
    AuditLog: { getComponent: () => AuditLogScreen, isModeratorOnly: true },
    ReportCase: { getComponent: () => ReportCaseScreen, isModeratorOnly: true },
    Banned: { getComponent: () => BannedScreen, states: ['banned'] },
  },
};
