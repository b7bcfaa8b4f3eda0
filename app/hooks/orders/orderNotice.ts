import type { NoticeEvent, OrderSummary } from '@marketplace/contract/api/notices';
import { languageOf } from '@marketplace/contract/language';
import { priceWithFrancs } from '@marketplace/contract/money';
import { orderNumber } from '@marketplace/contract/orders/orderStates';
import { shorten } from '@marketplace/contract/text';
import { mdiCashMultiple, mdiPackageVariantClosed } from '@mdi/js';
import i18next, { t } from 'i18next';
import type { Destination } from '../useGo';

type OrderEvent = Extract<NoticeEvent, { type: `order.${string}` | 'shop.closed' }>;

const TITLE_SHOWN = 40;
const BAD_NEWS = ['cancelled', 'unconfirmed', 'unpaid', 'notDelivered', 'failed', 'unanswered', 'refund', 'missing', 'shopClosed'];

function newsOf(event: OrderEvent) {
  if (event.type === 'shop.closed') return 'shopClosed';
  if (event.type === 'order.transfer') return event.state;
  if (event.unanswered) return 'unanswered';
  const isCash = event.payStatus === 'cod_due';
  if (event.type === 'order.payment') return event.refundDue ? 'refund' : isCash ? 'cash' : event.payStatus === 'paid' ? 'paid' : 'failed';
  if (event.lapsed) return isCash ? 'unconfirmed' : 'unpaid';
  return event.notDelivered ? 'notDelivered' : event.receiptAssumed ? 'receiptAssumed' : event.status;
}

function summaryText({ title, otherLines, shopName, amountMinor, currency }: OrderSummary, cdfPerUsd?: number): string {
  const items = shorten(title, TITLE_SHOWN) + (otherLines ? ` +${otherLines}` : '');
  return [items, shopName, priceWithFrancs(amountMinor, currency, cdfPerUsd, languageOf(i18next.language))].join(' · ');
}

export function orderNotice(event: OrderEvent, cdfPerUsd?: number) {
  const { type, orderId, summary } = event;
  const news = newsOf(event);
  const sentence = t(`orders.notice.${news}`, { number: orderNumber(orderId), context: summary?.collected && 'collection' });
  return {
    text: summary ? `${sentence}\n${summaryText(summary, cdfPerUsd)}` : sentence,
    detail: type === 'order.status' && event.status === 'cancelled' && event.refundDue ? t('orders.refundDue') : undefined,
    icon: type === 'order.payment' || type === 'order.transfer' ? mdiCashMultiple : mdiPackageVariantClosed,
    tone: BAD_NEWS.includes(news) ? ('warning' as const) : ('info' as const),
    opens: ['Order', { id: orderId }] satisfies Destination,
  };
}
