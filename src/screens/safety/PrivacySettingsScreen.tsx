import BellOff from 'lucide-react-native/icons/bell-off';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import EyeOff from 'lucide-react-native/icons/eye-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/api/me';
import { Banner } from '@/components/Banner';
import { PrivacySwitch } from '@/components/profile/PrivacySwitch';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SettingsGroup } from '@/components/SettingsGroup';
import { SettingsRow } from '@/components/SettingsRow';
import type { ScreenProps } from '@/navigation/types';
import { useAppLock } from '@/stores/appLock';
import { AccountAccessGroup } from './AccountAccessGroup';
import { AppIconRow, MessageLifetimeRow, PinLockRow } from './ProtectionRows';

export function PrivacySettingsScreen({
  navigation,
}: ScreenProps<'PrivacySettings'>): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'safety' });
  const { isProtected } = useMe();
  const hasPin = useAppLock(state => state.hasPin);
  return (
    <Screen isScrollable header={<ScreenHeader title={t('title')} />}>
      {isProtected && (
        <Banner icon={ShieldCheck} title={t('defaults.title')} message={t('defaults.active')} />
      )}
      <SettingsGroup
        title={t('groups.visibility')}
        footnote={isProtected ? undefined : t('defaults.inactive')}
      >
        <PrivacySwitch field="hideDistance" icon={MapPin} isInverted />
        <PrivacySwitch field="blurPhotos" icon={ImageOff} />
        <PrivacySwitch field="hideFollowLists" icon={Users} isInverted />
        <PrivacySwitch field="hideOnlineState" icon={CircleDot} isInverted />
        <PrivacySwitch field="invisible" icon={EyeOff} isPremiumOnly />
        <PrivacySwitch field="isPaused" icon={CirclePause} />
      </SettingsGroup>
      <SettingsGroup title={t('groups.chats')}>
        <PrivacySwitch field="shareReadReceipts" icon={CheckCheck} />
        <MessageLifetimeRow />
      </SettingsGroup>
      <SettingsGroup title={t('groups.phone')} footnote={t('appSwitcherFootnote')}>
        <PinLockRow />
        {hasPin && (
          <SettingsRow
            icon={KeyRound}
            title={t('pin.change')}
            onPress={() => navigation.navigate('PinSetup', { mode: 'change' })}
          />
        )}
        {hasPin && (
          <SettingsRow
            icon={ShieldAlert}
            title={t('duress.title')}
            onPress={() => navigation.navigate('DuressPin')}
          />
        )}
        <AppIconRow />
        <PrivacySwitch field="showNotificationPreviews" icon={BellOff} />
      </SettingsGroup>
      <AccountAccessGroup />
    </Screen>
  );
}
