import { useState } from 'react';
import { useServices } from '../../contexts/services';
import { showFailure } from '../../contexts/toasts';
import { useDeleteAccountMutation } from '../../queries/account';
import { failureText } from '../../utils/failure';

export function useAccountDeletion() {
  const { session } = useServices();
  const [isAsking, setAsking] = useState(false);
  const deletion = useDeleteAccountMutation({
    showsOwnError: true,
    onSuccess: () => session.signOut('deleted').catch(showFailure),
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
