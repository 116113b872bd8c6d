import { endpoints } from '@carnation/contract';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequestCode } from '@/api/auth';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormTextField';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { TwoToneTitle } from '@/components/TwoToneTitle';
import { useZodForm } from '@/hooks/useZodForm';
import { getActiveLanguage } from '@/i18n';
import type { ScreenProps } from '@/navigation/types';
import { RetryBanner } from './RetryBanner';

export function SignInEmailScreen({ navigation }: ScreenProps<'SignInEmail'>): ReactElement {
  const { t } = useTranslation();
  const requestCode = useRequestCode();
  const form = useZodForm(endpoints.requestCode.body, { email: '', language: getActiveLanguage() });

  const submitEmail = form.handleSubmit(input => {
    if (!requestCode.isPending) {
      requestCode.mutate(input, {
        onSuccess: () => navigation.navigate('SignInCode', { email: input.email }),
      });
    }
  });

  return (
    <Screen
      isScrollable
      padding="form"
      header={<ScreenHeader />}
      footer={
        <Button
          label={t('auth.email.submit')}
          isLoading={requestCode.isPending}
          onPress={submitEmail}
        />
      }
    >
      <TwoToneTitle>{t('auth.email.title')}</TwoToneTitle>
      <AppText>{t('auth.email.message')}</AppText>
      <FormTextField
        control={form.control}
        name="email"
        label={t('auth.email.label')}
        placeholder={t('auth.email.placeholder')}
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        autoFocus
        inputMode="email"
        enterKeyHint="send"
        onSubmitEditing={() => submitEmail()}
      />
      <RetryBanner error={requestCode.error} onRetry={submitEmail} />
      <Banner icon={Lock} message={t('auth.email.privacy')} />
    </Screen>
  );
}
