import type { ShopNumbers } from '@marketplace/contract/api/contact';
import { LIMITS } from '@marketplace/contract/limits';
import { phoneText } from '@marketplace/contract/phone';
import { and, eq, or } from 'drizzle-orm';
import { keyedHash, transaction, type Context } from '../core/context';
import { consumeByNumber } from '../core/dailyLimits';
import { found, RequestError } from '../core/errors';
import { DAY, HOUR, consumeRateLimit } from '../core/rateLimits';
import { isFirstToday, type Visitor } from '../core/visitors';
import { listings } from '../db/tables/listings';
import { shops, type ShopRow } from '../db/tables/shops';
import { isListingShop } from '../listings/cards';
import { ownedBy } from '../listings/listingViews';
import { shopOpenTo, visibleTo } from '../listings/visibility';

const present = ({ callPhone, whatsappPhone }: Pick<ShopRow, 'callPhone' | 'whatsappPhone'>): ShopNumbers => ({
  callPhone,
  whatsappPhone,
  written: { callPhone: callPhone && phoneText(callPhone), whatsappPhone: whatsappPhone && phoneText(whatsappPhone) },
});

const spendForAccount = (ctx: Context, userId: string): Promise<void> =>
  consumeByNumber(ctx, 'numbers', userId, LIMITS.shopsContactedPerAccountPerDay, DAY);

async function spendForGuests(ctx: Context, address: string): Promise<void> {
  await consumeRateLimit(ctx, `numbers:${keyedHash(ctx, address)}`, LIMITS.shopsContactedPerAddressPerDay, DAY);
  await consumeRateLimit(ctx, `numbers-hourly:${keyedHash(ctx, address)}`, LIMITS.shopsContactedPerAddressPerHour, HOUR);
}

/** Keeps the numbers from being harvested. A shop already seen today is free, and a refused one is not marked as seen. */
async function spendOnShop(ctx: Context, { viewerId, address }: Visitor, shopId: string): Promise<void> {
  const asker = viewerId ?? address;
  try {
    await transaction(ctx, async tx => {
      if (await isFirstToday(tx, 'numbers', asker, shopId)) await (viewerId ? spendForAccount : spendForGuests)(tx, asker);
    });
  } catch (error) {
    throw !viewerId && error instanceof RequestError
      ? new RequestError('contact_needs_account', { retryAfter: error.reply.retryAfter })
      : error;
  }
}

async function reveal(ctx: Context, visitor: Visitor, shop: ShopRow): Promise<ShopNumbers> {
  if (shop.ownerId !== visitor.viewerId && (shop.callPhone || shop.whatsappPhone)) await spendOnShop(ctx, visitor, shop.id);
  return present(shop);
}

export async function numbersOfShop(ctx: Context, visitor: Visitor, shopId: string): Promise<ShopNumbers> {
  const { viewerId } = visitor;
  const [shop] = await ctx.db
    .select()
    .from(shops)
    .where(and(eq(shops.id, shopId), or(shopOpenTo(viewerId, shops.id), viewerId ? eq(shops.ownerId, viewerId) : undefined)));
  return reveal(ctx, visitor, found(shop));
}

export async function numbersOfListing(ctx: Context, visitor: Visitor, listingId: string): Promise<ShopNumbers> {
  const { viewerId } = visitor;
  const [row] = await ctx.db
    .select({ state: listings.state, shop: shops })
    .from(listings)
    .innerJoin(shops, isListingShop)
    .where(and(eq(listings.id, listingId), or(visibleTo(viewerId, 'lookup'), viewerId ? ownedBy(viewerId) : undefined)));
  const { state, shop } = found(row);
  return state === 'sold' ? present({ callPhone: null, whatsappPhone: null }) : reveal(ctx, visitor, shop);
}
