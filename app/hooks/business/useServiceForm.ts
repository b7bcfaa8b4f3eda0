import { serviceFields, type Service } from '@marketplace/contract/api/services';
import type { Currency } from '@marketplace/contract/money';
import type { PricingMode } from '@marketplace/contract/serviceRules';
import { useState } from 'react';
import { showToast } from '../../contexts/toasts';
import { useWrite } from '../api/useWrite';
import { useGo } from '../useGo';
import { useWords } from '../useWords';
import { keyed, rowEditor, useCheckedForm } from './useCheckedForm';
import { useOnceSaved } from './useOnceSaved';

const BLANK_PACKAGE = { name: '', priceMinor: null as number | null };
const BLANK = {
  title: '',
  description: '',
  pricingMode: 'fixed' as PricingMode,
  currency: 'CDF' as Currency,
  priceMinor: null as number | null,
};
const OPTIONS = { refreshes: ['/services', '/shops'], showsOwnError: true };

export function useServiceForm(service?: Service) {
  const { t } = useWords();
  const go = useGo();
  const [isAskingToDelete, setAskingToDelete] = useState(false);
  const create = useWrite('POST /services', OPTIONS);
  const replace = useWrite('PUT /services/:id', OPTIONS);
  const removal = useWrite('DELETE /services/:id', { ...OPTIONS, refreshes: ['/shops'] });
  const write = service ? replace : create;

  const form = useCheckedForm({
    initial: { ...BLANK, ...service, packages: keyed(service?.packages.length ? service.packages : [BLANK_PACKAGE]) },
    schema: serviceFields,
    bodyOf: values => ({ ...values, packages: values.pricingMode === 'packages' ? values.packages : [] }),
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
