import { LIMITS } from '@marketplace/contract/limits';
import { decide, everyItem, openCase, report, targetOf } from '../testing/reportScenes';
import { onPostgres, serverForTests } from '../testing/testServer';

const market = serverForTests();

async function scene(fields = {}) {
  const seller = await market.seller();
  return { seller, listing: await market.publish(seller, fields), buyer: await market.buyer() };
}
const send = (person, target, fields = {}) => person.send('POST', '/reports', { ...targetOf(target), reason: 'scam', ...fields });
const feedIds = async person => (await person.get('/feed?limit=100')).items.map(({ id }) => id);

test('a report hides the listing from its sender alone, and Undo brings it back and empties the case', async () => {
  const { listing, buyer } = await scene();
  expect(await feedIds(buyer)).toContain(listing.id);
  const sent = await report(buyer, { id: listing.id.toLowerCase() });
  expect(sent).toMatchObject({ targetId: listing.id, status: 'open', outcome: null, title: 'Robe rouge' });
  expect(await feedIds(buyer)).not.toContain(listing.id);
  expect((await buyer.get('/search?q=robe&limit=100')).items.map(({ id }) => id)).not.toContain(listing.id);
  expect(await feedIds(market.guest)).toContain(listing.id);

  expect((await (await market.buyer()).send('DELETE', `/reports/${sent.id}`)).status).toBe(404);
  await buyer.delete(`/reports/${sent.id}`);
  expect(await feedIds(buyer)).toContain(listing.id);
  expect(await openCase(market, listing)).toBeUndefined();
  expect((await buyer.get('/me/reports')).items).toEqual([]);
});

test('a repeat updates the open report, keeps its note, and leaves the case alone if nothing changed', async () => {
  const { listing, buyer } = await scene();
  const first = await report(buyer, listing, { reason: 'other', note: ' Il veut un acompte ' });
  expect(await report(buyer, listing)).toMatchObject({ id: first.id, reason: 'scam', note: 'Il veut un acompte' });
  const before = await openCase(market, listing);
  await report(buyer, listing);
  expect(await openCase(market, listing)).toMatchObject({ version: before.version, reporterCount: 1, reason: 'scam' });
});

onPostgres('simultaneous taps make one report each, in one case', async () => {
  const { listing, buyer } = await scene();
  const other = await market.buyer();
  const sent = await Promise.all([buyer, other, buyer, other, buyer, other].map(person => report(person, listing)));
  expect(new Set(sent.map(({ id }) => id)).size).toBe(2);
  expect(await openCase(market, listing)).toMatchObject({ reporterCount: 2, reportCount: 2 });
});

test('nobody reports themselves, what was never published, or a version that buyers could not see', async () => {
  const { seller, listing, buyer } = await scene();
  expect((await send(seller, listing)).body.code).toBe('own_shop');
  expect((await send(seller, seller.shop)).body.code).toBe('own_shop');
  expect((await send(market.guest, listing)).status).toBe(401);
  expect((await send(buyer, await market.draft(seller))).status).toBe(404);
  expect((await send(buyer, await market.submit(seller))).status).toBe(404);
  const edited = await seller.patch(`/listings/${listing.id}`, { title: 'Titre privé' });
  expect((await send(buyer, listing, { version: edited.version })).body.fields).toEqual({ version: 'unknown_value' });
});

test('the evidence is the version seen, though the seller rewrote, renamed and withdrew before the report', async () => {
  const { seller, listing, buyer } = await scene({ title: 'iPhone 15 neuf', description: 'Acompte exigé' });
  const rewrite = { title: 'Coque', description: '', priceMinor: 100_000, photos: [await seller.upload()] };
  await market.approve(await seller.patch(`/listings/${listing.id}`, rewrite));
  await seller.patch(`/shops/${seller.shop.id}`, { name: 'Autre nom', callPhone: null, whatsappPhone: null });
  await seller.delete(`/listings/${listing.id}`);
  await report(buyer, listing, { version: listing.version });

  const file = await openCase(market, listing);
  expect(file.reports[0].evidence).toMatchObject({
    listing: { title: 'iPhone 15 neuf', description: 'Acompte exigé', priceMinor: 2_500_000, photos: [{ key: seller.photo.key }] },
    formerly: [{ name: 'Boutique test', callPhone: seller.phone }],
  });
  expect(file).toMatchObject({ title: 'iPhone 15 neuf', listingState: 'withdrawn', now: { listing: { title: 'Coque' } } });
  expect((await (await market.moderator()).send('GET', `/media/${seller.photo.key}/full`)).status).toBe(200);
});

