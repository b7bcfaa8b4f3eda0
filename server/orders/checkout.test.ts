import { eq } from 'drizzle-orm';
import { listings } from '../db/tables/listings';
import { blocks, shops } from '../db/tables/shops';
import { advanceOrder, checkoutBody, fillCart, placeOrder } from '../testing/shopping';
import { onPostgres, serverForTests } from '../testing/testServer';

const market = serverForTests();
const paidDelivery = deliveryFeeMinor => ({ deliveryMode: 'paid', deliveryFeeMinor });
const stockOf = async ({ id }) => {
  const { stock, state } = await market.guest.get(`/listings/${id}`);
  return [stock, state];
};

test('makes one order for each seller and currency, with the highest delivery fee once', async () => {
  const [first, second, buyer] = await Promise.all([market.seller(), market.seller(), market.buyer()]);
  const dress = await market.publish(first, { stock: 5, priceMinor: 2_500_000, ...paidDelivery(300_000) });
  const skirt = await market.publish(first, { priceMinor: 1_000_000, ...paidDelivery(500_000) });
  const watch = await market.publish(first, { currency: 'USD', priceMinor: 1999, stock: 3 });
  const scarf = await market.publish(second, { priceMinor: 800_000, oldPriceMinor: 1_000_000 });
  await fillCart(buyer, [{ ...dress, qty: 2 }, skirt, { ...watch, qty: 3 }, scarf]);

  const { totals } = await buyer.get('/cart');
  expect(totals).toEqual({ CDF: 7_300_000, USD: 5997 });
  const { orders } = await buyer.post('/orders', checkoutBody({ expectedTotals: totals, phone: '081 234 56 78' }));
  expect(orders.map(order => [order.shopId, order.currency, order.deliveryFeeMinor, order.totalMinor])).toEqual([
    [first.shop.id, 'CDF', 500_000, 6_500_000],
    [first.shop.id, 'USD', 0, 5997],
    [second.shop.id, 'CDF', 0, 800_000],
  ]);
  expect(orders[0]).toMatchObject({ status: 'placed', payStatus: 'cod_due', phone: '+243812345678', shopPhone: first.phone });
  expect(await Promise.all([dress, skirt].map(stockOf))).toEqual([
    [3, 'live'],
    [0, 'sold'],
  ]);
  expect((await buyer.get('/cart')).groups).toEqual([]);
  expect((await first.get('/orders?side=seller')).items).toHaveLength(2);
  expect((await first.get('/orders')).items).toEqual([]);
});

test('keeps a line for each size, sharing one stock, and carries the size to the order', async () => {
  const [seller, buyer] = await Promise.all([market.seller(), market.buyer()]);
  const dress = await market.publish(seller, { stock: 3, attributes: { sizes: ['M', 'L'] } });
  const put = body => buyer.send('PUT', `/cart/${dress.id}`, body);
  expect((await put({ qty: 1 })).body.fields).toEqual({ size: 'required' });
  expect((await put({ qty: 1, size: 'XS' })).body.fields).toEqual({ size: 'unknown_value' });
  await put({ qty: 2, size: ' m ' });
  expect((await put({ qty: 2, size: 'L' })).body.code).toBe('out_of_stock');
  await put({ qty: 1, size: 'L' });
  expect((await put({ qty: 0, size: 'l' })).body.groups[0].lines).toHaveLength(1);

  const order = await placeOrder(buyer, [{ ...dress, size: 'L' }]);
  expect(order.lines.map(line => `${line.qty} ${line.size}`.toUpperCase())).toEqual(['1 L', '2 M']);
  expect(await stockOf(dress)).toEqual([0, 'sold']);
});

test('refuses one’s own items and what is not published', async () => {
  const [seller, buyer] = await Promise.all([market.seller(), market.buyer()]);
  expect((await seller.send('PUT', `/cart/${(await market.publish(seller)).id}`, { qty: 1 })).body.code).toBe('own_shop');
  expect((await buyer.send('PUT', `/cart/${(await market.submit(seller)).id}`, { qty: 1 })).status).toBe(404);
});

