import type { Cart, Order } from '@marketplace/contract/api/orders';
import { awaitsPayment } from '@marketplace/contract/orders/orderStates';
import { phoneText, readPhone } from '@marketplace/contract/phone';
import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { showToast } from '../../contexts/toasts';
import { lineKey } from '../../domain/orders/orderWords';
import { cartLinesOf, useBackToCartMutation } from '../../queries/cart';
import { useOrderQuery, usePayMutation, useSwitchToCashMutation } from '../../queries/orders';
import { failureText, problemText } from '../../utils/failure';
import { useGo, useScreenParams } from '../useGo';
import { useWords } from '../useWords';
import { useMethodChoice } from './useMethodChoice';

const POLL_MS = 3000;
const PATIENCE_MS = 2 * 60 * 1000;

/** Moves through a checkout's orders to pay each in turn, then opens the order, or the list of orders if there were several. */
export function usePaymentWalk() {
  const go = useGo();
  const navigation = useNavigation();
  const [{ id, among }, setParams] = useScreenParams('Payment');
  const ids = among?.split(',') ?? [id];
  const step = ids.indexOf(id) + 1;
  const [previousId, nextId] = [ids[step - 2], ids[step]];
  const previous = useOrderQuery(previousId ?? id);

  function moveOn() {
    if (nextId) setParams({ id: nextId });
    else if (among) go.replace('Orders');
    // Back to the order's screen if the buyer came from it, else in place of this one.
    else navigation.dispatch(StackActions.popTo('Order', { id }));
  }
  return { query: useOrderQuery(id, { staleTime: 0 }), previous: previousId ? previous : undefined, step, count: ids.length, moveOn };
}

/** Polls while a charge is under way, for two minutes at a time. */
function useWaiting({ id, charging }: Order) {
  const [isOutOfPatience, setOutOfPatience] = useState(false);
  const isPolling = charging && !isOutOfPatience;
  useOrderQuery(id, { refetchInterval: isPolling && POLL_MS });
  useEffect(() => {
    if (!isPolling) return;
    const timer = setTimeout(() => setOutOfPatience(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [isPolling]);
  return { isPolling, waitAgain: () => setOutOfPatience(false) };
}

/** Gives up an order that can no longer be supplied whole. The rest is checked out again, after any orders that are still to pay. */
function useBuyingTheRest({ id, lines }: Order, { hasNext, moveOn }: Walk) {
  const { t } = useWords();
  const go = useGo();
  const returning = useBackToCartMutation();

  function onSuccess(cart: Cart) {
    const hasRest = cartLinesOf(cart).some(line => lines.map(lineKey).includes(lineKey(line)));
    showToast({ text: t(hasRest ? 'orders.payment.restInCart' : 'orders.payment.nothingLeft') });
    if (hasRest && !hasNext) go.replace('Checkout');
    else moveOn();
  }
  return { isLeaving: returning.isPending || returning.isSuccess, buyRest: () => returning.mutate({ params: { id } }, { onSuccess }) };
}

export interface Walk {
  /** The checkout's order before this one. */
  previous?: Order;
  hasNext: boolean;
  moveOn: () => void;
}

/**
 * One order's payment. A checkout's first charge starts by itself, and so does the next order's, on the number that has just paid. Any
 * other takes a press.
 */
export function useCharge(order: Order, walk: Walk) {
  const { previous, moveOn } = walk;
  const isFocused = useIsFocused();
  const { isPolling, waitAgain } = useWaiting(order);
  const { isLeaving, buyRest } = useBuyingTheRest(order, walk);
  // As things stood on arrival: an earlier order that is paid late must not start a charge under the buyer's fingers.
  const [start] = useState(() => {
    const { payerPhone, payMethod } = (!order.paymentRef && previous) || order;
    return { phone: payerPhone ?? order.phone, payMethod, byItself: !previous || previous.payStatus === 'paid' };
  });
  const [phone, setPhone] = useState(phoneText(start.phone));
  const [isPhoneWrong, setPhoneWrong] = useState(false);
  const methods = useMethodChoice([order.currency], readPhone(phone) === start.phone ? '' : phone, start.payMethod);

  const params = { id: order.id };
  const paying = usePayMutation({ showsOwnError: true, onSuccess: waitAgain });
  const switching = useSwitchToCashMutation({ showsOwnError: true });

  function send() {
    const method = order.charging ? order.payMethod : methods.method;
    if (method === 'cod') return switching.mutate({ params });
    switching.reset();
    paying.mutate({ params, body: { operator: method, phone, version: order.version } });
  }

  const isSettled = !isLeaving && (order.side !== 'buyer' || !awaitsPayment(order));
  const isUntried = start.byItself && !isSettled && !order.paymentRef && paying.isIdle;
  const act = useEffectEvent(() => (isSettled ? moveOn() : send()));
  useEffect(() => {
    if (isFocused && (isSettled || isUntried)) act();
  }, [isFocused, isSettled, isUntried]);

  // Once the order has moved on, it says what happened better than the request's failure does.
  const error = switching.error ?? (isLeaving || paying.variables?.body.version === order.version ? paying.error : null);

  function stageOf() {
    if (isSettled || isUntried || paying.isPending || isPolling) return 'approve';
    if (order.charging) return 'slow';
    if (error) return error.code === 'out_of_stock' ? 'gone' : 'notStarted';
    if (order.unanswered) return 'unanswered';
    return order.paymentRef ? 'failed' : 'ready';
  }

  return {
    stage: stageOf(),
    failure: error ? failureText(error) : undefined,
    goneLines: order.lines.filter(
      ({ listingId, size }) => error?.fields[`lines.${listingId}`] ?? error?.fields[`lines.${listingId}.${size}`]
    ),
    isBusy: switching.isPending || isLeaving,
    phone,
    phoneError: isPhoneWrong ? problemText('phone_invalid') : undefined,
    editPhone(text: string) {
      setPhone(text);
      setPhoneWrong(false);
    },
    methods,
    pay: () => (methods.method === 'cod' || readPhone(phone) ? send() : setPhoneWrong(true)),
    buyRest,
  } as const;
}
