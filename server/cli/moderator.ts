import { PRODUCT_NAME } from '@marketplace/contract/language';
import { phoneText, readPhone } from '@marketplace/contract/phone';
import { toString as qrCodeText } from 'qrcode';
import { z } from 'zod';
import { issueAuthenticator } from '../accounts/secondFactor';
import type { Db } from '../db/database';
import { reserveForServe } from '../db/purpose';
import { SetupError } from '../db/setupError';
import { appointModerator, dismissModerator } from '../moderation/appointments';
import { requireSettings } from './settings';

export type ModeratorAction = 'add' | 'remove' | 'authenticator';

const notModerator = (phone: string) => new SetupError(`${phoneText(phone)} is not a moderator.`);

async function newAuthenticator(db: Db, phone: string): Promise<string> {
  const { SECRET } = requireSettings({ SECRET: z.string().describe('the one that the server runs with') });
  const authenticator = await issueAuthenticator(db, SECRET, phone);
  if (!authenticator) throw notModerator(phone);
  const code = await qrCodeText(Object.assign(authenticator, { issuer: PRODUCT_NAME, label: phone }).toString(), {
    type: 'terminal',
    small: true,
  });
  return `${code}\nHave ${phoneText(phone)} scan this with an authenticator app, or type its key: ${authenticator.secret.base32}\nTheir earlier key, if any, no longer works.`;
}

/** Gives the text to print. */
export async function runModerator(db: Db, action: ModeratorAction, typed: string): Promise<string> {
  const phone = readPhone(typed);
  if (!phone) throw new SetupError(`"${typed}" is not a mobile number.`);
  if (action === 'authenticator') return newAuthenticator(db, phone);
  if (action === 'add') {
    await reserveForServe(db);
    await appointModerator(db, phone);
    return `${phoneText(phone)} is a moderator.`;
  }
  if (!(await dismissModerator(db, phone))) throw notModerator(phone);
  return `${phoneText(phone)} is no longer a moderator.`;
}
