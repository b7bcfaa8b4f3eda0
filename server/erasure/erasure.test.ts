import { LIMITS } from '@marketplace/contract/limits';
import { sql } from 'drizzle-orm';
import { media } from '../db/tables/media';
import { formerShopDetails } from '../db/tables/reports';
import { shops } from '../db/tables/shops';
import { forgetOldDetails } from '../moderation/evidence';
import { INVOICE, PAYMENT, PRIVATE, thingsOf } from '../testing/ownedThings';
import { decide, openCase, report, reportAndDecide } from '../testing/reportScenes';
import { advanceOrder, placeOrder, receiveOrder } from '../testing/shopping';
import { everyRow } from '../testing/storedData';
import { serverForTests } from '../testing/testServer';
import { askQuote, invoiceBody, offerService, paymentBody } from '../testing/trading';
import { forgetClosedShops } from './shopClosing';
import { clearUnusedPhotos } from './unusedPhotos';

const market = serverForTests();

const statusOf = async (path, person = market.guest) => (await person.send('GET', path)).status;
const isServed = async ({ key }) => (await (await market.moderator()).send('GET', `/media/${key}/full`)).status === 200;
const withNewPhoto = async seller => ({ ...seller, photo: await seller.upload() });

async function tablesHolding(text) {
  return Object.entries(await everyRow(market.ctx.db)).flatMap(([table, rows]) => (rows.some(row => row.includes(text)) ? table : []));
}

async function daysAfterClosing(days) {
  const earlier = column => sql`${column} - make_interval(days => ${days})`;
  await market.ctx.db.update(shops).set({ closedAt: earlier(shops.closedAt) });
  await market.ctx.db.update(formerShopDetails).set({ until: earlier(formerShopDetails.until) });
  for (const job of [forgetClosedShops, forgetOldDetails, clearUnusedPhotos]) await job(market.ctx);
}

