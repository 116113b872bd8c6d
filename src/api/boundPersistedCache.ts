import { endpoints } from '@carnation/contract';
import type { DehydratedState } from '@tanstack/react-query';
import { slicePages } from './trimPages';

/** In UTF-16 code units, so at most 1.8 MB of UTF-8. Android cannot read a value above 2 MB. */
export const MAX_PERSISTED_LENGTH = 600_000;
const MAX_PERSISTED_PAGE_COUNT = 2;
const PINNED_PATHS: unknown[] = [
  endpoints.getMe.path,
  endpoints.listHighRiskCountries.path,
  endpoints.getRights.path,
];

type PersistedQuery = DehydratedState['queries'][number];

function trimQuery(query: PersistedQuery): PersistedQuery {
  return {
    ...query,
    // Data that outlived a failed refetch is restored as a stale success.
    state: {
      ...query.state,
      data: slicePages(query.state.data, MAX_PERSISTED_PAGE_COUNT),
      status: 'success',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  };
}

function getPriority({ queryKey, state }: PersistedQuery): number {
  return PINNED_PATHS.includes(queryKey[0]) ? Number.MAX_SAFE_INTEGER : state.dataUpdatedAt;
}

/** Keeps `PINNED_PATHS` and then the most recent `queries` that fit in `MAX_PERSISTED_LENGTH`. */
export function boundPersistedCache(queries: PersistedQuery[]): PersistedQuery[] {
  let remainingLength = MAX_PERSISTED_LENGTH;
  return queries
    .map(trimQuery)
    .sort((first, second) => getPriority(second) - getPriority(first))
    .filter(query => {
      const { length } = JSON.stringify(query);
      const isKept = length <= remainingLength;
      remainingLength -= isKept ? length : 0;
      return isKept;
    });
}
