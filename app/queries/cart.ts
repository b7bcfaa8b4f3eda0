import type { Cart, CartLine } from '@marketplace/contract/api/orders';
import { useIsMutating, useMutation, type QueryClient } from '@tanstack/react-query';
import { useServices } from '../contexts/services';
import { showFailure } from '../contexts/toasts';
import { replyKey } from '../services/api/queries';
import { mutationHook } from './useApiMutation';
import { useApiQuery } from './useApiQuery';

const CART_WRITE = 'cart';

const keepCart = (queryClient: QueryClient, cart: Cart) => queryClient.setQueryData(replyKey('GET /cart'), cart);

export const cartLinesOf = (cart: Cart | undefined): CartLine[] => cart?.groups.flatMap(group => group.lines) ?? [];

export const useCartQuery = (enabled: boolean) => useApiQuery('GET /cart', { enabled, persist: true });

export const useIsCartChanging = (): boolean => useIsMutating({ mutationKey: [CART_WRITE] }) > 0;

/** Writes go one after the other, so that quick taps arrive in the order they were made. */
export const useCartLineMutation = mutationHook('PUT /cart/:listingId', {
  mutationKey: [CART_WRITE],
  scope: { id: CART_WRITE },
  keepReply: keepCart,
  refetchOnError: ['/cart'],
});

/** A line that is already there keeps its quantity, so neither a repeat nor a guest who signs in changes it. */
export function useAddToCartMutation(listingId: string, onSuccess: () => void) {
  const { api, queryClient } = useServices();
  return useMutation({
    async mutationFn(size: string | null) {
      const cart = await api.call('GET /cart');
      const isThere = cartLinesOf(cart).some(line => line.listingId === listingId && line.size === size);
      keepCart(queryClient, isThere ? cart : await api.call('PUT /cart/:listingId', { params: { listingId }, body: { qty: 1, size } }));
    },
    onSuccess,
    onError: error => showFailure(error),
  });
}

export const useBackToCartMutation = mutationHook('POST /orders/:id/back-to-cart', {
  keepReply: keepCart,
  refetchOnError: ['/orders', '/cart'],
});
