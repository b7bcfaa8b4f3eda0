import { eq } from 'drizzle-orm';
import { charges } from '../db/tables/orders';
import { buildServer } from '../server';
import { eventually } from '../testing/commandLine';
import { gatewayFor, SIMULATORS } from '../testing/operators';
import { caller } from '../testing/people';
import { suspendJobs } from '../testing/reads';
import { checkoutBody, fillCart, placeOrder } from '../testing/shopping';
import { serverForTests } from '../testing/testServer';
import { followCharges } from './chargeQueries';
import { CHARGE_LIFE_MS } from './settling';

const market = serverForTests();
const running = [];
let seller;
beforeAll(async () => {
  await suspendJobs(market.ctx.db);
  seller = await market.seller();
});
afterEach(async () => {
  for (const stop of running.splice(0).reverse()) await stop();
  await market.ctx.db.update(charges).set({ askAt: null });
});

const changeCharge = (reference, change) => market.ctx.db.update(charges).set(change).where(eq(charges.reference, reference));
const chargeRow = async reference => (await market.ctx.db.select().from(charges).where(eq(charges.reference, reference)))[0];

/** A buyer with an unpaid order, and a simulated operator. `start` adds a server, with its own gateway and tokens, on the same database. */
async function scene(name, { simulate = {}, settings = {}, timings = {} } = {}) {
  const operator = await SIMULATORS[name](simulate);
  running.push(operator.stop);
  async function start() {
    const { app, ctx } = await buildServer({
      ...market.ctx,
      database: { ...market.database, close: async () => {} },
      logLevel: 'silent',
      mobileMoney: { [name]: gatewayFor(name, { ...operator.settings, ...settings }, timings) },
      settings: { ...market.ctx.settings, orangeCallbackPassword: operator.settings.ORANGE_CALLBACK_PASSWORD },
    });
    running.push(() => app.close());
    const url = await app.listen({ port: 0, host: '127.0.0.1' });
    const asBuyer = caller(url, buyer.accessToken);
    const pay = async (headers = {}) => (await asBuyer.post(`/orders/${order.id}/pay`, { operator: name }, headers)).paymentRef;
    return { ctx, url, asBuyer, pay, callbackUrl: `${url}/mobile-money/${name}`, stop: () => app.close() };
  }

  const buyer = await market.buyer();
  const item = await market.publish(seller, { stock: 5 });
  const order = await placeOrder(buyer, [item], { payMethod: name });
  const current = () => buyer.get(`/orders/${order.id}`);
  /** Has these servers do their rounds until the order is as described. */
  const until = (isAwaited, ...servers) =>
    eventually(async () => {
      await Promise.all(servers.map(server => followCharges(server.ctx)));
      const seen = await current();
      return isAwaited(seen) && seen;
    }, isAwaited.toString());

  async function expectPaidOnce(...servers) {
    expect(await until(({ payStatus }) => payStatus === 'paid', ...servers)).toMatchObject({ status: 'placed', refundDue: false });
    expect(operator.taken()).toMatchObject([{ amount: order.totalMinor / 100, currency: 'CDF' }]);
    expect((await seller.get(`/orders/${order.id}`)).transfers).toMatchObject([{ payee: 'seller', amountMinor: order.totalMinor }]);
    expect((await seller.get(`/listings/${item.id}`)).stock).toBe(4);
  }
  return { operator, buyer, item, order, start, current, until, expectPaidOnce };
}

const hasFailed = ({ payStatus }) => payStatus === 'failed';

