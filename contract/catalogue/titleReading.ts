import type { ListingSuggestion } from '../api/search';
import { COLOUR_IDS, type ColourId } from './colours';
import { CATALOGUE, CATEGORY_IDS, type CategoryId } from './table';
import { titleAttributes } from './titleAttributes';
import { GOODS, HINTS } from './vocabulary/goods';
import { BRAND_SPELLINGS, MORE_BRANDS, PRODUCT_LINES } from './vocabulary/makers';
import { phrases } from './vocabulary/phrases';
import { COLOUR_WORDS } from './vocabulary/synonyms';
import { isNumber, stemsOf } from './words';

/** One thing that a phrase can mean. */
interface Sense {
  role: 'goods' | 'line' | 'brand' | 'hint' | 'colour';
  category?: CategoryId;
  kind?: string;
  brand?: string;
  colour?: ColourId;
}

const WEIGHTS: Record<Sense['role'], number> = { goods: 3, line: 3.5, brand: 2, hint: 1, colour: 0 };
// In French the thing sold comes first and what follows describes it: "Étagère pour ordinateur" is furniture.
const FIRST_GOODS_BONUS = 2.5;
// Except that anything cut from African prints is looked for under wax.
const PRINT_BONUS = 6;
const PRINTS = ['wax_print', 'super_wax', 'bazin', 'kente'];
const PHRASE_MAX = 4;

const senses = new Map<string, Sense[]>();

function define(names: string[], sense: Sense): void {
  for (const name of names) {
    const key = name
      .split(' ')
      .flatMap(word => (word === '#' ? word : stemsOf(word)))
      .join(' ');
    senses.set(key, [...(senses.get(key) ?? []), sense]);
  }
}

for (const category of CATEGORY_IDS) {
  for (const [kind, names] of Object.entries(GOODS[category])) define(phrases(names), { role: 'goods', category, kind });
  for (const brand of new Set([...CATALOGUE[category].brands, ...phrases(MORE_BRANDS[category])]))
    define([brand, ...phrases(BRAND_SPELLINGS[brand] ?? '')], { role: 'brand', category, brand });
  define(phrases(HINTS[category]), { role: 'hint', category });
}
for (const [category, kind, brand, names] of PRODUCT_LINES) define(phrases(names), { role: 'line', category, kind, brand });
for (const colour of COLOUR_IDS) define(phrases(COLOUR_WORDS[colour]), { role: 'colour', colour });

/** The senses of each phrase of the title, in order, taking the longest phrase at each place. */
function phrasesIn(title: string): Sense[][] {
  const words = stemsOf(title);
  const shapes = words.map(word => (isNumber(word) ? '#' : word));
  const found = new Set<Sense[]>();
  for (let start = 0; start < words.length; start++) {
    for (let end = Math.min(start + PHRASE_MAX, words.length); end > start; end--) {
      const meaning = senses.get(words.slice(start, end).join(' ')) ?? senses.get(shapes.slice(start, end).join(' '));
      if (!meaning) continue;
      // "Sacoche offerte" is thrown in, not sold.
      if (!/^offerte?$/.test(words[end] ?? '')) found.add(meaning);
      start = end - 1;
      break;
    }
  }
  return [...found];
}

const namesGoods = ({ role }: Sense): boolean => role === 'goods' || role === 'line';

function likeliestCategory(found: Sense[][]): CategoryId | undefined {
  const first = found.find(meaning => meaning.some(namesGoods));
  const scores = new Map<CategoryId, number>();
  for (const meaning of found) {
    for (const sense of meaning) {
      if (!sense.category) continue;
      // A brand that makes everything says little.
      const weight = sense.role === 'brand' ? WEIGHTS.brand / meaning.length : WEIGHTS[sense.role];
      const isPrint = sense.kind !== undefined && PRINTS.includes(sense.kind);
      const bonus = isPrint ? PRINT_BONUS : meaning === first && namesGoods(sense) ? FIRST_GOODS_BONUS : 0;
      scores.set(sense.category, (scores.get(sense.category) ?? 0) + weight + bonus);
    }
  }
  return [...scores].sort(([, a], [, b]) => b - a)[0]?.[0];
}

/** What the editor proposes from a title. It proposes nothing that the title does not support. */
export function readTitle(title: string): ListingSuggestion {
  const found = phrasesIn(title);
  const all = found.flat();
  const category = likeliestCategory(found);
  const own = all.filter(sense => sense.category === category);
  const attributes = category ? titleAttributes(category, title) : {};
  const named = own.find(sense => sense.kind && sense.kind !== 'other')?.kind;
  const kind = named ?? (category === 'phones' && attributes.storage ? 'smartphone' : undefined);
  const brand = (own.find(sense => sense.role === 'brand') ?? own.find(sense => sense.brand) ?? all.find(sense => sense.role === 'brand'))
    ?.brand;
  // A perfume's name often holds a colour that is not the bottle's.
  const colour = category === 'perfume' ? undefined : all.find(sense => sense.colour)?.colour;
  return { category, kind, brand, colour, attributes };
}
