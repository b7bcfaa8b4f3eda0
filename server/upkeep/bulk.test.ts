import { LIMITS } from '@marketplace/contract/limits';
import { repriced } from '@marketplace/contract/listings/repricing';
import { serverForTests } from '../testing/testServer';

const market = serverForTests();
const idsOf = items => items.map(({ id }) => id);
const pricesOf = async (seller, listings) => (await seller.get(`/me/listings/prices?ids=${idsOf(listings)}`)).items;
const raised = prices => ({ items: prices.map(own => ({ id: own.id, version: own.version, ...repriced(own, 10) })) });

test('a seller finds their listings in any state, by words as typed or by reference', async () => {
  const seller = await market.seller();
  const draft = await market.draft(seller, { title: 'Robe d’été brodée' });
  const live = await market.publish(seller, { title: 'Boubou brodé' });
  await market.publish(seller, { title: 'Sac noir' });
  await market.publish(await market.seller(), { title: 'Pagne brodé' });
  const found = async query => idsOf((await seller.get(`/me/listings?${query}`)).items);
  expect(await found('q=+BRODE+')).toEqual([live.id, draft.id]);
  expect(await found('q=brode&state=draft')).toEqual([draft.id]);
  expect(await found(`q=${live.id.toLowerCase()}`)).toEqual([live.id]);
  expect(await seller.get('/me/listings/ids?q=brodé')).toEqual({ ids: [draft.id, live.id], hasMore: false });
});

test('new prices go to review, and sending them twice raises nothing twice', async () => {
  const seller = await market.seller();
  const plain = await market.publish(seller, { priceMinor: 2_000_000 });
  const deal = await market.publish(seller, { priceMinor: 2_000_000, oldPriceMinor: 3_000_000 });
  const ended = await market.publish(seller, { priceMinor: 2_000_000, oldPriceMinor: 3_000_000, discountEndsAt: '2020-01-01T00:00:00Z' });
  const body = raised(await pricesOf(seller, [plain, deal, ended]));
  await seller.post('/me/listings/prices', body);
  expect((await seller.post('/me/listings/prices', body)).skipped).toEqual([]);
  expect(await Promise.all([plain, deal, ended].map(({ id }) => seller.get(`/listings/${id}`)))).toMatchObject([
    { state: 'pending', version: 2, priceMinor: 2_200_000, oldPriceMinor: null },
    { state: 'pending', version: 2, priceMinor: 2_200_000, oldPriceMinor: 3_300_000 },
    { state: 'pending', version: 2, priceMinor: 3_300_000, oldPriceMinor: null, discountEndsAt: null },
  ]);
});

test('what was sold or edited since the preview is skipped and left whole, and the rest goes through', async () => {
  const seller = await market.seller();
  const all = await Promise.all([1, 2, 3, 4, 5].map(() => market.publish(seller)));
  const [sold, unfinished, edited, free, kept] = all;
  const body = raised(await pricesOf(seller, all));
  body.items.find(({ id }) => id === free.id).priceMinor = 0;
  await seller.post(`/listings/${sold.id}/sold`);
  await seller.put(`/listings/${unfinished.id}/draft`, { title: 'Robe à moitié' });
  await seller.patch(`/listings/${edited.id}`, { priceMinor: 100_000 });

  const { done, skipped } = await seller.post('/me/listings/prices', body);
  expect(done).toEqual([{ id: kept.id, state: 'pending' }]);
  expect(Object.fromEntries(skipped.map(({ id, code }) => [id, code]))).toEqual({
    [sold.id]: 'wrong_state',
    [unfinished.id]: 'wrong_state',
    [edited.id]: 'stale_version',
    [free.id]: 'invalid',
  });
  expect(await seller.get(`/listings/${free.id}`)).toMatchObject({ state: 'live', hasUnsubmittedChanges: false });
  expect(await pricesOf(seller, [sold, unfinished])).toEqual([]);
});

test('several listings are marked sold or deleted at once, by their owner only', async () => {
  const [seller, stranger] = [await market.seller(), await market.seller()];
  const [live, draft] = [await market.publish(seller), await market.draft(seller)];
  const body = { ids: [live.id, draft.id] };
  expect(await pricesOf(stranger, [live])).toEqual([]);
  expect((await stranger.post('/me/listings/prices', raised(await pricesOf(seller, [live])))).done).toEqual([]);
  for (const action of ['sold', 'deletions']) expect((await stranger.post(`/me/listings/${action}`, body)).done).toEqual([]);

  expect(await seller.post('/me/listings/sold', body)).toEqual({
    done: [{ id: live.id, state: 'sold' }],
    skipped: [{ id: draft.id, code: 'wrong_state' }],
  });
  const tooMany = { ids: Array(LIMITS.listingsChangedAtOnce + 1).fill(live.id) };
  expect((await seller.send('POST', '/me/listings/deletions', tooMany)).status).toBe(422);
  await seller.post('/me/listings/deletions', body);
  expect((await seller.get('/me/listings')).items).toEqual([]);
});
