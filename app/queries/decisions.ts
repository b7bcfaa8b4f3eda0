import { useApiInfiniteQuery } from './useApiInfiniteQuery';
import { mutationHook } from './useApiMutation';

export const useOwnDecisionsQuery = () => useApiInfiniteQuery('GET /me/decisions');

export const useAnswerMutation = mutationHook('POST /me/decisions/:id/answer');
