import { PRODUCT_NAME, type Language } from '@marketplace/contract/language';
import { LIMITS } from '@marketplace/contract/limits';
import { and, eq, gt, sql } from 'drizzle-orm';
import { phoneCodes } from '../db/tables/accounts';
import { HOUR, resetAllowance, spendAllowance } from '../http/allowances';
import { keyedHash, type Context } from '../http/context';
import { Refusal } from '../http/refusal';
import { chargeText, deliverText } from './texts';

/** A code proves a number for one purpose: one sent to confirm a shop's number signs nobody in. */
export interface CodeUse {
  phone: string;
  purpose: string;
}

export const signInUse = (phone: string): CodeUse => ({ phone, purpose: 'sign-in' });

// These keep to the GSM alphabet: one other character makes a text cost double.
export const SIGN_IN_TEXT: Record<Language, (code: string) => string> = {
  fr: code => `${code} est votre code ${PRODUCT_NAME}. Ne le donnez à personne.`,
  en: code => `${code} is your ${PRODUCT_NAME} code. Do not give it to anyone.`,
};

const sendsKey = (ctx: Context, { phone }: CodeUse) => `codes:${keyedHash(ctx, phone)}`;
const guessesKey = (ctx: Context, { phone, purpose }: CodeUse) => `guesses:${keyedHash(ctx, phone, purpose)}`;
const hashOf = (ctx: Context, { phone, purpose }: CodeUse, code: string) => keyedHash(ctx, 'code', phone, purpose, code);
const unexpired = ({ phone, purpose }: CodeUse) =>
  and(eq(phoneCodes.phone, phone), eq(phoneCodes.purpose, purpose), gt(phoneCodes.expiresAt, sql`now()`));

export async function sendCode(ctx: Context, use: CodeUse, word: (code: string) => string): Promise<void> {
  await spendAllowance(ctx, sendsKey(ctx, use), LIMITS.codesPerNumberPerHour, HOUR);
  await chargeText(ctx, use.phone);
  const code = ctx.sms.newCode();
  const set = { codeHash: hashOf(ctx, use, code), expiresAt: sql`now() + make_interval(secs => ${LIMITS.codeLifeSeconds})` };
  await ctx.db
    .insert(phoneCodes)
    .values({ ...use, ...set })
    .onConflictDoUpdate({ target: [phoneCodes.phone, phoneCodes.purpose, phoneCodes.asker], set });
  await deliverText(ctx, use.phone, word(code), sendsKey(ctx, use));
}

/** Call it before the transaction that redeems the code, or a wrong guess would be rolled back uncounted. */
export const countGuess = (ctx: Context, use: CodeUse): Promise<void> =>
  spendAllowance(ctx, guessesKey(ctx, use), LIMITS.codeGuesses, LIMITS.codeLifeSeconds);

export async function redeemCode(ctx: Context, use: CodeUse, code: string): Promise<void> {
  const redeemed = await ctx.db
    .delete(phoneCodes)
    .where(and(unexpired(use), eq(phoneCodes.codeHash, hashOf(ctx, use, code))))
    .returning();
  if (redeemed.length === 0) throw new Refusal((await ctx.db.$count(phoneCodes, unexpired(use))) ? 'wrong_code' : 'expired_code');
  await resetAllowance(ctx, guessesKey(ctx, use));
  await resetAllowance(ctx, sendsKey(ctx, use));
}
