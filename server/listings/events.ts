import { eq, inArray, sql } from 'drizzle-orm';
import type { Context } from '../core/context';
import { alertedPrices, listingEvents } from '../db/tables/alerts';
import { favourites, listings } from '../db/tables/listings';
import { priceNowSql } from './offers';

// Publishing only records an event, however many people are waiting for it. A job in alerts/ finds them later.

export async function recordPublication({ db }: Context, listingId: string): Promise<void> {
  await db.insert(listingEvents).values({ listingId, kind: 'published' }).onConflictDoNothing();
}

/** Call it before a change that may lower these listings' prices. The job tells only those for whom the new price is the lowest yet. */
export async function recordRepricing({ db }: Context, ids: string[]): Promise<void> {
  // A favourite has no price on record if it was saved under release 0.1.0, or while the listing was in the other currency.
  await db.execute(sql`
    insert into ${alertedPrices} (user_id, listing_id, currency, price_minor)
    select ${favourites.userId}, ${listings.id}, ${listings.currency}, ${priceNowSql}
    from ${listings} join ${favourites} on ${eq(favourites.listingId, listings.id)} where ${inArray(listings.id, ids)}
    on conflict do nothing`);
  await db
    .insert(listingEvents)
    .values(ids.map(listingId => ({ listingId, kind: 'repriced' as const })))
    .onConflictDoNothing();
}
