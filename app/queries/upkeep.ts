import type { Sent } from '@marketplace/contract/api/index';
import { useMutation } from '@tanstack/react-query';
import { useServices } from '../contexts/services';
import { showFailure } from '../contexts/toasts';
import { useApiInfiniteQuery } from './useApiInfiniteQuery';
import { mutationHook } from './useApiMutation';
import { useApiQuery } from './useApiQuery';

/** Read at a tap, and never kept. */
export function useOwnListingIdsLookup() {
  const { api } = useServices();
  return useMutation({
    mutationFn: (query: Sent<'GET /me/listings/ids', 'query'>) => api.call('GET /me/listings/ids', { query }),
    onError: error => showFailure(error),
  });
}

export const useOwnPricesQuery = (ids: string[]) =>
  useApiQuery('GET /me/listings/prices', { query: { ids: ids.join() }, staleTime: 0, gcTime: 0 });

export const useRepriceMutation = mutationHook('POST /me/listings/prices', { showsOwnError: true });
export const useMarkSeveralSoldMutation = mutationHook('POST /me/listings/sold', { showsOwnError: true });
export const useDeleteSeveralMutation = mutationHook('POST /me/listings/deletions', { showsOwnError: true });

export const useUnconfirmedQuery = () => useApiInfiniteQuery('GET /me/listings/unconfirmed', { staleTime: 0 });
export const useUnconfirmedTotal = () => useApiQuery('GET /me/listings/unconfirmed', { query: { limit: 1 } }).data?.total ?? 0;
export const useConfirmMutation = mutationHook('POST /me/listings/confirmations');

export const useGoAwayMutation = mutationHook('PUT /me/absence', { showsOwnError: true });
export const useComeBackMutation = mutationHook('DELETE /me/absence');
