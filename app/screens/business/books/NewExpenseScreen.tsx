import { EXPENSE_CATEGORIES } from '@marketplace/contract/bookkeeping';
import { AmountField } from '../../../components/AmountField';
import { DayField } from '../../../components/DayField';
import { DiscardGuard } from '../../../components/DiscardGuard';
import { Panel } from '../../../components/Panel';
import { ScreenFrame } from '../../../components/ScreenFrame';
import { TextField } from '../../../components/TextField';
import { useExpenseForm } from '../../../hooks/business/useEntryForms';
import { useWords } from '../../../hooks/useWords';
import { expenseCategoryText } from '../../../utils/businessWords';
import { relabelled } from '../../../utils/typedAmount';
import { ChipField } from '../../selling/editor/ChipField';
import { CurrencyChoice, SubmitButton } from '../FormParts';
import { forSellers } from '../forSellers';

export const NewExpenseScreen = forSellers(function NewExpense() {
  const { t } = useWords();
  const { form, today } = useExpenseForm();
  const { values, edit, errorAt } = form;
  return (
    <ScreenFrame title={t('business.expenses.add')} footer={<SubmitButton form={form} label={t('common.save')} />}>
      <Panel>
        <AmountField
          label={t('business.amount')}
          currency={values.amount.currency}
          value={values.amount}
          error={errorAt('amountMinor')}
          onChange={amount => edit({ amount })}
        />
        <CurrencyChoice value={values.amount.currency} onChange={currency => edit({ amount: relabelled(values.amount, currency) })} />
        <ChipField
          label={t('business.expenses.category')}
          options={EXPENSE_CATEGORIES.map(value => ({ value, label: expenseCategoryText(value) }))}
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
      </Panel>
      <DiscardGuard active={form.isUnsaved} />
    </ScreenFrame>
  );
});
