import { useApiInfiniteQuery } from './useApiInfiniteQuery';
import { mutationHook } from './useApiMutation';
import { useApiQuery } from './useApiQuery';

export const useRefusedBuyersQuery = () => useApiInfiniteQuery('GET /me/refused-buyers');

export const useRefusedBuyerQuery = (id: string) => useApiQuery('GET /me/refused-buyers', { query: { id } });

export const useRefuseBuyerMutation = mutationHook('PUT /me/refused-buyers/:id');
export const useAcceptBuyerMutation = mutationHook('DELETE /me/refused-buyers/:id');
