import { LONG_CODE_DIGITS, longCodeText } from '@marketplace/contract/accounts/phoneCodes';
import type { Parsed } from '@marketplace/contract/api/index';
import { PRODUCT_NAME } from '@marketplace/contract/language';
import { LIMITS } from '@marketplace/contract/limits';
import { translatorFor } from '@marketplace/contract/translator';
import { desc } from 'drizzle-orm';
import { keyedHash, transaction, type Context } from '../core/context';
import { RequestError } from '../core/errors';
import { HOUR } from '../core/rateLimits';
import { newId } from '../db/columns';
import { phoneCodes } from '../db/tables/accounts';
import { chargeSignInCode, creditSignIn } from './codeLimits';
import { countGuess, LONG_CODE, redeemCode, sendCode, SHORT_CODE, unexpiredCodes, type CodeUse } from './codes';
import { openSession, sessionOpenedBy, type SessionTokens } from './sessions';
import { userWithPhone } from './users';

type Verification = Parsed<'POST /auth/otp/verify', 'body'>;

const PURPOSE = 'sign-in';
const LONG_PURPOSE = 'long sign-in';
const LONG_HOURS = LIMITS.longCodeLifeSeconds / HOUR;

const DEVICE = 'device:';
const deviceAsker = (ctx: Context, deviceKey: string) => DEVICE + keyedHash(ctx, deviceKey);
const addressAsker = (ctx: Context, address: string) => `address:${keyedHash(ctx, address)}`;

/** Gives the code's life in seconds. */
export async function sendSignInCode(ctx: Context, address: string, request: Parsed<'POST /auth/otp/request', 'body'>): Promise<number> {
  const { phone, language, deviceKey, long } = request;
  const t = translatorFor(language);
  const charge = (tx: Context) => chargeSignInCode(tx, { phone, address, long });
  if (long) {
    const word = (code: string) => t('sms.longCode', { code: longCodeText(code), product: PRODUCT_NAME, hours: LONG_HOURS });
    // A long code belongs to the number, not to whoever asked, and is never replaced: a stranger's request cannot cancel the owner's.
    await sendCode(ctx, { phone, purpose: LONG_PURPOSE, asker: newId() }, { kind: LONG_CODE, word, charge });
    return LONG_CODE.lifeSeconds;
  }
  const asker = deviceKey ? deviceAsker(ctx, deviceKey) : addressAsker(ctx, address);
  const word = (code: string) => t('sms.signInCode', { code, product: PRODUCT_NAME });
  await sendCode(ctx, { phone, purpose: PURPOSE, asker }, { kind: SHORT_CODE, word, charge });
  return SHORT_CODE.lifeSeconds;
}

/** Finds the one short code that a guess is tried against, and counts the guess there. */
async function aimGuess(ctx: Context, address: string, { phone, deviceKey }: Verification): Promise<CodeUse> {
  const use = { phone, purpose: PURPOSE };
  const newestFirst = await ctx.db.select().from(phoneCodes).where(unexpiredCodes(use)).orderBy(desc(phoneCodes.expiresAt));
  const askers = newestFirst.map(({ asker }) => asker);
  const own = [deviceKey && deviceAsker(ctx, deviceKey), addressAsker(ctx, address)].find(asker => asker && askers.includes(asker));
  // A phone's address can change between the two calls, so a code that no device key holds can be tried from anywhere.
  const asker = own ?? askers.find(other => !other.startsWith(DEVICE));
  if (asker === undefined) throw new RequestError('expired_code');
  await countGuess(ctx, { ...use, asker }, own ? LIMITS.codeGuesses : LIMITS.codeGuessesFromElsewhere);
  return { ...use, asker };
}

export async function signIn(ctx: Context, address: string, verification: Verification): Promise<SessionTokens> {
  const { phone, code, deviceKey, useCookie } = verification;
  const signInHash = deviceKey && keyedHash(ctx, 'sign-in', phone, code, deviceKey);
  const repeated = signInHash && (await sessionOpenedBy(ctx, phone, signInHash));
  if (repeated) return repeated;

  const use = code.length === LONG_CODE_DIGITS ? { phone, purpose: LONG_PURPOSE } : await aimGuess(ctx, address, verification);
  const { unusedIn, tokens } = await transaction(ctx, async tx => ({
    unusedIn: await redeemCode(tx, use, code),
    tokens: await openSession(tx, (await userWithPhone(tx, phone)).id, { signInHash, deviceKey: useCookie ? deviceKey : undefined }),
  }));
  await creditSignIn(ctx, { phone, address }, unusedIn);
  return tokens;
}
