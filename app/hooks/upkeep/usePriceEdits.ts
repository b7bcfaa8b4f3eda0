import type { PriceEdit } from '@marketplace/contract/api/priceEdits';
import { LIMITS } from '@marketplace/contract/limits';
import { useState } from 'react';
import { useApprovePricesMutation, usePriceEditsQuery } from '../../queries/priceEdits';
import { showOutcome } from './showOutcome';

/** A tick is for what the moderator saw: a newer price, or a new flag, clears it. */
const keyOf = ({ id, version, flagged }: PriceEdit) => [id, version, flagged].join();

export function usePriceEdits() {
  const pages = usePriceEditsQuery();
  const [keys, setKeys] = useState<string[]>([]);
  const isTicked = (edit: PriceEdit) => keys.includes(keyOf(edit));
  const ticked = pages.items.filter(isTicked);
  const tick = (edits: PriceEdit[]) => setKeys(edits.slice(0, LIMITS.listingsChangedAtOnce).map(keyOf));
  const approving = useApprovePricesMutation({
    onSuccess(outcome) {
      showOutcome('repriced', outcome);
      tick([]);
    },
  });

  return {
    pages,
    count: ticked.length,
    isTicked,
    toggle: (edit: PriceEdit) => tick(isTicked(edit) ? ticked.filter(({ id }) => id !== edit.id) : [...ticked, edit]),
    tickUnflagged: () => tick(pages.items.filter(edit => isTicked(edit) || (edit.screened && !edit.flagged))),
    isApproving: approving.isPending,
    approve: () => approving.mutate({ body: { items: ticked.map(({ id, version }) => ({ id, version })) } }),
  };
}
