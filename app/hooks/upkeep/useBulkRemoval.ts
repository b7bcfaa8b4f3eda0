import { useState } from 'react';
import { useDeleteSeveralMutation, useMarkSeveralSoldMutation } from '../../queries/upkeep';
import { findDraft } from '../../services/listings/draftSync';
import { log } from '../../utils/log';
import { useDraftSync } from '../listings/selling/useDraftSync';
import { showOutcome } from './showOutcome';

type Removal = 'sold' | 'deleted';

/** Marks the ticked listings as sold or deletes them, after a question. */
export function useBulkRemoval(ids: string[], onDone: () => void) {
  const draftSync = useDraftSync();
  const [asked, setAsked] = useState<Removal>();
  const selling = useMarkSeveralSoldMutation({
    onSuccess(outcome) {
      showOutcome('sold', outcome);
      onDone();
    },
  });
  const deleting = useDeleteSeveralMutation({
    onSuccess({ done, skipped }) {
      // Only what is already gone is skipped, as after a lost reply.
      const gone = [...done, ...skipped];
      // A copy left on this device would be sent again, as a new draft.
      for (const { id } of gone) if (findDraft(draftSync.store.getState().drafts, id)) draftSync.remove(id).catch(log.warn);
      showOutcome('deleted', { done: gone, skipped: [] });
      onDone();
    },
  });
  const change = asked === 'sold' ? selling : deleting;

  function ask(removal: Removal | undefined) {
    change.reset();
    setAsked(removal);
  }
  return { asked, ask, change, confirm: () => change.mutate({ body: { ids } }) };
}
