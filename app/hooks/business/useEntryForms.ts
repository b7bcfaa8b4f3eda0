import { correctionFields, expenseFields, paymentFields, type Invoice, type LedgerPayment } from '@marketplace/contract/api/business';
import type { LedgerMethod } from '@marketplace/contract/business/bookkeeping';
import { useRecordExpenseMutation } from '../../queries/expenses';
import { useCancelInvoiceMutation } from '../../queries/invoices';
import { useRecordPaymentMutation, useVoidPaymentMutation } from '../../queries/payments';
import { dayOf, timeOnDay, type Day } from '../../utils/days';
import { minorOf, NO_AMOUNT, typedAmount, type TypedAmount } from '../../utils/typedAmount';
import { useGo } from '../useGo';
import { useNow } from '../useNow';
import { useWords } from '../useWords';
import { useCheckedForm } from './useCheckedForm';
import { useOnceSaved } from './useOnceSaved';

const NOON = 12 * 60;

/** An earlier day is sent as its noon, which falls on the same date in both of the country's time zones. */
const instantOn = (day: Day, today: Day) => (day === today ? undefined : new Date(timeOnDay(day, NOON)).toISOString());

const amountFields = (amount: TypedAmount) => ({ amountMinor: minorOf(amount), currency: amount.currency });

export function usePaymentEntry(invoice: Invoice | undefined, onRecorded: (payment: LedgerPayment) => void) {
  const { language } = useWords();
  const today = dayOf(useNow());
  const write = useRecordPaymentMutation({
    showsOwnError: true,
    onSuccess: payment => onRecorded(payment),
  });
  const owed = invoice && typedAmount(invoice.unreceiptedMinor, invoice.currency, language);
  const form = useCheckedForm({
    initial: { amount: owed ?? NO_AMOUNT, note: '', payerName: '', day: today, method: 'cash' as LedgerMethod },
    schema: paymentFields,
    bodyOf: ({ amount, day, ...values }) => ({ ...values, ...amountFields(amount), at: instantOn(day, today), invoiceId: invoice?.id }),
    write,
    send: body => write.mutate({ body }),
  });
  return { form, today };
}

const CORRECTION = { initial: { note: '' }, schema: correctionFields, bodyOf: (values: { note: string }) => values };

export function useVoidEntry({ id }: LedgerPayment, onVoided: (payment: LedgerPayment) => void) {
  const write = useVoidPaymentMutation({ showsOwnError: true, onSuccess: payment => onVoided(payment) });
  return useCheckedForm({ ...CORRECTION, write, send: body => write.mutate({ params: { id }, body }) });
}

export function useCancelEntry({ id }: Invoice, onSuccess: () => void) {
  const write = useCancelInvoiceMutation({ showsOwnError: true, onSuccess });
  return useCheckedForm({ ...CORRECTION, write, send: body => write.mutate({ params: { id }, body }) });
}

export function useExpenseForm() {
  const go = useGo();
  const today = dayOf(useNow());
  const write = useRecordExpenseMutation({ showsOwnError: true });
  useOnceSaved(write, go.back);
  const form = useCheckedForm({
    initial: { amount: NO_AMOUNT, note: '', category: '', day: today },
    schema: expenseFields,
    bodyOf: ({ amount, day, ...values }) => ({ ...values, ...amountFields(amount), at: instantOn(day, today) }),
    write,
    send: body => write.mutate({ body }),
  });
  return { form, today };
}
