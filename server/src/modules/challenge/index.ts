import { endpoints } from '@carnation/contract';
import type { ServerModule } from '../../core/serverModule';
import { defineRoute } from '../../http/route';
import { createChallengeEntry, getTodayChallenge } from './entries';
import { getLeaderboard, pruneLeaderboardsJob } from './leaderboard';
import { deleteChallenge, listScheduledChallenges, scheduleChallenge } from './schedule';

export const challengeModule: ServerModule = {
  routes: [
    defineRoute(endpoints.getTodayChallenge, getTodayChallenge),
    defineRoute(endpoints.createChallengeEntry, createChallengeEntry),
    defineRoute(endpoints.getLeaderboard, getLeaderboard),
    defineRoute(endpoints.listScheduledChallenges, listScheduledChallenges),
    defineRoute(endpoints.scheduleChallenge, scheduleChallenge),
    defineRoute(endpoints.deleteChallenge, deleteChallenge),
  ],
  jobs: [pruneLeaderboardsJob],
};
