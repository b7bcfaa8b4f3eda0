import { requestFields, type Service } from '@marketplace/contract/api/services';
import type { RequestKind } from '@marketplace/contract/business/serviceRules';
import { showToast } from '../../contexts/toasts';
import { useRequestServiceMutation } from '../../queries/serviceRequests';
import { timeOnDay, type Day } from '../../utils/days';
import { useWithAccount } from '../accounts/useWithAccount';
import { useGo } from '../useGo';
import { useWords } from '../useWords';
import { useCheckedForm } from './useCheckedForm';
import { useOnceSaved } from './useOnceSaved';

interface Values {
  kind: RequestKind;
  packageName?: string;
  day?: Day;
  minutes?: number;
  message: string;
}

export function useRequestForm({ id: serviceId, pricingMode, packages, priceMinor }: Service) {
  const { t } = useWords();
  const go = useGo();
  const withAccount = useWithAccount();
  const write = useRequestServiceMutation({ showsOwnError: true });
  const initial: Values = { kind: pricingMode === 'quote' ? 'quote' : 'booking', packageName: packages[0]?.name, message: '' };

  function bodyOf({ kind, packageName, day, minutes, message }: Values) {
    if (kind === 'quote') return { serviceId, kind, message };
    const chosen = packages.find(({ name }) => name === packageName);
    const slot = day === undefined || minutes === undefined ? null : new Date(timeOnDay(day, minutes)).toISOString();
    return { serviceId, kind, message, slot, packageName: chosen?.name, expectedPriceMinor: chosen?.priceMinor ?? priceMinor };
  }

  useOnceSaved(write, ({ id }) => {
    showToast({ text: t('business.requests.sent'), tone: 'success' });
    go.replace('ServiceRequest', { id });
  });
  return useCheckedForm({ initial, schema: requestFields, bodyOf, write, send: body => withAccount(() => write.mutate({ body })) });
}
