import { randomBytes } from 'node:crypto';
import jsQR from 'jsqr';
import sharp from 'sharp';
import { serverForTests } from '../testing/testServer';
import { canvasLibrary } from './canvas';
import { statusText } from './pictures';
import { CLEAR_AREA } from './statusPicture';
import { textBlock } from './textBlocks';

const market = serverForTests();

async function picture(path) {
  const response = await fetch(market.url + path);
  expect([response.status, response.headers.get('content-type')]).toEqual([200, 'image/jpeg']);
  const bytes = Buffer.from(await response.arrayBuffer());
  const { data, info } = await sharp(bytes).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return { bytes, data, ...info };
}

function rowsWith({ data, width }, matches) {
  const rows = new Set<number>();
  for (let at = 0; at < data.length; at += 12) if (matches(data[at], data[at + 1], data[at + 2])) rows.add(Math.floor(at / 4 / width));
  return [...rows];
}

async function statusWith(photoBytes, fields = {}) {
  const seller = await market.seller();
  const { key } = await seller.upload(photoBytes);
  return picture(`/item/${(await market.publish(seller, { photos: [{ key }], ...fields })).ref}/status.jpg`);
}

test('a status picture is 9:16 and under 150 KB, even for a photo that is all noise', async () => {
  const noise = sharp(randomBytes(800 * 700 * 3), { raw: { width: 800, height: 700, channels: 3 } });
  const { width, height, bytes } = await statusWith(await noise.jpeg({ quality: 95 }).toBuffer());
  expect(width / height).toBe(9 / 16);
  expect(bytes.length).toBeLessThan(150_000);
});

test.each([
  [400, 1200],
  [1200, 400],
])('it shows every corner of a photo of %i by %i, and the longest text, clear of WhatsApp’s bars', async (width, height) => {
  const corners = { northwest: [255, 0, 0], northeast: [0, 255, 0], southwest: [255, 0, 255], southeast: [0, 255, 255] };
  const marks = Object.entries(corners).map(([gravity, [r, g, b]]) => ({
    gravity,
    input: { create: { width: 40, height: 40, channels: 3, background: { r, g, b } } },
  }));
  const photo = sharp({ create: { width, height, channels: 3, background: 'grey' } }).composite(marks);
  const status = await statusWith(await photo.png().toBuffer(), { title: 'W'.repeat(80), attributes: { sizes: ['S', 'M', 'L'] } });
  for (const colour of [...Object.values(corners), [255, 255, 255]]) {
    const rows = rowsWith(status, (r, g, b) => Math.abs(r - colour[0]) + Math.abs(g - colour[1]) + Math.abs(b - colour[2]) < 90);
    expect(rows[0]).toBeGreaterThanOrEqual(CLEAR_AREA.top);
    expect(rows.at(-1)).toBeLessThanOrEqual(CLEAR_AREA.bottom);
  }
});

test('it words the price, discount, sizes, shop, reference and address in the language asked for', async () => {
  const seller = await market.seller({ name: 'Chez Zoé & Fils' });
  const fields = { title: '<b>Robe</b> {{x}}', currency: 'USD', priceMinor: 2000, oldPriceMinor: 2500, attributes: { sizes: ['M', 'L'] } };
  const { ref } = await market.publish(seller, fields);
  expect(statusText(await market.guest.get(`/listings/${ref}`), { language: 'en', origin: 'https://example.cd' }, 2800)).toEqual({
    price: '$20',
    discount: { oldPrice: '$25', badge: expect.stringContaining('20') },
    inFrancs: expect.stringContaining('56,000'),
    title: '<b>Robe</b> {{x}}',
    details: 'Sizes: M, L',
    shop: 'Chez Zoé & Fils · Kinshasa',
    reference: `Ref. ${ref}`,
    address: 'example.cd/s/chez-zoe-fils',
  });
  const [french, english] = [await picture(`/item/${ref}/status.jpg`), await picture(`/item/${ref}/status.jpg?language=en`)];
  expect(french.bytes.equals(english.bytes)).toBe(false);
  await seller.patch(`/shops/${seller.shop.id}`, { name: 'Chez Zoé' });
  expect((await picture(`/item/${ref}/status.jpg`)).bytes.equals(french.bytes)).toBe(false);
});

