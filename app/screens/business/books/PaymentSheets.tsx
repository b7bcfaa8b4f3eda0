import type { Invoice, LedgerPayment } from '@marketplace/contract/api/business';
import { LEDGER_METHODS } from '@marketplace/contract/business/bookkeeping';
import { priceText } from '@marketplace/contract/money';
import { AmountField } from '../../../components/forms/AmountField';
import { TextField } from '../../../components/forms/TextField';
import { AppText } from '../../../components/ui/AppText';
import { Callout } from '../../../components/ui/Callout';
import { Column } from '../../../components/ui/Layout';
import { Sheet } from '../../../components/ui/Sheet';
import { usePaymentEntry } from '../../../hooks/business/useEntryForms';
import { useWords } from '../../../hooks/useWords';
import { dateTimeText } from '../../../utils/time';
import { relabelled } from '../../../utils/typedAmount';
import { ChipField } from '../../listings/selling/editor/ChipField';
import { AmountRow } from '../../orders/Totals';
import { CurrencyChoice, EntrySheet } from '../FormParts';
import { ExportButton } from './ExportButton';

interface EntryProps {
  invoice?: Invoice;
  onRecorded: (payment: LedgerPayment) => void;
  onClose: () => void;
}

function PaymentEntry({ invoice, onRecorded, onClose }: EntryProps) {
  const { t } = useWords();
  const form = usePaymentEntry(invoice, onRecorded);
  const { values, edit, errorAt } = form;
  return (
    <EntrySheet form={form} title={t('business.payments.record')} onClose={onClose}>
      {!invoice && <Callout text={t('business.payments.aloneHint')} />}
      {invoice?.status === 'paid' && <Callout text={t('business.invoices.paidByOrder')} />}
      <AmountField
        label={t('business.amount')}
        currency={values.amount.currency}
        keepsCurrency={Boolean(invoice)}
        value={values.amount}
        error={errorAt('amountMinor')}
        onChange={amount => edit({ amount })}
      />
      {!invoice && (
        <CurrencyChoice value={values.amount.currency} onChange={currency => edit({ amount: relabelled(values.amount, currency) })} />
      )}
      <ChipField
        label={t('business.payments.method')}
        options={LEDGER_METHODS.map(value => ({ value, label: t(`business.payments.methods.${value}`) }))}
        value={values.method}
        onChange={method => edit({ method })}
      />
      <TextField label={t('business.note')} optional value={values.note} error={errorAt('note')} onChangeText={note => edit({ note })} />
    </EntrySheet>
  );
}

function ReceiptDetails({ payment }: { payment: LedgerPayment }) {
  const { t, language } = useWords();
  const { currency, customerName, invoiceNumber, balanceMinor } = payment;
  return (
    <Column gap="sm">
      <AppText variant="display">{priceText(payment.amountMinor, currency, language)}</AppText>
      {payment.note && <AppText>{payment.note}</AppText>}
      <AmountRow label={t('business.date')} amount={dateTimeText(payment.at)} />
      <AmountRow label={t('business.payments.method')} amount={t(`business.payments.methods.${payment.method}`)} />
      {customerName && <AmountRow label={t('business.payments.receivedFrom')} amount={customerName} />}
      {invoiceNumber && <AmountRow label={t('business.invoices.one')} amount={invoiceNumber} />}
      {balanceMinor !== null && <AmountRow label={t('business.payments.balance')} amount={priceText(balanceMinor, currency, language)} />}
    </Column>
  );
}

/** The form for a new payment, or a payment's receipt. */
export type PaymentShown = 'new' | LedgerPayment | undefined;

/** A payment that has just been recorded opens as its receipt. */
export function PaymentSheets({ shown, show, invoice }: { shown: PaymentShown; show: (next: PaymentShown) => void; invoice?: Invoice }) {
  const { t } = useWords();
  const close = () => show(undefined);
  if (!shown) return null;
  if (shown === 'new') return <PaymentEntry invoice={invoice} onRecorded={show} onClose={close} />;
  const title = t('business.payments.receiptNamed', { number: shown.receiptNo });
  return (
    <Sheet visible title={title} footer={<ExportButton source={shown} variant="primary" />} onClose={close}>
      <ReceiptDetails payment={shown} />
    </Sheet>
  );
}
