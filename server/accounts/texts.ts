import { LIMITS } from '@marketplace/contract/limits';
import { TextNotTaken } from '../gateways/sms';
import { isThisMachine } from '../http/addressLimits';
import { DAY, HOUR, refundAllowance, spendAllowance } from '../http/allowances';
import { keyedHash, type Context } from '../http/context';
import { Refusal } from '../http/refusal';

const ALL_TEXTS = 'texts';
const textsTo = (ctx: Context, phone: string) => `texts:${keyedHash(ctx, phone)}`;

/** Keeps one address from using up the day's texts at a stroke. */
export async function countCodeRequest(ctx: Context, address: string): Promise<void> {
  if (!isThisMachine(address)) await spendAllowance(ctx, `codes-from:${keyedHash(ctx, address)}`, LIMITS.codesPerAddressPerHour, HOUR);
}

/** Refuses a text that the operator's budget does not cover. Signing in resets none of these counts. */
export async function chargeText(ctx: Context, phone: string): Promise<void> {
  const { budget } = ctx.sms;
  if (!budget) return;
  if (!budget.callingCodes.some(code => phone.startsWith(`+${code}`))) throw new Refusal('sms_country');
  await spendAllowance(ctx, textsTo(ctx, phone), LIMITS.textsPerNumberPerDay, DAY);
  await spendAllowance(ctx, ALL_TEXTS, budget.textsPerDay, DAY).catch(async (error: unknown) => {
    if (!(error instanceof Refusal)) throw error;
    ctx.log.error('SMS_PER_DAY is used up: nobody can sign in until its 24 hours end or it is raised');
    await refundAllowance(ctx, ALL_TEXTS, textsTo(ctx, phone));
    throw new Refusal('sms_unavailable');
  });
}

/** Sends a charged text. If the gateway does not take it, the charge is given back, and so is a use of `allowanceKey`. */
export async function deliverText(ctx: Context, phone: string, text: string, allowanceKey: string): Promise<void> {
  try {
    await ctx.sms.send(phone, text);
  } catch (error) {
    ctx.log.error({ err: error }, 'text not sent');
    if (error instanceof TextNotTaken) await refundAllowance(ctx, ALL_TEXTS, textsTo(ctx, phone), allowanceKey);
    throw new Refusal('sms_unavailable');
  }
}
