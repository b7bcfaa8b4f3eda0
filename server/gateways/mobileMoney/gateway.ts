import type { Currency } from '@marketplace/contract/money';
import { OPERATORS, type Operator, type PayCurrencies } from '@marketplace/contract/orders/payMethods';

export interface Charge {
  /** Names one attempt, in letters and digits. An operator never takes money twice for the same reference. */
  reference: string;
  /** In E.164. A sandbox's made-up number has no plus sign, and is sent as it is. */
  phone: string;
  amountMinor: number;
  currency: Currency;
  startedAt: Date;
}

/** `pending` also stands for every answer that is missing or not understood. */
export type ChargeResult =
  | { outcome: 'pending' }
  | { outcome: 'failed' }
  | {
      outcome: 'paid';
      /** The operator's own id for the payment, as on the payer's text and the merchant's statement. */
      receipt?: string;
      /** What the operator says that it took, if it says. */
      taken?: Pick<Charge, 'amountMinor' | 'currency'>;
    };

export const PENDING = { outcome: 'pending' } as const;
export const FAILED = { outcome: 'failed' } as const;

/** One call to an operator and what came of it. It holds no secret and no phone number. */
export interface CallReport {
  step: 'sign-in' | 'signing key' | 'charge' | 'status';
  /** Absent when no reply came. */
  httpStatus?: number;
  /** The operator's code or status word. */
  code?: string;
  meaning: string;
  /** Something is wrong on the site's or the operator's side, not the payer's. */
  alarming?: boolean;
}

export interface CallOptions {
  /** Gives up at once, as when the server stops. Each call also has its own time limit. */
  signal: AbortSignal;
  report(call: CallReport): void;
}

export interface MobileMoneyGateway {
  currencies: readonly Currency[];
  /** How long the operator wants before the first status query, unless it calls back sooner. */
  firstQueryMs: number;
  queryEveryMs: number;
  /** Has the payer's phone ask for approval. It may take minutes. */
  request(charge: Charge, options: CallOptions): Promise<ChargeResult>;
  query(charge: Charge, options: CallOptions): Promise<ChargeResult>;
  /** For an operator that is slow to sign in to: keeps a session ready until the signal. */
  stayReady?(options: CallOptions): Promise<void>;
}

/** The operators that a server offers. With none, orders are cash on delivery only. */
export type MobileMoneyGateways = Partial<Record<Operator, MobileMoneyGateway>>;

export const payCurrenciesOf = (gateways: MobileMoneyGateways): PayCurrencies =>
  Object.fromEntries(OPERATORS.map(operator => [operator, gateways[operator]?.currencies]));
