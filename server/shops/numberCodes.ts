import type { Parsed } from '@marketplace/contract/api/index';
import { PRODUCT_NAME, type Language } from '@marketplace/contract/language';
import { LIMITS } from '@marketplace/contract/limits';
import { numbersToConfirm, type NumberField } from '@marketplace/contract/shops/shopNumbers';
import { translatorFor } from '@marketplace/contract/translator';
import { chargeShopCode } from '../accounts/codeLimits';
import { countGuess, redeemCode, sendCode, SHORT_CODE, type CodeUse } from '../accounts/codes';
import type { Context } from '../core/context';
import { keyByNumber } from '../core/dailyLimits';
import { RequestError } from '../core/errors';
import { DAY, resetRateLimit, consumeRateLimit } from '../core/rateLimits';
import type { UserRow } from '../db/tables/accounts';
import type { ShopRow } from '../db/tables/shops';
import { findOwnShop, refuseSuspended } from './queries';

export type ShopChange = Parsed<'PATCH /shops/:id', 'body'>;

const codeUseFor = (user: UserRow, phone: string): CodeUse => ({ phone, purpose: `shop of ${user.id}` });

export async function sendNumberCode(ctx: Context, user: UserRow, phone: string, language: Language): Promise<void> {
  const shop = await findOwnShop(ctx, user.id);
  if (user.suspensionId) throw new RequestError('account_suspended');
  if (shop) refuseSuspended(shop);
  await consumeRateLimit(ctx, keyByNumber(ctx, 'shop-codes', user), LIMITS.shopCodesPerUserPerDay, DAY);
  const word = (code: string) => translatorFor(language)('sms.shopNumberCode', { code, product: PRODUCT_NAME });
  await sendCode(ctx, codeUseFor(user, phone), { kind: SHORT_CODE, word, charge: tx => chargeShopCode(tx, phone) });
}

export interface Proof {
  field: `${NumberField}Code`;
  use: CodeUse;
  code: string;
}

/** A number given for both fields takes its code in either. */
const proofsIn = (user: UserRow, shop: ShopRow | undefined, change: ShopChange): Proof[] =>
  numbersToConfirm(change, [user.phone, shop?.callPhone, shop?.whatsappPhone]).map(({ phone, fields }) => {
    const field = `${fields.find(name => change[`${name}Code`]) ?? fields[0]}Code` as const;
    const code = change[field];
    if (!code) throw new RequestError('invalid', { fields: { [field]: 'required' } });
    return { field, use: codeUseFor(user, phone), code };
  });

/** Runs before the transaction, so that a wrong guess stays counted. */
export async function countNumberGuesses(ctx: Context, user: UserRow, change: ShopChange): Promise<Proof[]> {
  const proofs = proofsIn(user, await findOwnShop(ctx, user.id), change);
  for (const { use } of proofs) await countGuess(ctx, use);
  return proofs;
}

/** Nobody can publish a stranger's number. */
export async function redeemNumberCodes(ctx: Context, proofs: Proof[]): Promise<void> {
  for (const { field, use, code } of proofs) {
    const unusedIn = await redeemCode(ctx, use, code).catch((error: unknown) => {
      throw error instanceof RequestError ? new RequestError(error.reply.code, { fields: { [field]: 'invalid' } }) : error;
    });
    for (const key of unusedIn) await resetRateLimit(ctx, key);
  }
}
