import { REPORT_REASONS, type Dealing, type ReportReason } from '@marketplace/contract/moderation/reporting';

/** Someone who dealt with the seller knows more than a passer-by, and is harder to fake. */
const WEIGHTS: Record<Dealing, number> = { none: 2, contacted: 3, ordered: 4 };
/** No number of lesser reports outranks a graver one. */
const REASON_STEP = 100_000_000;

export interface ReportGroup {
  reason: ReportReason;
  dealing: Dealing;
  count: number;
}

const total = (groups: ReportGroup[], weigh: (group: ReportGroup) => number) =>
  groups.reduce((sum, group) => sum + group.count * weigh(group), 0);

/** A case's place in the queue: by its gravest reason, then by the weight of its reporters. With no report, it keeps `standingReason`. */
export function tally(groups: ReportGroup[], standingReason: ReportReason) {
  const reason = REPORT_REASONS.find(candidate => groups.some(group => group.reason === candidate)) ?? standingReason;
  return {
    reason,
    reporterCount: total(groups, () => 1),
    dealtCount: total(groups, ({ dealing }) => Number(dealing !== 'none')),
    rank: REPORT_REASONS.indexOf(reason) * REASON_STEP - total(groups, ({ dealing }) => WEIGHTS[dealing]),
  };
}
