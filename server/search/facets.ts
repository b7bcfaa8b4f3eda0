import type { Facets } from '@marketplace/contract/api/search';
import { and, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Db } from '../db/database';
import { preparedByShape, selectFields, opaqueParam } from '../db/prepared';
import { listings } from '../db/tables/listings';
import { isDiscountedSql } from '../listings/offers';
import { chosen, priceRanges, readChoices, type Choices, type FilterQuery } from './filters';
import { filterValues, tagOf, type Filterable, type Clause } from './indexing/tokens';
import { inPriceBands, parametersOf, selectedSql, type SelectionShape } from './planner/selection';
import { SORTING_SQL, recentRange } from './planner/sorting';
import { statisticsOf, shareOf } from './planner/statistics';
import { READERS } from './readings';
import { cardByReference } from './results';

/** Counting further would be slow, and a count of part of the matches would be wrong. */
export const COUNTED_MAX = 1000;
// Where the statistics expect too many, and the latest twentieth of the listings points to three times too many, nothing is counted.
const SAMPLE = { share: 0.05, matches: 150 };

const { category, kind, brand, colour, condition, city, commune, attributes } = listings;
const COLUMNS = { category, kind, brand, colour, condition, city, commune, attributes, discounted: isDiscountedSql };
type ColumnName = keyof typeof COLUMNS;

/** Matches that agree on every column read. `total` counts the matches of all groups. */
type Group = Partial<Filterable> & { discounted?: boolean | null; count: number; total: number };

/** It stops past `most` matches, and then gives one group, for its total alone. */
const readGroups = preparedByShape((db, { only, isRange, ...shape }: SelectionShape & { only?: ColumnName; isRange: boolean }) => {
  const names = only ? [only] : (Object.keys(COLUMNS) as ColumnName[]);
  const list = (write: (name: ColumnName) => SQLWrapper) => sql.join(names.map(write), sql`, `);
  const most = opaqueParam('most', 'int');
  const matches = sql`
    select ${list(name => sql`${COLUMNS[name]} as ${sql.identifier(name)}`)} from ${listings}
    where ${and(selectedSql(shape), inPriceBands(shape), isRange ? SORTING_SQL.newest.inRange : undefined)} limit ${most} + 1`;
  const groups = sql`
    select *, count(*), sum(count(*)) over () as total, row_number() over () as place
    from (${matches}) as matches group by ${list(sql.identifier)}`;
  const fields = Object.fromEntries([...names, 'count', 'total'].map(name => [name, sql`${sql.identifier(name)}`]));
  return selectFields<Group>(db, fields as Record<keyof Group, SQL>, sql`from (${groups}) as groups where total <= ${most} or place = 1`);
});

const totalOf = (groups: Group[]): number => groups[0]?.total ?? 0;

/** A brand or a material typed in several ways is one option, under the first spelling met. */
function tally(groups: Group[]): Facets['options'] {
  const spellings = new Map<string, Map<string, number>>();
  const add = (filter: string, value: string, count: number) => {
    const counts = spellings.get(filter) ?? new Map<string, number>();
    spellings.set(filter, counts.set(value, (counts.get(value) ?? 0) + count));
  };
  for (const group of groups) {
    for (const [filter, value] of filterValues(group)) add(filter, value, group.count);
    if (group.discounted) add('discounted', 'true', group.count);
  }
  const merged = (filter: string, counts: Map<string, number>) => {
    const options = new Map<string, [string, number]>();
    for (const [value, count] of counts) {
      const [spelling, others] = options.get(tagOf(filter, value)) ?? [value, 0];
      options.set(tagOf(filter, value), [spelling, others + count]);
    }
    return Object.fromEntries(options.values());
  };
  return Object.fromEntries([...spellings].map(([filter, counts]) => [filter, merged(filter, counts)]));
}

/** Choosing another category drops its kind and attributes, and another city its commune. */
const dependsOn = (name: string, filter: string): boolean =>
  name === filter || (filter === 'city' && name === 'commune') || (filter === 'category' && /^(kind$|attr\.)/.test(name));

export async function countFacets(db: Db, viewerId: string | null, query: FilterQuery, cdfPerUsd?: number): Promise<Facets> {
  const { q = '', discounted } = query;
  const choices = readChoices(query);
  if (await cardByReference(db, viewerId, q)) return { total: 1, options: {} };
  const prices = priceRanges(query, cdfPerUsd);
  const statistics = await statisticsOf(db);
  /** Null when there are too many to count. */
  async function matching(some: Choices, words: Clause[], only?: ColumnName): Promise<Group[] | null> {
    const { match } = chosen(some, words);
    const { shape, values } = parametersOf(statistics, viewerId, { match, discounted, prices }, 'tokens');
    async function upTo(most: number, range?: object) {
      const groups = await readGroups(db, { ...shape, only: range ? 'category' : only, isRange: !!range }, { ...values, ...range, most });
      return totalOf(groups) > most ? null : groups;
    }
    const latest = shareOf(statistics, match) * statistics.listings > COUNTED_MAX && recentRange(statistics, undefined, SAMPLE.share);
    return latest && !(await upTo(SAMPLE.matches, latest)) ? null : upTo(COUNTED_MAX);
  }

  // The same reading as the results: the first that finds something, else the words as typed.
  let counted: { words: Clause[]; groups: Group[] } | undefined;
  for (const read of READERS) {
    const reading = await read(db, viewerId, q);
    if (!reading) continue;
    const words = reading.resolved.terms;
    const groups = await matching(choices, words);
    if (!groups) return { total: null, options: {} };
    if (!counted || groups.length > 0) counted = { words, groups };
    if (groups.length > 0) break;
  }
  if (!counted) return { total: 0, options: {} };

  const options = tally(counted.groups);
  // A filter in use is counted without itself, since choosing another of its values replaces it.
  for (const filter of Object.keys(choices)) {
    const rest = Object.fromEntries(Object.entries(choices).filter(([name]) => !dependsOn(name, filter)));
    const others = await matching(rest, counted.words, filter in COLUMNS ? (filter as ColumnName) : 'attributes');
    if (others) options[filter] = tally(others)[filter] ?? {};
    else delete options[filter];
  }
  return { total: totalOf(counted.groups), options };
}
