import { PALETTES } from '@marketplace/contract/site/palette';
import type { SKRSContext2D } from '@napi-rs/canvas';
import { create as createQrCode } from 'qrcode';
import { canvasLibrary, jpegUnder } from './canvas';
import { textBlock, type TextStyle } from './textBlocks';

export interface PosterText {
  shop: string;
  place: string;
  invitation: string;
  /** What the QR code holds. */
  link: string;
  orType: string;
  address: string;
  brand: string;
}

// A4 at 150 dots an inch.
const [WIDTH, HEIGHT] = [1240, 1754];
const CODE_SIZE = 760;
export const LOGO_SIZE = 72;
const LOGO_GAP = 20;
const COLOURS = PALETTES.light;

function drawCode(pen: SKRSContext2D, link: string, top: number): void {
  // The level that survives a quarter of the code being torn or dirty.
  const { modules } = createQrCode(link, { errorCorrectionLevel: 'Q' });
  const cell = Math.floor(CODE_SIZE / modules.size);
  const left = Math.round((WIDTH - cell * modules.size) / 2);
  pen.fillStyle = 'black';
  modules.data.forEach((isDark, index) => {
    if (isDark) pen.fillRect(left + (index % modules.size) * cell, top + Math.floor(index / modules.size) * cell, cell, cell);
  });
}

/** Dark on white, since it is printed by the page on black-and-white copiers. */
export async function drawPoster(text: PosterText, logo: Buffer): Promise<Buffer> {
  const { createCanvas, loadImage } = canvasLibrary();
  const canvas = createCanvas(WIDTH, HEIGHT);
  const pen = canvas.getContext('2d');
  const centred = (words: string, style: Pick<TextStyle, 'size'> & Partial<TextStyle>) =>
    textBlock(pen, words, { colour: COLOURS.text, maxWidth: WIDTH - 220, align: 'center', ...style });
  pen.fillStyle = COLOURS.surface;
  pen.fillRect(0, 0, WIDTH, HEIGHT);
  Object.assign(pen, { strokeStyle: COLOURS.primary, lineWidth: 10 });
  pen.roundRect(56, 56, WIDTH - 112, HEIGHT - 112, 40);
  pen.stroke();

  const name = centred(text.shop, { size: 104, minSize: 48, maxLines: 2, bold: true });
  const place = centred(text.place, { size: 42, minSize: 26, colour: COLOURS.muted });
  const top = 280 - (name.height + place.height) / 2;
  name.draw(WIDTH / 2, top);
  place.draw(WIDTH / 2, top + name.height);
  centred(text.invitation, { size: 46, minSize: 30, bold: true }).draw(WIDTH / 2, 480);
  drawCode(pen, text.link, 610);
  centred(text.orType, { size: 36, colour: COLOURS.muted }).draw(WIDTH / 2, 1430);
  centred(text.address, { size: 64, minSize: 20, bold: true, colour: COLOURS.primary }).draw(WIDTH / 2, 1484);
  const brand = centred(text.brand, { size: 36, bold: true, colour: COLOURS.muted });
  pen.drawImage(await loadImage(logo), (WIDTH - LOGO_SIZE - LOGO_GAP - brand.width) / 2, 1598);
  brand.draw((WIDTH + LOGO_SIZE + LOGO_GAP) / 2, 1598 + (LOGO_SIZE - brand.height) / 2);
  return jpegUnder(canvas, 300_000);
}
