import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../contexts/services';
import { useShopNumbersQuery } from '../../queries/shops';
import { contactBook } from '../../repositories/contactBook';
import { cacheNumbers } from '../../services/contact/numbers';
import { failedWith } from '../../utils/failure';

/** Fetched as soon as a screen shows the buttons, so that a tap finds the number on the device. */
export function useShopNumbers(shopId: string, enabled = true) {
  const cached = useStore(contactBook, book => book.shops.find(shop => shop.id === shopId)?.numbers);
  const { data, error } = useShopNumbersQuery(shopId, enabled);
  const isGone = failedWith(error, 'not_found');
  return { numbers: isGone ? undefined : (cached ?? data), isGone };
}

/** For saved listings: gives a function that puts their shops' numbers on the device. */
export function useCacheNumbers(): (shopIds: readonly string[]) => void {
  const { api } = useServices();
  return useCallback(shopIds => void cacheNumbers(api, shopIds), [api]);
}
