import { LIMITS } from '@marketplace/contract/limits';
import { clearUnusedPhotos } from '../erasure/unusedPhotos';
import { SERVICE } from '../testing/ownedThings';
import { newPhone } from '../testing/people';
import { decide, lastDecision, openCase, report, reportAndDecide, reverse, targetOf } from '../testing/reportScenes';
import { placeOrder } from '../testing/shopping';
import { serverForTests } from '../testing/testServer';

const market = serverForTests();
afterEach(() => jest.restoreAllMocks());

const check = async phone => (await market.buyer()).post('/number-checks', { phone: phone.replace('+243', '0').replace(/(...)/g, '$1 ') });
const reportOther = (person, targetType, targetId) => person.post('/reports', { targetType, targetId, reason: 'other' });

test('a check tells of a shop’s shown number, and nothing of accounts, reports or other suspensions', async () => {
  const [seller, discreet, buyer] = [
    await market.seller(),
    await market.seller({ callPhone: null, whatsappPhone: null }),
    await market.buyer(),
  ];
  await report(buyer, seller.shop);
  expect(await check(seller.phone)).toMatchObject({ status: 'shop', shop: { id: seller.shop.id } });
  await (await market.moderator()).post(`/moderation/shops/${seller.shop.id}/suspension`, { reason: 'prohibited' });
  for (const phone of [seller.phone, discreet.phone, buyer.phone, newPhone()]) expect(await check(phone)).toEqual({ status: 'unknown' });

  jest.replaceProperty(LIMITS, 'numberChecksPerDay', 1);
  const statuses = [];
  for (const phone of ['08', newPhone(), newPhone()]) statuses.push((await buyer.send('POST', '/number-checks', { phone })).status);
  expect(statuses).toEqual([422, 200, 429]);
});

test('a reported number is marked only by a moderator, and its holder can have that reversed', async () => {
  const [holder, first, second] = [await market.buyer(), await market.signIn(), await market.buyer()];
  const number = { id: holder.phone };
  await reportOther(first, 'phone', holder.phone.replace('+243', '(0) '));
  expect(await reportOther(second, 'phone', holder.phone)).toMatchObject({ targetId: holder.phone, shopId: null });
  expect([(await openCase(market, number)).reporterCount, await check(holder.phone)]).toEqual([2, { status: 'unknown' }]);
  await decide(market, number, 'suspend');
  expect(await check(holder.phone)).toEqual({ status: 'scam' });
  const { id } = await market.submit(await market.seller({ name: 'Revenant' }), { description: `Appelez ${holder.phone}` });
  const kinds = async () => (await (await market.moderator()).get(`/moderation/listings/${id}`)).flags.map(({ kind }) => kind);
  expect(await kinds()).toEqual(['scam_number', 'number_in_text']);

  await holder.post(`/me/decisions/${(await lastDecision(holder)).id}/answer`, { answer: 'Ce n’est pas moi' });
  await reverse(market, (await openCase(market, number)).decisions[0]);
  expect([await check(holder.phone), await kinds()]).toEqual([{ status: 'unknown' }, ['number_in_text']]);
});

test('a moderator does not see the case about their own number', async () => {
  const { phone } = await market.moderator();
  await reportOther(await market.buyer(), 'phone', phone);
  expect(await openCase(market, { id: phone })).toBeUndefined();
});

test('a report takes a payment and screenshots, which only moderators and the reporter open', async () => {
  const [seller, buyer, moderator] = [await market.seller(), await market.buyer(), await market.moderator()];
  const listing = await market.publish(seller);
  const { key } = await buyer.upload();
  const [paidPhone, innocent] = [newPhone(), newPhone()];
  const proof = { paidMinor: 2000, paidCurrency: 'USD', paidPhone, screenshotKeys: [key] };
  await report(buyer, listing, proof);
  expect(await report(buyer, listing, { note: 'Plus de réponse' })).toMatchObject(proof);
  for (const wrong of [
    { screenshotKeys: [seller.photo.key] },
    { screenshotKeys: Array(5).fill(key) },
    { paidMinor: 500 },
    { paidPhone: '12' },
  ])
    expect((await buyer.send('POST', '/reports', { ...targetOf(listing), reason: 'scam', ...wrong })).status).toBe(422);
  const opens = async person => (await person.send('GET', `/media/${key}/full`)).status;
  expect(await Promise.all([market.guest, seller, buyer, moderator].map(opens))).toEqual([404, 404, 200, 200]);
  await buyer.delete('/me');
  await clearUnusedPhotos(market.ctx);
  expect(await opens(moderator)).toBe(200);

  await report(await market.buyer(), listing, { paidPhone: innocent });
  const { id, version } = await openCase(market, listing);
  const remove = markNumbers => moderator.send('POST', `/moderation/cases/${id}/decision`, { outcome: 'remove', version, markNumbers });
  expect([(await remove([newPhone()])).status, (await remove([paidPhone])).status]).toEqual([422, 200]);
  const statuses = () => Promise.all([seller.phone, paidPhone, innocent].map(async phone => (await check(phone)).status));
  expect(await statuses()).toEqual(['scam', 'scam', 'unknown']);
  await reverse(market, await lastDecision(seller));
  expect(await statuses()).toEqual(['shop', 'unknown', 'unknown']);
});

