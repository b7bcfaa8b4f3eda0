import fc from 'fast-check';
import sharp from 'sharp';
import { plainWebpEdge } from './plainWebp';

const picture = (background = 'red', channels: 3 | 4 = 3) => sharp({ create: { width: 30, height: 50, channels, background } });
const frames = async () =>
  sharp(await Promise.all(['red', 'blue'].map(colour => picture(colour).png().toBuffer())), { join: { animated: true } });

test.each([
  ['a lossy WebP', async () => picture().webp(), 50],
  ['one with a colour profile, as browsers make', async () => picture().withIccProfile('srgb').webp(), 50],
  ['a lossless one', async () => picture().webp({ lossless: true }), undefined],
  ['a transparent one', async () => picture('#ff000080', 4).webp(), undefined],
  ['an animated one', async () => (await frames()).webp(), undefined],
  [
    'one with tags after its frame',
    async () =>
      picture()
        .withExif({ IFD0: { Make: 'Tecno' } })
        .webp(),
    undefined,
  ],
  ['a PNG', async () => picture().png(), undefined],
])('the long edge of a plain frame is found, or not, in %s', async (_name, make, edge) =>
  expect(plainWebpEdge(await (await make()).toBuffer())).toBe(edge)
);

test('no cut or changed byte makes it throw', async () => {
  const whole = await picture().withIccProfile('srgb').webp().toBuffer();
  const damage = fc.property(fc.nat(whole.length), fc.nat(40), fc.nat(255), (length, at, value) => {
    const bytes = Buffer.from(whole).fill(value, at, at + 1);
    expect([50, undefined]).toContain(plainWebpEdge(bytes.subarray(0, length)));
  });
  fc.assert(damage, { seed: 243, numRuns: 2000 });
});
