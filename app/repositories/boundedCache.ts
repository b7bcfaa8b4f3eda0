import type { DehydratedState, InfiniteData } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import { failedWith } from '../utils/failure';

type StoredQuery = DehydratedState['queries'][number];

/** Android cannot read back a stored value over 2 MB, and a UTF-16 unit takes at most three bytes of UTF-8. */
export const MAX_STORED_LENGTH = 600_000;
const MAX_PAGES = 3;
const MAX_FAVOURITE_PAGES = 15;

// What is kept before anything else, however long ago it was fetched.
const ESSENTIAL = /^\/(feed|deals|exchange-rate|me\/(saved|favourites|follows))$/;
const isEssential = ({ queryKey: [path] }: StoredQuery) => ESSENTIAL.test(String(path));

function trimmed(query: StoredQuery): StoredQuery {
  const { pages, pageParams } = (query.state.data ?? {}) as Partial<InfiniteData<unknown>>;
  const kept = query.queryKey[0] === '/me/favourites' ? MAX_FAVOURITE_PAGES : MAX_PAGES;
  const data = pages && pageParams ? { pages: pages.slice(0, kept), pageParams: pageParams.slice(0, kept) } : query.state.data;
  // The error of a failed refetch is not stored: it would be out of date after a restart.
  return { ...query, state: { ...query.state, data, status: 'success', error: null, fetchFailureCount: 0, fetchFailureReason: null } };
}

/** The cache as text of bounded length: long lists lose their last pages, and what was fetched longest ago is left out. */
export function writeBounded(client: PersistedClient): string {
  const withQueries = (queries: StoredQuery[]) => JSON.stringify({ ...client, clientState: { mutations: [], queries } });
  let room = MAX_STORED_LENGTH - withQueries([]).length;
  const fitting = client.clientState.queries
    .filter(query => !failedWith(query.state.error, 'not_found', 'forbidden'))
    .sort((a, b) => Number(isEssential(b)) - Number(isEssential(a)) || b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .map(trimmed)
    .filter(query => {
      const length = JSON.stringify(query).length + 1;
      if (length > room) return false;
      room -= length;
      return true;
    });
  return withQueries(fitting);
}
