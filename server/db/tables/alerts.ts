import type { AlertSort } from '@marketplace/contract/alerts/alertSorts';
import type { Currency } from '@marketplace/contract/money';
import { index, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { idColumn, instant, minorUnits, stamp } from '../columns';
import { userColumn } from './accounts';
import { listingColumn } from './listings';

export const savedSearches = pgTable(
  'saved_searches',
  {
    id: idColumn(),
    userId: userColumn(),
    /** The query string of `GET /search`, with its parameters in order. */
    query: text().notNull(),
    /** A listing can match only if it has one of these: see alerts/matching.ts. */
    keys: text().array().notNull(),
    createdAt: stamp(),
  },
  t => [index().on(t.userId), index('saved_searches_keys').using('gin', t.keys).with({ fastupdate: 'off' })]
);

/** Listings that have just appeared or may have become cheaper, until a job has found whom that concerns. */
export const listingEvents = pgTable(
  'listing_events',
  { listingId: listingColumn(), kind: text().$type<'published' | 'repriced'>().notNull(), createdAt: stamp() },
  t => [primaryKey({ columns: [t.listingId, t.kind] })]
);

const sortColumn = () => text().$type<AlertSort>().notNull();

/** What one notice is about. `subjectId` is the saved search or the shop, and empty for favourites, which are grouped together. */
const topicColumns = () => ({ userId: userColumn(), sort: sortColumn(), subjectId: text().notNull() });

/** What a person has yet to hear of. */
export const pendingAlerts = pgTable('pending_alerts', { ...topicColumns(), listingId: listingColumn() }, t => [
  primaryKey({ columns: [t.userId, t.sort, t.subjectId, t.listingId] }),
  index().on(t.listingId),
]);

/** After a notice, its topic's alerts gather until `endsAt`. */
export const alertPauses = pgTable('alert_pauses', { ...topicColumns(), endsAt: instant().notNull() }, t => [
  primaryKey({ columns: [t.userId, t.sort, t.subjectId] }),
  index().on(t.endsAt),
]);

/** The lowest price of a favourite that a person has saved it at or been told of, so that a price going up and down is news only once. */
export const alertedPrices = pgTable(
  'alerted_prices',
  { userId: userColumn(), listingId: listingColumn(), currency: text().$type<Currency>().notNull(), priceMinor: minorUnits().notNull() },
  t => [primaryKey({ columns: [t.userId, t.listingId, t.currency] }), index().on(t.listingId)]
);

export const mutedAlerts = pgTable('muted_alerts', { userId: userColumn(), sort: sortColumn() }, t => [
  primaryKey({ columns: [t.userId, t.sort] }),
]);
