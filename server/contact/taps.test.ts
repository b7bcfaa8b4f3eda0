import { LIMITS } from '@marketplace/contract/limits';
import { dayIn } from '@marketplace/contract/timeZones';
import { eq, sql } from 'drizzle-orm';
import { dailyVisits, taps } from '../db/tables/contact';
import { rateCounts } from '../db/tables/system';
import { daysAgo } from '../db/times';
import { clearOldContacts } from '../erasure/oldContacts';
import { serverForTests } from '../testing/testServer';

const market = serverForTests();
afterEach(() => jest.restoreAllMocks());

async function listed(fields = {}) {
  const [seller, buyer] = [await market.seller(), await market.buyer()];
  const item = await market.publish(seller, fields);
  return {
    ...{ seller, buyer, item },
    tap: (person, more = {}) => person.post(`/listings/${item.id}/taps`, { channel: 'call', ...more }),
    shown: async () => (await seller.get('/me/contacts')).items,
    counted: async () => (await seller.get('/me/business')).contactTaps,
  };
}

test('the seller’s open app hears of a tap, which shows the item and nothing of the buyer', async () => {
  const { seller, buyer, item, tap, shown } = await listed();
  const { next, socket } = await market.listen(seller);
  await tap(buyer);
  expect((await next('stale')).paths).toContain('/me/contacts');
  socket.close();
  const photo = expect.objectContaining({ key: seller.photo.key });
  const listing = { id: item.id, title: item.title, priceMinor: item.priceMinor, currency: 'CDF', photo, state: 'live' };
  expect(await shown()).toEqual([{ id: expect.any(String), channel: 'call', createdAt: expect.any(String), listing }]);
  expect((await buyer.get('/me/contacts')).items).toEqual([]);

  await seller.post(`/listings/${item.id}/sold`);
  expect(await shown()).toMatchObject([{ listing: { state: 'sold' } }]);
  await seller.delete(`/listings/${item.id}`);
  expect(await shown()).toMatchObject([{ listing: { title: item.title, state: 'unlisted', photo: null } }]);
});

test('a buyer who calls again later is shown again and counted once, up to a limit', async () => {
  jest.replaceProperty(LIMITS, 'tapsPerAccountPerShopPerDay', 2);
  const { buyer, tap, shown, counted } = await listed();
  for (const expected of [1, 2, 2]) {
    await tap(buyer);
    await tap(buyer);
    expect([(await shown()).length, await counted()]).toEqual([expected, 1]);
    await market.ctx.db.update(rateCounts).set({ resetsAt: sql`${rateCounts.resetsAt} - interval '1 hour'` });
  }
});

test('taps on the shop’s page count, with and without the app', async () => {
  const { seller, buyer, shown, counted } = await listed();
  for (const person of [buyer, buyer, seller]) await person.post(`/shops/${seller.shop.id}/taps`, { channel: 'call' });
  const { headers } = await market.guest.send('GET', `/shop/${seller.shop.id}/whatsapp`);
  expect(headers.get('location')).toContain(encodeURIComponent(`/s/${seller.shop.handle}`));
  await market.guest.send('HEAD', `/shop/${seller.shop.id}/call`);
  expect(await shown()).toMatchObject([{ channel: 'whatsapp', listing: null }, { channel: 'call' }]);
  expect(await counted()).toBe(2);
});

test.each([
  ['page', 'app'],
  ['app', 'page'],
])('a guest who taps in the %s, then in the %s, counts once', async (...order) => {
  const { item, tap, shown, counted } = await listed();
  const tapIn = { page: () => market.guest.send('GET', `/item/${item.id}/call`), app: () => tap(market.guest, { deviceId: 'mine' }) };
  for (const place of [...order, ...order]) await tapIn[place]();
  expect([(await shown()).length, await counted()]).toEqual([1, 1]);
  await tap(market.guest, { deviceId: 'neighbour' });
  expect(await counted()).toBe(2);
});

test('figures go by day and by listing, and a tap made offline keeps its day', async () => {
  const { seller, buyer, item, tap, shown } = await listed();
  const other = await market.publish(seller);
  const at = new Date(Date.now() - 2 * 86_400_000);
  await tap(buyer, { at });
  await tap(buyer, { channel: 'whatsapp', at: '2999-01-01T00:00:00Z' });
  for (const person of [buyer, market.guest]) await person.post(`/listings/${other.id}/views`, {});

  const [latest, late] = await shown();
  expect([Date.parse(latest.createdAt) <= Date.now(), late.createdAt]).toEqual([true, at.toISOString()]);
  const { days, listings } = await seller.get('/me/visits');
  expect(days).toHaveLength(7);
  expect(days).toContainEqual({ day: dayIn('kinshasa', at.getTime()), views: 0, callTaps: 1, whatsappTaps: 0 });
  expect(listings).toMatchObject([
    { listing: { id: item.id }, views: 0, callTaps: 1, whatsappTaps: 1 },
    { listing: { id: other.id }, views: 2, callTaps: 0, whatsappTaps: 0 },
  ]);
});

test('old taps are cleared, and the totals stay', async () => {
  const { seller, buyer, tap, shown, counted } = await listed();
  await tap(buyer);
  await buyer.post(`/shops/${seller.shop.id}/taps`, { channel: 'call' });
  await market.ctx.db.update(taps).set({ createdAt: daysAgo(LIMITS.tapDays + 1) });
  await market.ctx.db.update(dailyVisits).set({ day: '2020-01-01' }).where(eq(dailyVisits.shopId, seller.shop.id));
  await tap(buyer, { channel: 'whatsapp' });
  await clearOldContacts(market.ctx);
  expect([await shown(), await counted()]).toMatchObject([[{ channel: 'whatsapp' }], 3]);
});

describe('an offer', () => {
  const offering = (item, offer) => market.guest.send('GET', `/item/${item.id}/whatsapp?offer=${offer}`);
  const firstLine = ({ headers }) => new URL(headers.get('location')).searchParams.get('text').split('\n')[0];

  test('opens the message, in the listing’s currency, unless the price is firm', async () => {
    const { seller, item } = await listed({ negotiable: true, currency: 'USD', priceMinor: 2500 });
    expect(firstLine(await offering(item, 2050))).toBe('Bonjour, je vous propose 20,50\u00A0$. Quel est votre dernier prix ?');
    expect(firstLine(await offering(await market.publish(seller), 200_000))).toBe('Bonjour, cet article m’intéresse.');
  });

  test('that is no amount is refused, and counts no tap', async () => {
    const { item, counted } = await listed({ negotiable: true });
    for (const offer of [0, -100, 150, 'vingt', 1e15]) expect((await offering(item, offer)).body.fields).toHaveProperty('offer');
    expect(await counted()).toBe(0);
  });
});
