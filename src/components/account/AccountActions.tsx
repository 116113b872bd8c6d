import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsGroup } from '@/components/SettingsGroup';
import { SettingsRow } from '@/components/SettingsRow';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { SignOutRow } from './SignOutRow';

/** The actions that every account state has. */
export function AccountActions(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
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
        <SignOutRow />
      </SettingsGroup>
    </>
  );
}
