import { REPORT_REASONS, type Dealing, type ReportReason } from '@marketplace/contract/moderation/reporting';

/** Someone who dealt with the seller knows more than a passer-by, but anyone can say that they called. */
const WEIGHTS = { none: 100, claimed: 120, contacted: 300, ordered: 350 };
const ESTABLISHED = 2.5;
const RIVAL = 0.5;
const BEST_RECORD = 2;
/** No number of lesser reports outranks a graver one. */
const REASON_STEP = 100_000_000;

export interface WeighedReport {
  reason: ReportReason;
  dealing: Dealing;
  dealingProven: boolean;
  isNewAccount: boolean;
  sellsSameGoods: boolean;
  upheldReports: number;
  dismissedReports: number;
}

function weightOf({ dealing, dealingProven, sellsSameGoods, upheldReports, dismissedReports }: WeighedReport): number {
  const record = Math.min(BEST_RECORD, (1 + upheldReports) / (1 + dismissedReports));
  return WEIGHTS[dealing === 'contacted' && !dealingProven ? 'claimed' : dealing] * record * (sellsSameGoods ? RIVAL : 1);
}

/** New accounts may all be one person's, so the second counts for a half, the third for a third, and so on. */
function totalWeight(reports: WeighedReport[]): number {
  const weights = (isNew: boolean) => reports.filter(({ isNewAccount }) => isNewAccount === isNew).map(weightOf);
  const ofNew = weights(true)
    .sort((a, b) => b - a)
    .map((weight, place) => weight / (place + 1));
  return [...ofNew, ...weights(false).map(weight => weight * ESTABLISHED)].reduce((sum, weight) => sum + weight, 0);
}

/** A case's place in the queue: by its gravest reason, then by the weight of its reporters. With no report, it keeps `standingReason`. */
export function tally(reports: WeighedReport[], standingReason: ReportReason) {
  const reason = REPORT_REASONS.find(candidate => reports.some(report => report.reason === candidate)) ?? standingReason;
  return {
    reason,
    reporterCount: reports.length,
    dealtCount: reports.filter(({ dealing }) => dealing !== 'none').length,
    provenCount: reports.filter(({ dealingProven }) => dealingProven).length,
    rank: REPORT_REASONS.indexOf(reason) * REASON_STEP - Math.round(totalWeight(reports)),
  };
}
