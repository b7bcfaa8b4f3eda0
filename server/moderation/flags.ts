import type { Flag } from '@marketplace/contract/api/moderation';
import { REVERSIBLE_ACTIONS } from '@marketplace/contract/moderation/reporting';
import { and, eq, exists, inArray, isNotNull, or, sql } from 'drizzle-orm';
import { numberHashes } from '../accounts/numberHashes';
import type { Context } from '../core/context';
import { theRow } from '../db/database';
import { users } from '../db/tables/accounts';
import { media } from '../db/tables/media';
import { cases, decisions, removedPhotos, suspendedNumbers } from '../db/tables/reports';
import { shops } from '../db/tables/shops';
import type { ListingView } from '../listings/listingViews';
import { findLookalike } from '../media/fingerprints';

type Flagger = (view: ListingView) => Flag[];

const photoKeysOf = ({ revision }: ListingView) => revision.content.photos.map(({ key }) => key);

/** No index can find similar fingerprints, so those of all removed photos are fetched as one string and compared here. */
async function removedPhotoFlagger({ db }: Context, views: ListingView[]): Promise<Flagger> {
  const { all } = theRow(await db.select({ all: sql<string | null>`string_agg(${removedPhotos.fingerprint}, '')` }).from(removedPhotos));
  const known = Buffer.from(all ?? '', 'hex');
  const photos = await db
    .select({ key: media.key, fingerprint: media.fingerprint })
    .from(media)
    .where(inArray(media.key, views.flatMap(photoKeysOf)));
  const lookalikes = new Map(photos.map(({ key, fingerprint }) => [key, fingerprint && findLookalike(fingerprint, known)]));
  const matched = [...lookalikes.values()].flatMap(fingerprint => fingerprint || []);
  const removed = await db.select().from(removedPhotos).where(inArray(removedPhotos.fingerprint, matched));
  return view => {
    const byListing = new Map<string, Flag>();
    for (const photoKey of photoKeysOf(view)) {
      const match = removed.find(({ fingerprint }) => fingerprint === lookalikes.get(photoKey));
      if (!match || byListing.has(match.listingId)) continue;
      const { key: removedKey, listingId, caseId } = match;
      byListing.set(listingId, { kind: 'removed_photo', photoKey, removedKey, listingId, caseId });
    }
    return [...byListing.values()];
  };
}

async function suspendedNumberFlagger(ctx: Context, views: ListingView[]): Promise<Flagger> {
  const ownerIds = views.map(({ shop }) => shop.ownerId);
  const owners = await ctx.db.select({ id: users.id, phone: users.phone }).from(users).where(inArray(users.id, ownerIds));
  const hashesOf = ({ shop }: ListingView) =>
    [shop.callPhone, shop.whatsappPhone, owners.find(({ id }) => id === shop.ownerId)?.phone].flatMap(phone =>
      phone ? numberHashes(ctx, phone) : []
    );
  const matches = await ctx.db
    .select({ hash: suspendedNumbers.hash, shopId: shops.id, shopName: shops.name })
    .from(suspendedNumbers)
    .innerJoin(shops, eq(shops.id, suspendedNumbers.shopId))
    .where(inArray(suspendedNumbers.hash, views.flatMap(hashesOf)));
  return view => {
    const match = matches.find(({ hash }) => hashesOf(view).includes(hash));
    return match ? [{ kind: 'suspended_number', shopId: match.shopId, shopName: match.shopName }] : [];
  };
}

/** An edit may be a seller tidying up a listing that has just been reported. */
async function openCaseFlagger({ db }: Context, views: ListingView[]): Promise<Flagger> {
  const targetsOf = ({ listing }: ListingView) => [listing.id, listing.shopId];
  const open = await db
    .select({ id: cases.id, targetId: cases.targetId })
    .from(cases)
    .where(and(inArray(cases.targetId, views.flatMap(targetsOf)), isNotNull(cases.openedAt)));
  return view => open.filter(({ targetId }) => targetsOf(view).includes(targetId)).map(({ id }) => ({ kind: 'open_case', caseId: id }));
}

/** Deleting the account and opening another shop leaves neither open reports nor removals behind. */
async function formerShopFlagger({ db }: Context, views: ListingView[]): Promise<Flagger> {
  const isSanctioned = and(eq(decisions.shopId, shops.id), inArray(decisions.action, REVERSIBLE_ACTIONS), eq(decisions.reversed, false));
  const rows = await db
    .selectDistinctOn([shops.id], { shopId: shops.id, shopName: shops.name, successorId: shops.successorId, caseId: cases.id })
    .from(shops)
    .leftJoin(cases, and(eq(cases.shopId, shops.id), isNotNull(cases.openedAt)))
    .where(
      and(
        inArray(
          shops.successorId,
          views.map(({ shop }) => shop.id)
        ),
        or(isNotNull(cases.id), exists(db.select({ id: decisions.id }).from(decisions).where(isSanctioned)))
      )
    )
    .orderBy(shops.id, cases.rank);
  return view =>
    rows
      .filter(({ successorId }) => successorId === view.shop.id)
      .flatMap<Flag>(({ shopId, shopName, caseId }) => [
        { kind: 'former_shop', shopId, shopName },
        ...(caseId ? [{ kind: 'open_case' as const, caseId }] : []),
      ]);
}

/** Worked out as the queue is read, so a listing submitted before its twin was removed is flagged too. */
export async function flaggerFor(ctx: Context, views: ListingView[]): Promise<Flagger> {
  const flaggers = await Promise.all(
    [removedPhotoFlagger, suspendedNumberFlagger, formerShopFlagger, openCaseFlagger].map(make => make(ctx, views))
  );
  return view => flaggers.flatMap(flagger => flagger(view));
}
