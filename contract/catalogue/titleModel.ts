import { figuresIn } from './figures';
import type { CategoryId } from './table';
import { PHONE_LINES } from './vocabulary/makers';
import { isNumber, piecesOf } from './words';

const WITH_MODELS: CategoryId[] = ['phones', 'computers'];
const VARIANTS = ['pro', 'max', 'plus', 'ultra', 'mini', 'lite', 'fe', 'air', 'prime', 'neo', 'premier', 'play', 'edge', 'xl'];
/** Models named without a number, by the word before them. */
const NAMED = new Map([
  ['iphone', ['x', 'xr', 'xs', 'se']],
  ['macbook', ['air', 'pro']],
  ['ipad', ['air', 'pro', 'mini']],
]);
/** A number beside one of these measures or counts something. */
const UNIT = /^(?:g[ob]?|gigas?|t[ob]|ram|rom|ssd|hdd|pouces?|inch|mah|mpx?|w|x?sim|puces?|eme|th|gen|generation)$/;
const NOT_A_LINE = /^(?:i|ryzen|core|corei|de|lot|windows|android|batterie|ecran|garantie|usb|ddr|rj|max|simple)$/;
/** The lines whose name is part of a model's. After any other word, a number is too doubtful to propose. */
const LINE = /^(?:[a-z]|iphone|ipad|note|fold|flip|spark|camon|pop|pova|pouvoir|phantom|hot|smart|zero|redmi|pixel|nova|mate|reno|xperia)$/;
const FAMILY = /^(?:galaxy|redmi|poco|tab|z|nova|find|blade)$/;

/** Spells out the trade's short forms. A title that opens with "13 Pro" or "XR" is an iPhone's. */
const spelledOut = (title: string): string =>
  title
    .replace(/promax|(\d ?)pm\b/gi, '$1 pro max')
    .replace(/\ds(?=plus)|\bz(?=fold|flip)/gi, '$& ')
    .replace(/\b(?:i ?phone?|a?ifone)(?![a-z])/gi, 'iphone')
    .replace(/\bmac book/gi, 'macbook')
    .replace(/^\W*(?=1[1-7] ?(?:pro|plus|mini|simple)|x[rs]\b)/i, 'iphone ');

function findModel(title: string): { before: string[]; model: string[] } | undefined {
  const pieces = piecesOf(spelledOut(title));
  const words = pieces.map(({ text }) => text);
  const bareNumbers = figuresIn(pieces).flatMap(({ start, end }) => (end === start + 1 ? start : []));
  const start = words.findIndex((word, at) => {
    const [next = '', after = ''] = words.slice(at + 1);
    // In "840 G5" and "A15 RAM 4", the word belongs to the number that follows it.
    const isSpokenFor = pieces[at + 2]?.seam === 'apart' && isNumber(words[at + 3] ?? '');
    const isNumbered = bareNumbers.includes(at + 1) && (!UNIT.test(after) || isSpokenFor);
    return (isNumbered && !isNumber(word) && !NOT_A_LINE.test(word) && !UNIT.test(word)) || NAMED.get(word)?.includes(next);
  });
  if (start < 0) return undefined;
  let end = start + 2;
  const isSuffix = pieces[end]?.seam === 'touching' ? /^[a-z]$/ : /^[cis]$/;
  if (isSuffix.test(words[end] ?? '') && pieces[end + 1]?.seam !== 'touching') end++;
  while (VARIANTS.includes(words[end] ?? '')) end++;
  return { before: words.slice(0, start), model: words.slice(start, end) };
}

/** The model that a title names, such as "iphone 15 pro max" or "a 15", in a form that is equal however it is spaced. */
export const titleModel = (category: CategoryId, title: string): string | undefined =>
  WITH_MODELS.includes(category) ? findModel(title)?.model.join(' ') : undefined;

const capitalised = (word: string): string =>
  word.length <= 2 ? word.toUpperCase() : word.replace(/^ip|^./, start => (start === 'ip' ? 'iP' : start.toUpperCase()));

/** A phone's model as its maker writes it: "iPhone 15 Pro Max", "Galaxy A15", "Spark 20C". */
export function modelName(title: string): string | undefined {
  const { before = [], model = [] } = findModel(title) ?? {};
  if (!LINE.test(model[0] ?? '')) return undefined;
  const implied = Object.entries(PHONE_LINES).flatMap(([brand, line]) => (before.includes(brand.toLowerCase()) ? line.toLowerCase() : []));
  const family = new Set([...implied, ...before.filter(word => FAMILY.test(word))]);
  return [...family, ...model]
    .map(capitalised)
    .join(' ')
    .replace(/(\b[A-Z]) (?=\d)|(\d) (?=[A-Z]\b)/g, '$1$2');
}
