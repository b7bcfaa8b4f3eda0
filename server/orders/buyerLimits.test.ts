import { LIMITS } from '@marketplace/contract/limits';
import { advanceOrder, checkoutBody, fillCart, placeOrder, receiveOrder } from '../testing/shopping';
import { serverForTests } from '../testing/testServer';

const market = serverForTests();
afterEach(() => jest.restoreAllMocks());

let seller, items;
beforeAll(async () => {
  seller = await market.seller();
  items = await Promise.all(Array.from({ length: LIMITS.newBuyerListingsHeld + 1 }, () => market.publish(seller, { stock: 1000 })));
});

async function tryOrdering(buyer, wanted, fields = {}) {
  await fillCart(buyer, wanted);
  const { body } = await buyer.send('POST', '/orders', checkoutBody(fields));
  return body.code ?? 'placed';
}

test('a new buyer cannot take a whole shop: the cart and the stock stay, and another buyer is served', async () => {
  const [buyer, other] = [await market.buyer(), await market.buyer()];
  expect(await tryOrdering(buyer, items)).toBe('order_limit');
  expect((await buyer.get('/cart')).groups[0].lines).toHaveLength(items.length);
  expect((await market.guest.get(`/listings/${items[0].id}`)).stock).toBe(1000);
  expect(await tryOrdering(other, items.slice(1))).toBe('placed');
});

test.each(['cod', 'mpesa'])('orders by %s add up until the seller confirms them', async payMethod => {
  const buyer = await market.buyer();
  const first = await placeOrder(buyer, [{ ...items[0], qty: 10 }]);
  await placeOrder(buyer, [{ ...items[1], qty: LIMITS.newBuyerUnitsHeld - 10 }], { payMethod });
  expect(await tryOrdering(buyer, [items[2]], { payMethod })).toBe('order_limit');
  await advanceOrder(seller, first, 'confirmed');
  expect(await tryOrdering(buyer, [], { payMethod })).toBe('placed');
});

test('a buyer can cancel and order again, but not for ever, even with a new account', async () => {
  jest.replaceProperty(LIMITS, 'newBuyerListingsPerMonth', 6);
  const buyer = await market.buyer();
  const three = items.slice(0, 3);
  await advanceOrder(buyer, await placeOrder(buyer, three), 'cancelled');
  await advanceOrder(buyer, await placeOrder(buyer, three), 'cancelled');
  expect(await tryOrdering(buyer, [items[0]])).toBe('order_limit');

  await buyer.delete('/me');
  expect(await tryOrdering(await market.buyer({ phone: buyer.phone }), [items[0]])).toBe('order_limit');
});

test('a delivered order raises the limits, and does not end them', async () => {
  jest.replaceProperty(LIMITS, 'buyerListingsPerDay', items.length);
  const buyer = await market.buyer();
  await receiveOrder(seller, buyer, await placeOrder(buyer, [items[0]]));
  const large = await placeOrder(
    buyer,
    items.map(item => ({ ...item, qty: 20 }))
  );
  await advanceOrder(buyer, large, 'cancelled');
  expect(await tryOrdering(buyer, [items[0]])).toBe('order_limit');
});

test('filling the cart and checking out from many devices at once stays within the limit', async () => {
  jest.replaceProperty(LIMITS, 'newBuyerListingsHeld', 3);
  const buyer = await market.buyer();
  await placeOrder(buyer, [items[0]]);
  await Promise.all(items.slice(1, 9).map(item => tryOrdering(buyer, [item])));
  expect((await buyer.get('/orders')).items.flatMap(({ lines }) => lines).length).toBeLessThanOrEqual(3);
});
