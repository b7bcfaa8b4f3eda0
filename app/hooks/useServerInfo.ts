import type { ServerInfo } from '@marketplace/contract/api/system';
import { useReply } from './api/useReply';

const FRESH_MS = 60 * 60 * 1000;

export const useServerInfo = (): ServerInfo | undefined => useReply('GET /info', { persist: true, staleTime: FRESH_MS }).data;