describe('deleting an account', () => {
  test('takes away its number, name, listings, photos and books, and signs out every device', async () => {
    const owner = await market.seller();
    await owner.patch('/me', { name: 'Nzuzi Lelo', avatarKey: owner.photo.key });
    await owner.patch(`/shops/${owner.shop.id}`, { whatsappPhone: null });
    const things = thingsOf(market, owner);
    for (const thing of ['draft', 'edited', 'service', 'invoice', 'payment', 'expense', 'promotion']) await things[thing]();
    await owner.post('/invoices', INVOICE, { 'idempotency-key': 'kept reply' });
    const [{ id }, partner] = [await things.live(), await things.partner()];
    await partner.put(`/cart/${id}`, { qty: 1 });
    await partner.put(`/me/follows/${owner.shop.id}`);
    await owner.put(`/me/follows/${partner.shop.id}`);
    expect((await market.guest.get('/feed')).items.map(card => card.id)).toContain(id);
    const { socket } = await market.listen(owner);
    const socketClosed = new Promise(resolve => socket.on('close', resolve));

    await owner.delete('/me');

    await socketClosed;
    expect(await statusOf('/me', owner)).toBe(401);
    expect((await market.guest.send('POST', '/auth/refresh', { refreshToken: owner.refreshToken })).status).toBe(401);
    for (const trace of ['Nzuzi', PRIVATE]) expect([trace, await tablesHolding(trace)]).toEqual([trace, []]);
    for (const path of [
      `/listings/${id}`,
      `/shops/${owner.shop.id}`,
      `/shops/${owner.shop.id}/contact`,
      `/services/${(await things.service()).id}`,
    ]) {
      expect([path, await statusOf(path)]).toEqual([path, 404]);
    }
    expect((await market.guest.get('/feed')).items.map(card => card.id)).not.toContain(id);
    expect(await tablesHolding(owner.phone)).toEqual(['former_shop_details']);
    await daysAfterClosing(91);
    expect([await tablesHolding(owner.phone), await isServed(owner.photo)]).toEqual([[], false]);
    expect((await partner.send('POST', '/reports', { targetType: 'listing', targetId: id, reason: 'scam' })).status).toBe(404);
    expect((await partner.get(`/shops/${partner.shop.id}`)).followerCount).toBe(0);
    expect([(await partner.get('/cart')).groups, (await partner.get('/me/follows')).items]).toEqual([[], []]);

    const again = await market.seller({ phone: owner.phone });
    expect([again.id === owner.id, (await again.get('/me/listings')).items]).toEqual([false, []]);
  });

  test("leaves a buyer their orders and invoices, and cancels what the seller hadn't sent", async () => {
    const [seller, buyer] = [await market.seller({ name: 'Chez Mado' }), await market.buyer()];
    const item = await market.publish(seller, { stock: 5 });
    const shipped = await advanceOrder(seller, await placeOrder(buyer, [item]), 'confirmed', 'shipped');
    const confirmed = await advanceOrder(seller, await placeOrder(buyer, [item]), 'confirmed');
    const { request, partner } = thingsOf(market, seller);
    const invoice = await seller.post('/invoices', { ...INVOICE, requestId: (await request()).id });
    await seller.post('/payments', { ...PAYMENT, invoiceId: invoice.id });
    const invoiceBefore = await (await partner()).get(`/invoices/${invoice.id}`);

    await seller.delete('/me');

    expect(await buyer.get(`/orders/${shipped.id}`)).toMatchObject({
      status: 'shipped',
      shopName: 'Chez Mado',
      shopPhone: null,
      lines: shipped.lines,
    });
    expect((await buyer.get(`/orders/${confirmed.id}`)).status).toBe('cancelled');
    const { items: notices } = await buyer.get('/me/notices');
    expect(notices.find(({ event }) => event.orderId === confirmed.id).event.status).toBe('cancelled');
    expect(await (await partner()).get(`/invoices/${invoice.id}`)).toEqual({
      ...invoiceBefore,
      cancelled: true,
      dueMinor: 0,
      unreceiptedMinor: 0,
    });
    expect(await isServed(seller.photo)).toBe(true);
    await report(buyer, seller.shop);
  });

  test('leaves a seller their orders and the review, without a name, and gives back the stock of an order just placed', async () => {
    const [seller, buyer] = [await market.seller(), await market.buyer()];
    const item = await market.publish(seller, { stock: 5 });
    const received = await receiveOrder(seller, buyer, await placeOrder(buyer, [item]));
    await buyer.post('/reviews', { orderId: received.id, listingId: item.id, stars: 4 });
    await placeOrder(buyer, [{ ...item, qty: 2 }]);

    await buyer.delete('/me');

    expect((await seller.get('/orders?side=seller')).items).toMatchObject([{ status: 'cancelled' }, { status: 'received', buyerName: '' }]);
    expect((await seller.get(`/listings/${item.id}`)).stock).toBe(4);
    expect((await seller.get(`/listings/${item.id}/reviews`)).items).toMatchObject([{ stars: 4, buyerName: '' }]);
  });

  const expectBarred = async ({ phone }) =>
    expect((await (await market.buyer({ phone })).send('POST', '/shops', { name: 'Autre nom' })).body.code).toBe('shop_suspended');

  test('does not end a suspension', async () => {
    const cheat = await market.seller();
    await reportAndDecide(market, cheat.shop, 'suspend', 'Arnaque');
    await cheat.delete('/me');
    await expectBarred(cheat);
  });

  test('leaves what was published open to a report for 90 days, and to a suspension until that is decided', async () => {
    const [cheat, victim] = [await market.seller(), await market.buyer()];
    const item = await market.publish(cheat, { description: 'Acompte exigé' });
    const unpublished = await cheat.upload();
    await cheat.patch(`/listings/${item.id}`, { description: 'Jamais approuvé', photos: [unpublished] });
    await cheat.delete('/me');
    expect([await tablesHolding('Jamais approuvé'), await isServed(unpublished)]).toEqual([[], false]);

    await daysAfterClosing(89);
    await report(victim, item, { version: item.version });
    await daysAfterClosing(2);

    const [{ evidence }] = (await openCase(market, item)).reports;
    expect(evidence).toMatchObject({
      listing: { description: 'Acompte exigé', photos: [{ key: cheat.photo.key }] },
      formerly: [{ callPhone: cheat.phone, whatsappPhone: cheat.phone }],
    });
    expect(await isServed(cheat.photo)).toBe(true);
    await decide(market, item, 'suspend', 'Arnaque');
    await expectBarred(cheat);
  });

  test.each(['listing', 'shop'])('keeps the evidence against a %s, whoever leaves, and a later suspension still holds', async kind => {
    const [cheat, victim] = [await market.seller(), await market.buyer()];
    const item = await market.publish(cheat);
    const target = kind === 'shop' ? cheat.shop : item;
    await report(victim, target, { note: 'Jamais livré' });
    const [{ evidence }] = (await openCase(market, target)).reports;

    await cheat.delete('/me');
    await victim.delete('/me');

    expect((await openCase(market, target)).reports).toMatchObject([{ evidence, note: 'Jamais livré', reporter: { name: '' } }]);
    expect(await isServed(cheat.photo)).toBe(true);
    await decide(market, target, 'suspend', 'Arnaque');
    await expectBarred(cheat);
  });
});

