import { LIMITS } from '@marketplace/contract/limits';
import { and, eq, exists, gt, isNotNull, isNull, lt, not, notExists, or, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Context } from '../core/context';
import { listings, revisions } from '../db/tables/listings';
import { orderLines } from '../db/tables/orders';
import { cases } from '../db/tables/reports';
import { daysAgo } from '../db/times';

const later = alias(revisions, 'later');

/**
 * Deletes the revisions that a later one replaced and nothing needs. A report holds its own copy of what it saw. The highest version
 * always stays, since the next one is numbered from it.
 */
export async function clearSupersededRevisions({ db }: Context): Promise<void> {
  const one = { one: sql`1` };
  const followedBy = (which?: SQL) =>
    exists(
      db
        .select(one)
        .from(later)
        .where(and(eq(later.listingId, revisions.listingId), gt(later.version, revisions.version), which))
    );
  const wasDiscarded = isNull(revisions.submittedAt);
  const wasNeverShown = and(isNull(revisions.approvedAt), followedBy(lt(later.submittedAt, daysAgo(LIMITS.unseenRevisionDays))));
  // Until then, a buyer may report the listing as it read when they called.
  const wasShownLongAgo = followedBy(lt(later.approvedAt, daysAgo(LIMITS.evidenceDays)));

  const openCase = db
    .select(one)
    .from(cases)
    .where(and(sql`${cases.targetId} in (${listings.id}, ${listings.shopId})`, isNotNull(cases.openedAt)));
  const isPointedAt = sql`${revisions.version} in (${listings.workingVersion}, ${listings.submittedVersion}, ${listings.publishedVersion})`;
  // A revision may be the only link between a photo and a listing that was taken down. Deleting it would make the photo public again.
  const closesPhoto = and(
    or(eq(listings.state, 'removed'), isNotNull(listings.withdrawnAt)),
    not(followedBy(sql`${later.content} -> 'photos' @> (${revisions.content} -> 'photos')`))
  );
  const neededByListing = db
    .select(one)
    .from(listings)
    .where(and(eq(listings.id, revisions.listingId), or(isPointedAt, closesPhoto, exists(openCase))));
  const ordered = db
    .select(one)
    .from(orderLines)
    .where(and(eq(orderLines.listingId, revisions.listingId), eq(orderLines.version, revisions.version)));

  await db
    .delete(revisions)
    .where(and(followedBy(), or(wasDiscarded, wasNeverShown, wasShownLongAgo), notExists(neededByListing), notExists(ordered)));
}
