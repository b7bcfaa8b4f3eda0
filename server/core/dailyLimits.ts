import type { Api, Call } from '@marketplace/contract/api/index';
import { LIMITS, type DailyLimit } from '@marketplace/contract/limits';
import { eq } from 'drizzle-orm';
import { theRow } from '../db/database';
import { users, type UserRow } from '../db/tables/accounts';
import { lastingHashes, type Context } from './context';
import { DAY, consumeRateLimit } from './rateLimits';

type AccountWrite = { [C in Call]: C extends `GET ${string}` ? never : Api[C]['access'] extends 'user' ? C : never }[Call];

/**
 * The daily limit of each write that any account can make. A new call does not compile until it is here: give it a limit if repeating
 * it adds rows, queues work for someone or empties a cache. A call that takes an Idempotency-Key adds a row whenever it succeeds.
 */
const LIMIT_OF: Record<AccountWrite, DailyLimit | null> = {
  'PATCH /me': 'profileChangesPerDay',
  'PATCH /shops/:id': 'profileChangesPerDay',
  'PUT /me/blocks/:shopId': 'blocksPerDay',
  'POST /me/searches': 'savedSearchesPerDay',
  'PUT /me/refused-buyers/:id': 'blocksPerDay',
  'POST /listings': 'draftsPerDay',
  'POST /listings/:id/duplicate': 'draftsPerDay',
  'PATCH /listings/:id': 'submissionsPerDay',
  'POST /listings/:id/submit': 'submissionsPerDay',
  'DELETE /listings/:id/draft': 'submissionsPerDay',
  'POST /listings/:id/sold': 'stockChangesPerDay',
  'DELETE /listings/:id/sold': 'stockChangesPerDay',
  'POST /me/stock/:id/counts': 'stockChangesPerDay',
  'POST /me/stock/:id/size-counts': 'stockChangesPerDay',
  'POST /me/listings/prices': 'bulkChangesPerDay',
  'POST /me/listings/sold': 'bulkChangesPerDay',
  'POST /me/listings/deletions': 'bulkChangesPerDay',
  'POST /me/listings/confirmations': 'stockChangesPerDay',
  'PUT /me/absence': 'profileChangesPerDay',
  'DELETE /me/absence': null,
  'POST /promotions': 'promotionsPerDay',
  'POST /services': 'serviceChangesPerDay',
  'PUT /services/:id': 'serviceChangesPerDay',
  'POST /invoices': 'invoicesPerDay',
  'POST /payments': 'ledgerEntriesPerDay',
  'POST /expenses': 'ledgerEntriesPerDay',
  'POST /orders/:id/pay': 'repeatsPerDay',
  'PATCH /orders/:id/transfers/:transferId': 'ledgerEntriesPerDay',
  'POST /reports': 'repeatsPerDay',

  // These have limits in their own rules.
  'POST /media': null,
  'PUT /listings/:id/call-request': null,
  'POST /devices': null,
  'POST /shops': null,
  'POST /shops/number-code': null,
  'POST /me/second-factor': null,
  'PUT /me/favourites/:listingId': null,
  'PUT /me/follows/:shopId': null,
  'PUT /cart/:listingId': null,
  'POST /orders': null,
  'POST /reviews': null,
  'POST /number-checks': null,
  'POST /service-requests': null,
  'POST /me/decisions/:id/answer': null,

  // These only change or remove what is there.
  'DELETE /me': null,
  'DELETE /listings/:id/call-request': null,
  'DELETE /me/call-requests/:id': null,
  'POST /me/notices/read': null,
  'DELETE /me/favourites/:listingId': null,
  'DELETE /me/follows/:shopId': null,
  'DELETE /me/searches/:id': null,
  'PATCH /me/alerts': null,
  'DELETE /me/blocks/:shopId': null,
  'DELETE /me/refused-buyers/:id': null,
  'DELETE /reports/:id': null,
  'PUT /listings/:id/draft': null,
  'DELETE /listings/:id': null,
  'PATCH /orders/:id/status': null,
  'POST /orders/:id/cash': null,
  'POST /orders/:id/back-to-cart': null,
  'DELETE /services/:id': null,
  'POST /service-requests/:id/close': null,
  'POST /invoices/:id/cancel': null,
  'POST /payments/:id/void': null,
  'DELETE /expenses/:id': null,
  'DELETE /promotions/:id': null,
};

/** Counts by the sign-in number, so that deleting the account and signing in again does not start afresh. */
export const keyByNumber = (ctx: Context, name: string, { phone }: Pick<UserRow, 'phone'>): string =>
  `${name}:${lastingHashes(ctx, 'count', phone)[0]}`;

/** For a rule that knows only the account's id. */
export async function consumeByNumber(ctx: Context, name: string, userId: string, max: number, seconds: number): Promise<void> {
  const user = theRow(await ctx.db.select({ phone: users.phone }).from(users).where(eq(users.id, userId)));
  await consumeRateLimit(ctx, keyByNumber(ctx, name, user), max, seconds);
}

export const spendDailyLimit = (ctx: Context, user: UserRow, limit: DailyLimit): Promise<void> =>
  consumeRateLimit(ctx, keyByNumber(ctx, limit, user), LIMITS[limit], DAY, { limit });

export async function countWrite(ctx: Context, call: Call, user: UserRow | undefined): Promise<void> {
  const limit = call in LIMIT_OF ? LIMIT_OF[call as AccountWrite] : null;
  if (limit && user) await spendDailyLimit(ctx, user, limit);
}
