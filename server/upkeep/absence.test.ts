import { LIMITS } from '@marketplace/contract/limits';
import { eq } from 'drizzle-orm';
import { shops } from '../db/tables/shops';
import { checkoutBody, fillCart } from '../testing/shopping';
import { serverForTests } from '../testing/testServer';
import { endAbsences } from './absence';

const market = serverForTests();
const inDays = days => new Date(Date.now() + days * 86_400_000).toISOString();
const isListed = ({ id }) =>
  Promise.all(['/feed', '/search?q=robe'].map(async path => (await market.guest.get(path)).items.some(card => card.id === id)));

test('a shop that is away leaves lists and checkout, says so at its links, and comes back by itself', async () => {
  const [seller, buyer] = [await market.seller(), await market.buyer()];
  const listing = await market.publish(seller, { stock: 3 });
  await fillCart(buyer, [listing]);
  expect(await isListed(listing)).toEqual([true, true]);

  const until = inDays(7);
  await seller.put('/me/absence', { until });
  await endAbsences(market.ctx);
  expect(await isListed(listing)).toEqual([false, false]);
  expect((await market.guest.get(`/listings/${listing.id}`)).shop.awayUntil).toBe(until);
  for (const url of [`/item/${listing.id}`, `/shop/${seller.shop.id}`]) {
    expect((await market.app.inject({ url, headers: { 'accept-language': 'en' } })).body).toContain('This shop is away until');
  }
  expect((await buyer.get('/cart')).groups[0].lines).toMatchObject([{ problem: 'unavailable', awayUntil: until }]);
  expect((await buyer.send('PUT', `/cart/${listing.id}`, { qty: 2 })).body.code).toBe('shop_away');
  expect((await buyer.send('POST', '/orders', checkoutBody())).status).toBe(409);

  await market.ctx.db
    .update(shops)
    .set({ awayUntil: new Date(inDays(-1)) })
    .where(eq(shops.id, seller.shop.id));
  await endAbsences(market.ctx);
  expect(await isListed(listing)).toEqual([true, true]);
  expect((await buyer.post('/orders', checkoutBody())).orders).toHaveLength(1);
});

test('an absence ends within the limit, or earlier if the seller says so', async () => {
  const seller = await market.seller();
  const listing = await market.publish(seller);
  const problemWith = async days => (await seller.send('PUT', '/me/absence', { until: inDays(days) })).body.fields.until;
  expect([await problemWith(-1), await problemWith(LIMITS.awayDaysMax + 1)]).toEqual(['in_the_past', 'too_big']);
  await seller.put('/me/absence', { until: inDays(2) });
  await seller.send('DELETE', '/me/absence');
  expect(await isListed(listing)).toEqual([true, true]);
});
