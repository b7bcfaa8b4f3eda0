import type { Sent } from '@marketplace/contract/api/index';
import { useApiInfiniteQuery } from './useApiInfiniteQuery';
import { mutationHook } from './useApiMutation';

export const useStockQuery = (query: Sent<'GET /me/stock', 'query'>) =>
  useApiInfiniteQuery('GET /me/stock', { query, keepPrevious: true, staleTime: 0 });

export const useCountStockMutation = mutationHook('POST /me/stock/:id/counts');
export const useCountSizesMutation = mutationHook('POST /me/stock/:id/size-counts');
