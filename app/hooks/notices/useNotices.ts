import { usePages } from '../api/usePages';
import { useUser } from '../session/useUser';

export const NOTICES_PATH = '/me/notices';

export const useNotices = () => usePages('GET /me/notices', { enabled: useUser() !== null });

export const useUnreadCount = (): number => useNotices().firstPage?.unread ?? 0;
