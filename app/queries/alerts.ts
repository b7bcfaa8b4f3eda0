import { LIMITS } from '@marketplace/contract/limits';
import { replyKey } from '../services/api/queries';
import { mutationHook } from './useApiMutation';
import { useApiQuery } from './useApiQuery';

export const useSavedSearchesQuery = (enabled = true) =>
  useApiQuery('GET /me/searches', { query: { limit: LIMITS.savedSearches }, enabled });
export const useSaveSearchMutation = mutationHook('POST /me/searches', { takesCorrections: true });
export const useRemoveSearchMutation = mutationHook('DELETE /me/searches/:id', { refetchOnError: ['/me/searches'] });

export const useAlertSettingsQuery = () => useApiQuery('GET /me/alerts');
export const useAlertSettingsMutation = mutationHook('PATCH /me/alerts', {
  // Taps reach the server in the order they were made.
  scope: { id: 'alert settings' },
  keepReply: (queryClient, settings) => queryClient.setQueryData(replyKey('GET /me/alerts'), settings),
});
