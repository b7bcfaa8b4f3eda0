import type { Sent } from '@marketplace/contract/api/index';
import { useApiInfiniteQuery } from './useApiInfiniteQuery';
import { mutationHook } from './useApiMutation';
import { useApiQuery, type QueryOptions } from './useApiQuery';

export const useServiceRequestsQuery = (query: Sent<'GET /service-requests', 'query'>) =>
  useApiInfiniteQuery('GET /service-requests', { query, persist: true, staleTime: 0 });

export const useServiceRequestQuery = (id: string, options?: QueryOptions<'GET /service-requests/:id'>) =>
  useApiQuery('GET /service-requests/:id', { params: { id }, ...options });

// The seller may have changed a price or a package.
export const useRequestServiceMutation = mutationHook('POST /service-requests', { refetchOnError: ['/services'] });
export const useCloseRequestMutation = mutationHook('POST /service-requests/:id/close');
