import type { Challenge } from '@carnation/contract';
import { ChallengeScreen } from '@/screens/challenge/ChallengeScreen';
import { ChallengeFormScreen } from '@/screens/challenge/editor/ChallengeFormScreen';
import { ChallengeScheduleScreen } from '@/screens/challenge/editor/ChallengeScheduleScreen';
import type { AreaRoutes } from '../types';

export type ChallengeParamList = {
  Challenge: undefined;
  ChallengeSchedule: undefined;
  ChallengeForm: { challenge: Challenge } | undefined;
};

export const challengeRoutes: AreaRoutes = {
  screens: {
    Challenge: { getComponent: () => ChallengeScreen },
    ChallengeSchedule: { getComponent: () => ChallengeScheduleScreen, isModeratorOnly: true },
    ChallengeForm: { getComponent: () => ChallengeFormScreen, isModeratorOnly: true },
  },
};
