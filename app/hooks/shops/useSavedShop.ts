import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../contexts/services';
import type { SavedShop } from './useShopForm';

/** Always from the server: a form that started from old numbers would publish them again. */
export function useSavedShop(id: string) {
  const { api } = useServices();
  return useQuery({
    queryKey: ['shop form', id],
    gcTime: 0,
    staleTime: Infinity,
    async queryFn(): Promise<SavedShop> {
      const input = { params: { id } };
      const [shop, numbers] = await Promise.all([api.call('GET /shops/:id', input), api.call('GET /shops/:id/contact', input)]);
      return { shop, numbers };
    },
  });
}
