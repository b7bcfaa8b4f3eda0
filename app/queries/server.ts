import { useApiQuery } from './useApiQuery';

const INFO_FRESH_MS = 60 * 60 * 1000;

export const useServerInfoQuery = () => useApiQuery('GET /info', { persist: true, staleTime: INFO_FRESH_MS });
