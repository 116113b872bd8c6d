import Download from 'lucide-react-native/icons/download';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import LogOut from 'lucide-react-native/icons/log-out';
import Scale from 'lucide-react-native/icons/scale';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu } from '@/components/ActionMenu';
import { IconButton } from '@/components/IconButton';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useConfirmSignOut } from './useConfirmSignOut';

/** The account actions of the states that have no drawer and no Settings screen. */
export function AccountMenuButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirmSignOut = useConfirmSignOut();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon={Ellipsis} label={t('common.moreOptions')} onPress={() => setIsOpen(true)} />
      <ActionMenu
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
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
    </>
  );
}
