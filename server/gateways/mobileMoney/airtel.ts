import { createCipheriv, randomBytes, type KeyObject } from 'node:crypto';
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
import { FAILED, type CallOptions, type CallReport, type MobileMoneyGateway } from './gateway';
import { signInAsClient, tokenCache } from './tokens';
import { codeAt, encryptFor, readPublicKey, textAt, transactionIdOf, walletNumber } from './wireFormats';

export interface AirtelAccount {
  /** With no final slash. */
  url: string;
  clientId: string;
  clientSecret: string;
  /** Whether message signing is switched on for the application on the portal. */
  signs: boolean;
  currencies: Currency[];
}

export const AIRTEL_TIMINGS = { callTimeoutMs: CALL_TIMEOUT_MS, chargeTimeoutMs: 30_000, firstQueryMs: 180_000, queryEveryMs: 10_000 };

const TIMED_OUT = 'DP00800001024';
const DUPLICATE = 'ESB000041';

const PROMPTED = waiting('The charge is accepted, and not paid yet.');
const NOT_FOUND = waiting('Airtel does not know this charge, or not yet.');
const AMBIGUOUS = unclear('Airtel does not know yet whether the payment was made.');
const NOT_SET_UP = refused('The application is not set up for the Congo, or has no wallet. Ask Airtel.');
const BAD_CURRENCY = refused('The application cannot take this currency.');
const BAD_NUMBER = declined('Airtel does not accept this number.');

const CODES: Record<string, Reading> = {
  DP00800001000: AMBIGUOUS,
  // "Success" here is that of the request.
  DP00800001001: PROMPTED,
  DP00800001002: declined('The PIN was wrong.'),
  DP00800001003: declined('The payer has reached a limit of their wallet.'),
  DP00800001004: refused('Airtel does not accept this amount.'),
  DP00800001005: declined('The payer typed no PIN.'),
  DP00800001006: PROMPTED,
  DP00800001007: declined('The payer’s balance is too low.'),
  DP00800001008: declined('The payment was refused.'),
  DP00800001009: declined('The payment was refused.'),
  DP00800001010: declined('A wallet is barred or does not exist.'),
  [TIMED_OUT]: AMBIGUOUS,
  DP00800001025: NOT_FOUND,
  DP00800001026: refused('The signature is missing or wrong. Signing must be on both here and on the portal, or on neither.'),
  DP00800001029: declined('The prompt expired.'),
  ESB000010: PROMPTED,
  ESB000033: BAD_NUMBER,
  ESB000035: BAD_CURRENCY,
  ESB000036: BAD_NUMBER,
  [DUPLICATE]: waiting('Airtel already has this charge.'),
  ESB000045: NOT_FOUND,
  ROUTER001: NOT_SET_UP,
  ROUTER003: refused('Airtel found a header or field of the request missing.'),
  ROUTER005: NOT_SET_UP,
  ROUTER006: NOT_SET_UP,
  ROUTER007: NOT_SET_UP,
  ROUTER112: BAD_CURRENCY,
  ROUTER119: BAD_CURRENCY,
};

const STATUSES: Record<string, Reading> = {
  TF: declined('The payment failed.'),
  TE: declined('The prompt expired.'),
  TIP: waiting('The payer has not answered yet.'),
  TA: AMBIGUOUS,
};

const TURNED_AWAY = 'Airtel turned the call away. Check that the application has the Collection product, and allows this server’s address.';

function codeOf({ json }: Reply): string | undefined {
  const older = codeAt(json, 'status', 'result_code');
  return older === DUPLICATE ? older : (codeAt(json, 'status', 'response_code') ?? older);
}

const isTurnedAway = (reply: Reply) => (reply.status === 401 || reply.status === 403) && !readingOf(CODES, codeOf(reply));

/** Airtel refuses under HTTP 200, so only the code counts. */
function readCharge(reply: Reply): Reading {
  if (isTurnedAway(reply)) return refused(TURNED_AWAY);
  const code = codeOf(reply);
  return readingOf(CODES, code) ?? { ...NOT_UNDERSTOOD, code };
}

