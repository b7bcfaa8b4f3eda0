import { useHasStoredDrafts } from '../../../hooks/listings/selling/useHasStoredDrafts';
import { deferredPart } from '../../deferred';

const DraftSender = deferredPart(() => import('./DraftSender'), 'DraftSender');

/** Sends the drafts left from an earlier run, without waiting for the Sell tab to be opened. */
export function WaitingDrafts() {
  return useHasStoredDrafts() ? <DraftSender /> : null;
}
