import type { UseQueryResult } from '@tanstack/react-query';

/** For a reply that a list waits for: only until its first answer or failure, or a later retry would blank the list. */
export const isInitialLoad = (query: UseQueryResult): boolean =>
  query.isPending && !query.isPaused && !query.isFetched && query.failureCount === 0;
