import type { Invoice, LedgerPayment } from '@marketplace/contract/api/business';
import { LEDGER_METHODS } from '@marketplace/contract/business/bookkeeping';
import { priceText } from '@marketplace/contract/money';
import { useState } from 'react';
import { AmountField } from '../../../components/forms/AmountField';
import { DayField } from '../../../components/forms/DayField';
import { TextField } from '../../../components/forms/TextField';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { Callout } from '../../../components/ui/Callout';
import { InFrancs } from '../../../components/ui/InFrancs';
import { Column } from '../../../components/ui/Layout';
import { Sheet } from '../../../components/ui/Sheet';
import { payerOf } from '../../../domain/business/businessWords';
import { usePaymentEntry } from '../../../hooks/business/useEntryForms';
import { useWords } from '../../../hooks/useWords';
import { dateText } from '../../../utils/time';
import { relabelled } from '../../../utils/typedAmount';
import { ChipField } from '../../listings/selling/editor/ChipField';
import { AmountRow, PriceRow } from '../../orders/Totals';
import { CurrencyChoice, EntrySheet } from '../FormParts';
import { VoidSheet } from './Corrections';
import { ExportButton } from './ExportButton';

interface EntryProps {
  invoice?: Invoice;
  onRecorded: (payment: LedgerPayment) => void;
  onClose: () => void;
}

function PaymentEntry({ invoice, onRecorded, onClose }: EntryProps) {
  const { t } = useWords();
  const { form, today } = usePaymentEntry(invoice, onRecorded);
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
      <TextField
        label={t('business.payments.payer')}
        optional
        autoCapitalize="words"
        placeholder={invoice?.customerName}
        value={values.payerName}
        error={errorAt('payerName')}
        onChangeText={payerName => edit({ payerName })}
      />
      <DayField
        label={t('business.date')}
        among="past"
        today={today}
        value={values.day}
        error={errorAt('at')}
        onChange={day => edit({ day })}
      />
      <TextField label={t('business.note')} optional value={values.note} error={errorAt('note')} onChangeText={note => edit({ note })} />
    </EntrySheet>
  );
}

function ReceiptDetails({ payment }: { payment: LedgerPayment }) {
  const { t, language } = useWords();
  const { currency, invoiceNumber, balanceMinor, voidNote } = payment;
  const payer = payerOf(payment);
  return (
    <Column gap="sm">
      {voidNote && <Callout tone="warning" title={t('business.payments.voided')} text={voidNote} />}
      <AppText variant="display">{priceText(payment.amountMinor, currency, language)}</AppText>
      <InFrancs minor={payment.amountMinor} currency={currency} />
      {payment.note && <AppText>{payment.note}</AppText>}
      <AmountRow label={t('business.date')} amount={dateText(payment.at)} />
      <AmountRow label={t('business.payments.method')} amount={t(`business.payments.methods.${payment.method}`)} />
      {payer && <AmountRow label={t('business.payments.receivedFrom')} amount={payer} />}
      {invoiceNumber && <AmountRow label={t('business.invoices.one')} amount={invoiceNumber} />}
      {balanceMinor !== null && !payment.voided && (
        <PriceRow label={t('business.payments.balance')} minor={balanceMinor} currency={currency} />
      )}
    </Column>
  );
}

interface ReceiptProps {
  payment: LedgerPayment;
  mayVoid: boolean;
  show: (next: PaymentShown) => void;
}

function ReceiptSheet({ payment, mayVoid, show }: ReceiptProps) {
  const { t } = useWords();
  const [isVoiding, setVoiding] = useState(false);
  function backToReceipt(current: LedgerPayment) {
    setVoiding(false);
    show(current);
  }
  if (isVoiding) return <VoidSheet payment={payment} onClose={backToReceipt} />;
  const title = t('business.payments.receiptNamed', { number: payment.receiptNo });
  return (
    <Sheet visible title={title} footer={<ExportButton source={payment} variant="primary" />} onClose={() => show(undefined)}>
      <ReceiptDetails payment={payment} />
      {mayVoid && <Button variant="dangerPlain" label={t('business.payments.void')} onPress={() => setVoiding(true)} />}
    </Sheet>
  );
}

/** The form for a new payment, or a payment's receipt. */
export type PaymentShown = 'new' | LedgerPayment | undefined;

/** A payment that has just been recorded opens as its receipt. */
export function PaymentSheets({ shown, show, invoice }: { shown: PaymentShown; show: (next: PaymentShown) => void; invoice?: Invoice }) {
  if (!shown) return null;
  if (shown === 'new') return <PaymentEntry invoice={invoice} onRecorded={show} onClose={() => show(undefined)} />;
  return <ReceiptSheet payment={shown} mayVoid={!shown.voided && invoice?.side !== 'buyer'} show={show} />;
}
