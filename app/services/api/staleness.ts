import { SEARCH_PATHS } from '@marketplace/contract/listings/hiding';
import { covers } from '@marketplace/contract/stalePaths';
import type { Query, QueryClient } from '@tanstack/react-query';
import { CallFailure } from '../../utils/failure';
import { methodOf, pathOf } from './calls';
import { isCheapToRefetch } from './queries';
import type { Transport } from './transport';

const EVERYTHING = ['', '/me'];

const isUnder = (paths: readonly string[], { queryKey: [path] }: Query) => covers(paths, String(path));

/** The feed or a search, scrolled so far that refetching it unasked would cost too much. */
export const isLongSearch = (query: Query): boolean => isUnder(SEARCH_PATHS, query) && !isCheapToRefetch(query);

/** Refetches what the server names as stale, in the reply to a write or on the socket. */
export function followStaleness(queryClient: QueryClient, reloadUser: () => void) {
  const named = new Set<string>();
  const unansweredWrites = new Set<string>();
  let writesUnderWay = 0;

  function refetchNamed() {
    const paths = [...named];
    named.clear();
    if (paths.includes('/me')) reloadUser();
    void queryClient.invalidateQueries({ predicate: query => isUnder(paths, query) && isLongSearch(query), refetchType: 'none' });
    void queryClient.invalidateQueries({ predicate: query => isUnder(paths, query) && !isLongSearch(query) });
  }
  const name = (paths: readonly string[]) => paths.forEach(path => named.add(path));

  return {
    /** The socket repeats what this device's own write is about to be told, so it waits for the reply, and both cost one refetch. */
    onStale(paths: readonly string[]) {
      name(paths);
      if (writesUnderWay === 0) refetchNamed();
    },

    watching:
      (transport: Transport): Transport =>
      async (call, input, token) => {
        if (!token || input.refetchesNothing || methodOf(call) === 'GET') return transport(call, input, token);
        const write = methodOf(call) + pathOf(call, input.params);
        // What a lost reply named is unknown, and its repeat may change nothing.
        const noteAnswer = () => unansweredWrites.delete(write) && name(EVERYTHING);
        writesUnderWay++;
        try {
          const reply = await transport(call, { ...input, onStale: name }, token);
          noteAnswer();
          return reply;
        } catch (error) {
          if (error instanceof CallFailure && error.status) noteAnswer();
          else unansweredWrites.add(write);
          throw error;
        } finally {
          writesUnderWay--;
          refetchNamed();
        }
      },
  };
}
