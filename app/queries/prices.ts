import type { Sent } from '@marketplace/contract/api/index';
import { keepPreviousData } from '@tanstack/react-query';
import { useApiInfiniteQuery } from './useApiInfiniteQuery';
import { useApiQuery } from './useApiQuery';

export const usePriceGuideQuery = (id: string, enabled = true) => useApiQuery('GET /listings/:id/price-guide', { params: { id }, enabled });

export const useComparablesQuery = (id: string) => useApiInfiniteQuery('GET /listings/:id/comparables', { params: { id } });

export const useSuggestedPriceQuery = (query: Sent<'GET /suggestions/price', 'query'>) =>
  useApiQuery('GET /suggestions/price', { query, enabled: Boolean(query.category), placeholderData: keepPreviousData });
