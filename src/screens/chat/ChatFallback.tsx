import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/api/me';
import { EmptyState } from '@/components/EmptyState';
import { Skeleton } from '@/components/Skeleton';

/** Shown while there is no chat client. */
export function ChatFallback(): ReactElement {
  const { t } = useTranslation();
  return useMe().status === 'approved' ? (
    <Skeleton variant="rows" />
  ) : (
    <EmptyState
      icon={Hourglass}
      title={t('chat.underReview.title')}
      message={t('chat.underReview.message')}
    />
  );
}
