import type { ListingContent } from '../api/listingFields';
import { placeText } from '../cities';
import { LANGUAGES } from '../language';
import { fold } from '../text';
import { COLOURS } from './colours';
import { CONDITIONS } from './conditions';
import { figuresIn } from './figures';
import { goodsIn } from './goodsReading';
import { isAccessory, kindAndParent } from './kinds';
import { goodsOfKind, phrasesIn, withBroader } from './lexicon';
import { DEVICE_MARK, figureMark, isMark, mentionMark, modelMark, sizeMark } from './marks';
import { CATALOGUE, type CategoryId } from './table';
import { sizesIn } from './titleAttributes';
import { titleModel } from './titleModel';
import { withTitleRead } from './titleReading';
import { PHONE_LINES } from './vocabulary/makers';
import { attributeRows, kindText } from './wording';
import { indexWords, piecesOf, stem } from './words';

export type Searchable = Pick<
  ListingContent,
  'title' | 'description' | 'category' | 'kind' | 'attributes' | 'condition' | 'brand' | 'colour' | 'city' | 'commune'
>;
type Read = ReturnType<typeof withTitleRead<Searchable>>;

/** What an accessory of these categories is for, even if its title does not say. */
const DEVICES: Partial<Record<CategoryId, string>> = { phones: 'smartphone', computers: 'laptop' };

/** A text's words, and the goods, figures and sizes that they name. */
function textWords(text: string, category: CategoryId | null): string[] {
  const pieces = piecesOf(text);
  const named = phrasesIn(pieces.map(piece => stem(piece.text))).flatMap(phrase => goodsIn(phrase, category ?? undefined));
  return [
    ...indexWords(text),
    ...named.flatMap(({ id }) => withBroader(id)).map(mentionMark),
    ...figuresIn(pieces).flatMap(figure => [figureMark(figure), String(Math.trunc(figure.value))]),
    ...(sizesIn(fold(text), 1) ?? []).map(sizeMark),
  ];
}

const wordsOfLabels = new Map<string, string[]>();

/**
 * A label is found only whole, as one joined word, so that "Dress shoes" is no dress and "Part or accessory" is not gold ("or").
 * One with a figure is the same in any language.
 */
function labelWords(label: string): string[] {
  if (/\d/.test(label)) return textWords(label, null);
  const joined = (name: string) => piecesOf(name).reduce((word, { text }) => word + text, '');
  const words = wordsOfLabels.get(label) ?? label.split(/,| (?:et|ou|and|or) /).map(name => stem(joined(name)));
  wordsOfLabels.set(label, words);
  return words;
}

/** What the catalogue says about a listing, in every language. */
function catalogueWords({ category, kind, goods, attributes, condition, colour }: Read): string[] {
  if (!category) return [];
  // "Table and chair" says less than a title that names one of them.
  const kinds = kindAndParent(category, kind).filter(id => id === 'accessory' || (id !== 'other' && !goods.some(one => one.kind === kind)));
  const audiences = attributes.for === 'unisex' ? [{ for: 'women' }, { for: 'men' }] : [];
  return LANGUAGES.flatMap(language => {
    const rows = [attributes, ...audiences].flatMap(values => attributeRows(category, values, language));
    const kindLabels = kinds.map(id => kindText(category, id, language));
    const labels = [CATALOGUE[category].label, colour && COLOURS[colour].label, condition && CONDITIONS[condition]];
    return [
      ...[...labels.flatMap(label => label?.[language] ?? []), ...kindLabels].flatMap(labelWords),
      ...rows.flatMap(({ attribute, text }) => (attribute.type === 'text' ? textWords(text, category) : labelWords(text))),
    ];
  });
}

/** What the listing is, as opposed to what it mentions. */
function identityWords({ title, category, kind, goods, attributes, maker }: Read): string[] {
  if (!category) return [];
  const ids = [
    ...goods.flatMap(sense => [
      ...withBroader(sense.id),
      ...(sense.category && sense.category !== category ? goodsOfKind(sense.category, sense.kind) : []),
    ]),
    ...goodsOfKind(category, kind),
  ];
  const model = titleModel(category, String(attributes.model ?? '')) ?? titleModel(category, title);
  const makers = [maker, category === 'phones' && maker && PHONE_LINES[maker], String(attributes.model ?? '')];
  return [
    ...ids.flatMap(id => [isMark(id), mentionMark(id)]),
    ...(DEVICES[category] && kind && !isAccessory(category, kind) ? [DEVICE_MARK] : []),
    ...(model ? [modelMark(model)] : []),
    ...makers.flatMap(name => (name ? indexWords(name) : [])),
    ...[attributes.sizes ?? []].flat().map(size => sizeMark(String(size))),
  ];
}

/** The words that find a listing: those of its title and its identity, which rank first, and all of them. */
export function listingWords(listing: Searchable, read: Read = withTitleRead(listing)): { title: string[]; all: string[] } {
  const { category, kind, city, commune } = read;
  const title = [...new Set([...textWords(read.title, category), ...identityWords(read)])];
  const others = [
    ...indexWords(read.brand ?? ''),
    ...catalogueWords(read),
    ...(category && isAccessory(category, kind) ? goodsOfKind(category, DEVICES[category]).map(mentionMark) : []),
    ...(city ? indexWords(placeText(city, commune)) : []),
    ...textWords(read.description, category),
  ];
  return { title, all: [...new Set([...title, ...others])] };
}
