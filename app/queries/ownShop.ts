import { useQuery } from '@tanstack/react-query';
import { useServices } from '../contexts/services';
import { mutationHook } from './useApiMutation';
import { useApiQuery } from './useApiQuery';

/** Always from the server: a form that started from old numbers would publish them again. */
export function useOwnShopQuery(id: string) {
  const { api } = useServices();
  return useQuery({
    queryKey: ['shop form', id],
    gcTime: 0,
    staleTime: Infinity,
    async queryFn() {
      const input = { params: { id } };
      const [shop, numbers] = await Promise.all([api.call('GET /shops/:id', input), api.call('GET /shops/:id/contact', input)]);
      return { shop, numbers };
    },
  });
}

export const useBusinessQuery = () => useApiQuery('GET /me/business', { persist: true, staleTime: 0 });

// Another device may have opened it.
export const useOpenShopMutation = mutationHook('POST /shops', { refetchOnError: ['/me'] });
export const useChangeShopMutation = mutationHook('PATCH /shops/:id');
export const useNumberCodeMutation = mutationHook('POST /shops/number-code');
