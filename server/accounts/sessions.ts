import { timingSafeEqual } from 'node:crypto';
import { and, between, eq, gt, sql } from 'drizzle-orm';
import { theRow } from '../db/database';
import { sessions } from '../db/tables/accounts';
import { signAccessToken } from '../http/accessTokens';
import { DAY } from '../http/allowances';
import { keyedHash, signal, type Context } from '../http/context';
import { Refusal } from '../http/refusal';

export const SESSION_SECONDS = 180 * DAY;
const renewedExpiry = sql`now() + make_interval(secs => ${SESSION_SECONDS})`;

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

async function tokensOf(ctx: Context, { id, userId, generation }: typeof sessions.$inferSelect): Promise<SessionTokens> {
  return {
    userId,
    accessToken: await signAccessToken(ctx, { userId, sessionId: id }),
    refreshToken: refreshTokenOf(ctx, id, String(generation)),
  };
}

export async function openSession(ctx: Context, userId: string): Promise<SessionTokens> {
  return tokensOf(ctx, theRow(await ctx.db.insert(sessions).values({ userId, expiresAt: renewedExpiry }).returning()));
}

/** A token works until its successor has been used, and always gives that same successor: a lost reply signs nobody out. */
export async function refreshSession(ctx: Context, token: string | undefined): Promise<SessionTokens> {
  const held = readRefreshToken(ctx, token);
  if (!held) throw new Refusal('signed_out');
  const next = held.generation + 1;
  const [session] = await ctx.db
    .update(sessions)
    .set({ generation: next, expiresAt: renewedExpiry })
    .where(and(eq(sessions.id, held.id), between(sessions.generation, held.generation, next), gt(sessions.expiresAt, sql`now()`)))
    .returning();
  if (!session) throw new Refusal('signed_out');
  return tokensOf(ctx, session);
}

export async function endSession(ctx: Context, token: string | undefined): Promise<void> {
  const held = readRefreshToken(ctx, token);
  if (!held) return;
  await ctx.db.delete(sessions).where(eq(sessions.id, held.id));
  await signal(ctx, 'signedOut', { sessionId: held.id });
}
