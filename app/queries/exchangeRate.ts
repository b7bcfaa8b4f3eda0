import type { AppServices } from '../services/appServices';
import { useApiQuery } from './useApiQuery';

const FRESH_MS = 5 * 60 * 1000;

/** Until a moderator has set a rate the server has none, and asking again is no use. */
export const useExchangeRateQuery = () =>
  useApiQuery('GET /exchange-rate', { persist: true, staleTime: FRESH_MS, retry: false, retryOnMount: false });

export const refetchRate = ({ refresh }: AppServices, { withSearches }: { withSearches: boolean }) =>
  refresh(withSearches ? ['/exchange-rate', '/search'] : ['/exchange-rate']);
