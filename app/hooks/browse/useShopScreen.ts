import { usePages } from '../api/usePages';
import { useReply } from '../api/useReply';
import { useUser } from '../session/useUser';
import { useScreenParams } from '../useGo';

export function useShopScreen() {
  const [{ id }] = useScreenParams('Shop');
  const shop = useReply('GET /shops/:id', { params: { id }, persist: true });
  const listings = usePages('GET /shops/:id/listings', { params: { id }, persist: true });
  const user = useUser();
  const refetch = () => Promise.all([shop.refetch(), listings.refetch()]);
  return { shop, listings: { ...listings, refetch }, isOwn: user?.shopId === id, isBlocked: user?.blockedIds.includes(id) ?? false };
}
