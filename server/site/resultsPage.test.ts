import { LIMITS } from '@marketplace/contract/limits';
import { serverForTests } from '../testing/testServer';

const market = serverForTests();
const open = (address, headers = {}) => market.guest.get(address, undefined, { accept: 'text/html', 'accept-language': 'fr', ...headers });
const idsIn = html => [...html.matchAll(/class="card" href="\/item\/(\w+)"/g)].map(([, id]) => id);
const linkIn = (html, rel) => new RegExp(`rel="${rel}" href="([^"]*)"`).exec(html)?.[1].replaceAll('&amp;', '&');
const NOINDEX = '<meta name="robots" content="noindex">';
let seller, phone;

beforeAll(async () => {
  seller = await market.seller({ name: 'Tecno & Fils' });
  phone = await market.publish(seller, { title: 'Tecno Spark 20', category: 'phones', kind: 'smartphone', brand: 'TECNO' });
});

test('a search shows its listings and shops, less those that the reader blocked', async () => {
  const html = await open('/browse?q=tecno&city=&sort=');
  expect(idsIn(html)).toEqual([phone.id]);
  expect(html).toContain('Tecno &amp; Fils');
  expect(await open('/browse?q=tecno', { cookie: `lists=all; hidden=${seller.shop.id}` })).not.toMatch(/Fils|Spark/);
});

test('a place among the words is a filter to remove, and the closest listings follow when nothing matches', async () => {
  const html = await open('/browse?q=tecno+à+Goma');
  expect(html).toMatch(/href="\/browse\?q=tecno">.*?Goma.*Aucun article ne correspond.*Goma.*Tecno Spark 20/);
});

test('its pages repeat and skip nothing, and a broken link to one starts again', async () => {
  const ids = [];
  for (let i = 0; i <= LIMITS.pageDefault; i++) ids.unshift((await market.publish(seller)).id);
  const first = await open('/browse/fashion?q=robe');
  const second = await open(linkIn(first, 'next'));
  expect([[...idsIn(first), ...idsIn(second)], linkIn(second, 'next')]).toEqual([ids, undefined]);
  expect(idsIn(await open(linkIn(first, 'next').slice(0, -5)))).toEqual(idsIn(first));
});

test('a price is read as people type it, or else kept with what is wrong', async () => {
  expect(idsIn(await open('/browse/phones?max=25+000+FC&currency=USD'))).toEqual([phone.id]);
  expect(await open('/browse/phones?max=24.000&currency=CDF')).toContain('Aucun article ne correspond');
  expect(await open('/browse/phones?max=pas+cher')).toContain('value="pas cher"><small role="alert">Saisissez un seul montant');
});

test('whatever the address holds stays text', async () => {
  const text = encodeURIComponent('"><i>$&');
  const html = await open(`/browse?q=${text}&brand=${text}&min=${text}&cursor=${text}&${text}=1&city=%00&kind=a&kind=b`);
  expect(html).toContain('value="&quot;&gt;&lt;i&gt;$&amp;"');
  expect(html).not.toContain('<i>$');
});

test('a brand or kind in a city has its own title and address, and is in the sitemap', async () => {
  const html = await open('/browse?city=Kinshasa&brand=tecno&category=phones&fbclid=1');
  expect(html).toContain('<title>Tecno à Kinshasa · Téléphones');
  expect(linkIn(html, 'canonical')).toBe(`${market.url}/browse/phones?brand=Tecno&city=kinshasa`);
  expect(html).not.toContain(NOINDEX);
  const sitemap = await market.guest.get('/sitemap.xml');
  for (const filter of ['brand=Tecno', 'kind=smartphone']) expect(sitemap).toContain(`/browse/phones?${filter}&amp;city=kinshasa<`);
});

test.each(['?q=tecno', '/phones?brand=Tecno&city=goma', '/phones?brand=Appelez-moi', '/phones?sort=price_asc'])(
  '/browse%s is not indexed',
  async rest => expect(await open(`/browse${rest}`)).toContain(NOINDEX)
);
