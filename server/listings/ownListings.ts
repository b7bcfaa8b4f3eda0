import type { Parsed, Reply } from '@marketplace/contract/api/index';
import type { ListingDefaults } from '@marketplace/contract/api/listings';
import { LIMITS } from '@marketplace/contract/limits';
import { BLANK_LISTING } from '@marketplace/contract/listings/listingRules';
import { LISTING_STATES, type ListingState } from '@marketplace/contract/listings/listingStates';
import { and, count, desc, eq, inArray, isNotNull, isNull, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../core/context';
import { pageByTime } from '../core/paging';
import type { UserRow } from '../db/tables/accounts';
import { listings, revisions } from '../db/tables/listings';
import { findOwnShop } from '../shops/queries';
import { presentListing, selectListingViews, versionInForce } from './listingViews';
import { titleHolds } from './titleSearch';

type Filter = Parsed<'GET /me/listings/ids', 'query'>;

const keptBy = async (ctx: Context, userId: string) =>
  and(eq(listings.shopId, (await findOwnShop(ctx, userId))?.id ?? ''), isNull(listings.withdrawnAt));

async function matching(ctx: Context, kept: SQL | undefined, { state, q }: Filter) {
  const inState = and(kept, state && eq(listings.state, state));
  if (!q) return inState;
  const titles = await ctx.db
    .select({ id: listings.id, title: sql<string>`${revisions.content} ->> 'title'` })
    .from(listings)
    .innerJoin(revisions, and(eq(revisions.listingId, listings.id), eq(revisions.version, versionInForce)))
    .where(inState);
  return titleHolds(titles, q);
}

export async function ownListingIds(ctx: Context, userId: string, filter: Filter): Promise<Reply<'GET /me/listings/ids'>> {
  const most = LIMITS.listingsChangedAtOnce;
  const rows = await ctx.db
    .select({ id: listings.id })
    .from(listings)
    .where(await matching(ctx, await keptBy(ctx, userId), filter))
    // Longest unchanged first, so that in a larger shop a second round reaches those that the first left.
    .orderBy(listings.updatedAt, listings.id)
    .limit(most + 1);
  return { ids: rows.slice(0, most).map(({ id }) => id), hasMore: rows.length > most };
}

export async function ownListings(
  ctx: Context,
  userId: string,
  query: Parsed<'GET /me/listings', 'query'>
): Promise<Reply<'GET /me/listings'>> {
  const pager = pageByTime('newest', listings.updatedAt, listings.id, query);
  const kept = await keptBy(ctx, userId);
  // The page is picked before the joins, or the planner would join the whole shop and then sort it.
  const onPage = ctx.db
    .select({ id: listings.id })
    .from(listings)
    .where(and(await matching(ctx, kept, query), pager.after))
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
