import { advanceOrder, checkoutBody, fillCart, placeOrder } from '../testing/shopping';
import { onPostgres, serverForTests } from '../testing/testServer';
import { askQuote, offerService } from '../testing/trading';

const market = serverForTests();

async function scene() {
  const [seller, buyer] = await Promise.all([market.seller(), market.buyer({ name: 'Patrice' })]);
  const item = await market.publish(seller, { stock: 5 });
  return { seller, buyer, item, path: `/me/refused-buyers/${buyer.id}`, add: person => person.send('PUT', `/cart/${item.id}`, { qty: 1 }) };
}

test('refusing cancels what the seller has not confirmed, stops new orders from that shop alone, and can be undone', async () => {
  const { seller, buyer, item, path, add } = await scene();
  await advanceOrder(seller, await placeOrder(buyer, [item]), 'confirmed');
  await placeOrder(buyer, [item]);
  await placeOrder(buyer, [item], { payMethod: 'mpesa' });
  await placeOrder(buyer, [await market.publish(await market.seller())]);
  await fillCart(buyer, [item]);

  await seller.put(path);
  await seller.put(path);
  expect((await buyer.get('/orders')).items.map(({ status }) => status)).toEqual(['placed', 'cancelled', 'cancelled', 'confirmed']);
  expect((await buyer.get('/me/notices')).items.filter(({ event }) => event.status === 'cancelled')).toHaveLength(2);
  expect((await market.guest.get(`/listings/${item.id}`)).stock).toBe(4);
  expect((await buyer.send('POST', '/orders', checkoutBody())).body.fields).toEqual({ [`lines.${item.id}`]: 'unavailable' });
  expect(await add(buyer)).toMatchObject({ status: 403, body: { code: 'buyer_refused' } });
  expect((await add(await market.buyer())).status).toBe(200);
  expect((await seller.get(`/me/refused-buyers?id=${buyer.id}`)).items).toMatchObject([{ id: buyer.id, name: 'Patrice' }]);
  expect((await seller.get('/me/refused-buyers?id=someone')).items).toEqual([]);

  await seller.delete(path);
  expect((await buyer.post('/orders', checkoutBody())).orders).toHaveLength(1);
});

test('a client can be refused too, and a new account on the number stays refused until the seller undoes it', async () => {
  const { seller, buyer, path, add } = await scene();
  const service = await offerService(seller);
  await askQuote(buyer, service);
  await seller.put(path);
  await buyer.delete('/me');

  const again = await market.buyer({ phone: buyer.phone, name: 'Autre nom' });
  expect((await add(again)).body.code).toBe('buyer_refused');
  await expect(askQuote(again, service)).rejects.toThrow('buyer_refused');
  expect((await seller.get('/me/refused-buyers')).items).toMatchObject([{ id: buyer.id, name: '' }]);
  await seller.delete(path);
  expect((await add(again)).status).toBe(200);
});

test('someone who never dealt with the shop cannot be refused', async () => {
  const { seller, path } = await scene();
  expect((await seller.send('PUT', path)).status).toBe(404);
});

onPostgres('an order placed as the buyer is being refused does not stand', async () => {
  for (let round = 0; round < 5; round++) {
    const { seller, buyer, item, path } = await scene();
    await placeOrder(buyer, [item]);
    await fillCart(buyer, [item]);
    await Promise.all([buyer.send('POST', '/orders', checkoutBody()), seller.put(path)]);
    expect((await market.guest.get(`/listings/${item.id}`)).stock).toBe(5);
  }
});
