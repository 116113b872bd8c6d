import { useTranslation } from 'react-i18next';
import { useSignOut } from '@/api/auth';
import { useMe } from '@/api/me';
import { confirmAction } from '@/components/confirmAction';

export function useConfirmSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const hasProfile = useMe().status !== 'new';
  return async () => {
    const isConfirmed = await confirmAction({
      title: t('onboarding.signOut.title'),
      message: hasProfile ? t('onboarding.signOut.message') : t('onboarding.signOut.draftMessage'),
      confirmLabel: t('auth.signOut'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await signOut();
    }
  };
}
