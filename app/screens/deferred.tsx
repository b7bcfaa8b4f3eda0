import { useCallback, useEffect, useState, type ComponentType, type ReactNode } from 'react';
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

export interface Deferred {
  /** Downloads it, unless that is done. Gives false if that fails. */
  load(): Promise<boolean>;
}

interface Wait {
  failed: boolean;
  onRetry(): void;
}

// It grows as downloaded code declares parts of its own.
const declared: Deferred[] = [];

/** One at a time, so that the network has room for what the person is doing. It stops at a failure. */
export async function loadAllDeferred(except: unknown[] = []): Promise<void> {
  for (const one of declared) if (!except.includes(one) && !(await one.load())) return;
}

// Not React.lazy, which remembers a failed download for good.
function deferred<Props extends object>(download: () => Promise<ComponentType<Props>>, Waiting?: ComponentType<Wait>) {
  const useDownload = create<{ Loaded?: ComponentType<Props> }>(() => ({}));

  async function load(): Promise<boolean> {
    if (useDownload.getState().Loaded) return true;
    try {
      const [Loaded] = await Promise.all([download(), loadDeferredWords()]);
      useDownload.setState({ Loaded });
      return true;
    } catch (error) {
      log.warn(error);
      return false;
    }
  }

  function Awaited({ fallback }: { fallback?: ReactNode }): ReactNode {
    const [failed, setFailed] = useState(false);
    const online = useOnline();
    const attempt = useCallback(() => load().then(isLoaded => setFailed(!isLoaded)), []);
    useEffect(() => void attempt(), [attempt, online]);

    function retry() {
      setFailed(false);
      void attempt();
    }
    return Waiting ? <Waiting failed={failed} onRetry={retry} /> : fallback;
  }

  function DeferredComponent({ fallback, ...props }: Props & { fallback?: ReactNode }): ReactNode {
    const { Loaded } = useDownload();
    return Loaded ? <Loaded {...(props as Props)} /> : <Awaited fallback={fallback} />;
  }

  const component = Object.assign(DeferredComponent, { load });
  declared.push(component);
  return component;
}

/** A component that is downloaded when it is first drawn. Until then it draws `Waiting`, or else its `fallback` prop. */
export function deferredPart<Module, Name extends keyof Module>(
  download: () => Promise<Module>,
  name: Name,
  Waiting?: ComponentType<Wait>
) {
  type Props = Module[Name] extends ComponentType<infer Own> ? Own & object : never;
  return deferred(async () => (await download())[name] as ComponentType<Props>, Waiting);
}

/** A screen that is left out of the website's first download. */
export const deferredScreen = <Module,>(download: () => Promise<Module>, name: keyof Module) =>
  deferred(async () => (await download())[name] as ComponentType, DownloadingScreen);

export function Downloading({ failed, onRetry }: Wait) {
  useReloadIfReplaced(failed);
  return failed ? <ErrorState error={new CallFailure('network')} onRetry={onRetry} /> : <SkeletonRows />;
}

function DownloadingScreen(wait: Wait) {
  const { t } = useWords();
  return (
    <ScreenFrame title={t('common.loading')}>
      <Downloading {...wait} />
    </ScreenFrame>
  );
}
