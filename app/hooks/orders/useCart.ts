import type { Cart, CartLine } from '@marketplace/contract/api/orders';
import { useFocusEffect } from '@react-navigation/native';
import { useIsMutating } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useServices } from '../../contexts/services';
import { showToast } from '../../contexts/toasts';
import { useApiMutation } from '../../queries/useApiMutation';
import { useApiQuery } from '../../queries/useApiQuery';
import { replyKey } from '../../services/api/queries';
import { useUser } from '../accounts/useUser';
import { useOnline } from '../useOnline';
import { useWords } from '../useWords';

const CART_WRITE = 'cart';

export const cartLinesOf = (cart: Cart | undefined): CartLine[] => cart?.groups.flatMap(group => group.lines) ?? [];

export const useCart = () => useApiQuery('GET /cart', { enabled: useUser() !== null, persist: true });

/** Stock and prices move without the buyer being told, so a screen that shows them asks again. */
export function useFreshCart() {
  const query = useCart();
  const { refetch } = query;
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
  const lines = cartLinesOf(query.data);
  const isChanging = useIsMutating({ mutationKey: [CART_WRITE] }) > 0;
  return { query, isChanging, isEmpty: lines.length === 0, isBlocked: lines.some(line => line.problem) };
}

export const useCartCount = (): number => cartLinesOf(useCart().data).reduce((count, line) => count + line.qty, 0);

/** Writes go one after the other, so that quick taps arrive in the order they were made. */
function useCartWrite() {
  const { queryClient, refresh } = useServices();
  return useApiMutation('PUT /cart/:listingId', {
    mutationKey: [CART_WRITE],
    scope: { id: CART_WRITE },
    onSuccess: cart => queryClient.setQueryData(replyKey('GET /cart'), cart),
    onError: () => void refresh(['/cart']),
  });
}

export function useCartLine({ listingId, size, qty: storedQty, maxQty, problem }: CartLine) {
  const { t } = useWords();
  const online = useOnline();
  const write = useCartWrite();
  const qty = write.isPending ? write.variables.body.qty : storedQty;
  const change = (to: number) => ({ params: { listingId }, body: { qty: to, size } });

  function remove() {
    const undo = { label: t('common.undo'), onPress: () => write.mutate(change(qty)) };
    write.mutateAsync(change(0)).then(
      () => showToast({ text: t('orders.cart.removed'), actions: problem ? [] : [undo] }),
      // The write shows its own failure.
      () => undefined
    );
  }

  return {
    qty,
    isAdjustable: !problem || (problem === 'out_of_stock' && maxQty > 0),
    fewer: online && qty > 1 ? () => write.mutate(change(Math.max(1, Math.min(qty - 1, maxQty)))) : undefined,
    more: online && qty > 0 && qty < maxQty ? () => write.mutate(change(qty + 1)) : undefined,
    remove: online ? remove : undefined,
  };
}
