import { t } from 'i18next';
import { useEffect, useRef } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../contexts/services';
import { hideToast, showToast } from '../../contexts/toasts';
import { useGo } from '../useGo';
import { useUser } from './useUser';

/** Keeps the cache to the person signed in, and returns to sign-in when the server ends the session. */
export function useSessionEffects(): void {
  const { session, queryClient, queryStorage } = useServices();
  const go = useGo();
  const userId = useUser()?.id;
  const expired = useStore(session.store, state => state.expired);
  const cacheOwnerId = useRef(userId);

  useEffect(() => {
    const previousId = cacheOwnerId.current;
    cacheOwnerId.current = userId;
    if (previousId === userId) return;
    // What a guest saw is public, and can stay on screen while it is fetched again for the account.
    if (!previousId) return void queryClient.invalidateQueries();
    hideToast();
    void queryStorage.persister.removeClient();
    queryClient.removeQueries({ predicate: query => query.getObserversCount() === 0 });
    void queryClient.resetQueries();
  }, [userId, queryClient, queryStorage]);

  useEffect(() => {
    if (!expired) return;
    showToast({ text: t('signIn.sessionEnded') });
    go.to('SignIn');
  }, [expired, go]);
}
