import { useShopListingsQuery, useShopQuery, useShopServicesQuery } from '../../queries/shops';
import { useUser } from '../accounts/useUser';
import { isInitialLoad } from '../isInitialLoad';
import { useExchangeRate } from '../search/useExchangeRate';

export function useShopScreen(id: string) {
  const shop = useShopQuery(id, { persist: true });
  const listings = useShopListingsQuery(id);
  // Services go above the listings, which wait rather than be pushed down.
  const isSettling = isInitialLoad(useShopServicesQuery(id));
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
