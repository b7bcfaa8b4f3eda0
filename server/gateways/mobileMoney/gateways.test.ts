import fc from 'fast-check';
import { newId } from '../../db/columns';
import { eventually } from '../../testing/commandLine';
import { gatewayFor, SIMULATORS } from '../../testing/operators';

const running = [];
afterEach(() => Promise.all(running.splice(0).map(stop => stop())));

async function connect(name, { simulate = {}, settings = {}, timings = {} } = {}) {
  const operator = await SIMULATORS[name](simulate);
  const gateway = gatewayFor(name, { ...operator.settings, ...settings }, timings);
  const stopping = new AbortController();
  running.push(() => (stopping.abort(), operator.stop()));
  const reports = [];
  const options = { signal: stopping.signal, report: call => reports.push(call) };
  const charge = { reference: newId(), phone: '+243812345678', amountMinor: 1999, currency: 'USD', startedAt: new Date() };
  return {
    ...{ operator, gateway, options, reports },
    request: (changes = {}) => gateway.request({ ...charge, ...changes }, options),
    query: (changes = {}) => gateway.query({ ...charge, ...changes }, options),
  };
}

describe.each([
  ['mpesa', '243812345678', 'MPESA_API_KEY'],
  ['airtel', '812345678', 'AIRTEL_CLIENT_SECRET'],
  ['orange', '812345678', 'ORANGE_CLIENT_SECRET'],
])('%s', (name, payer, secretSetting) => {
  test.each([
    [{ amountMinor: 1999, currency: 'USD' }, 19.99],
    [{ amountMinor: 125_000_000, currency: 'CDF' }, 1_250_000],
  ])('asks for %j, and is paid only once the payer approves', async (price, amount) => {
    const { operator, request, query, reports } = await connect(name);
    const requested = request(price);
    const prompt = await operator.nextPrompt();
    expect(prompt).toMatchObject({ payer, amount, currency: price.currency });
    expect(await query(price)).toEqual({ outcome: 'pending' });

    await prompt.approve();
    expect((await requested).outcome).toBe(name === 'mpesa' ? 'paid' : 'pending');
    expect(await query(price)).toMatchObject({ outcome: 'paid', receipt: prompt.receipt });
    expect(operator.count('sign-in')).toBe(1);
    expect(reports.filter(call => call.alarming)).toEqual([]);
    for (const secret of [...operator.secrets, '812345678']) expect(JSON.stringify(reports)).not.toContain(secret);
  });

  test('a declined prompt fails, and is not sent again', async () => {
    const { operator, request, query } = await connect(name);
    const requested = request();
    await (await operator.nextPrompt()).decline();
    expect((await requested).outcome).toBe(name === 'mpesa' ? 'failed' : 'pending');
    expect(await query()).toEqual({ outcome: 'failed' });
    expect(operator.count('charge')).toBe(1);
  });

  test.each(['hang', 'lose reply', 'repeat'])('"%s" leaves the charge open, and a query finds the one payment', async fault => {
    const timings = fault === 'hang' ? { chargeTimeoutMs: 1000, pinTimeoutMs: 1000 } : {};
    const { operator, request, query } = await connect(name, { timings });
    operator.spoil('charge', fault);
    expect(await request()).toEqual({ outcome: 'pending' });
    await (await operator.nextPrompt()).approve();
    expect((await query()).outcome).toBe('paid');
    expect(operator.payments).toHaveLength(1);
  });

  test('a charge that the operator never heard of has not failed', async () => {
    const { operator, request, query } = await connect(name);
    operator.spoil('charge', 'lose request');
    expect([await request(), await query()]).toEqual([{ outcome: 'pending' }, { outcome: 'pending' }]);
    expect(operator.count('charge')).toBe(1);
  });

  test('an expired token is replaced, and the payer prompted once', async () => {
    const { operator, request, query } = await connect(name, { simulate: { asynchronous: true, signing: false } });
    await query();
    operator.tokens.clear();
    expect(await request()).toEqual({ outcome: 'pending' });
    await (await operator.nextPrompt()).approve();
    operator.tokens.clear();
    expect((await query()).outcome).toBe('paid');
    expect([operator.payments.length, operator.count('sign-in')]).toEqual([1, 3]);
  });

  test('a charge that cannot have left fails at once, but a query that cannot says nothing', async () => {
    const wrong = await connect(name, { settings: { [secretSetting]: 'mistyped' } });
    const down = await connect(name);
    await down.operator.stop();
    for (const { request, query, reports, operator } of [wrong, down]) {
      expect([await request(), await query()]).toEqual([{ outcome: 'failed' }, { outcome: 'pending' }]);
      expect(reports[0]).toMatchObject({ step: 'sign-in', alarming: true });
      expect(operator.count('charge')).toBe(0);
    }
  });

  test('another country’s number is not sent', async () => {
    const { operator, request } = await connect(name);
    expect(await request({ phone: '+242061234567' })).toEqual({ outcome: 'failed' });
    expect(operator.calls).toEqual([]);
  });

  test('an unknown answer is neither a failure nor a success', async () => {
    const { operator, request, query } = await connect(name, { simulate: { signing: false } });
    const word = fc.constantFrom('', 'constructor', 'INS-77', 'DP00800001099', 'OK', 'ts', 7, null, true, []);
    const lookalike = word.map(said => ({
      output_ResponseCode: said,
      code: said,
      status: { response_code: said },
      data: { transaction: { status: said } },
    }));
    const body = fc.oneof(fc.constantFrom('', '<html>Bad gateway</html>', '{"status":'), fc.jsonValue(), lookalike);
    const answers = fc.tuple(fc.constantFrom(200, 201, 302, 408, 409, 500, 502, 503, 504), body);
    const property = fc.asyncProperty(answers, async answer => {
      operator.spoil('charge', answer);
      operator.spoil('status', answer);
      expect([await request(), await query()]).toEqual([{ outcome: 'pending' }, { outcome: 'pending' }]);
    });
    await fc.assert(property, { seed: 243, numRuns: 40 });
  });
});

