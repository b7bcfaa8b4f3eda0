import { useState } from 'react';
import { showToast } from '../../contexts/toasts';
import { failureText } from '../../utils/failure';
import { useWrite } from '../api/useWrite';
import { useWords } from '../useWords';
import { useSignOut } from './useSignOut';

export function useAccountDeletion() {
  const { t } = useWords();
  const signOut = useSignOut();
  const [isAsking, setAsking] = useState(false);
  const deletion = useWrite('DELETE /me', {
    showsOwnError: true,
    async onSuccess() {
      // Signing out takes any toast away.
      await signOut();
      showToast({ text: t('account.deleted') });
    },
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
