import { attributeOf, findChoice } from '../../catalogue/attributes';
import type { CategoryId } from '../../catalogue/table';
import type { Choice } from '../../catalogue/types';
import { wholeWords } from './plainPost';

const LETTERS = "(?:[2-4]xl|x{0,3}l|x?s|m)(?!['’])";
const SIZE = `(?:\\d{1,2} ?(?:ans|mois)|\\d\\d|${LETTERS})`;
const UP_TO = "jusqu['’](?:à|au)|à|au|a|to";
const BETWEEN = `(?: ?[,/;.&–-] ?| (?:et|and|ou|${UP_TO}) | )`;
const AVAILABLE = '(?:dispo(?:nible)?s?|available)';
const LABEL = `(?:${AVAILABLE} )?(?:en )?(?:tailles?|pointures?|sizes?|pts?|[pt] ?:)(?: ${AVAILABLE})?[\\s:.=]{0,4}(?:d[ue] |from )?`;

const LISTS = [
  wholeWords(`${LABEL}(${SIZE}(?:${BETWEEN}${SIZE}){0,32})`),
  new RegExp(`^ ?[pt][. ]{1,2}([2-5]\\d(?:${BETWEEN}[3-5]\\d){1,32})(?![a-zà-ÿ\\d])`, 'im'),
  wholeWords('(taille unique|one size)'),
  new RegExp(`(?:^|[\\s(:,])(?:${AVAILABLE} )?(?:en |d[ue] )?(${LETTERS}(?:${BETWEEN}${LETTERS}){1,8})(?![a-zà-ÿ\\d])`, 'i'),
  wholeWords(`(?:${AVAILABLE} )?(?:du|${AVAILABLE} ?(?::|en)?) ([2-5]\\d(?:${BETWEEN}[3-5]\\d){1,32})`),
];
const SHOE = '(?:3[5-9]|4[0-8])';
/** Beside shoes, such numbers need no label. */
const SHOE_SIZES = wholeWords(`(?:de )?(${SHOE}(?:(?: ?[,/.–-] ?| (?:et|${UP_TO}) )${SHOE}){1,14}|${SHOE}(?: (?:et )?${SHOE}){2,14})`);

const spelt = (size: string) => size.replace(/^2xl$/i, 'XXL').replace(/^xxxl$/i, '3XL');

function sizesIn(list: string, choices: Choice[]): string[] | undefined {
  const named = (list.match(wholeWords(SIZE, 'g')) ?? [list]).map(size => findChoice(choices, spelt(size)));
  const places = named.map(choice => (choice ? choices.indexOf(choice) : -1));
  if (places.includes(-1)) return undefined;
  const [from = 0, to = 0] = places;
  const isRange = places.length === 2 && from < to && (/[–-]/.test(list) || wholeWords(UP_TO).test(list));
  return choices.filter((_, place) => (isRange ? place >= from && place <= to : places.includes(place))).map(({ id }) => id);
}

/** The sizes that a post offers, and its text without them. A list with a size that the category lacks stays in the text. */
export function takeSizes(text: string, category: CategoryId | undefined): { sizes?: string[]; rest: string } {
  const attribute = category && attributeOf(category, 'sizes');
  const [phrase, list] = [...LISTS, ...(category === 'shoes' ? [SHOE_SIZES] : [])].map(pattern => pattern.exec(text)).find(Boolean) ?? [];
  const sizes = list && attribute?.type === 'choices' ? sizesIn(list, attribute.choices) : undefined;
  return { sizes, rest: phrase ? text.replace(phrase, sizes ? '\n' : '\n$&') : text };
}
