import { endpoints } from '@carnation/contract';
import {
  dehydrate,
  hydrate,
  InfiniteQueryObserver,
  QueryClient,
  QueryObserver,
} from '@tanstack/react-query';
import fc from 'fast-check';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { showErrorNotice } from '@/components/notices';
import { openRoute } from '@/navigation/navigationRef';
import { ApiError } from '@/utils/apiError';
import { boundPersistedCache, MAX_PERSISTED_LENGTH } from './boundPersistedCache';
import { patchEntity, removeEntity, trimList } from './cache';
import { invalidateLocationQueries } from './location';
import { queryClient } from './queryClient';
import { getQueryKey } from './queryKeys';
import { MAX_REFETCHED_PAGE_COUNT } from './trimPages';

vi.mock('@/components/notices', () => ({ showErrorNotice: vi.fn() }));
vi.mock('@/navigation/navigationRef', () => ({ openRoute: vi.fn() }));

const TARGETS = [endpoints.listCities, endpoints.getCity];
const listKey = [...getQueryKey(endpoints.listCities, { countryCode: 'TH' }), 'paged'];
const detailKey = getQueryKey(endpoints.getCity, { id: 'a' });
const createPages = (idPages: string[][], getName = (id: string) => id) => ({
  pages: idPages.map(ids => ({ items: ids.map(id => ({ id, name: getName(id) })) })),
  pageParams: idPages.map(() => null),
});

beforeEach(() => queryClient.clear());

test('patchEntity changes only the matching items, and its rollback restores them', () => {
  fc.assert(
    fc.property(fc.array(fc.array(fc.constantFrom('a', 'b', 'c'))), idPages => {
      queryClient.setQueryData(listKey, createPages(idPages));
      const rollback = patchEntity(TARGETS, 'a', () => ({ name: 'patched' }));
      expect(queryClient.getQueryData(listKey)).toEqual(
        createPages(idPages, id => (id === 'a' ? 'patched' : id)),
      );
      rollback();
      expect(queryClient.getQueryData(listKey)).toEqual(createPages(idPages));
    }),
  );
});

test('a rollback keeps a later change to another field', () => {
  queryClient.setQueryData(detailKey, { id: 'a', name: 'old', lat: 1 });
  const rollback = patchEntity(TARGETS, 'a', () => ({ name: 'new' }));
  patchEntity(TARGETS, 'a', city => ({ lat: city.lat + 1 }));
  rollback();
  expect(queryClient.getQueryData(detailKey)).toEqual({ id: 'a', name: 'old', lat: 2 });
});

test('a patch discards the response in flight and fetches again', async () => {
  queryClient.setQueryData(detailKey, { id: 'a', name: 'old' });
  const queryFn = vi
    .fn()
    .mockResolvedValueOnce({ id: 'a', name: 'outdated' })
    .mockResolvedValue({ id: 'a', name: 'confirmed' });
  const observedNames = new Set();
  const observer = new QueryObserver(queryClient, { queryKey: detailKey, queryFn });
  const unsubscribe = observer.subscribe(result => observedNames.add(result.data.name));
  patchEntity(TARGETS, 'a', () => ({ name: 'patched' }));
  await vi.waitFor(() => expect([...observedNames]).toEqual(['old', 'patched', 'confirmed']));
  unsubscribe();
});

test('removeEntity removes the item from every page', () => {
  queryClient.setQueryData(listKey, createPages([['a', 'b'], ['a']]));
  removeEntity(TARGETS, 'a');
  expect(queryClient.getQueryData(listKey)).toEqual(createPages([['b'], []]));
});

test.each([
  { code: 'not_found', status: 404, isKept: false },
  { code: 'forbidden', status: 403, isKept: false },
  { code: 'rate_limited', status: 429, isKept: true },
  { code: 'unreachable', status: undefined, isKept: true },
] as const)('after $code on a refetch, isKept is $isKept', async ({ code, status, isKept }) => {
  queryClient.setQueryData(detailKey, { id: 'a' });
  await queryClient.prefetchQuery({
    queryKey: detailKey,
    queryFn: () => Promise.reject(new ApiError(code, { message: code, status })),
    retry: false,
  });
  expect(queryClient.getQueryData(detailKey) !== undefined).toBe(isKept);
});

test('a write refused with premium_required shows the rule and opens Premium', async () => {
  const error = new ApiError('premium_required', { message: 'refused', status: 403 });
  const mutation = queryClient
    .getMutationCache()
    .build(queryClient, { mutationFn: () => Promise.reject(error) });
  await expect(mutation.execute({})).rejects.toBe(error);
  expect(showErrorNotice).toHaveBeenCalledWith(error);
  expect(openRoute).toHaveBeenCalledWith('Premium');
});

