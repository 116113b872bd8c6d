import type { Endpoint, EndpointInput } from '@carnation/contract';
import type { QueryKey } from '@tanstack/react-query';

/** The last element of the key of a paged query. */
export const PAGED_KEY_SUFFIX = 'paged';

/** As a filter, the key matches every cached query of `endpoint` whose input includes `input`. */
export function getQueryKey<E extends Endpoint>(
  endpoint: E,
  input?: Partial<EndpointInput<E>>,
): QueryKey {
  return [endpoint.path, input ?? {}];
}
