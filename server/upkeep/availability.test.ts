import { sql } from 'drizzle-orm';
import { serverForTests } from '../testing/testServer';
import { askAboutAvailability } from './availability';

const market = serverForTests();

/** Makes the seller's past so many days older, and gives the counts in all the questions that they have then been sent. */
async function questionsAfter(seller, days) {
  const span = sql`make_interval(days => ${days})`;
  await market.ctx.db.execute(sql`
    update listings set published_at = published_at - ${span}, confirmed_at = confirmed_at - ${span} where shop_id = ${seller.shop.id}`);
  await market.ctx.db.execute(sql`update shops set availability_asked_at = availability_asked_at - ${span} where id = ${seller.shop.id}`);
  await askAboutAvailability(market.ctx);
  return (await seller.get('/me/notices')).items.flatMap(({ event }) => (event.type === 'listings.unconfirmed' ? event.count : []));
}

test('a seller is asked once for all their older listings, and again only a month later, about more', async () => {
  const seller = await market.seller();
  await Promise.all([1, 2, 3].map(() => market.publish(seller)));
  expect(await questionsAfter(seller, 29)).toEqual([]);
  await market.publish(seller);
  expect(await questionsAfter(seller, 2)).toEqual([3]);
  expect(await questionsAfter(seller, 29)).toEqual([3]);
  expect(await questionsAfter(seller, 2)).toEqual([4, 3]);
  expect(await questionsAfter(seller, 90)).toEqual([4, 3]);
});

test('confirming shows to buyers, and moves nothing in the feed', async () => {
  const [seller, stranger] = [await market.seller({ city: 'goma' }), await market.seller()];
  const ids = [];
  for (const title of ['Robe', 'Jupe', 'Veste']) ids.push((await market.publish(seller, { title, city: 'goma' })).id);
  await questionsAfter(seller, 40);
  const first = await seller.get('/me/listings/unconfirmed?limit=2');
  const second = await seller.get(`/me/listings/unconfirmed?cursor=${first.nextCursor}`);
  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(ids);

  expect((await stranger.post('/me/listings/confirmations', { ids })).done).toEqual([]);
  await seller.post('/me/listings/confirmations', { ids: [ids[0]] });
  expect((await seller.get('/me/listings/unconfirmed')).total).toBe(2);
  expect(await market.guest.get(`/listings/${ids[0]}`)).toMatchObject({ state: 'live', confirmedAt: expect.any(String) });
  expect((await market.guest.get('/feed?city=goma&limit=3')).items.map(({ id }) => id)).toEqual([...ids].reverse());
});