test('places nothing when one line has run out, and flags that line', async () => {
  const [seller, other, buyer, rival] = await Promise.all([market.seller(), market.seller(), market.buyer(), market.buyer()]);
  const [plenty, scarce] = [await market.publish(seller, { stock: 9 }), await market.publish(other, { stock: 3 })];
  await fillCart(buyer, [plenty, { ...scarce, qty: 3 }]);
  await placeOrder(rival, [{ ...scarce, qty: 2 }]);

  const refused = await buyer.send('POST', '/orders', checkoutBody());
  expect([refused.status, refused.body.fields]).toEqual([409, { [`lines.${scarce.id}`]: 'out_of_stock' }]);
  expect(await stockOf(plenty)).toEqual([9, 'live']);
  expect((await buyer.put(`/cart/${scarce.id}`, { qty: 2 })).groups[1].lines[0]).toMatchObject({ problem: 'out_of_stock', maxQty: 1 });
  await fillCart(buyer, [scarce]);
  expect((await buyer.post('/orders', checkoutBody())).orders).toHaveLength(2);
});

test('refuses a total that the buyer did not see, such as after a discount has ended', async () => {
  const [seller, buyer] = await Promise.all([market.seller(), market.buyer()]);
  const item = await market.publish(seller, { priceMinor: 800_000, oldPriceMinor: 1_000_000 });
  const { totals } = await buyer.put(`/cart/${item.id}`, { qty: 1 });
  await market.ctx.db.update(listings).set({ discountEndsAt: new Date() }).where(eq(listings.id, item.id));

  const refused = await buyer.send('POST', '/orders', checkoutBody({ expectedTotals: totals }));
  expect(refused.body).toMatchObject({ code: 'total_changed', fields: { [`lines.${item.id}`]: 'price_changed' } });
  expect((await buyer.post('/orders', checkoutBody({ expectedTotals: { CDF: 1_000_000 } }))).orders[0].totalMinor).toBe(1_000_000);
});

test('two changes of price that cancel out are refused, since each order is compared', async () => {
  const buyer = await market.buyer();
  const sellers = [await market.seller(), await market.seller()];
  const items = await Promise.all(sellers.map(seller => market.publish(seller, { priceMinor: 2_000_000 })));
  await fillCart(buyer, items);
  const seen = await buyer.get('/cart');
  for (const [i, priceMinor] of [3_000_000, 1_000_000].entries())
    await market.approve(await sellers[i].patch(`/listings/${items[i].id}`, { priceMinor }));
  const now = await buyer.get('/cart');
  expect(now.totals).toEqual(seen.totals);

  const checkOut = expectedOrders => buyer.send('POST', '/orders', checkoutBody({ expectedOrders }));
  expect((await checkOut(seen.groups)).body).toMatchObject({
    code: 'total_changed',
    fields: Object.fromEntries(items.map(({ id }) => [`lines.${id}`, 'price_changed'])),
  });
  expect((await checkOut(now.groups.slice(1))).body.code).toBe('total_changed');
  expect((await checkOut([...now.groups].reverse())).body.orders).toHaveLength(2);
});

test.each([
  ['sold by hand', 'unavailable', (seller, item) => seller.post(`/listings/${item.id}/sold`)],
  ['withdrawn', 'unavailable', (seller, item) => seller.delete(`/listings/${item.id}`)],
  [
    'given sizes',
    'size_gone',
    async (seller, item) => market.approve(await seller.patch(`/listings/${item.id}`, { attributes: { sizes: ['M', 'L'] } })),
  ],
])('flags an item that was %s, which can still be taken out', async (_, problem, change) => {
  const [seller, buyer] = await Promise.all([market.seller(), market.buyer()]);
  const item = await market.publish(seller);
  await fillCart(buyer, [item]);
  await change(seller, item);
  expect(await buyer.get('/cart')).toMatchObject({ groups: [{ lines: [{ title: 'Robe rouge', problem }], totalMinor: 0 }] });
  expect((await buyer.send('POST', '/orders', checkoutBody())).status).toBe(409);
  expect((await buyer.put(`/cart/${item.id}`, { qty: 0, size: null })).groups).toEqual([]);
});

