import { useApiInfiniteQuery } from './useApiInfiniteQuery';
import { mutationHook } from './useApiMutation';

export const usePromotionsQuery = () => useApiInfiniteQuery('GET /promotions', { staleTime: 0 });

export const useStartPromotionMutation = mutationHook('POST /promotions');
export const useStopPromotionMutation = mutationHook('DELETE /promotions/:id');
