import Lock from 'lucide-react-native/icons/lock';
import { useEffect, useRef, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import {
  BirthDateField,
  DisplayNameField,
  HomeCityField,
} from '@/components/profile/ProfileFields';
import { ProgressBar } from '@/components/ProgressBar';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { TwoToneTitle } from '@/components/TwoToneTitle';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useConfirmSignOut } from '@/hooks/useConfirmSignOut';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { AccountMenuButton } from './AccountMenuButton';
import { ConsentStep } from './ConsentStep';
import { FacePhotoButton } from './FacePhotoButton';
import { FacePhotoField } from './FacePhotoField';
import { IdentityStep } from './IdentityStep';
import { STEP_NAMES, type StepName } from './onboardingSchema';
import { useOnboarding } from './useOnboarding';

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const confirmSignOut = useConfirmSignOut();
  const { form, facePhoto, stepName, completeStep, openPreviousStep } = useOnboarding();
  const stepNumber = STEP_NAMES.indexOf(stepName) + 1;
  const progressLabel = t('onboarding.progress', { stepNumber, stepCount: STEP_NAMES.length });
  const goBack = stepNumber === 1 ? null : openPreviousStep;
  const progress = stepNumber / STEP_NAMES.length;
  const previousProgress = useRef(0);
  useEffect(() => {
    previousProgress.current = progress;
  }, [progress]);
  useHardwareBack(goBack);
  useAnnouncement(progressLabel);

  const steps: Record<StepName, ReactElement> = {
    name: <DisplayNameField autoFocus enterKeyHint="next" onSubmitEditing={completeStep} />,
    birthDate: <BirthDateField />,
    identity: <IdentityStep />,
    city: <HomeCityField hint={t('onboarding.city.hint')} />,
    photo: <FacePhotoField facePhoto={facePhoto} />,
    consent: <ConsentStep />,
  };
  const buttonProps = {
    label: stepName === 'consent' ? t('onboarding.submit') : t('common.continue'),
    isLoading: form.formState.isSubmitting,
    onPress: completeStep,
  };

  return (
    <FormProvider {...form}>
      {/* The key resets the scroll position for each step. */}
      <Screen
        key={stepName}
        isScrollable
        padding="form"
        header={
          <ScreenHeader
            onBack={goBack ?? confirmSignOut}
            actions={
              <>
                <AppText variant="caption">{progressLabel}</AppText>
                <AccountMenuButton />
              </>
            }
          />
        }
        footer={
          stepName === 'photo' ? (
            <FacePhotoButton facePhoto={facePhoto} {...buttonProps} />
          ) : (
            <Button {...buttonProps} />
          )
        }
      >
        <ProgressBar
          progress={progress}
          initialProgress={previousProgress.current}
          label={progressLabel}
        />
        <TwoToneTitle>{t(`onboarding.${stepName}.title`)}</TwoToneTitle>
        <AppText>{t(`onboarding.${stepName}.message`)}</AppText>
        {steps[stepName]}
        {stepName === 'city' && <Banner icon={Lock} message={t('onboarding.city.privacy')} />}
      </Screen>
    </FormProvider>
  );
}
