import { replyKey } from '../services/api/queries';
import type { AppServices } from '../services/appServices';
import { persistence, useApiQuery } from './useApiQuery';

const INFO_FRESH_MS = 60 * 60 * 1000;

export const useServerInfoQuery = () => useApiQuery('GET /info', { persist: true, staleTime: INFO_FRESH_MS });

/** Asked before the first screen is drawn, since a first reply is what shows that the device's clock is wrong. */
export const prefetchServerInfo = ({ api, queryClient }: AppServices): void =>
  void queryClient.prefetchQuery({ queryKey: replyKey('GET /info'), queryFn: () => api.call('GET /info'), ...persistence(true) });
