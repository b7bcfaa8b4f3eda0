import { useEffect } from 'react';
import { useClaimMutation } from '../../queries/moderation';

/** Takes the open listing or case out of colleagues' queues for a while. True if one of them had it first. */
export function useClaim(id: string): boolean {
  const { mutate, data } = useClaimMutation();
  useEffect(() => mutate({ body: { id } }), [mutate, id]);
  return data?.heldByColleague ?? false;
}