test.each([
  ['removed', (db, item) => db.update(listings).set({ state: 'removed' }).where(eq(listings.id, item.id))],
  ['of a suspended shop', (db, item) => db.update(shops).set({ suspendedAt: new Date() }).where(eq(shops.id, item.shopId))],
  ['of a blocked shop', (db, item, buyer) => db.insert(blocks).values({ userId: buyer.id, shopId: item.shopId })],
])('drops an item that is %s from the cart, and never orders it', async (_, hide) => {
  const [seller, other, buyer] = await Promise.all([market.seller(), market.seller(), market.buyer()]);
  const [hidden, kept] = [await market.publish(seller), await market.publish(other)];
  await fillCart(buyer, [hidden, kept]);
  const { totals } = await buyer.get('/cart');
  await hide(market.ctx.db, hidden, buyer);

  expect((await buyer.get('/cart')).groups.map(group => group.shopId)).toEqual([other.shop.id]);
  expect((await buyer.send('PUT', `/cart/${hidden.id}`, { qty: 1 })).status).toBe(404);
  const refused = await buyer.send('POST', '/orders', checkoutBody({ expectedTotals: totals }));
  expect(refused.body.fields).toEqual({ [`lines.${hidden.id}`]: 'unavailable' });
  expect((await buyer.post('/orders', checkoutBody())).orders.map(order => order.shopId)).toEqual([other.shop.id]);
});

test('orders once, whether a checkout is repeated with its key or without', async () => {
  const [seller, buyer] = await Promise.all([market.seller(), market.buyer()]);
  const item = await market.publish(seller, { stock: 5 });
  await fillCart(buyer, [item]);
  const replies = await Promise.all([1, 2, 3].map(() => buyer.post('/orders', checkoutBody(), { 'idempotency-key': 'once' })));
  expect(replies).toEqual([replies[0], replies[0], replies[0]]);

  await fillCart(buyer, [item]);
  const unkeyed = await Promise.all([1, 2].map(() => buyer.send('POST', '/orders', checkoutBody())));
  expect(unkeyed.map(reply => reply.status).sort()).toEqual([201, 409]);
  expect(await stockOf(item)).toEqual([3, 'live']);
});

test('a cancellation brings back a listing that sold out, but not one sold by hand', async () => {
  const [seller, buyer] = await Promise.all([market.seller(), market.buyer()]);
  const [soldOut, byHand] = [await market.publish(seller), await market.publish(seller, { stock: 2 })];
  const order = await placeOrder(buyer, [soldOut, byHand]);
  await seller.post(`/listings/${byHand.id}/sold`);
  await advanceOrder(buyer, order, 'cancelled', 'cancelled');
  expect(await Promise.all([soldOut, byHand].map(stockOf))).toEqual([
    [1, 'live'],
    [2, 'sold'],
  ]);
});

describe('races', () => {
  const crowd = size => Promise.all(Array.from({ length: size }, () => market.buyer()));

  onPostgres('50 buyers racing for 3 units get exactly 3', async () => {
    const item = await market.publish(await market.seller(), { stock: 3 });
    const buyers = await crowd(50);
    await Promise.all(buyers.map(buyer => fillCart(buyer, [item])));
    const replies = await Promise.all(buyers.map(buyer => buyer.send('POST', '/orders', checkoutBody())));
    expect(replies.map(reply => reply.status).sort()).toEqual([...Array(3).fill(201), ...Array(47).fill(409)]);
    expect(await stockOf(item)).toEqual([0, 'sold']);
  });

  onPostgres('50 buyers paying for 3 units start exactly 3 charges', async () => {
    const item = await market.publish(await market.seller(), { stock: 3 });
    const buyers = await crowd(50);
    const orders = await Promise.all(buyers.map(buyer => placeOrder(buyer, [item], { payMethod: 'mpesa' })));
    const replies = await Promise.all(buyers.map((buyer, n) => buyer.send('POST', `/orders/${orders[n].id}/pay`, { operator: 'mpesa' })));
    expect(replies.map(reply => reply.status).sort()).toEqual([...Array(3).fill(200), ...Array(47).fill(409)]);
  });

  onPostgres('carts holding the same items in opposite order are placed and cancelled without a deadlock', async () => {
    const sellers = await Promise.all([market.seller(), market.seller()]);
    const items = await Promise.all([...sellers, ...sellers].map(seller => market.publish(seller, { stock: 20 })));
    const buyers = await crowd(20);
    await Promise.all(buyers.map((buyer, n) => fillCart(buyer, n % 2 ? items : [...items].reverse())));
    await Promise.all(
      buyers.map(async (buyer, n) => {
        const { orders } = await buyer.post('/orders', checkoutBody());
        if (n < 10) await Promise.all(orders.map(order => advanceOrder(buyer, order, 'cancelled')));
      })
    );
    expect(await Promise.all(items.map(stockOf))).toEqual(Array(4).fill([10, 'live']));
  });
});
