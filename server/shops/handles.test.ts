import { shopFields } from '@marketplace/contract/api/shops';
import { tidyHandle } from '@marketplace/contract/shops/handles';
import { eq, inArray } from 'drizzle-orm';
import fc from 'fast-check';
import { transaction } from '../core/context';
import { shopHandles, shops } from '../db/tables/shops';
import { onPostgres, serverForTests } from '../testing/testServer';
import { handleBackfill, handleKey } from './handles';

const market = serverForTests();

async function open(name) {
  const person = await market.buyer();
  return { ...person, shop: await person.post('/shops', { name }) };
}
/** The handle that the shop now has, or why not. */
async function choose(seller, handle) {
  const { body } = await seller.send('PATCH', `/shops/${seller.shop.id}`, { handle });
  return body.fields?.handle ?? body.handle;
}
const idAt = async handle => (await market.guest.send('GET', `/shops/by-handle/${encodeURIComponent(handle)}`)).body.id;
const change = ({ shop }, values) => market.ctx.db.update(shops).set(values).where(eq(shops.id, shop.id));

test.each([
  ['Chez Mélanie & Sœurs 🇨🇩', /^chez-melanie-soeurs$/],
  ['CHEZ MELANIE SOEURS', /^chez-melanie-soeurs-2$/],
  ['L’Étoile d’Or', /^letoile-dor$/],
  ['Bilɔkɔ ya Kitɔkɔ', /^biloko-ya-kitoko$/],
  ['Établissements la Grâce de Dieu et Fils', /^etablissements-la-grace-de$/],
  ['刚果商店', /^boutique-\d+$/],
  ['Orange Bleue', /^orange-bleue$/],
  ['Orange Money', /^boutique-\d+$/],
])('a shop named %s is given an address', async (name, handle) => {
  const { shop } = await open(name);
  expect(shop).toMatchObject({ handle: expect.stringMatching(handle), handleChosen: false });
  expect(await idAt(shop.handle)).toBe(shop.id);
});

test('a handle is chosen once, as typed, and the proposed one still leads to the shop', async () => {
  const seller = await open('Maison Bolingo');
  expect(await choose(seller, 'maison-bolingo')).toBe('maison-bolingo');
  expect(await choose(seller, ' https://marche.example/s/Bolingo Été ')).toBe('bolingo-ete');
  expect(await choose(seller, '@bolingo_ete')).toBe('bolingo-ete');
  expect(await choose(seller, 'bolingo-kin')).toBe('handle_chosen');
  expect((await seller.patch(`/shops/${seller.shop.id}`, { name: 'Autre nom' })).handle).toBe('bolingo-ete');
  for (const typed of ['maison-bolingo', 'bolingo-ete', 'BolingoEte', 'b0lingo-%C3%A9t%C3%A9']) {
    expect((await market.guest.send('GET', `/s/${typed}`)).body).toContain('<h1>Autre nom</h1>');
  }
  expect((await market.guest.send('GET', '/s/bolingo-ete).')).headers.get('location')).toBe('/s/bolingo-ete');
});

test('look-alikes, reserved words and numbers are refused, and a refusal does not use up the choice', async () => {
  await open('Wax Mimi');
  await change(await open('Ancien nom'), { name: 'Kin Parfums', verified: true });
  const seller = await open('Nouvelle venue');
  const refused = {
    handle_taken: ['wax-mimi', 'waxmimi', 'vvax-mimi', 'wax-rnim1', 'wax-mimi-officiel', 'kin-parfums'],
    handle_reserved: [
      'admin',
      'adm1n',
      'marche-congo-kin',
      'support',
      'm-pesa',
      'moderateur',
      'api',
      'mado-verifie',
      'mpesa-officiel',
      'aide-vodacom-mpesa',
      'airtel-rdc',
    ],
    handle_characters: ['mаdо'],
    name_holds_number: ['mado-0812345678'],
    too_short: ['ab', '---'],
    too_long: ['a'.repeat(31)],
  };
  for (const [problem, handles] of Object.entries(refused)) {
    for (const handle of handles) expect([handle, await choose(seller, handle)]).toEqual([handle, problem]);
  }
  expect(await choose(seller, 'nouvellevenue')).toBe('nouvellevenue');
});

test('the address of a suspended or closed shop leads nowhere, and goes to nobody else', async () => {
  const [suspended, closed] = [await open('Dépôt Matete'), await open('Dépôt Lemba')];
  await change(suspended, { suspendedAt: new Date() });
  await closed.delete('/me');
  for (const { shop } of [suspended, closed]) {
    expect([(await market.guest.send('GET', `/s/${shop.handle}`)).status, await idAt(shop.handle)]).toEqual([404, undefined]);
    expect(await choose(await open(shop.name), shop.handle)).toBe('handle_taken');
  }
  expect((await market.guest.send('GET', '/s/%00')).status).toBe(404);
});

test('older shops are given handles, and an imitator does not get a verified shop’s', async () => {
  const sellers = [await open('Sape Royale'), await open('Sape Royale')];
  const ids = sellers.map(({ shop }) => shop.id);
  await market.ctx.db.delete(shopHandles).where(inArray(shopHandles.shopId, ids));
  await change(sellers[0], { handle: null });
  await change(sellers[1], { handle: null, verified: true });
  const rows = await handleBackfill.read(market.ctx, '');
  await transaction(market.ctx, tx => handleBackfill.write(tx, rows));
  expect(await idAt('sape-royale')).toBe(ids[1]);
  expect((await market.guest.get(`/shops/${ids[0]}`)).handle).toMatch(/^boutique-\d+$/);
});

onPostgres('of shops that ask for one handle at once, one gets it', async () => {
  const sellers = await Promise.all([1, 2, 3, 4].map(() => open('La Course')));
  expect(new Set(sellers.map(({ shop }) => shop.handle)).size).toBe(4);
  const outcomes = await Promise.all(sellers.map(seller => choose(seller, 'premier')));
  expect(outcomes.sort()).toEqual(['handle_taken', 'handle_taken', 'handle_taken', 'premier']);
});

test('stored keys stay as they are', () => {
  expect(handleKey('abcdefghijklmnopqrstuvwxyz-0123456789')).toBe('abcdefghljklrnnopqrstuvvvxyzol23456789');
});

test('whatever is typed is refused, or gives a handle that needs no escaping and reads back as itself', () => {
  const typed = fc.oneof(fc.string(), fc.fullUnicodeString());
  const holds = text => {
    const { data } = shopFields.shape.handle.safeParse(text);
    return data === undefined || (encodeURIComponent(data) === data && tidyHandle(data) === data);
  };
  fc.assert(fc.property(typed, holds), { seed: 243, numRuns: 500 });
});
