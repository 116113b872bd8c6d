import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SettingsGroup } from '@/components/SettingsGroup';
import { TwoToneTitle } from '@/components/TwoToneTitle';
import type { ScreenProps } from '@/navigation/types';
import { AppIconRow, MessageLifetimeRow, PinLockRow } from './ProtectionRows';

/** Offered by the arrival warning, which also follows onboarding in a high-risk country. */
export function PhoneProtectionScreen({
  navigation,
}: ScreenProps<'PhoneProtection'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      isScrollable
      header={<ScreenHeader />}
      footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}
    >
      <IconTile icon={ShieldCheck} size={56} />
      <TwoToneTitle>{t('safety.offer.heading')}</TwoToneTitle>
      <AppText>{t('safety.offer.message')}</AppText>
      <SettingsGroup footnote={t('safety.offer.footnote')}>
        <PinLockRow />
        <MessageLifetimeRow />
        <AppIconRow />
      </SettingsGroup>
    </Screen>
  );
}
