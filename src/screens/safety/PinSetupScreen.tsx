import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PinPrompt } from '@/components/pin/PinPrompt';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useScreenshotBlocking } from '@/hooks/useScreenshotBlocking';
import type { ScreenProps } from '@/navigation/types';
import { usePinSetup } from './usePinSetup';

export function PinSetupScreen({ route }: ScreenProps<'PinSetup'>): ReactElement {
  const { mode } = route.params;
  const { t } = useTranslation('translation', { keyPrefix: 'safety' });
  const { step, submitPin } = usePinSetup(mode);
  const subject = mode === 'setDuress' || mode === 'removeDuress' ? 'duress' : 'pin';
  useScreenshotBlocking();

  const texts = {
    current: {
      title: t('pin.enterCurrent'),
      message: mode === 'disable' ? t('pin.disableMessage') : undefined,
    },
    new: { title: t(`${subject}.choose`), message: t(`${subject}.chooseMessage`) },
    repeat: { title: t('pin.repeat'), message: t(`${subject}.repeatMessage`) },
  };

  return (
    <Screen isScrollable padding="form" header={<ScreenHeader title={t(`${subject}.title`)} />}>
      <PinPrompt {...texts[step]} onSubmit={submitPin} />
    </Screen>
  );
}
