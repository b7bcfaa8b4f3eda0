import type { Listing } from '@marketplace/contract/api/listings';
import { sizesLeftOf, sizesOf } from '@marketplace/contract/listings/stock';
import { useState } from 'react';
import { showToast } from '../../contexts/toasts';
import { cartLinesOf, useAddToCartMutation } from '../../queries/cart';
import { useUser } from '../accounts/useUser';
import { useWithAccount } from '../accounts/useWithAccount';
import { useGo } from '../useGo';
import { useWords } from '../useWords';
import { useCart } from './useCart';

export function useAddToCart(listing: Listing, pickedSize: string | null | undefined) {
  const { t } = useWords();
  const go = useGo();
  const user = useUser();
  const withAccount = useWithAccount();
  const lines = cartLinesOf(useCart().data);
  const [isAskingSize, setAskingSize] = useState(false);

  const sizes = sizesLeftOf(listing);
  // The last of several sizes is still asked for, since it may not be the buyer's.
  const chosenSize = pickedSize ?? (sizesOf(listing).length > 1 ? undefined : (sizes[0]?.id ?? null));
  const viewCart = () => go.to('Cart');

  const adding = useAddToCartMutation(listing.id, () =>
    showToast({ text: t('orders.cart.added'), actions: [{ label: t('orders.cart.view'), onPress: viewCart }] })
  );

  function addInSize(size: string | null) {
    setAskingSize(false);
    withAccount(() => adding.mutate(size));
  }

  return {
    isOffered: listing.state === 'live' && !listing.shop.awayUntil && listing.shop.ownerId !== user?.id,
    isInCart: lines.some(line => line.listingId === listing.id && line.size === chosenSize),
    isAdding: adding.isPending,
    sizes,
    isAskingSize,
    add: () => (chosenSize === undefined ? setAskingSize(true) : addInSize(chosenSize)),
    addInSize,
    stopAskingSize: () => setAskingSize(false),
    viewCart,
  };
}
