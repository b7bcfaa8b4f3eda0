import { existsSync, readFileSync } from 'node:fs';
import { crc32, deflateSync } from 'node:zlib';
import sharp from 'sharp';
import { workshop } from '../testing/commandLine';
import { peopleAt } from '../testing/people';

jest.setTimeout(240_000);
const shop = workshop();
afterAll(shop.clear);

const plain = (width, height) => sharp({ create: { width, height, channels: 3, background: 'red' } });

/** A small JPEG or AVIF that claims another size. Making a real one would take the test a gigabyte. */
async function claiming(picture, marker, write) {
  const bytes = await picture.toBuffer();
  write(bytes, bytes.indexOf(marker));
  return bytes;
}
const hugeAvif = () =>
  claiming(plain(64, 64).avif(), 'ispe', (bytes, at) => (bytes.writeUInt32BE(9000, at + 8), bytes.writeUInt32BE(6600, at + 12)));
const hugeProgressiveJpeg = () =>
  claiming(plain(64, 64).jpeg({ progressive: true, chromaSubsampling: '4:4:4' }), Buffer.from('ffc2', 'hex'), (bytes, at) =>
    bytes.fill(Buffer.from([14_000 >> 8, 14_000 & 255]), at + 5, at + 9)
  );

/** Nine pixels square, with 300 MB of compressed comments in its header. */
async function wordyPng() {
  const [png, text] = [await plain(9, 9).png().toBuffer(), deflateSync(Buffer.alloc(7_500_000, 'a'))];
  const number = value => Buffer.from(value.toString(16).padStart(8, '0'), 'hex');
  const comments = Array.from({ length: 40 }, (_, i) => Buffer.concat([Buffer.from(`zTXtnote${i}\0\0`), text]));
  const chunks = comments.flatMap(chunk => [number(chunk.length - 4), chunk, number(crc32(chunk))]);
  return Buffer.concat([png.subarray(0, 33), ...chunks, png.subarray(33)]);
}

const status = pid => `/proc/${pid}/status`;
const megabytesHeld = pid => Number(/VmRSS:\s+(\d+)/.exec(readFileSync(status(pid), 'utf8'))[1]) / 1024;

(existsSync(status(process.pid)) ? test : test.skip)('no picture swells the server, and those that phones take are accepted', async () => {
  const server = await shop.demo(await shop.newStorage());
  const market = peopleAt(server.url);
  const [sender, bystander] = [await market.seller(), await market.seller()];
  const noise = { type: 'gaussian', mean: 128, sigma: 30 } as const;
  const nineMegabytes = await sharp({ create: { width: 4000, height: 3000, channels: 3, background: 'grey', noise } })
    .jpeg({ quality: 94, optimiseCoding: false })
    .toBuffer();
  const cases = [
    [await hugeAvif(), 413],
    [await hugeProgressiveJpeg(), 413],
    [await wordyPng(), 413],
    [await plain(4000, 3000).jpeg({ progressive: true }).toBuffer(), 201],
    [await plain(4000, 3000).avif({ effort: 0, chromaSubsampling: '4:2:0' }).toBuffer(), 201],
  ];

  const before = megabytesHeld(server.pid);
  let most = before;
  const watch = setInterval(() => (most = Math.max(most, megabytesHeld(server.pid))), 10);
  try {
    const replies = await Promise.all([...cases.map(([bytes]) => sender.sendPhoto(bytes)), bystander.sendPhoto()]);
    expect(replies.map(reply => reply.status)).toEqual([...cases.map(([, expected]) => expected), 201]);

    const flood = await Promise.all(Array.from({ length: 30 }, () => sender.sendPhoto(nineMegabytes)));
    expect(new Set(flood.map(reply => reply.status).filter(code => code !== 429))).toEqual(new Set([201]));
  } finally {
    clearInterval(watch);
  }
  // It grows by 150 to 220 MB, depending on when garbage is collected. Holding the flood in memory would add 270.
  expect(most - before).toBeLessThan(300);
});
