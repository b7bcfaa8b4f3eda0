import { LIMITS } from '@marketplace/contract/limits';
import { checkoutBody, fillCart, placeOrder, receiveOrder } from '../testing/shopping';
import { serverForTests } from '../testing/testServer';

const market = serverForTests();

test('a full cart refuses a new line, lets its own lines change, and checks out whole for a buyer who is not new', async () => {
  const [seller, buyer] = await Promise.all([market.seller(), market.buyer()]);
  await receiveOrder(seller, buyer, await placeOrder(buyer, [await market.publish(seller)]));
  const sizes = ['S', 'M', 'L', 'XL'];
  const lines = [];
  while (lines.length <= LIMITS.cartLines) {
    const { id } = await market.publish(seller, { stock: 10, priceMinor: 100_000, attributes: { sizes } });
    lines.push(...sizes.map(size => ({ id, size })));
  }
  await fillCart(buyer, lines.slice(0, LIMITS.cartLines));

  const { id, size } = lines[LIMITS.cartLines];
  expect((await buyer.send('PUT', `/cart/${id}`, { qty: 1, size })).body.code).toBe('cart_full');
  await fillCart(buyer, [{ ...lines[0], qty: 2 }]);
  const [order] = (await buyer.post('/orders', checkoutBody())).orders;
  expect(order.lines).toHaveLength(LIMITS.cartLines);
  expect(order.totalMinor).toBe((LIMITS.cartLines + 1) * 100_000);
}, 120_000);

test('an address is taken up to its limit, and past it the cart is kept', async () => {
  const [seller, buyer] = await Promise.all([market.seller(), market.buyer()]);
  await fillCart(buyer, [await market.publish(seller)]);
  const address = 'é'.repeat(LIMITS.addressMax);
  const checkOut = typed => buyer.send('POST', '/orders', checkoutBody({ address: typed }));

  expect(await checkOut(`${address}x`)).toMatchObject({ status: 422, body: { fields: { address: 'too_long' } } });
  expect((await checkOut(' \n ')).body.fields).toEqual({ address: 'required' });
  expect((await checkOut(` ${address} `)).body.orders).toMatchObject([{ address }]);
});
