import type { Sent } from '@marketplace/contract/api/index';
import type { Order } from '@marketplace/contract/api/orders';
import type { QueryClient } from '@tanstack/react-query';
import { useServices } from '../contexts/services';
import { replyKey } from '../services/api/queries';
import { useApiInfiniteQuery } from './useApiInfiniteQuery';
import { mutationHook, useApiMutation } from './useApiMutation';
import { useApiQuery, type QueryOptions } from './useApiQuery';

const keepOrder = (queryClient: QueryClient, order: Order) =>
  queryClient.setQueryData(replyKey('GET /orders/:id', { params: { id: order.id } }), order);

export const useOrdersQuery = (query: Sent<'GET /orders', 'query'>) =>
  useApiInfiniteQuery('GET /orders', { query, persist: true, staleTime: 0 });

export const useOrderQuery = (id: string, options?: QueryOptions<'GET /orders/:id'>) =>
  useApiQuery('GET /orders/:id', { params: { id }, ...options });

export function useCheckoutMutation() {
  const { refresh } = useServices();
  return useApiMutation('POST /orders', {
    showsOwnError: true,
    // After a refusal the button stays busy until a changed price is on the screen. After no reply, the cart shows whether it was ordered.
    onError(error) {
      const refreshed = refresh(['/cart', '/info']);
      return error.status && refreshed;
    },
  });
}

export const usePayMutation = mutationHook('POST /orders/:id/pay', {
  // An order has one charge under way at a time.
  takesCorrections: true,
  keepReply: keepOrder,
  // The charge may have started although its reply was lost.
  refetchOnError: ['/orders'],
});

export const useSwitchToCashMutation = mutationHook('POST /orders/:id/cash', { keepReply: keepOrder, refetchOnError: ['/orders'] });
export const useMoveOrderMutation = mutationHook('PATCH /orders/:id/status', { keepReply: keepOrder, refetchOnError: ['/orders'] });
export const useReviewMutation = mutationHook('POST /reviews');
