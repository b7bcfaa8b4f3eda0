import type { Order } from '@marketplace/contract/api/orders';
import { Callout } from '../../components/ui/Callout';
import { useWords } from '../../hooks/useWords';
import { dateTimeText } from '../../utils/time';

/** By when the order must be confirmed or paid, or that it was not. */
export function Deadline({ order: { lapsesAt, lapsed, payMethod, side } }: { order: Order }) {
  const { t } = useWords();
  const awaited = payMethod === 'cod' ? 'confirmation' : 'payment';
  if (lapsed) return <Callout tone="warning" text={t(`orders.lapsed.${awaited}`)} />;
  return lapsesAt && <Callout tone="neutral" text={t(`orders.deadline.${awaited}.${side}`, { time: dateTimeText(lapsesAt) })} />;
}
