import { readdirSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { version } from '../../package.json';
import { workshop } from '../testing/commandLine';
import { PAYMENT, PRIVATE } from '../testing/ownedThings';
import { peopleAt } from '../testing/people';
import { remake } from '../testing/releases/remake';
import { placeOrder } from '../testing/shopping';

jest.setTimeout(240_000);
const shop = workshop();
afterAll(shop.clear);

const FIXTURES = path.join(__dirname, '../testing/releases');
const kept = readdirSync(FIXTURES).filter(name => name.endsWith('.json'));

test('this version has been kept, with `npm run fixtures:release`', () => expect(kept).toContain(`${version}.json`));

async function expectStall(market, { traderPhone, shopperPhone, scammerPhone }) {
  const [trader, shopper] = [await market.signIn(traderPhone), await market.signIn(shopperPhone)];
  const { id } = await market.guest.get('/shops/by-handle/souliers-de-lemba');
  expect((await market.guest.get(`/shops/${id}`)).hours).toEqual({ days: [1, 2, 3], opens: '08:00', closes: '18:00' });
  expect((await trader.get('/me/listings')).items).toMatchObject([{ title: 'Derbies', sizeStock: { 41: 2, 42: 1 } }]);
  expect((await trader.get('/me/payouts')).totals).toMatchObject([{ currency: 'CDF', dueToSellersMinor: 2_500_000 }]);
  expect((await shopper.get('/me/searches')).items).toMatchObject([{ query: 'q=frigo' }]);
  expect(await shopper.get('/me/alerts')).toMatchObject({ searches: true, prices: false });
  expect(await shopper.post('/number-checks', { phone: scammerPhone })).toMatchObject({ status: 'scam' });
  expect((await (await market.moderator()).get('/moderation/terms')).items).toMatchObject([{ text: 'produit miracle' }]);
}

test.each(kept)('the data folder of %s opens, shows what it held and takes new work', async name => {
  const release = JSON.parse(await readFile(path.join(FIXTURES, name), 'utf8'));
  const DATA_DIR = path.join(shop.folder, name);
  await remake(release, DATA_DIR);
  // A PGlite built on another major version of PostgreSQL could not open the real folder.
  expect((await readFile(`${DATA_DIR}/database/PG_VERSION`, 'utf8')).trim()).toBe(release.embeddedVersion);

  const demo = await shop.demo({ DATA_DIR, LOG_LEVEL: 'info' });
  // Every release builds the search index again.
  if (name !== `${version}.json`) await demo.printed(/"backfill":"search index".*"backfill finished"/);
  const market = peopleAt(demo.url);
  const [seller, buyer, moderator] = [
    await market.signIn(release.sellerPhone),
    await market.signIn(release.buyerPhone),
    await market.moderator(),
  ];
  const itemsOf = async (person, list) => (await person.get(list)).items;

  const [card] = await itemsOf(market.guest, '/search?q=robe');
  const live = await market.guest.get(`/listings/${card.id}`);
  expect(live).toMatchObject({ title: 'Robe rouge', stock: 8, ratingCount: 1, shop: { name: 'Chez Mado' } });
  expect((await market.guest.send('GET', `/media/${live.photos[0].key}/full`)).status).toBe(200);
  expect((await seller.get(`/listings/${live.id}/draft`)).title).toBe(PRIVATE);
  expect((await itemsOf(seller, '/me/listings')).map(({ state }) => state).sort()).toEqual(['draft', 'live', 'pending']);
  expect(await itemsOf(buyer, '/orders')).toMatchObject([{ status: 'received', totalMinor: 2_500_000 }]);
  expect(await itemsOf(buyer, '/me/favourites')).toMatchObject([{ id: live.id }]);
  expect((await itemsOf(buyer, '/me/notices')).length).toBeGreaterThan(0);
  expect(await itemsOf(seller, '/invoices')).toMatchObject([{ number: 'INV-0001', totalMinor: 5000 }]);
  const [{ id: caseId }] = await itemsOf(moderator, '/moderation/cases');
  expect((await moderator.get(`/moderation/cases/${caseId}`)).reports).toMatchObject([{ evidence: { listing: { title: 'Robe rouge' } } }]);
  if (name !== '0.1.0.json') await expectStall(market, release);

  expect((await market.approve((await itemsOf(moderator, '/moderation/listings'))[0])).state).toBe('live');
  expect((await placeOrder(buyer, [live])).status).toBe('placed');
  expect((await seller.post('/payments', PAYMENT)).receiptNo).toMatch(/2$/);
});
