import type { Sent } from '@marketplace/contract/api/index';
import { LIMITS } from '@marketplace/contract/limits';
import { useQuery } from '@tanstack/react-query';
import { useServices } from '../contexts/services';
import { replyKey } from '../services/api/queries';
import { fetchNumbers } from '../services/contact/numbers';
import { useApiInfiniteQuery } from './useApiInfiniteQuery';
import { EXTRA, useApiQuery, type Persistence } from './useApiQuery';

export const useShopQuery = (id: string, options?: Persistence) =>
  useApiQuery('GET /shops/:id', { params: { id }, enabled: id !== '', ...options });

/** A handle never passes to another shop. */
export const useShopIdQuery = (handle: string) =>
  useApiQuery('GET /shops/by-handle/:handle', { params: { handle }, persist: true, staleTime: Infinity });

export const useShopListingsQuery = (id: string, query: Sent<'GET /shops/:id/listings', 'query'> = {}) =>
  useApiInfiniteQuery('GET /shops/:id/listings', { params: { id }, query, persist: !query.q, keepPrevious: true });

export const useShopCategoriesQuery = (id: string) => useApiQuery('GET /shops/:id/categories', { params: { id }, persist: true });

export const useShopSampleQuery = (id: string, limit: number) =>
  useApiQuery('GET /shops/:id/listings', { params: { id }, query: { limit }, meta: EXTRA });

/** All of them, for the shop's page. */
export const useShopServicesQuery = (id: string) =>
  useApiQuery('GET /shops/:id/services', { params: { id }, query: { limit: LIMITS.servicesPerShop }, persist: true });

export function useShopNumbersQuery(id: string, enabled: boolean) {
  const { api } = useServices();
  return useQuery({ queryKey: replyKey('GET /shops/:id/contact', { params: { id } }), queryFn: () => fetchNumbers(api, id), enabled });
}

/** What moderators have found against a shop, or one of its listings. It is kept on the device, as the shop's number is. */
export const useWarningQuery = (id: string, listingId?: string) =>
  useApiQuery('GET /shops/:id/warning', { params: { id }, query: { listingId }, persist: true, staleTime: 0 });
