import { LIMITS } from '@marketplace/contract/limits';
import { PHOTO_SIZES } from '@marketplace/contract/references';
import sharp from 'sharp';
import { testPicture } from '../testing/people';
import { serverForTests } from '../testing/testServer';
import { plainWebpEdge } from './plainWebp';

const market = serverForTests();
let seller;
beforeAll(async () => void (seller = await market.seller()));

const plain = (width, height, background = 'red', channels: 3 | 4 = 3) => sharp({ create: { width, height, channels, background } });
const half = bytes => bytes.subarray(0, bytes.length / 2);
const download = async (key, size) => Buffer.from(await (await fetch(`${market.url}/media/${key}/${size}`)).arrayBuffer());
async function colourAt(bytes, left, top) {
  const pixel = await sharp(bytes).extract({ left, top, width: 1, height: 1 }).raw().toBuffer();
  return [...pixel].map(value => Math.round(value / 255));
}

/** Upright, this is 300 by 200, blue with a red top-left corner. */
const upright = async () =>
  plain(300, 200, 'blue')
    .composite([{ input: await plain(100, 100).png().toBuffer(), left: 0, top: 0 }])
    .png()
    .toBuffer();

test.each([
  [1, 0, false],
  [2, 0, true],
  [3, 180, false],
  [4, 180, true],
  [5, 270, true],
  [6, 270, false],
  [7, 90, true],
  [8, 90, false],
])('a picture stored with EXIF orientation %i comes out upright', async (orientation, angle, mirrored) => {
  const stored = await sharp(await upright())
    .flop(mirrored)
    .toBuffer();
  const photo = await seller.upload(await sharp(stored).rotate(angle).withMetadata({ orientation }).jpeg().toBuffer());
  expect(photo).toMatchObject({ width: 300, height: 200 });
  const full = await download(photo.key, 'full');
  expect([await colourAt(full, 20, 20), await colourAt(full, 280, 20)]).toEqual([
    [1, 0, 0],
    [0, 0, 1],
  ]);
});

test.each(['jpeg', 'webp'] as const)('no size keeps the position or any other tag of a %s', async format => {
  const tagged = await plain(400, 300)
    .withExif({ IFD0: { Make: 'Tecno' }, IFD3: { GPSLatitudeRef: 'S', GPSLatitude: '4/1 19/1 30/1' } })
    .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">Tecno</x:xmpmeta>')
    .toFormat(format)
    .toBuffer();
  expect(tagged.includes('Tecno')).toBe(true);
  const { key } = await seller.upload(tagged);
  for (const size of PHOTO_SIZES) {
    const bytes = await download(key, size);
    const { exif, xmp, iptc } = await sharp(bytes).metadata();
    expect([exif, xmp, iptc, bytes.includes('Tecno')]).toEqual([undefined, undefined, undefined, false]);
  }
});

test('no size keeps bytes hidden inside or after the frame of a WebP like the app’s', async () => {
  const hidden = Buffer.from('Tecno!');
  const sent = Buffer.concat([await plain(400, 300).removeAlpha().webp().toBuffer(), hidden, hidden]);
  // The lengths of the file and of its frame, which now take in the first of the two.
  for (const at of [4, 16]) sent.writeUInt32LE(sent.readUInt32LE(at) + hidden.length, at);
  expect(plainWebpEdge(sent)).toBe(400);

  const { key } = await seller.upload(sent);
  for (const size of PHOTO_SIZES) expect((await download(key, size)).includes(hidden)).toBe(false);
});

test.each([
  [4000, 3000, 1600, 1200],
  [3000, 4000, 1200, 1600],
  [9248, 6936, 1600, 1200],
  [200, 100, 200, 100],
  [1, 1, 1, 1],
  [9000, 2, 1600, 1],
])('%i by %i is kept as %i by %i, uncropped and never enlarged', async (sentWidth, sentHeight, width, height) => {
  const photo = await seller.upload(await plain(sentWidth, sentHeight).jpeg().toBuffer());
  expect(photo).toMatchObject({ width, height });
  expect(await sharp(await download(photo.key, 'full')).metadata()).toMatchObject({ width, height });
});

