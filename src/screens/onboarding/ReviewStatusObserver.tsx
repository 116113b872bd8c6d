import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/api/me';
import { showNotice } from '@/components/notices';
import { openRoute } from '@/navigation/navigationRef';

/** Opens the pending screen after a submission, and shows a notice when the approval arrives. */
export function ReviewStatusObserver(): null {
  const { t } = useTranslation();
  const { status } = useMe();
  const previousStatus = useRef(status);

  useEffect(() => {
    if (status === previousStatus.current) {
      return;
    }
    previousStatus.current = status;
    if (status === 'pending') {
      openRoute('PendingReview');
    } else if (status === 'approved') {
      showNotice(t('onboarding.approved.message'), { title: t('onboarding.approved.title') });
    }
  }, [status, t]);

  return null;
}
