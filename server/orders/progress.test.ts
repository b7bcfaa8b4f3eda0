import { ORDER_STATUSES } from '@marketplace/contract/orders/orderStates';
import { advanceOrder, placeOrder, receiveOrder } from '../testing/shopping';
import { serverForTests } from '../testing/testServer';

const market = serverForTests();

async function scene(fields = {}) {
  const [seller, buyer] = await Promise.all([market.seller(), market.buyer({ name: 'Grâce Mbuyi' })]);
  const item = await market.publish(seller, { stock: 50, ...fields });
  return { seller, buyer, item };
}

test.each([
  [[], ['confirmed', 'cancelled'], ['cancelled']],
  [['confirmed'], ['shipped', 'cancelled'], []],
  [['confirmed', 'shipped'], ['delivered', 'cancelled'], []],
  [['confirmed', 'shipped', 'delivered'], [], ['received']],
  [['cancelled'], [], []],
])('after %j the seller can set %j and the buyer %j', async (steps, bySeller, byBuyer) => {
  const { seller, buyer, item } = await scene();
  for (const [person, allowed] of [
    [seller, bySeller],
    [buyer, byBuyer],
  ]) {
    const accepted = [];
    let order;
    for (const status of ORDER_STATUSES.filter(one => one !== steps.at(-1))) {
      order ??= await advanceOrder(seller, await placeOrder(buyer, [item]), ...steps);
      const reply = await person.send('PATCH', `/orders/${order.id}/status`, { status });
      expect([200, 403, 409]).toContain(reply.status);
      if (reply.status !== 200) continue;
      accepted.push(status);
      order = undefined;
    }
    expect(accepted).toEqual(allowed);
  }
});

test('tells the other side of each step, and nobody else', async () => {
  const { seller, buyer, item } = await scene();
  const stranger = await market.buyer();
  const [toSeller, toBuyer, toStranger] = await Promise.all([seller, buyer, stranger].map(market.listen));
  const order = await placeOrder(buyer, [item]);
  expect(await toSeller.next('order.status')).toMatchObject({ orderId: order.id, status: 'placed' });
  for (const status of ['confirmed', 'shipped', 'delivered']) {
    const { history } = await advanceOrder(seller, order, status, status);
    expect(await toBuyer.next('order.status')).toMatchObject({ orderId: order.id, status, at: history.at(-1).at });
  }
  const received = await advanceOrder(buyer, order, 'received');
  expect(received.payStatus).toBe('cod_collected');
  expect(received.history.map(step => step.status)).toEqual(['placed', 'confirmed', 'shipped', 'delivered', 'received']);
  expect((await toSeller.next('order.status')).status).toBe('received');
  expect((await buyer.get('/me/notices')).unread).toBe(3);

  expect(toStranger.events).toEqual([]);
  expect((await stranger.send('GET', `/orders/${order.id}`)).status).toBe(404);
  expect((await stranger.send('PATCH', `/orders/${order.id}/status`, { status: 'cancelled' })).status).toBe(404);
  expect((await stranger.send('POST', `/orders/${order.id}/pay`, { operator: 'mpesa' })).status).toBe(404);
});

test('refuses a change made on a stale version', async () => {
  const { seller, buyer, item } = await scene();
  const order = await placeOrder(buyer, [item]);
  await advanceOrder(seller, order, 'confirmed');
  const reply = await seller.send('PATCH', `/orders/${order.id}/status`, { status: 'cancelled', version: order.version });
  expect(reply.body.code).toBe('stale_version');
});

test('takes one review for each line of a received order, and counts the buyer’s latest on the listing and the shop', async () => {
  const { seller, buyer, item } = await scene({ attributes: { sizes: ['M', 'L'] } });
  const other = await market.publish(seller, { title: 'Sac' });
  const order = await placeOrder(buyer, [{ ...item, size: 'M' }, { ...item, size: 'L' }, other]);
  const [first, second, third] = order.lines;
  const review = ({ listingId, size }, stars, person = buyer) =>
    person.send('POST', '/reviews', { orderId: order.id, listingId, size, stars, text: ' Très bien ' });

  expect((await review(first, 5)).body.code).toBe('wrong_state');
  await receiveOrder(seller, buyer, order);
  expect((await review(first, 5, seller)).status).toBe(403);
  expect((await review(first, 6)).status).toBe(422);
  expect((await review({ ...first, size: undefined }, 5)).body.fields).toEqual({ size: 'required' });
  expect((await Promise.all([review(first, 5), review(first, 5)])).map(reply => reply.status).sort()).toEqual([201, 409]);
  await review(second, 4);
  await review(third, 1);

  expect(await market.guest.get(`/listings/${item.id}`)).toMatchObject({ ratingAvg: 4, shop: { ratingAvg: 1, ratingCount: 1 } });
  const page = await market.guest.get(`/listings/${item.id}/reviews?limit=1`);
  expect(page.items).toMatchObject([{ stars: 4, text: 'Très bien', buyerName: 'Grâce' }]);
  expect(page.nextCursor).toBeNull();
  expect((await buyer.get(`/orders/${order.id}`)).lines.map(line => line.review.stars)).toEqual([5, 4, 1]);
});
