import { photoPath } from '@marketplace/contract/references';
import { useEffect } from 'react';
import { useFavouritesQuery, useFollowsQuery } from '../../queries/saved';
import { cachePictures } from '../../services/media/cachePictures';
import { serverUrl } from '../../utils/serverUrl';
import { useUser } from '../accounts/useUser';
import { useCacheNumbers } from '../contact/useShopNumbers';
import { useSavedIds } from './useSaved';

/** Keeps favourites, their photos and their sellers' numbers on the device, so that they show offline even if their screen was never opened. */
export function useOfflineFavourites(): void {
  const isSignedIn = useUser() !== null;
  useSavedIds({ refetchOnMount: true });
  useFollowsQuery(isSignedIn);
  const { items } = useFavouritesQuery(isSignedIn);
  const cacheNumbers = useCacheNumbers();
  useEffect(() => {
    if (items.length === 0) return;
    cacheNumbers(items.map(card => card.shopId));
    cachePictures(items.map(card => serverUrl(photoPath(card.photo.key, 'thumb'))));
  }, [items, cacheNumbers]);
}
