import type { NamedTarget } from '@marketplace/contract/api/reports';
import { CHANGES } from '@marketplace/contract/changes';
import type { ReportReason } from '@marketplace/contract/moderation/reporting';
import { and, eq, isNull, lte, sql, type Column, type SQL } from 'drizzle-orm';
import { announce } from '../core/changes';
import type { Context } from '../core/context';
import { found, RequestError } from '../core/errors';
import { theRow } from '../db/database';
import { users } from '../db/tables/accounts';
import { cases, reports, type CaseRow } from '../db/tables/reports';
import { shops, type ShopRow } from '../db/tables/shops';
import { tally } from './ranking';
import { reporterColumns } from './reporterRecords';

export const isOpenReportOf = (caseId: string) => and(eq(reports.caseId, caseId), isNull(reports.outcome));

/** The open reports that a moderator who read `version` of the case has seen as they now read. */
export const isSeenReportOf = (caseId: string, version: number) => and(isOpenReportOf(caseId), lte(reports.caseVersion, version));

/** A moderator who also sells must not learn who reported their shop, from a case or from a colleague's note. */
export const isOthersShop = (shopId: Column, moderatorId: string) =>
  sql`${shopId} is distinct from coalesce((select own.id from ${shops} as own where own.owner_id = ${moderatorId}), '')`;

export const isOthersCase = (moderatorId: string) =>
  and(isOthersShop(cases.shopId, moderatorId), sql`${moderatorId} <> all(${cases.partyIds})`);

export function refuseOwnShop(shop: Pick<ShopRow, 'ownerId'>, userId: string): void {
  if (shop.ownerId === userId) throw new RequestError('own_shop');
}

/** Every change to a case, its reports or its decisions starts by locking it, and ends with `recount`. */
export async function lockCase({ db }: Context, id: string): Promise<CaseRow> {
  return found((await db.select().from(cases).where(eq(cases.id, id)).for('no key update'))[0]);
}

/** Locks the target's case, making it if this is the first report. */
export async function lockCaseOf({ db }: Context, target: NamedTarget, reason: ReportReason, partyIds: string[] = []): Promise<CaseRow> {
  return theRow(
    await db
      .insert(cases)
      .values({ ...target, reason, partyIds })
      .onConflictDoUpdate({
        target: cases.targetId,
        set: { partyIds: sql`array(select distinct unnest(${cases.partyIds} || excluded.party_ids))` },
      })
      .returning()
  );
}

export const nextVersionOf = (row: CaseRow): number => row.version + 1;

export async function tallyOf(ctx: Context, row: CaseRow, which: SQL | undefined) {
  const weighed = await ctx.db
    .select({ reason: reports.reason, dealing: reports.dealing, ...reporterColumns })
    .from(reports)
    .innerJoin(users, eq(users.id, reports.reporterId))
    .where(which);
  return tally(weighed, row.reason);
}

/** Ranks the case afresh and gives it a new version. */
export async function recount(ctx: Context, row: CaseRow): Promise<void> {
  const open = await tallyOf(ctx, row, isOpenReportOf(row.id));
  const { answered, title, pictureUrl, turnVersion } = row;
  const openedAt = open.reporterCount || answered ? (row.openedAt ?? new Date()) : null;
  await ctx.db
    .update(cases)
    .set({ ...open, answered, title, pictureUrl, openedAt, turnVersion, version: nextVersionOf(row) })
    .where(eq(cases.id, row.id));
  await announce(ctx, CHANGES.moderation());
}

/** Recounts after a decision, a reversal or an answer, so that no decision rests on a view from before it. */
export const endTurn = (ctx: Context, row: CaseRow): Promise<void> => recount(ctx, { ...row, turnVersion: nextVersionOf(row) });
