import { mutationHook } from './useApiMutation';
import { useApiQuery } from './useApiQuery';

export const useOverviewQuery = () => useApiQuery('GET /overview', { staleTime: 0 });

export const useSecondFactorQuery = () => useApiQuery('GET /me/second-factor', { staleTime: 0 });
export const useSecondFactorMutation = mutationHook('POST /me/second-factor');
