import { eq } from 'drizzle-orm';
import { setTimeout as sleep } from 'node:timers/promises';
import { promotions } from '../db/tables/business';
import { placeOrder } from '../testing/shopping';
import { onPostgres, serverForTests } from '../testing/testServer';
import { daysAhead } from '../testing/trading';
import { clearEndedPromotions } from './promotions';

const market = serverForTests();

const promotionOf = (items, fields = {}) => ({ percent: 20, endsAt: daysAhead(3), listingIds: items.map(item => item.id), ...fields });
const pricesOf = async ({ id }) => {
  const { priceMinor, oldPriceMinor } = await market.guest.get(`/listings/${id}`);
  return [priceMinor, oldPriceMinor];
};
const isDeal = async ({ id }) => (await market.guest.get('/search?discounted=true&limit=100')).items.some(card => card.id === id);
const count = (seller, { id }, stock, seenStock, headers = {}) => seller.post(`/me/stock/${id}/counts`, { stock, seenStock }, headers);

describe('a promotion', () => {
  test('joins the deals without a review, is what an order costs, and gives each own offer back when stopped', async () => {
    const [seller, other] = [await market.seller(), await market.seller()];
    const plain = await market.publish(seller, { priceMinor: 1_000_000, stock: 5 });
    const reduced = await market.publish(seller, { priceMinor: 800_000, oldPriceMinor: 1_000_000 });
    expect(await isDeal(plain)).toBe(false);
    expect((await other.send('POST', '/promotions', promotionOf([plain]))).status).toBe(404);

    const promotion = await seller.post('/promotions', promotionOf([plain, reduced]));
    expect((await seller.get('/promotions')).items).toEqual([promotion]);
    expect([await pricesOf(plain), await pricesOf(reduced), await isDeal(plain)]).toEqual([[800_000, 1_000_000], [640_000, 800_000], true]);
    expect((await placeOrder(other, [plain])).totalMinor).toBe(800_000);

    expect((await other.send('DELETE', `/promotions/${promotion.id}`)).status).toBe(404);
    await seller.delete(`/promotions/${promotion.id}`);
    expect([await pricesOf(plain), await pricesOf(reduced), await isDeal(plain)]).toEqual([[1_000_000, null], [800_000, 1_000_000], false]);
  });

  test('ends by itself, and clearing it away later leaves a newer one alone', async () => {
    const seller = await market.seller();
    const plain = await market.publish(seller, { priceMinor: 1_000_000 });
    const reduced = await market.publish(seller, { priceMinor: 800_000, oldPriceMinor: 1_000_000 });
    const endsAt = Date.now() + 2000;
    const { id } = await seller.post('/promotions', promotionOf([plain, reduced], { endsAt: new Date(endsAt).toISOString() }));
    await sleep(endsAt - Date.now() + 10);
    expect([(await pricesOf(plain))[0], (await pricesOf(reduced))[0]]).toEqual([1_000_000, 800_000]);
    expect((await seller.get('/me/business')).activePromotions).toBe(0);

    await seller.post('/promotions', promotionOf([plain], { percent: 50 }));
    await clearEndedPromotions(market.ctx);
    expect([await pricesOf(plain), await pricesOf(reduced)]).toEqual([
      [500_000, 1_000_000],
      [800_000, 1_000_000],
    ]);
    expect(await market.ctx.db.$count(promotions, eq(promotions.id, id))).toBe(0);
  });

  test('names each listing that cannot join, and then changes none', async () => {
    const seller = await market.seller();
    const [free, taken, sold] = [await market.publish(seller), await market.publish(seller), await market.publish(seller)];
    const later = await market.publish(seller, { oldPriceMinor: 3_000_000, discountEndsAt: daysAhead(9) });
    await seller.post('/promotions', promotionOf([taken]));
    await seller.post(`/listings/${sold.id}/sold`);
    expect((await seller.send('POST', '/promotions', promotionOf([free, taken, sold, later]))).body.fields).toEqual({
      [`listingIds.${taken.id}`]: 'in_promotion',
      [`listingIds.${sold.id}`]: 'unavailable',
      [`listingIds.${later.id}`]: 'discount_ends_later',
    });
    expect(await pricesOf(free)).toEqual([2_500_000, null]);
  });

  test('follows a newly approved price, and never gets into the seller’s own copy', async () => {
    const seller = await market.seller();
    const item = await market.publish(seller, { priceMinor: 1_000_000 });
    const { id } = await seller.post('/promotions', promotionOf([item]));
    expect(await seller.get(`/listings/${item.id}/draft`)).toMatchObject({ priceMinor: 1_000_000, oldPriceMinor: null });
    await market.approve(await seller.patch(`/listings/${item.id}`, { priceMinor: 2_000_000 }));
    expect(await pricesOf(item)).toEqual([1_600_000, 2_000_000]);
    await seller.delete(`/promotions/${id}`);
    expect(await pricesOf(item)).toEqual([2_000_000, null]);
  });

  onPostgres('takes a listing once when several start together', async () => {
    const seller = await market.seller();
    const item = await market.publish(seller);
    const replies = await Promise.all([10, 20, 30].map(percent => seller.send('POST', '/promotions', promotionOf([item], { percent }))));
    expect(replies.map(reply => reply.status).sort()).toEqual([201, 422, 422]);
  });
});

describe('a stock count', () => {
  test('keeps a sale made meanwhile, applies once, and needs no review', async () => {
    const seller = await market.seller();
    const item = await market.publish(seller, { stock: 5 });
    await placeOrder(await market.buyer(), [{ ...item, qty: 2 }]);
    for (let attempt = 0; attempt < 2; attempt++)
      expect(await count(seller, item, 12, 5, { 'idempotency-key': 'a' })).toEqual({ stock: 10, state: 'live' });
    expect(await count(seller, item, 0, 12)).toEqual({ stock: 0, state: 'sold' });
    expect(await count(seller, item, 4, 0)).toEqual({ stock: 4, state: 'live' });
    await expect(count(await market.seller(), item, 1, 4)).rejects.toThrow('404');
  });

  test('finds its listing whatever the case, accents or order of the words', async () => {
    const seller = await market.seller();
    for (const title of ['Écharpe cœur 100% soie', 'Robe rouge', 'Sac Ærø Straße']) await market.publish(seller, { title });
    const titles = async q => (await seller.get(`/me/stock?q=${encodeURIComponent(q)}`)).items.map(item => item.title);
    for (const q of [' COEUR  echarpe', 'écharpe', '%']) expect(await titles(q)).toEqual(['Écharpe cœur 100% soie']);
    for (const q of ['ÆRØ', 'aero strasse', 'straße']) expect(await titles(q)).toEqual(['Sac Ærø Straße']);
    expect(await titles('introuvable')).toEqual([]);
  });
});
