import { eq, sql } from 'drizzle-orm';
import { shops } from '../db/tables/shops';
import { rateCounts } from '../db/tables/system';
import { onPostgres, serverForTests } from '../testing/testServer';

const market = serverForTests();
const idsOf = page => page.items.map(({ id }) => id);

describe('favourites', () => {
  test('saving twice keeps one, the last saved comes first, and pages neither repeat nor skip', async () => {
    const [seller, buyer] = [await market.seller(), await market.buyer()];
    const saved = [];
    for (let i = 0; i < 3; i++) saved.push((await market.publish(seller)).id);
    for (const id of [...saved, saved[0].toLowerCase()]) await buyer.put(`/me/favourites/${id}`);

    const first = await buyer.get('/me/favourites?limit=2');
    const second = await buyer.get(`/me/favourites?limit=2&cursor=${first.nextCursor}`);
    expect([...idsOf(first), ...idsOf(second)]).toEqual([...saved].reverse());

    await buyer.delete(`/me/favourites/${saved[1]}`);
    await buyer.delete(`/me/favourites/${saved[1]}`);
    expect((await buyer.get('/me/saved')).listingIds.sort()).toEqual([saved[0], saved[2]].sort());
    expect((await seller.get('/me/saved')).listingIds).toEqual([]);
  });

  test('a sold item stays, marked, and a withdrawn one leaves', async () => {
    const [seller, buyer] = [await market.seller(), await market.buyer()];
    const [sold, withdrawn] = [await market.publish(seller), await market.publish(seller)];
    for (const { id } of [sold, withdrawn]) await buyer.put(`/me/favourites/${id}`);
    await seller.post(`/listings/${sold.id}/sold`);
    await seller.delete(`/listings/${withdrawn.id}`);
    expect((await buyer.get('/me/favourites')).items).toMatchObject([{ id: sold.id, sold: true }]);
  });

  test('a listing under review cannot be saved, and a guest saves nothing', async () => {
    const { id } = await market.submit(await market.seller());
    expect((await (await market.buyer()).send('PUT', `/me/favourites/${id}`)).status).toBe(404);
    expect((await market.guest.send('PUT', `/me/favourites/${id}`)).status).toBe(401);
  });

  test('the person’s other devices are told', async () => {
    const buyer = await market.buyer();
    const { id } = await market.publish(await market.seller());
    const device = await market.listen(buyer);
    await buyer.put(`/me/favourites/${id}`);
    expect((await device.next('stale')).paths).toEqual(['/me/saved', '/me/favourites']);
    device.socket.close();
  });
});

describe('follows', () => {
  const followers = async shop => (await market.guest.get(`/shops/${shop.id}`)).followerCount;

  test('each person counts once, however often the call is repeated', async () => {
    const [{ shop }, buyer, other] = [await market.seller(), await market.buyer(), await market.buyer()];
    for (const person of [buyer, buyer, other]) await person.put(`/me/follows/${shop.id}`);
    expect(await followers(shop)).toBe(2);
    expect(idsOf(await buyer.get('/me/follows'))).toEqual([shop.id]);

    for (const person of [buyer, buyer]) await person.delete(`/me/follows/${shop.id}`);
    expect(await followers(shop)).toBe(1);
    expect((await buyer.get('/me/saved')).shopIds).toEqual([]);
  });

  test('nobody follows their own shop, and a suspended one leaves the list', async () => {
    const [seller, buyer] = [await market.seller(), await market.buyer()];
    const path = `/me/follows/${seller.shop.id}`;
    expect((await seller.send('PUT', path)).body.code).toBe('own_shop');
    await buyer.put(path);
    await market.ctx.db.update(shops).set({ suspendedAt: new Date() }).where(eq(shops.id, seller.shop.id));
    expect((await buyer.get('/me/follows')).items).toEqual([]);
    expect((await buyer.send('PUT', path)).status).toBe(404);
  });

  onPostgres('simultaneous taps count one follower', async () => {
    const [{ shop }, buyer] = [await market.seller(), await market.buyer()];
    await Promise.all(Array.from({ length: 8 }, () => buyer.put(`/me/follows/${shop.id}`)));
    expect(await followers(shop)).toBe(1);
  });
});

test('a view counts once a person a day, and never the owner’s', async () => {
  const [seller, buyer] = [await market.seller(), await market.buyer()];
  const { id } = await market.publish(seller);
  const view = (person, deviceId = undefined) => person.post(`/listings/${id}/views`, { deviceId });
  const views = async () => (await seller.get('/me/listings')).items[0].views;

  await view(seller);
  for (const deviceId of ['phone', 'laptop']) await view(buyer, deviceId);
  for (const deviceId of ['one', 'one', 'two']) await view(market.guest, deviceId);
  expect(await views()).toBe(3);

  await market.ctx.db.update(rateCounts).set({ resetsAt: sql`${rateCounts.resetsAt} - interval '1 day'` });
  await view(buyer);
  expect(await views()).toBe(4);
});
