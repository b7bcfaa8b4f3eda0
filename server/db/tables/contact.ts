import type { Channel } from '@marketplace/contract/contact/contactLinks';
import { date, index, integer, pgTable, text, unique } from 'drizzle-orm/pg-core';
import { idColumn, stamp } from '../columns';
import { userColumn } from './accounts';
import { listingColumn, listings } from './listings';
import { shopColumn } from './shops';

/** Null for the shop's own page. */
const listingOrShopPage = () => text().references(() => listings.id, { onDelete: 'cascade' });

/** Presses on Call and WhatsApp. A row says nothing of who pressed. */
export const taps = pgTable(
  'taps',
  { id: idColumn(), shopId: shopColumn(), listingId: listingOrShopPage(), channel: text().$type<Channel>().notNull(), createdAt: stamp() },
  t => [index().on(t.shopId, t.createdAt, t.id), index().on(t.listingId)]
);

export const dailyVisits = pgTable(
  'daily_visits',
  {
    shopId: shopColumn(),
    /** In the time of the shop's city. */
    day: date().notNull(),
    listingId: listingOrShopPage(),
    views: integer().notNull().default(0),
    callTaps: integer().notNull().default(0),
    whatsappTaps: integer().notNull().default(0),
  },
  t => [unique('daily_visits_once').on(t.shopId, t.day, t.listingId).nullsNotDistinct(), index().on(t.listingId)]
);

/** A buyer asks to be called about a listing. Their number is read from their account, and so goes with it. */
export const callRequests = pgTable(
  'call_requests',
  { id: idColumn(), userId: userColumn(), shopId: shopColumn(), listingId: listingColumn(), createdAt: stamp() },
  t => [unique('call_requests_once').on(t.listingId, t.userId), index().on(t.shopId, t.createdAt, t.id), index().on(t.userId)]
);
