import { PALETTES } from '@marketplace/contract/site/palette';
import type { Image, SKRSContext2D } from '@napi-rs/canvas';
import sharp from 'sharp';
import { canvasLibrary, fillRounded, jpegUnder } from './canvas';
import { textBlock, type TextBlock } from './textBlocks';

export interface StatusText {
  price: string;
  discount?: { oldPrice: string; badge: string };
  /** The franc figure of a price in dollars. */
  inFrancs?: string;
  title: string;
  details?: string;
  shop: string;
  reference: string;
  address: string;
}

type Row = Pick<TextBlock, 'height' | 'draw'>;

const [WIDTH, HEIGHT] = [720, 1280];
/** WhatsApp covers the top with the sender's name, and the bottom with the caption and Reply. */
export const CLEAR_AREA = { top: 150, bottom: 1090 };
const MAX_BYTES = 150_000;
const [MARGIN, PADDING, GAP, RADIUS] = [24, 22, 6, 20];
const PANEL_WIDTH = WIDTH - 2 * MARGIN;
const maxWidth = PANEL_WIDTH - 2 * PADDING;
const COLOURS = PALETTES.light;

function priceRow(pen: SKRSContext2D, { price, discount, inFrancs }: StatusText): Row {
  const aside = { size: 24, minSize: 18, colour: COLOURS.muted, maxWidth: 220 };
  const old = discount && textBlock(pen, discount.oldPrice, aside);
  const asides = [old, inFrancs ? textBlock(pen, inFrancs, aside) : undefined].filter(block => block !== undefined);
  const badge = discount && textBlock(pen, discount.badge, { size: 30, bold: true, colour: COLOURS.onDeal, maxWidth });
  const badgeWidth = badge ? badge.width + 24 : 0;
  const room = maxWidth - badgeWidth - Math.max(0, ...asides.map(({ width }) => width + 28));
  const main = textBlock(pen, price, { size: 56, minSize: 20, bold: true, colour: discount ? COLOURS.deal : COLOURS.text, maxWidth: room });
  const height = 72;
  return {
    height,
    draw(x, top) {
      const centred = (rowHeight: number) => top + (height - rowHeight) / 2;
      main.draw(x, centred(main.height));
      const asideX = x + main.width + 16;
      let y = centred(asides.reduce((sum, block) => sum + block.height, 0));
      for (const block of asides) {
        block.draw(asideX, y);
        if (block === old) pen.fillRect(asideX, y + block.height / 2, block.width, 2);
        y += block.height;
      }
      if (!badge) return;
      fillRounded(pen, COLOURS.dealFill, [x + maxWidth - badgeWidth, centred(50), badgeWidth, 50], 10);
      badge.draw(x + maxWidth - badgeWidth + 12, centred(badge.height));
    },
  };
}

function shopRow(pen: SKRSContext2D, text: StatusText): Row {
  const style = { size: 24, colour: COLOURS.muted, maxWidth };
  const reference = textBlock(pen, text.reference, { ...style, align: 'right' });
  const shop = textBlock(pen, text.shop, { ...style, bold: true, maxWidth: maxWidth - reference.width - 20 });
  return {
    height: shop.height + GAP,
    draw(x, top) {
      shop.draw(x, top);
      reference.draw(x + maxWidth, top);
    },
  };
}

function addressRow(pen: SKRSContext2D, { address }: StatusText): Row {
  const style = { size: 28, minSize: 12, bold: true, colour: COLOURS.onPrimary, maxWidth: maxWidth - 24 };
  const block = textBlock(pen, address, { ...style, align: 'center' });
  const height = 54;
  return {
    height,
    draw(x, top) {
      fillRounded(pen, COLOURS.primary, [x, top, maxWidth, height], 12);
      block.draw(x + maxWidth / 2, top + (height - block.height) / 2);
    },
  };
}

function rowsOf(pen: SKRSContext2D, text: StatusText): Row[] {
  const body = { colour: COLOURS.text, maxWidth, maxLines: 2 };
  return [
    priceRow(pen, text),
    textBlock(pen, text.title, { ...body, size: 34, minSize: 26, bold: true }),
    ...(text.details ? [textBlock(pen, text.details, { ...body, size: 26, minSize: 22 })] : []),
    shopRow(pen, text),
    addressRow(pen, text),
  ];
}

function drawRounded(pen: SKRSContext2D, image: Image, box: [number, number, number, number]): void {
  pen.save();
  pen.beginPath();
  pen.roundRect(...box, RADIUS);
  pen.clip();
  pen.drawImage(image, ...box);
  pen.restore();
}

/** The whole photo above a panel of text, on a blurred copy of itself. The photo takes the height that the text leaves. */
export async function drawStatusPicture(text: StatusText, photoBytes: Buffer): Promise<Buffer> {
  const { createCanvas, loadImage } = canvasLibrary();
  const blurred = sharp(photoBytes).resize(90, 160).blur(8).linear(0.45).png().toBuffer();
  const [photo, backdrop] = await Promise.all([loadImage(photoBytes), blurred.then(bytes => loadImage(bytes))]);
  const canvas = createCanvas(WIDTH, HEIGHT);
  const pen = canvas.getContext('2d');
  pen.drawImage(backdrop, 0, 0, WIDTH, HEIGHT);

  const rows = rowsOf(pen, text);
  const panelHeight = rows.reduce((sum, row) => sum + row.height + GAP, PADDING + GAP);
  const room = CLEAR_AREA.bottom - CLEAR_AREA.top - panelHeight - 2 * GAP;
  const scale = Math.min(PANEL_WIDTH / photo.width, room / photo.height);
  const [width, height] = [photo.width * scale, photo.height * scale];
  const top = CLEAR_AREA.top + (room - height) / 2;
  pen.imageSmoothingQuality = 'medium';
  drawRounded(pen, photo, [(WIDTH - width) / 2, top, width, height]);

  let y = Math.floor(top + height + 2 * GAP);
  fillRounded(pen, COLOURS.surface, [MARGIN, y, PANEL_WIDTH, panelHeight], RADIUS);
  y += 2 * GAP;
  for (const row of rows) {
    row.draw(MARGIN + PADDING, y);
    y += row.height + GAP;
  }
  return jpegUnder(canvas, MAX_BYTES);
}
