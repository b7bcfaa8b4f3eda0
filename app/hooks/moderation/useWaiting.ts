import { useApiQuery } from '../../queries/useApiQuery';
import { useUser } from '../accounts/useUser';

export function useWaiting() {
  const isModerator = useUser()?.role === 'moderator';
  return useApiQuery('GET /moderation/waiting', { enabled: isModerator }).data;
}

export function useWaitingTotal(): number {
  const waiting = useWaiting();
  return waiting ? waiting.listings + waiting.cases + waiting.accounts : 0;
}
