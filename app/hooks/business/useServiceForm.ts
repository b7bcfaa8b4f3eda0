import { serviceFields, type Service } from '@marketplace/contract/api/services';
import type { PricingMode } from '@marketplace/contract/business/serviceRules';
import type { Currency } from '@marketplace/contract/money';
import { useState } from 'react';
import { showToast } from '../../contexts/toasts';
import { useCreateServiceMutation, useDeleteServiceMutation, useReplaceServiceMutation } from '../../queries/services';
import { minorIn, NO_AMOUNT, typedAmount } from '../../utils/typedAmount';
import { useGo } from '../useGo';
import { useWords } from '../useWords';
import { keyed, rowEditor, useCheckedForm } from './useCheckedForm';
import { useOnceSaved } from './useOnceSaved';

const BLANK_PACKAGE = { name: '', price: NO_AMOUNT };
const BLANK = {
  title: '',
  description: '',
  pricingMode: 'fixed' as PricingMode,
  currency: 'CDF' as Currency,
};
const OPTIONS = { showsOwnError: true };

export function useServiceForm(service?: Service) {
  const { t, language } = useWords();
  const go = useGo();
  const [isAskingToDelete, setAskingToDelete] = useState(false);
  const create = useCreateServiceMutation(OPTIONS);
  const replace = useReplaceServiceMutation(OPTIONS);
  const removal = useDeleteServiceMutation(OPTIONS);
  const write = service ? replace : create;

  const start = { ...BLANK, ...service };
  const typed = (minor: number | null | undefined) => typedAmount(minor, start.currency, language);
  const offered = service?.packages.map(({ name, priceMinor }) => ({ name, price: typed(priceMinor) }));
  const form = useCheckedForm({
    initial: { ...start, price: typed(service?.priceMinor), packages: keyed(offered?.length ? offered : [BLANK_PACKAGE]) },
    schema: serviceFields,
    bodyOf: ({ price, packages, ...values }) => ({
      ...values,
      priceMinor: minorIn(price, values.currency),
      packages:
        values.pricingMode === 'packages' ? packages.map(row => ({ name: row.name, priceMinor: minorIn(row.price, values.currency) })) : [],
    }),
    write,
    send: body => (service ? replace.mutate({ params: { id: service.id }, body }) : create.mutate({ body })),
  });
  useOnceSaved(write, () => {
    showToast({ text: t('common.saved'), tone: 'success' });
    go.back();
  });
  useOnceSaved(removal, go.back);

  return {
    form: { ...form, isUnsaved: form.isUnsaved && !removal.isSuccess },
    packageRows: rowEditor(form.values.packages, BLANK_PACKAGE, packages => form.edit({ packages })),
    removal,
    isAskingToDelete,
    setAskingToDelete,
  };
}
