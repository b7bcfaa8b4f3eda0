import { z } from 'zod';
import { LANGUAGES } from '../language';
import type { Endpoints } from './endpoint';
import { city, displayName, id } from './fields';
import { phone, signInCode } from './phoneField';

export const user = z.object({
  id: z.string(),
  phone: z.string(),
  /** Empty, like `city`, until the profile is set up. */
  name: z.string(),
  city: z.string(),
  avatarUrl: z.string().nullable(),
  role: z.enum(['user', 'moderator']),
  shopId: z.string().nullable(),
  /** A suspended account can read, but create nothing. */
  suspended: z.boolean(),
  blockedIds: z.array(z.string()),
  createdAt: z.string(),
});
export type User = z.output<typeof user>;

export const profileChange = z.object({ name: displayName, city, avatarKey: id.nullable() }).partial();

/** With `useCookie`, as on the website, the refresh token travels in an HttpOnly cookie and not in the reply. */
const tokens = z.object({ accessToken: z.string(), refreshToken: z.string().optional(), user });
export type Tokens = z.output<typeof tokens>;

const refreshTokenOrCookie = z.object({ refreshToken: z.string().max(200).optional() });

const deviceKey = z
  .string()
  .regex(/^[\w-]{22,100}$/)
  .optional()
  .describe('A random secret of the device. A code asked with it, or a cookie got with it, works only together with it.');

export const accountEndpoints = {
  'POST /auth/otp/request': {
    summary: 'Send a sign-in code by SMS',
    access: 'public',
    body: z.object({
      phone,
      language: z.enum(LANGUAGES).default('fr'),
      deviceKey,
      long: z.boolean().optional().describe('Send a 16-digit code that lasts a day, for when short codes are refused.'),
    }),
    reply: z.object({ phone: z.string(), expiresIn: z.int() }),
  },
  'POST /auth/otp/verify': {
    summary: 'Exchange the code for tokens; the first sign-in creates the user',
    access: 'public',
    body: z.object({ phone, code: signInCode, useCookie: z.boolean().optional(), deviceKey }),
    reply: tokens,
  },
  'POST /auth/refresh': {
    summary: 'Get new tokens; safe to repeat if the reply was lost',
    access: 'public',
    body: refreshTokenOrCookie.extend({
      deviceKey,
      userId: id.optional().describe('Whose data the device holds. If that account is gone, the refusal is account_deleted.'),
    }),
    reply: tokens,
  },
  'POST /auth/sign-out': { summary: 'End this session', access: 'public', body: refreshTokenOrCookie },
  'GET /me': { summary: 'The signed-in user', access: 'user', reply: user },
  'PATCH /me': { summary: 'Change name, city or avatar', access: 'user', body: profileChange, reply: user },
  'DELETE /me': {
    summary: "Delete the account and its shop; other people's orders and invoices, and evidence, stay",
    access: 'user',
    commitsItself: true,
  },
} satisfies Endpoints;
