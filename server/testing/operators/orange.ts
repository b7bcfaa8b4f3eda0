import { fits, newSecret, startSimulator } from './simulator';

const basic = (user, password) => `Basic ${Buffer.from(`${user}:${password}`).toString('base64')}`;

/** A simulator of the Orange Money Business API, for tests. */
export async function simulateOrange({ country = 'cd', service = 'debit' } = {}) {
  const base = `/om_partner_api/v1/${country}`;
  const [clientId, clientSecret, callbackPassword] = [newSecret(), newSecret(), newSecret()];
  const callbackHeader = basic('orange', callbackPassword);
  const expired = [401, { code: 42, message: 'Expired credentials' }];
  const described = ({ id, state, payer, amount, currency, receipt }) => ({
    status: { pending: 'PENDING', paid: 'SUCCESS', failed: 'FAILED' }[state],
    transactionData: { transactionId: id, txnId: receipt, type: service, peerId: payer, amount, currency, country },
  });

  const operator = await startSimulator(({ newToken, accepts, ringPhone, find }) => ({
    stepOf({ route }) {
      if (route.startsWith(`GET ${base}/${service}/transactions/`)) return 'status';
      return { 'POST /oauth/v3/token': 'sign-in', [`POST ${base}/debit`]: 'charge', [`POST ${base}/withdraw`]: 'charge' }[route];
    },

    'sign-in': ({ headers, body }) =>
      headers.authorization === basic(clientId, clientSecret) &&
      headers['content-type'] === 'application/x-www-form-urlencoded' &&
      body === 'grant_type=client_credentials'
        ? [200, { token_type: 'Bearer', access_token: newToken(), expires_in: 3600 }]
        : [401, { error: 'invalid_client' }],

    charge({ route, bearer, json }) {
      const isSandbox = country === 'sx';
      if (!accepts(bearer)) return expired;
      if (!route.endsWith(service)) return [403, { code: 70 }];
      if (typeof json.amount !== 'number' || json.peerIdType !== 'msisdn') return [400, { code: 23 }];
      if (!fits(json, { peerId: isSandbox ? /^\d{10}$/ : /^\d{9}$/, transactionId: /^[A-Za-z\d-]{1,36}$/ })) return [400, { code: 24 }];
      if (!fits(json, isSandbox ? { currency: /^OUV$/, amount: /^\d+$/ } : { currency: /^(CDF|USD)$/, amount: /^\d+(\.\d\d?)?$/ }))
        return [400, { code: 30 }];
      // Orange rejects a repeat, but with what status is not published.
      if (find(json.transactionId)) return [409, { code: 69 }];
      return [202, described(ringPhone({ id: json.transactionId, payer: json.peerId, amount: json.amount, currency: json.currency }))];
    },

    status({ route, bearer }) {
      if (!accepts(bearer)) return expired;
      const payment = find(route.split('/').at(-1));
      return payment ? [200, described(payment)] : [404, { code: 60 }];
    },

    callback: payment => ({ path: '/notifications', headers: { authorization: callbackHeader }, body: described(payment) }),
  }));
  operator.secrets.push(clientSecret, callbackPassword, callbackHeader.slice(6), basic(clientId, clientSecret).slice(6));
  return Object.assign(operator, {
    callbackHeader,
    settings: {
      ORANGE_URL: operator.origin + base,
      ORANGE_CLIENT_ID: clientId,
      ORANGE_CLIENT_SECRET: clientSecret,
      ORANGE_CALLBACK_PASSWORD: callbackPassword,
      ORANGE_SERVICE: service,
      ORANGE_CURRENCIES: 'CDF,USD',
    },
  });
}
