import { CallFailure } from '../../utils/failure';

export interface Limits {
  timeout: number;
  signal?: AbortSignal;
}

/** Android reports its own timeout as a network error, and iOS's measures only silence. So a phone times its calls here. */
export async function withinLimits<Result>(
  { timeout, signal }: Limits,
  request: (limits: Partial<Limits>) => Promise<Result>
): Promise<Result> {
  const controller = new AbortController();
  const abort = () => controller.abort();
  const timer = setTimeout(abort, timeout);
  signal?.addEventListener('abort', abort);
  if (signal?.aborted) abort();
  try {
    return await request({ signal: controller.signal });
  } catch (error) {
    throw controller.signal.aborted && !signal?.aborted ? new CallFailure('timeout') : error;
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }
}
