import type { Order } from '@marketplace/contract/api/orders';
import { findCity } from '@marketplace/contract/cities';
import { priceText } from '@marketplace/contract/money';
import { orderNumber } from '@marketplace/contract/orderStates';
import { phoneText } from '@marketplace/contract/phone';
import { mdiAccountOutline, mdiMapMarkerOutline, mdiPhoneOutline, mdiWalletOutline } from '@mdi/js';
import { Linking } from 'react-native';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Panel } from '../../components/Panel';
import { QueryView } from '../../components/QueryView';
import { ScreenFrame } from '../../components/ScreenFrame';
import { useReply } from '../../hooks/api/useReply';
import { useOrderMoves } from '../../hooks/orders/useOrderMoves';
import { useGo, useScreenParams } from '../../hooks/useGo';
import { useOnline } from '../../hooks/useOnline';
import { useWords } from '../../hooks/useWords';
import { lineKey } from '../../utils/orderWords';
import { LineReview } from './LineReview';
import { LineSummary } from './LineSummary';
import { OrderPills } from './OrderPills';
import { Timeline } from './Timeline';
import { Totals } from './Totals';

function Particulars({ order }: { order: Order }) {
  const { t } = useWords();
  const otherPhone = order.side === 'buyer' ? order.shopPhone : order.phone;
  return (
    <Panel rows>
      {otherPhone && (
        <ListRow
          icon={mdiPhoneOutline}
          title={t(`orders.call.${order.side}`)}
          subtitle={phoneText(otherPhone)}
          onPress={() => Linking.openURL(`tel:${otherPhone}`)}
        />
      )}
      <ListRow icon={mdiAccountOutline} title={order.buyerName} subtitle={order.side === 'buyer' ? phoneText(order.phone) : null} />
      <ListRow icon={mdiMapMarkerOutline} title={order.address} subtitle={findCity(order.city)?.name} />
      <ListRow
        icon={mdiWalletOutline}
        title={t(`orders.methods.${order.payMethod}`)}
        subtitle={order.paymentRef && t('orders.payment.reference', { reference: order.paymentRef })}
      />
    </Panel>
  );
}

function OrderDetails({ order, title }: { order: Order; title: string }) {
  const { t, language } = useWords();
  const go = useGo();
  const online = useOnline();
  const { advance, isUnpaid, ...moves } = useOrderMoves(order);
  const { side, currency } = order;
  const refund = { name: side === 'buyer' ? order.shopName : order.buyerName, amount: priceText(order.refundDueMinor, currency, language) };
  const payLabel = t(`orders.payment.${order.charging ? 'follow' : order.payStatus === 'failed' ? 'retry' : 'pay'}`);

  const footer = advance ? (
    <Button label={t(`orders.move.${advance}`)} busy={moves.isMoving} disabled={!online} onPress={() => moves.move(advance)} />
  ) : (
    isUnpaid && side === 'buyer' && <Button label={payLabel} disabled={!online} onPress={() => go.to('Payment', { id: order.id })} />
  );

  return (
    <ScreenFrame title={title} footer={footer}>
      {order.refundDue && <Callout tone="warning" title={t('orders.refundDue')} text={t(`orders.refundHint.${side}`, refund)} />}
      {isUnpaid && side === 'seller' && <Callout tone="warning" text={t('orders.unpaidHint')} />}
      <Panel>
        <OrderPills order={order} />
        <Timeline order={order} />
      </Panel>
      <Panel title={order.shopName}>
        {order.lines.map(line => (
          <Column key={lineKey(line)} gap="sm">
            <LineSummary line={line} currency={currency} />
            <LineReview order={order} line={line} />
          </Column>
        ))}
        <Totals of={order} />
      </Panel>
      <Particulars order={order} />
      {moves.canCancel && (
        <Button variant="dangerPlain" label={t('orders.cancel')} disabled={!online} onPress={() => moves.setAskingToCancel(true)} />
      )}
      <ConfirmSheet
        visible={moves.isAskingToCancel && moves.canCancel}
        title={t('orders.cancelQuestion')}
        message={t(order.payStatus === 'paid' ? 'orders.cancelPaidHint' : 'orders.cancelHint')}
        confirmLabel={t('orders.cancel')}
        cancelLabel={t('orders.keep')}
        danger
        busy={moves.isMoving}
        onConfirm={() => moves.move('cancelled')}
        onClose={() => moves.setAskingToCancel(false)}
      />
    </ScreenFrame>
  );
}

export function OrderScreen() {
  const { t } = useWords();
  const [{ id }] = useScreenParams('Order');
  const query = useReply('GET /orders/:id', { params: { id }, persist: true, staleTime: 0 });
  const title = t('orders.number', { number: orderNumber(id) });
  if (query.data) return <OrderDetails order={query.data} title={title} />;
  return (
    <ScreenFrame title={title}>
      <QueryView query={query}>{() => null}</QueryView>
    </ScreenFrame>
  );
}
