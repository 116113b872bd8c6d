import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { TwoToneTitle } from '@/components/TwoToneTitle';
import type { ScreenProps } from '@/navigation/types';

/** Identical whether or not a duress PIN is set. */
export function DuressPinScreen({ navigation }: ScreenProps<'DuressPin'>): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'safety.duress' });
  const footer = (
    <>
      <Button
        label={t('set')}
        onPress={() => navigation.replace('PinSetup', { mode: 'setDuress' })}
      />
      <Button
        variant="text"
        label={t('remove')}
        onPress={() => navigation.replace('PinSetup', { mode: 'removeDuress' })}
      />
    </>
  );
  return (
    <Screen
      isScrollable
      padding="form"
      header={<ScreenHeader title={t('title')} />}
      footer={footer}
    >
      <IconTile icon={ShieldAlert} size={56} />
      <TwoToneTitle>{t('heading')}</TwoToneTitle>
      <AppText>{t('effect')}</AppText>
      <AppText>{t('scope')}</AppText>
      <Banner variant="warning" message={t('warning')} />
    </Screen>
  );
}
