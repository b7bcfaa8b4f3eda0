import { phoneText, readPhone } from '@marketplace/contract/phone';
import { eq } from 'drizzle-orm';
import { SetupError } from '../db/setupError';
import { users } from '../db/tables/accounts';
import { deleteAccount } from '../erasure/accountDeletion';
import { findOwnShop } from '../shops/queries';
import { say } from './progress';
import { buildRealServer } from './realServer';
import { checkServeSettings } from './serveSettings';

/** For someone who has lost their number, and so cannot do it in the app. */
export async function runDeleteAccount(typed: string, { yes }: { yes?: boolean }): Promise<void> {
  const phone = readPhone(typed);
  if (!phone) throw new SetupError(`"${typed}" is not a mobile number.`);
  const { app, ctx } = await buildRealServer({ ...(await checkServeSettings(process.env)), LOG_LEVEL: 'error' });
  try {
    const [user] = await ctx.db.select().from(users).where(eq(users.phone, phone));
    if (!user) throw new SetupError(`${phoneText(phone)} has no account.`);
    const shop = await findOwnShop(ctx, user.id);
    const who = [phoneText(phone), user.name, shop?.name].filter(Boolean).join(', ');
    if (!yes) throw new SetupError(`This is the account of ${who}. To delete it for good, add --yes.`);
    await deleteAccount(ctx, user);
    say(`Deleted the account of ${who}.`);
  } finally {
    await app.close();
  }
}
