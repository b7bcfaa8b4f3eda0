import { z } from 'zod';
import type { Endpoints } from './endpoint';
import { signInCode } from './phoneField';

export const DAY_FIGURES = ['people', 'listings', 'contacts', 'orders', 'reports', 'texts'] as const;

const day = z.object({
  /** In Kinshasa's time. */
  day: z.iso.date(),
  counts: z.record(z.enum(DAY_FIGURES), z.int()),
  /** The median wait of the listings and edits approved that day. */
  waitMinutes: z.int().nullable(),
});

const overview = z.object({
  days: z.array(day),
  emptySearches: z.array(z.object({ words: z.string(), count: z.int() })),
  /** The owner's details that the site's pages need, and lack. */
  missingSettings: z.array(z.string()),
});
export type Overview = z.output<typeof overview>;

export const SECOND_FACTOR_STATES = ['passed', 'code_needed', 'not_set_up'] as const;
export type SecondFactorState = (typeof SECOND_FACTOR_STATES)[number];

export const staffEndpoints = {
  'GET /overview': { summary: 'How the market did on each of the last 30 days, latest first', access: 'moderator', reply: overview },
  'GET /me/second-factor': {
    summary: 'Whether this session needs an authenticator’s code before it can moderate',
    access: 'user',
    reply: z.object({ state: z.enum(SECOND_FACTOR_STATES) }),
  },
  'POST /me/second-factor': { summary: 'Give that code, once for this session', access: 'user', body: z.object({ code: signInCode }) },
} satisfies Endpoints;
