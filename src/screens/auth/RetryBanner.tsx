import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { hasErrorCode } from '@/utils/apiError';
import { getErrorMessage } from '@/utils/errorMessage';

interface RetryBannerProps {
  error: Error | null;
  onRetry: () => unknown;
}

export function RetryBanner({ error, onRetry }: RetryBannerProps): ReactElement | null {
  const { t } = useTranslation();
  if (error === null) {
    return null;
  }
  const isRetryable = !hasErrorCode(error, 'rate_limited', 'account_banned');
  return (
    <Banner
      variant="danger"
      message={getErrorMessage(error)}
      action={isRetryable ? { label: t('common.retry'), onPress: onRetry } : undefined}
    />
  );
}
