import type { NotificationTarget, NotificationType } from '@carnation/contract';
import { i18n } from '@/i18n';
import { openRoute } from '@/navigation/navigationRef';
import { isolateBidiText } from '@/utils/formatUserText';

const NAMED_TYPES = ['message', 'invite', 'follow', 'comment'] as const;

export function formatNotificationTitle(type: NotificationType, actorName?: string | null): string {
  const namedType = NAMED_TYPES.find(candidate => candidate === type);
  return namedType && actorName
    ? i18n.t(`notifications.named.${namedType}`, { name: isolateBidiText(actorName) })
    : i18n.t(`notifications.discreet.${type}`);
}

const openOwnProfile = (): void => openRoute('Tabs', { screen: 'Profile' });
const openEvent = (eventId: string): void => openRoute('EventDetail', { eventId });

const TARGET_OPENERS: Record<NotificationType, (targetId: string) => void> = {
  message: conversationId => openRoute('Conversation', { conversationId }),
  invite: openEvent,
  follow: memberId => openRoute('MemberProfile', { memberId }),
  comment: postId => openRoute('PostDetail', { postId }),
  event_updated: openEvent,
  event_cancelled: openEvent,
  profile_approved: openOwnProfile,
  profile_rejected: openOwnProfile,
  photo_approved: openOwnProfile,
  photo_rejected: () => openRoute('EditProfile'),
  report_handled: () => openRoute('Notifications'),
  urgent_report: caseId => openRoute('ReportCase', { caseId }),
  queue_waiting: () => openRoute('Moderation'),
};

export function openNotificationTarget({ type, targetId }: NotificationTarget): void {
  TARGET_OPENERS[type](targetId);
}
