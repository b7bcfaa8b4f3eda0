import type { User } from '@marketplace/contract/api/accounts';
import { useCallback } from 'react';
import { useServices } from '../../contexts/services';
import { useGo } from '../useGo';
import { hasProfile } from './useUser';

type Action = (user: User) => void;

let waitingAction: Action | undefined;

/** For the sign-in screen, which runs the action on success and drops it otherwise. */
export function takeWaitingAction(): Action | undefined {
  const action = waitingAction;
  waitingAction = undefined;
  return action;
}

function keepWaiting(action: Action) {
  waitingAction = action;
}

/** Runs an action at once for someone signed in. A guest is taken through sign-in and back, and then it runs by itself. */
export function useWithAccount(): (action: Action) => void {
  const { session } = useServices();
  const go = useGo();
  return useCallback(
    action => {
      const { user } = session.store.getState();
      if (user && hasProfile(user)) return action(user);
      keepWaiting(action);
      go.to('SignIn');
    },
    [session, go]
  );
}