describe('clearing unused photos', () => {
  const letDaysPass = days => market.ctx.db.update(media).set({ unusedSince: sql`${media.unusedSince} - make_interval(days => ${days})` });

  test('deletes what nothing has used for 30 days, and never evidence', async () => {
    const [seller, buyer] = [await market.seller(), await market.buyer()];
    const [inDraft, inOrder, avatar, formerAvatar, usedLate, neverUsed] = await Promise.all(
      Array.from({ length: 6 }, () => withNewPhoto(seller))
    );
    await seller.patch('/me', { avatarKey: formerAvatar.photo.key });
    await report(buyer, seller.shop);
    await seller.patch('/me', { avatarKey: avatar.photo.key });
    await market.draft(inDraft);
    await placeOrder(await market.buyer(), [await market.publish(inOrder)]);

    await clearUnusedPhotos(market.ctx);
    await letDaysPass(29);
    await clearUnusedPhotos(market.ctx);
    expect(await isServed(neverUsed.photo)).toBe(true);

    await letDaysPass(2);
    await market.draft(usedLate);
    await clearUnusedPhotos(market.ctx);
    for (const { photo } of [inDraft, inOrder, avatar, formerAvatar, usedLate]) expect(await isServed(photo)).toBe(true);
    expect(await isServed(neverUsed.photo)).toBe(false);
    await expect(market.draft(neverUsed)).rejects.toThrow('photo_not_yours');
  });
});

test.each(['seller', 'buyer'])(
  'when the %s goes, the other side is told that each booking is closed, and nothing stays due',
  async side => {
    const [seller, buyer] = await Promise.all([market.seller(), market.buyer()]);
    const service = await offerService(seller);
    const requests = [await askQuote(buyer, service), await askQuote(buyer, service), await askQuote(buyer, service)];
    const [unpaid, partPaid] = await Promise.all(
      requests.slice(1).map(({ id }) => seller.post('/invoices', invoiceBody(5000, { requestId: id })))
    );
    await seller.post('/payments', paymentBody(partPaid, 2000));
    const [leaving, staying] = side === 'seller' ? [seller, buyer] : [buyer, seller];
    await leaving.delete('/me');

    const closings = (await staying.get('/me/notices')).items.filter(({ event }) => event.status === 'closed' && event.accountGone);
    expect(closings.map(({ event }) => event.requestId).sort()).toEqual(requests.map(({ id }) => id).sort());
    expect(await staying.get(`/invoices/${unpaid.id}`)).toMatchObject({ cancelled: true, dueMinor: 0 });
    expect(await staying.get(`/invoices/${partPaid.id}`)).toMatchObject({ cancelled: true, dueMinor: 0, paidMinor: 2000 });
  }
);

test('a large shop’s listings are withdrawn in batches, and none is left out', async () => {
  const batch = jest.replaceProperty(LIMITS, 'listingsWithdrawnAtOnce', 2);
  const [seller, neighbour] = [await market.seller(), await market.seller()];
  for (const owner of [...Array(7).fill(seller), neighbour]) await market.publish(owner);
  await seller.delete('/me');
  batch.restore();

  const tally = ({ shop }) => sql`select count(withdrawn_at)::int as withdrawn, count(distinct xmin::text)::int as transactions
    from listings where shop_id = ${shop.id}`;
  expect((await market.ctx.db.execute(tally(seller))).rows).toEqual([{ withdrawn: 7, transactions: 4 }]);
  expect((await market.ctx.db.execute(tally(neighbour))).rows).toMatchObject([{ withdrawn: 0 }]);
});
