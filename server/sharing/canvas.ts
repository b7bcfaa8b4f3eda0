import type { Canvas, SKRSContext2D } from '@napi-rs/canvas';

const FONT_FILES = {
  Regular: '@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf',
  Bold: '@expo-google-fonts/noto-sans/700Bold/NotoSans_700Bold.ttf',
  Emoji: '@expo-google-fonts/noto-color-emoji/400Regular/NotoColorEmoji_400Regular.ttf',
  // Stars, ticks, arrows and Arabic, which would otherwise depend on the fonts that the server happens to have.
  Symbols: 'dejavu-fonts-ttf/ttf/DejaVuSans.ttf',
};

export const fontOf = (size: number, bold?: boolean): string =>
  `${size}px "Bundled${bold ? 'Bold' : 'Regular'}", "BundledEmoji", "BundledSymbols"`;

type Library = typeof import('@napi-rs/canvas');
let library: Library | undefined;

/** Loaded at the first picture, since the library and its fonts take tens of megabytes. */
export function canvasLibrary(): Library {
  if (library) return library;
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const loaded = require('@napi-rs/canvas') as Library;
  for (const [name, file] of Object.entries(FONT_FILES)) loaded.GlobalFonts.registerFromPath(require.resolve(file), `Bundled${name}`);
  return (library = loaded);
}

/** The best JPEG that fits. Only a photo that is nearly all noise needs the lower qualities. */
export async function jpegUnder(canvas: Canvas, maxBytes: number, quality = 84): Promise<Buffer> {
  const bytes = await canvas.encode('jpeg', quality);
  return bytes.length < maxBytes || quality < 10 ? bytes : jpegUnder(canvas, maxBytes, Math.round(quality * 0.75));
}

export function fillRounded(pen: SKRSContext2D, colour: string, box: [number, number, number, number], radius: number): void {
  pen.fillStyle = colour;
  pen.beginPath();
  pen.roundRect(...box, radius);
  pen.fill();
}
