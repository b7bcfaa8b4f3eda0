import { mutationHook } from './useApiMutation';
import { useApiQuery } from './useApiQuery';

export const useTermsQuery = () => useApiQuery('GET /moderation/terms');

export const useAddTermMutation = mutationHook('POST /moderation/terms', { takesCorrections: true });
export const useRemoveTermMutation = mutationHook('DELETE /moderation/terms/:id');
