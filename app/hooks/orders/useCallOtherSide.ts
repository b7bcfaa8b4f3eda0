import type { Order } from '@marketplace/contract/api/orders';
import { phoneText } from '@marketplace/contract/phone';
import { showToast } from '../../contexts/toasts';
import { outsideApps } from '../../services/contact/outsideApps';
import { useWords } from '../useWords';

/** Nothing for the buyer of a shop that publishes no number. */
export function useCallOtherSide({ side, shopPhone, phone: buyerPhone }: Order) {
  const { t } = useWords();
  const phone = side === 'buyer' ? shopPhone : buyerPhone;
  if (!phone) return undefined;
  const number = phoneText(phone);
  return {
    number,
    async call() {
      if (!(await outsideApps.dial(phone))) showToast({ text: t('orders.noDialer', { number }) });
    },
  };
}
