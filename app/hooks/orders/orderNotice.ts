import type { NoticeEvent } from '@marketplace/contract/api/notices';
import { orderNumber } from '@marketplace/contract/orders/orderStates';
import { mdiCashMultiple, mdiPackageVariantClosed } from '@mdi/js';
import { t } from 'i18next';
import type { Destination } from '../useGo';

type OrderEvent = Extract<NoticeEvent, { type: 'order.status' | 'order.payment' }>;

export function orderNotice({ type, orderId, status, payStatus, refundDue, lapsed }: OrderEvent) {
  const ofPayment = refundDue ? 'refund' : payStatus === 'paid' ? 'paid' : 'failed';
  const news = type === 'order.payment' ? ofPayment : status;
  const lapse = payStatus === 'cod_due' ? 'unconfirmed' : 'unpaid';
  return {
    text: t(`orders.notice.${lapsed && news === 'cancelled' ? lapse : news}`, { number: orderNumber(orderId) }),
    detail: news === 'cancelled' && refundDue ? t('orders.refundDue') : undefined,
    icon: type === 'order.payment' ? mdiCashMultiple : mdiPackageVariantClosed,
    tone: ['cancelled', 'failed', 'refund'].includes(news) ? ('warning' as const) : ('info' as const),
    opens: ['Order', { id: orderId }] satisfies Destination,
  };
}
