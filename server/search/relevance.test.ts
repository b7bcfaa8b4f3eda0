import { CITIES } from '@marketplace/contract/cities';
import { communesByDistance } from '@marketplace/contract/communeCentres';
import { eq, sql } from 'drizzle-orm';
import { listings } from '../db/tables/listings';
import { serverForTests } from '../testing/testServer';

const market = serverForTests();
const search = (q, more = {}) => market.guest.get(`/search?${new URLSearchParams({ q, ...more })}`);
const shown = ({ title, approximate }) => (approximate ? `≈ ${title}` : title);
const titles = async (q, more = {}) => (await search(q, more)).items.map(shown);

// Oldest first, so that the right answer is never the newest.
const STOCK = [
  ['Dell 7490 i7 16 Go RAM', 'computers'],
  ['Chargeur pour laptop HP', 'computers'],
  ['iPhone 13 128 Go', 'phones'],
  ['iPhone 13 Pro Max', 'phones'],
  ['Coque iPhone 13', 'phones'],
  ['iPhone 6S 12MP', 'phones'],
  ['Samsung S21+', 'phones'],
  ['Samsum S21', 'phones'],
  ['Téléviseur 32 pouces', 'home'],
  ['Télécommande universelle', 'home'],
  ['Réfrigérateur 200L', 'home', { kind: 'appliance' }],
  ['Split 12.000 BTU', 'home'],
  ['Split 9000BTU inverter', 'home'],
  ['Canapé de Lemba', 'home', { commune: 'lemba', priceMinor: 90_000_000 }],
  ['Canapé voisin', 'home', { commune: 'ngaba', priceMinor: 10_000_000 }],
  ['Canapé éloigné', 'home', { commune: 'nsele', priceMinor: 90_000_000 }],
  ['Canapé du port', 'home', { city: 'matadi', priceMinor: 90_000_000 }],
  ['Housse de canapé', 'home', { commune: 'gombe', priceMinor: 90_000_000 }],
  ['Robe droite', 'fashion', { colour: 'black', attributes: { sizes: ['M'] } }],
  ['Robe moulante de 1 m', 'fashion', { attributes: { sizes: ['L'] } }],
  ['Paire en cuir', 'shoes', { kind: 'dress_shoes', colour: 'black' }],
  ['Nike Air Max', 'shoes', { description: 'Pointures 41 à 43.' }],
  ['T-shirt uni', 'fashion'],
  ['Pantalon jean', 'fashion'],
  ['Parfum boisé', 'perfume'],
];

let seller;
beforeAll(async () => {
  seller = await market.seller();
  for (const [title, category, fields] of STOCK) await market.publish(seller, { title, category, ...fields });
}, 120_000);

test.each([
  ['laptop', ['Dell 7490 i7 16 Go RAM', 'Chargeur pour laptop HP']],
  ['laptop charger', ['Chargeur pour laptop HP']],
  ['iphone 13', ['iPhone 13 128 Go', 'iPhone 13 Pro Max', 'Coque iPhone 13']],
  ['iphone 12', []],
  ['s21 plus', ['Samsung S21+']],
  ['télé', ['Téléviseur 32 pouces']],
  ['housse canapé', ['Housse de canapé']],
  ['robe noire', ['Robe droite']],
  ['dress shoes', ['Paire en cuir']],
  ['robe taille M', ['Robe droite']],
  ['robe taille L', ['Robe moulante de 1 m']],
  ['baskets marque nike pointure 42', ['Nike Air Max']],
  ['airmax', ['Nike Air Max']],
  ['Bonjour, je cherche un frigo pas cher svp', ['Réfrigérateur 200L']],
  ['nazali koluka frigɔ́', ['Réfrigérateur 200L']],
  ['fridgе 200 litres', ['Réfrigérateur 200L']],
  ['clim 12 000 btu', ['Split 12.000 BTU']],
  ['clim 1,5 cv', ['Split 12.000 BTU']],
  ['canapé moins de 150000', ['Canapé voisin']],
])('"%s" finds %j', async (q, expected) => expect(await titles(q)).toEqual(expected));

test.each([
  ['tichert', 'tee-shirt'],
  ['pantalon djin', 'pantalon jean'],
  ['parfin', 'parfum'],
  ['samsumg', 'samsung'],
  ['refrigirateur', 'réfrigérateur'],
  ['robedroite', 'robe droite'],
])('"%s" is read as "%s"', async (q, correctedTo) => expect(await search(q)).toMatchObject({ correctedTo }));

