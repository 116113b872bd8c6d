import { OnboardingScreen } from '@/screens/onboarding/OnboardingScreen';
import { PendingReviewScreen } from '@/screens/onboarding/PendingReviewScreen';
import { RejectedScreen } from '@/screens/onboarding/RejectedScreen';
import { ReviewStatusObserver } from '@/screens/onboarding/ReviewStatusObserver';
import type { AreaRoutes } from '../types';

export type OnboardingParamList = {
  Onboarding: undefined;
  PendingReview: undefined;
  Rejected: undefined;
};

export const onboardingRoutes: AreaRoutes = {
  screens: {
    Onboarding: { getComponent: () => OnboardingScreen, states: ['new'] },
    PendingReview: {
      getComponent: () => PendingReviewScreen,
      states: ['pending'],
      options: { animation: 'none' },
    },
    Rejected: { getComponent: () => RejectedScreen, states: ['rejected'] },
  },
  sessionComponents: [
    { component: ReviewStatusObserver, states: ['new', 'pending', 'rejected', 'approved'] },
  ],
};
