import type { Reply } from '@marketplace/contract/api/index';
import { replyKey } from '../services/api/queries';
import type { AppServices } from '../services/appServices';
import { useApiQuery } from './useApiQuery';

const FRESH_MS = 5 * 60 * 1000;

/** Until a moderator has set a rate the server has none, and asking again is no use. */
export const useExchangeRateQuery = () =>
  useApiQuery('GET /exchange-rate', { persist: true, staleTime: FRESH_MS, retry: false, retryOnMount: false });

/** The rate that the app last showed, without asking for it. */
export const cachedRate = ({ queryClient }: AppServices): number | undefined =>
  queryClient.getQueryData<Reply<'GET /exchange-rate'>>(replyKey('GET /exchange-rate'))?.cdfPerUsd;

export const refetchRate = ({ refresh }: AppServices, { withSearches }: { withSearches: boolean }) =>
  refresh(withSearches ? ['/exchange-rate', '/search'] : ['/exchange-rate']);
