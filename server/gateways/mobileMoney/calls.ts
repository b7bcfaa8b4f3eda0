import { FAILED, PENDING, type CallOptions, type CallReport, type ChargeResult } from './gateway';

export const CALL_TIMEOUT_MS = 10_000;

export interface Reply {
  status: number;
  /** Undefined unless the body is JSON. */
  json: unknown;
}

/** `never sent` is certain: no connection was made. After `lost`, the operator may have acted. */
export type Silence = 'never sent' | 'lost';

export interface OperatorRequest {
  url: string;
  headers: Record<string, string>;
  /** With one, the call is a POST. */
  body?: string;
  timeoutMs: number;
}

const NO_CONNECTION = /^(ECONNREFUSED|ENOTFOUND|EAI_AGAIN|UND_ERR_CONNECT_TIMEOUT)$|CERT|UNABLE_TO_VERIFY/;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Reports a silence itself. What a reply means is for the caller to report. */
export async function callOperator(
  step: CallReport['step'],
  { url, headers, body, timeoutMs }: OperatorRequest,
  { signal, report }: CallOptions
): Promise<Reply | Silence> {
  if (signal.aborted) return 'never sent';
  // Not AbortSignal.any: on Node 20 it can lose a timeout to the garbage collector.
  const call = new AbortController();
  const giveUp = () => call.abort();
  const timer = setTimeout(giveUp, timeoutMs);
  signal.addEventListener('abort', giveUp);
  try {
    const response = await fetch(url, {
      method: body === undefined ? 'GET' : 'POST',
      headers: { accept: 'application/json', 'content-type': 'application/json', ...headers },
      body,
      signal: call.signal,
      redirect: 'manual',
    });
    return { status: response.status, json: parseJson(await response.text()) };
  } catch (error) {
    const code = ((error as Error).cause as NodeJS.ErrnoException | undefined)?.code;
    const neverSent = NO_CONNECTION.test(code ?? '');
    const lost = call.signal.aborted ? `No reply came in ${timeoutMs / 1000} seconds.` : 'The connection broke before a reply came.';
    const meaning = neverSent ? 'No connection could be made. Check the address, and that the operator allows this server’s.' : lost;
    if (!signal.aborted) report({ step, code, meaning, alarming: true });
    return neverSent ? 'never sent' : 'lost';
  } finally {
    clearTimeout(timer);
    signal.removeEventListener('abort', giveUp);
  }
}

/** What an operator's code says of a charge. */
export interface Reading extends Pick<CallReport, 'code' | 'meaning' | 'alarming'> {
  result: ChargeResult;
}

export const declined = (meaning: string): Reading => ({ result: FAILED, meaning });
export const refused = (meaning: string): Reading => ({ result: FAILED, meaning, alarming: true });
export const waiting = (meaning: string): Reading => ({ result: PENDING, meaning });
export const unclear = (meaning: string): Reading => ({ result: PENDING, meaning, alarming: true });

export const NOT_UNDERSTOOD = unclear('This answer is not a known one, so it counts as neither a payment nor a failure.');

export const readingOf = (table: Record<string, Reading>, code: string | undefined): Reading | undefined =>
  code && Object.hasOwn(table, code) ? { ...(table[code] as Reading), code } : undefined;

/** A charge that never left has failed. A query that never left says nothing. */
export function conclude(step: 'charge' | 'status', reply: Reply | Silence, read: (reply: Reply) => Reading, { report }: CallOptions) {
  if (typeof reply === 'string') return step === 'charge' && reply === 'never sent' ? FAILED : PENDING;
  const { result, ...reading } = read(reply);
  report({ step, httpStatus: reply.status, ...reading });
  return result;
}

export function refuseForeignNumber({ report }: CallOptions): ChargeResult {
  report({ step: 'charge', meaning: 'Not sent: only a Congolese number can pay.' });
  return FAILED;
}
