import Ban from 'lucide-react-native/icons/ban';
import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/api/me';
import { useDeviceSessions } from '@/api/safety';
import { SettingsGroup } from '@/components/SettingsGroup';
import { SettingsRow } from '@/components/SettingsRow';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function AccountAccessGroup(): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'safety' });
  const navigation = useAppNavigation();
  const { email } = useMe();
  const { data, hasNextPage } = useDeviceSessions();

  function describeDevices(): string {
    if (!data || hasNextPage) {
      return t('devices.subtitle');
    }
    const count = data.pages.flatMap(page => page.items).length - 1;
    return count > 0 ? t('devices.summary', { count }) : t('devices.onlyCurrent');
  }

  return (
    <SettingsGroup title={t('groups.account')}>
      <SettingsRow
        icon={Ban}
        title={t('blocked.title')}
        subtitle={t('blocked.subtitle')}
        onPress={() => navigation.navigate('BlockedMembers')}
      />
      <SettingsRow
        icon={Smartphone}
        title={t('devices.title')}
        subtitle={describeDevices()}
        onPress={() => navigation.navigate('Devices')}
      />
      <SettingsRow
        icon={Mail}
        title={t('email.title')}
        subtitle={email}
        onPress={() => navigation.navigate('ChangeEmail')}
      />
    </SettingsGroup>
  );
}
