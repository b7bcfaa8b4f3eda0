import { eq } from 'drizzle-orm';
import { issueAuthenticator } from '../../accounts/secondFactor';
import { users } from '../../db/tables/accounts';
import { MODERATOR, plain, SIGNED_IN } from './rules';

/** Only a moderator is given an authenticator, but the owner must stay a user for the other scenes. */
async function ownersCode({ market: { ctx }, owner }) {
  const become = role => ctx.db.update(users).set({ role }).where(eq(users.id, owner.id));
  await become('moderator');
  const authenticator = await issueAuthenticator(ctx.db, ctx.settings.secret, owner.phone);
  await become('user');
  return { body: { code: authenticator.generate() } };
}

export const STAFF = {
  'GET /overview': [MODERATOR, plain],
  'GET /me/second-factor': [SIGNED_IN, plain],
  'POST /me/second-factor': [{ ...SIGNED_IN, stranger: 403, moderator: 403 }, ownersCode],
};
