import { SIGN_IN_CODE_LENGTH } from '@carnation/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequestCode, useVerifyCode } from '@/api/auth';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { CodeField } from '@/components/CodeField';
import { ResendCodeButton } from '@/components/ResendCodeButton';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { TwoToneTitle } from '@/components/TwoToneTitle';
import { getActiveLanguage } from '@/i18n';
import type { ScreenProps } from '@/navigation/types';
import { useServices } from '@/services/ServicesContext';
import { hasErrorCode } from '@/utils/apiError';
import { getErrorMessage } from '@/utils/errorMessage';
import { RetryBanner } from './RetryBanner';

export function SignInCodeScreen({ route }: ScreenProps<'SignInCode'>): ReactElement {
  const { email } = route.params;
  const { t } = useTranslation();
  const { device } = useServices();
  const requestCode = useRequestCode();
  const verifyCode = useVerifyCode();
  const [code, setCode] = useState('');
  const isCodeInvalid = hasErrorCode(verifyCode.error, 'invalid_code');
  const [messageStart, messageEnd] = t('auth.code.message').split('<email/>');

  const submitCode = (submittedCode: string): void =>
    verifyCode.mutate({ email, code: submittedCode, deviceName: device.model });

  const changeCode = (nextCode: string): void => {
    if (verifyCode.isPending || nextCode === code) {
      return;
    }
    setCode(nextCode);
    verifyCode.reset();
    if (nextCode.length === SIGN_IN_CODE_LENGTH) {
      submitCode(nextCode);
    }
  };

  const resendCode = async (): Promise<void> => {
    await requestCode.mutateAsync({ email, language: getActiveLanguage() });
    changeCode('');
  };

  return (
    <Screen
      isScrollable
      padding="form"
      header={<ScreenHeader />}
      footer={
        <Button
          label={t('common.continue')}
          isDisabled={code.length < SIGN_IN_CODE_LENGTH || isCodeInvalid}
          isLoading={verifyCode.isPending}
          onPress={() => submitCode(code)}
        />
      }
    >
      <TwoToneTitle>{t('auth.code.title')}</TwoToneTitle>
      <AppText>
        {messageStart}
        <AppText variant="bodyStrong">{email}</AppText>
        {messageEnd}
      </AppText>
      <CodeField
        label={t('auth.code.label')}
        value={code}
        onChange={changeCode}
        error={isCodeInvalid ? getErrorMessage(verifyCode.error) : undefined}
      />
      {!isCodeInvalid && <RetryBanner error={verifyCode.error} onRetry={() => submitCode(code)} />}
      <ResendCodeButton onResend={resendCode} />
    </Screen>
  );
}
