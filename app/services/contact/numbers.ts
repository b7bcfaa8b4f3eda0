import type { ShopNumbers } from '@marketplace/contract/api/contact';
import { onlineManager } from '@tanstack/react-query';
import { changeContactBook, contactBook } from '../../repositories/contactBook';
import { failedWith } from '../../utils/failure';
import type { ApiClient } from '../api/client';

// About one round trip on 3G, and short enough for a browser to still allow a new tab.
const RECHECK_WAIT_MS = 600;
const MAX_CACHED_SHOPS = 600;
const RECHECK_SAVED_MS = 3 * 24 * 60 * 60 * 1000;

const remember = (id: string, numbers?: ShopNumbers) =>
  changeContactBook(({ shops }) => ({
    shops: [...(numbers ? [{ id, numbers, fetchedAt: Date.now() }] : []), ...shops.filter(shop => shop.id !== id)].slice(
      0,
      MAX_CACHED_SHOPS
    ),
  }));

/** Also keeps them on the device, so that Call works without data. */
export async function fetchNumbers(api: ApiClient, shopId: string): Promise<ShopNumbers> {
  try {
    const numbers = await api.call('GET /shops/:id/contact', { params: { id: shopId } });
    await remember(shopId, numbers);
    return numbers;
  } catch (error) {
    if (failedWith(error, 'not_found')) await remember(shopId);
    throw error;
  }
}

/** The seller may have changed a number since it was cached. With no quick answer, the cached ones are the best that there is. */
export async function recheckNumbers(api: ApiClient, shopId: string, cached: ShopNumbers): Promise<ShopNumbers> {
  if (!onlineManager.isOnline()) return cached;
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(cached), RECHECK_WAIT_MS);
    fetchNumbers(api, shopId)
      .then(resolve, (error: unknown) => (failedWith(error, 'not_found') ? reject(error) : resolve(cached)))
      .finally(() => clearTimeout(timer));
  });
}

const isFresh = (shopId: string) =>
  contactBook.getState().shops.some(shop => shop.id === shopId && Date.now() - shop.fetchedAt < RECHECK_SAVED_MS);

/** Fetches the numbers of saved listings' shops, one at a time so as to leave the network to what is on screen. */
export async function cacheNumbers(api: ApiClient, shopIds: readonly string[]): Promise<void> {
  for (const shopId of new Set(shopIds)) {
    try {
      if (!isFresh(shopId)) await fetchNumbers(api, shopId);
    } catch (error) {
      // With no network, or past the daily limit, the rest would fail too.
      if (!failedWith(error, 'not_found')) return;
    }
  }
}
