import type { NamedTarget } from '@marketplace/contract/api/reports';
import type { ReportReason } from '@marketplace/contract/reporting';
import { and, count, eq, isNull, ne, sql, type Column } from 'drizzle-orm';
import { theRow } from '../db/database';
import { cases, reports, type CaseRow } from '../db/tables/reports';
import { shops, type ShopRow } from '../db/tables/shops';
import type { Context } from '../http/context';
import { found, Refusal } from '../http/refusal';
import { markStale, MODERATORS } from '../notices/notify';
import { tally } from './ranking';

export const isOpenReportOf = (caseId: string) => and(eq(reports.caseId, caseId), isNull(reports.outcome));

/** A moderator who also sells must not learn who reported their shop, from a case or from a colleague's note. */
export const isOthersShop = (shopId: Column, moderatorId: string) =>
  ne(shopId, sql`coalesce((select own.id from ${shops} as own where own.owner_id = ${moderatorId}), '')`);

export function refuseOwnShop(shop: Pick<ShopRow, 'ownerId'>, userId: string): void {
  if (shop.ownerId === userId) throw new Refusal('own_shop');
}

/** Every change to a case, its reports or its decisions starts by locking it, and ends with `recount`. */
export async function lockCase({ db }: Context, id: string): Promise<CaseRow> {
  return found((await db.select().from(cases).where(eq(cases.id, id)).for('no key update'))[0]);
}

/** Locks the target's case, making it if this is the first report. */
export async function lockCaseOf({ db }: Context, target: NamedTarget, reason: ReportReason): Promise<CaseRow> {
  return theRow(
    await db
      .insert(cases)
      .values({ ...target, reason })
      .onConflictDoUpdate({ target: cases.targetId, set: { shopId: target.shopId } })
      .returning()
  );
}

/** Ranks the case afresh and gives it a new version, so that no decision rests on an older view of it. */
export async function recount(ctx: Context, row: CaseRow): Promise<void> {
  const groups = await ctx.db
    .select({ reason: reports.reason, dealing: reports.dealing, count: count() })
    .from(reports)
    .where(isOpenReportOf(row.id))
    .groupBy(reports.reason, reports.dealing);
  const { answered, title, pictureUrl } = row;
  const openedAt = groups.length || answered ? (row.openedAt ?? new Date()) : null;
  await ctx.db
    .update(cases)
    .set({ ...tally(groups, row.reason), answered, title, pictureUrl, openedAt, version: row.version + 1 })
    .where(eq(cases.id, row.id));
  await markStale(ctx, MODERATORS, '/moderation');
}
