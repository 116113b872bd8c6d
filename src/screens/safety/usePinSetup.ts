import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRemovePin, useSetPin, useVerifyPin } from '@/api/safety';
import { showNotice } from '@/components/notices';
import type { PinHandler } from '@/components/pin/PinPrompt';
import { useScreenExit } from '@/navigation/useScreenExit';
import { disableAppLock, saveDevicePin } from '@/services/appLock/devicePin';
import { useServices } from '@/services/ServicesContext';
import { hasErrorCode } from '@/utils/apiError';
import { useDuressCheck } from './useDuressCheck';

export type PinSetupMode = 'enable' | 'change' | 'disable' | 'setDuress' | 'removeDuress';

interface PinSetup {
  step: 'current' | 'new' | 'repeat';
  submitPin: PinHandler;
}

export function usePinSetup(mode: PinSetupMode): PinSetup {
  const { t } = useTranslation('translation', { keyPrefix: 'safety.pin' });
  const { closeScreen } = useScreenExit();
  const services = useServices();
  const setPin = useSetPin();
  const verifyPin = useVerifyPin();
  const removePin = useRemovePin();
  const [step, setStep] = useState<PinSetup['step']>(mode === 'enable' ? 'new' : 'current');
  const [currentPin, setCurrentPin] = useState<string>();
  const [newPin, setNewPin] = useState<string>();

  function finishSetup(): null {
    showNotice(t(`results.${mode}`));
    closeScreen();
    return null;
  }

  const submitCurrentPin = useDuressCheck(async pin => {
    if (mode === 'disable') {
      await removePin.mutateAsync({ pin });
      await disableAppLock(services);
      return finishSetup();
    }
    await verifyPin.mutateAsync({ pin });
    if (mode === 'removeDuress') {
      await saveDevicePin(services, pin);
      return finishSetup();
    }
    setCurrentPin(pin);
    setStep('new');
    return null;
  });

  const submitNewPin: PinHandler = async pin => {
    if (mode === 'setDuress' && pin === currentPin) {
      return t('mustDiffer');
    }
    setNewPin(pin);
    setStep('repeat');
    return null;
  };

  const submitRepeatedPin: PinHandler = async pin => {
    if (pin !== newPin) {
      setStep('new');
      return t('mismatch');
    }
    if (mode === 'setDuress' && currentPin !== undefined) {
      await saveDevicePin(services, currentPin, pin);
      return finishSetup();
    }
    try {
      await setPin.mutateAsync({ pin, currentPin });
    } catch (error) {
      if (!hasErrorCode(error, 'invalid_pin')) {
        throw error;
      }
      // The response to an earlier request was lost, so only the server has a PIN.
      setStep('current');
      return t('alreadySet');
    }
    await saveDevicePin(services, pin);
    return finishSetup();
  };

  const handlers = { current: submitCurrentPin, new: submitNewPin, repeat: submitRepeatedPin };
  return { step, submitPin: handlers[step] };
}
