import { API } from '@marketplace/contract/api/index';
import { reportAndDecide } from '../testing/reportScenes';
import { serverForTests } from '../testing/testServer';

const market = serverForTests();

const PAGES = ['/', '/browse/fashion', '/item/:ref', '/shop/:id', '/sitemap.xml'];
// A person's own history keeps naming what it was about.
const OWN_RECORDS = ['/orders', '/orders/:id', '/me/blocks', '/me/reports', '/me/notices', '/me'];
// Taken from the API's table, so that a new call is walked without anyone remembering to add it.
const READS = Object.entries(API)
  .filter(([call, { access }]) => call.startsWith('GET ') && access !== 'moderator')
  .map(([call]) => call.slice('GET '.length))
  .filter(route => !OWN_RECORDS.includes(route));

const CHECKOUT = { address: '12 avenue du Marché', city: 'kinshasa', phone: '+243820000000', payMethod: 'cod' };

/** A buyer who has ordered, saved, followed and put in the cart a discounted listing, and a way to ask where it still shows. */
async function scene(word) {
  const [seller, neighbour, buyer] = await Promise.all([market.seller({ name: `Chez ${word}ette` }), market.seller(), market.buyer()]);
  const listing = await market.publish(seller, { title: `Robe ${word}`, stock: 5, oldPriceMinor: 5_000_000 });
  const similar = await market.publish(neighbour);
  const service = await seller.post('/services', { title: 'Retouches', description: '', pricingMode: 'quote', currency: 'CDF' });
  await buyer.put(`/cart/${listing.id}`, { qty: 1 });
  const [order] = (await buyer.post('/orders', CHECKOUT)).orders;
  await buyer.put(`/cart/${listing.id}`, { qty: 1 });
  await buyer.put(`/me/favourites/${listing.id}`);
  await buyer.put(`/me/follows/${seller.shop.id}`);

  function pathOf(route) {
    if (route === '/listings/:id/similar') return `/listings/${similar.id}/similar`;
    const id = route.startsWith('/shop') ? seller.shop.id : route.startsWith('/services') ? service.id : listing.id;
    const query = { '/search': 'q=robe', '/suggestions/search': `q=${word.slice(0, -1)}` }[route] ?? '';
    return `${route.replace(/:\w+/g, id)}?${query}`;
  }

  async function read(person, route) {
    const { status, body, headers } = await person.send('GET', pathOf(route));
    expect([route, status < 500]).toEqual([route, true]);
    return JSON.stringify([body, headers.get('location')]);
  }

  async function routesShowing(person, traces, routes = [...READS, ...PAGES]) {
    const texts = await Promise.all(routes.map(route => read(person, route)));
    return routes.filter((_, index) => traces.some(trace => trace.test(texts[index])));
  }

  const listingTraces = [new RegExp(`${word}(?!ette)`, 'i'), new RegExp(seller.photo.key), new RegExp(`item/${listing.id}</loc>`)];
  const number = new RegExp(seller.phone.slice(4));
  const shopTraces = [
    ...listingTraces,
    number,
    new RegExp(`Chez ${word}ette`),
    new RegExp(service.id),
    new RegExp(`${seller.shop.id}</loc>`),
  ];
  const contactRoutes = READS.filter(route => /^\/(item|listings)\//.test(route));

  // The walk would prove nothing if it could not see the listing in the first place.
  const lists = ['/feed', '/deals', '/search', '/listings/:id/similar', '/shops/:id/listings', '/me/favourites', '/cart', ...PAGES];
  expect(await routesShowing(buyer, listingTraces)).toEqual(expect.arrayContaining([...lists, '/listings/:id']));
  expect(await routesShowing(buyer, [number], contactRoutes)).toEqual(['/listings/:id/contact', '/item/:ref/call', '/item/:ref/whatsapp']);

  async function expectNoSaleButTheOrderKept() {
    expect((await buyer.send('PUT', `/cart/${listing.id}`, { qty: 1 })).status).toBeGreaterThanOrEqual(400);
    expect((await buyer.send('POST', '/orders', CHECKOUT)).status).toBe(409);
    expect((await buyer.send('POST', `/listings/${listing.id}/taps`, { channel: 'call' })).status).toBe(404);
    expect(await routesShowing(buyer, [number], contactRoutes)).toEqual([]);
    for (const side of [buyer, seller]) expect((await side.get(`/orders/${order.id}`)).lines[0].title).toBe(listing.title);
  }
  return { seller, buyer, listing, routesShowing, listingTraces, shopTraces, expectNoSaleButTheOrderKept };
}

test('a removed listing is gone from every route', async () => {
  const { buyer, listing, routesShowing, listingTraces, expectNoSaleButTheOrderKept } = await scene('zibeline');
  await reportAndDecide(market, listing, 'remove');
  for (const person of [buyer, market.guest]) expect(await routesShowing(person, listingTraces)).toEqual([]);
  expect((await market.guest.send('GET', `/item/${listing.id}`)).status).toBe(404);
  await expectNoSaleButTheOrderKept();
});

test('a suspended shop is gone from every route', async () => {
  const { seller, buyer, routesShowing, shopTraces, expectNoSaleButTheOrderKept } = await scene('mousseline');
  await reportAndDecide(market, seller.shop, 'suspend');
  for (const person of [buyer, market.guest]) expect(await routesShowing(person, shopTraces)).toEqual([]);
  await expectNoSaleButTheOrderKept();
});

test('a blocked shop is gone for that person alone, the follow ends, and the seller hears nothing', async () => {
  const { seller, buyer, listing, routesShowing, shopTraces, expectNoSaleButTheOrderKept } = await scene('crinoline');
  const { items: noticesBefore } = await seller.get('/me/notices');
  const block = `/me/blocks/${seller.shop.id}`;
  await Promise.all([buyer.put(block), buyer.put(block)]);
  // The profile stays, since that is where one unblocks. The pages are a guest's.
  expect(await routesShowing(buyer, shopTraces, READS)).toEqual(['/shops/:id']);
  await expectNoSaleButTheOrderKept();
  expect((await market.guest.get(`/listings/${listing.id}`)).shop.followerCount).toBe(0);
  expect((await seller.get('/me/notices')).items).toEqual(noticesBefore);
  expect((await buyer.get('/me/blocks')).items).toMatchObject([{ id: seller.shop.id }]);
  expect((await seller.send('PUT', block)).status).toBe(403);

  await buyer.delete(block);
  expect(await routesShowing(buyer, shopTraces, ['/feed', '/search', '/me/follows'])).toEqual(['/feed', '/search', '/me/follows']);
});
