import { useApiInfiniteQuery } from './useApiInfiniteQuery';
import { mutationHook } from './useApiMutation';
import { useApiQuery } from './useApiQuery';

export const usePriceEditsQuery = () => useApiInfiniteQuery('GET /moderation/price-edits', { query: { limit: 50 }, staleTime: 0 });
export const useApprovePricesMutation = mutationHook('POST /moderation/price-edits/approvals');

export const useStandingApprovalQuery = () => useApiQuery('GET /moderation/standing-approval');
export const useStandingApprovalMutation = mutationHook('PUT /moderation/standing-approval', { showsOwnError: true });
