import AppWindow from 'lucide-react-native/icons/app-window';
import Lock from 'lucide-react-native/icons/lock';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/api/me';
import { useUpdatePrivacySettings } from '@/api/safety';
import { ChoicePicker } from '@/components/ChoicePicker';
import { SettingsRow } from '@/components/SettingsRow';
import { useAppIcon } from '@/hooks/useAppIcon';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useAppLock } from '@/stores/appLock';
import { getLifetimeOptions } from '@/utils/getLifetimeOptions';

export function PinLockRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hasPin = useAppLock(state => state.hasPin);
  return (
    <SettingsRow
      type="switch"
      icon={Lock}
      title={t('safety.pin.title')}
      subtitle={t('safety.pin.subtitle')}
      value={hasPin}
      onValueChange={() => navigation.navigate('PinSetup', { mode: hasPin ? 'disable' : 'enable' })}
    />
  );
}

export function AppIconRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { iconName } = useAppIcon();
  return (
    <SettingsRow
      icon={AppWindow}
      title={t('safety.icon.title')}
      subtitle={t(`safety.icon.names.${iconName}`)}
      onPress={() => navigation.navigate('AppIcon')}
    />
  );
}

export function MessageLifetimeRow(): ReactElement {
  const { t } = useTranslation();
  const { defaultMessageLifetimeHours } = useMe();
  const updateSettings = useUpdatePrivacySettings();
  return (
    <ChoicePicker
      icon={Timer}
      title={t('chat.lifetime.title')}
      footnote={t('safety.lifetimeFootnote')}
      options={getLifetimeOptions(t)}
      value={defaultMessageLifetimeHours}
      onChange={hours => updateSettings.mutate({ defaultMessageLifetimeHours: hours })}
    />
  );
}
