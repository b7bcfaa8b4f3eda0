import { photoPath } from '@marketplace/contract/references';
import { useEffect } from 'react';
import { keepPictures } from '../../services/photos/keepPictures';
import { serverUrl } from '../../utils/serverUrl';
import { usePages } from '../api/usePages';
import { useKeepNumbers } from '../contact/useShopNumbers';
import { useUser } from '../session/useUser';
import { useSavedIds } from './useSaved';

export const useFavouriteCards = (enabled = true) => usePages('GET /me/favourites', { persist: true, enabled });
export const useFollowedShops = (enabled = true) => usePages('GET /me/follows', { persist: true, enabled });

/** Keeps favourites, their photos and their sellers' numbers on the device, so that they show offline even if their screen was never opened. */
export function useFavouritesKeptOffline(): void {
  const isSignedIn = useUser() !== null;
  useSavedIds({ refetchOnMount: true });
  useFollowedShops(isSignedIn);
  const { items } = useFavouriteCards(isSignedIn);
  const keepNumbers = useKeepNumbers();
  useEffect(() => {
    if (items.length === 0) return;
    keepNumbers(items.map(card => card.shopId));
    keepPictures(items.map(card => serverUrl(photoPath(card.photo.key, 'thumb'))));
  }, [items, keepNumbers]);
}
