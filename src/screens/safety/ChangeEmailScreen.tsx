import { emailSchema } from '@carnation/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useMe } from '@/api/me';
import { useConfirmEmailChange, useRequestEmailChange } from '@/api/safety';
import { CodeEntryScreen } from '@/components/account/CodeEntryScreen';
import { EMAIL_INPUT_PROPS } from '@/components/account/emailInputProps';
import { RetryBanner } from '@/components/account/RetryBanner';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormTextField';
import { showNotice } from '@/components/notices';
import { PinPrompt } from '@/components/pin/PinPrompt';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useZodForm } from '@/hooks/useZodForm';
import { useScreenExit } from '@/navigation/useScreenExit';
import { hasErrorCode } from '@/utils/apiError';
import { useDuressCheck } from './useDuressCheck';

interface EmailChangeState {
  step: 'email' | 'pin' | 'code';
  email: string;
  pin?: string;
}

export function ChangeEmailScreen(): ReactElement {
  const { t } = useTranslation();
  const { closeScreen } = useScreenExit();
  const currentEmail = useMe().email;
  const requestChange = useRequestEmailChange();
  const confirmChange = useConfirmEmailChange();
  const [{ step, ...request }, setState] = useState<EmailChangeState>({ step: 'email', email: '' });
  const newEmailSchema = emailSchema.refine(email => email !== currentEmail, {
    params: { rule: 'unchangedEmail' },
  });
  const form = useZodForm(z.object({ email: newEmailSchema }), { email: '' });

  function returnToEmailStep(): void {
    requestChange.reset();
    confirmChange.reset();
    setState({ step: 'email', email: '' });
  }
  useHardwareBack(step === 'email' ? null : returnToEmailStep);

  const submitEmail = useSingleFlight(
    form.handleSubmit(({ email }) =>
      requestChange.mutateAsync(
        { email },
        {
          onSuccess: () => setState({ step: 'code', email }),
          onError: error => hasErrorCode(error, 'pin_required') && setState({ step: 'pin', email }),
        },
      ),
    ),
  );

  const submitPin = useDuressCheck(async pin => {
    await requestChange.mutateAsync({ ...request, pin });
    setState({ step: 'code', ...request, pin });
    return null;
  });

  function finishChange(): void {
    showNotice(t('safety.email.changed'));
    closeScreen();
  }

  if (step === 'code') {
    return (
      <CodeEntryScreen
        email={request.email}
        label={t('safety.email.codeLabel')}
        verification={confirmChange}
        onSubmit={code =>
          confirmChange.mutate({ email: request.email, code }, { onSuccess: finishChange })
        }
        onResend={() => requestChange.mutateAsync(request)}
        onBack={returnToEmailStep}
      />
    );
  }
  if (step === 'pin') {
    return (
      <Screen
        isScrollable
        padding="form"
        header={<ScreenHeader title={t('safety.email.title')} onBack={returnToEmailStep} />}
      >
        <PinPrompt title={t('safety.pin.enter')} onSubmit={submitPin} />
      </Screen>
    );
  }
  return (
    <Screen
      isScrollable
      padding="form"
      header={<ScreenHeader title={t('safety.email.title')} />}
      footer={
        <Button
          label={t('auth.email.submit')}
          isLoading={requestChange.isPending}
          onPress={submitEmail}
        />
      }
    >
      <AppText>{t('safety.email.message', { email: currentEmail })}</AppText>
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={form.control}
        name="email"
        label={t('safety.email.label')}
        hint={t('safety.email.hint')}
        onSubmitEditing={() => submitEmail()}
      />
      <RetryBanner error={requestChange.error} onRetry={submitEmail} />
    </Screen>
  );
}
