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

(canServe ? test : test.skip)('a process killed in the middle of two charges loses neither, and the logs hold no secret', async () => {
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

  // M-Pesa's session takes half a minute to start, so its charges are left to the tests that set the timings.
  const prompts = [];
  for (const name of ['airtel', 'orange']) {
    const order = await placeOrder(buyer, [item], { payMethod: name });
    operators[name].spoil('charge', 'hang');
    operators[name].callbackUrl = `${other.url}/mobile-money/${name}`;
    await caller(doomed.url, buyer.accessToken).post(`/orders/${order.id}/pay`, { operator: name });
    prompts.push(await operators[name].nextPrompt());
  }
  process.kill(Number((await doomed.printed(/"pid":(\d+),[^\n]*listening/))[1]), 'SIGKILL');
  for (const prompt of prompts) await prompt.approve();

  await eventually(async () => (await buyer.get('/orders')).items.every(order => order.payStatus === 'paid'), 'both payments');
  expect((await moderator.get('/moderation/ledger')).totals).toMatchObject([{ collectedMinor: 5_000_000, heldMinor: 5_000_000 }]);
  expect(Object.values(operators).map(operator => operator.count('charge'))).toEqual([0, 1, 1]);

  const ends = await Promise.all([doomed.stop(), other.stop()]);
  const output = ends.map(end => end.output).join('');
  expect(ends[1].code).toBe(0);
  expect(output).toContain('mobile money: The payer has paid.');
  for (const secret of [...Object.values(operators).flatMap(operator => operator.secrets), '812345678'])
    expect(output).not.toContain(secret);
});
