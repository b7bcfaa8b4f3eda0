import { useEffect } from 'react';
import { useServices } from '../../contexts/services';
import { refetchRate, useExchangeRateQuery } from '../../queries/exchangeRate';
import { isInitialLoad } from '../isInitialLoad';

/** Until a moderator has set a rate the server has none, and prices show no "≈". */
export function useExchangeRate() {
  const rate = useExchangeRateQuery();
  return { cdfPerUsd: rate.data?.cdfPerUsd, isLoading: isInitialLoad(rate) };
}

/** Refetches a list and the exchange rate when the list was sorted at another rate, or its "≈" prices would look out of order. */
export function useSameRate(rateOfList: number | undefined): void {
  const services = useServices();
  const { cdfPerUsd } = useExchangeRate();
  useEffect(() => {
    if (rateOfList && rateOfList !== cdfPerUsd) void refetchRate(services, { withSearches: cdfPerUsd !== undefined });
  }, [rateOfList, cdfPerUsd, services]);
}
