import { randomText } from '../db/columns';
import { inGsmAlphabet } from './gsmAlphabet';
import { TextNotTaken, type SmsGateway } from './sms';

const TIMEOUT_MS = 8000;

export interface KannelAccount {
  /** Of the `sendsms` interface. */
  url: string;
  username: string;
  password: string;
}

function callSendsms({ url, username, password }: KannelAccount, fields: Record<string, string> = {}): Promise<Response> {
  const address = new URL(url);
  for (const [name, value] of Object.entries({ username, password, ...fields })) address.searchParams.set(name, value);
  return fetch(address, { signal: AbortSignal.timeout(TIMEOUT_MS), redirect: 'manual' });
}

/**
 * Checks the account with a request that has no receiver, and so sends no text. Returns Kannel's complaint, or nothing if it has none or
 * cannot be reached.
 */
export async function kannelObjection(account: KannelAccount): Promise<'account' | 'path' | undefined> {
  const response = await callSendsms(account).catch(() => undefined);
  await response?.body?.cancel();
  if (response?.status === 403) return 'account';
  if (response?.status === 404) return 'path';
  return undefined;
}

export function kannelSms(account: KannelAccount, budget: SmsGateway['budget']): SmsGateway {
  return {
    budget,
    newCode: digits => randomText('0123456789', digits),
    async send(to, text, lifeSeconds) {
      const validity = String(Math.ceil(lifeSeconds / 60));
      const response = await callSendsms(account, { to, text: inGsmAlphabet(text), charset: 'UTF-8', validity }).catch((error: Error) => {
        const refused = (error.cause as NodeJS.ErrnoException | undefined)?.code === 'ECONNREFUSED';
        throw refused ? new TextNotTaken('Kannel refused the connection') : error;
      });
      const answer = (await response.text()).slice(0, 200);
      if (response.status !== 202) throw new TextNotTaken(`Kannel answered ${response.status}: ${answer}`);
      // "3: Queued for later delivery" is a 202 too, and means that Kannel has no link to a mobile network.
      if (answer.startsWith('3:')) throw new Error(`Kannel answered ${answer}`);
    },
  };
}
