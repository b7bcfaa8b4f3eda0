// Who may be sent a code, and from which part of the day's budget. docs/sign-in.md gives the reasons.
import { LIMITS } from '@marketplace/contract/limits';
import { eq } from 'drizzle-orm';
import { keyedHash, type Context } from '../core/context';
import { RequestError } from '../core/errors';
import { countUses, DAY, HOUR, refundRateLimit, resetRateLimit, consumeRateLimit } from '../core/rateLimits';
import { isFirstToday, isThisMachine } from '../core/visitors';
import { users } from '../db/tables/accounts';
import type { Charge } from './texts';

export interface CodeCharge extends Charge {
  /** The counts that the code leaves once it is used. */
  unusedIn: string[];
}

interface CodeRequest {
  phone: string;
  address: string;
  long?: boolean;
}

type Standing = 'new' | 'user' | 'moderator';
type Limit = [key: string, max: number, seconds: number];

interface AddressCharge {
  caps: string[];
  slowing: string[];
}

const ALL_CODES = 'texts';
const NO_CHARGE: AddressCharge = { caps: [], slowing: [] };

async function spendEach(ctx: Context, limits: Limit[]): Promise<string[]> {
  for (const limit of limits) await consumeRateLimit(ctx, ...limit);
  return limits.map(([key]) => key);
}

/** Signing in clears these. One address gets fewer codes than the number does, so it cannot take them all. */
const unansweredLimits = (ctx: Context, { phone, address }: CodeRequest): Limit[] => [
  [`codes-asked:${keyedHash(ctx, phone, address)}`, LIMITS.codesPerNumberPerHour, HOUR],
  [`codes-asked-today:${keyedHash(ctx, phone, address)}`, LIMITS.codesPerNumberPerDay, DAY],
  [`codes:${keyedHash(ctx, phone)}`, LIMITS.textsPerNumberPerHour, HOUR],
];

const dailyLimitIfPaid = (ctx: Context, key: string): Limit[] => (ctx.sms.budget ? [[key, LIMITS.textsPerNumberPerDay, DAY]] : []);

const numberLimits = (ctx: Context, request: CodeRequest): Limit[] =>
  request.long
    ? [[`long-codes:${keyedHash(ctx, request.phone)}`, LIMITS.longCodesPerNumberPerDay, DAY]]
    : [...unansweredLimits(ctx, request), ...dailyLimitIfPaid(ctx, `texts:${keyedHash(ctx, request.phone)}`)];

/** Counts one of the day's texts. Gives how many are then left for anyone: below zero, this one came from the reserve. */
async function spendBudget(ctx: Context, standing: Standing): Promise<number> {
  if (!ctx.sms.budget) return Infinity;
  const { textsPerDay } = ctx.sms.budget;
  const reserve = Math.floor((textsPerDay * LIMITS.reservedTextsPercent) / 100);
  const forModerators = Math.min(reserve, Math.ceil((textsPerDay * LIMITS.moderatorTextsPercent) / 100));
  const withheld = { new: reserve, user: forModerators, moderator: 0 }[standing];
  const { count } = await countUses(ctx, ALL_CODES, DAY);
  if (count <= textsPerDay - withheld) return textsPerDay - reserve - count;
  const who = { new: 'new numbers', user: 'everyone but moderators', moderator: 'everyone' }[standing];
  ctx.log.error(`SMS_PER_DAY is used up for ${who}, until its 24 hours end or it is raised`);
  throw new RequestError('sms_unavailable');
}

/**
 * Kept apart by standing, so that a flood of made-up numbers never stops the account holders behind the same address. The counts that
 * slow an address are given apart: a failed text must leave them, or an hour's outage would slow a whole mobile network for a day.
 */
async function chargeAddress(ctx: Context, address: string, standing: Standing, left: number): Promise<AddressCharge> {
  if (isThisMachine(address)) return NO_CHARGE;
  const from = keyedHash(ctx, address, standing);
  const ofReserve: Limit[] = left < 0 ? [[`reserved-from:${from}`, LIMITS.reservedTextsPerAddressPerDay, DAY]] : [];
  const caps = await spendEach(ctx, [[`codes-from:${from}`, LIMITS.codesPerAddressPerHour, HOUR], ...ofReserve]);
  if (left < 0) return { caps, slowing: [] };

  const unusedKey = `unused-from:${from}`;
  const unused = await countUses(ctx, unusedKey, DAY);
  const isSlowed = unused.count > (left * LIMITS.unusedTextsPerAddressPercent) / 100;
  const slowed = isSlowed ? await spendEach(ctx, [[`slowed-from:${from}`, LIMITS.slowedCodesPerAddressPerHour, HOUR]]) : [];
  return { caps, slowing: [unusedKey, ...slowed] };
}

export async function chargeSignInCode(ctx: Context, request: CodeRequest): Promise<CodeCharge> {
  const { phone, address, long } = request;
  const toNumber = await spendEach(ctx, numberLimits(ctx, request));
  const [user] = await ctx.db.select({ role: users.role }).from(users).where(eq(users.phone, phone));
  const standing = user?.role ?? 'new';
  const left = await spendBudget(ctx, standing);

  const reserveLimit: Limit = [`reserved-to:${keyedHash(ctx, phone)}`, LIMITS.reservedTextsPerNumberPerDay, DAY];
  const reserved = left < 0 && !long ? await spendEach(ctx, [reserveLimit]) : [];
  // A stranger on the same mobile network can use up the address's limits, so an account has one way past them each day.
  const isExcused = user && long && left >= 0 && (await isFirstToday(ctx, 'long code', phone));
  const { caps, slowing } = isExcused ? NO_CHARGE : await chargeAddress(ctx, address, standing, left);
  return { receiver: [...toNumber, ...reserved, ...slowing], budget: [ALL_CODES, ...caps], unusedIn: [...reserved, ...caps, ...slowing] };
}

/** Call it after the sign-in has committed: it takes the counts in another order than a charge does. */
export async function creditSignIn(ctx: Context, request: CodeRequest, unusedIn: string[]): Promise<void> {
  for (const [key] of unansweredLimits(ctx, request)) await resetRateLimit(ctx, key);
  // A used code also makes up for an unused one: texts go astray, and a mobile network's address carries many honest people.
  await refundRateLimit(ctx, ...unusedIn, ...unusedIn);
}

/** Any account can ask for these, so they touch neither the number's sign-in codes nor the reserve. */
export async function chargeShopCode(ctx: Context, phone: string): Promise<CodeCharge> {
  const to = keyedHash(ctx, phone);
  const hourly: Limit = [`shop-codes-to:${to}`, LIMITS.codesPerNumberPerHour, HOUR];
  const receiver = await spendEach(ctx, [hourly, ...dailyLimitIfPaid(ctx, `shop-texts-to:${to}`)]);
  await spendBudget(ctx, 'new');
  return { receiver, budget: [ALL_CODES], unusedIn: [hourly[0]] };
}
