import type { Page, PageQuery } from '@marketplace/contract/api/fields';
import type { Parsed, Reply } from '@marketplace/contract/api/index';
import type { Report } from '@marketplace/contract/api/reports';
import { CHANGES } from '@marketplace/contract/changes';
import { LIMITS } from '@marketplace/contract/limits';
import { and, eq, getTableColumns, isNull } from 'drizzle-orm';
import { announce } from '../core/changes';
import { transaction, type Context } from '../core/context';
import { consumeByNumber } from '../core/dailyLimits';
import { found, RequestError } from '../core/errors';
import { pageByTime } from '../core/paging';
import { DAY, consumeRateLimit } from '../core/rateLimits';
import { theRow } from '../db/database';
import { revisions, type ListingRow, type RevisionRow } from '../db/tables/listings';
import { decisions, reports, type ReportRow } from '../db/tables/reports';
import { isRevision } from '../listings/listingRows';
import { isOpenReportBy } from '../listings/visibility';
import { isOpenReportOf, lockCase, lockCaseOf, nextVersionOf, recount, refuseOwnShop } from './caseRows';
import { dealingOf } from './dealings';
import { evidenceOf, keepPhotos, namedListing, namedShop, namedTargetOf, subjectOf } from './evidence';
import { unrestrictedPhotos } from './photoAccess';

const { evidence: _evidence, ...reportColumns } = getTableColumns(reports);

const presentReport = (row: Omit<ReportRow, 'evidence'>, reversed = false): Report => ({
  ...namedTargetOf(row),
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

export const fileReport = (ctx: Context, reporterId: string, sent: Parsed<'POST /reports', 'body'>): Promise<Report> =>
  transaction(ctx, async tx => {
    const subject = await subjectOf(tx, sent);
    refuseOwnShop(subject.shop, reporterId);
    const revision = subject.listing && (await revisionSeen(tx, subject.listing, sent.version));
    const target = subject.listing && revision ? namedListing(subject.listing, revision.content) : namedShop(subject);
    const locked = await lockCaseOf(tx, target, sent.reason);

    const [open] = await tx.db
      .select(reportColumns)
      .from(reports)
      .where(and(isOpenReportOf(locked.id), eq(reports.reporterId, reporterId)));
    const said = {
      reason: sent.reason,
      note: (sent.note === undefined ? open?.note : sent.note) || null,
      caseVersion: nextVersionOf(locked),
      dealing: await dealingOf(tx, reporterId, subject.shop.id, sent.contacted || open?.dealing === 'contacted'),
    };
    if (open && open.reason === said.reason && open.note === said.note && open.dealing === said.dealing) return presentReport(open);

    let report = open && { ...open, ...said };
    if (report) {
      // A changed report must be read again, so endless changes could keep it open for ever.
      await consumeRateLimit(tx, `report-changes:${report.id}`, LIMITS.changesPerReportPerDay, DAY);
      await tx.db.update(reports).set(said).where(eq(reports.id, report.id));
    } else {
      await consumeByNumber(tx, 'reports', reporterId, LIMITS.reportsPerUserPerDay, DAY);
      const evidence = await evidenceOf(tx, subject, revision);
      const photos = evidence.listing?.photos ?? evidence.goods.map(item => item.photo);
      const keys = [subject.owner.avatarKey ?? [], ...photos.map(({ key }) => key)].flat();
      await keepPhotos(tx, keys);
      // Otherwise anyone could reopen photos that were taken down, by reporting them.
      const hasDealt = (await dealingOf(tx, reporterId, subject.shop.id, false)) !== 'none';
      const photoKeys = hasDealt ? keys : await unrestrictedPhotos(tx, keys);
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
  const { id, targetId, shopId, reason, note } = reports;
  return { items: await db.select({ id, targetId, shopId, reason, note }).from(reports).where(isOpenReportBy(reporterId)) };
}
