import { CATALOGUE, type CategoryId } from '@marketplace/contract/catalogue/table';
import { languageOf } from '@marketplace/contract/language';
import { settleListing } from '@marketplace/contract/listings/listingRules';
import { fitToSizes } from '@marketplace/contract/listings/stock';
import type { Context } from '../core/context';
import { found } from '../core/errors';
import { revisions } from '../db/tables/listings';
import { nextVersion } from '../listings/drafts';
import { changeListing, isRevision, revisionOf, type LockedListing } from '../listings/listingRows';
import { namedListing } from './evidence';
import { logDecision } from './log';
import { tellSeller } from './sellerDecisions';

/** Submits a copy of the pending revision in another category, without the details that do not belong there. */
export async function correctCategory(
  ctx: Context,
  moderatorId: string,
  locked: LockedListing,
  category: CategoryId
): Promise<LockedListing> {
  const { listing, shop } = locked;
  const submitted = await revisionOf(ctx, listing.id, found(listing.submittedVersion));
  if (submitted.content.category === category) return locked;
  const { content } = settleListing({ ...submitted.content, category });
  const version = await nextVersion(ctx, listing.id);
  await ctx.db.insert(revisions).values({ ...submitted, version, content });

  // What the seller has typed since must remain the latest revision.
  const hasTyped = listing.workingVersion > submitted.version;
  const workingVersion = version + Number(hasTyped);
  if (hasTyped) await ctx.db.update(revisions).set({ version: workingVersion }).where(isRevision(listing.id, listing.workingVersion));

  const message = CATALOGUE[category].label[languageOf(shop.language)];
  const entry = { ...namedListing(listing, content), moderatorId, message, version, sellerTold: true };
  await tellSeller(ctx, shop, await logDecision(ctx, { ...entry, action: 'recategorise' }));
  return changeListing(ctx, locked, { submittedVersion: version, workingVersion, ...fitToSizes(listing, content) });
}
