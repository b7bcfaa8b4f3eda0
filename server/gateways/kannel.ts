import { LIMITS } from '@marketplace/contract/limits';
import { randomText } from '../db/columns';
import { TextNotTaken, type SmsGateway } from './sms';

const TIMEOUT_MS = 8000;

export interface KannelAccount {
  /** Of the `sendsms` interface. */
  url: string;
  username: string;
  password: string;
}

export function kannelSms({ url, username, password }: KannelAccount, budget: SmsGateway['budget']): SmsGateway {
  return {
    budget,
    newCode: () => randomText('0123456789', 6),
    async send(to, text) {
      const address = new URL(url);
      // A text still waiting when its code has expired is dropped, not paid for.
      const validity = String(LIMITS.codeLifeSeconds / 60);
      const fields = { username, password, to, text, charset: 'UTF-8', validity };
      for (const [name, value] of Object.entries(fields)) address.searchParams.set(name, value);

      const response = await fetch(address, { signal: AbortSignal.timeout(TIMEOUT_MS), redirect: 'manual' }).catch((error: Error) => {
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
