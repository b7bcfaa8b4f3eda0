import { isDeepStrictEqual } from 'node:util';
import type { Page, PageQuery } from '@marketplace/contract/api/fields';
import type { Parsed, Reply } from '@marketplace/contract/api/index';
import type { Evidence } from '@marketplace/contract/api/moderationFields';
import type { Report } from '@marketplace/contract/api/reports';
import { CHANGES } from '@marketplace/contract/changes';
import { LIMITS } from '@marketplace/contract/limits';
import { and, desc, eq, getTableColumns, isNull } from 'drizzle-orm';
import { announce } from '../core/changes';
import { transaction, type Context } from '../core/context';
import { consumeByNumber } from '../core/dailyLimits';
import { found, RequestError } from '../core/errors';
import { pageByTime } from '../core/paging';
import { DAY, consumeRateLimit } from '../core/rateLimits';
import { theRow } from '../db/database';
import { users } from '../db/tables/accounts';
import { revisions, type ListingRow, type RevisionRow } from '../db/tables/listings';
import { decisions, reports, type ReportRow } from '../db/tables/reports';
import { isRevision } from '../listings/listingRows';
import { isOpenReportBy } from '../listings/visibility';
import { isOpenReportOf, lockCase, lockCaseOf, nextVersionOf, recount } from './caseRows';
import { dealingOf } from './dealings';
import { keepPhotos, namedTargetOf } from './evidence';
import { isMarked } from './markedNumbers';
import { unrestrictedPhotos } from './photoAccess';
import { makeConfidential, proofOf } from './proof';
import { findTarget, type FoundTarget } from './targets';

const { evidence: _evidence, ...reportColumns } = getTableColumns(reports);

const presentReport = (row: Omit<ReportRow, 'evidence'>, reversed = false): Report => ({
  ...namedTargetOf(row),
  ...proofOf(row),
  id: row.id,
  reporterId: row.reporterId,
  reason: row.reason,
  note: row.note,
  status: row.outcome ? 'resolved' : 'open',
  outcome: row.outcome,
  reversed,
  createdAt: row.createdAt.toISOString(),
});

/** Only a revision that buyers could see: guessing versions must not reveal a draft. */
async function revisionSeen(ctx: Context, listing: ListingRow, version?: number): Promise<RevisionRow> {
  const published = found(listing.publishedVersion);
  const [revision] = await ctx.db
    .select()
    .from(revisions)
    .where(isRevision(listing.id, version ?? published));
  // A device may remember a revision that has since been cleared, and its owner must still be able to report.
  if (!revision && version && version < published) return revisionSeen(ctx, listing);
  if (!revision?.approvedAt) throw new RequestError('invalid', { fields: { version: 'unknown_value' } });
  return revision;
}

type Said = Pick<ReportRow, 'note' | 'dealing' | 'paidMinor' | 'paidPhone' | 'screenshotKeys'>;

/** What makes a dismissed report worth sending again, each only the first time: words, a payment, screenshots, an order. */
const NEWS = [
  (said: Said) => said.note,
  (said: Said) => said.paidMinor ?? said.paidPhone,
  (said: Said) => said.screenshotKeys.length,
  (said: Said) => said.dealing === 'ordered',
];

/** This person's dismissed report on the target, if the target is unchanged and they have nothing new. */
async function dismissedAlready({ db }: Context, caseId: string, reporterId: string, now: Evidence, said: Said) {
  const dismissed = await db
    .select()
    .from(reports)
    .where(and(eq(reports.caseId, caseId), eq(reports.reporterId, reporterId), eq(reports.outcome, 'dismiss')))
    .orderBy(desc(reports.createdAt));
  const alike = dismissed.filter(({ evidence: then }) =>
    then.listing && now.listing ? then.listing.version >= now.listing.version : isDeepStrictEqual(then, now)
  );
  return NEWS.some(has => has(said) && !alike.some(has)) ? undefined : alike[0];
}

/** Keeps the photos that the evidence shows, and gives those that the reporter may go on opening. */
async function keepEvidencePhotos(ctx: Context, reporterId: string, { subject, evidence }: FoundTarget): Promise<string[]> {
  if (!subject) return [];
  const photos = evidence.listing?.photos ?? evidence.goods.map(item => item.photo);
  const keys = [subject.owner.avatarKey ?? [], ...photos.map(({ key }) => key)].flat();
  await keepPhotos(ctx, keys);
  // Otherwise anyone could reopen photos that were taken down, by reporting them.
  const hasDealt = (await dealingOf(ctx, reporterId, subject.shop.id, false)) !== 'none';
  return hasDealt ? keys : unrestrictedPhotos(ctx, keys);
}

