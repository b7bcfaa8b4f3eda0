import type { Order } from '@marketplace/contract/api/orders';
import { awaitsPayment } from '@marketplace/contract/orders/orderStates';
import { OPERATORS } from '@marketplace/contract/orders/payMethods';
import { phoneText, readPhone } from '@marketplace/contract/phone';
import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useOrderQuery, usePayMutation } from '../../queries/orders';
import { failedWith, failureText, problemText } from '../../utils/failure';
import { useGo, useScreenParams } from '../useGo';
import { useServerInfo } from '../useServerInfo';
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
  const nextId = ids[step];

  function moveOn() {
    if (nextId) setParams({ id: nextId });
    else if (among) go.replace('Orders');
    // Back to the order's screen if the buyer came from it, else in place of this one.
    else navigation.dispatch(StackActions.popTo('Order', { id }));
  }
  return { query: useOrderQuery(id, { staleTime: 0 }), step, count: ids.length, moveOn };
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

/** One order's payment. The first charge starts by itself; any other takes a press. */
export function useCharge(order: Order, moveOn: () => void) {
  const { t } = useWords();
  const isFocused = useIsFocused();
  const { isPolling, waitAgain } = useWaiting(order);
  const [phone, setPhone] = useState(phoneText(order.phone));
  const [isPhoneWrong, setPhoneWrong] = useState(false);
  const offered = useServerInfo()?.payMethods;
  const operators = useMethodChoice(
    OPERATORS.filter(operator => offered?.includes(operator)),
    readPhone(phone) === order.phone ? '' : phone,
    order.payMethod === 'cod' ? OPERATORS[0] : order.payMethod
  );

  const params = { id: order.id };
  const paying = usePayMutation({ showsOwnError: true, onSuccess: waitAgain });

  const charge = () => paying.mutate({ params, body: { operator: operators.method, phone, version: order.version } });

  const isSettled = order.side !== 'buyer' || !awaitsPayment(order);
  const isUntried = !isSettled && !order.paymentRef && paying.isIdle;
  const act = useEffectEvent(() => (isSettled ? moveOn() : charge()));
  useEffect(() => {
    if (isFocused && (isSettled || isUntried)) act();
  }, [isFocused, isSettled, isUntried]);

  const isWaiting = isSettled || isUntried || paying.isPending || isPolling;
  // Once the order has moved on, it says what happened better than the request's failure does.
  const error = paying.variables?.body.version === order.version ? paying.error : null;
  return {
    stage: isWaiting ? 'approve' : order.charging ? 'slow' : error ? 'notStarted' : 'failed',
    failure: failedWith(error, 'out_of_stock') ? t('orders.payment.gone') : error ? failureText(error) : undefined,
    phone,
    phoneError: isPhoneWrong ? problemText('phone_invalid') : undefined,
    editPhone(text: string) {
      setPhone(text);
      setPhoneWrong(false);
    },
    operators,
    pay: () => (readPhone(phone) ? charge() : setPhoneWrong(true)),
  } as const;
}
