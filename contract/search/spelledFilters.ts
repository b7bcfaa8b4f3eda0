import type { SpelledFilters } from '../api/search';
import { figuresIn } from '../catalogue/figures';
import { piecesOf } from '../catalogue/words';
import { CITIES, findCity, findCommune } from '../cities';
import { readAmount, readSign, type Currency } from '../money';
import { nameKey, tidyLine } from '../text';

type Found = Omit<SpelledFilters, 'q'>;

/** After these a figure is a price even without a sign. */
const SURELY_MAX = ['moinsde', 'amoinsde', 'pasplusde', 'jusqua', 'budget', 'budgetde', 'under', 'below', 'lessthan', 'upto'];
/** A price alone, as in "frigo 200 $", is a budget. */
const MAX_WORDS = [...SURELY_MAX, 'max', 'maximum', 'a', 'de', 'pour', 'for', 'ya', ''];
const MIN_WORDS = ['plusde', 'aplusde', 'apartirde', 'min', 'minimum', 'over', 'above', 'morethan', 'from'];
const PLACE_WORDS = ['a', 'au', 'sur', 'vers', 'de', 'presde', 'in', 'at', 'near', 'na'];
const LONGEST_PHRASE = 8;
/** Next to nothing costs fewer francs than this, or more dollars. */
const FRANCS_FROM_MINOR = 300_000;

/** Tries each way of cutting a phrase in two. */
const halves = (words: string[]) => words.map((_, cut) => [nameKey(words.slice(0, cut).join('')), words.slice(cut).join(' ')] as const);

function placeIn(words: string[]): Found | undefined {
  for (const [lead, name] of halves(words)) {
    if (lead && !PLACE_WORDS.includes(lead)) continue;
    const named = findCity(name);
    const city = named ?? CITIES.find(({ id }) => findCommune(id, name));
    if (city) return { city: city.id, ...(!named && { commune: findCommune(city.id, name)?.id }) };
  }
}

function priceOf(typed: string, unsigned?: Currency): { minor: number; currency: Currency; isSigned: boolean } | undefined {
  const text = typed.replace(/[,.;?]$/, '');
  const signed = readSign(text);
  const francs = readAmount(text, 'CDF');
  const currency = signed?.currency ?? unsigned ?? ('minor' in francs && francs.minor >= FRANCS_FROM_MINOR ? 'CDF' : 'USD');
  const amount = readAmount(signed?.figure ?? text, currency);
  return 'minor' in amount ? { ...amount, currency, isSigned: !!signed } : undefined;
}

function boundIn(words: string[]): Found | undefined {
  for (const [lead, rest] of halves(words)) {
    const name = MAX_WORDS.includes(lead) ? 'maxPrice' : MIN_WORDS.includes(lead) && 'minPrice';
    const price = name && priceOf(rest);
    if (!price) continue;
    const isLarge = price.minor >= FRANCS_FROM_MINOR;
    // "Pro Max 256" is not a price, nor are "max 4K" and "HP 27f", and "iPhone 13 400 $" is not 13,400 dollars.
    const isPlain = price.isSigned && (price.currency === 'CDF') === isLarge;
    if (SURELY_MAX.includes(lead) || isPlain || (lead.length > 2 && (price.isSigned || (isLarge && !/^\dk/i.test(rest)))))
      return { [name]: price.minor, currency: price.currency };
  }
}

function rangeIn(words: string[]): Found | undefined {
  const [, from = '', to = ''] = /^(?:entre|between) (.+) (?:et|and) (.+)$/i.exec(words.join(' ')) ?? [];
  const high = priceOf(to);
  const low = high && priceOf(from, high.currency);
  return low && low.currency === high.currency ? { minPrice: low.minor, maxPrice: high.minor, currency: high.currency } : undefined;
}

/** A filter that is already set holds, and both bounds share one currency. What disagrees stays among the words. */
function agrees(found: Found, set: Found): boolean {
  const currency = set.minPrice === undefined && set.maxPrice === undefined ? undefined : (set.currency ?? 'CDF');
  return Object.entries({ ...set, currency }).every(
    ([name, value]) => [undefined, value].includes(found[name as keyof Found]) || value === undefined
  );
}

/** "Moins de 200 litres" is no price. */
const endsInUnit = (last = '', next = ''): boolean =>
  figuresIn(piecesOf(`${last} ${next}`)).some(({ start, unit }) => start === 0 && unit) ||
  (/\d$/.test(last) && /^(?:ans?|mois|years?)$/i.test(next));

/** The place and prices that a search spells out, as in "wax à Lemba moins de 150 000 FC", with the words that are left as `q`. */
export function spelledFilters(text = '', { city, commune, minPrice, maxPrice, currency }: Found = {}): SpelledFilters | undefined {
  const words = tidyLine(text.replace(/,(?!\d)/g, ', ')).split(' ');
  const kept: string[] = [];
  let found: Found | undefined;
  function read(length: number): Found | undefined {
    const phrase = words.slice(0, length);
    const isModel = /^(?:pro|air)max$/.test(nameKey(`${kept.at(-1)}${phrase[0]}`));
    const mayBePrice = /\d|mil/i.test(phrase.join('')) && !isModel && !endsInUnit(phrase.at(-1), words[length]);
    const filters = placeIn(phrase) ?? (mayBePrice ? (rangeIn(phrase) ?? boundIn(phrase)) : undefined);
    return filters && agrees(filters, { city, commune, minPrice, maxPrice, currency, ...found }) ? filters : undefined;
  }
  while (words.length > 0) {
    let length = Math.min(LONGEST_PHRASE, words.length);
    while (length > 1 && !read(length)) length--;
    const filters = read(length);
    const phrase = words.splice(0, length);
    if (filters) found = { ...found, ...filters };
    else kept.push(...phrase);
  }
  return found && { ...found, q: kept.join(' ').replace(/[ ,]+$/, '') };
}
