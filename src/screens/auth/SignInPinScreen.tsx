import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useVerifyCode } from '@/api/auth';
import { useRequestPinReset } from '@/api/safety';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { confirmAction } from '@/components/confirmAction';
import { showNotice } from '@/components/notices';
import { PinPrompt, type PinHandler } from '@/components/pin/PinPrompt';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useFormat } from '@/hooks/useFormat';
import type { ScreenProps } from '@/navigation/types';
import { useServices } from '@/services/ServicesContext';
import { hasErrorCode } from '@/utils/apiError';
import { getUnbrandedErrorMessage } from '@/utils/errorMessage';

export function SignInPinScreen({ route }: ScreenProps<'SignInPin'>): ReactElement {
  const { email, code } = route.params;
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { device } = useServices();
  const verifyCode = useVerifyCode();
  const requestReset = useRequestPinReset();
  const resetAt = requestReset.data?.resetAt ?? route.params.resetAt;

  const describeError = (error: unknown): string =>
    hasErrorCode(error, 'invalid_code')
      ? t('auth.pin.codeExpired')
      : getUnbrandedErrorMessage(error);

  const submitPin: PinHandler = pin =>
    verifyCode
      .mutateAsync({ email, code, pin, deviceName: device.model })
      .then(() => null, describeError);

  async function confirmReset(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('auth.pin.resetTitle'),
      message: t('auth.pin.resetMessage'),
      confirmLabel: t('auth.pin.resetAction'),
    });
    if (isConfirmed) {
      requestReset.mutate(
        { email, code },
        { onError: error => showNotice(describeError(error), { variant: 'danger' }) },
      );
    }
  }

  const footer = resetAt ? (
    <Banner message={t('auth.pin.resetPending', { time: formatDate(resetAt, 'dateTime') })} />
  ) : (
    <Button
      variant="text"
      label={t('safety.lock.forgot')}
      isLoading={requestReset.isPending}
      onPress={confirmReset}
    />
  );

  return (
    <Screen isScrollable padding="form" header={<ScreenHeader />} footer={footer}>
      <PinPrompt
        title={t('safety.pin.enter')}
        message={t('auth.pin.message')}
        onSubmit={submitPin}
      />
    </Screen>
  );
}
