import type { Language } from '@marketplace/contract/language';
import type { ReportReason } from '@marketplace/contract/moderation/reporting';
import type { OpeningHours } from '@marketplace/contract/shops/openingHours';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, jsonb, pgTable, primaryKey, text, type ExtraConfigColumn } from 'drizzle-orm/pg-core';
import { idColumn, instant, stamp } from '../columns';
import { userColumn } from './accounts';

export const shops = pgTable(
  'shops',
  {
    id: idColumn(),
    ownerId: userColumn().unique(),
    name: text().notNull(),
    /** The end of its address, /s/…. Null for a shop of release 0.1.0 until the backfill reaches it. */
    handle: text(),
    /** Its owner has replaced the proposed handle, which can be done once. */
    handleChosen: boolean().notNull().default(false),
    description: text().notNull().default(''),
    /** The market, street or stall. */
    stall: text().notNull().default(''),
    hours: jsonb().$type<OpeningHours>(),
    callPhone: text(),
    whatsappPhone: text(),
    verified: boolean().notNull().default(false),
    sample: boolean().notNull().default(false),
    suspendedAt: instant(),
    suspendedFor: text().$type<ReportReason>(),
    /** Its owner deleted their account. */
    closedAt: instant(),
    /** Kept while the closed shop can still be reported or judged, so that a late suspension holds against their number. */
    ownerNumberHash: text(),
    /** The latest shop that was opened with its owner's number after it closed. */
    successorId: text(),
    /** While it is set, the shop's goods are out of lists and checkout. A job clears it when the time has come. */
    awayUntil: instant(),
    /** When its owner was last asked whether their older listings are still available. */
    availabilityAskedAt: instant(),
    /** The name as search reads it: see shops/nameSearch.ts. */
    nameWords: text().notNull().default(''),
    /** That of the owner's app when it last submitted a listing. */
    language: text().$type<Language>(),
    followerCount: integer().notNull().default(0),
    ratingSum: integer().notNull().default(0),
    ratingCount: integer().notNull().default(0),
    createdAt: stamp(),
  },
  t => [
    index('shops_shut')
      .on(t.id)
      .where(sql`${t.suspendedAt} is not null or ${t.closedAt} is not null or ${t.awayUntil} is not null`),
    index('shops_by_owner_number')
      .on(t.ownerNumberHash)
      .where(sql`${t.ownerNumberHash} is not null`),
    index('shops_by_name')
      .using('gin', sql`replace(name_words, ' ', '') gin_trgm_ops`)
      .with({ fastupdate: 'off' }),
    index().on(t.callPhone),
    index().on(t.whatsappPhone),
    index('shops_by_successor')
      .on(t.successorId)
      .where(sql`${t.successorId} is not null`),
  ]
);
export type ShopRow = typeof shops.$inferSelect;

export const shopColumn = () =>
  text()
    .notNull()
    .references(() => shops.id);

/** Every handle that a shop has had, under a key that its look-alikes share. Rows stay for good, since addresses get printed. */
export const shopHandles = pgTable('shop_handles', { key: text().primaryKey(), shopId: shopColumn() });

const userAndShop = () => ({ userId: userColumn(), shopId: shopColumn(), createdAt: stamp() });
const oncePerPair = (t: Record<'userId' | 'shopId', ExtraConfigColumn>) => [
  primaryKey({ columns: [t.userId, t.shopId] }),
  index().on(t.shopId),
];

export const follows = pgTable('follows', userAndShop(), oncePerPair);
export const blocks = pgTable(
  'blocks',
  {
    ...userAndShop(),
    /** The block ended a follow, which unblocking brings back. */
    endedFollow: boolean().notNull().default(false),
  },
  oncePerPair
);
/** Who has tapped Call or WhatsApp for which shop. It only gives weight to their reports. */
export const contactedShops = pgTable('contacted_shops', userAndShop(), oncePerPair);
