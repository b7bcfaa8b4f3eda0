import { transaction, type Context } from '../core/context';
import { countToday } from '../core/dailyCounts';
import { RequestError } from '../core/errors';
import { refundRateLimit } from '../core/rateLimits';
import { TextNotTaken } from '../gateways/sms';

export interface Text {
  phone: string;
  words: string;
  /** The gateway drops a text that it has not delivered by then. */
  lifeSeconds: number;
}

/** The keys of the rate counts that a text was charged to. */
export interface Charge {
  /** The limits of the receiver and their network, given back after any failure, so that a gateway in trouble locks nobody out. */
  receiver: string[];
  /** The operator's budget, given back only if the gateway certainly did not take the text. */
  budget: string[];
}

/** Each kind of text brings its own `charge`, and so its own budget. All of a charge is counted or, if it refuses, none. */
export async function sendText<C extends Charge>(ctx: Context, text: Text, charge: (ctx: Context) => Promise<C>): Promise<C> {
  const { phone, words, lifeSeconds } = text;
  if (ctx.sms.budget?.callingCodes.every(code => !phone.startsWith(`+${code}`))) throw new RequestError('sms_country');
  const charged = await transaction(ctx, charge);
  try {
    await ctx.sms.send(phone, words, lifeSeconds);
  } catch (error) {
    ctx.log.error({ err: error }, 'text not sent');
    await refundRateLimit(ctx, ...charged.receiver, ...(error instanceof TextNotTaken ? charged.budget : []));
    throw new RequestError('sms_unavailable');
  }
  await countToday(ctx, 'texts');
  return charged;
}
