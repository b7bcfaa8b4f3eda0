import { checkoutBody, fillCart } from '../testing/shopping';
import { serverForTests } from '../testing/testServer';

const market = serverForTests();
const replyAt = async (person, id) => (await person.send('GET', `/listings/${id}`)).body;

test('while an edit waits, the link, the favourite and the cart line name only the shop, and then recover', async () => {
  const [seller, buyer] = [await market.seller({ name: 'Chez <Mado>' }), await market.buyer()];
  const listing = await market.publish(seller, { title: 'Robe plissée' });
  const { id } = listing;
  await buyer.put(`/me/favourites/${id}`);
  await fillCart(buyer, [listing]);
  const edit = await seller.patch(`/listings/${id}`, { title: 'Robe plissée bleue' });

  const updating = { id, shopId: seller.shop.id, shopName: 'Chez <Mado>' };
  expect(await replyAt(market.guest, id)).toEqual({ code: 'not_found', message: 'Not found', updating });
  expect(await buyer.get('/me/favourites')).toEqual({ items: [], nextCursor: null, updating: [updating] });
  expect((await buyer.get('/me/saved')).listingIds).toEqual([id]);
  const lineNow = async () => (await buyer.get('/cart')).groups[0].lines[0];
  expect(await lineNow()).toMatchObject({ problem: 'unavailable', updating: true, title: '', photo: null, priceMinor: 0 });
  expect((await buyer.send('POST', '/orders', checkoutBody())).status).toBe(409);
  const { body: page } = await market.app.inject({ url: `/item/${id}`, headers: { 'accept-language': 'en' } });
  expect(page).toContain('This item is being updated');
  expect(page).toContain(`href="/shop/${seller.shop.id}"`);
  expect(page).not.toMatch(/plissée|<Mado>/);
  expect((await seller.get('/me/stock')).items).toMatchObject([{ id, state: 'pending' }]);

  await market.approve(edit);
  expect((await buyer.get('/me/favourites')).items).toMatchObject([{ id }]);
  expect(await lineNow()).toMatchObject({ title: 'Robe plissée bleue', qty: 1 });
  expect(await lineNow()).not.toHaveProperty('problem');
});

test('nothing is promised of a listing that is new or deleted, or to someone who blocked its shop', async () => {
  const [seller, blocker] = [await market.seller(), await market.buyer()];
  const [unseen, deleted, edited] = [await market.submit(seller), await market.publish(seller), await market.publish(seller)];
  for (const { id } of [deleted, edited]) await seller.patch(`/listings/${id}`, { title: 'Robe verte' });
  await seller.post('/me/listings/deletions', { ids: [deleted.id] });
  await blocker.put(`/me/blocks/${seller.shop.id}`);
  const replies = [await replyAt(market.guest, unseen.id), await replyAt(market.guest, deleted.id), await replyAt(blocker, edited.id)];
  expect(replies).toEqual(Array(3).fill({ code: 'not_found', message: 'Not found' }));
});
