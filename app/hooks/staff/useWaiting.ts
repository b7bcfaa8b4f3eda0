import { useReply } from '../api/useReply';
import { useUser } from '../session/useUser';

export function useWaiting() {
  const isModerator = useUser()?.role === 'moderator';
  return useReply('GET /moderation/waiting', { enabled: isModerator }).data;
}

export function useWaitingTotal(): number {
  const waiting = useWaiting();
  return waiting ? waiting.listings + waiting.cases + waiting.accounts : 0;
}
