import {
  endpoints,
  type Endpoint,
  type EndpointInput,
  type EndpointResponse,
} from '@carnation/contract';
import type { Query, QueryKey } from '@tanstack/react-query';
import { replaceEntity, type Entity } from './entities';
import { queryClient } from './queryClient';
import { getQueryKey } from './queryKeys';
import { trimPages } from './trimPages';

export type Rollback = () => void;

/** The item type of a list endpoint, or the response type of any other. */
export type EndpointItem<E extends Endpoint> = E extends unknown
  ? EndpointResponse<E> extends { items: (infer Item)[] }
    ? Item
    : EndpointResponse<E>
  : never;

export const ALL_ENDPOINTS: readonly Endpoint[] = Object.values(endpoints);

/** Marks every cached query of `targets` as stale and refetches the mounted ones. */
export async function invalidateEndpoints(...targets: Endpoint[]): Promise<void> {
  await Promise.all(
    targets.map(target => queryClient.invalidateQueries({ queryKey: getQueryKey(target) })),
  );
}

/** Stores `data` as the result of `useEndpointQuery(endpoint, input)`. */
export function setEndpointData<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>,
  data: EndpointResponse<E>,
): void {
  writeQueryData(getQueryKey(endpoint, input), data);
}

function findQueries(targets: readonly Endpoint[]): Query[] {
  return targets.flatMap(target =>
    queryClient.getQueryCache().findAll({ queryKey: getQueryKey(target) }),
  );
}

function waitForMutations(): Promise<void> {
  return new Promise(resolve => {
    const resolveWhenIdle = (): void => {
      if (queryClient.isMutating() === 0) {
        unsubscribe();
        resolve();
      }
    };
    const unsubscribe = queryClient.getMutationCache().subscribe(resolveWhenIdle);
    resolveWhenIdle();
  });
}

/** A response in flight predates a local change and would overwrite it. */
async function restartFetch(queryKey: QueryKey): Promise<void> {
  await queryClient.cancelQueries({ queryKey, exact: true });
  await waitForMutations();
  await queryClient.invalidateQueries({ queryKey, exact: true });
}

function writeQueryData(queryKey: QueryKey, data: unknown): void {
  if (queryClient.getQueryState(queryKey)?.fetchStatus === 'fetching') {
    void restartFetch(queryKey);
  }
  queryClient.setQueryData(queryKey, data);
}

function updateQuery(query: Query, id: string, replace: (entity: Entity) => Entity | null): void {
  const data = queryClient.getQueryData(query.queryKey);
  const nextData = replaceEntity(data, id, replace);
  if (nextData !== data && nextData !== null) {
    writeQueryData(query.queryKey, nextData);
  }
}

/**
 * Merges `getChanges(entity)` into the entity with `id` in every cached list and detail of
 * `targets`. The returned rollback restores only the changed fields.
 */
export function patchEntity<E extends Endpoint>(
  targets: readonly E[],
  id: string,
  getChanges: (entity: EndpointItem<E>) => Partial<EndpointItem<E>>,
): Rollback {
  const rollbacks: Rollback[] = [];
  for (const query of findQueries(targets)) {
    updateQuery(query, id, entity => {
      const changes = getChanges(entity as EndpointItem<E>);
      const previousValues = Object.fromEntries(
        Object.entries(entity).filter(([key]) => key in changes),
      );
      rollbacks.push(() => updateQuery(query, id, current => ({ ...current, ...previousValues })));
      return { ...entity, ...changes };
    });
  }
  return () => rollbacks.forEach(rollback => rollback());
}

/** Removes the item with `id` from every cached list of `targets`. */
export function removeEntity(targets: readonly Endpoint[], id: string): void {
  findQueries(targets).forEach(query => updateQuery(query, id, () => null));
}

/** Applies `trimPages` to the query that holds `data`. */
export function trimList(data: unknown): void {
  const query = queryClient
    .getQueryCache()
    .getAll()
    .find(({ state }) => state.data === data);
  if (query) {
    trimPages(query);
  }
}
