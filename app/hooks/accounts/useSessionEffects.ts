import { t } from 'i18next';
import { useEffect, useRef } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../contexts/services';
import { hideToast, showToast } from '../../contexts/toasts';
import { useGo } from '../useGo';
import { useUser } from './useUser';

/** Keeps the cache to the person signed in, and says so when the session expires or the account is deleted. */
export function useSessionEffects(): void {
  const { session, queryClient, queryStorage } = useServices();
  const go = useGo();
  const userId = useUser()?.id;
  const ended = useStore(session.store, state => state.ended);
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
    if (!ended) return;
    showToast({ text: t(ended === 'deleted' ? 'errors.refusal.account_deleted' : 'signIn.sessionEnded') });
    go.to(ended === 'deleted' ? 'Account' : 'SignIn');
  }, [ended, go]);
}
