import type { Parsed, Reply } from '@marketplace/contract/api/index';
import { findReference } from '@marketplace/contract/references';
import { and, eq } from 'drizzle-orm';
import type { Db } from '../db/database';
import { listings } from '../db/tables/listings';
import { shops } from '../db/tables/shops';
import { cardColumns, isListingShop, presentCard } from '../listings/cards';
import { visibleTo } from '../listings/visibility';
import { chosen, priceRanges, readChoices } from './filters';
import { inTitle, type Clause } from './indexing/tokens';
import { isFew } from './planner/scan';
import type { Sorting } from './planner/sorting';
import { statisticsOf } from './planner/statistics';
import { READERS } from './readings';
import { readListCursor, stagedPage } from './stages';

type SearchQuery = Parsed<'GET /search', 'query'>;

const CAPITAL = 'kinshasa';
// With no rate set, dollars sort after every price in francs.
const NO_RATE = 1e12;

function orderOf({ sort, near, city }: SearchQuery, cdfPerUsd: number | undefined): Sorting {
  if (sort === 'price_asc' || sort === 'price_desc') return { by: sort, cdfPerUsd: cdfPerUsd ?? NO_RATE };
  return sort === 'nearest' && !city ? { by: 'nearest', city: near ?? CAPITAL } : { by: 'newest' };
}

/** Filters don't apply: whoever types a reference wants that listing. */
export async function cardByReference(db: Db, viewerId: string | null, q: string) {
  const reference = findReference(q);
  if (!reference) return undefined;
  const isIt = and(eq(listings.id, reference), visibleTo(viewerId, 'browse'));
  const [row] = await db.select(cardColumns).from(listings).innerJoin(shops, isListingShop).where(isIt);
  return row && presentCard(row);
}

export interface Results {
  body: Reply<'GET /search'>;
  /** The filters, and the words if they found something as typed. Otherwise any word may change how the query is read. */
  dependencies: Clause[];
}

export async function searchListings(db: Db, viewerId: string | null, query: SearchQuery, rateNow?: number): Promise<Results> {
  const { q = '', sort = 'relevance', discounted, limit } = query;
  const choices = readChoices(query);
  const from = readListCursor(query.cursor);
  const referenced = !from && (await cardByReference(db, viewerId, q));
  if (referenced) return { body: { items: [referenced], nextCursor: null, byReference: true }, dependencies: [] };

  // Later pages keep the first one's reading and rate, or a change of either would repeat or skip listings.
  const [firstReader, firstRate] = from?.memo ?? [];
  const cdfPerUsd = firstRate && firstRate >= 1 ? firstRate : rateNow;
  // The listing that a reference names may yet appear, whatever its words and the filters.
  const dependenciesOf = (terms: Clause[]) => (findReference(q) ? [] : chosen(choices, terms).match);
  const narrowed = { discounted, prices: priceRanges(query, cdfPerUsd) };
  const byPrice = (narrowed.prices || sort === 'price_asc' || sort === 'price_desc') && { cdfPerUsd };
  for (const [reader, read] of READERS.entries()) {
    const reading = from && reader !== firstReader ? undefined : await read(db, viewerId, q);
    if (!reading) continue;
    const { terms, rare } = reading.resolved;
    const selection = { ...chosen(choices, terms), ...narrowed, rare };
    const titles = inTitle(terms);
    const titlesFirst =
      !from && isFew(await statisticsOf(db), selection)
        ? [{ ...selection, rare: true, ahead: titles }]
        : [
            { ...selection, ...chosen(choices, titles) },
            { ...selection, unless: titles },
          ];
    const stages = sort === 'relevance' && terms.length > 0 ? titlesFirst : [selection];
    const page = await stagedPage(db, {
      viewerId,
      stages,
      sorting: orderOf(query, cdfPerUsd),
      from,
      limit,
      memo: [reader, cdfPerUsd ?? 0],
    });
    const body = { items: page.items, nextCursor: page.nextCursor, correctedTo: reading.correctedTo, ...byPrice };
    if (page.items.length > 0) return { body, dependencies: dependenciesOf(reader === 0 ? reading.terms : []) };
  }
  return { body: { items: [], nextCursor: null }, dependencies: dependenciesOf([]) };
}
