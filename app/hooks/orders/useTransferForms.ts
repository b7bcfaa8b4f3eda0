import { transferMove } from '@marketplace/contract/api/orders';
import { transferRecord, type Transfer } from '@marketplace/contract/api/transfers';
import { useMoveTransferMutation, useRecordTransferMutation } from '../../queries/transfers';
import { useCheckedForm } from '../business/useCheckedForm';

/** A seller's record of a refund that they have sent. */
export function useRefundForm({ id, orderId, reference }: Transfer, onSuccess: () => void) {
  const write = useMoveTransferMutation({ showsOwnError: true, onSuccess });
  return useCheckedForm({
    initial: { reference: reference ?? '' },
    schema: transferMove,
    bodyOf: values => ({ ...values, state: 'sent' }),
    write,
    send: body => write.mutate({ params: { id: orderId, transferId: id }, body }),
  });
}

/** A moderator's record of what the site has sent. */
export function useTransferForm({ id, payee, reference }: Transfer, onSuccess: () => void) {
  const write = useRecordTransferMutation({ showsOwnError: true, onSuccess });
  return useCheckedForm({
    initial: { reference: reference ?? '' },
    schema: transferRecord,
    bodyOf: values => ({ ...values, payee }),
    write,
    send: body => write.mutate({ params: { id }, body }),
  });
}
