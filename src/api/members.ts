import { endpoints, type MemberFilters } from '@carnation/contract';
import {
  useEndpointPagedQuery,
  useEndpointQuery,
  type ApiPagedQuery,
  type ApiQuery,
} from './hooks';

const SUGGESTION_COUNT = 5;

export function useMemberSearch(
  query: string,
  filters: MemberFilters,
): ApiPagedQuery<'searchMembers'> {
  return useEndpointPagedQuery(
    endpoints.searchMembers,
    { ...filters, query: query || undefined },
    { keepsPreviousData: true },
  );
}

/** Each request records a visit, so a profile that another screen covers must not refetch. */
export function useMemberProfile(id: string, isFocused: boolean): ApiQuery<'getMember'> {
  return useEndpointQuery(endpoints.getMember, { id }, { enabled: isFocused });
}

export function useVisitors(): ApiPagedQuery<'listVisitors'> {
  return useEndpointPagedQuery(endpoints.listVisitors, {});
}

export function useFollowSuggestions(): ApiQuery<'listFollowSuggestions'> {
  return useEndpointQuery(endpoints.listFollowSuggestions, { limit: SUGGESTION_COUNT });
}
