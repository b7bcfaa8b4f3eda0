import type { StockItem } from '@marketplace/contract/api/business';
import type { Page } from '@marketplace/contract/api/fields';
import type { Parsed } from '@marketplace/contract/api/index';
import { priceNow } from '@marketplace/contract/listings/pricing';
import { sizesOf, stockBySize, withinStockLimits } from '@marketplace/contract/listings/stock';
import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import type { Context } from '../core/context';
import { found, refuseProblems, RequestError } from '../core/errors';
import { pageByTime } from '../core/paging';
import { promotedListings, promotions } from '../db/tables/business';
import { listings, revisions, type ListingRow } from '../db/tables/listings';
import { asPublished } from '../listings/cards';
import { lockOwnListing, revisionOf, type LockedListing } from '../listings/listingRows';
import { isPromotionOfListing, isRunning } from '../listings/promotedOffers';
import { recountStock } from '../listings/stock';
import { titleHolds } from '../listings/titleSearch';
import { readSizeCounts } from '../listings/typedStock';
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
  // The page is picked before the joins, or the planner would join the whole shop and then sort it.
  const onPage = ctx.db
    .select({ id })
    .from(listings)
    .where(and(isListed, query.q ? titleHolds(await ctx.db.select({ id, title }).from(listings).where(isListed), query.q) : undefined))
    .orderBy(...pager.order)
    .limit(pager.take);
  const rows = await ctx.db
    .select({
      id,
      title,
      cover,
      state,
      stock,
      priceMinor,
      oldPriceMinor,
      discountEndsAt,
      currency,
      publishedAt,
      runningId: promotions.id,
      sizeStock: listings.sizeStock,
      content: revisions.content,
    })
    .from(listings)
    .innerJoin(revisions, and(eq(revisions.listingId, id), eq(revisions.version, listings.submittedVersion)))
    .leftJoin(promotedListings, eq(promotedListings.listingId, id))
    .leftJoin(promotions, and(isPromotionOfListing, isRunning()))
    .where(inArray(id, onPage))
    .orderBy(...pager.order);
  return pager.page(
    rows.map(asPublished),
    row => [row.publishedAt, row.id],
    row => ({
      ...row,
      category: row.content.category,
      sizes: sizesOf(row.content).map(size => size.id),
      photo: row.cover,
      priceMinor: priceNow(row).priceMinor,
      promoted: row.runningId !== null,
    })
  );
}

async function lockForCount(ctx: Context, userId: string, listingId: string): Promise<LockedListing> {
  const locked = await lockOwnListing(ctx, userId, listingId);
  if (!locked.listing.publishedAt || locked.listing.state === 'removed') throw new RequestError('wrong_state');
  return locked;
}

/** Applies the seller's correction to the stock as it is now, which an order may have changed since they read it. */
export async function countStock(
  ctx: Context,
  userId: string,
  listingId: string,
  { stock, seenStock }: Parsed<'POST /me/stock/:id/counts', 'body'>
): Promise<ListingRow> {
  const locked = await lockForCount(ctx, userId, listingId);
  if (locked.listing.sizeStock) refuseProblems({ stock: 'counted_by_size' });
  const corrected = withinStockLimits(locked.listing.stock + stock - seenStock);
  return (await recountStock(ctx, locked, { stock: corrected, sizeStock: null })).listing;
}

/** The same for each size. A size that is not named keeps its count. */
export async function countSizes(
  ctx: Context,
  userId: string,
  listingId: string,
  body: Parsed<'POST /me/stock/:id/size-counts', 'body'>
): Promise<ListingRow> {
  const locked = await lockForCount(ctx, userId, listingId);
  const { content } = await revisionOf(ctx, listingId, found(locked.listing.submittedVersion));
  const counted = readSizeCounts(content, body.sizeStock);
  if (Object.keys(counted).length === 0) refuseProblems({ sizeStock: 'required' });
  const seen = readSizeCounts(content, body.seenSizeStock ?? {});
  const corrected = stockBySize(
    sizesOf(content).map(({ id }) => id),
    id => {
      const now = locked.listing.sizeStock?.[id] ?? 0;
      return counted[id] === undefined ? now : withinStockLimits(now + counted[id] - (seen[id] ?? now));
    }
  );
  return (await recountStock(ctx, locked, corrected)).listing;
}
