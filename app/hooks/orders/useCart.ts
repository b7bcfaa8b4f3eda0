import type { CartLine } from '@marketplace/contract/api/orders';
import { withoutWaiting } from '@marketplace/contract/orders/waitingLines';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { showToast } from '../../contexts/toasts';
import { cartLinesOf, useCartLineMutation, useCartQuery, useIsCartChanging } from '../../queries/cart';
import { useUser } from '../accounts/useUser';
import { useRefetchWhileUpdating } from '../listings/useRefetchWhileUpdating';
import { useOnline } from '../useOnline';
import { useWords } from '../useWords';

export const useCart = () => useCartQuery(useUser() !== null);

/** Stock and prices move without the buyer being told, so a screen that shows them asks again. */
export function useFreshCart() {
  const query = useCart();
  const { refetch } = query;
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
  const lines = cartLinesOf(query.data);
  useRefetchWhileUpdating(
    lines.some(line => line.updating),
    refetch
  );
  const isChanging = useIsCartChanging();
  const toOrder = query.data ? withoutWaiting(query.data).groups : [];
  const isBlocked = toOrder.length === 0 || toOrder.some(group => group.lines.some(line => line.problem));
  return { query, toOrder, isChanging, isEmpty: lines.length === 0, isBlocked };
}

export const useCartCount = (): number => cartLinesOf(useCart().data).reduce((count, line) => count + line.qty, 0);

export function useCartLine({ listingId, size, qty: storedQty, maxQty, problem }: CartLine) {
  const { t } = useWords();
  const online = useOnline();
  const write = useCartLineMutation();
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
