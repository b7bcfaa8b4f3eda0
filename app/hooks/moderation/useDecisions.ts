import type { AccountRecord, CaseFile, LoggedDecision, Notes, PendingListing, ShopRecord } from '@marketplace/contract/api/moderation';
import { outcomesFor, type CaseOutcome, type DecisionAction } from '@marketplace/contract/moderation/reporting';
import { t } from 'i18next';
import { useState } from 'react';
import { showToast } from '../../contexts/toasts';
import {
  useBadgeMutation,
  useDecideCaseMutation,
  useDecideListingMutation,
  useReverseDecisionMutation,
  useSuspendAccountMutation,
} from '../../queries/moderation';

export type Written = Pick<Notes, 'message' | 'privateNote'>;

export interface Choice {
  action: DecisionAction;
  /** Where it differs from the action's usual one. A dismissal after the seller's answer settles that too, so they hear of it. */
  effect?: 'dismissAnswered' | 'reverseAccount';
  decide: (written: Written) => void;
}

export interface Deciding {
  choices: Choice[];
  /** The message goes to someone who may have no shop. */
  isAboutAccount?: boolean;
  write: { isPending: boolean; error: unknown; reset: () => void };
  /** Present when the item has changed since the moderator opened it. Call it once they have read the change. */
  acknowledgeChange?: () => void;
  /** Present when only a case's reports are new. They do not block a decision, and stay open unless this is called. */
  acknowledgeReports?: () => void;
}

/** The version that the moderator has read, which their decision names. A live update does not advance it. */
function useSeenVersion(version: number) {
  const [seen, setSeen] = useState(version);
  return { seen, acknowledgeChange: seen === version ? undefined : () => setSeen(version) };
}

function confirm(action: DecisionAction, title: string, onDecided?: () => void) {
  showToast({ text: t('reports.decisionNotice', { action: t(`reports.action.${action}`), title }), tone: 'success' });
  onDecided?.();
}

export function useListingDecision({ id, title, version }: PendingListing, onDecided: () => void): Deciding {
  const { seen, acknowledgeChange } = useSeenVersion(version);
  const write = useDecideListingMutation({ onSuccess: (_, { body }) => confirm(body.decision, title, onDecided) });
  const choices = (['needs_fix', 'approve'] as const).map(decision => ({
    action: decision,
    decide: (written: Written) => write.mutate({ params: { id }, body: { decision, version: seen, ...written } }),
  }));
  return { choices, write, acknowledgeChange };
}

/** A sanction already in force cannot be given twice: choosing its outcome upholds it. */
function actionFor(outcome: CaseOutcome, file: CaseFile): DecisionAction | undefined {
  const isRemoved = file.listingState === 'removed';
  const isAnswerAlone = file.answered && file.reporterCount === 0;
  const isInForce = { dismiss: isAnswerAlone, needs_fix: false, remove: isRemoved, suspend: file.shop.suspended }[outcome];
  if (outcome === 'needs_fix' && (isRemoved || isAnswerAlone)) return undefined;
  return isInForce ? 'uphold' : outcome;
}

export function useCaseDecision(file: CaseFile, onDecided: () => void): Deciding {
  const { seen, acknowledgeChange } = useSeenVersion(file.version);
  const write = useDecideCaseMutation({
    onSuccess: ({ decisions: [latest] }) => latest && confirm(latest.action, latest.title, onDecided),
  });
  const choices = new Map<DecisionAction, Choice>();
  for (const outcome of outcomesFor(file.targetType)) {
    const action = actionFor(outcome, file);
    if (action)
      choices.set(action, {
        action,
        effect: action === 'dismiss' && file.answered ? 'dismissAnswered' : undefined,
        decide: written => write.mutate({ params: { id: file.id }, body: { outcome, version: seen, ...written, leaveNewer: true } }),
      });
  }
  const news = seen < file.turnVersion ? { acknowledgeChange } : { acknowledgeReports: acknowledgeChange };
  return { choices: [...choices.values()], write, ...news };
}

export function useReversal({ id, title, targetType }: LoggedDecision): Deciding {
  const write = useReverseDecisionMutation({ onSuccess: () => confirm('reverse', title) });
  const isAboutAccount = targetType === 'account';
  const decide = (body: Written) => write.mutate({ params: { id }, body });
  return { choices: [{ action: 'reverse', effect: isAboutAccount ? 'reverseAccount' : undefined, decide }], write, isAboutAccount };
}

export function useAccountDecision({ id, role, suspended, answered }: AccountRecord): Deciding {
  const write = useSuspendAccountMutation({ onSuccess: ({ decisions: [latest] }) => latest && confirm(latest.action, latest.title) });
  const decide = (body: Written) => write.mutate({ params: { id }, body });
  const mayDecide = suspended ? answered : role !== 'moderator';
  return { choices: mayDecide ? [{ action: suspended ? 'uphold' : 'suspend_account', decide }] : [], write, isAboutAccount: true };
}

export function useBadgeDecision({ id, name, verified }: ShopRecord): Deciding {
  const write = useBadgeMutation({ onSuccess: shop => confirm(shop.verified ? 'verify' : 'unverify', name) });
  const decide = (written: Written) => write.mutate({ params: { id }, body: { verified: !verified, name, ...written } });
  return { choices: [{ action: verified ? 'unverify' : 'verify', decide }], write };
}
