import type { StockItem } from '@marketplace/contract/api/business';
import type { Page } from '@marketplace/contract/api/fields';
import type { Parsed } from '@marketplace/contract/api/index';
import { LIMITS } from '@marketplace/contract/limits';
import { priceNow } from '@marketplace/contract/listings/pricing';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Context } from '../core/context';
import { RequestError } from '../core/errors';
import { pageByTime } from '../core/paging';
import { promotedListings, promotions } from '../db/tables/business';
import { listings, type ListingRow } from '../db/tables/listings';
import { asPublished } from '../listings/cards';
import { lockOwnListing } from '../listings/listingRows';
import { isPromotionOfListing, isRunning } from '../listings/promotedOffers';
import { recountStock } from '../listings/stock';
import { titleHolds } from '../listings/titleSearch';
import { ownShop } from '../shops/queries';

export async function stockOf(ctx: Context, userId: string, query: Parsed<'GET /me/stock', 'query'>): Promise<Page<StockItem>> {
  const shop = await ownShop(ctx, userId);
  const pager = pageByTime('newest', listings.publishedAt, listings.id, query);
  const { id, title, cover, state, stock, priceMinor, oldPriceMinor, discountEndsAt, currency, publishedAt } = listings;
  const isListed = and(
    eq(listings.shopId, shop.id),
    sql`${publishedAt} is not null and ${state} <> 'removed'`,
    query.state && eq(state, query.state),
    isNull(listings.withdrawnAt),
    pager.after
  );
  const rows = await ctx.db
    .select({ id, title, cover, state, stock, priceMinor, oldPriceMinor, discountEndsAt, currency, publishedAt, runningId: promotions.id })
    .from(listings)
    .leftJoin(promotedListings, eq(promotedListings.listingId, id))
    .leftJoin(promotions, and(isPromotionOfListing, isRunning()))
    .where(and(isListed, query.q ? titleHolds(await ctx.db.select({ id, title }).from(listings).where(isListed), query.q) : undefined))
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
  if (!locked.listing.publishedAt || locked.listing.state === 'removed') throw new RequestError('wrong_state');
  const corrected = Math.min(Math.max(0, locked.listing.stock + stock - seenStock), LIMITS.stockMax);
  const { listing } = await recountStock(ctx, locked, corrected);
  return listing;
}
