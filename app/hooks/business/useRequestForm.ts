import { requestFields, type Service } from '@marketplace/contract/api/services';
import type { RequestKind } from '@marketplace/contract/business/serviceRules';
import { phoneText } from '@marketplace/contract/phone';
import { showToast } from '../../contexts/toasts';
import { useRequestServiceMutation } from '../../queries/serviceRequests';
import { timeOnDay, type Day } from '../../utils/days';
import { useUser } from '../accounts/useUser';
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
  /** Not asked of a guest, who is about to sign in with a number. */
  phone?: string;
}

export function useRequestForm({ id: serviceId, pricingMode, packages, priceMinor }: Service) {
  const { t } = useWords();
  const go = useGo();
  const user = useUser();
  const withAccount = useWithAccount();
  const write = useRequestServiceMutation({ showsOwnError: true });
  const initial: Values = {
    kind: pricingMode === 'quote' ? 'quote' : 'booking',
    packageName: packages[0]?.name,
    message: '',
    phone: user ? phoneText(user.phone) : undefined,
  };

  function bodyOf({ kind, packageName, day, minutes, message, phone }: Values) {
    if (kind === 'quote') return { serviceId, kind, message, phone };
    const chosen = packages.find(({ name }) => name === packageName);
    const slot = day === undefined || minutes === undefined ? null : new Date(timeOnDay(day, minutes)).toISOString();
    return { serviceId, kind, message, phone, slot, packageName: chosen?.name, expectedPriceMinor: chosen?.priceMinor ?? priceMinor };
  }

  useOnceSaved(write, ({ id }) => {
    showToast({ text: t('business.requests.sent'), tone: 'success' });
    go.replace('ServiceRequest', { id });
  });
  return useCheckedForm({
    initial,
    schema: requestFields,
    bodyOf,
    write,
    send: body => withAccount(({ phone }) => write.mutate({ body: { ...body, phone: body.phone ?? phone } })),
  });
}
