import { readFile } from 'node:fs/promises';
import { eventually } from '../server/testing/commandLine';
import { advanceOrder, placeOrder, receiveOrder } from '../server/testing/shopping';
import { DESKTOP, expect, expectAccessible, shown, test } from './support/fixtures';

const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });

test('a moderator records a payout and a refund, and each payee answers', async ({ market, openAs }) => {
  const [seller, buyer] = await Promise.all([market.seller({ name: '=Étoffes du fleuve' }), market.buyer({ name: 'Espérance' })]);
  const item = await market.publish(seller, { stock: 2 });
  const orders = [await placeOrder(buyer, [item], { payMethod: 'mpesa' }), await placeOrder(buyer, [item], { payMethod: 'orange' })];
  for (const { id, payMethod } of orders) await buyer.post(`/orders/${id}/pay`, { operator: payMethod });
  await eventually(async () => (await buyer.get('/orders')).items.every(order => order.payStatus === 'paid'));
  await receiveOrder(seller, buyer, orders[0]);
  await advanceOrder(seller, orders[1], 'cancelled');

  const moderating = await openAs(await market.moderator(), '/staff/ledger', { viewport: { ...DESKTOP.viewport, height: 2000 } });
  const selling = await openAs(seller, '/my/payouts');
  const buying = await openAs(buyer, `/my/orders/${orders[1].id}`);
  async function record(payee, reference) {
    const card = moderating.locator('div', { has: shown(moderating, payee) }).filter({ has: button(moderating, 'Record transfer') });
    await button(card.last(), 'Record transfer').click();
    await moderating.getByRole('textbox', { name: 'Transfer’s reference' }).fill(reference);
    await button(moderating.getByRole('dialog'), 'Save').click();
    await expect(shown(moderating, payee)).toHaveCount(0);
  }
  await expect(shown(moderating, 'To the buyer: Espérance')).toBeVisible();
  await expectAccessible(moderating);

  await record('To the seller: =Étoffes du fleuve', 'MP240117');
  await expectAccessible(selling);
  await button(selling, /Reference MP240117/).click();
  await button(selling, 'I received it').click();
  await expect.poll(async () => (await seller.get('/me/payouts')).items).toMatchObject([{ state: 'received' }]);

  await record('To the buyer: Espérance', 'OM1');
  await expect(shown(buying, 'Refund due')).toHaveCount(0);
  await button(buying, 'It did not arrive').click();
  await moderating.getByText('Not received', { exact: true }).click();
  await record('To the buyer: Espérance', 'OM2');
  await expect(shown(buying, /Reference OM2$/)).toBeVisible();

  const [download] = await Promise.all([moderating.waitForEvent('download'), button(moderating, 'Export CSV').click()]);
  expect(download.suggestedFilename()).toBe('ledger.csv');
  expect(await readFile(await download.path(), 'utf8')).toMatch(/^\uFEFF"Collected.*"'=Étoffes du fleuve".*"OM2",.*"OM1"/s);
});
