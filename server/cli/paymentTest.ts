import { setTimeout as sleep } from 'node:timers/promises';
import { CURRENCY_IDS, priceText, readAmount, readSign, type Currency } from '@marketplace/contract/money';
import type { Operator } from '@marketplace/contract/orders/payMethods';
import { phoneText, readPhone } from '@marketplace/contract/phone';
import { newId } from '../db/columns';
import { SetupError } from '../db/setupError';
import type { CallOptions, CallReport, Charge, ChargeResult, MobileMoneyGateway } from '../gateways/mobileMoney/gateway';
import { gatewaysFor, isSandbox, readMobileMoneySettings } from './mobileMoneySettings';
import { say } from './progress';

const USUAL_MINOR: Record<Currency, number> = { CDF: 100_000, USD: 100 };
const MOST_MINOR: Record<Currency, number> = { CDF: 1_500_000, USD: 500 };
const PATIENCE_MS = 10 * 60_000;

export interface PaymentTestOptions {
  amount?: string;
  /** The reference of an earlier test, to ask about without charging again. */
  resume?: string;
}

type Price = Pick<Charge, 'amountMinor' | 'currency'>;

const written = ({ amountMinor, currency }: Price) => priceText(amountMinor, currency, 'en');

function readPrice(typed: string | undefined, offered: readonly Currency[]): Price {
  const currency = (typed && readSign(typed)?.currency) || (offered[0] as Currency);
  if (!offered.includes(currency)) throw new SetupError(`This operator's settings list only ${offered.join(' and ')}.`);
  const amount = typed ? readAmount(typed, currency) : { minor: USUAL_MINOR[currency] };
  if ('problem' in amount) throw new SetupError(`"${typed}" is not an amount. Write it as 1000FC or 1USD.`);
  if (amount.minor <= MOST_MINOR[currency]) return { amountMinor: amount.minor, currency };
  throw new SetupError(
    `A test charges at most ${CURRENCY_IDS.map(id => written({ amountMinor: MOST_MINOR[id], currency: id })).join(' or ')}.`
  );
}

/** A sandbox has made-up numbers of its own. */
function readPayer(typed: string, inSandbox: boolean): string {
  const phone = readPhone(typed) ?? (inSandbox ? typed.match(/^\d{9,12}$/)?.[0] : undefined);
  if (!phone) throw new SetupError(`"${typed}" is not a mobile number.`);
  return phone;
}

function explain({ step, httpStatus, code, meaning }: CallReport): string {
  const reply = [httpStatus ? `HTTP ${httpStatus}` : 'no reply', code].filter(Boolean).join(', ');
  return `${step} (${reply}): ${meaning}`;
}

function verdictOn(charge: Charge, charged: ChargeResult, queried: ChargeResult): { passed: boolean; verdict: string } {
  const failure = (verdict: string) => ({ passed: false, verdict });
  if (queried.outcome === 'paid') {
    const taken = written(queried.taken ?? charge);
    if (taken !== written(charge)) return failure(`Paid, but the operator took ${taken}. Do not offer it until you know why.`);
    return {
      passed: true,
      verdict: `Paid. Check that the merchant's statement shows ${taken}, as ${queried.receipt ?? charge.reference}.`,
    };
  }
  if (charged.outcome === 'paid')
    return failure('Paid, but the status query does not say so: a payment whose reply is lost would be missed.');
  if (charged.outcome === 'failed' || queried.outcome === 'failed') return failure('Not paid.');
  return failure(`Still unknown: the money may yet move. Ask again with the same command and --resume ${charge.reference}`);
}

/** Goes through a charge as the server does, and says whether all of it worked. */
export async function tryCharge(
  gateway: MobileMoneyGateway,
  charge: Charge,
  isResumed: boolean,
  print: (line: string) => void
): Promise<boolean> {
  let lastLine = '';
  const options: CallOptions = {
    signal: new AbortController().signal,
    report: call => explain(call) === lastLine || print((lastLine = explain(call))),
  };
  const charged: ChargeResult = isResumed ? { outcome: 'pending' } : await gateway.request(charge, options);
  let queried = charged;
  if (charged.outcome === 'paid' || isResumed) queried = await gateway.query(charge, options);
  else if (charged.outcome === 'pending') {
    print(`The first status query is in ${gateway.firstQueryMs / 1000} seconds.`);
    for (
      let wait = gateway.firstQueryMs;
      queried.outcome === 'pending' && Date.now() - charge.startedAt.getTime() < PATIENCE_MS;
      wait = gateway.queryEveryMs
    ) {
      await sleep(wait);
      queried = await gateway.query(charge, options);
    }
  }
  const { passed, verdict } = verdictOn(charge, charged, queried);
  print(verdict);
  return passed;
}

export async function runPaymentTest(operator: Operator, typedPhone: string, { amount, resume }: PaymentTestOptions): Promise<void> {
  const prefix = `${operator.toUpperCase()}_`;
  const { accounts, problems } = readMobileMoneySettings(
    Object.fromEntries(Object.entries(process.env).filter(([name]) => name.startsWith(prefix)))
  );
  const gateway = gatewaysFor(accounts)[operator];
  if (!gateway) throw new SetupError(problems.join('\n') || `No ${prefix} setting is given. See docs/mobile-money.md.`);
  if (resume !== undefined && !/^[a-z\d]{12}$/.test(resume)) throw new SetupError(`"${resume}" is not the reference of a test.`);

  const inSandbox = isSandbox(operator, accounts);
  const phone = readPayer(typedPhone, inSandbox);
  const charge = { reference: resume ?? newId(), phone, ...readPrice(amount, gateway.currencies), startedAt: new Date() };
  if (!resume) {
    say(
      `Charging ${phoneText(phone)} ${written(charge)} in ${inSandbox ? 'play' : 'real'} money, as ${charge.reference}. Approve it on that phone.`
    );
  }
  if (!(await tryCharge(gateway, charge, resume !== undefined, say))) process.exitCode = 1;
}