test('it leaves out the sizes that have run out', async () => {
  const fields = { attributes: { sizes: ['S', 'M', 'L'] }, stock: undefined, sizeStock: { S: 1, M: 0, L: 2 } };
  const { ref } = await market.publish(await market.seller(), fields);
  const listing = await market.guest.get(`/listings/${ref}`);
  expect(statusText(listing, { language: 'en', origin: market.url }, undefined).details).toBe('Sizes: S, L');
});

test('only a live listing has one, whoever asks', async () => {
  const seller = await market.seller();
  const sold = await market.publish(seller);
  await picture(`/item/${sold.ref}/status.jpg`);
  await seller.post(`/listings/${sold.id}/sold`);
  for (const { ref } of [sold, await market.draft(seller), await market.submit(seller)])
    for (const person of [market.guest, seller]) expect((await person.send('GET', `/item/${ref}/status.jpg`)).status).toBe(404);
});

test('a poster’s code opens its shop, even from a small grey copy, and goes with the shop', async () => {
  const seller = await market.seller();
  const path = `/shop/${seller.shop.id}/poster.jpg`;
  const copy = await sharp((await picture(path)).bytes)
    .resize(400)
    .greyscale()
    .jpeg({ quality: 30 })
    .toBuffer();
  const { data, info } = await sharp(copy).toColourspace('srgb').ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  const link = jsQR(new Uint8ClampedArray(data), info.width, info.height).data;
  expect(link).toBe(`${market.url}/s/${seller.shop.handle}`);
  expect(await (await fetch(link)).text()).toContain(seller.shop.name);
  await seller.delete('/me');
  expect((await market.guest.send('GET', path)).status).toBe(404);
});

test('a poster carries the site’s logo beside its name', async () => {
  const poster = await picture(`/shop/${(await market.seller()).shop.id}/poster.jpg`);
  const rows = rowsWith(poster, (red, green, blue) => red > 200 && green < 60 && blue < 60);
  expect(rows.length).toBeGreaterThan(60);
  expect(Math.min(...rows)).toBeGreaterThan(0.9 * poster.height);
});

describe('text on a picture', () => {
  const pen = canvasLibrary().createCanvas(300, 100).getContext('2d');
  const block = (text, style = {}) => textBlock(pen, text, { size: 30, colour: 'black', maxWidth: 300, maxLines: 2, ...style });

  test('breaks at spaces, shrinks, and is then cut between whole letters', () => {
    expect(block('Robe de soirée en pagne brodé').lines).toEqual(['Robe de soirée en', 'pagne brodé']);
    expect(block('Robe de soirée en pagne brodé', { maxLines: 1, minSize: 10 }).lines).toEqual(['Robe de soirée en pagne brodé']);
    expect(block('👩🏾‍🦱'.repeat(40)).lines.join('')).toMatch(/^(👩🏾‍🦱)+…$/u);
    for (const text of ['W'.repeat(80), '🔥'.repeat(40), 'é '.repeat(40)]) expect(block(text).width).toBeLessThanOrEqual(300);
  });

  test('keeps French punctuation and amounts with their words', () => {
    expect(block('Robe de soirée en !!!!!!').lines).toEqual(['Robe de soirée', 'en !!!!!!']);
    expect(block('Robe de soirée « Kin »').lines).toEqual(['Robe de soirée', '« Kin »']);
    expect(block('Robe de soirée 25 000').lines).toEqual(['Robe de soirée', '25 000']);
  });

  test('has plain letters for fancy ones, and emoji in colour', () => {
    expect(block('𝓡𝓸𝓫𝓮 ＷＡＸ').lines).toEqual(['Robe WAX']);
    expect(block('꧁ⓦⓐⓧ 🅿️🆁🅾🅼🅾【ℝ𝕠𝕓𝕖】🅐🅩꧂', { maxWidth: 600 }).lines).toEqual(['wax PROMO Robe AZ']);
    block('🔥').draw(0, 0);
    expect(rowsWith(pen.getImageData(0, 0, 300, 100), (red, _green, blue) => red > 200 && blue < 100).length).toBeGreaterThan(20);
  });
});
