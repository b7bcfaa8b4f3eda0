import { createSecretKey } from 'node:crypto';
import type { SecondFactorState } from '@marketplace/contract/api/staff';
import { eq } from 'drizzle-orm';
import { jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import { preparedByShape, opaqueParam } from '../db/prepared';
import { sessions, users, type UserRow } from '../db/tables/accounts';
import type { Context } from './context';
import { RequestError } from './errors';

export interface Bearer {
  userId: string;
  sessionId: string;
}

const keyOf = (ctx: Context) => createSecretKey(ctx.settings.secret, 'utf8');

export const signAccessToken = (ctx: Context, { userId, sessionId }: Bearer): Promise<string> =>
  new SignJWT({ sid: sessionId }).setProtectedHeader({ alg: 'HS256' }).setSubject(userId).setExpirationTime('15m').sign(keyOf(ctx));

// Checking a signature costs more than answering from the cache, and a token comes with every request for 15 minutes.
const checked = new LRUCache<string, { secret: string; expiresAt: number; bearer: Bearer }>({ max: 20_000 });

export async function readAccessToken(ctx: Context, token: string): Promise<Bearer> {
  const { secret } = ctx.settings;
  const earlier = checked.get(token);
  if (earlier?.secret === secret && Date.now() < earlier.expiresAt) return earlier.bearer;
  try {
    const { payload } = await jwtVerify<{ sub: string; sid: string; exp: number }>(token, keyOf(ctx), { algorithms: ['HS256'] });
    const bearer = { userId: payload.sub, sessionId: payload.sid };
    checked.set(token, { secret, expiresAt: payload.exp * 1000, bearer });
    return bearer;
  } catch {
    throw new RequestError('signed_out');
  }
}

const readSessionUser = preparedByShape(db =>
  db
    .select({ user: users, passedSalt: sessions.authenticatorSalt })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.id, opaqueParam('sessionId', 'text')))
);

export interface SignedInUser extends UserRow {
  sessionId: string;
  secondFactor: SecondFactorState;
}

function secondFactorOf({ settings }: Context, { role, authenticatorSalt }: UserRow, passedSalt: string | null): SecondFactorState {
  if (role !== 'moderator') return 'passed';
  if (authenticatorSalt) return authenticatorSalt === passedSalt ? 'passed' : 'code_needed';
  return settings.requiresSecondFactor ? 'not_set_up' : 'passed';
}

/**
 * Read from the database each time, so that signing out or losing a role takes effect at once. Until a session has passed its second
 * factor, a moderator counts as any other user.
 */
export async function signedInUser(ctx: Context, bearer: Bearer | null): Promise<SignedInUser> {
  const [row] = bearer ? await readSessionUser(ctx.db, null, { sessionId: bearer.sessionId }) : [];
  if (!row || !bearer) throw new RequestError('signed_out');
  const secondFactor = secondFactorOf(ctx, row.user, row.passedSalt);
  return { ...row.user, role: secondFactor === 'passed' ? row.user.role : 'user', sessionId: bearer.sessionId, secondFactor };
}
