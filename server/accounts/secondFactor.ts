import { randomUUID } from 'node:crypto';
import { CHANGES } from '@marketplace/contract/changes';
import { LIMITS } from '@marketplace/contract/limits';
import { and, eq } from 'drizzle-orm';
import { Secret, TOTP } from 'otpauth';
import type { SignedInUser } from '../core/accessTokens';
import { announce } from '../core/changes';
import { keyedHash, signal, type Context } from '../core/context';
import { RequestError } from '../core/errors';
import { consumeRateLimit, DAY, isFirstUse, refundRateLimit } from '../core/rateLimits';
import type { Db } from '../db/database';
import { sessions, users, type UserRow } from '../db/tables/accounts';

// The length that RFC 4226 recommends.
const KEY_BYTES = 20;
// A code is accepted for the half minute before and after its own.
const CODE_LIFE_SECONDS = 120;

function authenticatorOf(secret: string, salt: string): TOTP {
  const key = Buffer.from(keyedHash({ settings: { secret } }, 'authenticator', salt), 'base64url');
  return new TOTP({ secret: Secret.fromHex(key.toString('hex', 0, KEY_BYTES)) });
}

/**
 * Replaces a moderator's authenticator, so that each of their sessions asks for a code again. No API call reaches this: whoever had
 * stolen the SIM would set up their own.
 */
export async function issueAuthenticator(db: Db, secret: string, phone: string): Promise<TOTP | undefined> {
  const authenticatorSalt = randomUUID();
  const isModerator = and(eq(users.phone, phone), eq(users.role, 'moderator'));
  const [moderator] = await db.update(users).set({ authenticatorSalt }).where(isModerator).returning();
  return moderator && authenticatorOf(secret, authenticatorSalt);
}

/** Call it outside a transaction, so that a wrong code stays counted. */
export async function checkAuthenticatorCode(ctx: Context, { id, authenticatorSalt }: UserRow, code: string): Promise<void> {
  if (!authenticatorSalt) throw new RequestError('forbidden');
  const tries = `authenticator ${id} ${authenticatorSalt}`;
  await consumeRateLimit(ctx, tries, LIMITS.wrongAuthenticatorCodesPerDay, DAY);
  const isRight = authenticatorOf(ctx.settings.secret, authenticatorSalt).validate({ token: code, window: 1 }) !== null;
  if (!isRight || !(await isFirstUse(ctx, keyedHash(ctx, tries, code), CODE_LIFE_SECONDS))) throw new RequestError('wrong_code');
  await refundRateLimit(ctx, tries);
}

export async function passSecondFactor(ctx: Context, { id, authenticatorSalt, sessionId }: SignedInUser): Promise<void> {
  await ctx.db.update(sessions).set({ authenticatorSalt }).where(eq(sessions.id, sessionId));
  await announce(ctx, CHANGES.secondFactor({ userId: id }));
  // This closes the session's sockets, which reconnect as a moderator's.
  await signal(ctx, 'signedOut', { sessionId });
}
