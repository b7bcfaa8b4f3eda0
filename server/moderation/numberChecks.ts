import type { Reply } from '@marketplace/contract/api/index';
import { LIMITS } from '@marketplace/contract/limits';
import { and, desc, eq, inArray, or } from 'drizzle-orm';
import { numberHashes } from '../accounts/numberHashes';
import type { Context } from '../core/context';
import { consumeByNumber } from '../core/dailyLimits';
import { DAY } from '../core/rateLimits';
import { users } from '../db/tables/accounts';
import { suspendedNumbers } from '../db/tables/reports';
import { shops } from '../db/tables/shops';
import { shopOpenTo } from '../listings/visibility';
import { isShopOwner, presentShop, shopProfileColumns, type ShopProfileRow } from '../shops/queries';
import { isMarked } from './markedNumbers';

export const showsNumber = (phone: string) => or(eq(shops.callPhone, phone), eq(shops.whatsappPhone, phone));

/** The open shops that show a number, a verified one first. */
export const shopsShowing = ({ db }: Context, phone: string): Promise<ShopProfileRow[]> =>
  db
    .select(shopProfileColumns)
    .from(shops)
    .innerJoin(users, isShopOwner)
    .where(and(showsNumber(phone), shopOpenTo(null, shops.id)))
    .orderBy(desc(shops.verified), shops.createdAt)
    .limit(LIMITS.pageDefault);

async function wasOfScamShop(ctx: Context, phone: string): Promise<boolean> {
  const rows = await ctx.db
    .select({ id: shops.id })
    .from(suspendedNumbers)
    .innerJoin(shops, eq(shops.id, suspendedNumbers.shopId))
    .where(and(inArray(suspendedNumbers.hash, numberHashes(ctx, phone)), eq(shops.suspendedFor, 'scam')));
  return rows.length > 0;
}

/** Reads neither accounts nor open reports, so that the answer gives neither away. */
export async function checkNumber(ctx: Context, userId: string, phone: string): Promise<Reply<'POST /number-checks'>> {
  await consumeByNumber(ctx, 'number-checks', userId, LIMITS.numberChecksPerDay, DAY);
  if ((await isMarked(ctx, phone, 'scam')) || (await wasOfScamShop(ctx, phone))) return { status: 'scam' };
  const [profile] = await shopsShowing(ctx, phone);
  return profile ? { status: 'shop', shop: presentShop(profile) } : { status: 'unknown' };
}
