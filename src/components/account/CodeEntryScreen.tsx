import { SIGN_IN_CODE_LENGTH } from '@carnation/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { CodeField } from '@/components/CodeField';
import { ResendCodeButton } from '@/components/ResendCodeButton';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { TwoToneTitle } from '@/components/TwoToneTitle';
import { hasErrorCode } from '@/utils/apiError';
import { getErrorMessage } from '@/utils/errorMessage';
import { RetryBanner } from './RetryBanner';

interface CodeEntryScreenProps {
  email: string;
  label: string;
  /** The state of the mutation that `onSubmit` starts. */
  verification: { error: Error | null; isPending: boolean; reset: () => void };
  onSubmit: (code: string) => void;
  onResend: () => Promise<unknown>;
  onBack?: () => void;
}

export function CodeEntryScreen({
  email,
  label,
  verification,
  onSubmit,
  onResend,
  onBack,
}: CodeEntryScreenProps): ReactElement {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const isCodeInvalid = hasErrorCode(verification.error, 'invalid_code');
  const [messageStart, messageEnd] = t('auth.code.message').split('<email/>');

  const changeCode = (nextCode: string): void => {
    if (verification.isPending || nextCode === code) {
      return;
    }
    setCode(nextCode);
    verification.reset();
    if (nextCode.length === SIGN_IN_CODE_LENGTH) {
      onSubmit(nextCode);
    }
  };

  const resendCode = async (): Promise<void> => {
    await onResend();
    changeCode('');
  };

  return (
    <Screen
      isScrollable
      padding="form"
      header={<ScreenHeader onBack={onBack} />}
      footer={
        <Button
          label={t('common.continue')}
          isDisabled={code.length < SIGN_IN_CODE_LENGTH || isCodeInvalid}
          isLoading={verification.isPending}
          onPress={() => onSubmit(code)}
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
        label={label}
        value={code}
        onChange={changeCode}
        error={isCodeInvalid ? getErrorMessage(verification.error) : undefined}
      />
      {!isCodeInvalid && <RetryBanner error={verification.error} onRetry={() => onSubmit(code)} />}
      <ResendCodeButton onResend={resendCode} />
    </Screen>
  );
}