describe('M-Pesa', () => {
  test('waits for a new session to start, once for all who need it', async () => {
    const { operator, query } = await connect('mpesa', { simulate: { activationMs: 100 }, timings: { activationMs: 120 } });
    await Promise.all([query(), query(), query()]);
    expect(operator.calls).toEqual(['sign-in', 'status', 'status', 'status']);
  });

  test('keeps a session ready, and goes on doing so after a sign-in fails', async () => {
    const { operator, gateway, options } = await connect('mpesa', { timings: { renewEveryMs: 20 } });
    operator.spoil('sign-in', 'lose request');
    void gateway.stayReady(options);
    await eventually(() => operator.tokens.size > 1);
    expect(new Set(operator.calls)).toEqual(new Set(['sign-in']));
  });

  test('an origin that is not trusted is named', async () => {
    const { request, reports } = await connect('mpesa', { settings: { MPESA_ORIGIN: '*' } });
    await request();
    expect(reports).toMatchObject([{ httpStatus: 403, meaning: expect.stringContaining('trusted source') }]);
  });

  test.each([
    [422, 'INS-2006', 'failed'],
    [400, 'INS-26', 'failed'],
    [500, 'INS-1', 'pending'],
    [408, 'INS-9', 'pending'],
    [401, 'INS-77', 'pending'],
  ])('%i %s leaves a charge %s, and says nothing in reply to a query', async (status, code, outcome) => {
    const { operator, request, query } = await connect('mpesa');
    for (const step of ['charge', 'status']) operator.spoil(step, [status, { output_ResponseCode: code }]);
    expect([await request(), await query()]).toEqual([{ outcome }, { outcome: 'pending' }]);
    expect(operator.count('charge')).toBe(1);
  });

  test('a reversed payment is not paid', async () => {
    const { operator, request, query } = await connect('mpesa', { simulate: { asynchronous: true } });
    await request();
    await (await operator.nextPrompt()).approve({ reversed: true });
    expect(await query()).toEqual({ outcome: 'failed' });
  });
});

describe('Airtel', () => {
  const answer = (code, transaction = undefined) => [200, { data: { transaction }, status: { success: false, response_code: code } }];

  test('a refusal under HTTP 200 fails a charge, but only a status ends one that is under way', async () => {
    const { operator, request, query } = await connect('airtel');
    for (const step of ['charge', 'status']) operator.spoil(step, answer('DP00800001007'));
    expect([await request(), await query()]).toEqual([{ outcome: 'failed' }, { outcome: 'pending' }]);
  });

  test.each([
    ['DP00800001029', { status: 'TE' }, 'failed'],
    ['DP00800001000', { status: 'TA' }, 'pending'],
    ['DP00800001024', { status: 'TF' }, 'pending'],
    ['DP00800001001', { status: 'TS', id: 'another' }, 'pending'],
  ])('%s with %j is %s', async (code, transaction, outcome) => {
    const { operator, query } = await connect('airtel');
    operator.spoil('status', answer(code, transaction));
    expect(await query()).toEqual({ outcome });
  });

  test('an unsigned charge that needed signing is explained, and not sent again', async () => {
    const { operator, request, reports } = await connect('airtel', { settings: { AIRTEL_SIGNING: 'Off' } });
    expect(await request()).toEqual({ outcome: 'failed' });
    expect(reports.at(-1)).toMatchObject({ code: 'DP00800001026', meaning: expect.stringContaining('Signing') });
    expect(operator.calls).toEqual(['sign-in', 'charge']);
  });
});

describe('Orange', () => {
  test.each([
    [{ amount: 1.99 }, { outcome: 'paid', taken: { amountMinor: 199, currency: 'USD' } }],
    [{ currency: 'CDF' }, { outcome: 'paid', taken: { amountMinor: 1999, currency: 'CDF' } }],
    [{ amount: '19.99' }, { outcome: 'paid', taken: { amountMinor: 1999, currency: 'USD' } }],
    [{ currency: 'OUV' }, { outcome: 'pending' }],
    [{ amount: 'many' }, { outcome: 'pending' }],
  ])('a payment of %j is given as it was made', async (changes, result) => {
    const { operator, request, query } = await connect('orange');
    await request();
    await (await operator.nextPrompt()).approve(changes);
    expect(await query()).toMatchObject(result);
  });

  test('the wrong service is explained, and the other works', async () => {
    const wrong = await connect('orange', { simulate: { service: 'withdraw' }, settings: { ORANGE_SERVICE: 'debit' } });
    expect(await wrong.request()).toEqual({ outcome: 'failed' });
    expect(wrong.reports.at(-1)).toMatchObject({ code: '70', alarming: true });
    expect(await (await connect('orange', { simulate: { service: 'withdraw' } })).request()).toEqual({ outcome: 'pending' });
  });
});
