import type { Listing } from '@marketplace/contract/api/listings';
import { isPublicState } from '@marketplace/contract/listings/listingStates';
import { and, eq, getTableColumns, isNull, or, sql, type SQLWrapper } from 'drizzle-orm';
import type { Context } from '../core/context';
import { found, RequestError } from '../core/errors';
import { opaqueParam, packed, preparedByShape } from '../db/prepared';
import { users } from '../db/tables/accounts';
import { listings, revisions, type ListingRow, type RevisionRow } from '../db/tables/listings';
import { shops } from '../db/tables/shops';
import { isShopOwner, presentShop, ratingOf, shopProfileColumns, type ShopProfileRow } from '../shops/queries';
import { asPublished, isListingShop } from './cards';
import { staysSold, stockWith } from './listingRows';
import { coloursOf, HEADS_COLOUR_GROUP } from './colourGroups';
import { offerNow } from './offers';
import { promotionOf } from './promotedOffers';
import { updatingListings } from './updating';
import { visibleTo } from './visibility';

/** The version of the revision to show for a listing in its current state. */
export const versionInForce = sql`case
  when ${listings.state} in ('live', 'sold') then ${listings.publishedVersion}
  when ${listings.state} in ('pending', 'removed') then ${listings.submittedVersion}
  else ${listings.workingVersion} end`;

// These columns are not selected: they are most of a row's size, and the joined revision holds the same facts.
const {
  tokens: _tokens,
  filterValues: _filterValues,
  cover: _cover,
  attributes: _attributes,
  title: _title,
  ...ownColumns
} = getTableColumns(listings);

export interface ListingView extends ShopProfileRow {
  listing: Pick<ListingRow, keyof typeof ownColumns>;
  revision: RevisionRow;
  headsColourGroup: boolean;
}

const viewColumns = {
  listing: packed<ListingView['listing']>(ownColumns),
  revision: packed<RevisionRow>(getTableColumns(revisions)),
  shop: packed<ListingView['shop']>(getTableColumns(shopProfileColumns.shop)),
  owner: packed<ListingView['owner']>(shopProfileColumns.owner),
  headsColourGroup: HEADS_COLOUR_GROUP,
};

/** Listings with their shop and one revision each. Add the `where`. */
export const selectListingViews = (ctx: Pick<Context, 'db'>, version: SQLWrapper = versionInForce) =>
  ctx.db
    .select(viewColumns)
    .from(listings)
    .innerJoin(revisions, and(eq(revisions.listingId, listings.id), eq(revisions.version, version)))
    .innerJoin(shops, isListingShop)
    .innerJoin(users, isShopOwner);

export const ownedBy = (userId: string | SQLWrapper) => and(eq(shops.ownerId, userId), isNull(listings.withdrawnAt));

/** What the revision says, with the listing's stock and counts. */
export function presentRevision(view: ListingView): Listing {
  const { listing, revision } = view;
  const { stock, sizeStock } = stockWith(listing, revision);
  // Object.assign is used because in Node 20 each field added after a spread is slow.
  return Object.assign({}, revision.content, {
    photos: revision.content.photos.map((photo, order) => ({ ...photo, order })),
    id: listing.id,
    ref: listing.id,
    version: revision.version,
    state: listing.state,
    stock,
    sizeStock,
    views: listing.views,
    ...ratingOf(listing),
    shopId: listing.shopId,
    shop: presentShop(view),
    publishedAt: listing.publishedAt?.toISOString() ?? null,
    confirmedAt: listing.confirmedAt?.toISOString() ?? null,
    updatedAt: listing.updatedAt.toISOString(),
  });
}

const ownerFields = ({ listing, revision }: ListingView) => ({
  modNote: listing.modNote,
  draftVersion: listing.workingVersion,
  hasUnsubmittedChanges: listing.workingVersion > (listing.submittedVersion ?? Infinity),
  taps: { call: listing.callTaps, whatsapp: listing.whatsappTaps },
  unitsSold: listing.unitsSold,
  sizesSold: listing.sizesSold,
  staysSold: staysSold(listing, stockWith(listing, revision).stock),
});

/** A published listing carries today's price, which a promotion may have changed since its revision. */
export function presentListing(view: ListingView, viewerId: string | null): Listing {
  const offer = isPublicState(view.listing.state) && offerNow(asPublished(view.listing));
  return Object.assign(
    presentRevision(view),
    offer && { priceMinor: offer.priceMinor, oldPriceMinor: offer.oldPriceMinor ?? null, discountEndsAt: offer.discountEndsAt ?? null },
    view.shop.ownerId === viewerId && ownerFields(view)
  );
}

const readSeenBy = preparedByShape((db, isSignedIn: boolean) => {
  const viewer = isSignedIn ? opaqueParam('viewerId', 'text') : null;
  const isSeen = or(visibleTo(viewer, 'lookup'), viewer ? ownedBy(viewer) : undefined);
  return selectListingViews({ db }).where(and(eq(listings.id, opaqueParam('id', 'text')), isSeen));
});

export async function listingSeenBy(ctx: Context, viewerId: string | null, id: string): Promise<Listing> {
  const [view] = await readSeenBy(ctx.db, viewerId !== null, { viewerId, id });
  if (view) {
    const listing = presentListing(view, viewerId);
    if (listing.colourGroup || view.headsColourGroup) listing.colours = await coloursOf(ctx, viewerId, listing);
    return listing;
  }
  const [updating] = await updatingListings(ctx, viewerId, eq(listings.id, id));
  throw new RequestError('not_found', { updating });
}

export async function workingCopy(ctx: Context, userId: string, id: string): Promise<Listing> {
  const view = found((await selectListingViews(ctx, listings.workingVersion).where(and(eq(listings.id, id), ownedBy(userId))))[0]);
  const terms = await promotionOf(ctx, id);
  return { ...presentRevision(view), ...ownerFields(view), promotion: terms && { ...terms, endsAt: terms.endsAt.toISOString() } };
}
