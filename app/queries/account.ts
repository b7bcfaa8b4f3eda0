import { useMutation } from '@tanstack/react-query';
import { useServices } from '../contexts/services';
import { mutationHook } from './useApiMutation';

/** An `avatarUri` is uploaded first. Null removes the avatar, and undefined keeps it. */
export function useSaveProfileMutation() {
  const { api, session } = useServices();
  return useMutation({
    async mutationFn({ avatarUri, ...fields }: { name: string; city: string; avatarUri?: string | null }) {
      const avatarKey = avatarUri ? (await api.upload(avatarUri)).key : avatarUri;
      session.updateUser(await api.call('PATCH /me', { body: { ...fields, avatarKey } }));
    },
  });
}

// If only the reply was lost, the next call finds the account gone and the session erases the device's data.
export const useDeleteAccountMutation = mutationHook('DELETE /me', { refetchOnError: ['/me'] });
