import type { Listing } from '@marketplace/contract/api/listings';
import { offeredSizes } from '@marketplace/contract/catalogue/wording';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from '../../contexts/services';
import { showFailure, showToast } from '../../contexts/toasts';
import { replyKey } from '../../services/api/queries';
import { useUser } from '../accounts/useUser';
import { useWithAccount } from '../accounts/useWithAccount';
import { useGo } from '../useGo';
import { useWords } from '../useWords';
import { cartLinesOf, useCart } from './useCart';

export function useAddToCart(listing: Listing, pickedSize: string | null | undefined) {
  const { api, queryClient } = useServices();
  const { t } = useWords();
  const go = useGo();
  const user = useUser();
  const withAccount = useWithAccount();
  const lines = cartLinesOf(useCart().data);
  const [isAskingSize, setAskingSize] = useState(false);

  const sizes = listing.category ? offeredSizes(listing.category, listing.attributes) : [];
  const chosenSize = pickedSize ?? (sizes.length > 1 ? undefined : (sizes[0]?.id ?? null));
  const isLine = (size: string | null | undefined) => (line: (typeof lines)[number]) => line.listingId === listing.id && line.size === size;
  const viewCart = () => go.to('Cart');

  // A line that is already there keeps its quantity, so neither a repeat nor a guest who signs in changes it.
  const adding = useMutation({
    async mutationFn(size: string | null) {
      const cart = await api.call('GET /cart');
      if (cartLinesOf(cart).some(isLine(size))) return cart;
      return api.call('PUT /cart/:listingId', { params: { listingId: listing.id }, body: { qty: 1, size } });
    },
    onSuccess(cart) {
      queryClient.setQueryData(replyKey('GET /cart'), cart);
      showToast({ text: t('orders.cart.added'), actions: [{ label: t('orders.cart.view'), onPress: viewCart }] });
    },
    onError: error => showFailure(error),
  });

  function addInSize(size: string | null) {
    setAskingSize(false);
    withAccount(() => adding.mutate(size));
  }

  return {
    isOffered: listing.state === 'live' && listing.shop.ownerId !== user?.id,
    isInCart: lines.some(isLine(chosenSize)),
    isAdding: adding.isPending,
    sizes,
    isAskingSize,
    add: () => (chosenSize === undefined ? setAskingSize(true) : addInSize(chosenSize)),
    addInSize,
    stopAskingSize: () => setAskingSize(false),
    viewCart,
  };
}
