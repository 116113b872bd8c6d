import { DAY_MS, endpoints } from '@carnation/contract';
import { MutationCache, QueryCache, QueryClient, type QueryKey } from '@tanstack/react-query';
import { showErrorNotice } from '@/components/notices';
import { openRoute } from '@/navigation/navigationRef';
import { isTransientError, type ApiError } from '@/utils/apiError';
import { getQueryKey, PAGED_KEY_SUFFIX } from './queryKeys';
import { shareStructure } from './shareStructure';
import { isRefetchedAutomatically, trimPages } from './trimPages';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
    queryMeta: { isPersisted: boolean };
    mutationMeta: { isErrorShownInline: boolean };
  }
}

const MAX_RETRY_COUNT = 2;

function handleForbidden(error: ApiError): void {
  // The cached status, role or premium state allowed the request, so it may be out of date.
  void queryClient.invalidateQueries({ queryKey: getQueryKey(endpoints.getMe) });
  if (error.code === 'premium_required') {
    openRoute('Premium');
  }
}

function isPagedQuery({ queryKey }: { queryKey: QueryKey }): boolean {
  return queryKey.includes(PAGED_KEY_SUFFIX);
}

function handleNotFound(): void {
  // The list that led to the missing record still shows it.
  void queryClient.invalidateQueries(
    { predicate: query => isPagedQuery(query) && isRefetchedAutomatically(query) },
    { cancelRefetch: false },
  );
}

const queryCache = new QueryCache({
  onError(error, query) {
    // Without data, the screen shows the error in place of its content.
    if (error.status === 429 && query.state.data !== undefined) {
      showErrorNotice(error);
    }
    if (error.status === 403 || error.status === 404) {
      query.setState({ data: undefined });
    }
    if (error.status === 403 && query.state.errorUpdateCount === 1) {
      handleForbidden(error);
    }
    if (error.status === 404 && !isPagedQuery(query)) {
      handleNotFound();
    }
  },
});

// A list opens at its start again.
queryCache.subscribe(({ type, query }) => {
  if (type === 'observerRemoved' && query.getObserversCount() === 0) {
    trimPages(query);
  }
});

const mutationCache = new MutationCache({
  onError(error, _input, _rollback, mutation) {
    if (!mutation.meta?.isErrorShownInline && error.code !== 'cancelled') {
      showErrorNotice(error);
    }
    if (error.status === 403) {
      handleForbidden(error);
    }
    if (error.status === 404) {
      handleNotFound();
    }
  },
});

export const queryClient: QueryClient = new QueryClient({
  queryCache,
  mutationCache,
  defaultOptions: {
    queries: {
      gcTime: DAY_MS,
      structuralSharing: shareStructure,
      refetchOnWindowFocus: isRefetchedAutomatically,
      refetchOnReconnect: isRefetchedAutomatically,
      retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && isTransientError(error),
    },
    // The default mode would hold a write until the device is online again.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});
