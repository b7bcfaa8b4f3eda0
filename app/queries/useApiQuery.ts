import type { Reply } from '@marketplace/contract/api/index';
import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '../contexts/services';
import { OFFLINE_LIFE_MS } from '../repositories/queryCache';
import type { CallInput, LastArgument, LooseInput, ReadCall } from '../services/api/calls';
import { replyKey } from '../services/api/queries';

export interface Persistence {
  /** Keeps the reply on the device, to be read offline and after a restart. */
  persist?: boolean;
}

export const persistence = (persist: boolean | undefined) => (persist ? { meta: { persist }, gcTime: OFFLINE_LIFE_MS } : {});

/** A query's `meta`, for what a screen is usable without. The website takes over from the server's page without waiting for it. */
export const EXTRA = { isExtra: true };

export type QueryOptions<C extends ReadCall> = Persistence & Omit<UseQueryOptions<Reply<C>>, 'queryKey' | 'queryFn'>;

/** One GET, with React Query's options beside the call's input: `useApiQuery('GET /shops/:id', { params: { id }, enabled })`. */
export function useApiQuery<C extends ReadCall>(
  call: C,
  ...[given]: LastArgument<CallInput<C> & QueryOptions<C>>
): UseQueryResult<Reply<C>> {
  const { api } = useServices();
  const { params, query, body, persist, ...options } = (given ?? {}) as LooseInput & QueryOptions<C>;
  return useQuery<Reply<C>>({
    queryKey: replyKey(call, { params, query }),
    queryFn: ({ signal }) => api.send(call, { params, query, signal }),
    ...persistence(persist),
    ...options,
  });
}
