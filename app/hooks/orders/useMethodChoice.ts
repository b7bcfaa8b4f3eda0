import { operatorOf, type PayMethod } from '@marketplace/contract/orders/payMethods';
import { readPhone } from '@marketplace/contract/phone';
import { useState } from 'react';

/** Until the buyer picks a method, it follows the network of the number being typed. */
export function useMethodChoice<Method extends PayMethod>(offered: Method[], typedPhone: string, otherwise: Method) {
  const [picked, pick] = useState<Method>();
  const ownOperator = operatorOf(readPhone(typedPhone) ?? '');
  return { offered, method: picked ?? offered.find(method => method === ownOperator) ?? otherwise, pick };
}
