import type { Tokens } from '@marketplace/contract/api/accounts';
import { lt, sql } from 'drizzle-orm';
import type { FastifyReply } from 'fastify';
import type { Context } from '../core/context';
import { HOUR } from '../core/rateLimits';
import { phoneCodes, sessions } from '../db/tables/accounts';
import type { Area } from '../http/area';
import { originOf } from '../http/routes';
import { addressOf } from '../http/visitors';
import { checkAuthenticatorCode, passSecondFactor } from './secondFactor';
import { endSession, refreshSession, SESSION_SECONDS, type SessionTokens } from './sessions';
import { sendSignInCode, signIn } from './signIn';
import { changeProfile, presentUser } from './users';

const COOKIE = 'refresh';
const COOKIE_SCOPE = { path: '/auth', httpOnly: true, sameSite: 'strict' } as const;

async function handOver(
  ctx: Context,
  reply: FastifyReply,
  { userId, accessToken, refreshToken }: SessionTokens,
  useCookie?: boolean
): Promise<Tokens> {
  const user = await presentUser(ctx, userId);
  if (!useCookie) return { accessToken, refreshToken, user };
  reply.setCookie(COOKIE, refreshToken, {
    ...COOKIE_SCOPE,
    maxAge: SESSION_SECONDS,
    secure: originOf(ctx, reply.request).startsWith('https:'),
  });
  return { accessToken, user };
}

export const accountsArea: Area = {
  routes(route) {
    route('POST /auth/otp/request', async (ctx, { body, request }) => ({
      phone: body.phone,
      expiresIn: await sendSignInCode(ctx, addressOf(request), body),
    }));

    route('POST /auth/otp/verify', async (ctx, { body, request, reply }) =>
      handOver(ctx, reply, await signIn(ctx, addressOf(request), body), body.useCookie)
    );

    route('POST /auth/refresh', async (ctx, { body: { refreshToken, ...device }, request, reply }) => {
      const inCookie = !refreshToken;
      const tokens = await refreshSession(ctx, { ...device, token: refreshToken ?? request.cookies[COOKIE], inCookie });
      return handOver(ctx, reply, tokens, inCookie);
    });

    route('POST /auth/sign-out', async (ctx, { body, request, reply }) => {
      await endSession(ctx, body.refreshToken ?? request.cookies[COOKIE]);
      reply.clearCookie(COOKIE, COOKIE_SCOPE);
    });

    route('GET /me/second-factor', async (_ctx, { user }) => ({ state: user.secondFactor }));
    route(
      'POST /me/second-factor',
      (ctx, { user }, _checked: void) => passSecondFactor(ctx, user),
      (ctx, { user, body }) => checkAuthenticatorCode(ctx, user, body.code)
    );

    route('GET /me', (ctx, { user }) => presentUser(ctx, user.id));

    route('PATCH /me', async (ctx, { user, body }) => {
      await changeProfile(ctx, user.id, body);
      return presentUser(ctx, user.id);
    });
  },
  jobs: [
    {
      name: 'forget expired codes and sessions',
      everySeconds: HOUR,
      async run({ db }) {
        for (const table of [phoneCodes, sessions]) await db.delete(table).where(lt(table.expiresAt, sql`now()`));
      },
    },
  ],
};
