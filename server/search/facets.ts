import type { Facets } from '@marketplace/contract/api/search';
import { isWithin } from '@marketplace/contract/search/filters';
import { and, sql } from 'drizzle-orm';
import type { Db } from '../db/database';
import { preparedByShape, selectFields, opaqueParam } from '../db/prepared';
import { listings } from '../db/tables/listings';
import { isDiscountedSql } from '../listings/offers';
import { chosen, priceRanges, readChoices, type Choices, type FilterQuery } from './filters';
import { tagOf } from './indexing/tokens';
import { inPriceBands, parametersOf, selectedSql, type SelectionShape } from './planner/selection';
import { SORTING_SQL, recentRange } from './planner/sorting';
import { statisticsOf, shareOf } from './planner/statistics';
import { readingsOf, type Reading } from './readings';
import { cardByReference } from './results';

/** Counting further would be slow, and a count of part of the matches would be wrong. */
export const COUNTED_MAX = 1000;
// Counting up to the maximum only to give up is slow. So where the statistics expect too many matches, the latest twentieth of the
// listings is counted first: 150 matches there point to 3,000 in all.
const SAMPLE = { share: 0.05, matches: 150 };

interface Counts {
  total: number;
  /** By filter value, such as "brand=Nike". */
  counts: Record<string, number> | null;
  /** A match has no stored values yet, as happens while the index is rebuilt after an upgrade. */
  isPartial: boolean | null;
}

/** It stops past `most` matches, and then counts no values. */
const readCounts = preparedByShape((db, { isRange, ...shape }: SelectionShape & { isRange: boolean }) => {
  const most = opaqueParam('most', 'int');
  const inRange = isRange ? SORTING_SQL.newest.inRange : undefined;
  return selectFields<Counts>(
    db,
    { total: sql`total`, counts: sql`counts`, isPartial: sql`is_partial` },
    sql`from (
      with matches as materialized (
        select ${listings.filterValues} as filter_values, ${isDiscountedSql} as discounted from ${listings}
        where ${and(selectedSql(shape), inPriceBands(shape), inRange)} limit ${most} + 1
      ), tallies as (
        select entry, count(*) from matches, unnest(case when discounted then filter_values || 'discounted=true'::text else filter_values end) as entry
        where (select count(*) from matches) <= ${most} group by entry
      )
      select count(*) as total, bool_or(filter_values is null) as is_partial, (select json_object_agg(entry, count) from tallies) as counts
      from matches
    ) as counted`
  );
});

/** A brand or a material typed in several ways is one option, under its commonest spelling. */
function optionsIn({ counts }: Counts): Facets['options'] {
  const options = new Map<string, Map<string, [spelling: string, count: number]>>();
  for (const [entry, count] of Object.entries(counts ?? {}).sort(([, a], [, b]) => b - a)) {
    const [filter, value] = [entry.slice(0, entry.indexOf('=')), entry.slice(entry.indexOf('=') + 1)];
    const ofFilter = options.get(filter) ?? new Map<string, [string, number]>();
    const [spelling, others] = ofFilter.get(tagOf(filter, value)) ?? [value, 0];
    options.set(filter, ofFilter.set(tagOf(filter, value), [spelling, others + count]));
  }
  return Object.fromEntries([...options].map(([filter, values]) => [filter, Object.fromEntries(values.values())]));
}

export async function countFacets(db: Db, viewerId: string | null, sent: FilterQuery, cdfPerUsd?: number): Promise<Facets> {
  let choices = readChoices(sent);
  if (await cardByReference(db, viewerId, sent.q ?? '')) return { total: 1, options: {} };
  const statistics = await statisticsOf(db);
  /** Null when there are too many to count. */
  async function matching(some: Choices, { query, resolved }: Reading): Promise<Counts | null> {
    const [discounted, prices] = [query.discounted, priceRanges(query, cdfPerUsd)];
    const { match } = chosen(some, resolved.terms);
    const { shape, values } = parametersOf(statistics, viewerId, { match, discounted, prices }, 'tokens');
    async function upTo(most: number, range?: object) {
      const [counted] = await readCounts(db, { ...shape, isRange: !!range }, { ...values, ...range, most });
      return counted && counted.total <= most && !counted.isPartial ? counted : null;
    }
    const latest = shareOf(statistics, match) * statistics.listings > COUNTED_MAX && recentRange(statistics, undefined, SAMPLE.share);
    return latest && !(await upTo(SAMPLE.matches, latest)) ? null : upTo(COUNTED_MAX);
  }

  // The same reading as the results: the first that finds something, else the words as typed.
  let counted: (Counts & { reading: Reading }) | undefined;
  for await (const reading of readingsOf(db, viewerId, sent)) {
    const read = readChoices(reading.query);
    const counts = await matching(read, reading);
    if (!counts) return { total: null, options: {} };
    if (!counted || counts.total > 0) [counted, choices] = [{ ...counts, reading }, read];
    if (counts.total > 0) break;
  }
  if (!counted) return { total: 0, options: {} };

  const options = optionsIn(counted);
  // A filter in use is counted without itself, since choosing another of its values replaces it.
  for (const filter of Object.keys(choices)) {
    const rest = Object.fromEntries(Object.entries(choices).filter(([name]) => name !== filter && !isWithin(name, filter)));
    const others = await matching(rest, counted.reading);
    if (others) options[filter] = optionsIn(others)[filter] ?? {};
    else delete options[filter];
  }
  return { total: counted.total, options };
}
