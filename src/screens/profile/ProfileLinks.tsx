import Crown from 'lucide-react-native/icons/crown';
import Eye from 'lucide-react-native/icons/eye';
import Settings from 'lucide-react-native/icons/settings';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/api/me';
import { SettingsGroup } from '@/components/SettingsGroup';
import { SettingsRow } from '@/components/SettingsRow';
import { useFormat } from '@/hooks/useFormat';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export const ProfileLinks = memo((): ReactElement => {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const navigation = useAppNavigation();
  const { isPremium, premiumUntil } = useMe();
  return (
    <SettingsGroup>
      <SettingsRow
        icon={Eye}
        title={t('navigation.entries.Visitors')}
        subtitle={t('profile.links.visitors')}
        onPress={() => navigation.navigate('Visitors')}
      />
      <SettingsRow
        icon={Crown}
        title={t('navigation.entries.Premium')}
        subtitle={
          isPremium && premiumUntil
            ? t('profile.links.premiumUntil', { date: formatDate(premiumUntil) })
            : t('profile.links.premiumOffer')
        }
        onPress={() => navigation.navigate('Premium')}
      />
      <SettingsRow
        icon={Settings}
        title={t('navigation.entries.Settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </SettingsGroup>
  );
});
