import { serverForTests } from '../testing/testServer';

const market = serverForTests();
const search = (q, more = {}) => market.guest.get(`/search?${new URLSearchParams({ q, ...more })}`);
const titles = async (q, more = {}) => (await search(q, more)).items.map(card => card.title);
const completions = async q => (await market.guest.get(`/suggestions/search?${new URLSearchParams({ q })}`)).items;

const STOCK = [
  ['Téléphone à vendre', 'phones'],
  ["J'adore L'Or", 'perfume'],
  ['Pendentif Cœur', 'fashion'],
  ['𝐒𝐀𝐌𝐒𝐔𝐍𝐆 A15', 'phones'],
  ['Samsung Galaxy S21', 'phones'],
  ['iPhone 13 128Go', 'phones'],
  ['T-shirt col rond', 'fashion'],
  ['Tshirt uni', 'fashion'],
  ['Robe rouge', 'fashion'],
  ['Bijoux fantaisie', 'fashion'],
  ['Chaussures homme', 'shoes'],
  ['Hollandais six yards', 'wax'],
  ['Dell Latitude 5420', 'computers'],
  ['Tecno Spark', 'phones'],
  ['Techno Camon', 'phones'],
  ['Adidas Samba', 'shoes'],
  ['Addidas Gazelle', 'shoes'],
];

let seller;
beforeAll(async () => {
  seller = await market.seller();
  for (const [title, category] of STOCK) await market.publish(seller, { title, category });
});

test.each([
  ['telephone', 'Téléphone à vendre'],
  ['TÉLÉPHONE', 'Téléphone à vendre'],
  ['TÉLÉPHONE'.normalize('NFD'), 'Téléphone à vendre'],
  ['jadore', "J'adore L'Or"],
  ["j'adore", "J'adore L'Or"],
  ['j’adore or', "J'adore L'Or"],
  ['coeur', 'Pendentif Cœur'],
  ['samsung', '𝐒𝐀𝐌𝐒𝐔𝐍𝐆 A15'],
  ['iphone13', 'iPhone 13 128Go'],
  ['128 gb', 'iPhone 13 128Go'],
  ['t shirt', 'T-shirt col rond'],
  ['t shirt', 'Tshirt uni'],
  ['tshirt', 'T-shirt col rond'],
  ['robes rouges', 'Robe rouge'],
  ['bijou', 'Bijoux fantaisie'],
  ['sams', 'Samsung Galaxy S21'],
  ['chaussure pour homme', 'Chaussures homme'],
  ['homme chaussure', 'Chaussures homme'],
  ['liputa', 'Hollandais six yards'],
  ['pagne', 'Hollandais six yards'],
  ['sapatu', 'Adidas Samba'],
  ['ordi', 'Dell Latitude 5420'],
  ['pc', 'Dell Latitude 5420'],
  ['shoes', 'Chaussures homme'],
  ['techno', 'Tecno Spark'],
  ['techno', 'Techno Camon'],
  ['tecno', 'Techno Camon'],
  ['addidas', 'Adidas Samba'],
  ['addidas', 'Addidas Gazelle'],
  ['latitude 542', 'Dell Latitude 5420'],
  ['robe r', 'Robe rouge'],
])('"%s" finds "%s" with no correction', async (q, title) => {
  const reply = await search(q);
  expect(reply.items.map(card => card.title)).toContain(title);
  expect(reply.correctedTo).toBeUndefined();
});

test.each([
  ['samsnug', 'samsung', 'Samsung Galaxy S21'],
  ['chausure', 'chaussures', 'Chaussures homme'],
  ['rboe rouge', 'robe rouge', 'Robe rouge'],
  ['saptau', 'sapatu', 'Adidas Samba'],
  ['holandai six', 'hollandais six', 'Hollandais six yards'],
  ['fentaizie', 'fantaisie', 'Bijoux fantaisie'],
  ['fontizio', undefined, undefined],
  ['lattitudde', 'latitude', 'Dell Latitude 5420'],
])('"%s" is corrected to "%s"', async (q, correctedTo, title) => {
  const reply = await search(q);
  expect(reply.correctedTo).toBe(correctedTo);
  expect(reply.items.some(card => card.title === title)).toBe(title !== undefined);
});

test('a corrected search pages on with the same correction', async () => {
  const first = await search('samsnug', { limit: 1 });
  const second = await search('samsnug', { limit: 1, cursor: first.nextCursor });
  expect([...first.items, ...second.items].map(card => card.title)).toEqual(['Samsung Galaxy S21', '𝐒𝐀𝐌𝐒𝐔𝐍𝐆 A15']);
  expect(second).toMatchObject({ correctedTo: 'samsung', nextCursor: null });
});