export const fileReport = (ctx: Context, reporterId: string, sent: Parsed<'POST /reports', 'body'>): Promise<Report> =>
  transaction(ctx, async tx => {
    const { phone } = theRow(await tx.db.select({ phone: users.phone }).from(users).where(eq(users.id, reporterId)));
    if (await isMarked(tx, phone, 'no_reports')) throw new RequestError('reporting_stopped');
    const reported = await findTarget(tx, sent, listing => revisionSeen(tx, listing, sent.version));
    const { target, evidence, subject } = reported;
    if (reported.ownerId === reporterId) throw new RequestError(subject ? 'own_shop' : 'forbidden');
    const locked = await lockCaseOf(tx, target, sent.reason, reported.partyIds);

    const [open] = await tx.db
      .select(reportColumns)
      .from(reports)
      .where(and(isOpenReportOf(locked.id), eq(reports.reporterId, reporterId)));
    const told = {
      ...proofOf(sent, open),
      reason: sent.reason,
      note: (sent.note === undefined ? open?.note : sent.note) || null,
      dealing: subject ? await dealingOf(tx, reporterId, subject.shop.id, sent.contacted || open?.dealing === 'contacted') : 'none',
    };
    await makeConfidential(tx, reporterId, told.screenshotKeys, 'screenshotKeys');
    const repeated = open
      ? isDeepStrictEqual({ ...open, ...told }, open) && open
      : await dismissedAlready(tx, locked.id, reporterId, evidence, told);
    if (repeated) return presentReport(repeated);

    const said = { ...told, caseVersion: nextVersionOf(locked) };
    let report = open && { ...open, ...said };
    if (report) {
      // A changed report must be read again, so endless changes could keep it open for ever.
      await consumeRateLimit(tx, `report-changes:${report.id}`, LIMITS.changesPerReportPerDay, DAY);
      await tx.db.update(reports).set(said).where(eq(reports.id, report.id));
    } else {
      await consumeByNumber(tx, 'reports', reporterId, LIMITS.reportsPerUserPerDay, DAY);
      const photoKeys = await keepEvidencePhotos(tx, reporterId, reported);
      const values = { ...target, ...said, reporterId, caseId: locked.id, evidence, photoKeys };
      report = theRow(await tx.db.insert(reports).values(values).returning(reportColumns));
    }
    await recount(tx, locked.openedAt ? locked : { ...locked, ...target });
    await announce(tx, CHANGES.report({ userId: reporterId }));
    return presentReport(report);
  });

export const takeBackReport = (ctx: Context, reporterId: string, id: string): Promise<void> =>
  transaction(ctx, async tx => {
    const isMine = and(eq(reports.id, id), eq(reports.reporterId, reporterId));
    const { caseId } = found((await tx.db.select({ caseId: reports.caseId }).from(reports).where(isMine))[0]);
    const locked = await lockCase(tx, caseId);
    const deleted = await tx.db
      .delete(reports)
      .where(and(isMine, isNull(reports.outcome)))
      .returning({ id: reports.id });
    if (deleted.length === 0) throw new RequestError('already_decided');
    await recount(tx, locked);
    await announce(tx, CHANGES.report({ userId: reporterId }));
  });

export async function ownReports({ db }: Context, reporterId: string, query: PageQuery): Promise<Page<Report>> {
  const pager = pageByTime('newest', reports.createdAt, reports.id, query);
  const rows = await db
    .select({ ...reportColumns, reversed: decisions.reversed })
    .from(reports)
    .leftJoin(decisions, eq(decisions.id, reports.decisionId))
    .where(and(eq(reports.reporterId, reporterId), pager.after))
    .orderBy(...pager.order)
    .limit(pager.take);
  return pager.page(
    rows,
    row => [row.createdAt, row.id],
    row => presentReport(row, row.reversed ?? false)
  );
}

export async function ownOpenReports({ db }: Context, reporterId: string): Promise<Reply<'GET /me/reports/open'>> {
  return { items: await db.select(reportColumns).from(reports).where(isOpenReportBy(reporterId)) };
}
