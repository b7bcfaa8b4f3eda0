import type {
  AccountRecord,
  CaseFile,
  Grounds,
  LoggedDecision,
  PendingListing,
  ShopRecord,
} from '@marketplace/contract/api/moderationFields';
import type { Shop } from '@marketplace/contract/api/shops';
import type { CategoryId } from '@marketplace/contract/catalogue/table';
import {
  actionOf,
  isApproval,
  outcomesFor,
  type CaseOutcome,
  type DecisionAction,
  type ReportReason,
} from '@marketplace/contract/moderation/reporting';
import { t } from 'i18next';
import { useState } from 'react';
import { showToast } from '../../contexts/toasts';
import {
  useBadgeMutation,
  useDecideCaseMutation,
  useDecideListingMutation,
  useDismissReporterMutation,
  useResetShopMutation,
  useReverseDecisionMutation,
  useStopReportingMutation,
  useSuspendAccountMutation,
  useSuspendShopMutation,
} from '../../queries/moderation';

export type Written = Pick<Grounds, 'message' | 'privateNote' | 'readyNote'> & { markNumbers?: string[] };

export type ChoiceName = Exclude<DecisionAction, 'standing_approval' | 'recategorise'> | 'reject' | 'accept' | 'dismiss_all';

export interface Choice {
  action: ChoiceName;
  /** Where it differs from the action's usual one. A dismissal after the seller's answer settles that too, so they hear of it. */
  effect?: 'dismissAnswered' | 'reverseAccount';
  /** For a sanction that upholds reports: the reason that they give, and the numbers that they say were paid. */
  upholds?: { reason: ReportReason; paidPhones: string[] };
  /** For the suspension of an account, which takes its shop with it. */
  suspendsShop?: boolean;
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

/** One bar for choices that go to different calls. */
function together(main: Deciding, ...others: Deciding[]): Deciding {
  const writes = [main, ...others].map(({ write }) => write);
  return {
    ...main,
    choices: [...others, main].flatMap(({ choices }) => choices),
    write: {
      isPending: writes.some(({ isPending }) => isPending),
      error: writes.find(({ error }) => error)?.error,
      reset: () => writes.forEach(write => write.reset()),
    },
  };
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

function useShopSuspension({ id, name, suspended }: Shop, onDecided?: () => void): Deciding {
  const write = useSuspendShopMutation({ onSuccess: () => confirm('suspend', name, onDecided) });
  return { choices: suspended ? [] : [{ action: 'suspend', decide: body => write.mutate({ params: { id }, body }) }], write };
}

/** An approval moves the listing to `category`. */
export function useListingDecision({ id, title, version, shop }: PendingListing, onDecided: () => void, category?: CategoryId): Deciding {
  const { seen, acknowledgeChange } = useSeenVersion(version);
  const write = useDecideListingMutation({
    onSuccess: (_, { body: { decision } }) => confirm(decision === 'reject' ? 'remove' : decision, title, onDecided),
  });
  const choices = (['reject', 'needs_fix', 'approve'] as const).map(decision => ({
    action: decision,
    decide: (written: Written) => write.mutate({ params: { id }, body: { decision, version: seen, category, ...written } }),
  }));
  return together({ choices, write, acknowledgeChange }, useShopSuspension(shop, onDecided));
}

/** Accepting an answer reverses the decision that it answers. */
function useAcceptance({ answered, decisions }: CaseFile | AccountRecord, onDecided?: () => void): Deciding {
  const write = useReverseDecisionMutation({ onSuccess: ({ action, title }) => confirm(action, title, onDecided) });
  const id = answered && decisions.find(({ answer, reversed }) => answer && !reversed)?.id;
  return { choices: id ? [{ action: 'accept', decide: body => write.mutate({ params: { id }, body }) }] : [], write };
}

/** A sanction already in force cannot be given twice: choosing its outcome upholds it. */
function choiceFor(outcome: CaseOutcome, file: CaseFile): ChoiceName | undefined {
  const action = actionOf(outcome, file.targetType);
  const isAnswerAlone = file.answered && file.reporterCount === 0;
  if (action === 'needs_fix') return file.listingState === 'removed' || isAnswerAlone ? undefined : action;
  if (action === 'dismiss') return isAnswerAlone ? 'uphold' : action;
  const isInForce =
    action === 'suspend' ? file.shop?.suspended : file.decisions.some(earlier => earlier.action === action && !earlier.reversed);
  return isInForce ? 'uphold' : action;
}

export function useCaseDecision(file: CaseFile, onDecided: () => void): Deciding {
  const { seen, acknowledgeChange } = useSeenVersion(file.version);
  const write = useDecideCaseMutation({
    onSuccess: ({ decisions: [latest] }) => latest && confirm(latest.action, latest.title, onDecided),
  });
  const paidPhones = [...new Set(file.reports.flatMap(({ status, paidPhone }) => (status === 'open' && paidPhone) || []))];
  const choices = new Map<ChoiceName, Choice>();
  for (const outcome of outcomesFor(file.targetType)) {
    const action = choiceFor(outcome, file);
    if (action)
      choices.set(action, {
        action,
        effect: action === 'dismiss' && file.answered ? 'dismissAnswered' : undefined,
        upholds: outcome === 'remove' || outcome === 'suspend' ? { reason: file.reason, paidPhones } : undefined,
        decide: written => write.mutate({ params: { id: file.id }, body: { outcome, version: seen, ...written, leaveNewer: true } }),
      });
  }
  const news = seen < file.turnVersion ? { acknowledgeChange } : { acknowledgeReports: acknowledgeChange };
  return together({ choices: [...choices.values()], write, isAboutAccount: !file.shop, ...news }, useAcceptance(file, onDecided));
}

export function useReversal({ id, action, shopId }: LoggedDecision): Deciding {
  const write = useReverseDecisionMutation({ onSuccess: reversal => confirm(reversal.action, reversal.title) });
  const choice: Choice = {
    action: isApproval(action) ? 'take_back' : 'reverse',
    effect: action === 'suspend_account' ? 'reverseAccount' : undefined,
    decide: body => write.mutate({ params: { id }, body }),
  };
  return { choices: [choice], write, isAboutAccount: !shopId };
}

const confirmLatest = ({ decisions: [latest] }: AccountRecord) => latest && confirm(latest.action, latest.title);

export function useAccountDecision(record: AccountRecord): Deciding {
  const { id, role, shopId, suspended, answered, openReports, reportingStopped } = record;
  const offer = (isOffered: boolean, action: ChoiceName, write: ReturnType<typeof useStopReportingMutation>): Deciding => ({
    choices: isOffered
      ? [{ action, suspendsShop: action === 'suspend_account' && Boolean(shopId), decide: body => write.mutate({ params: { id }, body }) }]
      : [],
    isAboutAccount: true,
    write,
  });
  const mayRestrict = role !== 'moderator' && !suspended;
  const dismissal = useDismissReporterMutation({ onSuccess: () => showToast({ text: t('moderation.allDismissed'), tone: 'success' }) });
  return together(
    offer(mayRestrict || answered, suspended ? 'uphold' : 'suspend_account', useSuspendAccountMutation({ onSuccess: confirmLatest })),
    useAcceptance(record),
    offer(openReports > 0, 'dismiss_all', dismissal),
    offer(mayRestrict && !reportingStopped, 'stop_reports', useStopReportingMutation({ onSuccess: confirmLatest }))
  );
}

export function useShopDecision(record: ShopRecord): Deciding {
  const { id, name, verified } = record;
  const write = useBadgeMutation({ onSuccess: shop => confirm(shop.verified ? 'verify' : 'unverify', name) });
  const decide = (written: Written) => write.mutate({ params: { id }, body: { verified: !verified, name, ...written } });
  const choices: Choice[] = verified || !record.suspended ? [{ action: verified ? 'unverify' : 'verify', decide }] : [];
  return together({ choices, write }, useShopSuspension(record));
}

export function useShopReset({ id, name, avatarUrl }: ShopRecord): Deciding {
  const write = useResetShopMutation({ onSuccess: (_, { body }) => confirm(`reset_${body.part}`, name) });
  const parts = avatarUrl ? (['name', 'avatar'] as const) : (['name'] as const);
  return {
    choices: parts.map(part => ({
      action: `reset_${part}`,
      decide: written => write.mutate({ params: { id }, body: { part, ...written } }),
    })),
    write,
  };
}
