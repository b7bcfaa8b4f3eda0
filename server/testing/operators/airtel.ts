import { createDecipheriv } from 'node:crypto';
import { fits, newSecret, rsaKeys, startSimulator } from './simulator';

const keys = rsaKeys(1024);

function isSigned({ headers, body }) {
  try {
    const [key, iv] = keys.decrypt(headers['x-key']).split(':');
    const decipher = createDecipheriv('aes-256-cbc', Buffer.from(key, 'base64'), Buffer.from(iv, 'base64'));
    return decipher.update(headers['x-signature'], 'base64', 'utf8') + decipher.final('utf8') === body;
  } catch {
    return false;
  }
}

/** A simulator of Airtel's Collection API, for tests. */
export async function simulateAirtel({ signing = true } = {}) {
  const [clientId, clientSecret] = [newSecret(), newSecret()];
  const collection = (ending, success, data = undefined, older = success ? 'ESB000010' : 'ESB000001') => [
    200,
    { data, status: { code: '200', success, response_code: `DP00800001${ending}`, result_code: older } },
  ];

  const operator = await startSimulator(({ newToken, accepts, ringPhone, find }) => {
    function refusalOf({ bearer, headers }) {
      if (!accepts(bearer)) return [401, { error: 'invalid_token' }];
      if (!fits(headers, { 'x-country': /^CD$/, 'x-currency': /^(CDF|USD)$/ }))
        return [400, { status: { success: false, response_code: 'ROUTER003' } }];
    }

    return {
      stepOf: ({ route }) =>
        route.startsWith('GET /standard/v1/payments/')
          ? 'status'
          : { 'POST /auth/oauth2/token': 'sign-in', 'GET /v1/rsa/encryption-keys': 'key', 'POST /merchant/v2/payments/': 'charge' }[route],

      'sign-in': ({ json }) =>
        json.client_id === clientId && json.client_secret === clientSecret && json.grant_type === 'client_credentials'
          ? [200, { access_token: newToken(), expires_in: '180', token_type: 'bearer' }]
          : [400, { error: 'invalid_client' }],

      key: request =>
        refusalOf(request) ?? [
          200,
          { data: { key_id: 1, key: keys.published }, status: { success: true, response_code: 'DP02010001001' } },
        ],

      charge(request) {
        const { subscriber, transaction } = request.json;
        const currency = request.headers['x-currency'];
        const refusal = refusalOf(request);
        if (refusal) return refusal;
        if (signing && !isSigned(request)) return [403, collection('026', false)[1]];
        if (!fits(request.json, { reference: /^[A-Za-z\d]{1,64}$/ }) || !fits(transaction, { id: /^[A-Za-z\d]{1,64}$/ }))
          return collection('008', false);
        if (!fits(subscriber, { msisdn: /^\d{9}$/ })) return collection('010', false);
        if (typeof transaction.amount !== 'number' || transaction.amount <= 0 || transaction.currency !== currency)
          return collection('004', false);
        if (find(transaction.id)) return collection('005', false, undefined, 'ESB000041');
        ringPhone({ id: transaction.id, payer: subscriber.msisdn, amount: transaction.amount, currency });
        return collection('006', true, { transaction: { id: transaction.id, status: 'SUCCESS' } });
      },

      status(request) {
        const refusal = refusalOf(request);
        if (refusal) return refusal;
        const payment = find(request.route.split('/').at(-1));
        if (payment?.currency !== request.headers['x-currency']) return collection('025', false, undefined, 'ESB000045');
        const [status, ending] = { pending: ['TIP', '006'], paid: ['TS', '001'], failed: ['TF', '008'] }[payment.state];
        return collection(ending, true, {
          transaction: { id: payment.id, status, ...(status === 'TS' && { airtel_money_id: payment.receipt }) },
        });
      },

      callback: ({ id, state, receipt }) => ({
        body: { transaction: { id, status_code: state === 'paid' ? 'TS' : 'TF', airtel_money_id: receipt } },
      }),
    };
  });
  operator.secrets.push(clientSecret);
  return Object.assign(operator, {
    settings: {
      AIRTEL_URL: operator.origin,
      AIRTEL_CLIENT_ID: clientId,
      AIRTEL_CLIENT_SECRET: clientSecret,
      AIRTEL_SIGNING: signing ? 'on' : 'off',
      AIRTEL_CURRENCIES: 'CDF,USD',
    },
  });
}
