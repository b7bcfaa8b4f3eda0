import { setTimeout as sleep } from 'node:timers/promises';
import { eq, sql } from 'drizzle-orm';
import { openPostgres } from '../../db/postgres';
import { listings } from '../../db/tables/listings';
import { buildDemoServer } from '../../demo/demoServer';
import { caller } from '../../testing/people';
import { decide, report } from '../../testing/reportScenes';
import { placeOrder, receiveOrder } from '../../testing/shopping';
import { onPostgres, serverForTests } from '../../testing/testServer';

const market = serverForTests();

/** Whether each kind of list shows the listing, asked twice so that the second reply is a kept one. */
async function showing(person, { id, title }) {
  const lists = ['/feed?city=goma', '/deals', `/search?q=${title}`, `/search?q=${title}z`, `/search?q=${id}`, '/search?category=wax'];
  const read = async () => [
    ...(await Promise.all(lists.map(async path => (await person.get(path)).items.some(card => card.id === id && !card.sold)))),
    (await person.get(`/search/facets?q=${title}`)).total === 1,
    (await person.get(`/suggestions/search?q=${title}`)).items.length === 1,
  ];
  return [...new Set([...(await read()), ...(await read())])];
}

const fields = title => ({ title, category: 'wax', city: 'goma', oldPriceMinor: 5_000_000 });

test('a publication, a sale, its undoing and a withdrawal each show on the very next request', async () => {
  const seller = await market.seller();
  const listing = await market.submit(seller, fields('okapi'));
  expect(await showing(market.guest, listing)).toEqual([false]);
  await market.approve(listing);
  expect(await showing(market.guest, listing)).toEqual([true]);
  await seller.post(`/listings/${listing.id}/sold`);
  expect(await showing(market.guest, listing)).toEqual([false]);
  await seller.delete(`/listings/${listing.id}/sold`);
  expect(await showing(market.guest, listing)).toEqual([true]);
  await seller.delete(`/listings/${listing.id}`);
  expect(await showing(market.guest, listing)).toEqual([false]);
});

test('a listing with too many words to name in a signal is dropped all the same', async () => {
  const seller = await market.seller();
  const description = Array.from({ length: 1900 }, (_, i) => String.fromCodePoint(0x4e00 + i)).join(' ');
  const listing = await market.publish(seller, { ...fields('bonobo'), description });
  expect(await showing(market.guest, listing)).toEqual([true]);
  await seller.post(`/listings/${listing.id}/sold`);
  expect(await showing(market.guest, listing)).toEqual([false]);
});

test('a reply is kept through changes that do not concern it', async () => {
  const seller = await market.seller();
  const { id } = await market.publish(seller, fields('gorille'));
  await market.guest.get('/search?q=gorille');
  await market.ctx.db.update(listings).set({ title: 'changed without a signal' }).where(eq(listings.id, id));
  const other = await market.publish(seller, fields('pangolin'));
  const buyer = await market.buyer();
  const order = await receiveOrder(seller, buyer, await placeOrder(buyer, [other]));
  await buyer.post('/reviews', { orderId: order.id, listingId: other.id, stars: 5 });
  await buyer.put(`/me/follows/${seller.shop.id}`);
  await buyer.put(`/me/blocks/${seller.shop.id}`);
  await seller.patch('/me', { name: 'Mado Ilunga', city: 'matadi' });
  await seller.patch(`/shops/${seller.shop.id}`, { name: 'Chez Mado' });
  await seller.post(`/me/stock/${id}/counts`, { stock: 4, seenStock: 1 });
  expect((await market.guest.get('/search?q=gorille')).items).toMatchObject([{ title: 'gorille' }]);
});

