import { id, type Page, type PageQuery } from '@marketplace/contract/api/fields';
import type { Parsed, Reply } from '@marketplace/contract/api/index';
import type { CaseFile, CaseReport, CaseSummary } from '@marketplace/contract/api/moderationFields';
import { and, desc, eq, isNotNull, isNull, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../core/context';
import { found } from '../core/errors';
import { cursorTime, pageByTime, pageFrom, readCursor } from '../core/paging';
import { users } from '../db/tables/accounts';
import { cases, decisions, reports, type CaseRow } from '../db/tables/reports';
import { isPriceEditFor } from '../listings/reviewQueue';
import { countAnsweredAccounts } from './accountRecords';
import { isOthersCase } from './caseRows';
import { isFreeFor } from './claims';
import { namedTargetOf } from './evidence';
import { readLog } from './log';
import { proofOf } from './proof';
import { reporterColumns } from './reporterRecords';
import { countPending } from './review';
import { shopRecordOf } from './shopRecords';
import { findTarget } from './targets';

const SHOWN_IN_FILE = 50;
const queuePosition = z.tuple([z.int32(), cursorTime, id]);

const presentCase = (row: CaseRow): CaseSummary => ({
  ...namedTargetOf(row),
  id: row.id,
  version: row.version,
  status: row.openedAt ? 'open' : 'resolved',
  reason: row.reason,
  reporterCount: row.reporterCount,
  dealtCount: row.dealtCount,
  provenCount: row.provenCount,
  answered: row.answered,
  openedAt: row.openedAt?.toISOString() ?? null,
});

export const waitingCounts = async (ctx: Context, moderatorId: string): Promise<Reply<'GET /moderation/waiting'>> => ({
  listings: await countPending(ctx),
  prices: await countPending(ctx, isPriceEditFor(moderatorId)),
  cases: await ctx.db.$count(cases, and(isNotNull(cases.openedAt), isOthersCase(moderatorId))),
  accounts: await countAnsweredAccounts(ctx),
});

export async function openCases(
  { db }: Context,
  moderatorId: string,
  { cursor, limit, free }: Parsed<'GET /moderation/cases', 'query'>
): Promise<Page<CaseSummary>> {
  const at = cursor ? readCursor(queuePosition, cursor) : undefined;
  const after = at && sql`(${cases.rank}, ${cases.openedAt}, ${cases.id}) > (${at[0]}, ${at[1]}::timestamptz, ${at[2]})`;
  const rows = await db
    .select()
    .from(cases)
    .where(and(isNotNull(cases.openedAt), isOthersCase(moderatorId), free ? isFreeFor(cases.id, moderatorId) : undefined, after))
    .orderBy(cases.rank, cases.openedAt, cases.id)
    .limit(limit + 1);
  return pageFrom(rows, limit, row => [row.rank, row.openedAt?.getTime(), row.id], presentCase);
}

async function caseSeenBy({ db }: Context, moderatorId: string, caseId: string): Promise<CaseRow> {
  const rows = await db
    .select()
    .from(cases)
    .where(and(eq(cases.id, caseId), isOthersCase(moderatorId)));
  return found(rows[0]);
}

const selectReports = ({ db }: Context) =>
  db
    .select({ report: reports, reporter: { id: users.id, name: users.name, createdAt: users.createdAt, ...reporterColumns } })
    .from(reports)
    .innerJoin(users, eq(users.id, reports.reporterId));

const presentCaseReport = ({ report, reporter }: Awaited<ReturnType<typeof selectReports>>[number]): CaseReport => ({
  id: report.id,
  ...proofOf(report),
  reporter: { ...reporter, createdAt: reporter.createdAt.toISOString() },
  dealingProven: reporter.dealingProven,
  reason: report.reason,
  note: report.note,
  dealing: report.dealing,
  status: report.outcome ? 'resolved' : 'open',
  evidence: report.evidence,
  createdAt: report.createdAt.toISOString(),
});

export async function caseReports(ctx: Context, moderatorId: string, caseId: string, query: PageQuery): Promise<Page<CaseReport>> {
  await caseSeenBy(ctx, moderatorId, caseId);
  const pager = pageByTime('newest', reports.createdAt, reports.id, query);
  const rows = await selectReports(ctx)
    .where(and(eq(reports.caseId, caseId), pager.after))
    .orderBy(...pager.order)
    .limit(pager.take);
  return pager.page(rows, ({ report }) => [report.createdAt, report.id], presentCaseReport);
}

export async function caseFileOf(ctx: Context, moderatorId: string, caseId: string): Promise<CaseFile> {
  // The version is read first: a report that lands meanwhile is newer than it, and is never settled unseen.
  const row = await caseSeenBy(ctx, moderatorId, caseId);
  const shown = await selectReports(ctx)
    .where(eq(reports.caseId, caseId))
    .orderBy(desc(isNull(reports.outcome)), isNull(reports.note), reports.createdAt, reports.id)
    .limit(SHOWN_IN_FILE);
  const { subject, evidence } = await findTarget(ctx, row);
  const listing = subject?.listing;
  return {
    ...presentCase(row),
    reports: shown.map(presentCaseReport),
    reportCount: await ctx.db.$count(reports, eq(reports.caseId, caseId)),
    turnVersion: row.turnVersion,
    now: evidence,
    listingState: listing ? (listing.withdrawnAt && listing.state !== 'removed' ? 'withdrawn' : listing.state) : null,
    shop: row.shopId ? await shopRecordOf(ctx, row.shopId) : null,
    decisions: (await readLog(ctx, eq(decisions.caseId, caseId), { limit: SHOWN_IN_FILE })).items,
  };
}
