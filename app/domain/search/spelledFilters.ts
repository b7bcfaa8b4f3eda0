import { CITIES, findCity, findCommune } from '@marketplace/contract/cities';
import { readAmount, readSign } from '@marketplace/contract/money';
import { nameKey, tidyLine } from '@marketplace/contract/text';
import type { FilterChanges } from './searchFilters';

const BOUND_WORDS = {
  maxPrice: ['moinsde', 'amoinsde', 'pasplusde', 'jusqua', 'max', 'maximum', 'budget', 'under', 'below', 'lessthan', 'upto'],
  minPrice: ['plusde', 'aplusde', 'apartirde', 'min', 'minimum', 'over', 'above', 'morethan', 'from'],
};
const PLACE_WORDS = ['a', 'au', 'sur', 'vers', 'de', 'in', 'at', 'near'];
const LONGEST_PHRASE = 7;

/** Tries each way of cutting a phrase in two. */
const halves = (words: string[]) => words.map((_, cut) => [nameKey(words.slice(0, cut).join('')), words.slice(cut).join(' ')] as const);

function placeIn(words: string[]): FilterChanges | undefined {
  for (const [lead, name] of halves(words)) {
    if (lead && !PLACE_WORDS.includes(lead)) continue;
    const named = findCity(name);
    const city = named ?? CITIES.find(({ id }) => findCommune(id, name));
    if (city) return { city: city.id, ...(!named && { commune: findCommune(city.id, name)?.id }) };
  }
}

/** Both bounds share one currency, so a second one in the other stays among the words. */
function boundIn(words: string[], currencySoFar: string | undefined): FilterChanges | undefined {
  for (const [lead, rest] of halves(words)) {
    const name = Object.entries(BOUND_WORDS).find(([, leads]) => leads.includes(lead))?.[0];
    if (!name) continue;
    // Without a sign, "Pro Max 256" is not a price.
    const signed = readSign(rest.replace(/[,.;]$/, ''));
    if (!signed || (currencySoFar && signed.currency !== currencySoFar)) continue;
    const amount = readAmount(signed.figure, signed.currency);
    if ('minor' in amount) return { [name]: String(amount.minor), currency: signed.currency };
  }
}

/**
 * The place and prices that a search spells out, as in "wax à Lemba moins de 150 000 FC", with the words that are left as `q`.
 * Listings are not found by these words, so they only help as filters.
 */
export function spelledFilters(text = ''): FilterChanges | undefined {
  const words = tidyLine(text.replace(/,(?!\d)/g, ', ')).split(' ');
  const kept: string[] = [];
  let found: FilterChanges | undefined;
  while (words.length > 0) {
    let length = Math.min(LONGEST_PHRASE, words.length);
    const read = () => placeIn(words.slice(0, length)) ?? boundIn(words.slice(0, length), found?.currency);
    while (length > 1 && !read()) length--;
    const filters = read();
    const phrase = words.splice(0, length);
    if (filters) found = { ...found, ...filters };
    else kept.push(...phrase);
  }
  return found && { ...found, q: kept.join(' ').replace(/[ ,]+$/, '') };
}
