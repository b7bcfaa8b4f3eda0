import { useDraftSync } from '../../../hooks/listings/selling/useDraftSync';

/** Starting the draft sync is enough: it sends whatever waits, now or when the network is back. */
export function DraftSender() {
  useDraftSync();
  return null;
}
