import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequestCode, useVerifyCode } from '@/api/auth';
import { CodeEntryScreen } from '@/components/account/CodeEntryScreen';
import { getActiveLanguage } from '@/i18n';
import type { ScreenProps } from '@/navigation/types';
import { useServices } from '@/services/ServicesContext';

export function SignInCodeScreen({ route, navigation }: ScreenProps<'SignInCode'>): ReactElement {
  const { email } = route.params;
  const { t } = useTranslation();
  const { device } = useServices();
  const requestCode = useRequestCode();
  const verifyCode = useVerifyCode();

  function submitCode(code: string): void {
    verifyCode.mutate(
      { email, code, deviceName: device.model },
      {
        onError(error) {
          if (error.code === 'pin_required') {
            const resetAt = error.details.resetAt?.toString();
            navigation.replace('SignInPin', { email, code, resetAt });
          }
        },
      },
    );
  }

  return (
    <CodeEntryScreen
      email={email}
      label={t('auth.code.label')}
      verification={verifyCode}
      onSubmit={submitCode}
      onResend={() => requestCode.mutateAsync({ email, language: getActiveLanguage() })}
    />
  );
}
