import type { ServerInfo } from '@marketplace/contract/api/system';
import { useServerInfoQuery } from '../queries/server';

export const useServerInfo = (): ServerInfo | undefined => useServerInfoQuery().data;
