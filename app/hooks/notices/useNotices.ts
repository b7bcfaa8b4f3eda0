import { useNoticesQuery } from '../../queries/notices';
import { useUser } from '../accounts/useUser';

export const useNotices = () => useNoticesQuery(useUser() !== null);

export const useUnreadCount = (): number => useNotices().firstPage?.unread ?? 0;
