import { useReply } from '../api/useReply';
import { isFirstWait } from './isFirstWait';

const FRESH_MS = 60 * 60 * 1000;

/** Until a moderator has set a rate the server has none, and prices show no "≈". */
export function useExchangeRate() {
  const rate = useReply('GET /exchange-rate', { persist: true, staleTime: FRESH_MS, retry: false, retryOnMount: false });
  return { cdfPerUsd: rate.data?.cdfPerUsd, isLoading: isFirstWait(rate) };
}
