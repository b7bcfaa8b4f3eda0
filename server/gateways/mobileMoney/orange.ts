import { CURRENCY_IDS, type Currency } from '@marketplace/contract/money';
import {
  CALL_TIMEOUT_MS,
  callOperator,
  conclude,
  declined,
  NOT_UNDERSTOOD,
  readingOf,
  refused,
  refuseForeignNumber,
  unclear,
  waiting,
} from './calls';
import type { Reading, Reply } from './calls';
import type { CallOptions, Charge, MobileMoneyGateway } from './gateway';
import { signInAsClient, tokenCache } from './tokens';
import { codeAt, textAt, transactionIdOf, walletNumber } from './wireFormats';

export const ORANGE_SERVICES = ['debit', 'withdraw'] as const;

export interface OrangeAccount {
  /** Up to and including the country, `cd` or the sandbox's `sx`, with no final slash. */
  url: string;
  clientId: string;
  clientSecret: string;
  /** Whichever the contract includes. */
  service: (typeof ORANGE_SERVICES)[number];
  /** What goes before a number's nine digits. */
  numberPrefix: string;
  currencies: Currency[];
}

export const ORANGE_TIMINGS = { callTimeoutMs: CALL_TIMEOUT_MS, chargeTimeoutMs: 30_000, firstQueryMs: 20_000, queryEveryMs: 10_000 };

const SANDBOX_CURRENCY = 'OUV';

const ERRORS: Record<string, Reading> = {
  10: refused('The subscription is not active yet. Wait for Orange’s confirmation.'),
  23: refused('Orange found a field of the request missing or wrong.'),
  24: declined('Orange knows no wallet by this number as it was written, or found another field wrong.'),
  30: refused('Orange does not accept this amount or currency, or had a fault.'),
  51: refused('The application does not belong to this contract.'),
  70: refused('The contract does not include this service. Try the other of debit and withdraw.'),
};

const isTurnedAway = ({ status }: Reply) => status === 401;

/** Orange holds that any error means no charge. A 5xx may come from a proxy on the way, though, and a 409 from a repeat. */
function readCharge({ status, json }: Reply): Reading {
  const code = codeAt(json, 'code');
  if (status === 200 || status === 202) return { ...waiting('The charge is accepted, and not paid yet.'), code: codeAt(json, 'status') };
  if (status < 400 || status >= 500 || status === 408 || status === 409) return { ...NOT_UNDERSTOOD, code };
  return readingOf(ERRORS, code) ?? { ...refused(status === 429 ? 'Orange is limiting the calls.' : 'Orange refused the charge.'), code };
}

function readStatus({ status, json }: Reply, charge: Charge, wireCurrency: string): Reading {
  if (status === 404) return waiting('Orange does not know this charge, or not yet.');
  const field = (name: string) => textAt(json, 'transactionData', name);
  const id = transactionIdOf(charge.reference);
  const code = codeAt(json, 'status');
  if (status !== 200 || (field('transactionId') ?? id) !== id) return { ...NOT_UNDERSTOOD, code: codeAt(json, 'code') };
  if (code === 'FAILED') return { ...declined('The payment failed, or the payer did not answer in time.'), code };
  if (code === 'PENDING') return { ...waiting('The payer has not answered yet.'), code };
  if (code !== 'SUCCESS') return { ...NOT_UNDERSTOOD, code };

  const named = field('currency') ?? wireCurrency;
  const currency = named === wireCurrency ? charge.currency : CURRENCY_IDS.find(known => known === named);
  const amountMinor = Math.round(Number(field('amount') ?? charge.amountMinor / 100) * 100);
  if (!currency || !Number.isSafeInteger(amountMinor) || amountMinor <= 0) {
    return { ...unclear('Orange reports a payment whose amount or currency cannot be read.'), code };
  }
  const receipt = codeAt(json, 'transactionData', 'txnId');
  return { result: { outcome: 'paid', receipt, taken: { amountMinor, currency } }, code, meaning: 'The payer has paid.' };
}

/** The Orange Money Business API. */
export function orangeGateway(account: OrangeAccount, timings = ORANGE_TIMINGS): MobileMoneyGateway {
  const serviceUrl = `${account.url}/${account.service}`;
  const wireCurrency = ({ currency }: Charge) => (account.url.endsWith('/sx') ? SANDBOX_CURRENCY : currency);
  const signIn = {
    url: new URL('/oauth/v3/token', account.url).href,
    headers: {
      authorization: `Basic ${Buffer.from(`${account.clientId}:${account.clientSecret}`).toString('base64')}`,
      'content-type': 'application/x-www-form-urlencoded',
    },
    body: 'grant_type=client_credentials',
    timeoutMs: timings.callTimeoutMs,
  };
  const tokens = tokenCache(options => signInAsClient(signIn, options));

  function call(step: 'charge' | 'status', request: { url: string; body?: string; timeoutMs: number }, options: CallOptions) {
    const send = (token: string) => callOperator(step, { ...request, headers: { authorization: `Bearer ${token}` } }, options);
    return tokens.withToken(send, isTurnedAway, options);
  }

  return {
    currencies: account.currencies,
    firstQueryMs: timings.firstQueryMs,
    queryEveryMs: timings.queryEveryMs,

    async request(charge, options) {
      const peerId = walletNumber(charge.phone, account.numberPrefix);
      if (!peerId) return refuseForeignNumber(options);
      const body = JSON.stringify({
        peerId,
        peerIdType: 'msisdn',
        amount: charge.amountMinor / 100,
        currency: wireCurrency(charge),
        transactionId: transactionIdOf(charge.reference),
      });
      return conclude(
        'charge',
        await call('charge', { url: serviceUrl, body, timeoutMs: timings.chargeTimeoutMs }, options),
        readCharge,
        options
      );
    },

    async query(charge, options) {
      const url = `${serviceUrl}/transactions/${transactionIdOf(charge.reference)}`;
      const reply = await call('status', { url, timeoutMs: timings.callTimeoutMs }, options);
      return conclude('status', reply, answer => readStatus(answer, charge, wireCurrency(charge)), options);
    },
  };
}
