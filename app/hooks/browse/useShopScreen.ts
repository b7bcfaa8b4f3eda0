import { LIMITS } from '@marketplace/contract/limits';
import { usePages } from '../api/usePages';
import { useReply } from '../api/useReply';
import { useUser } from '../session/useUser';
import { useScreenParams } from '../useGo';
import { isFirstWait } from './isFirstWait';
import { useExchangeRate } from './useExchangeRate';

export const useShopServices = (id: string) =>
  useReply('GET /shops/:id/services', { params: { id }, query: { limit: LIMITS.servicesPerShop }, persist: true });

export function useShopScreen() {
  const [{ id }] = useScreenParams('Shop');
  const shop = useReply('GET /shops/:id', { params: { id }, persist: true });
  const listings = usePages('GET /shops/:id/listings', { params: { id }, persist: true });
  // Services go above the listings, which wait rather than be pushed down.
  const isSettling = isFirstWait(useShopServices(id));
  // The cards wait for the rate, so it is asked for with the rest and not a round trip later.
  useExchangeRate();
  const user = useUser();
  const refetch = () => Promise.all([shop.refetch(), listings.refetch()]);
  return {
    shop,
    isSettling,
    listings: { ...listings, refetch },
    isOwn: user?.shopId === id,
    isBlocked: user?.blockedIds.includes(id) ?? false,
  };
}