/** Only the transaction's own status ends a charge: a code alone may be about the query. */
function readStatus(reply: Reply, id: string): Reading {
  const field = (name: string) => codeAt(reply.json, 'data', 'transaction', name);
  const code = codeOf(reply);
  if (isTurnedAway(reply)) return unclear(TURNED_AWAY);
  if (reply.status === 200 && (field('id') ?? id) === id) {
    if (field('status') === 'TS')
      return { result: { outcome: 'paid', receipt: field('airtel_money_id') }, code: 'TS', meaning: 'The payer has paid.' };
    const reading = code !== TIMED_OUT && readingOf(STATUSES, field('status'));
    if (reading) return reading;
  }
  const known = readingOf(CODES, code);
  return { ...(known ?? NOT_UNDERSTOOD), code, result: NOT_UNDERSTOOD.result };
}

/** The body goes in the clear. Its signature is the same bytes under a new AES key, which goes along under Airtel's RSA key. */
function signatureOf(body: string, airtelKey: KeyObject): Record<string, string> {
  const [key, iv] = [randomBytes(32), randomBytes(16)];
  const cipher = createCipheriv('aes-256-cbc', key, iv);
  return {
    'x-signature': Buffer.concat([cipher.update(body), cipher.final()]).toString('base64'),
    'x-key': encryptFor(airtelKey, `${key.toString('base64')}:${iv.toString('base64')}`),
  };
}

/** Airtel Africa's Collection API. */
export function airtelGateway(account: AirtelAccount, timings = AIRTEL_TIMINGS): MobileMoneyGateway {
  const credentials = JSON.stringify({
    client_id: account.clientId,
    client_secret: account.clientSecret,
    grant_type: 'client_credentials',
  });
  const tokens = tokenCache(options =>
    signInAsClient({ url: `${account.url}/auth/oauth2/token`, headers: {}, body: credentials, timeoutMs: timings.callTimeoutMs }, options)
  );

  function call(
    step: CallReport['step'],
    path: string,
    currency: Currency,
    options: CallOptions,
    post?: { body: string; signature?: object }
  ) {
    const timeoutMs = post ? timings.chargeTimeoutMs : timings.callTimeoutMs;
    const headers = { 'X-Country': 'CD', 'X-Currency': currency, ...post?.signature };
    const send = (token: string) =>
      callOperator(
        step,
        { url: account.url + path, headers: { ...headers, authorization: `Bearer ${token}` }, body: post?.body, timeoutMs },
        options
      );
    return tokens.withToken(send, isTurnedAway, options);
  }

  async function signingKey(currency: Currency, options: CallOptions): Promise<KeyObject | undefined> {
    const reply = await call('signing key', '/v1/rsa/encryption-keys', currency, options);
    if (typeof reply === 'string') return undefined;
    const key = readPublicKey(textAt(reply.json, 'data', 'key') ?? '');
    const meaning = key ? 'Airtel gave its public key.' : 'Airtel gave no public key, so the charge cannot be signed.';
    options.report({ step: 'signing key', httpStatus: reply.status, code: codeOf(reply), meaning, alarming: !key });
    return key;
  }

  return {
    currencies: account.currencies,
    firstQueryMs: timings.firstQueryMs,
    queryEveryMs: timings.queryEveryMs,

    async request({ reference, phone, amountMinor, currency }, options) {
      const msisdn = walletNumber(phone, '');
      if (!msisdn) return refuseForeignNumber(options);
      const body = JSON.stringify({
        reference,
        subscriber: { country: 'CD', currency, msisdn },
        transaction: { country: 'CD', currency, amount: amountMinor / 100, id: transactionIdOf(reference) },
      });
      const key = account.signs ? await signingKey(currency, options) : undefined;
      if (account.signs && !key) return FAILED;
      const reply = await call('charge', '/merchant/v2/payments/', currency, options, { body, signature: key && signatureOf(body, key) });
      return conclude('charge', reply, readCharge, options);
    },

    async query({ reference, currency }, options) {
      const id = transactionIdOf(reference);
      const reply = await call('status', `/standard/v1/payments/${id}`, currency, options);
      return conclude('status', reply, answer => readStatus(answer, id), options);
    },
  };
}
