import { serverForTests } from '../../testing/testServer';
import { CACHE_HIT } from './replyCache';

const market = serverForTests();

/** Asked twice, so that the second reply is a kept one if any is. */
async function open(person, { id }) {
  await person.send('GET', `/listings/${id}`);
  return person.send('GET', `/listings/${id}`);
}
const isKept = ({ headers }) => headers.get('cache-status') === CACHE_HIT;

test('guests and buyers share a reply, which neither the owner nor someone who blocked the shop gets', async () => {
  const [seller, buyer] = [await market.seller(), await market.buyer()];
  const listing = await market.publish(seller);
  expect((await open(seller, listing)).body.taps).toEqual({ call: 0, whatsapp: 0 });
  for (const person of [market.guest, buyer]) {
    const reply = await open(person, listing);
    expect([reply.body.id, reply.body.taps, isKept(reply)]).toEqual([listing.id, undefined, true]);
  }
  await buyer.put(`/me/blocks/${seller.shop.id}`);
  expect([(await open(buyer, listing)).status, (await open(market.guest, listing)).status]).toEqual([404, 200]);
});

test('an edit under review is shown to its owner alone, and to everyone once approved', async () => {
  const seller = await market.seller();
  const listing = await market.publish(seller);
  await open(market.guest, listing);
  const edit = await seller.patch(`/listings/${listing.id}`, { title: 'Titre revu' });
  expect([(await open(seller, listing)).body.title, (await open(market.guest, listing)).status]).toEqual(['Titre revu', 404]);
  await market.approve(edit);
  expect((await open(market.guest, listing)).body.title).toBe('Titre revu');
});

test('a kept listing follows its shop and its other colours, however its reference is typed', async () => {
  const seller = await market.seller();
  const { id } = await market.publish(seller, { colour: 'red' });
  const seen = async () => (await open(market.guest, { id: id.toLowerCase() })).body;
  expect(await seen()).toMatchObject({ shop: { followerCount: 0 } });
  await (await market.buyer()).put(`/me/follows/${seller.shop.id}`);
  expect(await seen()).toMatchObject({ shop: { followerCount: 1 } });
  const blue = await market.publish(seller, { colour: 'blue', colourGroup: id });
  expect(await seen()).toMatchObject({ colours: [{ id }, { id: blue.id }] });
  await seller.post(`/me/stock/${id}/counts`, { stock: 4, seenStock: 1 });
  expect(await seen()).toMatchObject({ stock: 4 });
});

test('a kept listing shows its first view, its sale and its shop’s suspension at once', async () => {
  const [seller, buyer] = [await market.seller(), await market.buyer()];
  const listing = await market.publish(seller);
  expect((await open(market.guest, listing)).body.views).toBe(0);
  await buyer.post(`/listings/${listing.id}/views`);
  expect((await open(market.guest, listing)).body.views).toBe(1);
  await seller.post(`/listings/${listing.id}/sold`);
  expect((await open(market.guest, listing)).body.state).toBe('sold');
  await (await market.moderator()).post(`/moderation/shops/${seller.shop.id}/suspension`, { reason: 'scam', note: 'Arnaque' });
  expect([(await open(market.guest, listing)).status, (await open(buyer, listing)).status]).toEqual([404, 404]);
});

test('a seller’s move or absence drops their listings, and nobody else’s', async () => {
  const seller = await market.seller();
  const [own, other] = [await market.publish(seller), await market.publish(await market.seller())];
  await Promise.all([open(market.guest, own), open(market.guest, other)]);
  await seller.patch('/me', { city: 'matadi' });
  expect((await open(market.guest, own)).body.shop.city).toBe('matadi');
  const until = new Date(Date.now() + 86_400_000).toISOString();
  await seller.put('/me/absence', { until });
  expect((await open(market.guest, own)).body.shop.awayUntil).toBe(until);
  expect(isKept(await market.guest.send('GET', `/listings/${other.id}`))).toBe(true);
});
