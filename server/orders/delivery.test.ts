import { orderDeliveryMode } from '@marketplace/contract/listings/delivery';
import { placeOrder } from '../testing/shopping';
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
