import { eventually, workshop } from '../testing/commandLine';
import { canServe, startKannel } from '../testing/kannel';
import { SIMULATORS } from '../testing/operators';
import { caller, peopleAt } from '../testing/people';
import { placeOrder } from '../testing/shopping';

jest.setTimeout(240_000);
const shop = workshop();
afterAll(shop.clear);

async function simulate(name, options = {}) {
  const operator = await SIMULATORS[name](options);
  shop.atEnd(operator.stop);
  return operator;
}

test('serve refuses a sandbox, whose play money would pay real orders', async () => {
  const { settings } = await simulate('mpesa', { environment: 'sandbox' });
  expect(await shop.run(['serve'], settings)).toEqual({ code: 1, output: expect.stringContaining('MPESA_URL is a sandbox') });
});

(canServe ? test : test.skip)('a process killed during a charge with each operator loses none, and logs no secret', async () => {
  const kannel = await startKannel(shop);
  const operators = { mpesa: await simulate('mpesa'), airtel: await simulate('airtel'), orange: await simulate('orange') };
  const settings = { ...(await shop.serveSettings()), KANNEL_URL: kannel.KANNEL_URL, LOG_LEVEL: 'debug' };
  for (const operator of Object.values(operators)) Object.assign(settings, operator.settings);
  const [doomed, other] = await Promise.all([shop.serve(settings), shop.serve(settings)]);
  expect((await caller(other.url).get('/info')).payMethods).toEqual(['mpesa', 'orange', 'airtel', 'cod']);

  const [seller, buyer, moderator] = [await kannel.signIn(other.url), await kannel.signIn(other.url), await kannel.signIn(other.url)];
  await shop.run(['moderator', 'add', moderator.phone], settings);
  await seller.patch('/me', { name: 'Mado', city: 'kinshasa' });
  await seller.post('/shops', { name: 'Chez Mado' });
  const item = await peopleAt(other.url).submit({ ...seller, photo: await seller.upload() }, { stock: 5 });
  await moderator.post(`/moderation/listings/${item.id}/decision`, { decision: 'approve', version: item.version });

  // M-Pesa comes last, since its session takes half a minute to start.
  const prompts = [];
  for (const name of ['airtel', 'orange', 'mpesa']) {
    const order = await placeOrder(buyer, [item], { payMethod: name });
    operators[name].spoil('charge', 'hang');
    operators[name].callbackUrl = `${other.url}/mobile-money/${name}`;
    const payAt = async ({ url }) => (await caller(url, buyer.accessToken).post(`/orders/${order.id}/pay`, { operator: name })).paymentRef;
    const reference = await payAt(doomed);
    expect(await payAt(other)).toBe(reference);
    prompts.push(await operators[name].nextPrompt());
  }
  process.kill(Number((await doomed.printed(/"pid":(\d+),[^\n]*listening/))[1]), 'SIGKILL');
  for (const prompt of prompts) await prompt.approve();

  await eventually(async () => (await buyer.get('/orders')).items.every(order => order.payStatus === 'paid'), 'the payments');
  expect((await moderator.get('/moderation/ledger')).totals).toMatchObject([{ collectedMinor: 7_500_000, heldMinor: 7_500_000 }]);
  expect(Object.values(operators).map(operator => operator.count('charge'))).toEqual([1, 1, 1]);

  const ends = await Promise.all([doomed.stop(), other.stop()]);
  const output = ends.map(end => end.output).join('');
  expect(ends[1].code).toBe(0);
  expect(output).toContain('mobile money: The payer has paid.');
  for (const secret of [...Object.values(operators).flatMap(operator => operator.secrets), '812345678'])
    expect(output).not.toContain(secret);
});
