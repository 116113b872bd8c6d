import { getLegalTexts } from '@carnation/contract';
import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import Crown from 'lucide-react-native/icons/crown';
import FileText from 'lucide-react-native/icons/file-text';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Library from 'lucide-react-native/icons/library';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import MessageSquareHeart from 'lucide-react-native/icons/message-square-heart';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/api/me';
import { AccountActions } from '@/components/account/AccountActions';
import { AppText } from '@/components/AppText';
import { ChoicePicker } from '@/components/ChoicePicker';
import { LanguagePicker } from '@/components/LanguagePicker';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SettingsGroup } from '@/components/SettingsGroup';
import { SettingsRow } from '@/components/SettingsRow';
import { useLanguage } from '@/i18n/useLanguage';
import type { ScreenProps } from '@/navigation/types';
import { useServices } from '@/services/ServicesContext';
import { usePreferencesStore } from '@/stores/preferences';
import { isolateBidiText } from '@/utils/formatUserText';

const ACCOUNT_LINKS = [
  { route: 'PrivacySettings', titleKey: 'navigation.entries.PrivacySettings', icon: ShieldCheck },
  { route: 'NotificationSettings', titleKey: 'settings.notifications', icon: Bell },
  { route: 'BlockedMembers', titleKey: 'settings.blockedMembers', icon: Ban },
  { route: 'Premium', titleKey: 'navigation.entries.Premium', icon: Crown },
] as const;

const DOCUMENT_LINKS = [
  { documentId: 'rules', icon: HeartHandshake },
  { documentId: 'terms', icon: FileText },
  { documentId: 'privacy', icon: LockKeyhole },
] as const;

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const { email } = useMe();
  const { device } = useServices();
  const { theme, setTheme } = usePreferencesStore();
  const { documents } = getLegalTexts(useLanguage());
  return (
    <Screen isScrollable header={<ScreenHeader title={t('settings.title')} />}>
      <SettingsGroup
        title={t('settings.groups.account')}
        footnote={t('settings.signedInAs', { email: isolateBidiText(email) })}
      >
        {ACCOUNT_LINKS.map(({ route, titleKey, icon }) => (
          <SettingsRow
            key={route}
            icon={icon}
            title={t(titleKey)}
            subtitle={t(`settings.hints.${route}`)}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </SettingsGroup>
      <SettingsGroup title={t('settings.groups.display')}>
        <ChoicePicker
          icon={SunMoon}
          title={t('settings.theme.title')}
          options={[
            { value: 'system', label: t('settings.systemDefault') },
            { value: 'light', label: t('settings.theme.light') },
            { value: 'dark', label: t('settings.theme.dark') },
          ]}
          value={theme}
          onChange={setTheme}
        />
        <LanguagePicker />
      </SettingsGroup>
      <SettingsGroup title={t('settings.groups.about')}>
        <SettingsRow
          icon={MessageSquareHeart}
          title={t('settings.feedback.title')}
          onPress={() => navigation.navigate('Feedback')}
        />
        {DOCUMENT_LINKS.map(({ documentId, icon }) => (
          <SettingsRow
            key={documentId}
            icon={icon}
            title={documents[documentId].title}
            onPress={() => navigation.navigate('LegalDocument', { documentId })}
          />
        ))}
        <SettingsRow
          icon={Library}
          title={t('settings.licenses.title')}
          onPress={() => navigation.navigate('Licenses')}
        />
      </SettingsGroup>
      <AccountActions />
      <AppText variant="caption" isCentered>
        {t('settings.version', { version: device.appVersion })}
      </AppText>
    </Screen>
  );
}
