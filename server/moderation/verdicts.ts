import type { Parsed } from '@marketplace/contract/api/index';
import type { CaseFile } from '@marketplace/contract/api/moderationFields';
import { CHANGES } from '@marketplace/contract/changes';
import type { ListingState } from '@marketplace/contract/listings/listingStates';
import { actionOf, isSanction, outcomesFor, type CaseOutcome, type DecisionAction } from '@marketplace/contract/moderation/reporting';
import type { SQL } from 'drizzle-orm';
import { announce } from '../core/changes';
import { transaction, type Context } from '../core/context';
import { RequestError, refuseProblems, refuseStale } from '../core/errors';
import { reports, type CaseRow, type DecisionRow, type ReportRow } from '../db/tables/reports';
import type { ShopRow } from '../db/tables/shops';
import { changeListing, lockListing, stateAfter } from '../listings/listingRows';
import { notify } from '../notices/notify';
import { recountRatingsWith } from '../orders/ratings';
import { warnBuyers } from './buyerWarnings';
import { endTurn, isSeenReportOf, lockCase, tallyOf } from './caseRows';
import { caseFileOf } from './cases';
import { namedShop, namedTargetOf } from './evidence';
import { groundsOf, logDecision, standingDecision } from './log';
import { markNumbers } from './markedNumbers';
import { removeListing, setServiceOffered, suspendShop, suspendSuccessor } from './sanctions';
import { tellSeller } from './sellerDecisions';
import { findTarget } from './targets';

interface Effect {
  action: DecisionAction;
  /** The listing's states and version, when the decision changed it. */
  formerState?: ListingState;
  state?: ListingState;
  version?: number | null;
}

/** A sanction already in force is upheld, not given again, so each has one entry to answer and to reverse. */
async function carryOut(
  ctx: Context,
  row: CaseRow,
  shop: ShopRow | undefined,
  outcome: CaseOutcome,
  { reason, message }: Pick<DecisionRow, 'reason' | 'message'>
): Promise<Effect> {
  const action = actionOf(outcome, row.targetType);
  if (action === 'dismiss') return { action: row.answered ? 'uphold' : action };
  if (shop && action === 'suspend') return { action: (await suspendShop(ctx, shop.id, reason)) ? action : 'uphold' };
  // Asking again, after an answer and with no new report, would give the seller a second answer.
  const correction = row.reporterCount === 0 ? 'uphold' : 'needs_fix';
  if (row.targetType === 'shop') return { action: correction };
  if (row.targetType !== 'listing') {
    if (await standingDecision(ctx, action, row.targetId)) return { action: 'uphold' };
    // A review or a number needs nothing more: the decision itself hides or marks it.
    return shop && (await setServiceOffered(ctx, shop, row.targetId, false)) ? { action, formerState: 'live' } : { action };
  }

  const locked = await lockListing(ctx, row.targetId);
  const { state: formerState, submittedVersion: version } = locked.listing;
  if (action === 'remove') {
    if (formerState === 'removed') return { action: 'uphold' };
    await removeListing(ctx, locked, row.id, message);
    return { action, formerState, state: 'removed', version };
  }
  const state = formerState === 'needs_fix' ? formerState : stateAfter(locked.listing, 'needs_fix');
  await changeListing(ctx, locked, { state, modNote: message });
  return { action: correction, formerState, state, version };
}

export async function settleReports(ctx: Context, which: SQL | undefined, outcome: CaseOutcome, decisionId: string): Promise<ReportRow[]> {
  const settled = await ctx.db.update(reports).set({ outcome, decisionId }).where(which).returning();
  for (const { id: reportId, reporterId, title, targetType } of settled) {
    const isNamedOtherwise = actionOf(outcome, targetType) !== outcome;
    await notify(ctx, reporterId, { type: 'report.decided', reportId, title, outcome, ...(isNamedOtherwise && { targetType }) });
    await announce(ctx, CHANGES.report({ userId: reporterId }));
  }
  return settled;
}

/**
 * Marks the reported number, or those that the reporters saw on what is removed, and of the numbers paid those that the moderator
 * `chose`. The marks hang on the sanction in force, so that its reversal clears them.
 */
async function markScamNumbers(ctx: Context, sanction: DecisionRow, settled: ReportRow[], chosen: string[]): Promise<void> {
  const shown = settled.flatMap(({ evidence: { shop } }) => [shop?.callPhone, shop?.whatsappPhone]);
  await markNumbers(ctx, sanction.id, 'scam', [...(sanction.targetType === 'phone' ? [sanction.targetId] : shown), ...chosen]);
}

type Verdict = Parsed<'POST /moderation/cases/:id/decision', 'body'>;

export const decideCase = (ctx: Context, moderatorId: string, caseId: string, verdict: Verdict): Promise<CaseFile> =>
  transaction(ctx, async tx => {
    const { outcome, version, leaveNewer, markNumbers: chosen = [] } = verdict;
    const row = await lockCase(tx, caseId);
    const { subject, ownerId, partyIds } = await findTarget(tx, row);
    const shop = subject?.shop;
    if ([...partyIds, ...row.partyIds].includes(moderatorId)) throw new RequestError('own_shop');
    if (!row.openedAt) throw new RequestError('already_decided');
    const onlyReportsChanged = version >= row.turnVersion && version < row.version;
    if (!(leaveNewer && onlyReportsChanged)) refuseStale(version, row.version);
    if (!outcomesFor(row.targetType).includes(outcome)) refuseProblems({ outcome: 'unknown_value' });

    const meant = actionOf(outcome, row.targetType);
    const isSeen = isSeenReportOf(caseId, version);
    const grounds = await groundsOf(verdict, outcome, shop);
    const reason = meant === 'mark_number' ? 'scam' : (grounds.reason ?? (await tallyOf(tx, row, isSeen)).reason);
    const { state, ...effect } = await carryOut(tx, row, shop, outcome, { ...grounds, reason });
    // News of a dismissed report would change nothing for the seller, and set them guessing at who sent it.
    const sellerTold = isSanction(effect.action) || row.answered;
    const target = subject && meant === 'suspend' ? namedShop(subject) : namedTargetOf(row);
    const decision = await logDecision(tx, {
      ...{ ...target, ...grounds, ...effect, moderatorId, caseId, sellerTold },
      reason: outcome === 'dismiss' && sellerTold ? null : reason,
      personId: shop ? null : ownerId,
    });
    if (sellerTold && ownerId) await tellSeller(tx, { ownerId }, decision, state);
    if (shop) await warnBuyers(tx, shop, decision);
    if (meant === 'remove_review') await recountRatingsWith(tx, row.targetId);
    if (shop && meant === 'suspend') await suspendSuccessor(tx, decision, shop.id);

    const settled = await settleReports(tx, isSeen, outcome, decision.id);
    const isScam = reason === 'scam' && (outcome === 'remove' || outcome === 'suspend');
    if (chosen.some(phone => !isScam || !settled.some(({ paidPhone }) => paidPhone === phone)))
      refuseProblems({ markNumbers: 'unknown_value' });
    const sanction = isScam && (await standingDecision(tx, meant, target.targetId));
    if (sanction) await markScamNumbers(tx, sanction, settled, chosen);
    await endTurn(tx, { ...row, answered: false, openedAt: null });
    return caseFileOf(tx, moderatorId, caseId);
  });
