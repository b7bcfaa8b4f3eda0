import { callOperator, type OperatorRequest, type Reply, type Silence } from './calls';
import type { CallOptions } from './gateway';
import { textAt } from './wireFormats';

export interface Token {
  value: string;
  lifeMs: number;
}

/** Keeps one token for all of a process's calls, and gets it once however many wait for it. */
export function tokenCache(signIn: (options: CallOptions) => Promise<Token | undefined>) {
  let current: { value: string; until: number } | undefined;
  let coming: Promise<string | undefined> | undefined;

  const renew = (options: CallOptions) =>
    (coming ??= signIn(options)
      .then(token => {
        if (token) current = { value: token.value, until: Date.now() + token.lifeMs * 0.8 };
        return token?.value;
      })
      .finally(() => (coming = undefined)));

  /** Sends once more, with a new token, only if the operator turned the first away at the door. */
  async function withToken(send: (token: string) => Promise<Reply | Silence>, isStale: (reply: Reply) => boolean, options: CallOptions) {
    for (let isLastTry = false; ; isLastTry = true) {
      const token = current && current.until > Date.now() ? current.value : await renew(options);
      if (!token) return 'never sent';
      const reply = await send(token);
      if (typeof reply === 'string' || !isStale(reply)) return reply;
      if (current?.value === token) current = undefined;
      if (isLastTry) return reply;
    }
  }
  return { renew, withToken };
}

/** OAuth's client credentials grant, as Airtel and Orange have it. */
export async function signInAsClient(request: OperatorRequest, options: CallOptions): Promise<Token | undefined> {
  const reply = await callOperator('sign-in', request, options);
  if (typeof reply === 'string') return undefined;
  const value = reply.status === 200 ? textAt(reply.json, 'access_token') : undefined;
  const problem = reply.status < 500 ? 'No token was given. Check the client id, the secret and the address.' : 'The operator has a fault.';
  options.report({
    step: 'sign-in',
    httpStatus: reply.status,
    meaning: value ? 'The credentials are accepted.' : problem,
    alarming: !value,
  });
  return value ? { value, lifeMs: (Number(textAt(reply.json, 'expires_in')) || 60) * 1000 } : undefined;
}
