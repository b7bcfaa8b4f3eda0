import type { QueryClient } from '@tanstack/react-query';
import { isCheapToRefetch, underPaths } from '../api/queries';

/** Where a listing stops showing once it has been reported. */
export const BROWSING_PATHS = ['/feed', '/deals', '/search', '/listings'];
/** Where a shop stops showing once it is blocked. Orders and reports keep it. */
export const PATHS_WITH_SHOPS = [...BROWSING_PATHS, '/shops', '/services', '/me/favourites', '/me/follows'];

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

function dropFromLists(queryClient: QueryClient, paths: string[], isUnwanted: (entry: Entry) => boolean): void {
  for (const query of queryClient.getQueryCache().findAll(underPaths(paths))) {
    const { queryKey, state } = query;
    const kept = state.data && without(state.data, isUnwanted);
    if (kept === state.data) continue;
    queryClient.setQueryData(queryKey, kept, { updatedAt: state.dataUpdatedAt });
    // A fetch under way would put the dropped entries back, and a short list has gaps to fill.
    if (state.fetchStatus === 'fetching' || isCheapToRefetch(query)) void queryClient.invalidateQueries({ queryKey, exact: true });
  }
}

export function dropReported(queryClient: QueryClient, listingIds: string[]): void {
  dropFromLists(queryClient, BROWSING_PATHS, ({ id = '' }) => listingIds.includes(id));
}

export function dropBlocked(queryClient: QueryClient, shopIds: string[]): void {
  const isBlocked = ({ id = '', shopId = id }: Entry) => shopIds.includes(shopId);
  dropFromLists(queryClient, PATHS_WITH_SHOPS, isBlocked);
  const listingQueries = queryClient.getQueryCache().findAll({ ...underPaths(['/listings']), type: 'inactive' });
  for (const query of listingQueries) if (isBlocked(query.state.data ?? {})) queryClient.getQueryCache().remove(query);
}
