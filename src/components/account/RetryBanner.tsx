import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { hasErrorCode } from '@/utils/apiError';
import { getUnbrandedErrorMessage } from '@/utils/errorMessage';

interface RetryBannerProps {
  error: Error | null;
  onRetry: () => unknown;
}

export function RetryBanner({ error, onRetry }: RetryBannerProps): ReactElement | null {
  const { t } = useTranslation();
  // `pin_required` leads to the next step and is not a failure.
  if (error === null || hasErrorCode(error, 'pin_required')) {
    return null;
  }
  const isRetryable = !hasErrorCode(error, 'rate_limited', 'account_banned', 'email_unavailable');
  return (
    <Banner
      variant="danger"
      message={getUnbrandedErrorMessage(error)}
      action={isRetryable ? { label: t('common.retry'), onPress: onRetry } : undefined}
    />
  );
}
