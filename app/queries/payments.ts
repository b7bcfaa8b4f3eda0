import { useApiInfiniteQuery } from './useApiInfiniteQuery';
import { mutationHook } from './useApiMutation';

export const usePaymentsQuery = () => useApiInfiniteQuery('GET /payments', { persist: true, staleTime: 0 });

export const useRecordPaymentMutation = mutationHook('POST /payments');
export const useVoidPaymentMutation = mutationHook('POST /payments/:id/void');
