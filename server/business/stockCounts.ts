import type { StockItem } from '@marketplace/contract/api/business';
import type { Page } from '@marketplace/contract/api/fields';
import type { Parsed } from '@marketplace/contract/api/index';
import { LIMITS } from '@marketplace/contract/limits';
import { priceNow } from '@marketplace/contract/pricing';
import { fold } from '@marketplace/contract/text';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { asPublished } from '../catalogue/cards';
import { lockOwnListing } from '../catalogue/listingRows';
import { isPromotionOfListing, isRunning } from '../catalogue/promotedOffers';
import { shiftStock } from '../catalogue/stock';
import { promotedListings, promotions } from '../db/tables/business';
import { listings, type ListingRow } from '../db/tables/listings';
import type { Context } from '../http/context';
import { pageByTime } from '../http/paging';
import { Refusal } from '../http/refusal';
import { markStale } from '../notices/notify';
import { ownShop } from '../shops/queries';

/** As `fold` leaves a French title. Search's own index holds live listings only, and sold ones are counted here too. */
const foldedTitle = sql`replace(lower(regexp_replace(normalize(${listings.title}, nfkd), '[\u0300-\u036f]', '', 'g')), 'œ', 'oe')`;

const titleHolds = (typed: string) =>
  sql`${foldedTitle} like all (${sql.param(
    fold(typed)
      .split(' ')
      .map(word => `%${word.replace(/[\\%_]/g, '\\$&')}%`)
  )}::text[])`;

export async function stockOf(ctx: Context, userId: string, query: Parsed<'GET /me/stock', 'query'>): Promise<Page<StockItem>> {
  const shop = await ownShop(ctx, userId);
  const pager = pageByTime('newest', listings.publishedAt, listings.id, query);
  const { id, title, cover, state, stock, priceMinor, oldPriceMinor, discountEndsAt, currency, publishedAt } = listings;
  const rows = await ctx.db
    .select({ id, title, cover, state, stock, priceMinor, oldPriceMinor, discountEndsAt, currency, publishedAt, runningId: promotions.id })
    .from(listings)
    .leftJoin(promotedListings, eq(promotedListings.listingId, id))
    .leftJoin(promotions, and(isPromotionOfListing, isRunning()))
    .where(
      and(
        eq(listings.shopId, shop.id),
        sql`${state} in ('live', 'sold')`,
        query.state && eq(state, query.state),
        isNull(listings.withdrawnAt),
        query.q ? titleHolds(query.q) : undefined,
        pager.after
      )
    )
    .orderBy(...pager.order)
    .limit(pager.take);
  return pager.page(
    rows.map(asPublished),
    row => [row.publishedAt, row.id],
    row => ({ ...row, photo: row.cover, priceMinor: priceNow(row).priceMinor, promoted: row.runningId !== null })
  );
}

/** Applies the seller's correction to the stock as it is now, which an order may have changed since they read it. */
export async function countStock(
  ctx: Context,
  userId: string,
  listingId: string,
  { stock, seenStock }: Parsed<'POST /me/stock/:id/counts', 'body'>
): Promise<ListingRow> {
  const locked = await lockOwnListing(ctx, userId, listingId);
  if (!locked.listing.publishedAt || locked.listing.state === 'removed') throw new Refusal('wrong_state');
  const corrected = Math.min(Math.max(0, locked.listing.stock + stock - seenStock), LIMITS.stockMax);
  const { listing } = await shiftStock(ctx, locked, corrected - locked.listing.stock);
  await markStale(ctx, userId, '/me/stock');
  return listing;
}
