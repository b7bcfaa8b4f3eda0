import { useApiInfiniteQuery } from './useApiInfiniteQuery';
import { mutationHook } from './useApiMutation';

export const useBlockedShopsQuery = () => useApiInfiniteQuery('GET /me/blocks');

export const useBlockMutation = mutationHook('PUT /me/blocks/:shopId');
export const useUnblockMutation = mutationHook('DELETE /me/blocks/:shopId');
