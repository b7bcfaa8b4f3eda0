import { useApiInfiniteQuery } from './useApiInfiniteQuery';
import { mutationHook } from './useApiMutation';
import { useApiQuery } from './useApiQuery';

export const useServiceQuery = (id: string) => useApiQuery('GET /services/:id', { params: { id } });

export const useOwnServicesQuery = (shopId: string) => useApiInfiniteQuery('GET /shops/:id/services', { params: { id: shopId } });

export const useCreateServiceMutation = mutationHook('POST /services');
export const useReplaceServiceMutation = mutationHook('PUT /services/:id');
export const useDeleteServiceMutation = mutationHook('DELETE /services/:id');
