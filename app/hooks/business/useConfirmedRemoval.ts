import { useState } from 'react';
import { useApiMutation } from '../../queries/useApiMutation';
import { failureText } from '../../utils/failure';

/** Asks before a call that ends one row of a list. `sheet` goes to a `ConfirmSheet`. */
export function useConfirmedRemoval<Row extends { id: string }>(
  call: 'DELETE /expenses/:id' | 'DELETE /promotions/:id' | 'POST /service-requests/:id/close',
  refreshes: string[]
) {
  const [row, setRow] = useState<Row>();
  const onClose = () => setRow(undefined);
  const write = useApiMutation(call, { refreshes, showsOwnError: true, onSuccess: onClose });
  return {
    row,
    ask(about: Row) {
      write.reset();
      setRow(about);
    },
    sheet: {
      visible: row !== undefined,
      danger: true,
      busy: write.isPending,
      error: write.error ? failureText(write.error) : undefined,
      onConfirm: () => row && write.mutate({ params: { id: row.id } }),
      onClose,
    },
  };
}
