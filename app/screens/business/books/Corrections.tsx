import type { Invoice, LedgerPayment } from '@marketplace/contract/api/business';
import { priceText } from '@marketplace/contract/money';
import { useState } from 'react';
import { TextField } from '../../../components/forms/TextField';
import { Button } from '../../../components/ui/Button';
import { Callout } from '../../../components/ui/Callout';
import { showToast } from '../../../contexts/toasts';
import { joined } from '../../../domain/business/businessWords';
import { useCancelEntry, useVoidEntry } from '../../../hooks/business/useEntryForms';
import { useWords } from '../../../hooks/useWords';
import { EntrySheet } from '../FormParts';

interface Props {
  form: ReturnType<typeof useVoidEntry>;
  title: string;
  hint: string;
  submitLabel: string;
  onClose: () => void;
}

function CorrectionSheet({ form, hint, ...sheet }: Props) {
  const { t } = useWords();
  return (
    <EntrySheet form={form} {...sheet}>
      <Callout tone="warning" text={hint} />
      <TextField
        label={t('business.reason')}
        hint={t('business.reasonHint')}
        value={form.values.note}
        error={form.errorAt('note')}
        onChangeText={note => form.edit({ note })}
      />
    </EntrySheet>
  );
}

/** `onClose` is given the payment as it then stands. */
export function VoidSheet({ payment, onClose }: { payment: LedgerPayment; onClose: (payment: LedgerPayment) => void }) {
  const { t, language } = useWords();
  return (
    <CorrectionSheet
      form={useVoidEntry(payment, onClose)}
      title={joined(payment.receiptNo, priceText(payment.amountMinor, payment.currency, language))}
      hint={t('business.payments.voidHint')}
      submitLabel={t('business.payments.void')}
      onClose={() => onClose(payment)}
    />
  );
}

function CancelSheet({ invoice, onClose }: { invoice: Invoice; onClose: () => void }) {
  const { t, language } = useWords();
  return (
    <CorrectionSheet
      form={useCancelEntry(invoice, onClose)}
      title={joined(invoice.number, priceText(invoice.totalMinor, invoice.currency, language))}
      hint={t('business.invoices.cancelHint')}
      submitLabel={t('business.invoices.cancel')}
      onClose={onClose}
    />
  );
}

export function CancelInvoiceButton({ invoice }: { invoice: Invoice }) {
  const { t } = useWords();
  const [isAsking, setAsking] = useState(false);
  const hasPayments = invoice.payments.some(({ voided }) => !voided);
  const ask = () => (hasPayments ? showToast({ text: t('errors.refusal.invoice_has_payments'), tone: 'danger' }) : setAsking(true));
  return (
    <>
      <Button variant="dangerPlain" label={t('business.invoices.cancel')} onPress={ask} />
      {isAsking && <CancelSheet invoice={invoice} onClose={() => setAsking(false)} />}
    </>
  );
}
