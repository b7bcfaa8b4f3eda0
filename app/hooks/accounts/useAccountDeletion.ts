import { useState } from 'react';
import { useServices } from '../../contexts/services';
import { showFailure } from '../../contexts/toasts';
import { useApiMutation } from '../../queries/useApiMutation';
import { failureText } from '../../utils/failure';

export function useAccountDeletion() {
  const { session, refresh } = useServices();
  const [isAsking, setAsking] = useState(false);
  const deletion = useApiMutation('DELETE /me', {
    showsOwnError: true,
    onSuccess: () => session.signOut('deleted').catch(showFailure),
    // If only the reply was lost, the next call finds the account gone and the session erases the device's data.
    onError: () => void refresh(['/me']),
  });

  return {
    isAsking,
    isDeleting: deletion.isPending,
    error: deletion.error ? failureText(deletion.error) : undefined,
    ask() {
      deletion.reset();
      setAsking(true);
    },
    confirm: () => deletion.mutate({}),
    cancel: () => setAsking(false),
  };
}
