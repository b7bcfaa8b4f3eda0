/** Gravest first. */
export const REPORT_REASONS = ['scam', 'prohibited', 'wrong_info', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const TARGET_TYPES = ['listing', 'shop', 'phone', 'review', 'service'] as const;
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
export const DECISION_ACTIONS = [
  ...CASE_OUTCOMES,
  'uphold',
  'reverse',
  'approve',
  'standing_approval',
  'verify',
  'unverify',
  'suspend_account',
  'remove_review',
  'remove_service',
  'mark_number',
  'take_back',
  'recategorise',
  'reset_name',
  'reset_avatar',
  'stop_reports',
] as const;
export type DecisionAction = (typeof DECISION_ACTIONS)[number];

export const isApproval = (action: DecisionAction): boolean => ['approve', 'standing_approval'].includes(action);

export const REVERSIBLE_ACTIONS: DecisionAction[] = [
  'remove',
  'suspend',
  'suspend_account',
  'remove_review',
  'remove_service',
  'mark_number',
  'stop_reports',
];
export const isReversible = (action: DecisionAction): boolean => REVERSIBLE_ACTIONS.includes(action);
export const isSanction = (action: DecisionAction): boolean => action === 'needs_fix' || isReversible(action);

/** An approval can be taken back, and so can a correction that a case asked for. */
export const canReverse = ({ action, caseId }: { action: DecisionAction; caseId: string | null }): boolean =>
  isReversible(action) || isApproval(action) || (action === 'needs_fix' && caseId !== null);

/** What a buyer is warned of: the shop is suspended, for a scam or not, or the listing was removed as a scam. */
export const WARNINGS = ['shop_scam', 'shop_suspended', 'listing_scam'] as const;
export type Warning = (typeof WARNINGS)[number];

/** The outcomes open to each kind of target, and the name under which each is logged. */
const ACTIONS = {
  listing: { dismiss: 'dismiss', needs_fix: 'needs_fix', remove: 'remove', suspend: 'suspend' },
  shop: { dismiss: 'dismiss', needs_fix: 'needs_fix', suspend: 'suspend' },
  phone: { dismiss: 'dismiss', suspend: 'mark_number' },
  review: { dismiss: 'dismiss', remove: 'remove_review' },
  service: { dismiss: 'dismiss', remove: 'remove_service', suspend: 'suspend' },
} as const satisfies Record<TargetType, Partial<Record<CaseOutcome, DecisionAction>>>;

export type CaseAction = CaseOutcome | 'mark_number' | 'remove_review' | 'remove_service';

export const outcomesFor = (targetType: TargetType): CaseOutcome[] => CASE_OUTCOMES.filter(outcome => outcome in ACTIONS[targetType]);

export const actionOf = (outcome: CaseOutcome, targetType: TargetType = 'listing'): CaseAction =>
  (ACTIONS[targetType] as Partial<Record<CaseOutcome, CaseAction>>)[outcome] ?? outcome;
