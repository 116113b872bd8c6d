import type { MemberNotification, NotificationType } from '@carnation/contract';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ImageOff from 'lucide-react-native/icons/image-off';
import Inbox from 'lucide-react-native/icons/inbox';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { UserText } from '@/components/UserText';
import { useFormat } from '@/hooks/useFormat';
import { createStyles } from '@/theme';
import { formatNotificationTitle } from './notificationContent';

const APPEARANCES: Record<NotificationType, ComponentProps<typeof IconTile>> = {
  message: { icon: MessageCircle },
  invite: { icon: CalendarPlus },
  follow: { icon: UserPlus },
  comment: { icon: MessageSquareText },
  event_updated: { icon: CalendarClock, tint: 'warning' },
  event_cancelled: { icon: CalendarX, tint: 'danger' },
  profile_approved: { icon: BadgeCheck, tint: 'success' },
  profile_rejected: { icon: CircleAlert, tint: 'warning' },
  photo_approved: { icon: BadgeCheck, tint: 'success' },
  photo_rejected: { icon: ImageOff, tint: 'warning' },
  report_handled: { icon: ShieldCheck, tint: 'success' },
  urgent_report: { icon: ShieldAlert, tint: 'danger' },
  queue_waiting: { icon: Inbox, tint: 'neutral' },
};

interface NotificationCardProps {
  notification: MemberNotification;
  onPress: () => void;
}

export function NotificationCard({ notification, onPress }: NotificationCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatRelativeTime } = useFormat();
  const { type, actor, isRead, createdAt } = notification;
  const hasTarget = type !== 'report_handled';
  const text = hasTarget ? notification.text : t('notifications.reportThanks');
  return (
    <Card
      variant={isRead ? 'outlined' : 'tinted'}
      onPress={hasTarget || !isRead ? onPress : undefined}
      style={styles.card}
    >
      {actor ? (
        <View>
          <Avatar photo={actor.photo} />
          <View style={styles.typeBadge}>
            <Icon icon={APPEARANCES[type].icon} size={12} tone="onPrimary" />
          </View>
        </View>
      ) : (
        <IconTile {...APPEARANCES[type]} isRound />
      )}
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{formatNotificationTitle(type, actor?.displayName)}</AppText>
        {!!text && (
          <UserText variant="label" tone="secondary" numberOfLines={2}>
            {text}
          </UserText>
        )}
        <AppText variant="caption">{formatRelativeTime(createdAt)}</AppText>
      </View>
      {!isRead && (
        <View role="img" aria-label={t('notifications.unread')} style={styles.unreadDot} />
      )}
    </Card>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  texts: { flex: 1, gap: spacing.xxs },
  typeBadge: {
    position: 'absolute',
    end: -spacing.xs,
    bottom: -spacing.xxs,
    padding: 5,
    borderRadius: radii.round,
    backgroundColor: colors.primary,
  },
  unreadDot: {
    width: 8,
    height: 8,
    borderRadius: radii.round,
    backgroundColor: colors.primaryText,
  },
}));
