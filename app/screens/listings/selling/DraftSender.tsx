import { useDraftSync } from '../../../hooks/listings/selling/useDraftSync';
import { useReturnFromCamera } from '../../../hooks/listings/selling/useReturnFromCamera';

/** Starting the draft sync is enough: it sends whatever waits, now or when the network is back. */
export function DraftSender() {
  useDraftSync();
  useReturnFromCamera();
  return null;
}
