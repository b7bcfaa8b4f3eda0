import { useApiInfiniteQuery } from './useApiInfiniteQuery';
import { mutationHook } from './useApiMutation';

export const useExpensesQuery = () => useApiInfiniteQuery('GET /expenses', { persist: true, staleTime: 0 });

export const useRecordExpenseMutation = mutationHook('POST /expenses');
export const useDeleteExpenseMutation = mutationHook('DELETE /expenses/:id');
