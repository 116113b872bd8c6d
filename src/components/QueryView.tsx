import type { ReactElement, ReactNode } from 'react';
import { useIsOnline } from '@/hooks/useIsOnline';
import { ErrorState } from './ErrorState';
import { Skeleton, type SkeletonVariant } from './Skeleton';

interface QueryFallbackProps {
  query: { error: unknown; isError: boolean; isFetching: boolean; refetch: () => Promise<unknown> };
  skeleton?: SkeletonVariant;
  /** False inside a parent that has its own horizontal padding. */
  isPadded?: boolean;
}

/** The loading, offline or error state of a query that has no data. */
export function QueryFallback({
  query,
  skeleton = 'detail',
  isPadded,
}: QueryFallbackProps): ReactElement {
  const isOnline = useIsOnline();
  return !isOnline || (query.isError && !query.isFetching) ? (
    <ErrorState error={query.error} onRetry={() => query.refetch()} />
  ) : (
    <Skeleton variant={skeleton} isPadded={isPadded} />
  );
}

interface QueryViewProps<Data> extends QueryFallbackProps {
  query: QueryFallbackProps['query'] & { data: Data | undefined };
  children: (data: Data) => ReactNode;
}

/** Renders `children` whenever the query has data, cached data included. */
export function QueryView<Data>({ children, ...fallbackProps }: QueryViewProps<Data>): ReactNode {
  const { data } = fallbackProps.query;
  return data === undefined ? <QueryFallback {...fallbackProps} /> : children(data);
}
