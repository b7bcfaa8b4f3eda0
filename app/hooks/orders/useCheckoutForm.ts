import { checkoutFields, type Order } from '@marketplace/contract/api/orders';
import type { FieldProblems } from '@marketplace/contract/errors';
import { isCollected } from '@marketplace/contract/listings/delivery';
import type { PayMethod } from '@marketplace/contract/orders/payMethods';
import { phoneText } from '@marketplace/contract/phone';
import { check } from '@marketplace/contract/validation';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import { showToast } from '../../contexts/toasts';
import { handoverOf } from '../../domain/orders/handover';
import { useCheckoutMutation } from '../../queries/orders';
import { deliveryDetails, type DeliveryDetails } from '../../repositories/deliveryDetails';
import { failedWith, failureText } from '../../utils/failure';
import { log } from '../../utils/log';
import { useUser } from '../accounts/useUser';
import { useGo } from '../useGo';
import { useOnline } from '../useOnline';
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
  const currencies = cart.toOrder.map(({ currency }) => currency);
  const choice = useMethodChoice(currencies, details.paysCash ? '' : details.phone, 'cod');
  const ordered = { lines: cart.toOrder.flatMap(({ lines }) => lines) };
  const needsAddress = !isCollected(ordered);

  const placing = useCheckoutMutation();

  const isOverLimit = failedWith(placing.error, 'order_limit');
  useEffect(() => void (isOverLimit && scrollRef.current?.scrollTo({ y: 0 })), [isOverLimit]);

  function remember(changes: Partial<DeliveryDetails>) {
    const next = { ...details, ...changes };
    setTyped(next);
    deliveryDetails.write(next).catch(log.warn);
  }

  const edit = (field: 'address' | 'city' | 'phone') => (value: string) => {
    remember({ [field]: value });
    setProblems(({ [field]: _fixed, ...others }) => others);
  };

  function pick(method: PayMethod) {
    choice.pick(method);
    remember({ paysCash: method === 'cod' });
  }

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
    const expectedOrders = cart.toOrder.map(({ shopId, currency, totalMinor }) => ({ shopId, currency, totalMinor }));
    const body = { ...details, address: needsAddress ? details.address : null, payMethod: choice.method, expectedOrders };
    const found = check(checkoutFields, body).problems;
    setProblems(found ?? {});
    if (found) scrollRef.current?.scrollTo({ y: 0 });
    else placing.mutate({ body }, { onSuccess: openPlaced });
  }

  const isPlacing = placing.isPending || placing.isSuccess;
  const hasEmptied = cart.toOrder.length === 0;
  // The cart has emptied although no reply came. The same request again gives the orders that it made.
  const isUnanswered = hasEmptied && Boolean(placing.error?.isPassing);
  const askAgain = () => placing.variables && placing.mutate(placing.variables, { onSuccess: openPlaced });
  const hasAskedAgain = useRef(false);
  const askAgainOnce = useEffectEvent(() => {
    if (!hasAskedAgain.current) askAgain();
    hasAskedAgain.current = true;
  });
  useEffect(() => void (isUnanswered && online && askAgainOnce()), [isUnanswered, online]);

  return {
    ...cart,
    ...{ details, needsAddress, problems, edit, place, scrollRef, isOverLimit, isUnanswered, askAgain },
    handover: handoverOf(ordered),
    methods: { ...choice, pick },
    isPlacing,
    isEmpty: cart.isEmpty || isUnanswered || (hasEmptied && isPlacing),
    canPlace: online && !cart.isBlocked,
    failure: placing.error && !isOverLimit ? failureText(placing.error) : undefined,
  };
}
