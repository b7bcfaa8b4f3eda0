import type { Currency } from '@marketplace/contract/money';
import { operatorOf, payMethodsFor, type PayMethod } from '@marketplace/contract/orders/payMethods';
import { readPhone } from '@marketplace/contract/phone';
import { useState } from 'react';
import { useServerInfo } from '../useServerInfo';

/** The methods that take these currencies. Until the buyer picks one, it follows the network of the number being typed. */
export function useMethodChoice(currencies: Currency[], typedPhone: string, otherwise: PayMethod) {
  const offered = payMethodsFor(useServerInfo()?.payCurrencies ?? {}, currencies);
  const [picked, pick] = useState<PayMethod>();
  const wanted = [picked, operatorOf(readPhone(typedPhone) ?? '')];
  return { offered, method: wanted.find(method => method && offered.includes(method)) ?? otherwise, pick };
}
