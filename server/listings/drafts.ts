import type { ListingContent, ListingFields } from '@marketplace/contract/api/listingFields';
import { CHANGES } from '@marketplace/contract/changes';
import type { Language } from '@marketplace/contract/language';
import { AMOUNT_FIELDS, BLANK_LISTING, copyTitle, settleListing } from '@marketplace/contract/listings/listingRules';
import type { Sales } from '@marketplace/contract/listings/stock';
import { REFERENCE_ALPHABET, REFERENCE_LENGTH } from '@marketplace/contract/references';
import { eq, max } from 'drizzle-orm';
import { announce } from '../core/changes';
import { transaction, type Context } from '../core/context';
import { RequestError, refuseProblems, refuseStale } from '../core/errors';
import { randomText } from '../db/columns';
import { listings, revisions } from '../db/tables/listings';
import { ownPhotos } from '../media/photos';
import { ownShop } from '../shops/queries';
import { isRevision, lockOwnListing, revisionOf, stateAfter, stockWith, type LockedListing } from './listingRows';
import { typedStock, withCountedSizes } from './typedStock';

export type ListingChange = ListingFields & Sales & { version?: number };

async function withChange(ctx: Context, userId: string, base: ListingContent, change: ListingChange): Promise<ListingContent> {
  const { photos, stock: _stock, version: _version, unitsSold: _unitsSold, sizeStock, sizesSold: _sizesSold, ...wording } = change;
  const attached = photos
    ? await ownPhotos(
        ctx,
        userId,
        photos.map(({ key }) => key),
        'photos'
      )
    : base.photos;
  const { content, problems } = settleListing({ ...base, ...wording, photos: attached });
  // Kept as they are, 5,000 francs would become 5,000 dollars.
  for (const field of AMOUNT_FIELDS) {
    if (content.currency !== base.currency && content[field] && !(field in change)) problems[field] = 'amount_currency';
  }
  // A kind, attribute or commune left over from the former category or city is dropped; one sent now is refused.
  const isLeftOver = (path: string) => /^(kind|attributes|commune)/.test(path) && !(path.replace(/\..*/, '') in change);
  refuseProblems(Object.fromEntries(Object.entries(problems).filter(([path]) => !isLeftOver(path))));
  return withCountedSizes(content, sizeStock);
}

async function insertWithNewReference(ctx: Context, shopId: string): Promise<string> {
  const id = randomText(REFERENCE_ALPHABET, REFERENCE_LENGTH);
  const inserted = await ctx.db.insert(listings).values({ id, shopId }).onConflictDoNothing().returning({ id: listings.id });
  return inserted.length ? id : insertWithNewReference(ctx, shopId);
}

/** Gives the new draft's id. */
export const createListing = (ctx: Context, userId: string, fields: ListingFields): Promise<string> =>
  transaction(ctx, async tx => {
    const shop = await ownShop(tx, userId);
    const content = await withChange(tx, userId, BLANK_LISTING, fields);
    const listingId = await insertWithNewReference(tx, shop.id);
    await tx.db.insert(revisions).values({ listingId, version: 1, content, ...typedStock(fields, content, { stock: 1, sizeStock: null }) });
    await announce(tx, CHANGES.workingCopy({ id: listingId, shop }));
    return listingId;
  });

/** Counts discarded revisions too, so that a version never names two different copies. */
export async function nextVersion(ctx: Context, id: string): Promise<number> {
  const [last] = await ctx.db
    .select({ version: max(revisions.version) })
    .from(revisions)
    .where(eq(revisions.listingId, id));
  return (last?.version ?? 0) + 1;
}

/** Changes the working copy only. Each save has a new version, so that a second device's stale save is noticed. */
export const saveDraft = (ctx: Context, userId: string, id: string, change: ListingChange): Promise<LockedListing> =>
  transaction(ctx, async tx => {
    const { listing, shop } = await lockOwnListing(tx, userId, id);
    stateAfter(listing, 'autosave');
    refuseStale(change.version, listing.workingVersion);
    const working = await revisionOf(tx, id, listing.workingVersion);
    const content = await withChange(tx, userId, working.content, change);
    const count = typedStock(change, content, stockWith(listing, working));
    const next = {
      version: await nextVersion(tx, id),
      content,
      ...(count && { ...count, unitsSold: change.unitsSold ?? listing.unitsSold, sizesSold: change.sizesSold ?? listing.sizesSold }),
    };
    if (working.submittedAt) await tx.db.insert(revisions).values({ listingId: id, ...next });
    else await tx.db.update(revisions).set(next).where(isRevision(id, working.version));

    // Buyers see `updatedAt`, so a private change to a published listing leaves it alone.
    const set = { workingVersion: next.version, ...(!listing.publishedAt && { updatedAt: new Date() }) };
    await tx.db.update(listings).set(set).where(eq(listings.id, id));
    await announce(tx, CHANGES.workingCopy({ id, shop }));
    return { listing: { ...listing, ...set }, shop };
  });

/** Makes the last submitted revision the working copy again. */
export const discardChanges = (ctx: Context, userId: string, id: string): Promise<void> =>
  transaction(ctx, async tx => {
    const { listing, shop } = await lockOwnListing(tx, userId, id);
    if (!listing.submittedVersion) throw new RequestError('wrong_state');
    await tx.db.update(listings).set({ workingVersion: listing.submittedVersion }).where(eq(listings.id, id));
    await announce(tx, CHANGES.workingCopy({ id, shop }));
  });

export const duplicateListing = (ctx: Context, userId: string, id: string, language: Language): Promise<string> =>
  transaction(ctx, async tx => {
    const { listing } = await lockOwnListing(tx, userId, id);
    const working = await revisionOf(tx, id, listing.workingVersion);
    const title = copyTitle(working.content.title, language);
    const { stock, sizeStock } = stockWith(listing, working);
    return createListing(tx, userId, {
      ...working.content,
      title,
      colourGroup: null,
      stock: Math.max(stock, 1),
      sizeStock: stock ? sizeStock : null,
    });
  });
