import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsRow } from '@/components/SettingsRow';
import { useConfirmSignOut } from '@/hooks/useConfirmSignOut';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const confirmSignOut = useConfirmSignOut();
  return (
    <SettingsRow type="action" icon={LogOut} title={t('auth.signOut')} onPress={confirmSignOut} />
  );
}
