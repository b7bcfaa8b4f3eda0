import { eq } from 'drizzle-orm';
import { orders } from '../db/tables/orders';
import { searchIndexRebuild } from '../search/rebuild';
import { advanceOrder, fillCart, placeOrder } from '../testing/shopping';
import { serverForTests } from '../testing/testServer';

const market = serverForTests();
let seller, buyer, id;
beforeEach(async () => {
  [seller, buyer] = [await market.seller(), await market.buyer()];
  ({ id } = await market.publish(seller, { title: 'Mocassins', category: 'shoes', sizeStock: { 41: 3, ' 42': 1 } }));
});
const shown = () => market.guest.get(`/listings/${id}`);
const cardIn = async size => (await market.guest.get(`/search?category=shoes&attr.sizes=${size}`)).items.find(card => card.id === id);
const refusal = async (...request) => (await seller.send(...request)).body.fields;

test('a size that runs out leaves the filter and the card with no review, and a cancellation brings it back', async () => {
  expect(await shown()).toMatchObject({ stock: 4, sizeStock: { 41: 3, 42: 1 }, attributes: { sizes: ['41', '42'] } });
  expect(await cardIn(42)).toBeDefined();
  expect((await buyer.send('PUT', `/cart/${id}`, { qty: 2, size: '42' })).body.code).toBe('out_of_stock');

  const order = await placeOrder(buyer, [{ id, size: '42' }]);
  expect(await shown()).toMatchObject({ state: 'live', stock: 3, sizeStock: { 41: 3, 42: 0 } });
  expect(await cardIn(42)).toBeUndefined();
  expect((await cardIn(41)).attributes.sizes).toEqual(['41']);

  await advanceOrder(buyer, order, 'cancelled');
  expect(await cardIn(42)).toBeDefined();
  await placeOrder(buyer, [
    { id, size: '42' },
    { id, size: '41', qty: 3 },
  ]);
  expect(await shown()).toMatchObject({ state: 'sold', stock: 0 });
});

test('neither an approval nor a rebuild of the index brings back a size that has run out', async () => {
  await market.approve(await seller.patch(`/listings/${id}`, { sizeStock: { 41: 2 } }));
  expect(await cardIn(42)).toBeUndefined();
  await searchIndexRebuild.write(market.ctx, [{ id }]);
  expect(await cardIn('42,43')).toBeUndefined();
});

test('a payment under way holds its own size only', async () => {
  const other = await market.buyer();
  const [first, second] = await Promise.all([buyer, other].map(person => placeOrder(person, [{ id, size: '42' }], { payMethod: 'mpesa' })));
  await market.ctx.db.update(orders).set({ stockClaim: 'held' }).where(eq(orders.id, first.id));
  expect((await other.send('PUT', `/cart/${id}`, { qty: 1, size: '42' })).body.code).toBe('out_of_stock');
  const { body } = await other.send('POST', `/orders/${second.id}/pay`, { operator: 'mpesa', phone: '+243812345678' });
  expect(body.fields).toEqual({ [`lines.${id}.42`]: 'out_of_stock' });
  expect((await other.put(`/cart/${id}`, { qty: 3, size: '41' })).groups[0].lines).toMatchObject([{ maxQty: 3 }]);
});

test('neither the editor’s count nor the Stock screen’s undoes a sale made meanwhile', async () => {
  await seller.put(`/listings/${id}/draft`, { sizeStock: { 41: 5, 42: 2 } });
  await placeOrder(buyer, [{ id, size: '41', qty: 2 }]);
  await market.approve(await seller.post(`/listings/${id}/submit`));
  expect((await shown()).sizeStock).toEqual({ 41: 3, 42: 2 });

  await placeOrder(buyer, [{ id, size: '41' }]);
  const counted = await seller.post(`/me/stock/${id}/size-counts`, { sizeStock: { 41: 10 }, seenSizeStock: { 41: 3 } });
  expect(counted).toEqual({ state: 'live', stock: 11, sizeStock: { 41: 9, 42: 2 } });
});

test('counts follow the sizes on offer, and one figure replaces them only when asked', async () => {
  expect(await refusal('PATCH', `/listings/${id}`, { sizeStock: { 43: 1 } })).toEqual({ 'sizeStock.43': 'unknown_value' });
  expect(await refusal('PATCH', `/listings/${id}`, { sizeStock: { 41: 0 } })).toEqual({ stock: 'too_small' });
  expect(await refusal('PATCH', `/listings/${id}`, { stock: 9 })).toEqual({ stock: 'counted_by_size' });
  expect(await refusal('POST', `/me/stock/${id}/counts`, { stock: 9, seenStock: 4 })).toEqual({ stock: 'counted_by_size' });
  expect((await seller.post(`/listings/${id}/duplicate`)).sizeStock).toEqual({ 41: 3, 42: 1 });
  expect((await seller.patch(`/listings/${id}`, { attributes: { sizes: [41, 43] } })).sizeStock).toEqual({ 41: 3, 43: 0 });
  expect(await seller.patch(`/listings/${id}`, { sizeStock: null })).toMatchObject({ stock: 3, sizeStock: null });
});

test('with one figure, the last unit goes to the first size in the cart', async () => {
  await market.approve(await seller.patch(`/listings/${id}`, { sizeStock: null, stock: 2 }));
  await fillCart(buyer, [
    { id, size: '41' },
    { id, size: '42' },
  ]);
  await seller.post(`/me/stock/${id}/counts`, { stock: 1, seenStock: 2 });
  expect((await buyer.get('/cart')).groups[0].lines.map(line => line.problem)).toEqual([undefined, 'out_of_stock']);
});

test('a listing that a moderator moves to a category without sizes can still be ordered', async () => {
  const { version } = await seller.patch(`/listings/${id}`, { title: 'Range-chaussures' });
  await (await market.moderator()).post(`/moderation/listings/${id}/decision`, { decision: 'approve', version, category: 'home' });
  await placeOrder(buyer, [{ id }]);
  expect(await shown()).toMatchObject({ stock: 3, sizeStock: null });
});
