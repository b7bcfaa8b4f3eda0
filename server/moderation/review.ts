import type { Page } from '@marketplace/contract/api/fields';
import type { Parsed } from '@marketplace/contract/api/index';
import type { ListingContent } from '@marketplace/contract/api/listingFields';
import type { PendingListing, QueueFilter } from '@marketplace/contract/api/moderationFields';
import { LIMITS } from '@marketplace/contract/limits';
import { and, count, eq, inArray, ne, not, notInArray, or, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../core/context';
import { found } from '../core/errors';
import { pageByTime } from '../core/paging';
import { theRow } from '../db/database';
import { listings } from '../db/tables/listings';
import { shops } from '../db/tables/shops';
import { isListingShop } from '../listings/cards';
import { presentRevision, selectListingViews } from '../listings/listingViews';
import { AWAITS_REVIEW, isPriceEditFor } from '../listings/reviewQueue';
import { flagsOfListings, hasFlag, IS_UNFLAGGED } from '../screening/flags';
import { screenNow } from '../screening/screener';
import { claimWork, isFreeFor } from './claims';
import { isShopMatching, referenceIn } from './shopSearch';

export async function countPending({ db }: Context, among = AWAITS_REVIEW): Promise<number> {
  return theRow(await db.select({ pending: count() }).from(listings).innerJoin(shops, isListingShop).where(among)).pending;
}

const contentAt = (version: SQL) => sql<ListingContent | null>`(
  select earlier.content from revisions as earlier where earlier.listing_id = listings.id and earlier.version = ${version})`;

/** By listing id: what buyers last saw of it, and the correction that it answers. */
async function historiesOf({ db }: Context, ids: string[]) {
  const rows = await db
    .select({
      id: listings.id,
      published: contentAt(sql`nullif(listings.published_version, listings.submitted_version)`),
      corrected: sql<PendingListing['corrected']>`(
        select case when action = 'needs_fix' then jsonb_build_object('note', message, 'content', ${contentAt(sql`decisions.version`)}) end
        from decisions where target_id = listings.id and action in ('approve', 'needs_fix') and not reversed order by created_at desc limit 1)`,
    })
    .from(listings)
    .where(inArray(listings.id, ids));
  return new Map(rows.map(({ id, ...history }) => [id, history]));
}

/** For `listings` joined to `shops`. Moderators' own listings match no flag filter, which would tell them that they are reported. */
const isInQueue = (moderatorId: string, { flag, category, shopId, q }: QueueFilter) =>
  and(
    AWAITS_REVIEW,
    flag && and(ne(shops.ownerId, moderatorId), flag === 'none' ? IS_UNFLAGGED : hasFlag(flag === 'any' ? undefined : flag)),
    category && sql`${contentAt(sql`listings.submitted_version`)} ->> 'category' = ${category}`,
    shopId ? eq(listings.shopId, shopId) : undefined,
    q ? or(eq(listings.id, referenceIn(q)), isShopMatching(q)) : undefined
  );

type QueueQuery = Parsed<'GET /moderation/listings', 'query'>;

export async function pendingListings(ctx: Context, moderatorId: string, query: QueueQuery, only?: SQL): Promise<Page<PendingListing>> {
  const pager = pageByTime('oldest', listings.queuedAt, listings.id, query);
  const views = await selectListingViews(ctx, listings.submittedVersion)
    .where(
      and(
        isInQueue(moderatorId, query),
        query.free ? isFreeFor(listings.id, moderatorId) : undefined,
        query.priceEdits === false ? not(isPriceEditFor(moderatorId)) : undefined,
        only,
        pager.after
      )
    )
    .orderBy(...pager.order)
    .limit(pager.take);
  const ids = views.map(({ listing }) => listing.id);
  const [histories, screening] = [await historiesOf(ctx, ids), await flagsOfListings(ctx, ids)];
  return pager.page(
    views,
    ({ listing }) => [listing.queuedAt, listing.id],
    view => ({
      ...presentRevision(view),
      submittedAt: (view.listing.submittedAt ?? view.listing.updatedAt).toISOString(),
      published: histories.get(view.listing.id)?.published ?? null,
      corrected: histories.get(view.listing.id)?.corrected ?? null,
      // A moderator who sells is not told that their own shop has been reported.
      flags: view.shop.ownerId === moderatorId ? [] : (screening.get(view.listing.id)?.flags ?? []),
      screened: screening.get(view.listing.id)?.screened ?? false,
    })
  );
}

export async function pendingListing(ctx: Context, moderatorId: string, id: string): Promise<PendingListing> {
  await screenNow(ctx, id);
  return found((await pendingListings(ctx, moderatorId, { limit: 1 }, eq(listings.id, id))).items[0]);
}

const selectQueued = ({ db }: Context) =>
  db
    .select({ id: listings.id, version: sql<number>`${listings.submittedVersion}` })
    .from(listings)
    .innerJoin(shops, isListingShop);

export async function claimBatch(
  ctx: Context,
  moderatorId: string,
  { except, ...filter }: Parsed<'POST /moderation/batches', 'body'>
): Promise<PendingListing[]> {
  const isWanted = and(
    isInQueue(moderatorId, { ...filter, flag: 'none' }),
    isFreeFor(listings.id, moderatorId),
    not(listings.priceOnly),
    notInArray(listings.id, except)
  );
  const ids = await claimWork(ctx, moderatorId, async tx => {
    const rows = await selectQueued(tx).where(isWanted).orderBy(listings.queuedAt, listings.id).limit(LIMITS.listingsPerBatch);
    return rows.map(({ id }) => id);
  });
  return (await pendingListings(ctx, moderatorId, { limit: LIMITS.listingsPerBatch }, inArray(listings.id, ids))).items;
}

/** Those of `ids` that wait with no flag. They are locked in one order, so that two batches cannot deadlock. */
export const lockUnflagged = (ctx: Context, moderatorId: string, ids: string[]) =>
  selectQueued(ctx)
    .where(and(inArray(listings.id, ids), isInQueue(moderatorId, { flag: 'none' })))
    .orderBy(listings.id)
    .for('no key update', { of: listings });
