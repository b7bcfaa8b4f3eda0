import type { SKRSContext2D } from '@napi-rs/canvas';
import { fontOf } from './canvas';

export interface TextStyle {
  size: number;
  colour: string;
  maxWidth: number;
  bold?: boolean;
  maxLines?: number;
  /** Text that is too long shrinks down to this size before it is cut with an ellipsis. */
  minSize?: number;
  align?: 'left' | 'center' | 'right';
}

export interface TextBlock {
  lines: string[];
  width: number;
  height: number;
  draw: (x: number, top: number) => void;
}

const LINE_HEIGHT = 1.3;
const segmenter = new Intl.Segmenter();
const graphemesOf = (text: string) => Array.from(segmenter.segment(text), ({ segment }) => segment);

// Traders type titles in 𝓯𝓪𝓷𝓬𝔂, circled, squared or full-width letters, between ornaments. The fonts lack these.
const FANCY_LETTER = /[\u{1D400}-\u{1D7FF}\u{FF01}-\u{FF5E}\u{2460}-\u{24EA}\u{1F130}-\u{1F149}]\uFE0F?|(?=\p{L})[\u{2102}-\u{2134}]/gu;
const WHITE_ON_BLACK_LETTER = /[\u{1F150}-\u{1F169}\u{1F170}-\u{1F189}]\uFE0F?/gu;
const ORNAMENT = /[꧁꧂༺༻༒彡【】『』「」《》]/gu;

// Unicode gives these no plain form. Their two alphabets start 32 apart.
const capitalOf = (letter: string) => String.fromCharCode(65 + ((Number(letter.codePointAt(0)) - 0x1f150) % 32));

const withPlainLetters = (text: string) =>
  text
    .replace(FANCY_LETTER, ([letter = '']) => letter.normalize('NFKC'))
    .replace(WHITE_ON_BLACK_LETTER, capitalOf)
    .replace(ORNAMENT, ' ')
    .replace(/ +/g, ' ')
    .trim();

// After a space, except those that French puts inside « quotes », before ! ? : ; % and in 25 000.
const BREAK = /(?<=[^«] )(?![»!?:;%]|(?<=\d )\d00\b)/;

/** Breaks at spaces, and between letters only in a word that is wider than a line. */
function wrap(text: string, fits: (line: string) => boolean): string[] {
  const pieces = text.split(BREAK).flatMap(word => (fits(word.trimEnd()) ? word : graphemesOf(word)));
  const lines: string[] = [];
  for (const piece of pieces) {
    const last = lines.at(-1);
    if (last !== undefined && fits((last + piece).trimEnd())) lines[lines.length - 1] = last + piece;
    else lines.push(piece);
  }
  return lines.map(line => line.trim());
}

function withEllipsis(line: string, fits: (line: string) => boolean): string {
  const graphemes = graphemesOf(line);
  while (graphemes.length > 0 && !fits(`${graphemes.join('')}…`)) graphemes.pop();
  return `${graphemes.join('').trimEnd()}…`;
}

/** Text that has been measured and broken into lines, so that its height is known before it is drawn. */
export function textBlock(pen: SKRSContext2D, text: string, style: TextStyle): TextBlock {
  const { size, colour, maxWidth, bold, maxLines = 1, minSize = size, align = 'left' } = style;
  const font = (pen.font = fontOf(size, bold));
  const fits = (line: string) => pen.measureText(line).width <= maxWidth;
  const wrapped = wrap(withPlainLetters(text), fits);
  const overflows = wrapped.length > maxLines;
  if (overflows && size > minSize) return textBlock(pen, text, { ...style, size: Math.max(minSize, Math.floor(size * 0.92)) });

  const lines = wrapped.slice(0, maxLines).map((line, index) => (overflows && index === maxLines - 1 ? withEllipsis(line, fits) : line));
  return {
    lines,
    width: Math.max(...lines.map(line => pen.measureText(line).width)),
    height: Math.round(lines.length * size * LINE_HEIGHT),
    draw(x, top) {
      Object.assign(pen, { font, fillStyle: colour, textAlign: align });
      lines.forEach((line, index) => pen.fillText(line, x, Math.round(top + size * (1 + index * LINE_HEIGHT))));
    },
  };
}
