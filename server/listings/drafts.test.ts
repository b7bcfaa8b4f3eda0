import { onPostgres, serverForTests } from '../testing/testServer';

const market = serverForTests();

test('a first listing defaults to the seller’s city, later ones to the last submitted', async () => {
  const seller = await market.seller({ city: 'goma' });
  expect(await seller.get('/me/listing-defaults')).toEqual({
    city: 'goma',
    commune: null,
    currency: 'CDF',
    deliveryMode: 'unstated',
    deliveryFeeMinor: 0,
  });
  const last = { city: 'kinshasa', commune: 'lemba', currency: 'USD', deliveryMode: 'paid', deliveryFeeMinor: 300 };
  await market.submit(seller);
  await market.submit(seller, last);
  await market.draft(seller, { city: 'matadi' });
  expect(await seller.get('/me/listing-defaults')).toEqual(last);
});

test('discarding changes restores what was submitted, and their version is never used again', async () => {
  const seller = await market.seller();
  const listing = await market.publish(seller, { stock: 3 });
  const path = `/listings/${listing.id}/draft`;
  const dropped = await seller.put(path, { title: 'Robe bleue', stock: 9 });
  expect(dropped.hasUnsubmittedChanges).toBe(true);
  expect(await seller.delete(path)).toMatchObject({ title: 'Robe rouge', stock: 3, state: 'live', hasUnsubmittedChanges: false });
  await seller.put(path, { title: 'Robe verte' });
  expect((await seller.send('PUT', path, { title: 'Robe noire', version: dropped.version })).status).toBe(409);
});

test('a draft that was never submitted has nothing to go back to, and a rival cannot discard', async () => {
  const seller = await market.seller();
  const path = `/listings/${(await market.draft(seller)).id}/draft`;
  expect((await seller.send('DELETE', path)).body.code).toBe('wrong_state');
  expect((await (await market.seller()).send('DELETE', path)).status).toBe(404);
});

test('a count typed into a working copy survives later saves that leave it out', async () => {
  const seller = await market.seller();
  const path = `/listings/${(await market.publish(seller)).id}/draft`;
  await seller.put(path, { stock: 4 });
  expect((await seller.put(path, { title: 'Robe bleue' })).stock).toBe(4);
});

onPostgres('of several devices saving the same version at once, one wins', async () => {
  const seller = await market.seller();
  const { id, version } = await market.draft(seller);
  const replies = await Promise.all(['A', 'B', 'C', 'D'].map(title => seller.send('PUT', `/listings/${id}/draft`, { title, version })));
  expect(replies.map(reply => reply.status).sort()).toEqual([200, 409, 409, 409]);
});

test('a whole post is read into a listing’s fields, and an overlong one is refused', async () => {
  expect(await market.guest.post('/suggestions/listing', { text: '*Pagne Woodin* 85.000 FC\nlivraison 3000fc' })).toMatchObject({
    title: 'Pagne Woodin',
    category: 'wax',
    priceMinor: 8_500_000,
    currency: 'CDF',
    deliveryFeeMinor: 300_000,
  });
  const { body } = await market.guest.send('POST', '/suggestions/listing', { text: 'a'.repeat(8001) });
  expect(body.fields).toEqual({ text: 'too_long' });
});
