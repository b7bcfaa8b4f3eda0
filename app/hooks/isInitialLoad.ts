import type { UseQueryResult } from '@tanstack/react-query';

/** True until a query's first reply or failure. A list that waits for the query must not go blank again during a later retry. */
export const isInitialLoad = (query: UseQueryResult): boolean =>
  query.isPending && !query.isPaused && !query.isFetched && query.failureCount === 0;