test('a reply kept for one person follows their blocks and the catalogue, and reaches nobody else', async () => {
  const [buyer, other, first, second, third] = await Promise.all([
    market.buyer(),
    market.buyer(),
    market.seller(),
    market.seller(),
    market.seller(),
  ]);
  const listed = [];
  for (const seller of [first, second, third]) listed.push((await market.publish(seller, fields('ibis'))).id);
  const seenBy = async person => {
    const { items } = await person.get('/search?q=ibis');
    return listed.map(id => items.some(card => card.id === id));
  };
  await buyer.put(`/me/blocks/${first.shop.id}`);
  await other.put(`/me/blocks/${third.shop.id}`);
  expect([await seenBy(buyer), await seenBy(other), await seenBy(market.guest)]).toEqual([
    [false, true, true],
    [true, true, false],
    [true, true, true],
  ]);
  await buyer.put(`/me/blocks/${second.shop.id}`);
  expect(await seenBy(buyer)).toEqual([false, false, true]);
  await buyer.delete(`/me/blocks/${first.shop.id}`);
  expect(await seenBy(buyer)).toEqual([true, false, true]);
  await third.post(`/listings/${listed[2]}/sold`);
  expect(await seenBy(buyer)).toEqual([true, false, false]);
});

test('a kept card loses its discount when that ends', async () => {
  const seller = await market.seller();
  // The first listing also uploads a photo and signs the moderator in, which must not use up the discount's few seconds.
  await market.publish(seller);
  const endsAt = Date.now() + 3000;
  await market.publish(seller, { ...fields('calao'), discountEndsAt: new Date(endsAt).toISOString() });
  await market.guest.get('/search?q=calao');
  await sleep(endsAt - Date.now() + 50);
  const [card] = (await market.guest.get('/search?q=calao')).items;
  expect([card.priceMinor, card.oldPriceMinor]).toEqual([5_000_000, undefined]);
});

test('twenty cards are compressed into 3 KB, and cost nothing when unchanged', async () => {
  const seller = await market.seller();
  for (let i = 0; i < 21; i++) {
    const photos = [{ key: (await seller.upload()).key }];
    await market.publish(seller, { ...fields(`Vlisco ${i * 7919} motif ${(i * 104729).toString(36)}`), city: 'bunia', photos });
  }
  for (const encoding of ['br', 'gzip']) {
    const { headers, body } = await market.guest.send('GET', '/feed?city=bunia', undefined, { 'accept-encoding': encoding });
    expect([headers.get('content-encoding'), body.items.length]).toEqual([encoding, 20]);
    expect(Number(headers.get('content-length'))).toBeLessThan(3000);
  }
  for (const url of ['/feed?city=bunia', `/shops/${seller.shop.id}/listings`]) {
    const { headers } = await market.app.inject({ url });
    const again = await market.app.inject({ url, headers: { 'if-none-match': headers.etag, 'accept-encoding': 'br' } });
    expect([again.statusCode, again.body, headers['cache-control']]).toEqual([304, '', 'private, no-cache']);
  }
});

onPostgres('another process hears of a sale', async () => {
  const { app } = await buildDemoServer(await openPostgres(market.databaseUrl), market, 'error');
  try {
    const elsewhere = caller(await app.listen({ port: 0, host: '127.0.0.1' }));
    const seller = await market.seller();
    const listing = await market.publish(seller, fields('leopard'));
    expect(await showing(elsewhere, listing)).toEqual([true]);
    await seller.post(`/listings/${listing.id}/sold`);
    // Well within the 30 s after which the kept reply would lapse by itself.
    for (let tries = 0; tries < 100 && (await showing(elsewhere, listing))[0]; tries++) await sleep(100);
    expect(await showing(elsewhere, listing)).toEqual([false]);
  } finally {
    await app.close();
  }
});

test('a cached list holds only the fields that its schema names', async () => {
  const { id } = await market.publish(await market.seller(), fields('mabele'));
  await market.ctx.db
    .update(listings)
    .set({ cover: sql`${listings.cover} || '{"unlisted": true}'` })
    .where(eq(listings.id, id));
  for (const path of ['/feed?limit=3', '/deals?limit=3', '/search?q=mabele']) {
    for (const { items } of [await market.guest.get(path), await market.guest.get(path)]) {
      expect(Object.keys(items.find(card => card.id === id).photo).sort()).toEqual(['height', 'key', 'placeholder', 'width']);
    }
  }
});

test('a reported listing is back in its reporter’s lists once the report is dismissed', async () => {
  const [buyer, listing] = [await market.buyer(), await market.publish(await market.seller(), fields('likuta'))];
  await report(buyer, listing);
  expect(await showing(buyer, listing)).toEqual([false]);
  await decide(market, listing, 'dismiss');
  expect(await showing(buyer, listing)).toEqual([true]);
});
