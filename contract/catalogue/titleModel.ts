import type { CategoryId } from './table';
import { isNumber, piecesOf } from './words';

const WITH_MODELS: CategoryId[] = ['phones', 'computers'];
const VARIANTS = ['pro', 'max', 'plus', 'ultra', 'mini', 'lite', 'fe', 'air', 'prime', 'neo', 'premier', 'play'];
/** Models named without a number, by the word before them. */
const NAMED: Record<string, string[]> = { iphone: ['x', 'xr', 'xs', 'se'], macbook: ['air', 'pro'], ipad: ['air', 'pro', 'mini'] };
/** A number beside one of these measures or counts something. */
const UNIT = /^(?:g[ob]?|gigas?|t[ob]|ram|rom|ssd|hdd|pouces?|inch|mah|mp|w|sim|e|eme|th|gen|generation)$/;
const NOT_A_LINE = /^(?:i|ryzen|core|ram|rom|ssd|hdd|de|lot|windows|android|batterie|ecran|gen|generation)$/;

/** The model that a title names, such as "iphone 15 pro max" or "a 15", in a form that is equal however it is spaced. */
export function titleModel(category: CategoryId, title: string): string | undefined {
  if (!WITH_MODELS.includes(category)) return undefined;
  const pieces = piecesOf(title.replace(/promax/i, ' pro max').replace(/(?<=\p{L}\d{1,2}|pro)\+(?!\d)/iu, ' plus '));
  const words = pieces.map(({ text }) => text);
  const start = words.findIndex((word, at) => {
    const [next = '', after = ''] = words.slice(at + 1);
    const isGeneration = after === 'g' && pieces[at + 2]?.seam === 'apart' && pieces[at + 3]?.seam === 'touching';
    const isNumbered =
      isNumber(next) && (!UNIT.test(after) || isGeneration) && !isNumber(word) && !NOT_A_LINE.test(word) && !UNIT.test(word);
    return isNumbered || NAMED[word]?.includes(next);
  });
  if (start < 0) return undefined;
  let end = start + 2;
  while (VARIANTS.includes(words[end] ?? '') || (end === start + 2 && pieces[end]?.seam === 'touching' && words[end]?.length === 1)) end++;
  return words.slice(start, end).join(' ');
}
