import type { SavedIds } from '@marketplace/contract/api/saved';
import { replyKey } from '../services/api/queries';
import type { AppServices } from '../services/appServices';
import { useApiInfiniteQuery } from './useApiInfiniteQuery';
import { useApiQuery } from './useApiQuery';

export type SavedKind = keyof SavedIds;

export const useSavedIdsQuery = (options: { enabled: boolean; refetchOnMount: boolean }) =>
  useApiQuery('GET /me/saved', { persist: true, ...options });

export const useFavouritesQuery = (enabled = true) => useApiInfiniteQuery('GET /me/favourites', { persist: true, enabled });

export const useFollowsQuery = (enabled = true) => useApiInfiniteQuery('GET /me/follows', { persist: true, enabled });

export async function setSaved({ api, queryClient }: AppServices, kind: SavedKind, id: string, isOn: boolean): Promise<void> {
  const method = isOn ? 'PUT' : 'DELETE';
  if (kind === 'listingIds') await api.call(`${method} /me/favourites/:listingId`, { params: { listingId: id } });
  else await api.call(`${method} /me/follows/:shopId`, { params: { shopId: id } });

  queryClient.setQueryData<SavedIds>(replyKey('GET /me/saved'), (saved = { listingIds: [], shopIds: [] }) => ({
    ...saved,
    [kind]: [...saved[kind].filter(other => other !== id), ...(isOn ? [id] : [])],
  }));
}
