import { useWaitingQuery } from '../../queries/waiting';
import { useUser } from '../accounts/useUser';

export function useWaiting() {
  const isModerator = useUser()?.role === 'moderator';
  return useWaitingQuery(isModerator).data;
}

export function useWaitingTotal(): number {
  const waiting = useWaiting();
  return waiting ? waiting.listings + waiting.cases + waiting.accounts : 0;
}
