import { standingApproval } from '@marketplace/contract/api/priceEdits';
import { readCount } from '../../domain/business/businessWords';
import { useStandingApprovalMutation } from '../../queries/priceEdits';
import { useCheckedForm } from '../business/useCheckedForm';

const PROPOSED_PERCENT = 10;

export function useStandingApprovalForm(percent: number | null, onSaved: () => void) {
  const write = useStandingApprovalMutation({ onSuccess: onSaved });
  return useCheckedForm({
    initial: { isOn: percent !== null, bound: String(percent ?? PROPOSED_PERCENT) },
    schema: standingApproval,
    bodyOf: ({ isOn, bound }) => ({ percent: isOn ? (readCount(bound.replace('%', '')) ?? undefined) : null }),
    write,
    send: body => write.mutate({ body }),
  });
}
