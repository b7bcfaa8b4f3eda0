import { isHidden, PATHS_IN_SCOPE, type Scope } from '@marketplace/contract/listings/hiding';
import type { QueryClient } from '@tanstack/react-query';
import { isCheapToRefetch, underPaths } from '../api/queries';
import { isLongSearch } from '../api/staleness';

interface Entry {
  id?: string;
  shopId?: string;
}
interface Cached extends Entry {
  items?: Entry[];
  pages?: Cached[];
}

/** Gives `cached` itself when nothing is dropped. */
function without(cached: Cached, isUnwanted: (entry: Entry) => boolean): Cached {
  if (cached.items?.some(isUnwanted)) return { ...cached, items: cached.items.filter(entry => !isUnwanted(entry)) };
  const pages = cached.pages?.map(page => without(page, isUnwanted));
  return pages?.some((page, index) => page !== cached.pages?.[index]) ? { ...cached, pages } : cached;
}

function dropFromLists(queryClient: QueryClient, paths: readonly string[], isUnwanted: (entry: Entry) => boolean): void {
  for (const query of queryClient.getQueryCache().findAll(underPaths(paths))) {
    const { queryKey, state } = query;
    const kept = state.data && without(state.data, isUnwanted);
    if (kept === state.data) continue;
    queryClient.setQueryData(queryKey, kept, { updatedAt: state.dataUpdatedAt });
    // A short list has gaps to fill, unless the server's news has already started that. A long one's next page would undo the drop.
    if (state.fetchStatus === 'fetching' ? isLongSearch(query) : isCheapToRefetch(query))
      void queryClient.invalidateQueries({ queryKey, exact: true });
  }
}

export function dropHidden(queryClient: QueryClient, hiddenIds: Record<Scope, string[]>): void {
  for (const scope of ['browse', 'lookup'] as const)
    dropFromLists(queryClient, PATHS_IN_SCOPE[scope], entry => isHidden(hiddenIds[scope], entry));
  const cache = queryClient.getQueryCache();
  for (const query of cache.findAll({ ...underPaths(['/listings']), type: 'inactive' })) {
    if (isHidden(hiddenIds.lookup, query.state.data ?? {})) cache.remove(query);
  }
}

/** Brings back what is no longer hidden. Shorter lists are refetched when the server names them as stale. */
export const refillLongSearches = (queryClient: QueryClient): void => void queryClient.invalidateQueries({ predicate: isLongSearch });
