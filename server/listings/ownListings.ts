import type { Parsed, Reply } from '@marketplace/contract/api/index';
import type { ListingDefaults } from '@marketplace/contract/api/listings';
import { BLANK_LISTING } from '@marketplace/contract/listings/listingRules';
import { LISTING_STATES, type ListingState } from '@marketplace/contract/listings/listingStates';
import { and, count, desc, eq, inArray, isNotNull, isNull } from 'drizzle-orm';
import type { Context } from '../core/context';
import { pageByTime } from '../core/paging';
import type { UserRow } from '../db/tables/accounts';
import { listings } from '../db/tables/listings';
import { findOwnShop } from '../shops/queries';
import { presentListing, selectListingViews } from './listingViews';

export async function ownListings(
  ctx: Context,
  userId: string,
  query: Parsed<'GET /me/listings', 'query'>
): Promise<Reply<'GET /me/listings'>> {
  const pager = pageByTime('newest', listings.updatedAt, listings.id, query);
  const shop = await findOwnShop(ctx, userId);
  const kept = and(eq(listings.shopId, shop?.id ?? ''), isNull(listings.withdrawnAt));
  // The page is picked before the joins, or the planner would join the whole shop and then sort it.
  const onPage = ctx.db
    .select({ id: listings.id })
    .from(listings)
    .where(and(kept, query.state && eq(listings.state, query.state), pager.after))
    .orderBy(...pager.order)
    .limit(pager.take);
  const [views, tallies] = await Promise.all([
    selectListingViews(ctx)
      .where(inArray(listings.id, onPage))
      .orderBy(...pager.order),
    ctx.db.select({ state: listings.state, total: count() }).from(listings).where(kept).groupBy(listings.state),
  ]);
  const counts = Object.fromEntries(LISTING_STATES.map(state => [state, tallies.find(tally => tally.state === state)?.total ?? 0]));
  return {
    ...pager.page(
      views,
      ({ listing }) => [listing.updatedAt, listing.id],
      view => presentListing(view, userId)
    ),
    counts: counts as Record<ListingState, number>,
  };
}

export async function listingDefaultsOf(ctx: Context, user: UserRow): Promise<ListingDefaults> {
  const shop = await findOwnShop(ctx, user.id);
  const lastSubmitted = ctx.db
    .select({ id: listings.id })
    .from(listings)
    .where(and(eq(listings.shopId, shop?.id ?? ''), isNotNull(listings.submittedAt)))
    .orderBy(desc(listings.submittedAt))
    .limit(1);
  const [last] = await selectListingViews(ctx, listings.submittedVersion).where(inArray(listings.id, lastSubmitted));
  return last?.revision.content ?? { ...BLANK_LISTING, city: user.city || null };
}
