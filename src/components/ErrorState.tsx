import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import EyeOff from 'lucide-react-native/icons/eye-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsOnline } from '@/hooks/useIsOnline';
import { hasErrorCode } from '@/utils/apiError';
import { getErrorMessage } from '@/utils/errorMessage';
import { EmptyState } from './EmptyState';

const ICONS = { offline: WifiOff, unavailable: EyeOff };

interface ErrorStateProps {
  error: unknown;
  onRetry: () => unknown;
}

/** Offers a retry, except offline, where queries refetch on reconnect, and after a 404. */
export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const cause = isOnline ? hasErrorCode(error, 'not_found') && 'unavailable' : 'offline';
  const message = cause ? t(`common.${cause}.message`) : getErrorMessage(error);
  useAnnouncement(message);
  return cause ? (
    <EmptyState icon={ICONS[cause]} title={t(`common.${cause}.title`)} message={message} />
  ) : (
    <EmptyState
      icon={CloudAlert}
      title={t('common.loadFailed')}
      message={message}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
