import type { Order, OrderLine } from '@marketplace/contract/api/orders';
import { findCity } from '@marketplace/contract/cities';
import { isCollected } from '@marketplace/contract/listings/delivery';
import { orderNumber, type OrderSide } from '@marketplace/contract/orders/orderStates';
import { phoneText } from '@marketplace/contract/phone';
import { mdiAccountOutline, mdiFlag, mdiFlagOutline, mdiMapMarkerOutline, mdiPhoneOutline, mdiWalletOutline } from '@mdi/js';
import { Button } from '../../components/ui/Button';
import { Callout } from '../../components/ui/Callout';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { IconButton } from '../../components/ui/IconButton';
import { Column } from '../../components/ui/Layout';
import { ListRow } from '../../components/ui/ListRow';
import { Panel } from '../../components/ui/Panel';
import { QueryView } from '../../components/ui/QueryView';
import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { handoverOf } from '../../domain/orders/handover';
import { lineKey, lineName } from '../../domain/orders/orderWords';
import { useReportTarget } from '../../hooks/moderation/reports/useReportTarget';
import { useCallOtherSide } from '../../hooks/orders/useCallOtherSide';
import { useOrderMoves } from '../../hooks/orders/useOrderMoves';
import { useGo, useScreenParams } from '../../hooks/useGo';
import { useOnline } from '../../hooks/useOnline';
import { useWords } from '../../hooks/useWords';
import { useOrderQuery } from '../../queries/orders';
import { OrderInvoiceButton } from '../business/books/OrderInvoiceButton';
import { BuyerWarning } from '../moderation/reports/BuyerWarning';
import { ReportButton } from '../moderation/reports/ReportButton';
import { SuspensionNotice } from '../moderation/reports/SuspensionNotice';
import { BuyerRefusal } from './BuyerRefusal';
import { Deadline } from './Deadline';
import { LineReview } from './LineReview';
import { LineSummary } from './LineSummary';
import { OrderPills } from './OrderPills';
import { Timeline } from './Timeline';
import { PriceRow, Totals } from './Totals';
import { OrderTransfer } from './transfers/OrderTransfer';

/** Reports the listing as it was when bought, whatever has become of it since. */
function ReportLine({ shopId, line }: { shopId: string; line: OrderLine }) {
  const { t, language } = useWords();
  const { report, isOwn, start } = useReportTarget({
    type: 'listing',
    id: line.listingId,
    version: line.version,
    shopId,
    title: line.title,
  });
  if (isOwn) return null;
  const label = t(report ? 'orders.reported' : 'orders.report', { name: lineName(line, language) });
  return (
    <IconButton icon={report ? mdiFlag : mdiFlagOutline} size={20} colour={report ? 'danger' : 'muted'} label={label} onPress={start} />
  );
}

function Particulars({ order }: { order: Order }) {
  const { t } = useWords();
  const other = useCallOtherSide(order.side === 'buyer' ? order.shopPhone : order.phone);
  return (
    <Panel rows>
      {other && <ListRow icon={mdiPhoneOutline} title={t(`orders.call.${order.side}`)} subtitle={other.number} onPress={other.call} />}
      <ListRow
        icon={mdiAccountOutline}
        title={order.buyerName || t('accounts.formerUser')}
        subtitle={order.side === 'buyer' ? phoneText(order.phone) : null}
      />
      {isCollected(order) ? (
        <ListRow icon={mdiMapMarkerOutline} title={t('listings.delivery.collection')} subtitle={t('orders.collectionHint')} />
      ) : (
        <ListRow icon={mdiMapMarkerOutline} title={order.address} subtitle={findCity(order.city)?.name} />
      )}
      <ListRow
        icon={mdiWalletOutline}
        title={t(`orders.methods.${order.payMethod}`, handoverOf(order))}
        subtitle={order.paymentRef && t('orders.payment.reference', { reference: order.paymentRef })}
      />
    </Panel>
  );
}

function Balance({ order }: { order: Order }) {
  const { t } = useWords();
  return (
    <Column gap="sm">
      <PriceRow label={t('orders.deposit')} minor={order.depositMinor} currency={order.currency} />
      {order.status !== 'cancelled' && <PriceRow label={t('orders.leftToPay')} minor={order.dueMinor} currency={order.currency} strong />}
    </Column>
  );
}

