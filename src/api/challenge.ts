import { endpoints, type LeaderboardPeriod } from '@carnation/contract';
import { useLanguage } from '@/i18n/useLanguage';
import {
  useEndpointMutation,
  useEndpointPagedQuery,
  useEndpointQuery,
  type ApiMutation,
  type ApiPagedQuery,
  type ApiQuery,
} from './hooks';

const SCHEDULE_ENDPOINTS = [endpoints.listScheduledChallenges, endpoints.getTodayChallenge];

export function useTodayChallenge(): ApiQuery<'getTodayChallenge'> {
  return useEndpointQuery(endpoints.getTodayChallenge, { language: useLanguage() });
}

export function useLeaderboard(period: LeaderboardPeriod): ApiPagedQuery<'getLeaderboard'> {
  return useEndpointPagedQuery(endpoints.getLeaderboard, { period });
}

export function useCreateChallengeEntry(): ApiMutation<'createChallengeEntry'> {
  return useEndpointMutation(endpoints.createChallengeEntry, {
    invalidates: [endpoints.getLeaderboard, endpoints.getMember],
  });
}

export function useScheduledChallenges(): ApiPagedQuery<'listScheduledChallenges'> {
  return useEndpointPagedQuery(endpoints.listScheduledChallenges, { limit: 100 });
}

export function useScheduleChallenge(): ApiMutation<'scheduleChallenge'> {
  return useEndpointMutation(endpoints.scheduleChallenge, { invalidates: SCHEDULE_ENDPOINTS });
}

export function useDeleteChallenge(): ApiMutation<'deleteChallenge'> {
  return useEndpointMutation(endpoints.deleteChallenge, { invalidates: SCHEDULE_ENDPOINTS });
}
