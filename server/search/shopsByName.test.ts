import { shops } from '../db/tables/shops';
import { reportAndDecide } from '../testing/reportScenes';
import { serverForTests } from '../testing/testServer';
import { shopNamesRebuild } from './shopsByName';

const market = serverForTests();
const namesFor = async (q, person = market.guest) =>
  (await person.get(`/search/shops?${new URLSearchParams({ q })}`)).items.map(shop => shop.name);

beforeAll(async () => {
  for (const name of ['Chez Maman Thérèse', 'Kin Mode', 'Kin Mode Enfants', 'Smartphones 243', 'L’Élégance', 'Ets JB', 'TV 32 Plus'])
    await market.seller({ name });
});

test.each([
  ['  THERESE ', ['Chez Maman Thérèse']],
  ['boutique thérèse maman', ['Chez Maman Thérèse']],
  ['kinmode', ['Kin Mode', 'Kin Mode Enfants']],
  ['smart phones', ['Smartphones 243']],
  ['eleg', ['L’Élégance']],
  ["l'elegence", ['L’Élégance']],
  ['jb', ['Ets JB']],
  ['chez J.B.', ['Ets JB']],
  ['tv', ['TV 32 Plus']],
  ['boutique tv32', ['TV 32 Plus']],
  ['art', []],
  ['%_.*(', []],
  ['', []],
])('"%s" finds %j', async (q, names) => expect(await namesFor(q)).toEqual(names));

test('a shop is found under its new name, and not once it is blocked, suspended or closed', async () => {
  const [renamed, closed, buyer] = [
    await market.seller({ name: 'Ancien nom' }),
    await market.seller({ name: 'Zando Deux' }),
    await market.buyer(),
  ];
  await renamed.patch(`/shops/${renamed.shop.id}`, { name: 'Zando Un' });
  await buyer.put(`/me/blocks/${closed.shop.id}`);
  expect([await namesFor('ancien'), await namesFor('zando', buyer)]).toEqual([[], ['Zando Un']]);
  await closed.delete('/me');
  await reportAndDecide(market, renamed.shop, 'suspend', 'Arnaque');
  expect(await namesFor('zando')).toEqual([]);
});

test('shops of an earlier release are found once their names have been read', async () => {
  await market.ctx.db.update(shops).set({ nameWords: '' });
  await shopNamesRebuild.write(market.ctx, await shopNamesRebuild.read(market.ctx, ''));
  expect(await namesFor('thérèse')).toEqual(['Chez Maman Thérèse']);
});
