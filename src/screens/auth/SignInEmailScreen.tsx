import { endpoints } from '@carnation/contract';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequestCode } from '@/api/auth';
import { EMAIL_INPUT_PROPS } from '@/components/account/emailInputProps';
import { RetryBanner } from '@/components/account/RetryBanner';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormTextField';
import { LanguagePicker } from '@/components/LanguagePicker';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { TwoToneTitle } from '@/components/TwoToneTitle';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useZodForm } from '@/hooks/useZodForm';
import { getActiveLanguage } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useIsSignInNeutral } from './useIsSignInNeutral';

export function SignInEmailScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isNeutral = useIsSignInNeutral();
  const requestCode = useRequestCode();
  const form = useZodForm(endpoints.requestCode.body, { email: '' });

  const submitEmail = useSingleFlight(
    form.handleSubmit(({ email }) =>
      requestCode.mutateAsync(
        { email, language: getActiveLanguage() },
        { onSuccess: () => navigation.navigate('SignInCode', { email }) },
      ),
    ),
  );

  return (
    <Screen
      isScrollable
      padding={isNeutral ? 'regular' : 'form'}
      header={
        isNeutral ? (
          <ScreenHeader
            variant="large"
            title={t('auth.email.neutralTitle')}
            actions={<LanguagePicker buttonTone="secondary" />}
          />
        ) : (
          <ScreenHeader />
        )
      }
      footer={
        <Button
          label={t('auth.email.submit')}
          isLoading={requestCode.isPending}
          onPress={submitEmail}
        />
      }
    >
      {!isNeutral && <TwoToneTitle>{t('auth.email.title')}</TwoToneTitle>}
      <AppText>{t(isNeutral ? 'auth.email.neutralMessage' : 'auth.email.message')}</AppText>
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={form.control}
        name="email"
        label={t('auth.email.label')}
        placeholder={t('auth.email.placeholder')}
        onSubmitEditing={() => submitEmail()}
      />
      <RetryBanner error={requestCode.error} onRetry={submitEmail} />
      {!isNeutral && <Banner icon={Lock} message={t('auth.email.privacy')} />}
    </Screen>
  );
}
