import KeyRound from 'lucide-react-native/icons/key-round';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform, StatusBar } from 'react-native';
import { useSignOut } from '@/api/auth';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { PinPrompt } from '@/components/pin/PinPrompt';
import { Screen } from '@/components/Screen';
import { useTheme } from '@/theme';
import { getPinDelayMessage } from '@/utils/errorMessage';
import { useRemainingDelaySeconds } from './useRemainingDelaySeconds';
import { useUnlock } from './useUnlock';

/** Keeps the keyboard and Android's back button from reaching the hidden screens. */
function captureInput(): (() => void) | undefined {
  Keyboard.dismiss();
  if (Platform.OS !== 'android') {
    return undefined;
  }
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    BackHandler.exitApp();
    return true;
  });
  return () => subscription.remove();
}

/** Names neither the app nor the member. */
export function LockScreen(): ReactElement {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const signOut = useSignOut();
  const unlock = useUnlock();
  const remainingSeconds = useRemainingDelaySeconds();
  const [isPinForgotten, setIsPinForgotten] = useState(false);

  useEffect(captureInput, []);

  const footer = isPinForgotten ? (
    <>
      <Button label={t('auth.signOut')} onPress={signOut} />
      <Button variant="text" label={t('common.cancel')} onPress={() => setIsPinForgotten(false)} />
    </>
  ) : (
    <Button
      variant="text"
      label={t('safety.lock.forgot')}
      onPress={() => setIsPinForgotten(true)}
    />
  );

  return (
    <Screen isScrollable padding="form" footer={footer}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {isPinForgotten ? (
        <EmptyState
          icon={KeyRound}
          title={t('safety.lock.forgot')}
          message={t('safety.lock.forgotMessage')}
        />
      ) : (
        <PinPrompt
          title={t('safety.pin.enter')}
          disabledReason={remainingSeconds > 0 ? getPinDelayMessage(remainingSeconds) : undefined}
          onSubmit={unlock}
        />
      )}
    </Screen>
  );
}
