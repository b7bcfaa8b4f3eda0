import { useEffect } from 'react';
import { useServices } from '../../contexts/services';
import { useApiQuery } from '../../queries/useApiQuery';
import { isInitialLoad } from '../isInitialLoad';

const FRESH_MS = 5 * 60 * 1000;

/** Until a moderator has set a rate the server has none, and prices show no "≈". */
export function useExchangeRate() {
  const rate = useApiQuery('GET /exchange-rate', { persist: true, staleTime: FRESH_MS, retry: false, retryOnMount: false });
  return { cdfPerUsd: rate.data?.cdfPerUsd, isLoading: isInitialLoad(rate) };
}

/** Refetches a list and the exchange rate when the list was sorted at another rate, or its "≈" prices would look out of order. */
export function useSameRate(rateOfList: number | undefined): void {
  const { refresh } = useServices();
  const { cdfPerUsd } = useExchangeRate();
  useEffect(() => {
    if (rateOfList && rateOfList !== cdfPerUsd) void refresh(cdfPerUsd ? ['/exchange-rate', '/search'] : ['/exchange-rate']);
  }, [rateOfList, cdfPerUsd, refresh]);
}
