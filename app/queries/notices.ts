import { Platform } from 'react-native';
import type { AppServices } from '../services/appServices';
import { useApiInfiniteQuery } from './useApiInfiniteQuery';
import { mutationHook } from './useApiMutation';
import { EXTRA } from './useApiQuery';

export const useNoticesQuery = (enabled: boolean) => useApiInfiniteQuery('GET /me/notices', { enabled, meta: EXTRA });

export const useMarkReadMutation = mutationHook('POST /me/notices/read');

export const refetchNotices = ({ refresh }: AppServices) => refresh(['/me/notices']);

export async function registerDevice({ api, push }: AppServices): Promise<void> {
  const pushToken = await push.register();
  if (pushToken) await api.call('POST /devices', { body: { pushToken, platform: Platform.OS } });
}
