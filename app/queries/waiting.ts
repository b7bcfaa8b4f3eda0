import { useApiQuery } from './useApiQuery';

/** Apart from the moderators' other calls, since the tab bar shows it and so every visitor downloads it. */
export const useWaitingQuery = (enabled: boolean) => useApiQuery('GET /moderation/waiting', { enabled });
