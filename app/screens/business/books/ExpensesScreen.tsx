import type { Expense } from '@marketplace/contract/api/business';
import { EXPENSE_CATEGORIES } from '@marketplace/contract/bookkeeping';
import { priceText } from '@marketplace/contract/money';
import { mdiCashMinus, mdiPlus, mdiTrashCanOutline } from '@mdi/js';
import { useState } from 'react';
import { AmountField } from '../../../components/AmountField';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { DayField } from '../../../components/DayField';
import { IconButton } from '../../../components/IconButton';
import { PagedList } from '../../../components/PagedList';
import { ScreenFrame } from '../../../components/ScreenFrame';
import { SelectField } from '../../../components/SelectField';
import { TextField } from '../../../components/TextField';
import { usePages } from '../../../hooks/api/usePages';
import { useConfirmedRemoval } from '../../../hooks/business/useConfirmedRemoval';
import { useExpenseEntry } from '../../../hooks/business/useEntryForms';
import { useWords } from '../../../hooks/useWords';
import { expenseCategoryText, joined } from '../../../utils/businessWords';
import { dateText } from '../../../utils/time';
import { CurrencyTotals } from '../CurrencyTotals';
import { EntryCard } from '../EntryCard';
import { CurrencyChoice, EntrySheet } from '../FormParts';
import { forSellers } from '../forSellers';

function ExpenseEntry({ onClose }: { onClose: () => void }) {
  const { t } = useWords();
  const { form, today } = useExpenseEntry(onClose);
  const { values, edit, errorAt } = form;
  return (
    <EntrySheet form={form} title={t('business.expenses.add')} onClose={onClose}>
      <AmountField
        label={t('business.amount')}
        currency={values.currency}
        value={values.amountMinor}
        error={errorAt('amountMinor')}
        onChange={amountMinor => edit({ amountMinor })}
      />
      <CurrencyChoice value={values.currency} onChange={currency => edit({ currency })} />
      <SelectField
        label={t('business.expenses.category')}
        options={EXPENSE_CATEGORIES.map(value => ({ value: value as string, label: expenseCategoryText(value) }))}
        value={values.category}
        error={errorAt('category')}
        onChange={category => edit({ category })}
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

export const ExpensesScreen = forSellers(function Expenses() {
  const { t, language } = useWords();
  const [isAdding, setAdding] = useState(false);
  const pages = usePages('GET /expenses', { persist: true, staleTime: 0 });
  const removal = useConfirmedRemoval<Expense>('DELETE /expenses/:id', ['/expenses', '/me/business']);
  const amountOf = ({ amountMinor, currency }: Expense) => priceText(amountMinor, currency, language);
  const nameOf = (expense: Expense) => joined(expenseCategoryText(expense.category), amountOf(expense));
  const add = <Button icon={mdiPlus} label={t('business.expenses.add')} onPress={() => setAdding(true)} />;

  return (
    <ScreenFrame title={t('business.expenses.title')} scrolls={false} footer={add}>
      <PagedList
        pages={pages}
        header={
          pages.firstPage?.items.length ? (
            <CurrencyTotals title={t('business.expenses.total')} totals={pages.firstPage.totals} />
          ) : undefined
        }
        empty={{ icon: mdiCashMinus, title: t('business.expenses.none'), hint: t('business.expenses.noneHint') }}
        renderItem={expense => (
          <EntryCard
            title={expenseCategoryText(expense.category)}
            amount={amountOf(expense)}
            caption={joined(dateText(expense.at), expense.note)}
            action={
              <IconButton
                icon={mdiTrashCanOutline}
                colour="muted"
                label={t('common.removeNamed', { name: nameOf(expense) })}
                onPress={() => removal.ask(expense)}
              />
            }
          />
        )}
      />
      {isAdding && <ExpenseEntry onClose={() => setAdding(false)} />}
      <ConfirmSheet
        {...removal.sheet}
        title={t('business.expenses.delete')}
        message={removal.row && nameOf(removal.row)}
        confirmLabel={t('common.delete')}
      />
    </ScreenFrame>
  );
});
