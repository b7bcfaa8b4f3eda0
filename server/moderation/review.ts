import type { Page, PageQuery } from '@marketplace/contract/api/fields';
import type { Parsed } from '@marketplace/contract/api/index';
import type { Listing } from '@marketplace/contract/api/listings';
import type { PendingListing } from '@marketplace/contract/api/moderation';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { changeListing, lockListing, stateAfter } from '../catalogue/listingRows';
import { presentRevision, selectListingViews } from '../catalogue/listingViews';
import { publishRevision } from '../catalogue/publishing';
import { theRow } from '../db/database';
import { listings } from '../db/tables/listings';
import { shops } from '../db/tables/shops';
import { transaction, type Context } from '../http/context';
import { pageByTime } from '../http/paging';
import { Refusal, refuseStale } from '../http/refusal';
import { notify } from '../notices/notify';

export async function pendingListings(ctx: Context, query: PageQuery): Promise<Page<PendingListing>> {
  const pager = pageByTime('oldest', listings.submittedAt, listings.id, query);
  const views = await selectListingViews(ctx, listings.submittedVersion)
    .where(and(sql`${listings.state} = 'pending'`, isNull(listings.withdrawnAt), isNull(shops.suspendedAt), pager.after))
    .orderBy(...pager.order)
    .limit(pager.take);
  return pager.page(
    views,
    ({ listing }) => [listing.submittedAt, listing.id],
    view => ({ ...presentRevision(view), submittedAt: (view.listing.submittedAt ?? view.listing.updatedAt).toISOString() })
  );
}

type Decision = Parsed<'POST /moderation/listings/:id/decision', 'body'>;

export const decideListing = (ctx: Context, moderatorId: string, id: string, { decision, version, note }: Decision): Promise<Listing> =>
  transaction(ctx, async tx => {
    const locked = await lockListing(tx, id);
    if (!locked.listing.submittedVersion) throw new Refusal('not_found');
    if (locked.shop.ownerId === moderatorId) throw new Refusal('own_shop');
    if (locked.listing.state !== 'pending' || locked.listing.withdrawnAt) throw new Refusal('wrong_state');
    refuseStale(version, locked.listing.submittedVersion);

    const { listing } =
      decision === 'approve'
        ? await publishRevision(tx, locked, version)
        : await changeListing(tx, locked, { state: stateAfter(locked.listing, 'needs_fix'), modNote: note });
    const decided = presentRevision(theRow(await selectListingViews(tx, listings.submittedVersion).where(eq(listings.id, id))));
    await notify(tx, locked.shop.ownerId, {
      type: 'listing.state',
      id,
      title: decided.title,
      state: listing.state,
      modNote: listing.modNote,
    });
    return { ...decided, modNote: listing.modNote };
  });
