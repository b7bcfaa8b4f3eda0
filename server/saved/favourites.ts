import type { Page, PageQuery } from '@marketplace/contract/api/fields';
import type { ListingCard } from '@marketplace/contract/api/listings';
import { CHANGES } from '@marketplace/contract/changes';
import { LIMITS } from '@marketplace/contract/limits';
import type { UpdatingListing } from '@marketplace/contract/listings/updating';
import { and, eq, inArray, or } from 'drizzle-orm';
import { announce } from '../core/changes';
import type { Context } from '../core/context';
import { found, RequestError } from '../core/errors';
import { pageByTime } from '../core/paging';
import { alertedPrices } from '../db/tables/alerts';
import { favourites, listings } from '../db/tables/listings';
import { shops } from '../db/tables/shops';
import { asPublished, cardColumns, isListingShop, presentCard } from '../listings/cards';
import { priceNowSql } from '../listings/offers';
import { updatingListings } from '../listings/updating';
import { isUpdatingFor, visibleTo } from '../listings/visibility';

const isSavedListing = eq(listings.id, favourites.listingId);
const seenBy = (userId: string) => and(eq(favourites.userId, userId), visibleTo(userId, 'lookup'));
const keptBy = (userId: string) => and(eq(favourites.userId, userId), or(visibleTo(userId, 'lookup'), isUpdatingFor(userId)));

export async function favouriteIds(ctx: Context, userId: string): Promise<string[]> {
  const rows = await ctx.db.select({ id: listings.id }).from(favourites).innerJoin(listings, isSavedListing).where(keptBy(userId));
  return rows.map(({ id }) => id);
}

export async function updatingFavourites(ctx: Context, userId: string): Promise<UpdatingListing[] | undefined> {
  const saved = ctx.db.select({ id: favourites.listingId }).from(favourites).where(eq(favourites.userId, userId));
  const updating = await updatingListings(ctx, userId, inArray(listings.id, saved));
  return updating.length ? updating : undefined;
}

export async function favouriteCards(ctx: Context, userId: string, query: PageQuery): Promise<Page<ListingCard>> {
  const pager = pageByTime('newest', favourites.createdAt, favourites.listingId, query);
  const rows = await ctx.db
    .select({ ...cardColumns, savedAt: favourites.createdAt })
    .from(favourites)
    .innerJoin(listings, isSavedListing)
    .innerJoin(shops, isListingShop)
    .where(and(seenBy(userId), pager.after))
    .orderBy(...pager.order)
    .limit(pager.take);
  return pager.page(rows, row => [row.savedAt, row.id], presentCard);
}

export async function addFavourite(ctx: Context, userId: string, listingId: string): Promise<void> {
  const [listing] = await ctx.db
    .select({ currency: listings.currency, priceMinor: priceNowSql })
    .from(listings)
    .where(and(eq(listings.id, listingId), visibleTo(userId, 'lookup')));
  const price = asPublished(found(listing));
  // Only those still visible count, since the others cannot be removed by hand.
  const saved = await favouriteIds(ctx, userId);
  if (saved.includes(listingId)) return;
  if (saved.length >= LIMITS.favourites) throw new RequestError('favourites_full');
  await ctx.db.insert(favourites).values({ userId, listingId }).onConflictDoNothing();
  // Only a price below this one will be news.
  await ctx.db
    .insert(alertedPrices)
    .values({ userId, listingId, ...price })
    .onConflictDoNothing();
  await announce(ctx, CHANGES.favourite({ userId }));
}

export async function removeFavourite(ctx: Context, userId: string, listingId: string): Promise<void> {
  await ctx.db.delete(favourites).where(and(eq(favourites.userId, userId), eq(favourites.listingId, listingId)));
  await ctx.db.delete(alertedPrices).where(and(eq(alertedPrices.userId, userId), eq(alertedPrices.listingId, listingId)));
  await announce(ctx, CHANGES.favourite({ userId }));
}
