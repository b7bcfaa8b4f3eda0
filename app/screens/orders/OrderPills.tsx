import type { Order } from '@marketplace/contract/api/orders';
import type { OrderStatus, PayStatus } from '@marketplace/contract/orders/orderStates';
import { Row } from '../../components/ui/Layout';
import { StatusPill } from '../../components/ui/StatusPill';
import { handoverOf } from '../../domain/orders/handover';
import { usePriceWithFrancs } from '../../hooks/usePriceWithFrancs';
import { useWords } from '../../hooks/useWords';
import type { Tone } from '../../utils/theme';

const STATUS_TONES: Record<OrderStatus, Tone> = {
  placed: 'info',
  confirmed: 'info',
  shipped: 'info',
  delivered: 'success',
  received: 'success',
  cancelled: 'neutral',
};
const PAY_TONES: Record<PayStatus, Tone> = {
  pending: 'warning',
  paid: 'success',
  failed: 'danger',
  cod_due: 'neutral',
  cod_collected: 'success',
};

function PayPill({ order: { payStatus, unanswered, depositMinor, dueMinor, currency } }: { order: Order }) {
  const { t } = useWords();
  const price = usePriceWithFrancs();
  if (unanswered) return <StatusPill label={t('orders.payment.unanswered')} tone="warning" />;
  if (depositMinor && dueMinor)
    return <StatusPill label={t('orders.cashLeft', { amount: price(dueMinor, currency) })} tone={PAY_TONES.cod_due} />;
  const standing = depositMinor ? 'paid' : payStatus;
  return <StatusPill label={t(`orders.payStatus.${standing}`)} tone={PAY_TONES[standing]} />;
}

export function OrderPills({ order }: { order: Order }) {
  const { t } = useWords();
  const { status, refundDue } = order;
  return (
    <Row wrap gap="xs">
      <StatusPill label={t(`orders.status.${status}`, handoverOf(order))} tone={STATUS_TONES[status]} />
      {status !== 'cancelled' && <PayPill order={order} />}
      {refundDue && <StatusPill label={t('orders.refundDue')} tone="warning" />}
      {order.warning && <StatusPill label={t(`reports.action.${order.shopSuspended ? 'suspend' : 'remove'}`)} tone="danger" />}
    </Row>
  );
}
