import type { Invoice } from '@marketplace/contract/api/business';
import { priceText } from '@marketplace/contract/money';
import { useState } from 'react';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { Callout } from '../../../components/ui/Callout';
import { Column, Divider, Row } from '../../../components/ui/Layout';
import { ListRow } from '../../../components/ui/ListRow';
import { Panel } from '../../../components/ui/Panel';
import { ScreenFrame } from '../../../components/ui/ScreenFrame';
import { joined } from '../../../domain/business/businessWords';
import { useGo, useScreenParams } from '../../../hooks/useGo';
import { usePriceWithFrancs } from '../../../hooks/usePriceWithFrancs';
import { useWords } from '../../../hooks/useWords';
import { useInvoiceQuery } from '../../../queries/invoices';
import { dateText } from '../../../utils/time';
import { ShopWarning } from '../../moderation/reports/BuyerWarning';
import { PriceRow } from '../../orders/Totals';
import { Loaded } from '../FormParts';
import { CancelInvoiceButton } from './Corrections';
import { ExportButton } from './ExportButton';
import { InvoicePill, VoidPill } from './InvoicePill';
import { PaymentSheets, type PaymentShown } from './PaymentSheets';

function InvoiceDetails({ invoice }: { invoice: Invoice }) {
  const { t, language } = useWords();
  const go = useGo();
  const [shown, show] = useState<PaymentShown>();
  const price = usePriceWithFrancs();
  // For a single unit, the franc figure is already under the line's total.
  const unitPrice = (qty: number, minor: number) =>
    qty === 1 ? priceText(minor, invoice.currency, language) : price(minor, invoice.currency);
  const isSeller = invoice.side === 'seller';
  const canRecord = isSeller && invoice.unreceiptedMinor > 0;
  const canReplace = isSeller && invoice.replaceable;

  const footer = (
    <>
      <ExportButton source={invoice} variant={canRecord || canReplace ? 'secondary' : 'primary'} />
      {canRecord && <Button label={t(`business.payments.${invoice.dueMinor ? 'record' : 'issueReceipt'}`)} onPress={() => show('new')} />}
      {canReplace && <Button label={t('business.invoices.another')} onPress={() => go.replace('NewInvoice', { replaces: invoice.id })} />}
    </>
  );

  return (
    <ScreenFrame title={`${t('business.invoices.one')} ${invoice.number}`} footer={footer}>
      {invoice.side === 'buyer' && <ShopWarning shopId={invoice.shopId} />}
      {invoice.cancelNote && <Callout tone="warning" title={t('business.reason')} text={invoice.cancelNote} />}
      <Panel gap="sm">
        <Row justify="space-between" wrap>
          <InvoicePill invoice={invoice} />
          <AppText variant="small" colour="muted">
            {dateText(invoice.createdAt)}
          </AppText>
        </Row>
        <AppText variant="title" level={2}>
          {invoice.side === 'seller' ? invoice.customerName : invoice.issuer.name}
        </AppText>
        <Divider />
        {invoice.lines.map(({ label, qty, unitMinor }, index) => (
          <Column key={index} gap="none">
            <AppText>{label}</AppText>
            <PriceRow label={`${qty} × ${unitPrice(qty, unitMinor)}`} minor={qty * unitMinor} currency={invoice.currency} />
          </Column>
        ))}
        <Divider />
        <PriceRow label={t('business.invoices.total')} minor={invoice.totalMinor} currency={invoice.currency} />
        <PriceRow label={t('business.invoices.paid')} minor={invoice.paidMinor} currency={invoice.currency} />
        <PriceRow label={t('business.invoices.due')} minor={invoice.dueMinor} currency={invoice.currency} strong />
      </Panel>
      {invoice.payments.length > 0 && (
        <Panel rows title={t('business.payments.receipts')}>
          {invoice.payments.map(payment => (
            <ListRow
              key={payment.id}
              title={price(payment.amountMinor, invoice.currency)}
              subtitle={joined(payment.receiptNo, t(`business.payments.methods.${payment.method}`), dateText(payment.at))}
              trailing={payment.voided ? <VoidPill /> : undefined}
              onPress={() => show(payment)}
            />
          ))}
        </Panel>
      )}
      {isSeller && !invoice.cancelled && <CancelInvoiceButton invoice={invoice} />}
      <PaymentSheets shown={shown} show={show} invoice={invoice} />
    </ScreenFrame>
  );
}

export function InvoiceScreen() {
  const { t } = useWords();
  const [{ id }] = useScreenParams('Invoice');
  const query = useInvoiceQuery(id);
  return (
    <Loaded query={query} title={t('business.invoices.one')}>
      {invoice => <InvoiceDetails invoice={invoice} />}
    </Loaded>
  );
}
