import { randomBytes, type KeyObject } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Currency } from '@marketplace/contract/money';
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
import type { CallOptions, MobileMoneyGateway } from './gateway';
import { tokenCache } from './tokens';
import { codeAt, encryptFor, textAt, transactionIdOf, walletNumber } from './wireFormats';

export interface MpesaAccount {
  /** Up to and including the market, `vodacomDRC`, with no final slash. */
  url: string;
  apiKey: string;
  publicKey: KeyObject;
  shortCode: string;
  /** One of the application's trusted sources on the portal. */
  origin: string;
  currencies: Currency[];
}

export const MPESA_TIMINGS = {
  callTimeoutMs: CALL_TIMEOUT_MS,
  /** The charge's call stays open until the payer has typed the PIN. */
  pinTimeoutMs: 180_000,
  /** A new session is not accepted at once. */
  activationMs: 30_000,
  renewEveryMs: 20 * 60_000,
  firstQueryMs: 30_000,
  queryEveryMs: 10_000,
};

const BAD_FIELD = refused('M-Pesa found a field of the request missing or wrong.');
const PAYER_LIMIT = declined('The payer has reached a limit of their wallet.');
const MERCHANT_LIMIT = refused('A limit of the merchant’s application is reached. Raise it on the portal.');
const NOT_ENABLED = refused('This call is not enabled for the application on the portal.');

const CHARGE_CODES: Record<string, Reading> = {
  'INS-1': unclear('M-Pesa had an internal error, and may still have taken the payment.'),
  'INS-6': declined('The payment failed: the PIN was wrong or the payer refused.'),
  'INS-9': waiting('M-Pesa stopped waiting, and may still have taken the payment.'),
  'INS-10': waiting('M-Pesa already has this charge.'),
  'INS-13': refused('M-Pesa does not know this short code.'),
  'INS-15': refused('M-Pesa does not accept this amount.'),
  'INS-17': BAD_FIELD,
  'INS-20': BAD_FIELD,
  'INS-21': BAD_FIELD,
  'INS-26': refused('The application cannot take this currency.'),
  'INS-28': BAD_FIELD,
  'INS-30': BAD_FIELD,
  'INS-990': PAYER_LIMIT,
  'INS-991': PAYER_LIMIT,
  'INS-992': PAYER_LIMIT,
  'INS-993': MERCHANT_LIMIT,
  'INS-994': MERCHANT_LIMIT,
  'INS-995': MERCHANT_LIMIT,
  'INS-996': refused('The application is outside its hours of use on the portal.'),
  'INS-997': NOT_ENABLED,
  'INS-998': refused('The market in the address is wrong.'),
  'INS-2006': declined('The payer’s balance is too low.'),
  'INS-2051': declined('This number has no M-Pesa wallet.'),
};

const NOT_PAID = declined('The payment was not made.');
const STATUSES: Record<string, Reading> = { failed: NOT_PAID, cancelled: NOT_PAID, expired: NOT_PAID, declined: NOT_PAID };

const TURNED_AWAY = 'M-Pesa turned the call away. Check the API key, the public key, and that the origin is a trusted source.';

const codeOf = (reply: Reply) => codeAt(reply.json, 'output_ResponseCode');

/** A failed payment is a 401 too, but has a code. Sending that one again would prompt the payer twice. */
const isTurnedAway = (reply: Reply) => (reply.status === 401 || reply.status === 403) && !codeOf(reply);

function readCharge(reply: Reply): Reading {
  const code = codeOf(reply);
  if (isTurnedAway(reply)) return refused(TURNED_AWAY);
  if (code !== 'INS-0' || reply.status >= 300) return readingOf(CHARGE_CODES, code) ?? { ...NOT_UNDERSTOOD, code };
  // An application in asynchronous mode gets INS-0 before the payer has seen the prompt, but no transaction id.
  const receipt = codeAt(reply.json, 'output_TransactionID');
  if (!receipt) return { ...waiting('The charge is accepted, and not paid yet.'), code };
  return { result: { outcome: 'paid', receipt }, code, meaning: 'The payer has paid.' };
}