function cancelHintOf({ charging, payStatus, depositMinor }: Order) {
  if (charging) return 'cancelChargingHint';
  return payStatus === 'paid' ? 'cancelPaidHint' : depositMinor ? 'cancelDepositHint' : 'cancelHint';
}

function OrderDetails({ order, title }: { order: Order; title: string }) {
  const { t } = useWords();
  const go = useGo();
  const online = useOnline();
  const { advance, isUnpaid, ...moves } = useOrderMoves(order);
  const { side, currency } = order;
  const transfersTo = (payee: OrderSide) =>
    order.transfers.filter(one => one.payee === payee).map(one => <OrderTransfer key={one.id} order={order} transfer={one} />);
  const payLabel = t(`orders.payment.${order.charging ? 'follow' : order.payStatus === 'failed' ? 'retry' : 'pay'}`);
  const isOnItsWay = side === 'seller' && order.status === 'shipped';
  const cancelLabel = t(isOnItsWay ? 'orders.notDelivered' : 'orders.cancel', handoverOf(order));
  const cancelHint = t(`orders.${cancelHintOf(order)}`);

  const warning = side === 'buyer' && order.warning;
  // After a warning, the way out is the screen's main action.
  const leadsToCancel = warning && moves.canCancel;

  const forward = advance ? (
    <Button
      label={t(`orders.move.${advance}`, handoverOf(order))}
      variant={leadsToCancel ? 'secondary' : 'primary'}
      busy={moves.isMoving}
      disabled={!online}
      onPress={() => moves.move(advance)}
    />
  ) : (
    isUnpaid &&
    side === 'buyer' &&
    !warning && <Button label={payLabel} disabled={!online} onPress={() => go.to('Payment', { id: order.id })} />
  );
  const cancel = moves.canCancel && (
    <Button
      variant={leadsToCancel ? 'danger' : 'dangerPlain'}
      label={cancelLabel}
      disabled={!online}
      onPress={() => moves.setAskingToCancel(true)}
    />
  );

  return (
    <ScreenFrame title={title} footer={leadsToCancel ? cancel : forward}>
      {warning && <BuyerWarning warning={warning} />}
      {order.shopClosed && moves.canCancel && <Callout tone="warning" title={t('orders.shopClosed')} text={t('orders.shopClosedHint')} />}
      {side === 'seller' && order.shopSuspended && <SuspensionNotice />}
      {transfersTo('buyer')}
      {isUnpaid && side === 'seller' && <Callout tone="warning" text={t('orders.unpaidHint')} />}
      {(!order.shopSuspended || order.lapsed) && <Deadline order={order} />}
      <Panel>
        <OrderPills order={order} />
        <Timeline order={order} />
      </Panel>
      <Panel title={order.shopName}>
        {order.lines.map(line => (
          <Column key={lineKey(line)} gap="sm">
            <LineSummary line={line} currency={currency} trailing={<ReportLine shopId={order.shopId} line={line} />} />
            <LineReview order={order} line={line} />
          </Column>
        ))}
        <Totals of={order} />
        {order.depositMinor > 0 && <Balance order={order} />}
      </Panel>
      <Particulars order={order} />
      {transfersTo('seller')}
      <OrderInvoiceButton order={order} />
      {leadsToCancel ? forward : cancel}
      {side === 'seller' && !order.buyerDeleted && <BuyerRefusal id={order.buyerId} name={order.buyerName} />}
      <ReportButton variant="plain" target={{ type: 'shop', id: order.shopId, shopId: order.shopId, title: order.shopName }} />
      <ConfirmSheet
        visible={moves.isAskingToCancel && moves.canCancel}
        title={t('orders.cancelQuestion')}
        message={isOnItsWay ? `${t('orders.notDeliveredHint')} ${cancelHint}` : cancelHint}
        confirmLabel={cancelLabel}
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
  const query = useOrderQuery(id, { persist: true, staleTime: 0 });
  const title = t('orders.number', { number: orderNumber(id) });
  if (query.data) return <OrderDetails order={query.data} title={title} />;
  return (
    <ScreenFrame title={title}>
      <QueryView query={query}>{() => null}</QueryView>
    </ScreenFrame>
  );
}
