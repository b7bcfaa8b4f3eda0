import { LIMITS } from '@marketplace/contract/limits';
import { like, sql } from 'drizzle-orm';
import { orders } from '../db/tables/orders';
import { rateCounts } from '../db/tables/system';
import { scriptMobileMoney } from '../testing/scriptedMobileMoney';
import { advanceOrder, placeOrder } from '../testing/shopping';
import { serverForTests } from '../testing/testServer';
import { remindSellers } from './reminders';

const market = serverForTests();
afterEach(() => void delete market.ctx.sms.budget);

async function scene() {
  const [seller, buyer] = await Promise.all([market.seller(), market.buyer()]);
  const item = await market.publish(seller, { stock: 50 });
  const send = jest.spyOn(market.ctx.sms, 'send');
  send.mockClear();
  return {
    ...{ seller, buyer },
    order: (fields = {}) => placeOrder(buyer, [item], fields),
    async textsAfter(minutes) {
      await market.ctx.db.update(orders).set({ remindAt: sql`${orders.remindAt} - make_interval(mins => ${minutes})` });
      await Promise.all([remindSellers(market.ctx), remindSellers(market.ctx)]);
      return send.mock.calls.filter(([phone]) => phone === seller.phone).map(([, words]) => words);
    },
  };
}

test('a seller who has not seen an order after 15 minutes gets one short text', async () => {
  const { buyer, order, textsAfter } = await scene();
  market.ctx.settings.publicUrl = 'https://marche.example';
  const { id } = await order();
  await buyer.get(`/orders/${id}`);
  expect(await textsAfter(10)).toEqual([]);
  const text = `Marché Congo: nouvelle commande ${id.slice(0, 6)}, 25\u00A0000\u00A0FC, à confirmer. https://marche.example/my/orders/${id}`;
  expect(await textsAfter(5)).toEqual([text]);
  expect(await textsAfter(60)).toEqual([text]);
});

test.each([
  ['opened it', (seller, { id }) => seller.get(`/orders/${id}`)],
  ['confirmed it', (seller, order) => advanceOrder(seller, order, 'confirmed')],
  ['read its notice', async seller => seller.post('/me/notices/read', { upTo: (await seller.get('/me/notices')).items[0].id })],
])('a seller who has %s gets none', async (_what, see) => {
  const { seller, order, textsAfter } = await scene();
  await see(seller, await order());
  expect(await textsAfter(15)).toEqual([]);
});

test('a mobile money order counts from its payment', async () => {
  const gateway = scriptMobileMoney(market.ctx);
  const { buyer, order, textsAfter } = await scene();
  const { id } = await order({ payMethod: 'mpesa' });
  expect(await textsAfter(15)).toEqual([]);
  await gateway.answer((await buyer.post(`/orders/${id}/pay`, { operator: 'mpesa' })).paymentRef, 'paid');
  expect(await textsAfter(15)).toHaveLength(1);
});

test('one seller gets only so many in a day', async () => {
  const { order, textsAfter } = await scene();
  for (let n = 0; n <= LIMITS.orderTextsPerSellerPerDay; n++) await order();
  expect(await textsAfter(15)).toHaveLength(LIMITS.orderTextsPerSellerPerDay);
});

test('they stop at their own budget, and add to no other count', async () => {
  const { order, textsAfter } = await scene();
  for (let n = 0; n < 3; n++) await order();
  await market.ctx.db.delete(rateCounts);
  market.ctx.sms.budget = { callingCodes: ['243'], textsPerDay: 1, orderTextsPerDay: 2 };
  expect(await textsAfter(15)).toHaveLength(2);
  expect(await market.ctx.db.$count(rateCounts, like(rateCounts.key, '%codes%'))).toBe(0);
  expect((await market.guest.send('POST', '/auth/otp/request', { phone: '+243819876543' })).status).toBeLessThan(300);
});
