import { LIMITS } from '@marketplace/contract/limits';
import { eq, sql } from 'drizzle-orm';
import { orders } from '../db/tables/orders';
import { scriptMobileMoney } from '../testing/scriptedMobileMoney';
import { advanceOrder, placeOrder } from '../testing/shopping';
import { onPostgres, serverForTests } from '../testing/testServer';
import { daysAhead, invoiceBody, paymentBody } from '../testing/trading';
import { lapseOrders } from './lapsing';

const market = serverForTests();
let gateway;
beforeEach(() => void (gateway = scriptMobileMoney(market.ctx)));

async function scene(payMethod, prepare = undefined) {
  const [seller, buyer] = await Promise.all([market.seller(), market.buyer()]);
  const item = await market.publish(seller);
  await prepare?.(seller, item);
  const order = await placeOrder(buyer, [item], { payMethod });
  const hoursPass = hours =>
    market.ctx.db
      .update(orders)
      .set({ lapsesAt: sql`${orders.lapsesAt} - make_interval(hours => ${hours})` })
      .where(eq(orders.id, order.id));
  const current = () => buyer.get(`/orders/${order.id}`);
  return {
    ...{ seller, buyer, order, hoursPass, current },
    after: async hours => (await hoursPass(hours), await lapseOrders(market.ctx), current()),
    pay: () => buyer.send('POST', `/orders/${order.id}/pay`, { operator: 'mpesa' }),
    listing: () => market.guest.get(`/listings/${item.id}`),
  };
}

test('a cash order that is not confirmed in time lapses once, frees its stock, and both sides are told', async () => {
  const { seller, buyer, order, after, listing } = await scene('cod');
  expect(await after(LIMITS.cashOrderHours - 1)).toMatchObject({ status: 'placed', lapsed: false, lapsesAt: expect.any(String) });
  expect((await listing()).state).toBe('sold');

  expect(await after(1)).toMatchObject({ status: 'cancelled', lapsed: true, lapsesAt: null, refundDue: false });
  await after(1);
  expect(await listing()).toMatchObject({ state: 'live', stock: 1 });
  for (const side of [seller, buyer]) {
    const told = (await side.get('/me/notices')).items.filter(({ event }) => event.status === 'cancelled');
    expect(told).toMatchObject([{ event: { orderId: order.id, lapsed: true } }]);
  }
});

test('a confirmed order and a paid one never lapse', async () => {
  const [cash, paid] = [await scene('cod'), await scene('mpesa')];
  await advanceOrder(cash.seller, cash.order, 'confirmed');
  await gateway.answer((await paid.pay()).body.paymentRef, 'paid');
  expect(await cash.after(1000)).toMatchObject({ status: 'confirmed', lapsesAt: null });
  expect(await paid.after(1000)).toMatchObject({ status: 'placed', payStatus: 'paid', lapsesAt: null });
  expect((await paid.pay()).status).toBe(200);
});

test('a promotion’s price cannot be paid after the deadline, before or after the order is cancelled', async () => {
  const promote = (seller, { id }) => seller.post('/promotions', { percent: 60, endsAt: daysAhead(1), listingIds: [id] });
  const { order, hoursPass, after, pay } = await scene('mpesa', promote);
  expect(order.totalMinor).toBe(1_000_000);
  await hoursPass(LIMITS.unpaidOrderHours);
  expect((await pay()).body.code).toBe('order_lapsed');
  expect(await after(0)).toMatchObject({ status: 'cancelled', lapsed: true });
  expect((await pay()).body.code).toBe('order_lapsed');
  expect(gateway.requests).toEqual([]);
});

test('a charge begun in time may end after the deadline, and money that comes after the lapse is due back', async () => {
  const [prompt, late] = [await scene('mpesa'), await scene('mpesa')];
  const references = [(await prompt.pay()).body.paymentRef, (await late.pay()).body.paymentRef];
  for (const { after } of [prompt, late]) expect(await after(LIMITS.unpaidOrderHours)).toMatchObject({ status: 'placed', charging: true });
  await gateway.answer(references[0], 'paid');
  await gateway.expire(references[1]);
  expect(await prompt.after(0)).toMatchObject({ status: 'placed', payStatus: 'paid' });
  expect(await late.after(0)).toMatchObject({ status: 'cancelled', lapsed: true });

  await gateway.answer(references[1], 'paid');
  expect(await late.current()).toMatchObject({ status: 'cancelled', refundDueMinor: late.order.totalMinor });
  expect((await late.listing()).stock).toBe(1);
});

onPostgres('a confirmation at the last moment either holds or is refused, and the stock agrees', async () => {
  for (let round = 0; round < 5; round++) {
    const { seller, order, hoursPass, current, listing } = await scene('cod');
    await hoursPass(LIMITS.cashOrderHours);
    const [{ status }] = await Promise.all([
      seller.send('PATCH', `/orders/${order.id}/status`, { status: 'confirmed' }),
      ...[0, round * 3].map(ms => new Promise(resolve => setTimeout(resolve, ms)).then(() => lapseOrders(market.ctx))),
    ]);
    expect([(await current()).status, (await listing()).stock]).toEqual(status === 200 ? ['confirmed', 0] : ['cancelled', 1]);
  }
});

test('a cash order on which the seller has recorded a deposit does not lapse', async () => {
  const { seller, order, after } = await scene('cod');
  const invoice = await seller.post('/invoices', invoiceBody(order.totalMinor, { orderId: order.id, currency: order.currency }));
  await seller.post('/payments', paymentBody(invoice, 500_000));
  expect(await after(LIMITS.cashOrderHours + 1)).toMatchObject({ status: 'placed', depositMinor: 500_000, lapsesAt: null });
});
