import { eq } from 'drizzle-orm';
import { orders } from '../db/tables/orders';
import { scriptMobileMoney } from '../testing/scriptedMobileMoney';
import { advanceOrder, checkoutBody, placeOrder } from '../testing/shopping';
import { onPostgres, serverForTests } from '../testing/testServer';
import { daysAhead } from '../testing/trading';
import { assumeReceipts } from './assumedReceipts';

const market = serverForTests();
let gateway;
beforeEach(() => void (gateway = scriptMobileMoney(market.ctx)));

const lastNotice = async person => (await person.get('/me/notices')).items[0].event;

async function scene(payMethod) {
  const [seller, buyer] = await Promise.all([market.seller({ name: 'Chez Mado' }), market.buyer()]);
  const dress = await market.publish(seller, { title: 'Robe longue' });
  const bags = await market.publish(seller, { title: 'Sac', stock: 3, priceMinor: 100_000 });
  const order = await placeOrder(buyer, [dress, { ...bags, qty: 3 }], { payMethod });
  const call = (name, body = undefined) => buyer.send('POST', `/orders/${order.id}/${name}`, body);
  const current = () => buyer.get(`/orders/${order.id}`);
  return {
    ...{ seller, buyer, dress, bags, order, call, current },
    charge: async () => (await call('pay', { operator: 'mpesa', phone: '0819999999' })).body.paymentRef,
    stocks: () => Promise.all([dress, bags].map(async ({ id }) => (await market.guest.get(`/listings/${id}`)).stock)),
    async deliveredAgo(days) {
      const history = (await current()).history.map(step => ({ ...step, at: daysAhead(-days) }));
      await market.ctx.db.update(orders).set({ history }).where(eq(orders.id, order.id));
      await Promise.all([assumeReceipts(market.ctx), assumeReceipts(market.ctx)]);
      return current();
    },
  };
}

describe('an order refused at the door', () => {
  test('gives its stock back, books no cash, and is named to the buyer', async () => {
    const { seller, buyer, order, stocks } = await scene('cod');
    expect(await advanceOrder(seller, order, 'confirmed', 'shipped', 'cancelled')).toMatchObject({
      payStatus: 'cod_due',
      refundDue: false,
    });
    expect(await stocks()).toEqual([1, 3]);
    expect((await seller.get('/me/business')).revenue).toEqual({});
    expect(await lastNotice(buyer)).toMatchObject({
      notDelivered: true,
      summary: { title: 'Robe longue', otherLines: 1, shopName: 'Chez Mado', amountMinor: 2_800_000, currency: 'CDF' },
    });
  });

  test('is refunded by the site if it was paid, and the buyer is told when that is sent', async () => {
    const { seller, buyer, order, charge, current } = await scene('mpesa');
    const reference = await charge();
    await gateway.answer(reference, 'paid');
    expect(await advanceOrder(seller, order, 'confirmed', 'shipped', 'cancelled')).toMatchObject({ payerPhone: null });
    expect(await current()).toMatchObject({ payerPhone: '+243819999999', transfers: [{ sender: 'site', state: 'due' }] });
    await (await market.moderator()).put(`/moderation/ledger/${reference}/transfer`, { payee: 'buyer', reference: 'MP1' });
    expect(await lastNotice(buyer)).toMatchObject({ type: 'order.transfer', state: 'sent', summary: { amountMinor: order.totalMinor } });
  });
});

describe('a delivery that the buyer never confirms', () => {
  test('ends once, after seven days, and can still be reviewed', async () => {
    const { seller, buyer, dress, order, deliveredAgo } = await scene('cod');
    await advanceOrder(seller, order, 'confirmed', 'shipped', 'delivered');
    expect((await deliveredAgo(6.9)).status).toBe('delivered');
    const ended = await deliveredAgo(7.1);
    expect(ended).toMatchObject({ status: 'received', receiptAssumed: true });
    expect(ended.history).toHaveLength(5);
    for (const side of [seller, buyer]) expect(await lastNotice(side)).toMatchObject({ status: 'received', receiptAssumed: true });
    expect((await buyer.send('POST', '/reviews', { orderId: order.id, listingId: dress.id, stars: 4 })).status).toBe(201);
  });

  test('waits longer after a report, and for a moderator while the site holds its money', async () => {
    const [cash, paid] = [await scene('cod'), await scene('mpesa')];
    const reference = await paid.charge();
    await gateway.answer(reference, 'paid');
    for (const { seller, buyer, order, deliveredAgo } of [cash, paid]) {
      await advanceOrder(seller, order, 'confirmed', 'shipped', 'delivered');
      await buyer.post('/reports', { targetType: 'shop', targetId: order.shopId, reason: 'scam' });
      expect((await deliveredAgo(29)).status).toBe('delivered');
    }
    expect((await cash.deliveredAgo(31)).status).toBe('received');
    expect((await paid.deliveredAgo(31)).status).toBe('delivered');
    await (await market.moderator()).put(`/moderation/ledger/${reference}/transfer`, { payee: 'seller', reference: 'MP2' });
    expect((await paid.deliveredAgo(31)).status).toBe('received');
  });
});

describe('an unpaid mobile money order', () => {
  test('switches to cash once its charge has ended, and money that comes late is due back', async () => {
    const { seller, order, call, charge, current, stocks } = await scene('mpesa');
    const reference = await charge();
    for (const name of ['cash', 'back-to-cart']) {
      expect((await call(name)).body.code).toBe('wrong_state');
      expect((await seller.send('POST', `/orders/${order.id}/${name}`)).status).toBe(403);
    }
    await gateway.expire(reference);
    await call('cash');
    const { body } = await call('cash');
    expect(body).toMatchObject({ payMethod: 'cod', payStatus: 'cod_due', paymentRef: null });
    expect(body.lapsesAt > daysAhead(2)).toBe(true);
    expect(await stocks()).toEqual([0, 0]);
    expect(await lastNotice(seller)).toMatchObject({ type: 'order.payment', payStatus: 'cod_due' });

    await advanceOrder(seller, order, 'confirmed');
    await gateway.answer(reference, 'paid');
    expect(await current()).toMatchObject({ payStatus: 'cod_due', dueMinor: order.totalMinor, refundDueMinor: order.totalMinor });
  });

  test('names what has gone, and gives the rest back to the cart', async () => {
    const { buyer, dress, bags, call, current, stocks } = await scene('mpesa');
    await placeOrder(await market.buyer(), [dress, bags]);
    const fields = { [`lines.${dress.id}`]: 'out_of_stock', [`lines.${bags.id}`]: 'out_of_stock' };
    expect((await call('pay', { operator: 'mpesa' })).body.fields).toEqual(fields);
    expect((await call('cash')).body.fields).toEqual(fields);

    await call('back-to-cart');
    expect((await call('back-to-cart')).body.groups).toMatchObject([{ lines: [{ listingId: bags.id, qty: 2 }], totalMinor: 200_000 }]);
    expect((await current()).status).toBe('cancelled');
    await buyer.post('/orders', checkoutBody());
    expect(await stocks()).toEqual([0, 0]);
  });

  onPostgres('is charged, switched or put back, and never two of them, when all are asked at once', async () => {
    for (let round = 0; round < 4; round++) {
      const { call, current, stocks } = await scene('mpesa');
      const replies = await Promise.all([call('pay', { operator: 'mpesa' }), call('cash'), call('back-to-cart')]);
      expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
      expect(await stocks()).toEqual((await current()).payMethod === 'cod' ? [0, 0] : [1, 3]);
    }
  });
});
