import { LIMITS } from '@marketplace/contract/limits';
import { eq, sql } from 'drizzle-orm';
import { blocks, shops } from '../db/tables/shops';
import { rateCounts } from '../db/tables/system';
import { onPostgres, serverForTests } from '../testing/testServer';

const market = serverForTests();
const aDayPasses = () => market.ctx.db.update(rateCounts).set({ resetsAt: sql`now()` });
const statusOf = async (person, path) => (await person.send('GET', path)).status;
afterEach(() => jest.restoreAllMocks());

describe('numbers', () => {
  test('a guest gets them, and a change applies to every listing at once', async () => {
    const seller = await market.seller({ phone: '+243991234567' });
    const items = [await market.publish(seller), await market.publish(seller)];
    const reply = await market.guest.send('GET', `/listings/${items[0].ref.toLowerCase()}/contact`);
    expect(reply.body).toMatchObject({ callPhone: seller.phone, whatsappPhone: seller.phone, written: { callPhone: '+243 991 234 567' } });
    expect(reply.headers.get('cache-control')).toBe('no-store');

    await seller.patch(`/shops/${seller.shop.id}`, { callPhone: null });
    for (const { id } of items)
      expect(await market.guest.get(`/listings/${id}/contact`)).toMatchObject({ callPhone: null, whatsappPhone: seller.phone });
  });

  test('a sold listing gives none, and one that is not public is not there', async () => {
    const seller = await market.seller();
    const sold = await seller.post(`/listings/${(await market.publish(seller)).id}/sold`);
    expect(await market.guest.get(`/listings/${sold.id}/contact`)).toMatchObject({ callPhone: null, whatsappPhone: null });
    for (const { id } of [await market.draft(seller), await market.submit(seller)])
      expect(await statusOf(market.guest, `/listings/${id}/contact`)).toBe(404);
  });

  test('a blocked or suspended shop gives none, except to its owner', async () => {
    const [seller, buyer] = [await market.seller(), await market.buyer()];
    const paths = [`/shops/${seller.shop.id}/contact`, `/listings/${(await market.publish(seller)).id}/contact`];
    await market.ctx.db.insert(blocks).values({ userId: buyer.id, shopId: seller.shop.id });
    for (const path of paths) expect([await statusOf(buyer, path), await statusOf(market.guest, path)]).toEqual([404, 200]);
    await market.ctx.db.update(shops).set({ suspendedAt: new Date() }).where(eq(shops.id, seller.shop.id));
    for (const path of paths) expect([await statusOf(market.guest, path), await statusOf(seller, path)]).toEqual([404, 200]);
  });
});

describe('the daily limit', () => {
  const threeShops = async () => (await Promise.all([1, 2, 3].map(() => market.seller()))).map(({ shop }) => `/shops/${shop.id}/contact`);

  test('counts distinct shops for an account, and starts again the next day', async () => {
    jest.replaceProperty(LIMITS, 'shopsContactedPerAccountPerDay', 2);
    const [[a, b, c], buyer] = [await threeShops(), await market.buyer()];
    const statuses = [];
    for (const path of [a, a, b, c, c, a]) statuses.push(await statusOf(buyer, path));
    expect(statuses).toEqual([200, 200, 200, 429, 429, 200]);
    await aDayPasses();
    expect(await statusOf(buyer, c)).toBe(200);
  });

  test('follows the number to a new account', async () => {
    jest.replaceProperty(LIMITS, 'shopsContactedPerAccountPerDay', 1);
    const [[a, b], buyer] = [await threeShops(), await market.buyer()];
    await buyer.get(a);
    await buyer.delete('/me');
    expect(await statusOf(await market.buyer({ phone: buyer.phone }), b)).toBe(429);
  });

  test.each(['shopsContactedPerAddressPerDay', 'shopsContactedPerAddressPerHour'])(
    '%s asks a guest to sign in, which lifts it',
    async limit => {
      jest.replaceProperty(LIMITS, limit, 2);
      await aDayPasses();
      const [a, b, c] = await threeShops();
      for (const path of [a, b]) await market.guest.get(path);
      expect((await market.guest.send('GET', c)).body.code).toBe('contact_needs_account');
      expect(await statusOf(await market.buyer(), c)).toBe(200);

      const seller = await market.seller();
      const pages = { item: (await market.publish(seller)).ref, shop: seller.shop.id };
      for (const [page, id] of Object.entries(pages)) {
        expect((await market.guest.send('GET', `/${page}/${id}/call`)).headers.get('location')).toBe(`/sign-in?${page}=${id}`);
      }
    }
  );
});

describe('taps', () => {
  async function listed() {
    const seller = await market.seller();
    const { id } = await market.publish(seller);
    const tap = (person, channel, deviceId = undefined) => person.post(`/listings/${id}/taps`, { channel, deviceId });
    return { seller, id, tap, taps: async () => (await seller.get('/me/listings')).items[0].taps };
  }

  test('count by channel, once a person a day, and never for the owner', async () => {
    const [{ seller, id, tap, taps }, buyer] = [await listed(), await market.buyer()];
    await tap(buyer, 'call', 'phone');
    await tap(buyer, 'call', 'tablet');
    await tap(buyer, 'whatsapp');
    await tap(seller, 'call');
    for (const device of ['one', 'one', 'two', undefined, undefined]) await tap(market.guest, 'whatsapp', device);
    expect(await taps()).toEqual({ call: 1, whatsapp: 4 });

    await aDayPasses();
    await tap(buyer, 'call');
    expect(await taps()).toEqual({ call: 2, whatsapp: 4 });
    expect(await buyer.get(`/listings/${id}`)).not.toHaveProperty('taps');
  });

  test('from made-up devices stop counting at the limit of their address, as views do, and leave no rows', async () => {
    jest.replaceProperty(LIMITS, 'guestViewsPerAddressPerDay', 3);
    const [{ seller, id, tap, taps }, buyer] = [await listed(), await market.buyer()];
    const rowsBefore = await market.ctx.db.$count(rateCounts);
    const devices = Array.from({ length: LIMITS.guestTapsPerAddressPerDay + 20 }, (_, n) => `device-${n}`);
    await Promise.all(devices.map(device => tap(market.guest, 'call', device)));
    // Each counted device, and two marks of the browser, for the day and for the quarter of an hour; then the address's count.
    expect((await market.ctx.db.$count(rateCounts)) - rowsBefore).toBe(2 * (LIMITS.guestTapsPerAddressPerDay + 2) + 1);
    expect((await market.guest.send('GET', `/item/${id}/call`)).headers.get('location')).toBe(`tel:${seller.phone}`);

    await tap(buyer, 'call');
    await tap(market.guest, 'whatsapp', 'device-0');
    expect(await taps()).toEqual({ call: LIMITS.guestTapsPerAddressPerDay + 1, whatsapp: 1 });
    for (const deviceId of devices.slice(0, 5)) await market.guest.post(`/listings/${id}/views`, { deviceId });
    expect((await seller.get('/me/listings')).items[0].views).toBe(3);
  });

  onPostgres('sent many times at once count once', async () => {
    const [{ tap, taps }, buyer] = [await listed(), await market.buyer()];
    await Promise.all(Array.from({ length: 12 }, () => tap(buyer, 'call')));
    expect(await taps()).toEqual({ call: 1, whatsapp: 0 });
  });
});
