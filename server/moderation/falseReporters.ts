import type { AccountRecord, Notes } from '@marketplace/contract/api/moderationFields';
import { and, eq } from 'drizzle-orm';
import { transaction, type Context } from '../core/context';
import { RequestError } from '../core/errors';
import { cases, reports } from '../db/tables/reports';
import { isOpenReportBy } from '../listings/visibility';
import { accountRecordOf } from './accountRecords';
import { lockAccount, logAndTell } from './accountSuspensions';
import { isOthersCase, lockCase, recount } from './caseRows';
import { namedTargetOf } from './evidence';
import { logDecision, notesOf } from './log';
import { isMarked, markNumbers } from './markedNumbers';
import { settleReports } from './verdicts';

/** Other people's reports in the same cases stay open, and so do those against the moderator. */
export const dismissReportsOf = (outside: Context, moderatorId: string, id: string, notes: Notes): Promise<AccountRecord> =>
  transaction(outside, async ctx => {
    const open = await ctx.db
      .select({ caseId: cases.id, reason: reports.reason })
      .from(reports)
      .innerJoin(cases, eq(cases.id, reports.caseId))
      .where(and(isOpenReportBy(id), isOthersCase(moderatorId)))
      .orderBy(cases.id);
    for (const { caseId, reason } of open) {
      const row = await lockCase(ctx, caseId);
      const isTheirs = and(isOpenReportBy(id), eq(reports.caseId, caseId));
      // A colleague may have decided it while this waited for the lock.
      if (!(await ctx.db.$count(reports, isTheirs))) continue;
      const decision = await logDecision(ctx, {
        ...namedTargetOf(row),
        ...notesOf(notes, 'dismiss'),
        moderatorId,
        caseId,
        reason,
        action: 'dismiss',
      });
      await settleReports(ctx, isTheirs, 'dismiss', decision.id);
      await recount(ctx, row);
    }
    return accountRecordOf(ctx, id);
  });

/** It marks the number, so that it holds against a new account. */
export const stopReporting = (outside: Context, moderatorId: string, id: string, notes: Notes): Promise<AccountRecord> =>
  transaction(outside, async ctx => {
    const user = await lockAccount(ctx, id);
    if (user.role === 'moderator') throw new RequestError('forbidden');
    if (!(await isMarked(ctx, user.phone, 'no_reports'))) {
      const decision = await logAndTell(ctx, user, {
        ...notesOf(notes, 'stop_reports'),
        moderatorId,
        personId: id,
        action: 'stop_reports',
      });
      await markNumbers(ctx, decision.id, 'no_reports', [user.phone]);
    }
    return accountRecordOf(ctx, id);
  });
