import { LIMITS } from '@marketplace/contract/limits';
import { eq } from 'drizzle-orm';
import { listings } from '../db/tables/listings';
import { charges } from '../db/tables/orders';
import { shops } from '../db/tables/shops';
import { DECLINED_PHONE, standInMobileMoney } from '../demo/standInMobileMoney';
import { eventually } from '../testing/commandLine';
import { scriptMobileMoney } from '../testing/scriptedMobileMoney';
import { advanceOrder, checkoutBody, placeOrder } from '../testing/shopping';
import { serverForTests } from '../testing/testServer';
import { followCharges } from './chargeQueries';

const market = serverForTests();
let gateway;
beforeEach(() => void (gateway = scriptMobileMoney(market.ctx)));

async function scene({ stock = 1, ...fields } = {}) {
  const [seller, buyer, rival] = await Promise.all([market.seller(), market.buyer(), market.buyer()]);
  const item = await market.publish(seller, { stock });
  const order = await placeOrder(buyer, [item], { payMethod: 'mpesa', ...fields });
  const pay = (body = {}) => buyer.send('POST', `/orders/${order.id}/pay`, { operator: 'mpesa', ...body });
  return {
    ...{ seller, buyer, rival, item, order, pay },
    charge: async (body = {}) => (await pay(body)).body.paymentRef,
    current: () => buyer.get(`/orders/${order.id}`),
    listing: async () => (await market.ctx.db.select().from(listings).where(eq(listings.id, item.id)))[0],
    rivalCanAdd: async () => (await rival.send('PUT', `/cart/${item.id}`, { qty: 1 })).status === 200,
  };
}

test('holds the stock only while a charge is under way, without hiding the listing, and takes it on success', async () => {
  const { seller, rival, item, order, charge, current, listing } = await scene();
  await rival.put(`/cart/${item.id}`, { qty: 1 });
  const reference = await charge({ operator: 'orange' });
  expect(gateway.requests).toMatchObject([{ reference, operator: 'orange', amountMinor: order.totalMinor, currency: 'CDF' }]);
  expect(await listing()).toMatchObject({ stock: 1, state: 'live' });
  expect((await rival.send('POST', '/orders', checkoutBody())).body.code).toBe('out_of_stock');
  expect((await seller.send('PATCH', `/orders/${order.id}/status`, { status: 'confirmed' })).body.code).toBe('unpaid_order');

  await gateway.answer(reference, 'paid');
  expect(await current()).toMatchObject({ payStatus: 'paid', payMethod: 'orange', charging: false, refundDue: false });
  expect(await listing()).toMatchObject({ stock: 0, state: 'sold' });
  expect((await advanceOrder(seller, order, 'confirmed', 'shipped', 'delivered')).payStatus).toBe('paid');
});

test('a retry resumes the charge under way, and does not charge a paid order', async () => {
  const { charge } = await scene();
  const references = await Promise.all([charge(), charge(), charge()]);
  await gateway.answer(references[0], 'paid');
  expect(new Set([...references, await charge()]).size).toBe(1);
  expect(gateway.requests).toHaveLength(1);
});

test('a repeated request starts no second charge once the first has been declined', async () => {
  const { buyer, order, pay } = await scene();
  const send = (operator = 'mpesa') => buyer.send('POST', `/orders/${order.id}/pay`, { operator }, { 'idempotency-key': 'first' });
  const { paymentRef } = (await send()).body;
  await gateway.answer(paymentRef, 'failed');

  expect(await send()).toMatchObject({ status: 200, body: { paymentRef, payStatus: 'failed', charging: false } });
  expect((await send('orange')).body.code).toBe('key_reused');
  expect((await pay({ version: order.version })).body.code).toBe('stale_version');
  expect(gateway.requests).toHaveLength(1);
});

test('past the hour’s charges, a buyer is told when to try again and nothing is held', async () => {
  const { pay, charge, rivalCanAdd } = await scene();
  for (let count = 0; count < LIMITS.chargesPerBuyerPerHour; count++) await gateway.answer(await charge(), 'failed');
  const { status, body } = await pay();
  expect(status).toBe(429);
  expect(body.retryAfter).toBeGreaterThan(0);
  expect(gateway.requests).toHaveLength(LIMITS.chargesPerBuyerPerHour);
  expect(await rivalCanAdd()).toBe(true);
});

test.each([
  ['failure', reference => gateway.answer(reference, 'failed')],
  ['expiry', reference => gateway.expire(reference)],
])('%s releases the stock, and a retry holds it again or says that it has gone', async (how, end) => {
  const { buyer, rival, item, pay, charge, current, rivalCanAdd } = await scene();
  const first = await charge();
  await end(first);
  expect(await current()).toMatchObject({ status: 'placed', payStatus: 'failed', charging: false, unanswered: how === 'expiry' });
  expect((await buyer.get('/me/notices')).items.some(({ event }) => event.unanswered)).toBe(how === 'expiry');

  const second = await charge({ phone: '0991234567', operator: 'airtel' });
  expect(second).not.toBe(first);
  expect(gateway.requests[1].phone).toBe('+243991234567');
  expect(await rivalCanAdd()).toBe(false);
  await end(second);
  await placeOrder(rival, [item]);
  expect((await pay()).body).toMatchObject({ code: 'out_of_stock', fields: { [`lines.${item.id}`]: 'out_of_stock' } });
});