test('numbers are never corrected', async () => {
  expect(await titles('iphone 12')).toEqual([]);
  expect(await titles('galaxy s22')).toEqual([]);
});

test('a word is not corrected when only the filters leave nothing', async () => {
  await market.publish(seller, { title: 'Lampe Sparx', category: 'home' });
  expect(await search('spark', { category: 'home' })).toEqual({ items: [], nextCursor: null });
});

test('a reference finds its listing, typed in any case or pasted in a link', async () => {
  const { ref } = await market.publish(seller, { title: 'Sac à main' });
  for (const q of [ref, `réf. ${ref.toLowerCase()}`, `https://example.cd/item/${ref}`])
    expect(await search(q, { city: 'goma' })).toMatchObject({ items: [{ id: ref }], byReference: true });
  expect(await titles((await market.submit(seller)).ref)).toEqual([]);
});

test.each(['100%', 'a & b', '(', '😀', "'", '\\', 'a:*', '!robe | <->', '^robe =city:kinshasa', 'ﷺ'.repeat(200), 'ab '.repeat(66)])(
  '%j is never an error',
  async q => {
    for (const path of ['/search', '/search/facets', '/suggestions/search'])
      expect((await market.guest.send('GET', `${path}?${new URLSearchParams({ q })}`)).status).toBe(200);
  }
);

test('brand, kind, colour, attributes and place are read in both languages', async () => {
  const fields = { category: 'phones', kind: 'tablet', brand: 'Itel', colour: 'green', attributes: { sim: 'dual' }, commune: 'lemba' };
  await market.publish(seller, { title: 'Bonne affaire', ...fields });
  for (const q of ['itel tablette verte double sim lemba', 'green tablet dual sim']) expect(await titles(q)).toEqual(['Bonne affaire']);
});

test('a title match ranks above a newer description match, across pages', async () => {
  await market.publish(seller, { title: 'Veste mohair' });
  await market.publish(seller, { title: 'Écharpe', description: 'En mohair.' });
  const first = await search('mohair', { limit: 1 });
  expect([first.items[0].title, ...(await titles('mohair', { cursor: first.nextCursor }))]).toEqual(['Veste mohair', 'Écharpe']);
  expect(await titles('mohair', { sort: 'newest' })).toEqual(['Écharpe', 'Veste mohair']);
});

test('completions finish the word and offer the next', async () => {
  expect(await completions('sams')).toEqual(['samsung', 'samsung galaxy', 'samsung a15']);
  expect(await completions('Samsung gal')).toEqual(['samsung galaxy', 'samsung galaxy s21']);
  expect(await completions('tele')).toEqual(['téléphone', 'téléphone à vendre']);
  expect(await completions('')).toEqual([]);
});

test('a word that titles only say another way is offered as it is', async () => {
  await market.publish(seller, { title: 'Ceinture noire' });
  expect(await completions('black')).toEqual(['black']);
  await market.publish(seller, { title: 'Blackview robuste', category: 'phones' });
  await market.publish(seller, { title: 'Casquette noire' });
  expect(await completions('black')).toEqual(['blackview', 'blackview robuste']);
});

test('a new word is found at once by the start of it that found other words before', async () => {
  await market.publish(seller, { title: 'Kwangola' });
  expect(await titles('kwang')).toEqual(['Kwangola']);
  await market.publish(seller, { title: 'Kwangezi' });
  expect(await titles('kwang')).toEqual(['Kwangezi', 'Kwangola']);
});

test('the second half of a joined word completes to the whole', async () => {
  await market.publish(seller, { title: 'Lunettes Ray-Ban dorées' });
  expect(await completions('ban')).toEqual(['ray-ban', 'ray-ban dorées']);
});

test('neither completions nor corrections reveal the words of a listing that is not live', async () => {
  await market.submit(seller, { title: 'Confidentiel' });
  await seller.delete(`/listings/${(await market.publish(seller, { title: 'Retiree depuis' })).id}`);
  expect([await completions('confid'), await completions('retir')]).toEqual([[], []]);
  for (const q of ['confidentile', 'retirea']) expect(await search(q)).toEqual({ items: [], nextCursor: null });
});

test('the editor gets a title read', async () => {
  expect(await market.guest.get('/suggestions/listing?title=Tecno Spark 10 128Go 8Go RAM bleu')).toEqual({
    category: 'phones',
    kind: 'smartphone',
    brand: 'Tecno',
    colour: 'blue',
    attributes: { storage: 128, ram: 8, model: 'Spark 10' },
  });
});