test('a shop’s evidence stays as it stood', async () => {
  const { seller, listing, buyer } = await scene();
  const service = { title: 'Retouches', description: '', pricingMode: 'fixed', currency: 'CDF', priceMinor: 500_000 };
  const { id: serviceId } = await seller.post('/services', service);
  await report(buyer, seller.shop, { contacted: true });
  await seller.put(`/services/${serviceId}`, { ...service, title: 'Couture' });
  await seller.patch(`/shops/${seller.shop.id}`, { name: 'Tout propre', callPhone: null });
  await market.approve(await seller.patch(`/listings/${listing.id}`, { title: 'Autre chose' }));
  const file = await openCase(market, seller.shop);
  expect(file.reports[0].evidence).toMatchObject({
    shop: { name: 'Boutique test', callPhone: seller.phone },
    goods: [{ title: 'Robe rouge' }],
    services: [{ title: 'Retouches', pricesMinor: [500_000] }],
  });
  expect(file.dealtCount).toBe(1);
  expect(file.now.shop).toMatchObject({ name: 'Tout propre', callPhone: null });
});

test('past the daily cap a new report is refused, and an open one can still be added to', async () => {
  const { seller, listing, buyer } = await scene();
  await report(buyer, listing);
  for (let sent = 1; sent < LIMITS.reportsPerUserPerDay; sent++) await buyer.delete(`/reports/${(await report(buyer, seller.shop)).id}`);
  expect(await send(buyer, seller.shop)).toMatchObject({ status: 429, body: { retryAfter: expect.any(Number) } });
  expect((await send(buyer, listing, { note: 'Un détail' })).status).toBe(201);
});

test('many reports take nothing down, and nothing that reaches the seller names a reporter', async () => {
  const { seller, listing, buyer } = await scene();
  const heard = await market.listen(seller);
  const witness = await market.buyer({ name: 'Témoin Secret' });
  const sent = await report(witness, listing, { note: 'Mot confidentiel' });
  for (let rival = 0; rival < 12; rival++) await report(await market.buyer(), listing);
  expect(await feedIds(buyer)).toContain(listing.id);
  expect(heard.events).toEqual([]);

  await decide(market, listing, 'remove', 'Arnaque confirmée');
  const event = await heard.next('listing.state');
  expect(event).toMatchObject({ state: 'removed', modNote: 'Arnaque confirmée', reason: 'scam' });
  const paths = [
    '/me',
    '/me/notices',
    '/me/decisions',
    '/me/listings',
    '/me/reports',
    `/listings/${listing.id}`,
    `/shops/${seller.shop.id}`,
  ];
  const everything = JSON.stringify([event, heard.events, await Promise.all(paths.map(path => seller.get(path)))]);
  for (const secret of [witness.id, witness.phone, 'Témoin', 'confidentiel', sent.id]) expect(everything).not.toContain(secret);
  heard.socket.close();
});

test('cases rank by gravity, then by reporters and their dealings with the seller, then by age', async () => {
  const seller = await market.seller();
  const [passerBy, second, caller, customer] = await Promise.all([1, 2, 3, 4].map(() => market.buyer()));
  const sold = await market.publish(seller, { stock: 5 });
  await caller.post(`/listings/${sold.id}/taps`, { channel: 'call' });
  await customer.put(`/cart/${sold.id}`, { qty: 1 });
  await customer.post('/orders', { address: '12 avenue du Marché', city: 'kinshasa', phone: customer.phone, payMethod: 'cod' });

  const leastFirst = [
    ['other', [passerBy, second, caller, customer]],
    ['wrong_info', [passerBy]],
    ['prohibited', [passerBy]],
    ['scam', [passerBy]],
    ['scam', [caller]],
    ['scam', [customer]],
    ['scam', [passerBy, second, caller]],
  ];
  const expected = [];
  for (const [reason, people] of leastFirst) {
    const listing = await market.publish(seller);
    for (const person of people) await report(person, listing, { reason });
    expected.unshift(listing.id);
  }
  const younger = await market.publish(seller);
  await report(second, younger, { reason: 'wrong_info' });
  expected.splice(-1, 0, younger.id);

  const queue = (await everyItem(await market.moderator(), '/moderation/cases')).filter(({ shopId }) => shopId === seller.shop.id);
  expect(queue.map(({ targetId }) => targetId)).toEqual(expected);
  expect(queue[0]).toMatchObject({ reporterCount: 3, dealtCount: 1 });
});
