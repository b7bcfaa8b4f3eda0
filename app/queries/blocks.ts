import { useApiInfiniteQuery } from './useApiInfiniteQuery';
import { mutationHook } from './useApiMutation';
import { useApiQuery } from './useApiQuery';

export const useBlockedShopsQuery = () => useApiInfiniteQuery('GET /me/blocks');

/** The blocked shop that sells this listing, if there is one. */
export const useBlockedSellerQuery = (listingId: string, enabled: boolean) =>
  useApiQuery('GET /me/blocks', { query: { listingId }, enabled });

export const useBlockMutation = mutationHook('PUT /me/blocks/:shopId');
export const useUnblockMutation = mutationHook('DELETE /me/blocks/:shopId');
