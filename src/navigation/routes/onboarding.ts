import type { AreaRoutes } from '../types';

export type OnboardingParamList = {
  Onboarding: undefined;
  Rejected: undefined;
};

export const onboardingRoutes: AreaRoutes = {
  screens: {},
};
