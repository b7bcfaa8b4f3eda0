import { EXPENSE_CATEGORIES } from '@marketplace/contract/business/bookkeeping';
import { AmountField } from '../../../components/forms/AmountField';
import { DayField } from '../../../components/forms/DayField';
import { DiscardGuard } from '../../../components/forms/DiscardGuard';
import { TextField } from '../../../components/forms/TextField';
import { Panel } from '../../../components/ui/Panel';
import { ScreenFrame } from '../../../components/ui/ScreenFrame';
import { expenseCategoryText } from '../../../domain/business/businessWords';
import { useExpenseForm } from '../../../hooks/business/useEntryForms';
import { useWords } from '../../../hooks/useWords';
import { relabelled } from '../../../utils/typedAmount';
import { ChipField } from '../../listings/selling/editor/ChipField';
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
