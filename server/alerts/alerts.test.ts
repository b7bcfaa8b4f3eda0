import { LIMITS } from '@marketplace/contract/limits';
import { eq } from 'drizzle-orm';
import { alertPauses, savedSearches } from '../db/tables/alerts';
import { inAWeek } from '../testing/ownedThings';
import { suspendJobs } from '../testing/reads';
import { serverForTests } from '../testing/testServer';
import { alertJob } from './alertJob';
import { searchKeysRebuild } from './savedSearches';

const market = serverForTests();
beforeAll(() => suspendJobs(market.ctx.db));

const pair = () => Promise.all([market.seller(), market.buyer()]);
const save = (person, query) => person.post('/me/searches', { query });
const anHourLater = () => market.ctx.db.update(alertPauses).set({ endsAt: new Date(0) });

/** Oldest first, once the job has run. */
async function alertsOf(person) {
  await alertJob.run(market.ctx);
  const { items } = await person.get('/me/notices?limit=100');
  return items.flatMap(({ event }) => (event.type.startsWith('alert.') ? event : [])).reverse();
}

test('a search that finds nothing is saved once, and its first match is told at once and later ones together', async () => {
  const [seller, buyer] = await pair();
  const saved = await save(buyer, 'q=Congélateur&city=goma&sort=newest');
  expect(await save(buyer, '?city=goma&q=cong%C3%A9lateur')).toEqual(saved);
  await save(seller, saved.query);
  const freezer = (title, city = 'goma') => market.publish(seller, { title, category: 'home', city });

  await freezer('Congélateur lointain', 'matadi');
  const first = await freezer('Congelateur Hisense');
  expect(await alertsOf(buyer)).toMatchObject([{ type: 'alert.search', searchId: saved.id, count: 1, listingId: first.id }]);

  await freezer('Congélateur coffre');
  const last = await freezer('Congélateur vitré');
  await seller.post(`/listings/${(await freezer('Congélateur vendu')).id}/sold`);
  await market.approve(await seller.patch(`/listings/${first.id}`, { title: 'Congélateur Hisense propre' }));
  expect(await alertsOf(buyer)).toHaveLength(1);
  await anHourLater();
  expect(await alertsOf(buyer)).toMatchObject([{}, { count: 2, listingId: last.id }]);
  expect(await alertsOf(seller)).toEqual([]);
});

test('a saved search is told of exactly the listings that search finds', async () => {
  const [seller, buyer] = await pair();
  await (await market.moderator()).put('/moderation/exchange-rate', { cdfPerUsd: 2000 });
  const queries = [
    ...[
      '',
      'q=samsung',
      'q=sams',
      'q=galaxy a15',
      'q=frigo',
      'q=robes noires',
      'q=t-shirt',
      'q=introuvable',
      'q=samsung moins de 100$',
      'brand=SAMSUNG',
    ],
    ...['category=phones&attr.storage=64,128', 'maxPrice=10000&currency=USD', 'minPrice=30000000', 'discounted=true', 'condition=used'],
  ];
  const saved = [];
  for (const query of queries) saved.push(await save(buyer, `city=bukavu&${query}`));
  for (const fields of [
    { title: 'Galaxy A15', category: 'phones', brand: 'Samsung', attributes: { storage: 128 }, currency: 'USD', priceMinor: 9000 },
    { title: 'Réfrigérateur Samsung', category: 'home', condition: 'used', currency: 'USD', priceMinor: 30_000 },
    { title: 'Robe de soirée', colour: 'black', oldPriceMinor: 5_000_000 },
    { title: 'Tshirt blanc' },
  ])
    await market.publish(seller, { ...fields, city: 'bukavu' });

  const alerts = await alertsOf(buyer);
  for (const { id, query } of saved) {
    const { items } = await buyer.get(`/search?${query}`);
    expect([query, alerts.find(alert => alert.searchId === id)?.count ?? 0]).toEqual([query, items.length]);
  }
  expect(alerts).toHaveLength(queries.length - 1);
});

