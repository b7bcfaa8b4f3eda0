import { entries } from './vocabulary/phrases';
import { isNumber, stem, type Piece } from './words';

/** A number among a text's pieces, from `start` up to `end`, with the unit that follows it. */
export interface Figure {
  start: number;
  end: number;
  value: number;
  unit?: string;
}

const UNIT_NAMES = `go|gb|giga|gig|gigaoctet, to|tb|tera, mo|mb, mp|mpx|megapixel, mah, pouce|inch|inches, btu, cv|chevaux, kg|kgs|kilo,
  litre|liter|l, ml|millilitre, feu|burner|foyer|bruleur, place|seater, w|watt, kw, va, kva, yard|yd|yds, metre|meter|m, cm, mm, hz, ghz, mbps`;
const units = new Map(entries(UNIT_NAMES).flatMap(names => names.map(name => [stem(name), names[0]] as const)));

function unitAt(pieces: Piece[], at: number): string | undefined {
  const [number, piece, next] = [pieces[at - 1], pieces[at], pieces[at + 1]];
  if (!piece || next?.seam === 'apostrophe') return undefined;
  // "128G" is storage; "4G" is a network.
  if (piece.text === 'g') return /^(16|32|64|128|256|512)$/.test(number?.text ?? '') ? 'go' : undefined;
  // The letter in "13 M2" starts a code.
  return piece.text.length === 1 && next?.seam === 'touching' ? undefined : units.get(stem(piece.text));
}

/** "12 000" and "2.500" are one number each, and "iPhone 13 128" is two. */
const isThousands = ({ text, seam }: Piece): boolean => (seam === 'point' ? /^\d00$/.test(text) : seam === 'apart' && text === '000');

export function figuresIn(pieces: Piece[]): Figure[] {
  const figures: Figure[] = [];
  pieces.forEach(({ text }, start) => {
    if (!/^\d{1,9}$/.test(text) || start < (figures.at(-1)?.end ?? 0)) return;
    let [digits, end] = [text, start + 1];
    for (let next; (next = pieces[end]) && digits.length <= 6 && isThousands(next); end++) digits += next.text;
    const decimals = pieces[end];
    if (decimals?.seam === 'point' && /^\d{1,2}$/.test(decimals.text)) [digits, end] = [`${digits}.${decimals.text}`, end + 1];
    const unit = isNumber(pieces[end]?.text ?? '') ? undefined : unitAt(pieces, end);
    figures.push({ start, end: unit ? end + 1 : end, value: Number(digits), unit });
  });
  return figures;
}
