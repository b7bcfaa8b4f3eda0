import { useDesk } from '../../hooks/selling/useDesk';

/** Opening the desk is enough: it sends whatever waits, now or when the network is back. */
export function DraftSender() {
  useDesk();
  return null;
}
