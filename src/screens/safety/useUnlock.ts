import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { cancelPinReset } from '@/api/safety';
import { signOut } from '@/api/session';
import { showNotice } from '@/components/notices';
import type { PinHandler } from '@/components/pin/PinPrompt';
import { openRoute } from '@/navigation/navigationRef';
import { checkDevicePin } from '@/services/appLock/devicePin';
import { useServices } from '@/services/ServicesContext';
import { useAppLock } from '@/stores/appLock';

export function useUnlock(): PinHandler {
  const { t } = useTranslation();
  const services = useServices();

  async function reportCancelledReset(pin: string): Promise<void> {
    // After a failure, such as being offline, the next unlock tries again.
    if (await cancelPinReset(pin).catch(() => false)) {
      showNotice(t('safety.lock.resetCancelled'), {
        variant: 'warning',
        action: { label: t('safety.email.title'), onPress: () => openRoute('ChangeEmail') },
      });
    }
  }

  return async pin => {
    switch (await checkDevicePin(services, pin)) {
      case 'correct':
        // The app can enter the background while the PIN is being checked.
        useAppLock.setState({ isLocked: AppState.currentState === 'background' });
        void reportCancelledReset(pin);
        return null;
      case 'duress':
        await signOut(services);
        return null;
      default:
        return t('errors.codes.invalid_pin');
    }
  };
}