test('a title gives an older listing its finer kind and its attributes, under the released kind too', async () => {
  for (const filters of [{ kind: 'fridge' }, { kind: 'appliance', 'attr.litres': 200 }])
    expect(await titles('', { category: 'home', ...filters })).toEqual(['Réfrigérateur 200L']);
});

test('the closest follow only when asked for, best first, and the words left out are named', async () => {
  const q = 'Split 9000 btu inverter silencieux';
  expect(await titles(q)).toEqual([]);
  const { items, ignoredWords } = await search(q, { loose: true });
  expect(items.map(shown)).toEqual(['≈ Split 9000BTU inverter', '≈ Split 12.000 BTU']);
  expect(ignoredWords).toEqual(['9000', 'btu', 'inverter', 'silencieux']);
  expect(await search('frigau géant', { loose: true })).toMatchObject({ correctedTo: 'frigo géant', ignoredWords: ['géant'] });
  expect(await titles('trottinette noire', { loose: true })).toEqual([]);
});

test('a place among the words is a filter, for the counts too, and widens to its neighbours', async () => {
  const place = { city: 'kinshasa', commune: 'lemba' };
  const reply = await search('canapé à Lemba', { loose: true });
  expect(reply).toMatchObject({ spelled: { q: 'canapé', ...place }, widenedFrom: place, ignoredWords: [] });
  expect(reply.items.map(shown)).toEqual(['Canapé de Lemba', '≈ Canapé voisin', '≈ Canapé éloigné', '≈ Canapé du port']);
  expect((await market.guest.get('/search/facets?q=canapé moins de 150000')).total).toBe(1);
});

test('the nearest go commune by commune, then city by city', async () => {
  const from = { sort: 'nearest', near: 'kinshasa', nearCommune: 'Lemba' };
  expect(await titles('canapé', from)).toEqual([
    'Canapé de Lemba',
    'Canapé voisin',
    'Housse de canapé',
    'Canapé éloigné',
    'Canapé du port',
  ]);
  expect((await market.guest.send('GET', '/search?sort=nearest&near=goma&nearCommune=lemba')).status).toBe(422);
  for (const { id, communes } of CITIES) for (const commune of communes) expect(communesByDistance(id, commune.id)[0]).toBe(commune.id);
});

test('among equal matches the buyer’s city comes first, and a listing left unconfirmed comes last', async () => {
  expect((await titles('canapé', { near: 'kinshasa' })).slice(2)).toEqual(['Canapé de Lemba', 'Canapé du port', 'Housse de canapé']);

  const daysAgo = days => sql`now() - ${days} * interval '1 day'`;
  for (const [title, times] of [
    ['Matelas confirmé', { publishedAt: daysAgo(90), confirmedAt: daysAgo(1) }],
    ['Matelas oublié', { publishedAt: daysAgo(40) }],
  ]) {
    const { id } = await market.publish(seller, { title, category: 'home' });
    await market.ctx.db.update(listings).set(times).where(eq(listings.id, id));
  }
  expect(await titles('matelas')).toEqual(['Matelas confirmé', 'Matelas oublié']);
  expect(await titles('matelas', { sort: 'newest' })).toEqual(['Matelas oublié', 'Matelas confirmé']);
});

test.each([
  ['iphone 13', {}],
  ['matelas', { near: 'goma' }],
  ['canapé', { near: 'matadi' }],
  ['canapé Lemba', {}],
  ['canapé voisin rouge', { sort: 'price_desc' }],
  ['canapé', { sort: 'nearest', nearCommune: 'gombe' }],
  ['samsumg s21 plus', {}],
])('"%s" with %j gives the same cards one at a time', async (q, more) => {
  const paged = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await search(q, { ...more, loose: true, limit: 1, cursor });
    paged.push(...page.items.map(shown));
    cursor = page.nextCursor;
  }
  expect(paged.length).toBeGreaterThan(1);
  expect(paged).toEqual(await titles(q, { ...more, loose: true }));
});

test('a sold listing is found by its reference, and by nothing else', async () => {
  const { id } = await market.publish(seller, { title: 'Guirlande', category: 'home' });
  await market.ctx.db.update(listings).set({ state: 'sold' }).where(eq(listings.id, id));
  expect(await search(id)).toMatchObject({ items: [{ id, sold: true }], byReference: true });
  expect(await titles('guirlande', { loose: true })).toEqual([]);
});
