import { useState } from 'react';
import { failureText } from '../../utils/failure';

interface Removal {
  mutate: (input: { params: { id: string } }) => void;
  reset: () => void;
  isPending: boolean;
  error: Error | null;
}

/** Asks before a call that ends one row of a list. `sheet` goes to a `ConfirmSheet`. */
export function useConfirmedRemoval<Row extends { id: string }>(
  useRemoval: (options: { showsOwnError: true; onSuccess: () => void }) => Removal
) {
  const [row, setRow] = useState<Row>();
  const onClose = () => setRow(undefined);
  const write = useRemoval({ showsOwnError: true, onSuccess: onClose });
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
