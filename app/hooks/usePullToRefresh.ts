import { useState } from 'react';
import { useServices } from '../contexts/services';
import { showFailure } from '../contexts/toasts';
import { CallFailure } from '../utils/failure';
import { useOnline } from './useOnline';

/** A pull that brings nothing says why, since the list goes on showing what it had. */
export function usePullToRefresh(refetch: (options: { throwOnError: true }) => unknown) {
  const { connection } = useServices();
  const online = useOnline();
  const [step, setStep] = useState<'checking' | 'fetching'>();

  async function refresh() {
    setStep('checking');
    if (!online && !(await connection.check())) throw new CallFailure('network');
    setStep('fetching');
    await refetch({ throwOnError: true });
  }

  return {
    refreshing: step === 'checking' || (step === 'fetching' && online),
    onRefresh: () =>
      refresh()
        .catch(error => error instanceof CallFailure && showFailure(error))
        .finally(() => setStep(undefined)),
  };
}
