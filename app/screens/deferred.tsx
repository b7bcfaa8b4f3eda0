import { createElement, useEffect, type ComponentProps, type ComponentType, type ReactNode } from 'react';
import { create } from 'zustand';
import { ErrorState } from '../components/ui/ErrorState';
import { ScreenFrame } from '../components/ui/ScreenFrame';
import { SkeletonRows } from '../components/ui/Skeleton';
import { useReloadIfReplaced } from '../hooks/site/useReloadIfReplaced';
import { useOnline } from '../hooks/useOnline';
import { useWords } from '../hooks/useWords';
import { loadDeferredWords } from '../locales';
import { CallFailure } from '../utils/failure';
import { log } from '../utils/log';

type Deferred = typeof import('./deferredModule');

// Not React.lazy, which remembers a failed download for good.
const useDownload = create<{ loaded?: Deferred; failed: boolean }>(() => ({ failed: false }));

export async function loadDeferred(): Promise<void> {
  if (useDownload.getState().loaded) return;
  useDownload.setState({ failed: false });
  try {
    const [loaded] = await Promise.all([import('./deferredModule'), loadDeferredWords()]);
    useDownload.setState({ loaded });
  } catch (error) {
    log.warn(error);
    useDownload.setState({ failed: true });
  }
}

function useDeferred(): Deferred | undefined {
  const online = useOnline();
  useEffect(() => void loadDeferred(), [online]);
  return useDownload(state => state.loaded);
}

/** A component of the deferred module, for use in any screen. It draws its `fallback` prop until the module is there. */
export function deferredPart<Name extends Exclude<keyof Deferred, 'screenNamed'>>(name: Name) {
  return function DeferredPart({ fallback, ...props }: ComponentProps<Deferred[Name]> & { fallback?: ReactNode }): ReactNode {
    const Part = useDeferred()?.[name] as ComponentType<object> | undefined;
    return Part ? <Part {...props} /> : fallback;
  };
}

/** A screen that is left out of the website's first download. `name` is both its export and its file, anywhere under screens/. */
export function deferredScreen(name: `${string}Screen`): () => ReactNode {
  function DeferredScreen() {
    const screen = useDeferred()?.screenNamed(name);
    return screen ? createElement(screen) : <Downloading />;
  }
  return Object.assign(DeferredScreen, { deferredName: name });
}

function Downloading() {
  const { t } = useWords();
  const failed = useDownload(state => state.failed);
  useReloadIfReplaced(failed);
  return (
    <ScreenFrame title={t('common.loading')}>
      {failed ? <ErrorState error={new CallFailure('network')} onRetry={loadDeferred} /> : <SkeletonRows />}
    </ScreenFrame>
  );
}