test.each([
  ['detail query', true, queryFn => queryClient.fetchQuery({ queryKey: detailKey, queryFn })],
  [
    'mutation',
    true,
    mutationFn => queryClient.getMutationCache().build(queryClient, { mutationFn }).execute({}),
  ],
  [
    'paged query',
    false,
    queryFn => queryClient.fetchQuery({ queryKey: ['/other', {}, 'paged'], queryFn }),
  ],
])('a 404 to a %s invalidates the paged lists: %s', async (_kind, isExpected, sendRequest) => {
  const error = new ApiError('not_found', { message: 'deleted', status: 404 });
  queryClient.setQueryData(listKey, createPages([['a']]));
  await expect(sendRequest(() => Promise.reject(error))).rejects.toBe(error);
  expect(queryClient.getQueryState(listKey).isInvalidated).toBe(isExpected);
});

test('the persisted cache keeps the account, two pages of a list and the newest queries', () => {
  const meKey = getQueryKey(endpoints.getMe);
  queryClient.setQueryData(meKey, { id: 'me' }, { updatedAt: 1 });
  queryClient.setQueryData(listKey, createPages([['a'], ['b'], ['c']]));
  for (let index = 0; index < 20; index += 1) {
    queryClient.setQueryData([index], 'x'.repeat(100_000), { updatedAt: index + 2 });
  }
  const queries = boundPersistedCache(dehydrate(queryClient).queries);
  const restoredClient = new QueryClient();
  hydrate(restoredClient, JSON.parse(JSON.stringify({ queries })));

  expect(JSON.stringify(queries).length).toBeLessThan(MAX_PERSISTED_LENGTH);
  expect(restoredClient.getQueryData(meKey)).toEqual({ id: 'me' });
  expect(restoredClient.getQueryData(listKey)).toEqual(createPages([['a'], ['b']]));
  expect(restoredClient.getQueryData([19])).toBeDefined();
  expect(restoredClient.getQueryData([0])).toBeUndefined();
});

test.each([
  [{}, false],
  [{ deviceCity: null }, true],
  [{ deviceCountryCode: 'CA' }, true],
  [{ isProtected: true }, true],
])('a location report that changes %j invalidates the feed: %s', async (changes, isExpected) => {
  const me = { deviceCity: { id: 'chicago' }, deviceCountryCode: 'US', isProtected: false };
  const isInvalidated = endpoint => queryClient.getQueryState(getQueryKey(endpoint)).isInvalidated;
  queryClient.setQueryData(getQueryKey(endpoints.getMe), me);
  queryClient.setQueryData(getQueryKey(endpoints.getFeed), []);
  queryClient.setQueryData(getQueryKey(endpoints.searchMembers), []);

  await invalidateLocationQueries({ ...me, ...changes });

  expect(isInvalidated(endpoints.searchMembers)).toBe(true);
  expect(isInvalidated(endpoints.getFeed)).toBe(isExpected);
  expect(isInvalidated(endpoints.getMe)).toBe(isExpected);
});

/** Observes a list of `pageCount` loaded pages. */
function observeList(pageCount: number) {
  const queryFn = vi.fn(async () => ({ items: [] }));
  const observer = new InfiniteQueryObserver(queryClient, {
    queryKey: listKey,
    queryFn,
    initialData: createPages(Array.from({ length: pageCount }, () => [])),
    initialPageParam: null,
    getNextPageParam: () => 'cursor',
    refetchOnMount: false,
  });
  const unsubscribe = observer.subscribe(() => undefined);
  onTestFinished(unsubscribe);
  return { queryFn, unsubscribe, query: observer.getCurrentQuery() };
}

test.each([
  [MAX_REFETCHED_PAGE_COUNT, MAX_REFETCHED_PAGE_COUNT],
  [50, 0],
])(
  'a return to the app with %i loaded pages sends %i requests',
  async (pageCount, requestCount) => {
    const { queryFn, query } = observeList(pageCount);
    query.onFocus();
    await vi.waitFor(() => expect(queryClient.isFetching()).toBe(0));
    expect(queryFn).toHaveBeenCalledTimes(requestCount);
  },
);

test('a long list keeps its pages while it is shown, until trimList is called', () => {
  const { query } = observeList(50);
  observeList(50).unsubscribe();
  expect(query.state.data.pages).toHaveLength(50);
  trimList(query.state.data);
  expect(query.state.data.pages).toHaveLength(MAX_REFETCHED_PAGE_COUNT);
});

test('a long list is trimmed when it closes', () => {
  const { query, unsubscribe } = observeList(50);
  unsubscribe();
  expect(query.state.data.pages).toHaveLength(MAX_REFETCHED_PAGE_COUNT);
});
