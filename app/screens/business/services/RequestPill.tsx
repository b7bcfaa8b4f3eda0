import type { RequestStatus } from '@marketplace/contract/business/serviceRules';
import { StatusPill } from '../../../components/ui/StatusPill';
import { useWords } from '../../../hooks/useWords';
import type { Tone } from '../../../utils/theme';

const LOOKS: Record<RequestStatus, Tone> = { open: 'warning', invoiced: 'info', paid: 'success', closed: 'neutral' };

export function RequestPill({ status }: { status: RequestStatus }) {
  const { t } = useWords();
  return <StatusPill label={t(`business.requests.status.${status}`)} tone={LOOKS[status]} />;
}
