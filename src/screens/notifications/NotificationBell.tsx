import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnreadNotificationCount } from '@/api/notifications';
import { IconButton } from '@/components/IconButton';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function NotificationBell(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const unreadCount = useUnreadNotificationCount();
  return (
    <IconButton
      icon={Bell}
      label={t('notifications.title')}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
