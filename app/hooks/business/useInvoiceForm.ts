import { invoiceFields, type Invoice } from '@marketplace/contract/api/business';
import type { Order } from '@marketplace/contract/api/orders';
import type { ServiceRequest } from '@marketplace/contract/api/services';
import { invoiceTotal } from '@marketplace/contract/business/bookkeeping';
import type { Language } from '@marketplace/contract/language';
import type { Currency } from '@marketplace/contract/money';
import { t } from 'i18next';
import { joined, readCount } from '../../domain/business/businessWords';
import { lineName } from '../../domain/orders/orderWords';
import { useIssueInvoiceMutation } from '../../queries/invoices';
import { minorIn, NO_AMOUNT, typedAmount } from '../../utils/typedAmount';
import { useGo } from '../useGo';
import { useWords } from '../useWords';
import { keyed, rowEditor, useCheckedForm } from './useCheckedForm';
import { useOnceSaved } from './useOnceSaved';

const BLANK_LINE = { label: '', qty: '1', price: NO_AMOUNT };

export interface InvoiceStart {
  customerName: string;
  currency: Currency;
  lines: { label: string; qty: string; unitMinor: number | null }[];
  requestId?: string;
  orderId?: string;
}

export const BLANK_INVOICE: InvoiceStart = { customerName: '', currency: 'CDF', lines: [{ label: '', qty: '1', unitMinor: null }] };

export const startFromRequest = ({ id, buyerName, currency, title, packageName, priceMinor }: ServiceRequest): InvoiceStart => ({
  requestId: id,
  customerName: buyerName,
  currency,
  lines: [{ label: joined(title, packageName), qty: '1', unitMinor: priceMinor }],
});

export const startFromOrder = ({ id, buyerName, currency, lines, deliveryFeeMinor }: Order, language: Language): InvoiceStart => ({
  orderId: id,
  customerName: buyerName,
  currency,
  lines: [
    ...lines.map(line => ({ label: lineName(line, language), qty: String(line.qty), unitMinor: line.priceMinor })),
    ...(deliveryFeeMinor ? [{ label: t('orders.delivery'), qty: '1', unitMinor: deliveryFeeMinor }] : []),
  ],
});

export const startFromInvoice = ({ customerName, currency, lines, requestId, orderId }: Invoice): InvoiceStart => ({
  requestId: requestId ?? undefined,
  orderId: orderId ?? undefined,
  customerName,
  currency,
  lines: lines.map(line => ({ ...line, qty: String(line.qty) })),
});

const readLines = (lines: (typeof BLANK_LINE)[], currency: Currency) =>
  lines.map(({ label, qty, price }) => ({ label, qty: readCount(qty), unitMinor: minorIn(price, currency) }));

export function useInvoiceForm(start: InvoiceStart) {
  const { language } = useWords();
  const go = useGo();
  const write = useIssueInvoiceMutation({ showsOwnError: true });
  const form = useCheckedForm({
    initial: {
      ...start,
      lines: keyed(start.lines.map(({ unitMinor, ...line }) => ({ ...line, price: typedAmount(unitMinor, start.currency, language) }))),
    },
    schema: invoiceFields,
    bodyOf: values => ({ ...values, lines: readLines(values.lines, values.currency) }),
    write,
    send: body => write.mutate({ body }),
  });
  useOnceSaved(write, ({ id }) => go.replace('Invoice', { id }));

  const { lines, currency } = form.values;
  return {
    form,
    lineRows: rowEditor(lines, BLANK_LINE, changed => form.edit({ lines: changed })),
    totalMinor: invoiceTotal(readLines(lines, currency).map(line => ({ qty: line.qty || 0, unitMinor: line.unitMinor ?? 0 }))),
  };
}
