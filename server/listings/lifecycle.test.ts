import { serverForTests } from '../testing/testServer';

const market = serverForTests();
const decide = async (listing, body) =>
  (await market.moderator()).send('POST', `/moderation/listings/${listing.id}/decision`, { version: listing.version, ...body });
const statusFor = async (person, listing) => (await person.send('GET', `/listings/${listing.id}`)).status;

test('a listing is private until approved, and the seller hears at once', async () => {
  const seller = await market.seller();
  const live = await market.listen(seller);
  const listing = await market.submit(seller);
  expect(listing.state).toBe('pending');
  expect(await statusFor(market.guest, listing)).toBe(404);

  await market.approve(listing);
  expect(await live.next('listing.state')).toMatchObject({ id: listing.id, state: 'live', modNote: null });
  expect(await market.guest.get(`/listings/${listing.ref.toLowerCase()}`)).toMatchObject({ title: 'Robe rouge', state: 'live' });
  expect(await seller.get('/me/notices')).toMatchObject({ unread: 1, items: [{ event: { id: listing.id } }] });
});

test('a correction needs a note, which the seller sees; resubmitting returns to review', async () => {
  const seller = await market.seller();
  const listing = await market.submit(seller);
  expect((await decide(listing, { decision: 'needs_fix' })).body.fields).toEqual({ note: 'required' });
  await decide(listing, { decision: 'needs_fix', note: 'Photo floue' });
  expect(await seller.get('/me/listings?state=needs_fix')).toMatchObject({
    items: [{ modNote: 'Photo floue' }],
    counts: { needs_fix: 1, live: 0 },
  });
  expect(await seller.post(`/listings/${listing.id}/submit`)).toMatchObject({ state: 'pending', modNote: null });
});

test('submitting names everything that is missing', async () => {
  const seller = await market.seller();
  const { id } = await seller.post('/listings', { title: ' a ', stock: 0 });
  expect((await seller.send('POST', `/listings/${id}/submit`)).body.fields).toEqual({
    photos: 'required',
    title: 'too_short',
    category: 'required',
    priceMinor: 'required',
    stock: 'too_small',
    city: 'required',
  });
});

test('autosave leaves the published listing alone; submitting it returns to review without a bump', async () => {
  const seller = await market.seller();
  const listing = await market.publish(seller, { stock: 3 });
  const copy = await seller.put(`/listings/${listing.id}/draft`, { title: 'Robe bleue', stock: 9, version: listing.version });
  expect(copy).toMatchObject({ title: 'Robe bleue', stock: 9, state: 'live' });
  expect(await market.guest.get(`/listings/${listing.id}`)).toMatchObject({ title: 'Robe rouge', stock: 3, updatedAt: listing.updatedAt });
  expect((await seller.send('PUT', `/listings/${listing.id}/draft`, { title: 'Autre', version: listing.version })).status).toBe(409);

  const pending = await seller.post(`/listings/${listing.id}/submit`);
  expect(await statusFor(market.guest, listing)).toBe(404);
  expect(await market.approve(pending)).toMatchObject({ title: 'Robe bleue', stock: 9, publishedAt: listing.publishedAt });
});

test('a decision on a version that has since been edited is refused', async () => {
  const seller = await market.seller();
  const seen = await market.submit(seller);
  await seller.patch(`/listings/${seen.id}`, { priceMinor: 100 });
  expect((await decide(seen, { decision: 'approve' })).body.code).toBe('stale_version');
});

test('values are stored in one form however they are typed', async () => {
  const seller = await market.seller();
  const typed = {
    title: '  Tecno\u00A0 Spark ',
    category: 'phones',
    brand: 'TECNO ',
    city: "L'shi",
    commune: 'Ruashi',
    attributes: { storage: '128 Go', sim: 'Double SIM' },
  };
  expect(await market.draft(seller, typed)).toMatchObject({
    title: 'Tecno Spark',
    brand: 'Tecno',
    city: 'lubumbashi',
    commune: 'ruashi',
    attributes: { storage: 128, sim: 'dual' },
  });
});

test('a value from another category is refused when sent, and dropped when left over', async () => {
  const seller = await market.seller();
  const { id } = await market.draft(seller, { kind: 'dress', attributes: { sizes: ['M'], for: 'women' } });
  expect((await seller.send('PATCH', `/listings/${id}`, { attributes: { ram: 4 } })).body.fields).toEqual({
    'attributes.ram': 'not_in_category',
  });
  const moved = await seller.patch(`/listings/${id}`, { category: 'perfume' });
  expect([moved.kind, moved.attributes]).toEqual([null, { for: 'women' }]);
});

test('only one’s own listings and uploads can be used', async () => {
  const [seller, rival] = [await market.seller(), await market.seller()];
  const { id } = await market.publish(seller);
  expect((await rival.send('PATCH', `/listings/${id}`, { title: 'Volé' })).status).toBe(404);
  expect((await rival.send('POST', '/listings', { photos: [{ key: seller.photo.key }] })).body.fields).toEqual({
    photos: 'photo_not_yours',
  });
});

test('a repeated create gives the same draft', async () => {
  const seller = await market.seller();
  const create = title => seller.send('POST', '/listings', { title }, { 'idempotency-key': 'k1' });
  const replies = await Promise.all([create('Pagne'), create('Pagne'), create('Pagne')]);
  expect(new Set(replies.map(reply => `${reply.status} ${reply.body.id}`)).size).toBe(1);
  expect((await seller.get('/me/listings')).counts.draft).toBe(1);
  expect((await create('Autre')).body.code).toBe('key_reused');
});

test('a copy of a listing with the longest title can be submitted', async () => {
  const seller = await market.seller();
  const copy = await seller.post(`/listings/${(await market.publish(seller, { title: 'x'.repeat(80) })).id}/duplicate`);
  expect(copy).toMatchObject({ state: 'draft', title: `Copy of ${'x'.repeat(71)}…` });
  expect((await seller.post(`/listings/${copy.id}/submit`)).state).toBe('pending');
});

test('a sold listing stays at its link and can be put back; a withdrawn one is gone', async () => {
  const seller = await market.seller();
  const listing = await market.publish(seller);
  await seller.post(`/listings/${listing.id}/sold`);
  expect((await market.guest.get(`/listings/${listing.id}`)).state).toBe('sold');
  expect((await seller.delete(`/listings/${listing.id}/sold`)).state).toBe('live');
  await seller.delete(`/listings/${listing.id}`);
  expect([await statusFor(market.guest, listing), await statusFor(seller, listing)]).toEqual([404, 404]);
});

test('once a discount has ended, the old price is the price', async () => {
  const listing = await market.publish(await market.seller(), {
    priceMinor: 800_000,
    oldPriceMinor: 1_000_000,
    discountEndsAt: '2020-01-01T00:00:00Z',
  });
  expect(await market.guest.get(`/listings/${listing.id}`)).toMatchObject({ priceMinor: 1_000_000, oldPriceMinor: null });
});