function readStatus(reply: Reply): Reading {
  const code = codeOf(reply);
  if (isTurnedAway(reply)) return unclear(TURNED_AWAY);
  if (code === 'INS-997') return { ...unclear(NOT_ENABLED.meaning), code };
  // The code is about the query, never about the payment.
  if (code !== 'INS-0' || reply.status >= 300) return { ...waiting('M-Pesa did not find the payment, or could not look.'), code };
  const status = (codeAt(reply.json, 'output_ResponseTransactionStatus') ?? codeAt(reply.json, 'output_TransactionStatus'))?.toLowerCase();
  if (textAt(reply.json, 'output_Reversed')?.toLowerCase() === 'true') return { ...refused('The payment was reversed.'), code: status };
  if (status !== 'completed') return readingOf(STATUSES, status) ?? { ...waiting('The payment has not ended.'), code: status };
  const receipt = codeAt(reply.json, 'output_OriginalTransactionID');
  return { result: { outcome: 'paid', receipt }, code: status, meaning: 'The payer has paid.' };
}

/** Vodacom's M-Pesa Open API. */
export function mpesaGateway(account: MpesaAccount, timings = MPESA_TIMINGS): MobileMoneyGateway {
  const headersWith = (secret: string) => ({ authorization: `Bearer ${encryptFor(account.publicKey, secret)}`, origin: account.origin });
  const merchant = { input_Country: 'DRC', input_ServiceProviderCode: account.shortCode };
  const pause = (ms: number, { signal }: CallOptions) => sleep(ms, true, { signal }).catch(() => false);

  const sessions = tokenCache(async options => {
    const request = { url: `${account.url}/getSession/`, headers: headersWith(account.apiKey), timeoutMs: timings.callTimeoutMs };
    const reply = await callOperator('sign-in', request, options);
    if (typeof reply === 'string') return undefined;
    const value = codeAt(reply.json, 'output_SessionID');
    const meaning = value ? `The credentials are accepted. The session starts in ${timings.activationMs / 1000} seconds.` : TURNED_AWAY;
    options.report({ step: 'sign-in', httpStatus: reply.status, code: codeOf(reply), meaning, alarming: !value });
    return value && (await pause(timings.activationMs, options)) ? { value, lifeMs: 3 * timings.renewEveryMs } : undefined;
  });

  return {
    currencies: account.currencies,
    firstQueryMs: timings.firstQueryMs,
    queryEveryMs: timings.queryEveryMs,

    async stayReady(options) {
      do await sessions.renew(options);
      while (await pause(timings.renewEveryMs, options));
    },

    async request({ reference, phone, amountMinor, currency }, options) {
      const payer = walletNumber(phone, '243');
      if (!payer) return refuseForeignNumber(options);
      const body = JSON.stringify({
        ...merchant,
        input_Amount: (amountMinor / 100).toFixed(2),
        input_Currency: currency,
        input_CustomerMSISDN: payer,
        input_TransactionReference: reference,
        input_ThirdPartyConversationID: transactionIdOf(reference),
        input_PurchasedItemsDesc: 'Commande',
      });
      const url = `${account.url}/c2bPayment/singleStage/`;
      const send = (session: string) =>
        callOperator('charge', { url, headers: headersWith(session), body, timeoutMs: timings.pinTimeoutMs }, options);
      return conclude('charge', await sessions.withToken(send, isTurnedAway, options), readCharge, options);
    },

    async query({ reference }, options) {
      function send(session: string) {
        const search = new URLSearchParams({
          ...merchant,
          input_QueryReference: transactionIdOf(reference),
          input_ThirdPartyConversationID: randomBytes(16).toString('hex'),
        });
        const url = `${account.url}/queryTransactionStatus/?${search}`;
        return callOperator('status', { url, headers: headersWith(session), timeoutMs: timings.callTimeoutMs }, options);
      }
      return conclude('status', await sessions.withToken(send, isTurnedAway, options), readStatus, options);
    },
  };
}
