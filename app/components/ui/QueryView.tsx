import type { ReactNode } from 'react';
import { failedWith } from '../../utils/failure';
import { ErrorState, OfflineState } from './ErrorState';
import { SkeletonRows } from './Skeleton';

export interface Loadable<Data> {
  data: Data | undefined;
  error: unknown;
  isPaused: boolean;
  isFetching: boolean;
  refetch: () => unknown;
}

interface Props<Data> {
  query: Loadable<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** A query's loading, offline and error states. What was loaded before outlasts a failure, unless the server says it is gone. */
export function QueryView<Data>({ query, skeleton = <SkeletonRows />, children }: Props<Data>) {
  if (query.data !== undefined && !failedWith(query.error, 'not_found', 'forbidden')) return children(query.data);
  if (query.error && !query.isFetching && !query.isPaused) return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
  return query.isPaused ? <OfflineState /> : skeleton;
}
