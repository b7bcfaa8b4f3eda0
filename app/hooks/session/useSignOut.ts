import { useServices } from '../../contexts/services';
import { showFailure } from '../../contexts/toasts';
import { useGo } from '../useGo';

export function useSignOut(): () => void {
  const { session } = useServices();
  const go = useGo();
  return () => {
    go.to('Account');
    session.signOut().catch(showFailure);
  };
}
