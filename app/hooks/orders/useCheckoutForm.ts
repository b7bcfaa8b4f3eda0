import { checkoutFields, type Order } from '@marketplace/contract/api/orders';
import type { FieldProblems } from '@marketplace/contract/errors';
import { phoneText } from '@marketplace/contract/phone';
import { check } from '@marketplace/contract/validation';
import { useEffect, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import { showToast } from '../../contexts/toasts';
import { useCheckoutMutation } from '../../queries/orders';
import { deliveryDetails, type DeliveryDetails } from '../../repositories/deliveryDetails';
import { failedWith, failureText } from '../../utils/failure';
import { log } from '../../utils/log';
import { useUser } from '../accounts/useUser';
import { useGo } from '../useGo';
import { useOnline } from '../useOnline';
import { useServerInfo } from '../useServerInfo';
import { useWords } from '../useWords';
import { useFreshCart } from './useCart';
import { useMethodChoice } from './useMethodChoice';

export function useCheckoutForm() {
  const { t } = useWords();
  const go = useGo();
  const user = useUser();
  const online = useOnline();
  const cart = useFreshCart();
  const scrollRef = useRef<ScrollView>(null);

  const [typed, setTyped] = useState<DeliveryDetails | null>(null);
  useEffect(() => void deliveryDetails.read().then(stored => setTyped(current => current ?? stored)), []);
  const details = typed ?? { address: '', city: user?.city ?? '', phone: phoneText(user?.phone ?? '') };
  const [problems, setProblems] = useState<FieldProblems>({});
  const methods = useMethodChoice(useServerInfo()?.payMethods ?? ['cod'], details.phone, 'cod');

  const placing = useCheckoutMutation();

  const isOverLimit = failedWith(placing.error, 'order_limit');
  useEffect(() => void (isOverLimit && scrollRef.current?.scrollTo({ y: 0 })), [isOverLimit]);

  const edit = (field: keyof DeliveryDetails) => (value: string) => {
    const next = { ...details, [field]: value };
    setTyped(next);
    setProblems(({ [field]: _fixed, ...others }) => others);
    deliveryDetails.write(next).catch(log.warn);
  };

  function openPlaced({ orders }: { orders: Order[] }) {
    const [first] = orders;
    if (!first) return;
    const among = orders.length > 1 ? orders.map(({ id }) => id).join(',') : undefined;
    if (first.payMethod !== 'cod') return go.replace('Payment', { id: first.id, ...(among && { among }) });
    showToast({ text: t('orders.checkout.placed', { count: orders.length }) });
    if (among) go.replace('Orders');
    else go.replace('Order', { id: first.id });
  }

  function place() {
    const expectedOrders = cart.query.data?.groups.map(({ shopId, currency, totalMinor }) => ({ shopId, currency, totalMinor }));
    const body = { ...details, payMethod: methods.method, expectedOrders };
    const found = check(checkoutFields, body).problems;
    setProblems(found ?? {});
    if (found) scrollRef.current?.scrollTo({ y: 0 });
    else placing.mutate({ body }, { onSuccess: openPlaced });
  }

  return {
    ...cart,
    ...{ details, problems, methods, edit, place, scrollRef, isOverLimit },
    isPlacing: placing.isPending || placing.isSuccess,
    canPlace: online && !cart.isBlocked,
    failure: placing.error && !isOverLimit ? failureText(placing.error) : undefined,
  };
}
