import { CODE_DIGITS, LONG_CODE_DIGITS } from '@marketplace/contract/accounts/phoneCodes';
import { LIMITS } from '@marketplace/contract/limits';
import { and, eq, gt, sql } from 'drizzle-orm';
import { keyedHash, transaction, type Context } from '../core/context';
import { RequestError } from '../core/errors';
import { resetRateLimit, consumeRateLimit } from '../core/rateLimits';
import { seal, unseal } from '../core/sealing';
import { phoneCodes } from '../db/tables/accounts';
import type { CodeCharge } from './codeLimits';
import { sendText } from './texts';

/** A code proves a number for one purpose: one sent to confirm a shop's number signs nobody in. */
export interface CodeUse {
  phone: string;
  purpose: string;
  /** Whose code it is, where several people can ask for one. */
  asker?: string;
}

interface CodeKind {
  digits: number;
  lifeSeconds: number;
}
export const SHORT_CODE: CodeKind = { digits: CODE_DIGITS, lifeSeconds: LIMITS.codeLifeSeconds };
export const LONG_CODE: CodeKind = { digits: LONG_CODE_DIGITS, lifeSeconds: LIMITS.longCodeLifeSeconds };

interface Sending {
  kind: CodeKind;
  word: (code: string) => string;
  charge: (ctx: Context) => Promise<CodeCharge>;
}

const guessesKey = (ctx: Context, { phone, purpose, asker = '' }: CodeUse) => `guesses:${keyedHash(ctx, phone, purpose, asker)}`;
const hashOf = (ctx: Context, { phone, purpose }: CodeUse, code: string) => keyedHash(ctx, 'code', phone, purpose, code);

export const unexpiredCodes = ({ phone, purpose, asker }: CodeUse) =>
  and(
    eq(phoneCodes.phone, phone),
    eq(phoneCodes.purpose, purpose),
    asker === undefined ? undefined : eq(phoneCodes.asker, asker),
    gt(phoneCodes.expiresAt, sql`now()`)
  );

const sealingKey = (ctx: Context) => keyedHash(ctx, 'sealed codes');

/** Texts come late and out of order, so asking again sends the same code: whichever arrives first works. */
async function awaitedCode(ctx: Context, use: CodeUse): Promise<string | undefined> {
  const [awaited] = await ctx.db.select().from(phoneCodes).where(unexpiredCodes(use));
  return awaited?.sealedCode ? unseal(sealingKey(ctx), awaited.sealedCode) : undefined;
}

export async function sendCode(ctx: Context, use: CodeUse, { kind, word, charge }: Sending): Promise<void> {
  const { digits, lifeSeconds } = kind;
  const code = (await awaitedCode(ctx, use)) ?? ctx.sms.newCode(digits);
  const { unusedIn } = await sendText(ctx, { phone: use.phone, words: word(code), lifeSeconds }, charge);
  // Stored only once it is sent: a failed text is not counted, so its code would be a free one to guess at.
  const sealedCode = await seal(sealingKey(ctx), code);
  const set = { codeHash: hashOf(ctx, use, code), sealedCode, unusedIn, expiresAt: sql`now() + make_interval(secs => ${lifeSeconds})` };
  await ctx.db
    .insert(phoneCodes)
    .values({ ...use, ...set })
    .onConflictDoUpdate({ target: [phoneCodes.phone, phoneCodes.purpose, phoneCodes.asker], set });
}

/**
 * Call it before the transaction that redeems the code, or a wrong guess would be rolled back uncounted. A guess past `max` is not
 * counted, so it takes nothing from someone who is allowed more.
 */
export const countGuess = (ctx: Context, use: CodeUse, max: number = LIMITS.codeGuesses): Promise<void> =>
  transaction(ctx, tx => consumeRateLimit(tx, guessesKey(tx, use), max, LIMITS.codeLifeSeconds));

/** Gives the counts that held the code as unused. */
export async function redeemCode(ctx: Context, use: CodeUse, code: string): Promise<string[]> {
  const [redeemed] = await ctx.db
    .delete(phoneCodes)
    .where(and(unexpiredCodes(use), eq(phoneCodes.codeHash, hashOf(ctx, use, code))))
    .returning();
  if (!redeemed) throw new RequestError((await ctx.db.$count(phoneCodes, unexpiredCodes(use))) ? 'wrong_code' : 'expired_code');
  await resetRateLimit(ctx, guessesKey(ctx, use));
  return redeemed.unusedIn;
}
