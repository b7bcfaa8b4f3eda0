import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { eq, sql } from 'drizzle-orm';
import sharp from 'sharp';
import { listings, revisions } from '../db/tables/listings';
import { shops } from '../db/tables/shops';
import { testPicture } from '../testing/people';
import { serverForTests, WEBSITE_BUNDLE as BUNDLE } from '../testing/testServer';
import { SITEMAP } from './sitemap';

const market = serverForTests();

const open = (address, language = 'fr-CD') =>
  market.guest.send('GET', address, undefined, { accept: 'text/html', 'accept-language': language });
const openGraph = (html, name) => new RegExp(`<meta property="og:${name}" content="([^"]*)">`).exec(html)?.[1];
const structured = html => JSON.parse(/<script type="application\/ld\+json">(.*?)<\/script>/.exec(html)[1]);
const locations = xml => [...xml.matchAll(/<loc>(.*?)<\/loc>/g)].map(([, address]) => address.replace(market.url, ''));
const suspend = seller => market.ctx.db.update(shops).set({ suspendedAt: new Date() }).where(eq(shops.id, seller.shop.id));

beforeAll(async () => {
  const bundle = path.join(market.ctx.settings.webFolder, BUNDLE);
  await mkdir(path.dirname(bundle), { recursive: true });
  await writeFile(bundle, 'plain');
  await writeFile(`${bundle}.br`, brotliCompressSync('precompressed'));
});
afterEach(() => jest.restoreAllMocks());

test('a link leads to its page, whatever followed it in the message', async () => {
  const seller = await market.seller();
  const { ref } = await market.publish(seller);
  for (const link of [`/item/${ref}`, `/shop/${seller.shop.id}`, `/item/${ref}/report`, '/browse/wax']) {
    for (const rest of [
      '.',
      ',',
      ').',
      ']',
      '!',
      ';',
      ':',
      '*',
      '_',
      '~',
      '"',
      '’',
      '…',
      '\u00A0»',
      '👍',
      '/)',
      '.Merci',
      `,${'a'.repeat(200)}`,
    ]) {
      const { status, headers } = await open(link + rest);
      expect([rest, status, headers.get('location')]).toEqual([rest, 301, link]);
    }
    expect((await open(`${link}?from=a.b,`)).status).toBe(200);
  }
  expect((await open(`/item/${ref}.?fbclid=1`)).headers.get('location')).toBe(`/item/${ref}?fbclid=1`);
});

test('a title stored with stacked accents is drawn without the pile', async () => {
  const { id } = await market.publish(await market.seller());
  const title = `Sac${'\u030D'.repeat(60)}`;
  await market.ctx.db.update(listings).set({ title }).where(eq(listings.id, id));
  await market.ctx.db
    .update(revisions)
    .set({ content: sql`${revisions.content} || jsonb_build_object('title', ${title}::text)` })
    .where(eq(revisions.listingId, id));
  const { body } = await open(`/item/${id}`);
  expect(body).toContain('<h1>Sac\u030D\u030D</h1>');
});

