import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getErrorMessage } from '@/utils/errorMessage';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => unknown;
}

/** Offline, it shows the offline state instead: queries refetch by themselves on reconnect. */
export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const message = isOnline ? getErrorMessage(error) : t('common.offline.message');
  useAnnouncement(message);
  return isOnline ? (
    <EmptyState
      icon={CloudAlert}
      title={t('common.loadFailed')}
      message={message}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  ) : (
    <EmptyState icon={WifiOff} title={t('common.offline.title')} message={message} />
  );
}
