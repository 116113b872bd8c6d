import { useCallback, useEffect, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { refreshMe } from '@/api/me';
import { useSubmitOnboarding } from '@/api/profile';
import { hideNotice, showErrorNotice, showNotice } from '@/components/notices';
import { useZodForm } from '@/hooks/useZodForm';
import { i18n } from '@/i18n';
import type { ApiError } from '@/utils/apiError';
import { getErrorMessage } from '@/utils/errorMessage';
import {
  FIELDS_BY_STEP,
  onboardingSchema,
  STEP_NAMES,
  type OnboardingValues,
  type StepName,
} from './onboardingSchema';
import { useFacePhoto, type FacePhoto } from './useFacePhoto';

interface Onboarding {
  form: UseFormReturn<OnboardingValues>;
  facePhoto: FacePhoto;
  stepName: StepName;
  /** Validates the step, then opens the next one or, after the last, submits the profile. */
  completeStep(): Promise<void>;
  openPreviousStep(): void;
}

function getAdjacentStep(stepName: StepName, offset: 1 | -1): StepName | undefined {
  return STEP_NAMES[STEP_NAMES.indexOf(stepName) + offset];
}

/** On a small screen the error beside a consent checkbox can be scrolled out of view. */
function showConsentNotice(): void {
  showNotice(i18n.t('onboarding.consent.missing'), { variant: 'warning' });
}

export function useOnboarding(): Onboarding {
  const [stepName, setStepName] = useState<StepName>('name');
  const facePhoto = useFacePhoto();
  const submitOnboarding = useSubmitOnboarding();
  const form = useZodForm(onboardingSchema, {
    displayName: '',
    birthDate: '',
    homeCityId: '',
    hasAcceptedTerms: false,
    hasConsentedToProcessing: false,
  });
  const { watch, getFieldState, trigger } = form;

  // react-hook-form revalidates on change only after a submission, and a step is not one.
  useEffect(
    () =>
      watch((_values, { name }) => {
        if (name && getFieldState(name).invalid) {
          void trigger(name);
        }
      }).unsubscribe,
    [watch, getFieldState, trigger],
  );

  async function handleSubmitError(error: ApiError): Promise<void> {
    if (error.code === 'conflict') {
      // An earlier attempt created the profile, and its response was lost.
      return refreshMe();
    }
    for (const invalidStep of STEP_NAMES) {
      const fieldName = FIELDS_BY_STEP[invalidStep].find(name => name in error.details);
      if (fieldName) {
        form.setError(fieldName, { message: getErrorMessage(error) });
        return setStepName(invalidStep);
      }
    }
    return showErrorNotice(error);
  }

  const submitProfile = form.handleSubmit(async values => {
    hideNotice();
    const photoUrl = facePhoto.status === 'oneFace' && (await facePhoto.uploadPhoto());
    if (photoUrl) {
      await submitOnboarding
        .mutateAsync({ ...values, photoUrl, hasConsented: true })
        .catch(handleSubmitError);
    } else {
      setStepName('photo');
    }
  }, showConsentNotice);

  async function completeStep(): Promise<void> {
    const nextStep = getAdjacentStep(stepName, 1);
    if (nextStep === undefined) {
      await submitProfile();
    } else if (await trigger(FIELDS_BY_STEP[stepName])) {
      setStepName(nextStep);
    }
  }

  const openPreviousStep = useCallback(
    () => setStepName(current => getAdjacentStep(current, -1) ?? current),
    [],
  );

  return { form, facePhoto, stepName, completeStep, openPreviousStep };
}
