import { useEffect, type ComponentProps, type ComponentType, type ReactNode } from 'react';
import { create } from 'zustand';
import { ErrorState } from '../components/ui/ErrorState';
import { ScreenFrame } from '../components/ui/ScreenFrame';
import { SkeletonRows } from '../components/ui/Skeleton';
import { useOnline } from '../hooks/useOnline';
import { useWords } from '../hooks/useWords';
import { CallFailure } from '../utils/failure';
import { log } from '../utils/log';

type Deferred = typeof import('./deferredModule');

// Not React.lazy, which remembers a failed download for good.
const useDownload = create<{ parts?: Deferred; failed: boolean }>(() => ({ failed: false }));

export async function loadDeferred(): Promise<void> {
  if (useDownload.getState().parts) return;
  useDownload.setState({ failed: false });
  try {
    useDownload.setState({ parts: await import('./deferredModule') });
  } catch (error) {
    log.warn(error);
    useDownload.setState({ failed: true });
  }
}

/** A component of the deferred module, for use in any screen. It draws its `fallback` prop until the module is there. */
export function deferredPart<Name extends keyof Deferred>(name: Name) {
  return function DeferredPart({ fallback, ...props }: ComponentProps<Deferred[Name]> & { fallback?: ReactNode }): ReactNode {
    const Part = useDownload(state => state.parts?.[name]) as ComponentType<object> | undefined;
    const online = useOnline();
    useEffect(() => void loadDeferred(), [online]);
    return Part ? <Part {...props} /> : fallback;
  };
}

export function deferredScreen(name: keyof Deferred): ComponentType {
  const Screen = deferredPart(name) as ComponentType<{ fallback: ReactNode }>;
  return function DeferredScreen() {
    return <Screen fallback={<Downloading />} />;
  };
}

function Downloading() {
  const { t } = useWords();
  const failed = useDownload(state => state.failed);
  return (
    <ScreenFrame title={t('common.loading')}>
      {failed ? <ErrorState error={new CallFailure('network')} onRetry={loadDeferred} /> : <SkeletonRows />}
    </ScreenFrame>
  );
}
