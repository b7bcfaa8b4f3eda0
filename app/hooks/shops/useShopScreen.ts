import { LIMITS } from '@marketplace/contract/limits';
import { useApiInfiniteQuery } from '../../queries/useApiInfiniteQuery';
import { useApiQuery } from '../../queries/useApiQuery';
import { useUser } from '../accounts/useUser';
import { isInitialLoad } from '../isInitialLoad';
import { useExchangeRate } from '../search/useExchangeRate';
import { useScreenParams } from '../useGo';

export const useShopServices = (id: string) =>
  useApiQuery('GET /shops/:id/services', { params: { id }, query: { limit: LIMITS.servicesPerShop }, persist: true });

export function useShopScreen() {
  const [{ id }] = useScreenParams('Shop');
  const shop = useApiQuery('GET /shops/:id', { params: { id }, persist: true });
  const listings = useApiInfiniteQuery('GET /shops/:id/listings', { params: { id }, persist: true });
  // Services go above the listings, which wait rather than be pushed down.
  const isSettling = isInitialLoad(useShopServices(id));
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
