import { useApiInfiniteQuery } from './useApiInfiniteQuery';
import { EXTRA, useApiQuery } from './useApiQuery';

export const useTapsQuery = () => useApiInfiniteQuery('GET /me/contacts', { persist: true, staleTime: 0 });

/** Never fresh, so that it is asked for whenever the seller comes back to the app, as they do when their phone rings. */
export const useLatestTapQuery = (enabled: boolean) =>
  useApiQuery('GET /me/contacts', { query: { limit: 1 }, staleTime: 0, enabled, meta: EXTRA });

export const useVisitsQuery = (days: number, limit: number) =>
  useApiQuery('GET /me/visits', { query: { days, limit }, persist: true, staleTime: 0 });
