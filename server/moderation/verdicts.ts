import type { Parsed } from '@marketplace/contract/api/index';
import type { CaseFile } from '@marketplace/contract/api/moderation';
import { CHANGES } from '@marketplace/contract/changes';
import type { ListingState } from '@marketplace/contract/listings/listingStates';
import { isSanction, outcomesFor, type CaseOutcome, type DecisionAction } from '@marketplace/contract/moderation/reporting';
import type { SQL } from 'drizzle-orm';
import { announce } from '../core/changes';
import { transaction, type Context } from '../core/context';
import { RequestError, refuseProblems, refuseStale } from '../core/errors';
import { reports, type CaseRow, type DecisionRow } from '../db/tables/reports';
import { changeListing, lockListing, stateAfter } from '../listings/listingRows';
import { notify } from '../notices/notify';
import { warnBuyers } from './buyerWarnings';
import { endTurn, isSeenReportOf, lockCase, refuseOwnShop, tallyOf } from './caseRows';
import { caseFileOf } from './cases';
import { namedShop, namedTargetOf, subjectOf } from './evidence';
import { logDecision, notesOf } from './log';
import { removeListing, suspendAlongWith, suspendShop } from './sanctions';
import { tellSeller } from './sellerDecisions';

interface Effect {
  action: DecisionAction;
  /** The listing's states, when the decision changed it. */
  formerState?: ListingState;
  state?: ListingState;
}

/** A sanction already in force is upheld, not given again, so each has one entry to answer and to reverse. */
async function carryOut(
  ctx: Context,
  row: CaseRow,
  outcome: CaseOutcome,
  { reason, message }: Pick<DecisionRow, 'reason' | 'message'>
): Promise<Effect> {
  if (outcome === 'dismiss') return { action: row.answered ? 'uphold' : 'dismiss' };
  if (outcome === 'suspend') return { action: (await suspendShop(ctx, row.shopId, reason)) ? 'suspend' : 'uphold' };
  // Asking again, after an answer and with no new report, would give the seller a second answer.
  const correction = row.reporterCount === 0 ? 'uphold' : 'needs_fix';
  if (row.targetType === 'shop') return { action: correction };

  const locked = await lockListing(ctx, row.targetId);
  const formerState = locked.listing.state;
  if (outcome === 'remove') {
    if (formerState === 'removed') return { action: 'uphold' };
    await removeListing(ctx, locked, row.id, message);
    return { action: 'remove', formerState, state: 'removed' };
  }
  const state = formerState === 'needs_fix' ? formerState : stateAfter(locked.listing, 'needs_fix');
  await changeListing(ctx, locked, { state, modNote: message });
  return { action: correction, state };
}

async function settleReports(ctx: Context, which: SQL | undefined, outcome: CaseOutcome, decisionId: string): Promise<void> {
  const settled = await ctx.db
    .update(reports)
    .set({ outcome, decisionId })
    .where(which)
    .returning({ reportId: reports.id, reporterId: reports.reporterId, title: reports.title });
  for (const { reporterId, ...report } of settled) {
    await notify(ctx, reporterId, { type: 'report.decided', ...report, outcome });
    await announce(ctx, CHANGES.report({ userId: reporterId }));
  }
}

type Verdict = Parsed<'POST /moderation/cases/:id/decision', 'body'>;

export const decideCase = (ctx: Context, moderatorId: string, caseId: string, verdict: Verdict): Promise<CaseFile> =>
  transaction(ctx, async tx => {
    const { outcome, version, leaveNewer } = verdict;
    const notes = notesOf(verdict, outcome);
    const row = await lockCase(tx, caseId);
    const subject = await subjectOf(tx, row);
    refuseOwnShop(subject.shop, moderatorId);
    if (!row.openedAt) throw new RequestError('already_decided');
    const onlyReportsChanged = version >= row.turnVersion && version < row.version;
    if (!(leaveNewer && onlyReportsChanged)) refuseStale(version, row.version);
    if (!outcomesFor(row.targetType).includes(outcome)) refuseProblems({ outcome: 'unknown_value' });

    const isSeen = isSeenReportOf(caseId, version);
    const seen = await tallyOf(tx, row, isSeen);
    const { action, formerState, state } = await carryOut(tx, row, outcome, { ...notes, reason: seen.reason });
    // News of a dismissed report would change nothing for the seller, and set them guessing at who sent it.
    const sellerTold = isSanction(action) || row.answered;
    const target = outcome === 'suspend' ? namedShop(subject) : namedTargetOf(row);
    const reason = outcome === 'dismiss' && sellerTold ? null : seen.reason;
    const decision = await logDecision(tx, { ...target, ...notes, moderatorId, caseId, action, reason, formerState, sellerTold });
    if (sellerTold) await tellSeller(tx, subject.shop, decision, state);
    await warnBuyers(tx, subject.shop, decision);
    if (outcome === 'suspend') {
      // Read again now that the shop is locked, since its owner may have just opened another.
      const { successorId } = (await subjectOf(tx, row)).shop;
      if (successorId) await suspendAlongWith(tx, decision, successorId);
    }
    await settleReports(tx, isSeen, outcome, decision.id);
    await endTurn(tx, { ...row, answered: false, openedAt: null });
    return caseFileOf(tx, moderatorId, caseId);
  });
