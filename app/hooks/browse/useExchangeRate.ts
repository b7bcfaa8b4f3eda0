import { useReply } from '../api/useReply';

const FRESH_MS = 60 * 60 * 1000;

/** Until a moderator has set a rate the server has none, and prices show no "≈". */
export function useExchangeRate() {
  const { data, isLoading } = useReply('GET /exchange-rate', { persist: true, staleTime: FRESH_MS, retry: false, retryOnMount: false });
  return { cdfPerUsd: data?.cdfPerUsd, isLoading };
}
