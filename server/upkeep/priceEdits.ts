import type { Page, PageQuery } from '@marketplace/contract/api/fields';
import type { ListingContent } from '@marketplace/contract/api/listingFields';
import type { PriceEdit } from '@marketplace/contract/api/priceEdits';
import type { BulkOutcome } from '@marketplace/contract/api/upkeep';
import { priceNow, type Offer } from '@marketplace/contract/listings/pricing';
import { and, count, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { transaction, type Context } from '../core/context';
import { RequestError, refuseStale } from '../core/errors';
import { pageByTime } from '../core/paging';
import { listings, revisions } from '../db/tables/listings';
import { shops } from '../db/tables/shops';
import { changeEach } from '../listings/bulkChanges';
import { isListingShop } from '../listings/cards';
import { lockListing } from '../listings/listingRows';
import { publishRevision } from '../listings/publishing';
import { isPriceEditFor } from '../listings/reviewQueue';
import { namedListing } from '../moderation/evidence';
import { logDecision } from '../moderation/log';
import { notify } from '../notices/notify';
import { flagsOfListings } from '../screening/flags';

type Submitted = ListingContent & Offer;

export const selectPriceEdits = ({ db }: Context, moderatorId: string, only: SQL | undefined) =>
  db
    .select({
      id: listings.id,
      version: revisions.version,
      queuedAt: listings.queuedAt,
      reviewedOffer: listings.reviewedOffer,
      shopName: shops.name,
      submitted: sql<Submitted>`${revisions.content}`,
      published: sql<Submitted>`(
        select shown.content from revisions as shown where shown.listing_id = listings.id and shown.version = listings.published_version)`,
    })
    .from(listings)
    .innerJoin(shops, isListingShop)
    .innerJoin(revisions, and(eq(revisions.listingId, listings.id), eq(revisions.version, listings.submittedVersion)))
    .where(and(isPriceEditFor(moderatorId), only));
export type PriceEditRow = Awaited<ReturnType<typeof selectPriceEdits>>[number];

function pricesOf(offer: Offer): PriceEdit['before'] {
  const { priceMinor, discount } = priceNow(offer);
  return { priceMinor, oldPriceMinor: discount?.oldPriceMinor ?? null };
}

export async function priceEdits(ctx: Context, moderatorId: string, query: PageQuery): Promise<Page<PriceEdit>> {
  const pager = pageByTime('oldest', listings.queuedAt, listings.id, query);
  const rows = await selectPriceEdits(ctx, moderatorId, pager.after)
    .orderBy(...pager.order)
    .limit(pager.take);
  const screenings = await flagsOfListings(
    ctx,
    rows.map(({ id }) => id)
  );
  return pager.page(
    rows,
    row => [row.queuedAt, row.id],
    ({ id, version, shopName, published, submitted }) => ({
      id,
      version,
      shopName,
      title: submitted.title,
      photo: submitted.photos[0] ?? null,
      currency: submitted.currency,
      before: pricesOf(published),
      after: pricesOf(submitted),
      flagged: Boolean(screenings.get(id)?.flags.length),
      screened: screenings.get(id)?.screened ?? false,
    })
  );
}

export async function approvePriceEdit(
  ctx: Context,
  moderatorId: string,
  { id, version, submitted }: PriceEditRow,
  action: 'approve' | 'standing_approval'
): Promise<void> {
  const { listing } = await publishRevision(ctx, await lockListing(ctx, id), version);
  await logDecision(ctx, { ...namedListing(listing, submitted), moderatorId, action, version });
}

/** Locks the edits, gives each to `approve`, and tells each seller once. */
export const approveEach = (
  ctx: Context,
  moderatorId: string,
  ids: string[],
  approve: (ctx: Context, edit: PriceEditRow) => Promise<void>
): Promise<BulkOutcome> =>
  transaction(ctx, async tx => {
    const outcome = await changeEach(tx, ids, undefined, async (step, id) => {
      const [edit] = await selectPriceEdits(step, moderatorId, eq(listings.id, id));
      if (!edit) throw new RequestError('wrong_state');
      await approve(step, edit);
    });
    const approvedIds = outcome.done.map(({ id }) => id);
    const sellers = await tx.db
      .select({ id: shops.ownerId, count: count() })
      .from(listings)
      .innerJoin(shops, isListingShop)
      .where(inArray(listings.id, approvedIds))
      .groupBy(shops.ownerId);
    for (const seller of sellers) await notify(tx, seller.id, { type: 'prices.approved', count: seller.count });
    return outcome;
  });

export function approvePriceEdits(ctx: Context, moderatorId: string, items: { id: string; version: number }[]): Promise<BulkOutcome> {
  const seen = new Map(items.map(({ id, version }) => [id, version]));
  return approveEach(ctx, moderatorId, [...seen.keys()], (tx, edit) => {
    refuseStale(seen.get(edit.id), edit.version);
    return approvePriceEdit(tx, moderatorId, edit, 'approve');
  });
}
