import type { Evidence } from '@marketplace/contract/api/moderationFields';
import type { DecisionTarget, NamedTarget, Target } from '@marketplace/contract/api/reports';
import { LIMITS } from '@marketplace/contract/limits';
import { photoPath } from '@marketplace/contract/references';
import { and, desc, eq, gt, lt, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../core/context';
import { found } from '../core/errors';
import { users } from '../db/tables/accounts';
import { services, type ServiceRow } from '../db/tables/business';
import { listings, revisions, type ListingRow, type RevisionRow } from '../db/tables/listings';
import { formerShopDetails, keptPhotos } from '../db/tables/reports';
import { shops } from '../db/tables/shops';
import { asPublished } from '../listings/cards';
import { offerNow } from '../listings/offers';
import { avatarUrlOf } from '../media/photos';
import { isShopOwner, shopProfileColumns, type ShopProfileRow } from '../shops/queries';

const GOODS_KEPT = 24;
const FORMER_DETAILS_KEPT = 20;
const FORMER_DETAILS_SINCE = sql`now() - make_interval(days => ${LIMITS.evidenceDays})`;

export interface Subject extends ShopProfileRow {
  listing?: ListingRow;
  service?: ServiceRow;
}

/** A shop, or a listing or service with its shop, in whatever state it is now. */
export async function subjectOf({ db }: Context, { targetType, targetId }: Target): Promise<Subject> {
  const listing =
    targetType === 'listing' ? found((await db.select().from(listings).where(eq(listings.id, targetId.toUpperCase())))[0]) : undefined;
  const service = targetType === 'service' ? found((await db.select().from(services).where(eq(services.id, targetId)))[0]) : undefined;
  const shopId = (listing ?? service)?.shopId ?? targetId;
  const [profile] = await db.select(shopProfileColumns).from(shops).innerJoin(users, isShopOwner).where(eq(shops.id, shopId));
  return { ...found(profile), listing, service };
}

/** A promotion changes the published price without making a revision. */
function listingAsShown(listing: ListingRow, { content, version }: RevisionRow): Evidence['listing'] {
  if (version !== listing.publishedVersion) return { ...content, version };
  const { priceMinor, oldPriceMinor = null, discountEndsAt = null } = offerNow(asPublished(listing));
  return { ...content, version, priceMinor, oldPriceMinor, discountEndsAt };
}

/** Withdrawn listings count too: emptying the shop hides nothing. */
async function goodsOf({ db }: Context, shopId: string): Promise<Evidence['goods']> {
  const rows = await db
    .select({ listing: listings, description: sql<string>`${revisions.content} ->> 'description'` })
    .from(listings)
    .innerJoin(revisions, and(eq(revisions.listingId, listings.id), eq(revisions.version, listings.publishedVersion)))
    .where(eq(listings.shopId, shopId))
    .orderBy(desc(listings.updatedAt), desc(listings.id))
    .limit(GOODS_KEPT);
  return rows.map(({ listing, description }) => {
    const row = asPublished(listing);
    return { id: row.id, title: row.title, description, priceMinor: offerNow(row).priceMinor, currency: row.currency, photo: row.cover };
  });
}

async function servicesOf({ db }: Context, which: SQL): Promise<Evidence['services']> {
  const rows = await db.select().from(services).where(which).orderBy(desc(services.updatedAt), services.id).limit(GOODS_KEPT);
  return rows.map(({ id, title, description, currency, priceMinor, packages }) => ({
    ...{ id, title, description, currency },
    pricesMinor: priceMinor === null ? packages.map(offer => offer.priceMinor) : [priceMinor],
  }));
}

async function formerDetailsOf({ db }: Context, shopId: string): Promise<Evidence['formerly']> {
  const rows = await db
    .select()
    .from(formerShopDetails)
    .where(and(eq(formerShopDetails.shopId, shopId), gt(formerShopDetails.until, FORMER_DETAILS_SINCE)))
    // The oldest are kept, or a seller could push out the name that the buyer saw by renaming the shop many times.
    .orderBy(formerShopDetails.until)
    .limit(FORMER_DETAILS_KEPT);
  return rows.map(({ name, callPhone, whatsappPhone, until }) => ({ name, callPhone, whatsappPhone, until: until.toISOString() }));
}

export async function forgetOldDetails({ db }: Context): Promise<void> {
  await db.delete(formerShopDetails).where(lt(formerShopDetails.until, FORMER_DETAILS_SINCE));
}

/** `revision` is the one to show of a listing. */
export async function evidenceOf(ctx: Context, { shop, owner, listing, service }: Subject, revision?: RevisionRow): Promise<Evidence> {
  return {
    shop: { name: shop.name, callPhone: shop.callPhone, whatsappPhone: shop.whatsappPhone, avatarUrl: avatarUrlOf(owner.avatarKey) },
    formerly: await formerDetailsOf(ctx, shop.id),
    listing: listing && revision ? listingAsShown(listing, revision) : null,
    goods: listing || service ? [] : await goodsOf(ctx, shop.id),
    services: listing ? [] : await servicesOf(ctx, service ? eq(services.id, service.id) : eq(services.shopId, shop.id)),
  };
}

export async function keepPhotos({ db }: Context, keys: (string | null)[]): Promise<void> {
  // Always inserted in the same order, so that two reports cannot deadlock.
  const rows = keys.flatMap(key => key ?? []).sort();
  if (rows.length)
    await db
      .insert(keptPhotos)
      .values(rows.map(key => ({ key })))
      .onConflictDoNothing();
}

export const namedListing = (
  { id, shopId }: Pick<ListingRow, 'id' | 'shopId'>,
  { title, photos: [cover] }: { title: string; photos: { key: string }[] }
): NamedTarget => ({ targetType: 'listing', targetId: id, shopId, title, pictureUrl: cover ? photoPath(cover.key, 'thumb') : null });

export const namedShop = ({ shop, owner }: ShopProfileRow): NamedTarget => ({
  targetType: 'shop',
  targetId: shop.id,
  shopId: shop.id,
  title: shop.name,
  pictureUrl: avatarUrlOf(owner.avatarKey),
});

export function namedTargetOf<Row extends DecisionTarget>(row: Row): Pick<Row, keyof DecisionTarget> {
  const { targetType, targetId, shopId, title, pictureUrl } = row;
  return { targetType, targetId, shopId, title, pictureUrl };
}
