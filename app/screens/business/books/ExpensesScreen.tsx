import type { Expense } from '@marketplace/contract/api/business';
import { priceText } from '@marketplace/contract/money';
import { mdiCashMinus, mdiPlus, mdiTrashCanOutline } from '@mdi/js';
import { Button } from '../../../components/ui/Button';
import { ConfirmSheet } from '../../../components/ui/ConfirmSheet';
import { IconButton } from '../../../components/ui/IconButton';
import { PagedList } from '../../../components/ui/PagedList';
import { ScreenFrame } from '../../../components/ui/ScreenFrame';
import { expenseCategoryText, joined } from '../../../domain/business/businessWords';
import { useConfirmedRemoval } from '../../../hooks/business/useConfirmedRemoval';
import { useGo } from '../../../hooks/useGo';
import { useWords } from '../../../hooks/useWords';
import { useDeleteExpenseMutation, useExpensesQuery } from '../../../queries/expenses';
import { dateText } from '../../../utils/time';
import { CurrencyTotals } from '../CurrencyTotals';
import { EntryCard } from '../EntryCard';
import { forSellers } from '../forSellers';

export const ExpensesScreen = forSellers(function Expenses() {
  const { t, language } = useWords();
  const go = useGo();
  const pages = useExpensesQuery();
  const removal = useConfirmedRemoval<Expense>(useDeleteExpenseMutation);
  const amountOf = ({ amountMinor, currency }: Expense) => priceText(amountMinor, currency, language);
  const nameOf = (expense: Expense) => joined(expenseCategoryText(expense.category), amountOf(expense));
  const add = <Button icon={mdiPlus} label={t('business.expenses.add')} onPress={() => go.to('NewExpense')} />;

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
      <ConfirmSheet
        {...removal.sheet}
        title={t('business.expenses.delete')}
        message={removal.row && nameOf(removal.row)}
        confirmLabel={t('common.delete')}
      />
    </ScreenFrame>
  );
});
