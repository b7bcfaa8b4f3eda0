import { timingSafeEqual } from 'node:crypto';
import { LIMITS } from '@marketplace/contract/limits';
import { and, between, eq, gt, isNull, not, or, sql } from 'drizzle-orm';
import { signAccessToken } from '../core/accessTokens';
import { ACCOUNT_EXISTS } from '../core/accountHold';
import { keyedHash, signal, type Context } from '../core/context';
import { RequestError } from '../core/errors';
import { DAY, HOUR } from '../core/rateLimits';
import { theRow } from '../db/database';
import { sessions, users } from '../db/tables/accounts';
import { noteActivity } from './activity';

export const SESSION_SECONDS = 180 * DAY;
const renewedExpiry = sql`now() + make_interval(secs => ${SESSION_SECONDS})`;
const renewedWithin = (seconds: number) => gt(sessions.expiresAt, sql`now() + make_interval(secs => ${SESSION_SECONDS - seconds})`);
const COOKIE_MAX_AGE_SECONDS = HOUR;

type SessionRow = typeof sessions.$inferSelect;

export interface SessionTokens {
  userId: string;
  accessToken: string;
  refreshToken: string;
}

const refreshTokenOf = (ctx: Context, id: string, generation: string) => `${id}.${generation}.${keyedHash(ctx, 'refresh', id, generation)}`;

function readRefreshToken(ctx: Context, token = ''): { id: string; generation: number } | undefined {
  const [id = '', generation = ''] = token.split('.');
  const [given, expected] = [Buffer.from(token), Buffer.from(refreshTokenOf(ctx, id, generation))];
  return given.length === expected.length && timingSafeEqual(given, expected) ? { id, generation: Number(generation) } : undefined;
}

async function tokensOf(ctx: Context, { id, userId, generation }: SessionRow): Promise<SessionTokens> {
  await noteActivity(ctx, userId);
  return {
    userId,
    accessToken: await signAccessToken(ctx, { userId, sessionId: id }),
    refreshToken: refreshTokenOf(ctx, id, String(generation)),
  };
}

const deviceKeyHashOf = (ctx: Context, deviceKey: string | undefined) => (deviceKey ? keyedHash(ctx, 'device', deviceKey) : null);

export async function openSession(
  ctx: Context,
  userId: string,
  by: { signInHash?: string; deviceKey?: string } = {}
): Promise<SessionTokens> {
  const values = { userId, expiresAt: renewedExpiry, signInHash: by.signInHash, deviceKeyHash: deviceKeyHashOf(ctx, by.deviceKey) };
  return tokensOf(ctx, theRow(await ctx.db.insert(sessions).values(values).returning()));
}

/** The session that the same sign-in opened a moment ago, whose reply must have been lost. */
export async function sessionOpenedBy(ctx: Context, phone: string, signInHash: string): Promise<SessionTokens | undefined> {
  const isFresh = and(eq(sessions.generation, 1), renewedWithin(LIMITS.codeLifeSeconds));
  const [row] = await ctx.db
    .select()
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(eq(users.phone, phone), eq(sessions.signInHash, signInHash), isFresh));
  return row && tokensOf(ctx, row.sessions);
}

interface Refresh {
  token: string | undefined;
  inCookie: boolean;
  deviceKey?: string;
  /** Whose data the device holds. */
  userId?: string;
}

/** A token works until its successor has been used, and always gives that same successor: a lost reply signs nobody out. */
async function renewSession(ctx: Context, { token, inCookie, deviceKey }: Refresh): Promise<SessionRow | undefined> {
  const held = readRefreshToken(ctx, token);
  if (!held) return undefined;
  const next = held.generation + 1;
  // Tabs share the cookie. If it changed at each refresh, a late reply to one would put back a token that the others had left behind.
  const stays = inCookie ? renewedWithin(COOKIE_MAX_AGE_SECONDS) : sql`false`;
  const keyHash = deviceKeyHashOf(ctx, deviceKey);
  const [session] = await ctx.db
    .update(sessions)
    .set({
      generation: sql`case when ${stays} then ${sessions.generation} else ${next} end`,
      expiresAt: sql`case when ${stays} then ${sessions.expiresAt} else ${renewedExpiry} end`,
      deviceKeyHash: inCookie ? keyHash : undefined,
    })
    .where(
      and(
        eq(sessions.id, held.id),
        between(sessions.generation, held.generation, next),
        gt(sessions.expiresAt, sql`now()`),
        or(isNull(sessions.deviceKeyHash), eq(sessions.deviceKeyHash, keyHash ?? ''))
      )
    )
    .returning();
  return session;
}

export async function refreshSession(ctx: Context, refresh: Refresh): Promise<SessionTokens> {
  const session = await renewSession(ctx, refresh);
  if (session) return tokensOf(ctx, session);
  const isDeleted = refresh.userId && (await ctx.db.$count(users, and(eq(users.id, refresh.userId), not(ACCOUNT_EXISTS))));
  throw new RequestError(isDeleted ? 'account_deleted' : 'signed_out');
}

export async function endSession(ctx: Context, token: string | undefined): Promise<void> {
  const held = readRefreshToken(ctx, token);
  if (!held) return;
  await ctx.db.delete(sessions).where(eq(sessions.id, held.id));
  await signal(ctx, 'signedOut', { sessionId: held.id });
}
