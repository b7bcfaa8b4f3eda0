import type { Sent } from '@marketplace/contract/api/index';
import { replyKey } from '../services/api/queries';
import { useApiInfiniteQuery } from './useApiInfiniteQuery';
import { mutationHook } from './useApiMutation';
import { useApiQuery } from './useApiQuery';

export const useOwnListingsQuery = (query: Sent<'GET /me/listings', 'query'>) =>
  useApiInfiniteQuery('GET /me/listings', { query, persist: !query.q, keepPrevious: true, staleTime: 0 });

export const useListingDefaultsQuery = (enabled: boolean) => useApiQuery('GET /me/listing-defaults', { persist: true, enabled });

/** Under the listing's path, so that it goes stale when a sale, a promotion or a moderator changes the listing. */
export const workingCopyKey = (id: string | undefined) => replyKey('GET /listings/:id/draft', { params: { id } });

export const useMarkSoldMutation = mutationHook('POST /listings/:id/sold');
export const useRelistMutation = mutationHook('DELETE /listings/:id/sold');
export const useDuplicateMutation = mutationHook('POST /listings/:id/duplicate');
