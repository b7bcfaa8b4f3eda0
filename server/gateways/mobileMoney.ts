import type { Currency } from '@marketplace/contract/money';
import type { Operator, PayMethod } from '@marketplace/contract/orders/payMethods';

export interface Charge {
  /** Names one attempt. A gateway never takes money twice for the same reference. */
  reference: string;
  operator: Operator;
  /** In E.164. */
  phone: string;
  amountMinor: number;
  currency: Currency;
  startedAt: Date;
}

export type ChargeOutcome = 'pending' | 'paid' | 'failed';

/** A call that throws or times out says nothing about the money: only `outcomeOf` answering `failed` is a failure. */
export interface MobileMoneyGateway {
  operators: readonly Operator[];
  /** Has the payer's phone ask for approval. */
  request(charge: Charge, timeout: AbortSignal): Promise<void>;
  outcomeOf(charge: Charge, timeout: AbortSignal): Promise<ChargeOutcome>;
}

export const payMethodsOf = (gateway: MobileMoneyGateway | undefined): PayMethod[] => [...(gateway?.operators ?? []), 'cod'];