describe('a shared item', () => {
  test('has its photo, price, attributes and links before any JavaScript, in the reader’s language', async () => {
    const attributes = { storage: 128 };
    const item = await market.publish(await market.seller(), { title: 'Tecno Spark 10', category: 'phones', attributes });
    const { body, headers } = await open(`/item/${item.ref.toLowerCase()}`);
    for (const part of [
      '<html lang="fr"',
      'Tecno Spark 10',
      '25\u00A0000\u00A0FC',
      '128\u00A0Go',
      `/media/${item.photos[0].key}/`,
      'Appeler',
    ])
      expect(body).toContain(part);
    for (const action of ['call', 'whatsapp', `report?version=${item.version}`])
      expect(body).toContain(`href="/item/${item.ref}/${action}"`);
    expect(headers.get('vary')).toContain('accept-language');
    expect((await open(`/item/${item.ref}`, 'en-GB,fr;q=0.8')).body).toMatch(/<html lang="en".*25,000/s);
  });

  test('has a preview that WhatsApp accepts, and Product data', async () => {
    const seller = await market.seller();
    const tiny = await seller.upload(await testPicture({ width: 90, height: 120 }));
    const fields = { priceMinor: 1250, currency: 'USD', brand: 'Zara', condition: 'new', photos: [{ key: tiny.key }] };
    const item = await market.publish(seller, fields);
    const { body } = await open(`/item/${item.ref}`);
    expect(openGraph(body, 'url')).toBe(`${market.url}/item/${item.ref}`);
    expect(openGraph(body, 'title')).toBe('Robe rouge · 12,50\u00A0$ (≈\u00A035\u00A0625\u00A0FC)');

    const image = Buffer.from(await (await fetch(openGraph(body, 'image'))).arrayBuffer());
    expect(await sharp(image).metadata()).toMatchObject({ format: 'jpeg', width: Number(openGraph(body, 'image:width')) });
    expect(Number(openGraph(body, 'image:width'))).toBeGreaterThanOrEqual(300);
    expect(image.length).toBeLessThan(300_000);
    expect(structured(body)).toMatchObject({
      '@type': 'Product',
      name: 'Robe rouge',
      brand: { name: 'Zara' },
      offers: { price: 12.5, priceCurrency: 'USD', availability: 'https://schema.org/InStock' },
    });
  });

  test('keeps what the seller typed as text, on every page', async () => {
    const title = `</script><i x="1">$& $' & co`;
    const seller = await market.seller({ name: title });
    const item = await market.publish(seller, { title, description: title, brand: title });
    for (const address of [`/item/${item.ref}`, `/shop/${seller.shop.id}`, '/', '/browse/fashion']) {
      const { body } = await open(address);
      expect(body).not.toContain('<i x=');
      expect(body).toContain('&lt;/script&gt;&lt;i x=&quot;1&quot;&gt;$&amp; $&#39; &amp; co');
    }
    expect(structured((await open(`/item/${item.ref}`)).body).name).toBe(title);
  });

  test('shows only the buttons that work: none once it is sold', async () => {
    const seller = await market.seller({ whatsappPhone: null });
    const { ref } = await market.publish(seller);
    const actions = async () => (await open(`/item/${ref}`)).body.match(/(?<=href="\/item\/\w+\/)(call|whatsapp)/g);
    expect(await actions()).toEqual(['call']);
    expect((await open(`/item/${ref}/whatsapp`)).headers.get('location')).toBe(`/item/${ref}`);
    await seller.post(`/listings/${ref}/sold`);
    expect(await actions()).toBeNull();
    expect((await open(`/item/${ref}/call`)).headers.get('location')).toBe(`/item/${ref}`);
  });

  test('that is not public gets the same 404 as one that never was', async () => {
    const [seller, suspended] = [await market.seller(), await market.seller()];
    const hidden = [await market.draft(seller), await market.submit(seller), await market.publish(seller), await market.publish(suspended)];
    await seller.delete(`/listings/${hidden[2].id}`);
    await suspend(suspended);

    const never = await open('/item/22222222');
    expect(never.status).toBe(404);
    const others = [`/shop/${suspended.shop.id}`, '/item/%00', '/shop/%00', '/browse/cars', '/no/such/page'];
    for (const address of [...hidden.map(({ ref }) => `/item/${ref}`), ...others])
      expect(await open(address)).toMatchObject({ status: 404, body: never.body });
    for (const { ref } of hidden) {
      expect((await market.guest.send('GET', `/item/${ref}/call`)).status).toBe(404);
      expect((await open(`/item/${ref}/whatsapp?ask=delivery`)).headers.get('location')).toBe(`/item/${ref}`);
    }
  });
});

test('the redirects lead to the dialer and to WhatsApp, and count as taps', async () => {
  const seller = await market.seller({ phone: '+243841234567' });
  const { ref } = await market.publish(seller, { title: 'Robe A&B #1', attributes: { sizes: ['M', 'L'] } });
  const target = async (address, language = undefined) => (await open(address, language)).headers.get('location');
  await market.guest.send('HEAD', `/item/${ref}/call`);
  expect((await seller.get(`/listings/${ref}`)).taps).toEqual({ call: 0, whatsapp: 0 });

  expect(await target(`/item/${ref}/call`)).toBe('tel:+243841234567');
  expect(await target(`/shop/${seller.shop.id}/call`)).toBe('tel:+243841234567');
  const text = `Hello, what is your last price?\nRobe A&B #1\n25,000\u00A0FC\nSize: M\nRef. ${ref}\n${market.url}/item/${ref}`;
  expect(await target(`/item/${ref}/whatsapp?ask=last_price&size=M`, 'en')).toBe(
    `https://wa.me/243841234567?text=${encodeURIComponent(text)}`
  );
  expect((await seller.get(`/listings/${ref}`)).taps).toEqual({ call: 1, whatsapp: 1 });
});

test('the sitemap lists every live listing and open shop once, whole or in parts', async () => {
  const seller = await market.seller();
  const [live, pending] = [await market.publish(seller), await market.submit(seller)];
  const whole = locations(await market.guest.get('/sitemap.xml'));
  expect(whole).toEqual(expect.arrayContaining(['/', '/browse/wax', `/shop/${seller.shop.id}`, `/item/${live.ref}`]));
  expect(whole).not.toContain(`/item/${pending.ref}`);

  await market.ctx.db.insert(listings).values({ id: '2BCDFGHJ', shopId: seller.shop.id });
  jest.replaceProperty(SITEMAP, 'addressesPerPart', 20);
  const parts = locations(await market.guest.get('/sitemap.xml'));
  expect(parts).toHaveLength(27);
  const inParts = (await Promise.all(parts.map(part => market.guest.get(part)))).flatMap(locations);
  expect(inParts.sort()).toEqual(whole.sort());
  expect((await market.guest.send('GET', '/sitemap-A.xml')).status).toBe(404);
});

test('robots.txt keeps crawlers off the redirects', async () => {
  const lines = (await market.guest.get('/robots.txt')).split('\n');
  expect(lines).toEqual(
    expect.arrayContaining([
      'Disallow: /item/*/call',
      'Disallow: /item/*/whatsapp',
      'Disallow: /shop/*/call',
      `Sitemap: ${market.url}/sitemap.xml`,
    ])
  );
});

test('the app’s script waits behind a server-rendered page, and comes precompressed and cached for good', async () => {
  expect((await open('/')).body).toContain(`<template id="app-scripts"><script src="${BUNDLE}"`);
  for (const address of ['/my/orders', '/item/22222222/report']) {
    const { status, body } = await open(address);
    expect([status, body.includes('id="server-page"'), body.includes(BUNDLE)]).toEqual([200, false, true]);
  }
  const { body, headers } = await market.guest.send('GET', BUNDLE, undefined, { 'accept-encoding': 'br' });
  expect([body, headers.get('cache-control')]).toEqual(['precompressed', 'public, max-age=31536000, immutable']);
});

test('pages allow no script but the site’s own, and ask for https only where there is some', async () => {
  const { headers } = await open('/');
  expect(headers.get('content-security-policy')).toMatch(/default-src 'none';script-src 'self'( 'sha256-[^']+'){2};/);
  expect(headers.get('content-security-policy')).not.toContain('upgrade-insecure-requests');
  expect(headers.get('strict-transport-security')).toBeNull();
});

test('the site vouches for the phone app once it is told who signed it', async () => {
  const files = ['/.well-known/assetlinks.json', '/.well-known/apple-app-site-association'];
  for (const file of files) expect((await market.guest.send('GET', file)).status).toBe(404);
  Object.assign(market.ctx.settings, { androidCertificates: ['AB:CD'], appleTeamId: 'TEAM123456' });
  expect((await market.guest.get(files[0]))[0].target).toMatchObject({
    package_name: 'cd.marchecongo.app',
    sha256_cert_fingerprints: ['AB:CD'],
  });
  expect((await market.guest.get(files[1])).applinks.details[0].appIDs).toEqual(['TEAM123456.cd.marchecongo.app']);
});
