import { useReply } from '../api/useReply';
import { useUser } from '../session/useUser';

/** Whether the person's own shop is suspended. */
export function useIsSuspended(): boolean {
  const id = useUser()?.shopId ?? '';
  return useReply('GET /shops/:id', { params: { id }, enabled: id !== '' }).data?.suspended ?? false;
}
