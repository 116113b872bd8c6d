import { cityIdSchema, displayNameSchema, identitySchema } from '@carnation/contract';
import { z } from 'zod';
import { birthDateSchema } from '@/components/profile/birthDateSchema';

const consentSchema = z.boolean().refine(Boolean, { params: { rule: 'consentRequired' } });

export const onboardingSchema = z.object({
  displayName: displayNameSchema,
  birthDate: birthDateSchema,
  identity: identitySchema,
  homeCityId: cityIdSchema,
  hasAcceptedTerms: consentSchema,
  hasConsentedToProcessing: consentSchema,
});
export type OnboardingValues = z.infer<typeof onboardingSchema>;

export const STEP_NAMES = ['name', 'birthDate', 'identity', 'city', 'photo', 'consent'] as const;
export type StepName = (typeof STEP_NAMES)[number];

export const FIELDS_BY_STEP: Record<StepName, (keyof OnboardingValues)[]> = {
  name: ['displayName'],
  birthDate: ['birthDate'],
  identity: ['identity'],
  city: ['homeCityId'],
  photo: [],
  consent: ['hasAcceptedTerms', 'hasConsentedToProcessing'],
};
