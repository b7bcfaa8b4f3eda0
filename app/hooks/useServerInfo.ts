import type { ServerInfo } from '@marketplace/contract/api/system';
import { useApiQuery } from '../queries/useApiQuery';

const FRESH_MS = 60 * 60 * 1000;

export const useServerInfo = (): ServerInfo | undefined => useApiQuery('GET /info', { persist: true, staleTime: FRESH_MS }).data;
