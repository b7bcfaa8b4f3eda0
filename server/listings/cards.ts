import type { ListingCard } from '@marketplace/contract/api/listings';
import { CATALOGUE, type CategoryId } from '@marketplace/contract/catalogue/table';
import type { Attributes } from '@marketplace/contract/catalogue/types';
import { withSizesLeft } from '@marketplace/contract/listings/stock';
import { eq } from 'drizzle-orm';
import { listings, type ListingRow } from '../db/tables/listings';
import { shops } from '../db/tables/shops';
import { offerNow } from './offers';

const { id, publishedVersion, publishedAt, shopId, state, title, category, attributes, condition, city, commune, cover } = listings;
const { priceMinor, currency, oldPriceMinor, discountEndsAt } = listings;

/** Select these from `listings` joined to `shops` on `isListingShop`. */
export const cardColumns = {
  ...{ id, publishedVersion, publishedAt, shopId, state, title, category, attributes, condition, city, commune, cover },
  ...{ priceMinor, currency, oldPriceMinor, discountEndsAt },
  sizeStock: listings.sizeStock,
  verified: shops.verified,
};
export const isListingShop = eq(shops.id, listings.shopId);

export type CardRow = Pick<ListingRow, Exclude<keyof typeof cardColumns, 'verified'>> & { verified: boolean };

type SetByPublishing =
  'publishedVersion' | 'title' | 'category' | 'attributes' | 'priceMinor' | 'currency' | 'deliveryFeeMinor' | 'city' | 'cover';

/** For a row that has been published at least once, as every row that passes `visibleTo` has. */
export const asPublished = <Row extends Partial<ListingRow>>(row: Row) =>
  row as Row & { [Field in SetByPublishing & keyof Row]: NonNullable<Row[Field]> };

function leadingAmong(category: CategoryId, attributes: Attributes): Attributes {
  const shown: Attributes = {};
  for (const { name, leading } of CATALOGUE[category].attributes) {
    const value = leading ? attributes[name] : undefined;
    if (value !== undefined) shown[name] = value;
  }
  return shown;
}

export function presentCard(cardRow: CardRow): ListingCard {
  const row = asPublished(cardRow);
  const offer = offerNow(row);
  return {
    id: row.id,
    version: row.publishedVersion,
    shopId: row.shopId,
    title: row.title,
    category: row.category,
    attributes: leadingAmong(row.category, withSizesLeft(row.attributes, row.sizeStock)),
    condition: row.condition ?? undefined,
    priceMinor: offer.priceMinor,
    oldPriceMinor: offer.oldPriceMinor,
    discountEndsAt: offer.discountEndsAt,
    currency: row.currency,
    city: row.city,
    commune: row.commune ?? undefined,
    photo: row.cover,
    verified: row.verified || undefined,
    sold: row.state === 'sold' || undefined,
  };
}
