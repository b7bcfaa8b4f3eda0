import { useEffect } from 'react';
import { useServices } from '../../contexts/services';
import { useGo, useScreenParams } from '../useGo';
import { hasProfile, useUser } from './useUser';
import { takeWaitingAction } from './useWithAccount';

/** Leaves the sign-in screen once the person has an account and a profile, and finishes what they came for. */
export function useReturnAfterSignIn(): void {
  const go = useGo();
  const [{ item, shop, to }] = useScreenParams('SignIn');
  const user = useUser();
  const { session } = useServices();
  // A report needs no name or city. They are asked for when something else does.
  const isComplete = to === 'report' ? user !== null : hasProfile(user);

  useEffect(() => {
    const { user: signedIn } = session.store.getState();
    if (!isComplete || !signedIn) return;
    const action = takeWaitingAction();
    if (item) go.replace('Listing', { ref: item });
    else if (shop) go.replace('Shop', { id: shop });
    else go.back();
    action?.(signedIn);
  }, [isComplete, session, go, item, shop]);

  // Leaving without signing in drops the action that was waiting.
  useEffect(() => () => void takeWaitingAction(), []);
}
