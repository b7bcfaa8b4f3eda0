// Tells the thing sold from the other goods that a title or a query names.
import { goodsOfKind, namesGoods, phrasesIn, type Phrase, type Sense } from './lexicon';
import { rightSpelling, rightSpellingsNear } from './rightSpelling';
import type { CategoryId } from './table';
import { QUANTITIES, SOLD_WHEN_SECOND } from './vocabulary/families';
import { phrases } from './vocabulary/phrases';
import { TALK } from './vocabulary/synonyms';
import { stemsOf } from './words';

export interface Parsed {
  words: string[];
  found: Phrase[];
}

const MENDED_MIN_LETTERS = 7;
const soldWhenSecond = new Set(phrases(SOLD_WHEN_SECOND).map(name => stemsOf(name).join(' ')));
const leadIns = new Set(stemsOf(`${QUANTITIES}, ${TALK}`));
/** What follows one of these is what the goods suit or come with. */
const ASIDE = /^(?:pour|for|compatible|avec|with|san|free)$/;
const THROWN_IN = /^(?:offerte?|inclu|incluse|fournie?|gratuite?|compri)$/;
/** These say that there are several things, and name clothes only when nothing else follows. */
const SETS = ['ensemble'];

/** A title opens with its goods, so a slip there is worth mending: "Congelteur 200 L". */
export function parseTitle(title: string): Parsed {
  // "1pc" is one piece, and "+ chargeur" is thrown in.
  const words = stemsOf(title.replace(/(\d)pc\b/gi, '$1pcs').replace(/\s\+(?= ?\p{L})|\+(?=\p{L})/gu, ' avec '));
  const found = phrasesIn(words);
  const [first = '', ...rest] = words;
  if (found[0]?.start === 0 || first.length < MENDED_MIN_LETTERS || rightSpelling(first)) return { words, found };
  const [meant] = rightSpellingsNear(first, { loosely: false });
  const mended = meant ? [...stemsOf(meant), ...rest] : words;
  return mended[0]?.[0] === first[0] ? { words: mended, found: phrasesIn(mended) } : { words, found };
}

/** The goods that a phrase names, in this category if it has a sense there. */
export function goodsIn({ senses }: Phrase, category?: CategoryId): Sense[] {
  const all = senses.filter(namesGoods);
  const own = all.filter(sense => sense.category === category);
  return own.length > 0 ? own : all;
}

/** The phrases that could name the thing sold. */
function candidates({ words, found }: Parsed): Phrase[] {
  const isInPhrase = (at: number) => found.some(({ start, end }) => start <= at && at < end);
  const aside = words.findIndex((word, at) => at > 0 && ASIDE.test(word) && words[at + 1] !== 'fil' && !isInPhrase(at));
  const named = found.filter(
    ({ senses, start, end }) => senses.some(namesGoods) && (aside < 0 || start < aside) && !THROWN_IN.test(words[end] ?? '')
  );
  const [first, second] = named;
  if (!first) return [];
  const [owner = '', link = ''] = [words[first.start - 2], words[first.start - 1]];
  const isOfSomethingUnknown = /^de?$/.test(link) && /^\p{L}{4,}$/u.test(owner) && !leadIns.has(owner) && !isInPhrase(first.start - 2);
  if (isOfSomethingUnknown) return [];
  const isMereSet =
    second && first.senses.some(({ id }) => SETS.includes(id)) && !named.slice(1).some(next => goodsIn(next).some(isClothOrClothes));
  return isMereSet || (second && ASIDE.test(words[0] ?? '')) ? named.slice(1) : named;
}

const isClothOrClothes = ({ category, kind }: Sense): boolean =>
  (category === 'fashion' && kind !== 'bag' && kind !== 'jewellery') || category === 'wax';

/**
 * The phrases that name the thing sold, its main name first. In French that comes first and what follows describes it: "Housse de
 * canapé" is a cover. Later names count only if they say the same more exactly, as in "Pantalon jean" or "Chaussures Nike Air Max".
 */
export function soldIn(parsed: Parsed, category?: CategoryId): Phrase[] {
  const { words } = parsed;
  const all = candidates(parsed);
  const own = all.filter(phrase => goodsIn(phrase, category)[0]?.category === category);
  // A perfume's name can be any word, and a phone's title lists its radio, torch and screen.
  const named = category === 'perfume' || (category === 'phones' && own.length > 0) ? own : all;
  const [first] = named;
  if (!first) return [];
  const kindsOf = (phrase: Phrase) => goodsIn(phrase, category).map(sense => `${sense.category} ${sense.kind}`);
  const isSameKind = (one: Phrase, other: Phrase) => kindsOf(one).some(kind => kindsOf(other).includes(kind));
  const between = (one: Phrase, other: Phrase) => words.slice(one.end, other.start);
  const mayComeSecond = ({ start, end }: Phrase) => soldWhenSecond.has(words.slice(start, end).join(' '));
  const isSoldSecond = (next: Phrase) =>
    mayComeSecond(next) &&
    !mayComeSecond(first) &&
    !isSameKind(first, next) &&
    between(first, next).length <= 3 &&
    !between(first, next).some(word => /^(?:et|and|de|a)$/.test(word));
  const main = named.find(isSoldSecond) ?? first;

  const ids = goodsIn(main, category).map(({ id }) => id);
  const isNarrower = (next: Phrase) =>
    goodsIn(next, category).some(sense => sense.category && goodsOfKind(sense.category, sense.kind).some(id => ids.includes(id)));
  const isBeside = (next: Phrase) => isSameKind(main, next) && between(main, next).every(word => word === 'et' || word === 'and');
  return [main, ...named.filter(next => next.start > main.start && (isNarrower(next) || isBeside(next)))];
}
