import { useApiQuery } from '../../../queries/useApiQuery';
import { useUser } from '../../accounts/useUser';

/** Whether the person's own shop is suspended. */
export function useIsSuspended(): boolean {
  const id = useUser()?.shopId ?? '';
  return useApiQuery('GET /shops/:id', { params: { id }, enabled: id !== '' }).data?.suspended ?? false;
}
