import { sql } from 'drizzle-orm';
import { photoIndexBackfill } from './photos/backfill';
import { sanctionMarksBackfill } from './sanctionMarks';

// These are conditions on a row of `listings` joined to its shop in `shops`.

/** Raise it when a check changes, and pending listings are screened again. */
const CHECKS_VERSION = 1;

export const SCREENING_BACKFILLS = [photoIndexBackfill, sanctionMarksBackfill];

/** Until they are, a listing may copy something that is not yet indexed. */
export const ARE_BACKFILLS_DONE = sql<boolean>`not exists (
  select from backfills where name in ${SCREENING_BACKFILLS.map(({ name }) => name)} and finished_at is null)`;

/** All that the checks read besides the revision. When any of it changes the listing is due again, with nothing to remember to call. */
export const BASIS = sql<string>`md5(concat_ws('|', ${sql.raw(String(CHECKS_VERSION))}, extract(epoch from listings.submitted_at),
  shops.name, shops.call_phone, shops.whatsapp_phone, ${ARE_BACKFILLS_DONE},
  (select md5(string_agg(id || effect, '' order by id)) from wording_terms)))`;

export const IS_OWN_SCREENING = sql`screenings.listing_id = listings.id and screenings.version = listings.submitted_version`;

/** The submitted revision has been through the checks as they stand. */
export const IS_UP_TO_DATE = sql<boolean>`coalesce((select screenings.basis from screenings where ${IS_OWN_SCREENING}) = ${BASIS}, false)`;

/** Every check has finished, so a listing with no flag is known to have none. */
export const IS_SCREENED = sql<boolean>`(${IS_UP_TO_DATE} and ${ARE_BACKFILLS_DONE})`;
