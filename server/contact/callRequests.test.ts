import { LIMITS } from '@marketplace/contract/limits';
import { eq } from 'drizzle-orm';
import { users } from '../db/tables/accounts';
import { callRequests } from '../db/tables/contact';
import { shops } from '../db/tables/shops';
import { daysAgo } from '../db/times';
import { serverForTests } from '../testing/testServer';

const market = serverForTests();
afterEach(() => jest.restoreAllMocks());

const pathOf = item => `/listings/${item.id}/call-request`;
const ask = async (person, item) => (await person.send('PUT', pathOf(item))).body.code ?? 'asked';

async function asked() {
  const [seller, buyer] = [await market.seller(), await market.buyer()];
  const item = await market.publish(seller);
  await buyer.put(pathOf(item));
  return { seller, buyer, item, waiting: async () => (await seller.get('/me/call-requests')).items };
}

test('the seller gets the number and the item, is told once, and clears the request', async () => {
  const { seller, buyer, item, waiting } = await asked();
  await Promise.all([ask(buyer, item), ask(buyer, item)]);
  const requests = await waiting();
  expect(requests).toMatchObject([{ name: 'Acheteur test', phone: buyer.phone, listing: { id: item.id, title: item.title } }]);
  const events = (await seller.get('/me/notices')).items.map(({ event }) => event);
  expect(events.filter(({ type }) => type === 'call.requested')).toEqual([
    { type: 'call.requested', listingId: item.id, title: item.title },
  ]);
  await seller.delete(`/me/call-requests/${requests[0].id}`);
  expect(await waiting()).toEqual([]);
});

const db = () => market.ctx.db;
test.each([
  ['the buyer takes it back', ({ buyer, item }) => buyer.delete(pathOf(item)), 'asked'],
  [
    'a week has passed',
    () =>
      db()
        .update(callRequests)
        .set({ createdAt: daysAgo(LIMITS.callRequestDays + 1) }),
    'asked',
  ],
  ['the buyer blocks the shop', ({ buyer, item }) => buyer.put(`/me/blocks/${item.shopId}`), 'not_found'],
  [
    'the shop is suspended',
    ({ item }) => db().update(shops).set({ suspendedAt: new Date() }).where(eq(shops.id, item.shopId)),
    'not_found',
  ],
  [
    'the buyer is suspended',
    ({ buyer }) => db().update(users).set({ suspensionId: 'decision' }).where(eq(users.id, buyer.id)),
    'account_suspended',
  ],
])('the number is withheld once %s', async (_what, act, askingAgain) => {
  const scene = await asked();
  await act(scene);
  expect(await scene.waiting()).toEqual([]);
  expect(await ask(scene.buyer, scene.item)).toBe(askingAgain);
  expect(await scene.waiting()).toHaveLength(askingAgain === 'asked' ? 1 : 0);
});

test('nobody asks about a sold item, their own, or that of a shop with no number', async () => {
  const { seller, buyer, item } = await asked();
  expect(await ask(seller, item)).toBe('own_shop');
  await seller.post(`/listings/${item.id}/sold`);
  expect(await ask(buyer, item)).toBe('wrong_state');
  expect(await ask(buyer, await market.publish(await market.seller({ callPhone: null, whatsappPhone: null })))).toBe('wrong_state');
});

test('the limits hold by shop and by day, and follow the number to a new account', async () => {
  jest.replaceProperty(LIMITS, 'callRequestsPerShopPerDay', 1);
  jest.replaceProperty(LIMITS, 'callRequestsPerDay', 2);
  const { seller, buyer, item, waiting } = await asked();
  const elsewhere = async () => market.publish(await market.seller());
  expect(await ask(buyer, await market.publish(seller))).toBe('too_many');
  expect(await waiting()).toHaveLength(1);
  expect([await ask(buyer, await elsewhere()), await ask(buyer, await elsewhere())]).toEqual(['asked', 'too_many']);

  await buyer.delete('/me');
  expect(await market.ctx.db.$count(callRequests, eq(callRequests.userId, buyer.id))).toBe(0);
  expect(await ask(await market.buyer({ phone: buyer.phone }), item)).toBe('too_many');
});
