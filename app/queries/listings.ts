import { deviceId } from '../repositories/deviceId';
import type { AppServices } from '../services/appServices';
import { useApiInfiniteQuery } from './useApiInfiniteQuery';
import { EXTRA, useApiQuery } from './useApiQuery';

export const useListingQuery = (id: string) =>
  useApiQuery('GET /listings/:id', { params: { id }, persist: true, refetchOnMount: 'always' });

export const useSimilarListingsQuery = (id: string, limit: number) =>
  useApiQuery('GET /listings/:id/similar', { params: { id }, query: { limit }, meta: EXTRA });

export const useReviewsQuery = (id: string, limit: number, enabled: boolean) =>
  useApiInfiniteQuery('GET /listings/:id/reviews', { params: { id }, query: { limit }, enabled });

export const countView = async ({ api }: AppServices, id: string): Promise<void> =>
  api.call('POST /listings/:id/views', { params: { id }, body: { deviceId: await deviceId() }, refetchesNothing: true });
