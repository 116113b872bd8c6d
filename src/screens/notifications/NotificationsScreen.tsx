import type { MemberNotification } from '@carnation/contract';
import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useMarkAllNotificationsRead,
  useMarkNotificationRead,
  useNotifications,
  useUnreadNotificationCount,
} from '@/api/notifications';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useFindMembersAction } from '@/hooks/useFindMembersAction';
import type { ScreenProps } from '@/navigation/types';
import { createStyles } from '@/theme';
import { NotificationCard } from './NotificationCard';
import { openNotificationTarget } from './notificationContent';
import { PermissionBanner } from './PermissionBanner';

export function NotificationsScreen({ navigation }: ScreenProps<'Notifications'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const notifications = useNotifications();
  const unreadCount = useUnreadNotificationCount();
  const markRead = useMarkNotificationRead();
  const markAllRead = useMarkAllNotificationsRead();
  const findMembersAction = useFindMembersAction();
  const newestTime = notifications.data?.pages[0]?.items[0]?.createdAt;

  const openNotification = (notification: MemberNotification): void => {
    if (!notification.isRead) {
      markRead.mutate({ id: notification.id });
    }
    openNotificationTarget(notification);
  };

  const actions = (
    <>
      {unreadCount > 0 && newestTime !== undefined && (
        <IconButton
          icon={CheckCheck}
          label={t('notifications.markAllRead')}
          onPress={() => markAllRead.mutate({ until: newestTime })}
        />
      )}
      <IconButton
        icon={Settings}
        label={t('notifications.settings.title')}
        onPress={() => navigation.navigate('NotificationSettings')}
      />
    </>
  );

  return (
    <Screen header={<ScreenHeader title={t('notifications.title')} actions={actions} />}>
      <PagedList
        query={notifications}
        layout="cards"
        header={<PermissionBanner style={styles.banner} />}
        getKey={notification => notification.id}
        renderItem={notification => (
          <NotificationCard
            notification={notification}
            onPress={() => openNotification(notification)}
          />
        )}
        empty={
          <EmptyState
            icon={Bell}
            title={t('notifications.empty.title')}
            message={t('notifications.empty.message')}
            action={findMembersAction}
          />
        }
      />
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  banner: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
}));
