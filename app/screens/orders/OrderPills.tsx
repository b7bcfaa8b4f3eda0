import type { Order } from '@marketplace/contract/api/orders';
import type { OrderStatus, PayStatus } from '@marketplace/contract/orderStates';
import { Row } from '../../components/Layout';
import { StatusPill } from '../../components/StatusPill';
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

export function OrderPills({ order: { status, payStatus, refundDue } }: { order: Order }) {
  const { t } = useWords();
  return (
    <Row wrap gap="xs">
      <StatusPill label={t(`orders.status.${status}`)} tone={STATUS_TONES[status]} />
      {status !== 'cancelled' && <StatusPill label={t(`orders.payStatus.${payStatus}`)} tone={PAY_TONES[payStatus]} />}
      {refundDue && <StatusPill label={t('orders.refundDue')} tone="warning" />}
    </Row>
  );
}