test.each([
  ['a transparent PNG, on white', () => plain(40, 40, '#00000000', 4).png(), [1, 1, 1]],
  ['a grey JPEG', () => plain(40, 40, 'black').toColourspace('b-w').jpeg(), [0, 0, 0]],
  ['a CMYK JPEG', () => plain(40, 40).toColourspace('cmyk').jpeg(), [1, 0, 0]],
  ['a 16-bit PNG', () => plain(40, 40).toColourspace('rgb16').png(), [1, 0, 0]],
  ['a WebP', () => plain(40, 40).webp(), [1, 0, 0]],
  ['a GIF', () => plain(40, 40).gif(), [1, 0, 0]],
  ['a transparent WebP, on white', () => plain(40, 40, '#00000000', 4).webp(), [1, 1, 1]],
  ['an Ultra HDR JPEG', () => plain(40, 40).withGainMap().jpeg(), [1, 0, 0]],
  ['an AVIF', () => plain(40, 40).avif(), [1, 0, 0]],
])('%s keeps its colour, and has it as placeholder', async (_name, picture, colour) => {
  const photo = await seller.upload(await picture().toBuffer());
  expect(await colourAt(await download(photo.key, 'thumb'), 5, 5)).toEqual(colour);
  expect([...Buffer.from(photo.placeholder.slice(1), 'hex')].map(value => Math.round(value / 255))).toEqual(colour);
});

test.each([
  ['an empty file', async () => Buffer.alloc(0), 415, 'not_a_picture'],
  ['a PDF', async () => Buffer.from('%PDF-1.7\n'), 415, 'not_a_picture'],
  ['an SVG', async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), 415, 'not_a_picture'],
  ['a HEIC', async () => Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'), 415, 'photo_heic'],
  ['half a JPEG', async () => (await testPicture({ seed: 1 })).subarray(0, 3000), 415, 'photo_damaged'],
  ['a JPEG that lacks its last 20 bytes', async () => (await testPicture({ seed: 1 })).subarray(0, -20), 415, 'photo_damaged'],
  ['half a large JPEG', async () => half(await testPicture({ seed: 1, width: 6400, height: 4800 })), 415, 'photo_damaged'],
  [
    'half a progressive JPEG',
    async () =>
      half(
        await sharp(await testPicture({ seed: 1 }))
          .jpeg({ progressive: true })
          .toBuffer()
      ),
    415,
    'photo_damaged',
  ],
  [
    'half a PNG',
    async () =>
      half(
        await sharp(await testPicture({ seed: 1 }))
          .png()
          .toBuffer()
      ),
    415,
    'photo_damaged',
  ],
  [
    'half a WebP',
    async () =>
      half(
        await sharp(await testPicture({ seed: 1 }))
          .webp()
          .toBuffer()
      ),
    415,
    'photo_damaged',
  ],
  ['a TIFF', () => plain(40, 40).tiff().toBuffer(), 415, 'not_a_picture'],
  ['a file over the limit', async () => Buffer.alloc(LIMITS.photoBytes + 1), 413, 'photo_too_many_bytes'],
  ['a small file of 81 million pixels', () => plain(9000, 9000).png().toBuffer(), 413, 'photo_too_many_pixels'],
])('%s is refused with its cause', async (_name, file, status, code) => {
  expect(await seller.sendPhoto(await file())).toMatchObject({ status, body: { code } });
});

test.each([
  ['that lacks its end marker', {}, bytes => bytes.subarray(0, -2)],
  ['that lacks half its end marker', {}, bytes => bytes.subarray(0, -1)],
  ['that is progressive and lacks its end marker', { progressive: true }, bytes => bytes.subarray(0, -2)],
  ['followed by a video, as a motion photo is', {}, bytes => Buffer.concat([bytes, Buffer.from('\0\0\0\x18ftypmp42')])],
])('a JPEG %s gives the same photo as the plain one', async (_name, options, alter) => {
  const whole = await sharp(await testPicture({ seed: 2 }))
    .jpeg(options)
    .toBuffer();
  const [expected, altered] = [await seller.upload(whole), await seller.upload(alter(whole))];
  expect((await download(altered.key, 'full')).equals(await download(expected.key, 'full'))).toBe(true);
});

test('an upload repeated with its key gives the same photo', async () => {
  const bytes = await testPicture();
  const send = () => seller.sendPhoto(bytes, { 'idempotency-key': 'photo-1' });
  expect((await send()).body).toEqual((await send()).body);
});

test('uploading needs an account, and an unknown picture is a 404', async () => {
  expect((await market.guest.sendPhoto()).status).toBe(401);
  expect((await market.guest.send('GET', '/media/nothing/thumb')).status).toBe(404);
});