test('a favourite is news only at a price lower than any that the person has known', async () => {
  const [seller, buyer] = await pair();
  const { id } = await market.publish(seller, { priceMinor: 1_000_000 });
  await buyer.put(`/me/favourites/${id}`);
  async function pricesToldAfter(change) {
    await change;
    await anHourLater();
    return (await alertsOf(buyer)).map(alert => alert.priceMinor);
  }
  const reprice = async priceMinor => market.approve(await seller.patch(`/listings/${id}`, { priceMinor }));
  const promote = () => seller.post('/promotions', { percent: 50, endsAt: inAWeek(), listingIds: [id] });

  expect(await pricesToldAfter(reprice(2_000_000))).toEqual([]);
  expect(await pricesToldAfter(reprice(1_000_000))).toEqual([]);
  expect(await pricesToldAfter(reprice(800_000))).toEqual([800_000]);
  const brief = await promote();
  await alertsOf(buyer);
  expect(await pricesToldAfter(seller.delete(`/promotions/${brief.id}`))).toEqual([800_000]);
  expect(await pricesToldAfter(promote())).toEqual([800_000, 400_000]);
});

test('a followed shop’s batch is one notice, without what it published before', async () => {
  const [seller, buyer] = await pair();
  await market.publish(seller);
  await buyer.put(`/me/follows/${seller.shop.id}`);
  for (let i = 0; i < 3; i++) await market.publish(seller);
  expect(await alertsOf(buyer)).toMatchObject([{ type: 'alert.shop', shopId: seller.shop.id, shopName: 'Boutique test', count: 3 }]);
});

test.each([
  ['a block', (buyer, { shop }) => buyer.put(`/me/blocks/${shop.id}`), []],
  ['turning searches off', buyer => buyer.patch('/me/alerts', { searches: false }), ['alert.price', 'alert.shop']],
  ['turning the others off', buyer => buyer.patch('/me/alerts', { prices: false, shops: false }), ['alert.search']],
  ['removing the search', (buyer, _, { id }) => buyer.delete(`/me/searches/${id}`), ['alert.price', 'alert.shop']],
])('%s holds for what was already on its way', async (_, act, types) => {
  const [seller, buyer] = await pair();
  const favourite = await market.publish(seller);
  await buyer.put(`/me/favourites/${favourite.id}`);
  await buyer.put(`/me/follows/${seller.shop.id}`);
  const search = await save(buyer, 'q=robe');
  await market.publish(seller);
  await seller.post('/promotions', { percent: 10, endsAt: inAWeek(), listingIds: [favourite.id] });
  await act(buyer, seller, search);
  expect((await alertsOf(buyer)).map(alert => alert.type).sort()).toEqual(types);
});

test('a match that could not be told does not delay the next', async () => {
  const [blocked, buyer] = await pair();
  await save(buyer, 'q=jupe');
  await buyer.put(`/me/blocks/${blocked.shop.id}`);
  await market.publish(blocked, { title: 'Jupe' });
  expect(await alertsOf(buyer)).toEqual([]);
  await market.publish(await market.seller(), { title: 'Jupe' });
  expect(await alertsOf(buyer)).toHaveLength(1);
});

test('a search that could never match, or one too many, is refused, and all go with the account', async () => {
  const buyer = await market.buyer();
  const refusal = async query => (await buyer.send('POST', '/me/searches', { query })).body;
  expect(await refusal('city=paris')).toMatchObject({ fields: { city: 'unknown_value' } });
  expect(await refusal('category=wax&kind=smartphone')).toMatchObject({ fields: { kind: 'not_in_category' } });
  expect(await refusal(`q=robe&note=${'😀'.repeat(900)}`)).toMatchObject({ fields: { query: 'too_long' } });
  expect(await refusal('q=%00')).toMatchObject({ fields: { q: 'bad_characters' } });
  for (let i = 0; i < LIMITS.savedSearches; i++) await save(buyer, `maxPrice=${i}`);
  expect(await refusal('q=robe')).toMatchObject({ code: 'searches_full' });
  await buyer.delete('/me');
  expect(await market.ctx.db.$count(savedSearches, eq(savedSearches.userId, buyer.id))).toBe(0);
});

test('keys are derived again for a new index, and a search that the catalogue has outgrown stops nothing', async () => {
  const [seller, buyer] = await pair();
  const stored = ['q=chemise', 'kind=gone'].map(query => ({ userId: buyer.id, query, keys: ['outdated'] }));
  await searchKeysRebuild.write(market.ctx, await market.ctx.db.insert(savedSearches).values(stored).returning());
  await market.publish(seller, { title: 'Chemise' });
  expect(await alertsOf(buyer)).toMatchObject([{ query: 'q=chemise' }]);
});
