import Download from 'lucide-react-native/icons/download';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsGroup } from '@/components/SettingsGroup';
import { SettingsRow } from '@/components/SettingsRow';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useConfirmSignOut } from '../onboarding/useConfirmSignOut';

/** The actions that every account state has. */
export function AccountActions(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirmSignOut = useConfirmSignOut();
  return (
    <>
      <SettingsGroup title={t('settings.groups.data')}>
        <SettingsRow
          icon={Download}
          title={t('settings.export.title')}
          onPress={() => navigation.navigate('DataExport')}
        />
        <SettingsRow
          type="destructive"
          icon={Trash}
          title={t('settings.deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </SettingsGroup>
      <SettingsGroup>
        <SettingsRow
          type="action"
          icon={LogOut}
          title={t('auth.signOut')}
          onPress={confirmSignOut}
        />
      </SettingsGroup>
    </>
  );
}
