import type { AreaRoutes } from '../types';

export type ChallengeParamList = {
  Challenge: undefined;
};

export const challengeRoutes: AreaRoutes = {
  screens: {},
};
