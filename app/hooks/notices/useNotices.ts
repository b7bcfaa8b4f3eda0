import { useApiInfiniteQuery } from '../../queries/useApiInfiniteQuery';
import { useUser } from '../accounts/useUser';

export const NOTICES_PATH = '/me/notices';

export const useNotices = () => useApiInfiniteQuery('GET /me/notices', { enabled: useUser() !== null });

export const useUnreadCount = (): number => useNotices().firstPage?.unread ?? 0;
