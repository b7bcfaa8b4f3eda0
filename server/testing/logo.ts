import { get } from 'node:http';
import { buffer } from 'node:stream/consumers';
import sharp from 'sharp';

/** In a colour that nothing else on a poster or a page has. */
export const writeRedLogo = file => sharp({ create: { width: 300, height: 300, channels: 3, background: 'red' } }).toFile(file);

/** A PNG of 600 by 400: a black square on nothing. */
export const transparentLogo = () =>
  sharp({ create: { width: 200, height: 200, channels: 4, background: 'black' } })
    .extend({ left: 200, right: 200, top: 100, bottom: 100, background: '#00000000' })
    .png()
    .toBuffer();

/** The shades at those two points of a picture. It is read without `fetch`, which the phone presets replace. */
export async function cornerAndMiddle(url) {
  const bytes = await buffer(await new Promise(resolve => get(url, { agent: false }, resolve)));
  const { data, info } = await sharp(bytes).greyscale().raw().toBuffer({ resolveWithObject: true });
  const middle = Math.floor(info.height / 2) * info.width + Math.floor(info.width / 2);
  return [data[0], data[middle]].map(shade => (shade > 240 ? 'white' : shade < 15 ? 'black' : shade));
}
