import type { Facets } from '@marketplace/contract/api/browsing';
import { and, sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { preparedByShape, selectFields } from '../../db/prepared';
import { listings } from '../../db/tables/listings';
import { isDiscountedSql } from '../offers';
import { chosen, priceRanges, readChoices, type Choices, type FilterQuery } from './filters';
import { READERS } from './readings';
import { cardByReference } from './results';
import { inPriceBands, selectedSql, selectionShape, selectionValues, type SelectionShape } from './selection';
import { anywhere, filterValues, tagOf, type Filterable } from './tokens';

/** Counting further would be slow, and a count of part of the matches would be wrong. */
export const COUNTED_MAX = 1000;

const { category, kind, brand, colour, condition, city, commune, attributes } = listings;

type Match = Filterable & { discounted: boolean | null };

const readMatches = preparedByShape((db, shape: SelectionShape) =>
  selectFields<Match>(
    db,
    { category, kind, brand, colour, condition, city, commune, attributes, discounted: isDiscountedSql },
    sql`from ${listings} where ${and(selectedSql(shape), inPriceBands(shape))} limit ${sql.raw(String(COUNTED_MAX + 1))}`
  )
);

/** A brand or a material typed in several ways is one option, under the first spelling met. */
function tally(matches: Match[]): Facets['options'] {
  const options = new Map<string, { filter: string; value: string; count: number }>();
  const tagOfSpelling = new Map<string, string>();
  for (const match of matches) {
    for (const [filter, value] of [...filterValues(match), ...(match.discounted ? [['discounted', 'true'] as const] : [])]) {
      const spelling = `${filter}:${value}`;
      const tag = tagOfSpelling.get(spelling) ?? tagOf(filter, value);
      const option = options.get(tag) ?? { filter, value, count: 0 };
      option.count++;
      tagOfSpelling.set(spelling, tag);
      options.set(tag, option);
    }
  }
  const byFilter: Record<string, [string, number][]> = {};
  for (const { filter, value, count } of options.values()) (byFilter[filter] ??= []).push([value, count]);
  return Object.fromEntries(Object.entries(byFilter).map(([filter, counts]) => [filter, Object.fromEntries(counts)]));
}

/** Choosing another category drops its kind and attributes, and another city its commune. */
const dependsOn = (name: string, filter: string): boolean =>
  name === filter || (filter === 'city' && name === 'commune') || (filter === 'category' && /^(kind$|attr\.)/.test(name));

export async function countFacets(db: Db, viewerId: string | null, query: FilterQuery, cdfPerUsd?: number): Promise<Facets> {
  const { q = '', discounted } = query;
  const choices = readChoices(query);
  if (await cardByReference(db, viewerId, q)) return { total: 1, options: {} };
  const matching = (some: Choices, words: string) => {
    const selection = { ...chosen(some, words), discounted, prices: priceRanges(query, cdfPerUsd) };
    return readMatches(db, { ...selectionShape(viewerId, selection), city: false, category: false }, selectionValues(viewerId, selection));
  };

  // The same reading as the results: the first that finds something, else the words as typed.
  let counted: { words: string; matches: Match[] } | undefined;
  for (const read of READERS) {
    const reading = await read(db, viewerId, q);
    if (!reading) continue;
    const words = anywhere(reading.wording.terms);
    const matches = await matching(choices, words);
    if (!counted || matches.length > 0) counted = { words, matches };
    if (matches.length > 0) break;
  }
  if (!counted) return { total: 0, options: {} };
  if (counted.matches.length > COUNTED_MAX) return { total: null, options: {} };

  const options = tally(counted.matches);
  // A filter in use is counted without itself, since choosing another of its values replaces it.
  for (const filter of Object.keys(choices)) {
    const others = await matching(Object.fromEntries(Object.entries(choices).filter(([name]) => !dependsOn(name, filter))), counted.words);
    if (others.length > COUNTED_MAX) delete options[filter];
    else options[filter] = tally(others)[filter] ?? {};
  }
  return { total: counted.matches.length, options };
}
