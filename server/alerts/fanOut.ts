import { setImmediate as nextTurn } from 'node:timers/promises';
import { and, inArray, sql } from 'drizzle-orm';
import { transaction, type Context } from '../core/context';
import type { Db } from '../db/database';
import { readSetting } from '../db/storedSettings';
import { listingEvents, pendingAlerts, savedSearches } from '../db/tables/alerts';
import { favourites, listings } from '../db/tables/listings';
import { follows } from '../db/tables/shops';
import { asPublished } from '../listings/cards';
import { isDiscountedSql, priceNowSql } from '../listings/offers';
import { visibleTo } from '../listings/visibility';
import { tokensIn } from '../search/indexing/tokens';
import { isSelected, keysOfListing, readStoredSearch } from './matching';

const EVENTS_AT_ONCE = 100;
/** Requests are served between two such slices of the work. */
const SEARCHES_AT_ONCE = 100;

type ListingEvent = typeof listingEvents.$inferSelect;

const INTO_PENDING = sql`insert into ${pendingAlerts} (user_id, sort, subject_id, listing_id)`;

/** The events' listings, each with the time `event."createdAt"`. Whoever subscribed after it has already seen the change. */
const listingsOf = (events: ListingEvent[]) => sql`
  jsonb_to_recordset(${JSON.stringify(events)}::text::jsonb) as event("listingId" text, "createdAt" timestamptz)
  join ${listings} on ${listings.id} = event."listingId" and ${visibleTo(null, 'browse')}`;

const toFollowers = (db: Db, events: ListingEvent[]) =>
  db.execute(sql`
    ${INTO_PENDING} select ${follows.userId}, 'shops', ${follows.shopId}, ${listings.id} from ${listingsOf(events)}
    join ${follows} on ${follows.shopId} = ${listings.shopId} and ${follows.createdAt} <= event."createdAt"
    on conflict do nothing`);

const toFavourites = (db: Db, events: ListingEvent[]) =>
  db.execute(sql`
    ${INTO_PENDING} select ${favourites.userId}, 'prices', '', ${listings.id} from ${listingsOf(events)}
    join ${favourites} on ${favourites.listingId} = ${listings.id}
    on conflict do nothing`);

async function candidatesOf(db: Db, events: ListingEvent[]) {
  const times = new Map(events.map(event => [event.listingId, event.createdAt]));
  const { id, tokens, currency } = listings;
  const rows = await db
    .select({ id, tokens, currency, priceMinor: priceNowSql, isDiscounted: isDiscountedSql })
    .from(listings)
    .where(and(inArray(id, [...times.keys()]), visibleTo(null, 'browse')));
  return rows.map(row => {
    const own = new Set(tokensIn(row.tokens));
    return { ...asPublished(row), tokens: own, keys: keysOfListing(own), at: times.get(row.id) };
  });
}

async function toSavedSearches(db: Db, events: ListingEvent[]): Promise<void> {
  const candidates = await candidatesOf(db, events);
  if (candidates.length === 0) return;
  const cdfPerUsd = await readSetting(db, 'cdfPerUsd');
  const heldKeys = [...new Set(candidates.flatMap(({ keys }) => [...keys]))];
  // Many people save the same search, which is then read and tried once.
  const searches = await db
    .select({ query: savedSearches.query, keys: savedSearches.keys, ids: sql<string[]>`jsonb_agg(${savedSearches.id})` })
    .from(savedSearches)
    // The subquery hides the keys from the planner, which for so many would leave the index and compare each with every search.
    .where(sql`${savedSearches.keys} && (select ${sql.param(heldKeys, savedSearches.keys)}::text[])`)
    .groupBy(savedSearches.query, savedSearches.keys);

  for (let start = 0; start < searches.length; start += SEARCHES_AT_ONCE) {
    const matches = searches.slice(start, start + SEARCHES_AT_ONCE).flatMap(({ query, keys, ids }) => {
      const selection = readStoredSearch(query, cdfPerUsd);
      return candidates
        .filter(candidate => selection && keys.some(key => candidate.keys.has(key)) && isSelected(selection, candidate))
        .map(({ id, at }) => ({ listing: id, at, ids }));
    });
    await nextTurn();
    if (matches.length === 0) continue;
    await db.execute(sql`
      ${INTO_PENDING} select saved.user_id, 'searches', saved.id, found.listing
      from jsonb_to_recordset(${JSON.stringify(matches)}::text::jsonb) as found(listing text, at timestamptz, ids text[])
      join ${savedSearches} as saved on saved.id = any(found.ids) and saved.created_at <= found.at
      on conflict do nothing`);
  }
}

/** Turns the oldest events into pending alerts for those whom they concern. False when there were none. */
export const fanOutEvents = (ctx: Context): Promise<boolean> =>
  transaction(ctx, async ({ db }) => {
    const { listingId, kind, createdAt } = listingEvents;
    const oldest = db
      .select({ listingId, kind })
      .from(listingEvents)
      .orderBy(createdAt)
      .limit(EVENTS_AT_ONCE)
      .for('update', { skipLocked: true });
    const events = await db
      .delete(listingEvents)
      .where(sql`(${listingId}, ${kind}) in ${oldest}`)
      .returning();
    if (events.length === 0) return false;
    const published = events.filter(event => event.kind === 'published');
    const repriced = events.filter(event => event.kind === 'repriced');
    await toSavedSearches(db, published);
    await toFollowers(db, published);
    await toFavourites(db, repriced);
    return true;
  });
