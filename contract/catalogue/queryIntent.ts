// What a query is after, beyond the words that must match: which matches are best, and which words matter most.
import { fold } from '../text';
import { figuresIn } from './figures';
import { goodsIn, soldIn, type Parsed } from './goodsReading';
import { goodsNamedWith, namesGoods, phrasesIn, withBroader, type Phrase, type Sense } from './lexicon';
import { DEVICE_MARK, isMark, mentionMark, modelMark } from './marks';
import { isSize, isVocabulary, termsIn, type Term } from './query';
import { rightSpellingsNear } from './rightSpelling';
import { audience, titleAttributes } from './titleAttributes';
import { modelName, titleModel } from './titleModel';
import { piecesOf, stemsOf } from './words';

export interface Intent {
  /** A listing that is the thing asked for holds one of these marks. */
  goods: string[];
  /** And one that is of the same sort, one of these: any fryer for an air fryer. */
  sort: string[];
  /** The mark of the exact model. */
  model?: string;
  /** Gigabytes asked for as memory, and not as storage. */
  ram?: string;
}

function parse(text: string): Parsed {
  const words = stemsOf(text);
  return { words, found: phrasesIn(words) };
}

const isDevice = ({ category }: Sense): boolean => category === 'phones' || category === 'computers';
const hasRole = ({ senses }: Phrase, role: Sense['role']): boolean => senses.some(sense => sense.role === role);

/** The word of the goods' name that names their sort by itself: "friteuse" in "friteuse sans huile", "iron" in "steam iron". */
function sortNamed(parsed: Parsed): { at: number; id: string } | undefined {
  const [sold] = soldIn(parsed);
  if (!sold) return undefined;
  const broader = goodsIn(sold).flatMap(({ id }) => withBroader(id).slice(1));
  for (let at = sold.start; at < sold.end; at++) {
    const sense = phrasesIn(parsed.words.slice(at, at + 1))[0]?.senses.find(({ id }) => broader.includes(id));
    if (sense) return { at, id: sense.id };
  }
}

export function intentOf(text: string): Intent {
  const parsed = parse(text);
  const [sold] = soldIn(parsed);
  const named = sold ? goodsIn(sold) : [];
  const namesMaker = parsed.found.some(phrase => hasRole(phrase, 'brand') && phrase.senses.some(isDevice));
  const wantsDevice = sold ? named.some(isDevice) : namesMaker || !!modelName(text);
  const model = wantsDevice ? titleModel('phones', text) : undefined;
  const ram = /\p{N}/u.test(text) ? titleAttributes('computers', text).ram : undefined;
  // Titles often leave a product line out, or name it second.
  const marks = named.map(sense =>
    sense.role === 'line' && isDevice(sense) && sense.kind !== 'earphones' ? DEVICE_MARK : isMark(sense.id)
  );
  const unnamed = wantsDevice ? [DEVICE_MARK] : goodsNamedWith(parsed.words[0] ?? '').map(isMark);
  const goods = sold ? [...new Set(marks)] : unnamed;
  const sort = sortNamed(parsed);
  return {
    goods,
    sort: sort ? [isMark(sort.id)] : goods,
    model: model && modelMark(model),
    ram: ram === undefined ? undefined : String(ram),
  };
}

/** Whom the goods are for, in whatever language the query says it. */
export const audienceOf = (terms: Term[]): string | undefined => audience(terms.flatMap(({ anyOf }) => anyOf.flat()).join(' '));

const WEIGHTS = ['sold', 'brand', 'line', 'model', 'goods', 'figure', 'word', 'audience', 'colour', 'size'] as const;

/** Words that are kept or left out together. */
export interface Part {
  terms: Term[];
  weight: (typeof WEIGHTS)[number];
}

/** It describes goods, and finds nothing of use without them. */
export const isDetail = ({ weight }: Part): boolean => ['figure', 'audience', 'colour', 'size'].includes(weight);

/** A query's terms in parts, those that a buyer would give up last coming first. */
export function partsOf(text: string, terms: Term[]): Part[] {
  const parsed = parse(text);
  const model = intentOf(text).model ?? '';
  const spans = [
    ...soldIn(parsed)
      .slice(0, 1)
      .map(span => ({ ...span, weight: 'sold' as const })),
    ...(['brand', 'line', 'goods', 'colour'] as const).flatMap(weight =>
      parsed.found.filter(phrase => hasRole(phrase, weight)).map(span => ({ ...span, weight }))
    ),
    ...figuresIn(piecesOf(text)).flatMap(span => (span.end > span.start + 1 ? { ...span, weight: 'figure' as const } : [])),
  ];
  function weightOf(term: Term): Part['weight'] {
    if (isSize(parsed.words, term) || /^x*[sl]$/.test(term.typed)) return model.endsWith(term.typed) ? 'model' : 'size';
    if (model.includes(term.typed)) return 'model';
    return audienceOf([term]) ? 'audience' : /^\d/.test(term.typed) ? 'figure' : 'word';
  }
  const parts = new Map<object, Part>();
  const sort = sortNamed(parsed);
  for (const term of terms)
    if (term.at === sort?.at) parts.set(sort, { terms: [{ ...term, anyOf: [[mentionMark(sort.id)]] }], weight: 'sold' });
  for (const term of terms.filter(({ at }) => at !== sort?.at)) {
    // A Spark 20 is close to a Spark 30, so the number leaves its line.
    const isModelNumber = /^\d/.test(term.typed) && model.includes(term.typed);
    const span = spans.find(one => termsIn([term], one).length > 0 && (!isModelNumber || one.weight === 'figure'));
    const earlier = parts.get(span ?? term)?.terms ?? [];
    parts.set(span ?? term, { terms: [...earlier, term], weight: span?.weight ?? weightOf(term) });
  }
  return [...parts.values()].sort((a, b) => WEIGHTS.indexOf(a.weight) - WEIGHTS.indexOf(b.weight));
}

/** Mends a misspelt name of goods or of a maker, where the query has none that is spelt right. */
export function withNamesMended(text: string): string {
  const has = (words: string, test: (sense: Sense) => boolean) => parse(words).found.some(({ senses }) => senses.some(test));
  function mend(words: string, test: (sense: Sense) => boolean): string {
    for (const word of (!has(words, test) && words.match(/\p{L}{5,}/gu)) || []) {
      const name = !isVocabulary(fold(word)) && rightSpellingsNear(fold(word), { loosely: false }).find(near => has(near, test));
      if (name) return words.replace(word, name);
    }
    return words;
  }
  return mend(mend(text, namesGoods), ({ role }) => role === 'brand');
}
