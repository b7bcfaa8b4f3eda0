import { orderDeliveryMode } from '@marketplace/contract/listings/delivery';
import { checkoutBody, fillCart, placeOrder } from '../testing/shopping';
import { serverForTests } from '../testing/testServer';

const market = serverForTests();

test.each([
  [{}, 'unstated', 'Livraison à convenir'],
  [{ deliveryMode: 'collection', deliveryFeeMinor: 300_000 }, 'collection', 'À retirer sur place'],
  [{ deliveryMode: 'free' }, 'free', 'Livraison gratuite'],
])('a listing with %j promises no more than that, on its page and in an order', async (terms, mode, words) => {
  const listing = await market.publish(await market.seller(), terms);
  expect(await market.guest.get(`/item/${listing.id}`)).toContain(words);
  const { lines, deliveryFeeMinor } = await placeOrder(await market.buyer(), [listing]);
  expect(orderDeliveryMode(lines, deliveryFeeMinor)).toBe(mode);
});

test('an address is needed only for what is delivered, and given only to its seller', async () => {
  const buyer = await market.buyer();
  const collected = await market.publish(await market.seller(), { deliveryMode: 'collection', stock: 2 });
  const checkOut = async address => (await buyer.send('POST', '/orders', checkoutBody({ address }))).body;
  await fillCart(buyer, [collected]);
  expect((await checkOut(null)).orders).toMatchObject([{ address: '' }]);

  await fillCart(buyer, [collected, await market.publish(await market.seller())]);
  expect((await checkOut(null)).fields).toEqual({ address: 'required' });
  expect((await checkOut('Lemba')).orders.map(({ address }) => address).sort()).toEqual(['', 'Lemba']);
});
