import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Banner } from '@/components/Banner';
import { useServices } from '@/services/ServicesContext';
import { dismissPermissionBanner, useNotificationPermission } from './useNotificationPermission';

interface PermissionBannerProps {
  isDismissible?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function PermissionBanner({
  isDismissible,
  style,
}: PermissionBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const { notificationTray, storage } = useServices();
  const { isDenied, isBannerDismissed } = useNotificationPermission();
  if (!isDenied || (isDismissible && isBannerDismissed)) {
    return null;
  }
  return (
    <Banner
      variant="warning"
      icon={BellOff}
      title={t('notifications.permission.title')}
      message={t('notifications.permission.message')}
      action={{
        label: t('notifications.permission.action'),
        onPress: notificationTray.openSystemSettings,
      }}
      onDismiss={isDismissible ? () => dismissPermissionBanner(storage) : undefined}
      style={style}
    />
  );
}