test('the link of a listing removed as a scam says so, and shows nothing of it', async () => {
  const seller = await market.seller();
  const [twin, scam] = [await market.publish(seller), await market.publish(seller)];
  await report(await market.buyer(), twin);
  const { id, version } = await openCase(market, twin);
  await (await market.moderator()).post(`/moderation/cases/${id}/decision`, { outcome: 'remove', version, readyNote: 'duplicate' });
  expect((await check(seller.phone)).status).toBe('shop');
  await reportAndDecide(market, scam, 'remove');

  const page = listing => market.guest.send('GET', `/item/${listing.id}`);
  expect(await page(scam)).toMatchObject({ status: 404, body: expect.stringMatching(/retiré pour arnaque.*opérateur mobile money/s) });
  expect((await page(scam)).body).not.toContain('Robe');
  await reverse(market, await lastDecision(seller));
  for (const listing of [twin, scam]) expect((await page(listing)).body).not.toContain('retiré pour arnaque');
});

test('a buyer counts once in a rating, a review names the item that it was about, and it can be removed', async () => {
  const [seller, friend, critic] = [await market.seller(), await market.buyer(), await market.buyer()];
  const [dress, skirt] = [await market.publish(seller, { stock: 9 }), await market.publish(seller)];
  async function review(buyer, listing, stars) {
    const { id } = await placeOrder(buyer, [listing]);
    for (const status of ['confirmed', 'shipped', 'delivered']) await seller.patch(`/orders/${id}/status`, { status });
    await buyer.patch(`/orders/${id}/status`, { status: 'received' });
    return buyer.post('/reviews', { orderId: id, listingId: listing.id, stars, text: 'Avis' });
  }
  for (const listing of [dress, dress, skirt]) await review(friend, listing, 5);
  const insult = await review(critic, dress, 1);
  const expectRating = async rating => expect(await market.guest.get(`/listings/${dress.id}`)).toMatchObject({ ...rating, shop: rating });
  await expectRating({ ratingAvg: 3, ratingCount: 2 });

  const abouts = async () => (await market.guest.get(`/listings/${dress.id}/reviews`)).items.map(({ aboutTitle }) => aboutTitle);
  await market.approve(await seller.patch(`/listings/${dress.id}`, { title: 'Belle ROBE rouge !' }));
  expect(await abouts()).toEqual([undefined, undefined]);
  await market.approve(await seller.patch(`/listings/${dress.id}`, { title: 'iPhone 15' }));

  await reportOther(seller, 'review', insult.id);
  await decide(market, insult, 'remove', 'Insulte');
  expect(await abouts()).toEqual(['Robe rouge']);
  await expectRating({ ratingAvg: 5, ratingCount: 1 });
  await reverse(market, await lastDecision(critic));
  await expectRating({ ratingAvg: 3, ratingCount: 2 });
});

test('a service is judged as it was reported, and a reversal brings it back', async () => {
  const seller = await market.seller();
  const service = await seller.post('/services', SERVICE);
  const path = `/services/${service.id}`;
  await reportOther(await market.buyer(), 'service', service.id);
  await seller.put(path, { ...SERVICE, title: 'Couture' });
  expect(await openCase(market, service)).toMatchObject({
    reports: [{ evidence: { services: [{ title: SERVICE.title }] } }],
    now: { services: [{ title: 'Couture' }] },
  });
  await decide(market, service, 'remove');
  expect([(await market.guest.send('GET', path)).status, (await seller.send('PUT', path, SERVICE)).status]).toEqual([404, 404]);
  await reverse(market, await lastDecision(seller));
  expect((await market.guest.get(path)).title).toBe('Couture');
});
