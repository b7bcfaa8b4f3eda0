import type { Page, PageQuery } from '@marketplace/contract/api/fields';
import type { Parsed } from '@marketplace/contract/api/index';
import type { Listing } from '@marketplace/contract/api/listings';
import type { PendingListing } from '@marketplace/contract/api/moderation';
import { and, count, eq, or, type SQL } from 'drizzle-orm';
import { transaction, type Context } from '../core/context';
import { found, RequestError, refuseStale } from '../core/errors';
import { pageByTime } from '../core/paging';
import { theRow } from '../db/database';
import { listings, revisions } from '../db/tables/listings';
import { shops } from '../db/tables/shops';
import { isListingShop } from '../listings/cards';
import { changeListing, isRevision, lockListing, stateAfter } from '../listings/listingRows';
import { presentRevision, selectListingViews, type ListingView } from '../listings/listingViews';
import { publishRevision } from '../listings/publishing';
import { AWAITS_REVIEW } from '../listings/reviewQueue';
import { notify } from '../notices/notify';
import { flagsOfListings } from '../screening/flags';
import { screenNow } from '../screening/screener';
import { refuseOwnShop } from './caseRows';
import { namedListing } from './evidence';
import { logDecision, notesOf } from './log';

export async function countPending({ db }: Context): Promise<number> {
  return theRow(await db.select({ pending: count() }).from(listings).innerJoin(shops, isListingShop).where(AWAITS_REVIEW)).pending;
}

async function publishedRevisions({ db }: Context, views: ListingView[]) {
  const wanted = views.flatMap(({ listing }) => (listing.publishedVersion ? [isRevision(listing.id, listing.publishedVersion)] : []));
  return wanted.length
    ? db
        .select()
        .from(revisions)
        .where(or(...wanted))
    : [];
}

export async function pendingListings(ctx: Context, moderatorId: string, query: PageQuery, only?: SQL): Promise<Page<PendingListing>> {
  const pager = pageByTime('oldest', listings.queuedAt, listings.id, query);
  const views = await selectListingViews(ctx, listings.submittedVersion)
    .where(and(AWAITS_REVIEW, only, pager.after))
    .orderBy(...pager.order)
    .limit(pager.take);
  const ids = views.map(({ listing }) => listing.id);
  const [published, screening] = await Promise.all([publishedRevisions(ctx, views), flagsOfListings(ctx, ids)]);
  return pager.page(
    views,
    ({ listing }) => [listing.queuedAt, listing.id],
    view => ({
      ...presentRevision(view),
      submittedAt: (view.listing.submittedAt ?? view.listing.updatedAt).toISOString(),
      published: published.find(({ listingId }) => listingId === view.listing.id)?.content ?? null,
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

type Decision = Parsed<'POST /moderation/listings/:id/decision', 'body'>;

export const decideListing = (
  ctx: Context,
  moderatorId: string,
  id: string,
  { decision, version, ...written }: Decision
): Promise<Listing> =>
  transaction(ctx, async tx => {
    const locked = await lockListing(tx, id);
    if (!locked.listing.submittedVersion) throw new RequestError('not_found');
    refuseOwnShop(locked.shop, moderatorId);
    if (locked.listing.state !== 'pending' || locked.listing.withdrawnAt || locked.shop.suspendedAt) throw new RequestError('wrong_state');
    refuseStale(version, locked.listing.submittedVersion);

    const notes = notesOf(written, decision);
    const { listing } =
      decision === 'approve'
        ? await publishRevision(tx, locked, version)
        : await changeListing(tx, locked, { state: stateAfter(locked.listing, 'needs_fix'), modNote: notes.message });
    const decided = presentRevision(theRow(await selectListingViews(tx, listings.submittedVersion).where(eq(listings.id, id))));
    await logDecision(tx, { ...namedListing(listing, decided), ...notes, moderatorId, action: decision });
    await notify(tx, locked.shop.ownerId, {
      type: 'listing.state',
      id,
      title: decided.title,
      state: listing.state,
      modNote: listing.modNote,
    });
    return { ...decided, modNote: listing.modNote };
  });
