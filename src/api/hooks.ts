import {
  acceptsIdempotencyKey,
  IDEMPOTENCY_KEY_HEADER,
  MINUTE_MS,
  type Endpoint,
  type EndpointInput,
  type EndpointResponse,
  type Endpoints,
} from '@carnation/contract';
import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
  type QueryMeta,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useContext, useRef } from 'react';
import type { z } from 'zod';
import { IsContentMountedContext } from '@/navigation/DeferredContent';
import { useServices } from '@/services/ServicesContext';
import type { ApiError } from '@/utils/apiError';
import { invalidateEndpoints, type Rollback } from './cache';
import { callEndpoint } from './client';
import { canPersistResponse } from './persistencePolicy';
import { getQueryKey, PAGED_KEY_SUFFIX } from './queryKeys';

const UNPERSISTED_GC_TIME_MS = 5 * MINUTE_MS;

type PagedEndpoint = Endpoint & { response: z.ZodType<{ nextCursor: string | null }> };
type QueryOf<E extends Endpoint> = UseQueryResult<EndpointResponse<E>>;
type PagedQueryOf<E extends Endpoint> = UseInfiniteQueryResult<InfiniteData<EndpointResponse<E>>>;
type MutationOf<E extends Endpoint> = UseMutationResult<
  EndpointResponse<E>,
  ApiError,
  EndpointInput<E>
>;

export type ApiQuery<Name extends keyof Endpoints> = QueryOf<Endpoints[Name]>;
export type ApiPagedQuery<Name extends keyof Endpoints> = PagedQueryOf<Endpoints[Name]>;
export type ApiMutation<Name extends keyof Endpoints> = MutationOf<Endpoints[Name]>;

interface ObserverOptions {
  enabled?: boolean;
  staleTime?: number;
  gcTime?: number;
  refetchInterval?: number | false;
  refetchOnMount?: boolean;
  refetchOnWindowFocus?: boolean;
}

interface QueryOptions extends ObserverOptions {
  /** Shows the result of the previous input while the next one loads. */
  keepsPreviousData?: boolean;
}

interface MutationOptions<E extends Endpoint> {
  /** Endpoints to refetch after a success. */
  invalidates?: readonly Endpoint[];
  /** Changes the cache before the request. The returned rollback runs if the request fails. */
  updateOptimistically?(input: EndpointInput<E>): Rollback;
  onSuccess?(response: EndpointResponse<E>, input: EndpointInput<E>): unknown;
  /** The screen renders `error` itself, so no notice is shown. */
  isErrorShownInline?: boolean;
  /** Replaces the default timeout of the request. */
  timeoutMs?: number;
}

function resolveQueryOptions(
  endpoint: Endpoint,
  input: object,
  { keepsPreviousData, ...observerOptions }: QueryOptions,
): ObserverOptions & { meta: QueryMeta; placeholderData?: typeof keepPreviousData } {
  const isPersisted = canPersistResponse(endpoint, input);
  return {
    meta: { isPersisted },
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    ...(isPersisted ? {} : { gcTime: UNPERSISTED_GC_TIME_MS }),
    ...observerOptions,
  };
}

/**
 * A query notifies only about the fields that have been read, and deferred content has read none.
 * Without this render it would mount with a result that predates the response.
 */
function useRenderOnContentMount(): void {
  useContext(IsContentMountedContext);
}

export function useEndpointQuery<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>,
  options: QueryOptions = {},
): QueryOf<E> {
  useRenderOnContentMount();
  return useQuery<EndpointResponse<E>>({
    queryKey: getQueryKey(endpoint, input),
    queryFn: ({ signal }) => callEndpoint(endpoint, input, { signal }),
    ...resolveQueryOptions(endpoint, input, options),
  });
}

export function useEndpointPagedQuery<E extends PagedEndpoint>(
  endpoint: E,
  input: EndpointInput<E>,
  options: QueryOptions = {},
): PagedQueryOf<E> {
  useRenderOnContentMount();
  return useInfiniteQuery<EndpointResponse<E>>({
    queryKey: [...getQueryKey(endpoint, input), PAGED_KEY_SUFFIX],
    queryFn: ({ pageParam, signal }) =>
      callEndpoint(endpoint, { ...input, cursor: pageParam }, { signal }),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    ...resolveQueryOptions(endpoint, input, options),
  });
}

export function useEndpointMutation<E extends Endpoint>(
  endpoint: E,
  options: MutationOptions<E> = {},
): MutationOf<E> {
  const { invalidates = [], updateOptimistically, onSuccess, isErrorShownInline = false } = options;
  const { device } = useServices();
  // Kept until a success, so that submitting again after a lost response creates no duplicate.
  const idempotencyKey = useRef<string>(undefined);
  return useMutation({
    meta: { isErrorShownInline },
    // Serialises toggles, so that a quick PUT and DELETE reach the server in the order tapped.
    scope: updateOptimistically && { id: endpoint.path },
    mutationFn: (input: EndpointInput<E>) => {
      const headers = acceptsIdempotencyKey(endpoint)
        ? { [IDEMPOTENCY_KEY_HEADER]: (idempotencyKey.current ??= device.createUuid()) }
        : undefined;
      return callEndpoint(endpoint, input, { headers, timeout: options.timeoutMs });
    },
    onMutate: input => updateOptimistically?.(input),
    onError: (_error, _input, rollback) => rollback?.(),
    onSuccess: async (response, input) => {
      idempotencyKey.current = undefined;
      await onSuccess?.(response, input);
      void invalidateEndpoints(...invalidates);
    },
  });
}
