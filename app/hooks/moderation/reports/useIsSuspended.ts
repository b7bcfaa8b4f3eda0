import { useShopQuery } from '../../../queries/shops';
import { useUser } from '../../accounts/useUser';

/** Whether the person's own shop is suspended. */
export function useIsSuspended(): boolean {
  const id = useUser()?.shopId ?? '';
  return useShopQuery(id).data?.suspended ?? false;
}
