import { withoutWaiting } from '@marketplace/contract/orders/waitingLines';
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

test('an edit sent back for correction keeps its link, and a new listing sent back has none', async () => {
  const [seller, moderator] = [await market.seller(), await market.moderator()];
  const edit = await seller.patch(`/listings/${(await market.publish(seller)).id}`, { title: 'Robe jaune' });
  const unseen = await market.submit(seller);
  for (const { id, version } of [edit, unseen])
    await moderator.post(`/moderation/listings/${id}/decision`, { decision: 'needs_fix', version, note: 'Photo floue' });
  expect((await replyAt(market.guest, edit.id)).updating).toEqual({ id: edit.id, shopId: seller.shop.id, shopName: seller.shop.name });
  expect(await replyAt(market.guest, unseen.id)).toEqual({ code: 'not_found', message: 'Not found' });
});

test('the rest of a cart is ordered once the buyer has seen it, and lines that are updating or away stay', async () => {
  const [seller, traveller, buyer] = [await market.seller(), await market.seller(), await market.buyer()];
  const [ready, edited, away] = [await market.publish(seller), await market.publish(seller), await market.publish(traveller)];
  await fillCart(buyer, [ready, edited, away]);
  const before = await buyer.get('/cart');
  await seller.patch(`/listings/${edited.id}`, { title: 'Robe mauve' });
  await traveller.put('/me/absence', { until: new Date(Date.now() + 5 * 86_400_000).toISOString() });

  const refused = await buyer.send('POST', '/orders', checkoutBody({ expectedOrders: before.groups }));
  expect(refused.body.fields).toEqual({ [`lines.${edited.id}`]: 'unavailable', [`lines.${away.id}`]: 'unavailable' });

  const { groups } = withoutWaiting(await buyer.get('/cart'));
  const { orders } = await buyer.post('/orders', checkoutBody({ expectedOrders: groups }));
  expect(orders).toMatchObject([{ totalMinor: groups[0].totalMinor, lines: [{ listingId: ready.id }] }]);
  expect((await buyer.get('/cart')).groups).toMatchObject([{ lines: [{ listingId: edited.id }] }, { lines: [{ listingId: away.id }] }]);
  expect((await seller.get(`/listings/${edited.id}`)).stock).toBe(edited.stock);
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
