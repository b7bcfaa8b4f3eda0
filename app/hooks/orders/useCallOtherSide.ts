import { phoneText } from '@marketplace/contract/phone';
import { showToast } from '../../contexts/toasts';
import { outsideApps } from '../../services/contact/outsideApps';
import { useWords } from '../useWords';

/** For an order or a request. Nothing if the other side has given no number. */
export function useCallOtherSide(phone: string | null) {
  const { t } = useWords();
  if (!phone) return undefined;
  const number = phoneText(phone);
  return {
    number,
    async call() {
      if (!(await outsideApps.dial(phone))) showToast({ text: t('orders.noDialer', { number }) });
    },
  };
}
