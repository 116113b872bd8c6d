import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/api/me';
import { showNotice } from '@/components/notices';

/** Returns a function that runs `action` for an approved member and explains the review to others. */
export function useRequireApproval(): <Result>(action: () => Result) => Result | undefined {
  const { t } = useTranslation();
  const isApproved = useMe().status === 'approved';
  return useCallback(
    action => {
      if (isApproved) {
        return action();
      }
      showNotice(t('errors.codes.profile_under_review'), { variant: 'warning' });
      return undefined;
    },
    [isApproved, t],
  );
}
