import { inArray } from 'drizzle-orm';
import fc from 'fast-check';
import { listings } from '../db/tables/listings';
import { scriptMobileMoney } from '../testing/scriptedMobileMoney';
import { checkoutBody } from '../testing/shopping';
import { serverForTests } from '../testing/testServer';

const market = serverForTests();
const sum = numbers => numbers.reduce((total, number) => total + number, 0);

const goods = fc.record({
  seller: fc.nat(1),
  currency: fc.constantFrom('CDF', 'USD'),
  price: fc.integer({ min: 1, max: 9999 }),
  fee: fc.nat(50),
  stock: fc.integer({ min: 1, max: 4 }),
});
const often = (weight, ...kinds) => ({ weight, arbitrary: fc.constantFrom(...kinds) });
const step = fc.record({
  kind: fc.oneof(
    often(2, 'cash', 'mobile', 'mobile'),
    often(2, 'pay'),
    often(3, 'paid', 'failed', 'expire'),
    often(2, 'cancel', 'advance')
  ),
  pick: fc.nat(99),
  quantities: fc.array(fc.nat(2), { minLength: 3, maxLength: 3 }),
});
const NEXT_STEP = { placed: 'confirmed', confirmed: 'shipped', shipped: 'delivered' };

async function play({ kind, pick, quantities }, { buyer, sellers, items, orders, attempts, gateway }) {
  const call = async (person, ...request) => {
    const reply = await person.send(...request);
    expect([200, 201, 409]).toContain(reply.status);
    return reply.body;
  };
  if (kind === 'cash' || kind === 'mobile') {
    for (const [n, qty] of quantities.entries()) await call(buyer, 'PUT', `/cart/${items[n].id}`, { qty });
    return call(buyer, 'POST', '/orders', checkoutBody({ payMethod: kind === 'cash' ? 'cod' : 'mpesa' }));
  }
  const among = list => list[pick % list.length];
  if (kind === 'pay') {
    const unpaid = among(orders.filter(order => order.status === 'placed' && ['pending', 'failed'].includes(order.payStatus)));
    const { paymentRef } = unpaid ? await call(buyer, 'POST', `/orders/${unpaid.id}/pay`, { operator: 'mpesa' }) : {};
    if (paymentRef && !attempts.has(paymentRef)) attempts.set(paymentRef, { reference: paymentRef, orderId: unpaid.id, state: 'pending' });
    return;
  }
  if (kind === 'cancel' || kind === 'advance') {
    const order = among(orders.filter(one => NEXT_STEP[one.status]));
    const seller = sellers.find(({ shop }) => shop.id === order?.shopId);
    const status = kind === 'cancel' ? 'cancelled' : NEXT_STEP[order?.status];
    return order && call(seller, 'PATCH', `/orders/${order.id}/status`, { status });
  }
  const attempt = among([...attempts.values()].filter(({ state }) => state === 'pending' || state === 'expire'));
  if (!attempt) return;
  attempt.state = kind;
  await (kind === 'expire' ? gateway.expire(attempt.reference) : gateway.answer(attempt.reference, kind));
}

async function expectBooksToBalance({ items, orders, attempts }) {
  const ids = items.map(({ id }) => id);
  const unitsIn = (some, id) => sum(some.flatMap(order => order.lines).map(line => (line.listingId === id ? line.qty : 0)));
  const sold = orders.filter(order => order.status !== 'cancelled' && (order.payMethod === 'cod' || order.payStatus === 'paid'));
  const charging = orders.filter(order => order.charging);
  for (const { id, stock, state } of await market.ctx.db.select().from(listings).where(inArray(listings.id, ids))) {
    expect(stock + unitsIn(sold, id)).toBe(items.find(item => item.id === id).stock);
    expect(unitsIn(charging, id)).toBeLessThanOrEqual(stock);
    expect(state).toBe(stock === 0 ? 'sold' : 'live');
  }
  for (const order of orders) {
    const bought = order.lines.map(line => ({ ...items.find(item => item.id === line.listingId), qty: line.qty }));
    expect(new Set(bought.map(item => item.shopId + item.currency))).toEqual(new Set([order.shopId + order.currency]));
    expect(order.totalMinor).toBe(
      sum(bought.map(item => item.priceMinor * item.qty)) + Math.max(...bought.map(item => item.deliveryFeeMinor))
    );

    const own = [...attempts.values()].filter(attempt => attempt.orderId === order.id);
    const taken = own.filter(attempt => attempt.state === 'paid').length * order.totalMinor;
    const earned = order.payMethod !== 'cod' && sold.includes(order) ? order.totalMinor : 0;
    expect(taken).toBe(earned + order.refundDueMinor);
    expect(order.charging).toBe(order.status === 'placed' && !taken && own.some(attempt => attempt.state === 'pending'));
  }
}

test('whatever happens, stock is conserved, totals add up, and money taken is either earned or due back', async () => {
  const gateway = scriptMobileMoney(market.ctx);
  const sellers = await Promise.all([market.seller(), market.seller()]);
  const endings = new Set();
  const property = fc.asyncProperty(
    fc.tuple(goods, goods, goods),
    fc.array(step, { minLength: 30, maxLength: 30 }),
    async (stall, steps) => {
      const items = await Promise.all(
        stall.map(({ seller, currency, price, fee, stock }) =>
          market.publish(sellers[seller], {
            ...{ currency, stock, priceMinor: price * 100 },
            ...(fee && { deliveryMode: 'paid', deliveryFeeMinor: fee * 100 }),
          })
        )
      );
      const world = { buyer: await market.buyer(), sellers, items, gateway, orders: [], attempts: new Map() };
      for (const next of steps) {
        await play(next, world);
        world.orders = (await world.buyer.get('/orders?limit=100')).items;
        await expectBooksToBalance(world);
      }
      for (const order of world.orders) endings.add(order.refundDue ? 'refund' : order.payStatus);
    }
  );
  await fc.assert(property, { seed: 243, numRuns: 20, endOnFailure: true });
  expect([...endings]).toEqual(expect.arrayContaining(['paid', 'failed', 'refund', 'cod_due']));
}, 180_000);
