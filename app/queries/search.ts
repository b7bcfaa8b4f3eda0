import type { Sent } from '@marketplace/contract/api/index';
import { SHOPS_SHOWN } from '@marketplace/contract/site/pageLayout';
import { keepPreviousData, type InfiniteData, type QueryClient } from '@tanstack/react-query';
import { pagesKey } from '../services/api/queries';
import { useApiInfiniteQuery } from './useApiInfiniteQuery';
import { useApiQuery, type Persistence } from './useApiQuery';

export const useFeedQuery = (city: string | undefined, enabled: boolean) =>
  useApiInfiniteQuery('GET /feed', { query: { city, varied: true }, enabled, persist: true });

/** Drops all but the first page, so that a refetch starts again from the top. */
export function rewindFeed(queryClient: QueryClient, city: string | undefined): void {
  queryClient.setQueryData<InfiniteData<unknown>>(
    pagesKey('GET /feed', { query: { city, varied: true } }),
    held => held && { pages: held.pages.slice(0, 1), pageParams: held.pageParams.slice(0, 1) }
  );
}

export const useDealsQuery = (query: Sent<'GET /deals', 'query'>, enabled: boolean) =>
  useApiQuery('GET /deals', { query, enabled, persist: true, placeholderData: keepPreviousData });

export const useSearchQuery = (query: Sent<'GET /search', 'query'>, { persist }: Persistence) =>
  useApiInfiniteQuery('GET /search', { query, keepPrevious: true, persist });

export const useFacetsQuery = (query: Sent<'GET /search/facets', 'query'>) =>
  useApiQuery('GET /search/facets', { query, placeholderData: keepPreviousData });

export const useShopsByNameQuery = (q: string) => useApiQuery('GET /search/shops', { query: { q, limit: SHOPS_SHOWN } });

export const useCompletionsQuery = (q: string, enabled: boolean) => useApiQuery('GET /suggestions/search', { query: { q }, enabled });
