import type { Currency } from '../money';
import { networkOf, type Network } from '../networks';

export const OPERATORS = ['mpesa', 'orange', 'airtel'] as const;
export type Operator = (typeof OPERATORS)[number];

export const PAY_METHODS = [...OPERATORS, 'cod'] as const;
export type PayMethod = (typeof PAY_METHODS)[number];

/** For each operator that a server offers, the currencies that it takes. */
export type PayCurrencies = Partial<Record<Operator, readonly Currency[]>>;

/** The methods that can pay in all of these currencies. Cash always can. */
export const payMethodsFor = (offered: PayCurrencies, currencies: readonly Currency[] = []): PayMethod[] => [
  ...OPERATORS.filter(operator => offered[operator] && currencies.every(currency => offered[operator]?.includes(currency))),
  'cod',
];

const WALLETS: Partial<Record<Network, Operator>> = { Vodacom: 'mpesa', Orange: 'orange', Airtel: 'airtel' };

/** The mobile money service of a number's own network. */
export function operatorOf(e164: string): Operator | undefined {
  const network = networkOf(e164);
  return network ? WALLETS[network] : undefined;
}
