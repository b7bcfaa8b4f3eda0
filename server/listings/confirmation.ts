import { LIMITS } from '@marketplace/contract/limits';
import { sql } from 'drizzle-orm';
import { listings } from '../db/tables/listings';

/** When a published listing was last known to be available. */
export const LAST_CONFIRMED = sql`coalesce(${listings.confirmedAt}, ${listings.publishedAt})`.mapWith(listings.updatedAt);

export const CONFIRMATION_PERIOD = sql.raw(`interval '${LIMITS.confirmationDays} days'`);
