import type { ListingContent } from '@marketplace/contract/api/listingFields';
import type { Photo } from '@marketplace/contract/api/media';
import type { ColourId } from '@marketplace/contract/catalogue/colours';
import type { ConditionId } from '@marketplace/contract/catalogue/conditions';
import type { CategoryId } from '@marketplace/contract/catalogue/table';
import type { Attributes } from '@marketplace/contract/catalogue/types';
import type { DeliveryMode } from '@marketplace/contract/listings/delivery';
import type { ListingState } from '@marketplace/contract/listings/listingStates';
import type { Offer } from '@marketplace/contract/listings/pricing';
import type { Currency } from '@marketplace/contract/money';
import { sql } from 'drizzle-orm';
import { boolean, customType, index, integer, jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { PRICE_BANDS, TIME_BANDS } from '../bands';
import { instant, minorUnits, stamp } from '../columns';
import { userColumn } from './accounts';
import { shopColumn } from './shops';

const LIVE = sql`state = 'live'`;
const LIVE_WITH_OLD_PRICE = sql`state = 'live' and old_price_minor is not null`;
const LIVE_WITH_DISCOUNT_END = sql`state = 'live' and discount_ends_at is not null`;

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

export const listings = pgTable(
  'listings',
  {
    /** Also the short reference. */
    id: text().primaryKey(),
    shopId: shopColumn(),
    state: text().$type<ListingState>().notNull().default('draft'),
    modNote: text(),
    workingVersion: integer().notNull().default(1),
    submittedVersion: integer(),
    publishedVersion: integer(),
    submittedAt: instant(),
    /** While pending, its place in the moderators' queue: see listings/reviewQueue.ts. */
    queuedAt: stamp(),
    /** While pending: it was live, and nothing but its price has changed since. */
    priceOnly: boolean().notNull().default(false),
    /** The prices that a moderator last saw, while those published are by standing approval. */
    reviewedOffer: jsonb().$type<Offer>(),
    /** First publication: edits never bump a listing. */
    publishedAt: instant(),
    /** When the seller last said that it is still available. Null until they have: `publishedAt` then counts. */
    confirmedAt: instant(),
    /** The seller deleted it. The row stays for orders and reports. */
    withdrawnAt: instant(),
    updatedAt: stamp(),

    stock: integer().notNull().default(1),
    /** By size, where the seller counts each. `stock` is then its sum. */
    sizeStock: jsonb().$type<Record<string, number>>(),
    /** Sold because its stock ran out, not by hand. */
    soldOut: boolean().notNull().default(false),
    /** Sold by hand. It outlasts a correction, after which the listing is still sold. */
    markedSold: boolean().notNull().default(false),
    /** What orders have taken from the stock and not given back. */
    unitsSold: integer().notNull().default(0),
    sizesSold: jsonb().$type<Record<string, number>>().notNull().default({}),
    views: integer().notNull().default(0),
    callTaps: integer().notNull().default(0),
    whatsappTaps: integer().notNull().default(0),
    ratingSum: integer().notNull().default(0),
    ratingCount: integer().notNull().default(0),

    // Copied from the published revision for lists and search; null until then.
    title: text(),
    category: text().$type<CategoryId>(),
    kind: text(),
    attributes: jsonb().$type<Attributes>(),
    condition: text().$type<ConditionId>(),
    brand: text(),
    brandKey: text(),
    colour: text().$type<ColourId>(),
    colourGroup: text(),
    priceMinor: minorUnits(),
    currency: text().$type<Currency>(),
    oldPriceMinor: minorUnits(),
    discountEndsAt: instant(),
    /** Null for what release 0.1.0 published, where the fee tells: no fee was free delivery. */
    deliveryMode: text().$type<DeliveryMode>(),
    deliveryFeeMinor: minorUnits(),
    city: text(),
    commune: text(),
    cover: jsonb().$type<Photo>(),
    /** Its words and filter values; see search/indexing/tokens.ts. */
    tokens: tsvector(),
    /** The same filter values as the seller spelt them, such as "brand=Nike", for counting. */
    filterValues: text().array(),
  },
  t => [
    // A filter that follows the id is checked within the index, without reading the rows that fail it.
    index('listings_newest').on(t.publishedAt, t.id, t.colour).where(LIVE),
    index('listings_newest_in_city').on(t.city, t.publishedAt, t.id, t.colour).where(LIVE),
    index('listings_newest_in_commune')
      .on(t.city, sql`coalesce(commune, '')`, t.publishedAt, t.id)
      .where(LIVE),
    index('listings_newest_in_category').on(t.category, t.publishedAt, t.id, t.colour).where(LIVE),
    index('listings_newest_in_city_category').on(t.city, t.category, t.publishedAt, t.id, t.colour).where(LIVE),
    index('listings_newest_of_brand').on(t.brandKey, t.publishedAt, t.id, t.category, t.colour).where(LIVE),
    index('listings_newest_of_brand_in_city').on(t.brandKey, t.city, t.publishedAt, t.id, t.category, t.colour).where(LIVE),
    index('listings_newest_deals').on(t.publishedAt, t.id).where(LIVE_WITH_OLD_PRICE),
    index('listings_newest_deals_in_city').on(t.city, t.publishedAt, t.id).where(LIVE_WITH_OLD_PRICE),
    index('listings_by_price').on(t.currency, t.priceMinor, t.id).where(LIVE),
    index('listings_by_price_in_category').on(t.category, t.currency, t.priceMinor, t.id).where(LIVE),
    index('listings_by_old_price').on(t.currency, t.oldPriceMinor, t.id).where(LIVE_WITH_DISCOUNT_END),
    index('listings_by_old_price_in_category').on(t.category, t.currency, t.oldPriceMinor, t.id).where(LIVE_WITH_DISCOUNT_END),
    // fastupdate is off: it would keep new entries in a pending list, which every search would have to read through.
    index('listings_tokens').using('gin', t.tokens, PRICE_BANDS, TIME_BANDS).with({ fastupdate: 'off' }).where(LIVE),
    index('listings_shown_in_shop')
      .on(t.shopId, t.publishedAt, t.id)
      .where(sql`state in ('live', 'sold')`),
    index('listings_in_colour_group')
      .on(t.colourGroup)
      .where(sql`colour_group is not null`),
    index('listings_of_shop').on(t.shopId, t.updatedAt, t.id),
    index('listings_of_shop_in_state')
      .on(t.shopId, t.state, t.updatedAt, t.id)
      .where(sql`withdrawn_at is null`),
    index('listings_submitted_by_shop').on(t.shopId, t.submittedAt),
    index('listings_pending')
      .on(t.queuedAt, t.id)
      .where(sql`state = 'pending'`),
  ]
);
export type ListingRow = typeof listings.$inferSelect;

export const listingColumn = () =>
  text()
    .notNull()
    .references(() => listings.id, { onDelete: 'cascade' });

/** A revision never changes once `submittedAt` is set. */
export const revisions = pgTable(
  'revisions',
  {
    listingId: listingColumn(),
    version: integer().notNull(),
    content: jsonb().$type<ListingContent>().notNull(),
    /** A count that the seller typed, which becomes the listing's stock on submission, less what has sold since. */
    stock: integer(),
    sizeStock: jsonb().$type<Record<string, number>>(),
    /** The listing's sales when that count was typed. */
    unitsSold: integer().notNull().default(0),
    sizesSold: jsonb().$type<Record<string, number>>().notNull().default({}),
    submittedAt: instant(),
    /** Set once buyers could see this revision. */
    approvedAt: instant(),
  },
  t => [
    primaryKey({ columns: [t.listingId, t.version] }),
    index('revisions_photos')
      .using('gin', sql`(content -> 'photos') jsonb_path_ops`)
      .with({ fastupdate: 'off' }),
  ]
);
export type RevisionRow = typeof revisions.$inferSelect;

export const favourites = pgTable('favourites', { userId: userColumn(), listingId: listingColumn(), createdAt: stamp() }, t => [
  primaryKey({ columns: [t.userId, t.listingId] }),
  index().on(t.listingId),
]);

/** Every word published since the search index was built. A word is only ever shown once a visible listing is found with it. */
export const knownWords = pgTable(
  'known_words',
  {
    stem: text().primaryKey(),
    spelling: text().notNull(),
    /** Equal for words that sound alike in French. */
    sound: text(),
    uses: integer().notNull(),
    /** The version of the search index under which `uses` was counted. Release 0.1.0 had none, and counts as 0. */
    indexVersion: text().notNull().default('0'),
  },
  t => [
    index('known_words_prefixes').on(t.stem.op('text_pattern_ops')),
    index('known_words_sounds').on(t.sound),
    index('known_words_trigrams').using('gin', t.stem.op('gin_trgm_ops')).with({ fastupdate: 'off' }),
  ]
);
