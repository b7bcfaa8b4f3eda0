import { constants, generateKeyPairSync, privateDecrypt, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { eventually } from '../commandLine';

// These simulators follow what integrators have published, and share no code with the gateways. No operator has seen them.

export const newSecret = () => randomBytes(16).toString('hex');

export function rsaKeys(modulusLength) {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength });
  return {
    published: publicKey.export({ format: 'der', type: 'spki' }).toString('base64'),
    /** PKCS#1 v1.5, unpadded here since Node 20 refuses to. Gives nothing for any other encryption. */
    decrypt(base64) {
      try {
        const block = privateDecrypt({ key: privateKey, padding: constants.RSA_NO_PADDING }, Buffer.from(base64, 'base64'));
        return block[0] === 0 && block[1] === 2 ? block.subarray(block.indexOf(0, 2) + 1).toString() : undefined;
      } catch {
        return undefined;
      }
    },
  };
}

/**
 * What the three simulated operators share: a server on loopback, the payers' phones, and the faults.
 * `protocol(operator)` gives `stepOf(request)`, a handler for each step that returns `[status, body]`, and `callback(payment)`.
 */
export async function startSimulator(protocol) {
  const faults = { 'sign-in': [], key: [], charge: [], status: [] };
  let promptsSeen = 0;

  const operator = {
    /** Every prompt that reached a phone. */
    payments: [],
    /** The step of every call received. */
    calls: [],
    /** When each token starts to work. Clear it to expire them. */
    tokens: new Map(),
    /** Every credential and token, to look for in logs. */
    secrets: [],
    callbackUrl: undefined,
    taken: () => operator.payments.filter(payment => payment.state === 'paid'),
    find: id => operator.payments.find(payment => payment.id === id),
    count: step => operator.calls.filter(call => call === step).length,
    nextPrompt: async () => (await eventually(() => operator.payments[promptsSeen], 'a prompt'), operator.payments[promptsSeen++]),

    /**
     * Spoils the next call of a step. `hang` and `lose reply` act on it but never answer, `lose request` does neither,
     * `repeat` receives it twice and answers the second, and `[status, body]` answers that without acting.
     */
    spoil: (step, fault) => void faults[step].push(fault),

    newToken(activeAt = 0) {
      const token = newSecret();
      operator.tokens.set(token, activeAt);
      operator.secrets.push(token);
      return token;
    },
    accepts: token => operator.tokens.get(token) <= Date.now(),

    ringPhone(fields) {
      let answer;
      const answered = new Promise(resolve => (answer = resolve));
      const end = (state, changes = {}) => (Object.assign(payment, { state }, changes), answer(), payment.callBack());
      const payment = {
        ...fields,
        answered,
        state: 'pending',
        receipt: randomBytes(6).toString('hex').toUpperCase(),
        approve: changes => end('paid', changes),
        decline: () => end('failed'),
        /** `claim` is what the callback says, true or not. */
        async callBack(claim = payment.state) {
          if (!operator.callbackUrl) return undefined;
          const { path = '', headers = {}, body } = steps.callback({ ...payment, state: claim });
          const request = { method: 'POST', headers: { 'content-type': 'application/json', ...headers }, body: JSON.stringify(body) };
          const reply = await fetch(operator.callbackUrl + path, request);
          return { status: reply.status, body: await reply.json() };
        },
      };
      operator.payments.push(payment);
      return payment;
    },
  };
  const steps = protocol(operator);

  const server = createServer(async (incoming, outgoing) => {
    const { pathname, searchParams } = new URL(incoming.url, 'http://simulator');
    const { method, headers } = incoming;
    const body = await text(incoming).catch(() => '');
    const bearer = headers.authorization?.match(/^Bearer (.+)/)?.[1];
    const isJson = headers['content-type'] === 'application/json' && body;
    const request = {
      route: `${method} ${pathname}`,
      query: Object.fromEntries(searchParams),
      headers,
      bearer,
      body,
      json: isJson ? JSON.parse(body) : {},
    };
    const step = steps.stepOf(request);
    if (!step) return outgoing.writeHead(404).end('<html>Not found</html>');
    operator.calls.push(step);

    const fault = faults[step].shift();
    if (['hang', 'lose reply', 'repeat'].includes(fault)) void steps[step](request);
    if (fault === 'hang') return;
    if (fault === 'lose reply' || fault === 'lose request') return incoming.socket.destroy();
    const [status, reply] = Array.isArray(fault) ? fault : await steps[step](request);
    outgoing.writeHead(status).end(typeof reply === 'string' ? reply : JSON.stringify(reply));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  return Object.assign(operator, {
    origin: `http://127.0.0.1:${server.address().port}`,
    async stop() {
      if (!server.listening) return;
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  });
}

/** Whether every field is there, and matches its pattern as text. */
export const fits = (fields, patterns) =>
  Object.entries(patterns).every(([name, pattern]) => fields?.[name] !== undefined && pattern.test(fields[name]));
