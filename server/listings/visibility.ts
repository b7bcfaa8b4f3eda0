import type { Scope } from '@marketplace/contract/listings/hiding';
import { and, isNull, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { listings } from '../db/tables/listings';
import { reports } from '../db/tables/reports';
import { blocks, shops } from '../db/tables/shops';

type Viewer = string | SQLWrapper | null;

// Not `not exists`, which becomes a join that the planner expects to leave one row, and so sorts instead of walking an index.
const none = (rows: SQL): SQL => sql`exists (${rows}) is false`;

export const isOpenReportBy = (viewerId: string | SQLWrapper): SQL =>
  sql`${reports.reporterId} = ${viewerId} and ${reports.outcome} is null`;

const IS_SHUT: Record<Scope, SQL> = {
  lookup: sql`shut.suspended_at is not null or shut.closed_at is not null`,
  browse: sql`shut.suspended_at is not null or shut.closed_at is not null or shut.away_until is not null`,
};

/** The shop is not suspended, closed, or blocked by the viewer. To `browse`, it must not be away either. */
export const shopOpenTo = (viewerId: Viewer, shopId: SQLWrapper, scope: Scope = 'lookup'): SQL =>
  and(
    none(sql`select from ${shops} as shut where shut.id = ${shopId} and (${IS_SHUT[scope]})`),
    viewerId ? none(sql`select from ${blocks} where ${blocks.userId} = ${viewerId} and ${blocks.shopId} = ${shopId}`) : undefined
  ) as SQL;

/**
 * Who may see a listing, other than as its owner or a moderator. Every list and lookup goes through this. `browse` leaves
 * out sold listings too. For lists that are already in memory, `isHidden` is the twin of the part about blocks and reports.
 */
export const visibleTo = (viewerId: Viewer, scope: Scope, shopId: SQLWrapper = listings.shopId): SQL =>
  and(
    // Literals, so that the planner can match the partial indexes.
    scope === 'browse' ? sql`${listings.state} = 'live'` : sql`${listings.state} in ('live', 'sold')`,
    isNull(listings.withdrawnAt),
    shopOpenTo(viewerId, shopId, scope),
    viewerId && scope === 'browse'
      ? none(sql`select from ${reports} where ${isOpenReportBy(viewerId)} and ${reports.targetId} = ${listings.id}`)
      : undefined
  ) as SQL;

/** It was on sale, and will be again once its edit is approved. The viewer may be told so, and shown nothing of it. */
export const isUpdatingFor = (viewerId: Viewer): SQL =>
  and(
    sql`${listings.state} in ('pending', 'needs_fix') and ${listings.submittedVersion} > coalesce(${listings.publishedVersion}, ${listings.submittedVersion}) and not ${listings.markedSold}`,
    isNull(listings.withdrawnAt),
    shopOpenTo(viewerId, listings.shopId)
  ) as SQL;
