import type { Parsed } from '@marketplace/contract/api/index';
import type { BulkOutcome, OwnPrice } from '@marketplace/contract/api/upkeep';
import { priceNow } from '@marketplace/contract/listings/pricing';
import { and, desc, inArray } from 'drizzle-orm';
import type { Context } from '../core/context';
import { found, RequestError } from '../core/errors';
import { listings, type ListingRow } from '../db/tables/listings';
import { changeEach } from '../listings/bulkChanges';
import { editListing } from '../listings/lifecycle';
import { lockOwnListing, revisionOf } from '../listings/listingRows';
import { ownedBy, selectListingViews } from '../listings/listingViews';

type NewPrice = Parsed<'POST /me/listings/prices', 'body'>['items'][number];

/** A new price must neither put a sold listing back on sale, nor submit changes that the seller left unfinished. */
const canReprice = ({ state, workingVersion, submittedVersion }: Pick<ListingRow, 'state' | 'workingVersion' | 'submittedVersion'>) =>
  (state === 'live' || state === 'pending') && workingVersion === submittedVersion;

export async function ownPrices(ctx: Context, userId: string, ids: string[]): Promise<OwnPrice[]> {
  const views = await selectListingViews(ctx, listings.workingVersion)
    .where(and(inArray(listings.id, ids), ownedBy(userId)))
    .orderBy(desc(listings.updatedAt), desc(listings.id));
  return views.flatMap(({ listing, revision: { version, content } }) => {
    if (!canReprice(listing) || !content.priceMinor) return [];
    const { priceMinor, discount } = priceNow({ ...content, priceMinor: content.priceMinor });
    const { title, currency } = content;
    return { id: listing.id, version, title, currency, priceMinor, oldPriceMinor: discount?.oldPriceMinor ?? null };
  });
}

async function reprice(ctx: Context, userId: string, { id, ...change }: NewPrice): Promise<void> {
  const { listing } = await lockOwnListing(ctx, userId, id);
  if (!canReprice(listing)) throw new RequestError('wrong_state');
  const { content } = await revisionOf(ctx, id, listing.workingVersion);
  // A repeat of a request whose reply was lost.
  if (content.priceMinor === change.priceMinor && content.oldPriceMinor === change.oldPriceMinor) return;
  await editListing(ctx, userId, id, { ...change, ...(!change.oldPriceMinor && { discountEndsAt: null }) });
}

export const repriceListings = (ctx: Context, userId: string, items: NewPrice[]): Promise<BulkOutcome> =>
  changeEach(
    ctx,
    items.map(({ id }) => id),
    ownedBy(userId),
    (tx, id) => reprice(tx, userId, found(items.find(item => item.id === id)))
  );
