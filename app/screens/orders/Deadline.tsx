import type { Order } from '@marketplace/contract/api/orders';
import { LIMITS } from '@marketplace/contract/limits';
import { wasNotDelivered } from '@marketplace/contract/orders/orderStates';
import { Callout } from '../../components/ui/Callout';
import { handoverOf } from '../../domain/orders/handover';
import { useWords } from '../../hooks/useWords';
import { dateTimeText } from '../../utils/time';

/** By when the order must be confirmed, paid or received, or why it ended otherwise. */
export function Deadline({ order }: { order: Order }) {
  const { t } = useWords();
  const { lapsesAt, lapsed, payMethod, side } = order;
  if (wasNotDelivered(order)) return <Callout tone="warning" text={t('orders.wasNotDelivered', handoverOf(order))} />;
  if (order.receiptAssumed) return <Callout tone="neutral" text={t('orders.receiptAssumed')} />;
  if (order.status === 'delivered')
    return <Callout tone="neutral" text={t('orders.receiptDeadline', { days: LIMITS.payoutAfterDeliveryDays, ...handoverOf(order) })} />;
  const awaited = payMethod === 'cod' ? 'confirmation' : 'payment';
  if (lapsed) return <Callout tone="warning" text={t(`orders.lapsed.${awaited}`)} />;
  return lapsesAt && <Callout tone="neutral" text={t(`orders.deadline.${awaited}.${side}`, { time: dateTimeText(lapsesAt) })} />;
}