describe.each(Object.keys(SIMULATORS))('%s', name => {
  test('two servers, asked at once, prompt the payer once and reply before the PIN', async () => {
    const { operator, start, expectPaidOnce } = await scene(name);
    const servers = [await start(), await start()];
    const references = await Promise.all([...servers, ...servers].map(server => server.pay()));
    expect(new Set(references).size).toBe(1);
    const prompt = await operator.nextPrompt();
    await prompt.approve();
    await expectPaidOnce(...servers);
    expect(operator.count('charge')).toBe(1);
    expect((await chargeRow(references[0])).receipt).toBe(prompt.receipt);
  });

  test('a decline frees the order, a repeat of that request prompts nobody, and a retry pays', async () => {
    const { operator, start, until, expectPaidOnce } = await scene(name);
    const server = await start();
    const first = await server.pay({ 'idempotency-key': 'once' });
    await (await operator.nextPrompt()).decline();
    await until(hasFailed, server);
    expect(await server.pay({ 'idempotency-key': 'once' })).toBe(first);
    expect(await server.pay()).not.toBe(first);
    await (await operator.nextPrompt()).approve();
    await expectPaidOnce(server);
    expect(operator.count('charge')).toBe(2);
  });

  test.each(['lose reply', 'repeat'])('"%s", then a query that hangs and one that fails, lose nothing', async fault => {
    const { operator, start, expectPaidOnce } = await scene(name);
    const server = await start();
    operator.spoil('charge', fault);
    operator.spoil('status', 'hang');
    operator.spoil('status', [502, '<html>Bad gateway</html>']);
    await server.pay();
    await (await operator.nextPrompt()).approve();
    await expectPaidOnce(server);
  });

  test('a payment made while the server is down is found after a restart', async () => {
    const { operator, start, current, expectPaidOnce } = await scene(name);
    const before = await start();
    operator.spoil('charge', 'hang');
    const reference = await before.pay();
    const prompt = await operator.nextPrompt();
    await before.stop();
    expect(await current()).toMatchObject({ payStatus: 'pending', charging: true });
    await prompt.approve();

    const after = await start();
    expect(await after.pay()).toBe(reference);
    await expectPaidOnce(after);
  });

  test('a late answer, after a retry has paid, is owed back to the number that paid', async () => {
    const { operator, order, start, until, expectPaidOnce } = await scene(name, { simulate: { asynchronous: true } });
    const server = await start();
    const first = await server.pay();
    const forgotten = await operator.nextPrompt();
    await changeCharge(first, { startedAt: new Date(Date.now() - CHARGE_LIFE_MS) });
    await until(hasFailed, server);
    await server.pay();
    await (await operator.nextPrompt()).approve();
    await expectPaidOnce(server);

    operator.callbackUrl = server.callbackUrl;
    await forgotten.approve();
    expect(await until(({ refundDue }) => refundDue, server)).toMatchObject({
      status: 'placed',
      transfers: [{ id: first, sender: 'site', state: 'due', amountMinor: order.totalMinor, phone: order.phone }],
    });
  });

  test('no query comes before its time unless a callback does, and a callback is not believed', async () => {
    const timings = { firstQueryMs: 180_000, queryEveryMs: 180_000 };
    const { operator, start, current, expectPaidOnce } = await scene(name, { simulate: { asynchronous: true }, timings });
    const [one, other] = [await start(), await start()];
    operator.callbackUrl = other.callbackUrl;
    const reference = await one.pay();
    const prompt = await operator.nextPrompt();
    expect((await chargeRow(reference)).askAt.getTime()).toBeGreaterThan(Date.now() + 60_000);

    for (const [round, lie] of ['paid', 'failed'].entries()) {
      expect((await prompt.callBack(lie)).status).toBe(200);
      await Promise.all([followCharges(one.ctx), followCharges(other.ctx)]);
      await eventually(() => operator.count('status') > round);
      expect(await current()).toMatchObject({ payStatus: 'pending', charging: true });
    }
    await prompt.approve();
    await expectPaidOnce(one, other);
    await prompt.callBack();
    expect([operator.count('status'), (await chargeRow(reference)).askAt]).toEqual([3, null]);
  });

  test('credentials that the operator refuses fail the charge without a wait', async () => {
    const settings = { MPESA_API_KEY: 'revoked', AIRTEL_CLIENT_SECRET: 'revoked', ORANGE_CLIENT_SECRET: 'revoked' };
    const own = Object.fromEntries(Object.entries(settings).filter(([key]) => key.toLowerCase().startsWith(name)));
    const { start, until } = await scene(name, { settings: own });
    await (await start()).pay();
    expect((await until(hasFailed)).charging).toBe(false);
  });
});

test('M-Pesa’s own reply pays the order, with no query', async () => {
  const { operator, start, expectPaidOnce } = await scene('mpesa');
  await (await start()).pay();
  await (await operator.nextPrompt()).approve();
  await expectPaidOnce();
  expect(operator.count('status')).toBe(0);
});

