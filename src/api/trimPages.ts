import type { InfiniteData, Query } from '@tanstack/react-query';

/** A refetch requests every loaded page in sequence. */
export const MAX_REFETCHED_PAGE_COUNT = 3;

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data;
}

/** Returns the first `pageCount` pages of `data`, or `data` itself if it has no more. */
export function slicePages(data: unknown, pageCount: number): unknown {
  return isInfiniteData(data) && data.pages.length > pageCount
    ? { pages: data.pages.slice(0, pageCount), pageParams: data.pageParams.slice(0, pageCount) }
    : data;
}

/** False while a list is scrolled far down, unless a change has invalidated it. */
export function isRefetchedAutomatically({ state }: Pick<Query, 'state'>): boolean {
  return state.isInvalidated || slicePages(state.data, MAX_REFETCHED_PAGE_COUNT) === state.data;
}

/** Removes the pages after `MAX_REFETCHED_PAGE_COUNT`. They must be out of view. */
export function trimPages(query: Query): void {
  const data = slicePages(query.state.data, MAX_REFETCHED_PAGE_COUNT);
  if (data !== query.state.data) {
    query.setState({ data });
  }
}
