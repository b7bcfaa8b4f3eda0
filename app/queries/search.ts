import type { Sent } from '@marketplace/contract/api/index';
import { SHOPS_SHOWN } from '@marketplace/contract/site/pageLayout';
import { keepPreviousData, type InfiniteData } from '@tanstack/react-query';
import { pagesKey } from '../services/api/queries';
import type { AppServices } from '../services/appServices';
import { pagesQuery, useApiInfiniteQuery } from './useApiInfiniteQuery';
import { useApiQuery, type Persistence } from './useApiQuery';

export const useFeedQuery = (city: string | undefined, enabled: boolean) =>
  useApiInfiniteQuery('GET /feed', { query: { city, varied: true }, enabled, persist: true });

/** Replaces all the pages held by a new first one, but only once that has come. */
export async function restartFeed({ api, queryClient }: AppServices, city: string | undefined): Promise<void> {
  const input = { query: { city, varied: true } };
  const queryKey = pagesKey('GET /feed', input);
  const firstPage = await api.call('GET /feed', input);
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<InfiniteData<unknown>>(queryKey, { pages: [firstPage], pageParams: [''] });
}

export const useDealsQuery = (query: Sent<'GET /deals', 'query'>, enabled: boolean) =>
  useApiQuery('GET /deals', { query, enabled, persist: true, placeholderData: keepPreviousData });

export const useSearchQuery = (query: Sent<'GET /search', 'query'>, { persist }: Persistence) =>
  useApiInfiniteQuery('GET /search', { query, keepPrevious: true, persist });

export const prefetchSearch = ({ api, queryClient }: AppServices, query: Sent<'GET /search', 'query'>): void =>
  void queryClient.prefetchInfiniteQuery(pagesQuery(api, 'GET /search', { query }));

export const useFacetsQuery = (query: Sent<'GET /search/facets', 'query'>) =>
  useApiQuery('GET /search/facets', { query, placeholderData: keepPreviousData });

export const useShopsByNameQuery = (q: string) => useApiQuery('GET /search/shops', { query: { q, limit: SHOPS_SHOWN } });

export const useCompletionsQuery = (q: string, enabled: boolean) => useApiQuery('GET /suggestions/search', { query: { q }, enabled });
