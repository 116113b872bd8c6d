import Download from 'lucide-react-native/icons/download';
import LogOut from 'lucide-react-native/icons/log-out';
import Scale from 'lucide-react-native/icons/scale';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuButton } from '@/components/MenuButton';
import { useConfirmSignOut } from '@/hooks/useConfirmSignOut';
import { useAppNavigation } from '@/navigation/useAppNavigation';

/** The account actions of the states that have no drawer and no Settings screen. */
export function AccountMenuButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirmSignOut = useConfirmSignOut();
  return (
    <MenuButton
      actions={[
        {
          label: t('onboarding.readRights'),
          icon: Scale,
          onPress: () => navigation.navigate('Rights'),
        },
        {
          label: t('settings.export.title'),
          icon: Download,
          onPress: () => navigation.navigate('DataExport'),
        },
        {
          label: t('settings.deletion.title'),
          icon: Trash,
          isDestructive: true,
          onPress: () => navigation.navigate('DeleteAccount'),
        },
        { label: t('auth.signOut'), icon: LogOut, onPress: confirmSignOut },
      ]}
    />
  );
}
