// The vocabulary, arranged to find its phrases in a text. Titles and queries are both read with it.
import { COLOUR_IDS, type ColourId } from './colours';
import { kindAndParent } from './kinds';
import { CATALOGUE, CATEGORY_IDS, type CategoryId } from './table';
import { KINDS_NAMED, NARROWER_GOODS } from './vocabulary/families';
import { GOODS, HINTS } from './vocabulary/goods';
import { BRAND_SPELLINGS, MORE_BRANDS, OTHER_SPELLINGS, PRODUCT_LINES } from './vocabulary/makers';
import { entries, phrases } from './vocabulary/phrases';
import { COLOUR_WORDS } from './vocabulary/synonyms';
import { isNumber, piecesOf, stem, stemsOf } from './words';

/** One thing that a phrase can mean. */
export interface Sense {
  role: 'goods' | 'line' | 'brand' | 'hint' | 'colour';
  /** The same for every name of one entry. */
  id: string;
  category?: CategoryId;
  kind?: string;
  brand?: string;
  colour?: ColourId;
}

/** The words from `start` up to `end`, and what they can mean. */
export interface Phrase {
  start: number;
  end: number;
  senses: Sense[];
}

const PHRASE_MAX = 5;
/** "Sac à main", "sac de main" and "sac main" are one phrase. */
const LINKS = new Set(phrases('a, au, aux, d, de, des, du, en, in, l, la, le, les, pour, ya, za, wa, cha'));
const SPELLINGS = new Map(Object.entries({ ...BRAND_SPELLINGS, ...OTHER_SPELLINGS }));

const keyOf = (words: string[]): string => words.filter((word, at) => at === 0 || !LINKS.has(word)).join(' ');
const wordsOf = (name: string): string[] => name.split(' ').flatMap(word => (word === '#' ? word : stemsOf(word)));

/** An entry's id, from its first name: its words, joined by hyphens. */
export const idOf = (name: string): string => keyOf(wordsOf(name)).replaceAll(' ', '-');

function keysOf(name: string): string[] {
  const pieces = piecesOf(name).map(({ text }) => text);
  const joined = name.includes('#') || pieces.some(isNumber) ? [] : [stem(pieces.join(''))];
  return [keyOf(wordsOf(name)), ...joined, ...phrases(SPELLINGS.get(name) ?? '').flatMap(keysOf)];
}

const senses = new Map<string, Sense[]>();

function define(names: string[], meaning: Omit<Sense, 'id'>): void {
  const sense = { ...meaning, id: idOf(names[0] ?? '') };
  for (const key of new Set(names.flatMap(keysOf))) senses.set(key, [...(senses.get(key) ?? []), sense]);
}

const goods = CATEGORY_IDS.flatMap(category =>
  Object.entries(GOODS[category]).flatMap(([kind, list]) =>
    entries(list).map(names => ({ category, kind, names, id: idOf(names[0] ?? '') }))
  )
);
for (const { category, kind, id } of goods)
  define(
    goods.flatMap(other => (other.id === id ? other.names : [])),
    { role: 'goods', category, kind }
  );
for (const [category, kind, brand, list] of PRODUCT_LINES)
  for (const names of entries(list)) define(names, { role: 'line', category, kind, brand });
for (const category of CATEGORY_IDS) {
  for (const brand of new Set([...CATALOGUE[category].brands, ...phrases(MORE_BRANDS[category])]))
    define([brand], { role: 'brand', category, brand });
  for (const hint of phrases(HINTS[category])) define([hint], { role: 'hint', category });
}
for (const colour of COLOUR_IDS) define(phrases(COLOUR_WORDS[colour]), { role: 'colour', colour });

const openings = new Set([...senses.keys()].map(key => key.split(' ')[0]));
const endings = new Set([...senses.keys()].map(key => key.slice(key.lastIndexOf(' ') + 1)));

/** The phrases among these stems, in order, taking the longest at each place. */
export function phrasesIn(words: string[]): Phrase[] {
  const shapes = words.map(word => (isNumber(word) ? '#' : word));
  const found: Phrase[] = [];
  for (let start = 0; start < words.length; start++) {
    if (!openings.has(words[start]) && shapes[start] !== '#') continue;
    for (let end = Math.min(start + PHRASE_MAX, words.length); end > start; end--) {
      const last = words[end - 1] ?? '';
      if (LINKS.has(last) || (!endings.has(last) && shapes[end - 1] !== '#')) continue;
      const meaning = senses.get(keyOf(words.slice(start, end))) ?? senses.get(keyOf(shapes.slice(start, end)));
      if (!meaning) continue;
      found.push({ start, end, senses: meaning });
      start = end - 1;
      break;
    }
  }
  return found;
}

export const namesGoods = ({ role }: Sense): boolean => role === 'goods' || role === 'line';

const kindsNamed = CATEGORY_IDS.flatMap(category =>
  Object.entries(KINDS_NAMED[category]).map(([name, kinds]) => ({ category, id: idOf(name), kinds: phrases(kinds) }))
);

/** The ids of the goods that any listing of this kind is. */
export function goodsOfKind(category: CategoryId, kind: string | null | undefined): string[] {
  const own = ['*', ...kindAndParent(category, kind)];
  return kindsNamed.flatMap(named => (named.category === category && named.kinds.some(id => own.includes(id)) ? named.id : []));
}

const narrower = Object.entries(NARROWER_GOODS).map(([name, list]) => ({ id: idOf(name), ids: phrases(list).map(idOf) }));
const broader = new Map<string, string[]>();
for (const { id, kind } of goods) {
  const byName = goods.filter(other => other.kind === kind && id.startsWith(`${other.id}-`));
  const listed = narrower.filter(({ ids }) => ids.includes(id));
  broader.set(id, [...(broader.get(id) ?? []), ...[...byName, ...listed].map(other => other.id)]);
}

/** These goods, and those that they are a sort of: jeans are trousers. */
export const withBroader = (id: string): string[] => [id, ...(broader.get(id) ?? [])];

const byWord = new Map<string, string[]>();
for (const id of broader.keys()) for (const word of new Set(id.split('-'))) byWord.set(word, [...(byWord.get(word) ?? []), id]);

/** The goods that have this word in their name, such as "clé usb" for "usb". */
export const goodsNamedWith = (word: string): string[] => byWord.get(word) ?? [];

/** All that decides how a text is read, for the search index's version. */
export const LEXICON = [[...senses], kindsNamed, [...broader]];
