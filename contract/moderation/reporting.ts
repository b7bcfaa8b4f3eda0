/** Gravest first. */
export const REPORT_REASONS = ['scam', 'prohibited', 'wrong_info', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const TARGET_TYPES = ['listing', 'shop'] as const;
export type TargetType = (typeof TARGET_TYPES)[number];

/** An account is never reported, but can be suspended. */
export const DECISION_TARGET_TYPES = [...TARGET_TYPES, 'account'] as const;
export type DecisionTargetType = (typeof DECISION_TARGET_TYPES)[number];

/** How far a reporter had gone with the seller. */
export const DEALINGS = ['none', 'contacted', 'ordered'] as const;
export type Dealing = (typeof DEALINGS)[number];

export const CASE_OUTCOMES = ['dismiss', 'needs_fix', 'remove', 'suspend'] as const;
export type CaseOutcome = (typeof CASE_OUTCOMES)[number];

/** What the log records. `uphold` closes a case and leaves an earlier decision standing. */
export const DECISION_ACTIONS = [...CASE_OUTCOMES, 'uphold', 'reverse', 'approve', 'verify', 'unverify', 'suspend_account'] as const;
export type DecisionAction = (typeof DECISION_ACTIONS)[number];

export const REVERSIBLE_ACTIONS: DecisionAction[] = ['remove', 'suspend', 'suspend_account'];
export const isReversible = (action: DecisionAction): boolean => REVERSIBLE_ACTIONS.includes(action);
export const isSanction = (action: DecisionAction): boolean => action === 'needs_fix' || isReversible(action);

/** What a buyer is warned of: the shop is suspended, for a scam or not, or the listing was removed as a scam. */
export const WARNINGS = ['shop_scam', 'shop_suspended', 'listing_scam'] as const;
export type Warning = (typeof WARNINGS)[number];

export const outcomesFor = (targetType: TargetType): CaseOutcome[] =>
  CASE_OUTCOMES.filter(outcome => targetType === 'listing' || outcome !== 'remove');
