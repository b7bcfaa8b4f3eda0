import { useServices } from '../../contexts/services';
import { showFailure } from '../../contexts/toasts';
import { useGo } from '../useGo';

export function useSignOut(): () => Promise<void> {
  const { session } = useServices();
  const go = useGo();
  return () => {
    go.to('Account');
    return session.signOut().catch(showFailure);
  };
}