test('a failure that the operator takes back is found later, even if a query goes unanswered', async () => {
  const { operator, start, until, expectPaidOnce } = await scene('airtel');
  const server = await start();
  const reference = await server.pay();
  const prompt = await operator.nextPrompt();
  await prompt.decline();
  await until(hasFailed, server);
  async function skipToNextQuery() {
    expect((await chargeRow(reference)).askAt.getTime()).toBeGreaterThan(Date.now());
    await changeCharge(reference, { askAt: new Date() });
  }
  const asked = operator.count('status');
  operator.spoil('status', [502, '<html>Bad gateway</html>']);
  await skipToNextQuery();
  await until(() => operator.count('status') > asked, server);
  await prompt.approve();
  await skipToNextQuery();
  await expectPaidOnce(server);
});

test.each([
  [{ amount: 250 }, { amountMinor: 25_000, currency: 'CDF' }],
  [{ currency: 'USD' }, { amountMinor: 2_500_000, currency: 'USD' }],
])('a payment of %j does not pay the order, and is owed back as it came', async (changes, taken) => {
  const { operator, start, until } = await scene('orange');
  const server = await start();
  await server.pay();
  await (await operator.nextPrompt()).approve(changes);
  expect(await until(hasFailed, server)).toMatchObject({ charging: false, refundDue: true, transfers: [{ ...taken, state: 'due' }] });
});

test('an operator is offered only for its currencies', async () => {
  const { item, order, start } = await scene('mpesa', { settings: { MPESA_CURRENCIES: 'usd' } });
  const { asBuyer } = await start();
  expect(await asBuyer.get('/info')).toMatchObject({ payMethods: ['mpesa', 'cod'], payCurrencies: { mpesa: ['USD'] } });
  expect((await asBuyer.send('POST', `/orders/${order.id}/pay`, { operator: 'mpesa' })).body.fields).toEqual({ operator: 'not_offered' });

  await fillCart(asBuyer, [item, await market.publish(seller, { currency: 'USD', priceMinor: 1000 })]);
  const checkOut = () => asBuyer.send('POST', '/orders', checkoutBody({ payMethod: 'mpesa' }));
  expect((await checkOut()).body.fields).toEqual({ payMethod: 'not_offered' });
  await asBuyer.put(`/cart/${item.id}`, { qty: 0 });
  expect((await checkOut()).status).toBe(201);
});

test('Orange’s tests of the callback address pass', async () => {
  const { operator, start } = await scene('orange');
  const { callbackUrl } = await start();
  const right = operator.callbackHeader;
  for (const path of ['/orangeMoneyProvTest', '/notifications', '/mandates/activation/notifications']) {
    const tries = [{}, { authorization: 'Basic d3Jvbmc6d3Jvbmc=' }, { authorization: `${right}%` }, { authorization: right }];
    tries.push({ authorization: right, 'content-type': 'application/x-www-form-urlencoded' });
    const replies = await Promise.all(tries.map(headers => caller(callbackUrl).send('POST', path, undefined, headers)));
    expect(replies.map(reply => reply.status)).toEqual([401, 401, 401, 200, 200]);
  }
});

test('callbacks of any shape are acknowledged, and a flood of them stops prompting queries', async () => {
  const { operator, start } = await scene('mpesa', { simulate: { asynchronous: true } });
  const server = await start();
  for (const body of [null, [], 'text', { input_ThirdPartyConversationID: 'marketplace\0' }, { input_ThirdPartyConversationID: {} }]) {
    expect(await caller(server.callbackUrl).post('', body)).toMatchObject({ output_ResponseCode: '0' });
  }
  operator.callbackUrl = server.callbackUrl;
  const reference = await server.pay();
  const prompt = await operator.nextPrompt();
  for (let count = 0; count < 10; count++) await prompt.callBack();
  await changeCharge(reference, { askAt: null });
  expect((await prompt.callBack()).body).toMatchObject({
    output_ThirdPartyConversationID: prompt.id,
    output_OriginalConversationID: 'c0ffee',
  });
  expect((await chargeRow(reference)).askAt).toBeNull();
});