describe('a late success', () => {
  test('pays the order while there is stock', async () => {
    const { charge, current, listing } = await scene();
    const reference = await charge();
    await gateway.expire(reference);
    await gateway.answer(reference, 'paid');
    expect(await current()).toMatchObject({ status: 'placed', payStatus: 'paid', refundDue: false });
    expect((await listing()).stock).toBe(0);
  });

  test('does not take what is held for another buyer, and tells both sides of the refund', async () => {
    const { seller, buyer, rival, item, order, charge, listing } = await scene();
    const reference = await charge();
    await gateway.expire(reference);
    await rival.post(`/orders/${(await placeOrder(rival, [item], { payMethod: 'mpesa' })).id}/pay`, { operator: 'mpesa' });
    await gateway.answer(reference, 'paid');
    for (const person of [buyer, seller]) {
      expect(await person.get(`/orders/${order.id}`)).toMatchObject({ status: 'cancelled', refundDueMinor: order.totalMinor });
      expect((await person.get('/me/notices')).items.map(({ event }) => event)).toContainEqual(
        expect.objectContaining({ orderId: order.id, refundDue: true })
      );
    }
    expect((await listing()).stock).toBe(1);
  });

  test('on a cancelled order is due back', async () => {
    const { buyer, order, pay, charge, current, rivalCanAdd } = await scene();
    const reference = await charge();
    await advanceOrder(buyer, order, 'cancelled');
    expect(await rivalCanAdd()).toBe(true);
    await gateway.answer(reference, 'paid');
    expect(await current()).toMatchObject({ status: 'cancelled', payStatus: 'paid', refundDueMinor: order.totalMinor });
    expect((await pay()).status).toBe(409);
  });

  test('after a retry has paid is due back, and the order stands', async () => {
    const { order, charge, current, listing } = await scene({ stock: 5 });
    const first = await charge();
    await gateway.expire(first);
    const second = await charge();
    await gateway.answer(second, 'paid');
    await gateway.answer(first, 'paid');
    expect(await current()).toMatchObject({ status: 'placed', paymentRef: second, refundDueMinor: order.totalMinor });
    expect((await listing()).stock).toBe(4);
  });
});

test('cancelling a paid order returns the stock and marks a refund as due', async () => {
  const { seller, order, charge, listing } = await scene();
  await gateway.answer(await charge(), 'paid');
  expect(await advanceOrder(seller, order, 'confirmed', 'cancelled')).toMatchObject({ refundDue: true, refundDueMinor: order.totalMinor });
  expect(await listing()).toMatchObject({ stock: 1, state: 'live' });
});

test.each([
  ['edited', 'placed', 0, ({ seller, item }) => seller.patch(`/listings/${item.id}`, { priceMinor: 9_900_000 })],
  ['sold by hand', 'cancelled', 1, ({ seller, item }) => seller.post(`/listings/${item.id}/sold`)],
  ['withdrawn', 'cancelled', 1, ({ seller, item }) => seller.delete(`/listings/${item.id}`)],
  ['removed', 'cancelled', 1, ({ item }) => market.ctx.db.update(listings).set({ state: 'removed' }).where(eq(listings.id, item.id))],
  [
    'suspended',
    'cancelled',
    1,
    ({ item }) => market.ctx.db.update(shops).set({ suspendedAt: new Date() }).where(eq(shops.id, item.shopId)),
  ],
])('a listing %s during the charge leaves the paid order %s', async (_, status, stock, change) => {
  const sale = await scene();
  const reference = await sale.charge();
  await change(sale);
  await gateway.answer(reference, 'paid');
  expect(await sale.current()).toMatchObject({ status, totalMinor: sale.order.totalMinor, refundDue: status === 'cancelled' });
  expect((await sale.listing()).stock).toBe(stock);
});

test('when the seller lowers the count below what is held, the first to pay gets the goods', async () => {
  const { seller, rival, item, charge, current, listing } = await scene({ stock: 2 });
  const rivalOrder = await placeOrder(rival, [item], { payMethod: 'mpesa' });
  const [mine, theirs] = [await charge(), await rival.post(`/orders/${rivalOrder.id}/pay`, { operator: 'mpesa' })];
  await seller.patch(`/listings/${item.id}`, { stock: 1 });
  await gateway.answer(theirs.paymentRef, 'paid');
  await gateway.answer(mine, 'paid');
  expect(await rival.get(`/orders/${rivalOrder.id}`)).toMatchObject({ status: 'placed', refundDue: false });
  expect(await current()).toMatchObject({ status: 'cancelled', refundDue: true });
  expect((await listing()).stock).toBe(0);
});

test.each([
  ['+243812345678', 'paid'],
  [DECLINED_PHONE, 'failed'],
])('the stand-in answers for %s from the stored charge alone, as after a restart', async (phone, payStatus) => {
  Object.assign(market.ctx.mobileMoney, standInMobileMoney());
  const { charge, current } = await scene({ phone });
  const reference = await charge();
  const startedAt = new Date(Date.now() - 5000);
  await market.ctx.db.update(charges).set({ startedAt, askAt: startedAt }).where(eq(charges.reference, reference));
  await followCharges(market.ctx);
  await eventually(async () => !(await current()).charging);
  expect((await current()).payStatus).toBe(payStatus);
});

test('without a gateway only cash on delivery is offered', async () => {
  const { buyer, item, pay } = await scene();
  Object.assign(market.ctx.mobileMoney, { mpesa: undefined, orange: undefined, airtel: undefined });
  expect((await market.guest.get('/info')).payMethods).toEqual(['cod']);
  expect((await pay()).body.fields).toEqual({ operator: 'not_offered' });
  await expect(placeOrder(buyer, [item], { payMethod: 'mpesa' })).rejects.toThrow('not_offered');
});
