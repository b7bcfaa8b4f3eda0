import { phoneText, readPhone } from '@marketplace/contract/phone';
import type { Db } from '../db/database';
import { reserveForServe } from '../db/purpose';
import { SetupError } from '../db/setupError';
import { appointModerator, dismissModerator } from '../moderation/appointments';

/** Gives the line to print. */
export async function runModerator(db: Db, action: 'add' | 'remove', typed: string): Promise<string> {
  const phone = readPhone(typed);
  if (!phone) throw new SetupError(`"${typed}" is not a mobile number.`);
  if (action === 'add') {
    await reserveForServe(db);
    await appointModerator(db, phone);
    return `${phoneText(phone)} is a moderator.`;
  }
  if (!(await dismissModerator(db, phone))) throw new SetupError(`${phoneText(phone)} is not a moderator.`);
  return `${phoneText(phone)} is no longer a moderator.`;
}
