import type { Call, Reply } from '@marketplace/contract/api/index';
import { STALE_HEADER } from '@marketplace/contract/stalePaths';
import axios, { isAxiosError, isCancel } from 'axios';
import { CallFailure } from '../../utils/failure';
import { serverUrl } from '../../utils/serverUrl';
import { checkClock } from '../clock';
import { methodOf, pathOf, type LooseInput } from './calls';
import { withinLimits } from './deadline';

const TIMEOUT_MS = 20_000;

export interface CallOptions {
  idempotencyKey?: string;
  signal?: AbortSignal;
  timeoutMs?: number;
  /** For a write whose changes this device does not show, or holds already. */
  refetchesNothing?: boolean;
  /** Given the paths that a write made stale. */
  onStale?: (paths: string[]) => void;
  /** From 0 to 1, as the body is sent. */
  onProgress?: (share: number) => void;
}

/** One request, with no retry. */
export type Transport = <C extends Call>(call: C, input: LooseInput & CallOptions, accessToken?: string) => Promise<Reply<C>>;

function asFailure(error: unknown): unknown {
  if (!isAxiosError(error) || isCancel(error)) return error;
  if (!error.response) return new CallFailure(error.code === 'ETIMEDOUT' ? 'timeout' : 'network');
  const { status, data } = error.response;
  // Without a code, the reply came from a proxy or an operator's portal, not from the server.
  return typeof data?.code === 'string' ? new CallFailure(data.code, status, data) : new CallFailure('unavailable');
}

export const httpTransport: Transport = async (call, input, accessToken) => {
  try {
    const sentAt = Date.now();
    const { data, headers } = await withinLimits({ timeout: input.timeoutMs ?? TIMEOUT_MS, signal: input.signal }, limits =>
      axios.request({
        ...limits,
        method: methodOf(call),
        url: serverUrl(pathOf(call, input.params)),
        params: input.query,
        data: input.body ?? (/^(GET|DELETE)/.test(call) ? undefined : {}),
        headers: { Authorization: accessToken && `Bearer ${accessToken}`, 'Idempotency-Key': input.idempotencyKey },
        transitional: { clarifyTimeoutError: true },
        onUploadProgress: input.onProgress && (event => input.onProgress?.(event.progress ?? 0)),
      })
    );
    // An operator's "buy more data" page answers 200 to anything.
    if (typeof data === 'string' && data !== '' && !String(headers['content-type']).startsWith('text/csv'))
      throw new CallFailure('network');
    checkClock(headers.date, sentAt);
    if (headers[STALE_HEADER]) input.onStale?.(headers[STALE_HEADER].split(','));
    return data || undefined;
  } catch (error) {
    throw asFailure(error);
  }
};
