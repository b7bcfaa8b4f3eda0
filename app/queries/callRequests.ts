import { useApiInfiniteQuery } from './useApiInfiniteQuery';
import { mutationHook } from './useApiMutation';

/** Not kept on the device, since a buyer may take their number back. */
export const useCallRequestsQuery = () => useApiInfiniteQuery('GET /me/call-requests', { staleTime: 0 });

export const useRequestCallMutation = mutationHook('PUT /listings/:id/call-request');
export const useWithdrawCallRequestMutation = mutationHook('DELETE /listings/:id/call-request');
export const useClearCallRequestMutation = mutationHook('DELETE /me/call-requests/:id', { refetchOnError: ['/me/call-requests'] });
