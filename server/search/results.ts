import type { Parsed, Reply } from '@marketplace/contract/api/index';
import { withNamesMended } from '@marketplace/contract/catalogue/queryIntent';
import { findCommune } from '@marketplace/contract/cities';
import { LIMITS } from '@marketplace/contract/limits';
import { findReference } from '@marketplace/contract/references';
import { and, eq, or } from 'drizzle-orm';
import { refuseProblems } from '../core/errors';
import type { Db } from '../db/database';
import { listings } from '../db/tables/listings';
import { shops } from '../db/tables/shops';
import { cardColumns, isListingShop, presentCard } from '../listings/cards';
import { visibleTo } from '../listings/visibility';
import { ENOUGH, findClosest, type Choice, type Closest } from './closest';
import { placeOf, selectedBy } from './filters';
import type { Clause } from './indexing/tokens';
import type { Sorting } from './planner/sorting';
import { nearestStages, tiersOf } from './ranking';
import { readingsOf, withSpelledFilters, type Asked, type Reading } from './readings';
import { readListCursor, stagedPage, type ListCursor, type Stage } from './stages';

type SearchQuery = Parsed<'GET /search', 'query'>;
type Body = Reply<'GET /search'>;

const CAPITAL = 'kinshasa';
// With no rate set, dollars sort after every price in francs.
const NO_RATE = 1e12;
const NO_READING = 99;
const DAY_MS = 24 * 3600 * 1000;

/** Filters don't apply, and it may be sold: whoever types a reference wants that listing. */
export async function cardByReference(db: Db, viewerId: string | null, q: string) {
  const reference = findReference(q);
  if (!reference) return undefined;
  const isShown = or(visibleTo(viewerId, 'browse'), and(eq(listings.state, 'sold'), visibleTo(viewerId, 'lookup')));
  const [row] = await db
    .select(cardColumns)
    .from(listings)
    .innerJoin(shops, isListingShop)
    .where(and(eq(listings.id, reference), isShown));
  return row && presentCard(row);
}

/** One request. Later pages keep all that the first one chose, or a change of it would repeat or skip listings. */
interface Search {
  db: Db;
  viewerId: string | null;
  sent: SearchQuery;
  from?: ListCursor;
  cdfPerUsd?: number;
  confirmedSince: number;
  nearCommune?: string;
  reading?: number;
  choice?: Choice;
}

function searchOf(db: Db, viewerId: string | null, sent: SearchQuery, rateNow?: number): Search {
  const nearCommune = sent.nearCommune ? findCommune(sent.near ?? CAPITAL, sent.nearCommune)?.id : undefined;
  if (sent.nearCommune && !nearCommune) refuseProblems({ nearCommune: 'not_in_city' });
  const from = readListCursor(sent.cursor);
  const [reading = 0, rate = 0, confirmedSince = Date.now() - LIMITS.confirmationDays * DAY_MS, kept = 0, least = 0] = from?.memo ?? [];
  const search = {
    db,
    viewerId,
    sent,
    nearCommune,
    cdfPerUsd: rate >= 1 ? rate : rateNow,
    confirmedSince: Math.min(confirmedSince, Date.now()),
  };
  return from ? { ...search, from, reading, choice: from.memo.length > 3 ? [kept, least] : undefined } : search;
}

function exactStages(search: Search, { query, text, resolved }: Reading): Stage[] {
  const { sent, cdfPerUsd, confirmedSince, nearCommune } = search;
  const { sort = 'relevance', near } = sent;
  const selection = { ...selectedBy(query, resolved.terms, cdfPerUsd), rare: resolved.rare };
  const city = placeOf(query)?.city;
  const start = near ?? CAPITAL;
  if (sort === 'nearest' && (!city || (city === start && nearCommune))) return nearestStages(selection, start, nearCommune);
  if (sort !== 'relevance' || resolved.terms.length === 0) return [selection];
  return [{ sorting: { by: 'merit', tiers: tiersOf(text, resolved.terms), near: city ? undefined : near, confirmedSince }, ...selection }];
}

async function pageOf(search: Search, asked: Asked & Partial<Reading>, stages: Stage[], closest?: Closest): Promise<Body> {
  const { db, viewerId, sent, from, cdfPerUsd, confirmedSince } = search;
  const { query, spelled, correctedTo, number = NO_READING } = asked;
  const { sort, limit } = sent;
  const sorting: Sorting = sort === 'price_asc' || sort === 'price_desc' ? { by: sort, cdfPerUsd: cdfPerUsd ?? NO_RATE } : { by: 'newest' };
  const memo = [number, cdfPerUsd ?? 0, confirmedSince, ...(closest?.choice ?? [])];
  const page = await stagedPage(db, { viewerId, stages: [...stages, ...(closest?.stages ?? [])], sorting, from, limit, memo });
  const usesRate = sorting.by !== 'newest' || query.minPrice !== undefined || query.maxPrice !== undefined;
  const { ignoredWords, widenedFrom } = (closest && (page.nextCursor || page.items.some(card => card.approximate)) && closest) || {};
  return { ...page, correctedTo, spelled, ignoredWords, widenedFrom, ...(usesRate && { cdfPerUsd }) };
}

/** The first reading that finds something. A later page of a loose search may be past all that its reading found. */
async function exactMatches(search: Search): Promise<{ reading: Reading; stages: Stage[]; body: Body } | undefined> {
  for await (const reading of readingsOf(search.db, search.viewerId, search.sent, search.reading)) {
    const stages = exactStages(search, reading);
    const body = await pageOf(search, reading, search.choice ? [] : stages);
    if (body.items.length > 0 || search.from) return { reading, stages, body };
  }
}

type Exact = Awaited<ReturnType<typeof exactMatches>>;

async function isTooFew(search: Search, exact: Exact): Promise<boolean> {
  if (search.from) return !!search.choice;
  if (!exact) return true;
  const { items, nextCursor } = exact.body;
  if (items.length >= ENOUGH || !nextCursor) return items.length < ENOUGH;
  const longer = await pageOf({ ...search, sent: { ...search.sent, limit: ENOUGH } }, exact.reading, exact.stages);
  return longer.items.length < ENOUGH;
}

async function withClosest(search: Search, exact: Exact): Promise<Body | undefined> {
  const { db, viewerId, cdfPerUsd, choice } = search;
  const asked = exact?.reading ?? withSpelledFilters(search.sent);
  const { query } = asked;
  const typed = exact?.reading.text ?? query.q ?? '';
  const text = withNamesMended(typed);
  const shown = exact && selectedBy(query, exact.reading.resolved.terms).match;
  const closest = await findClosest(db, { viewerId, query, text, cdfPerUsd, choice, exact: shown });
  const read = exact?.reading ?? { ...asked, correctedTo: text === typed ? undefined : text };
  return closest && pageOf(search, read, exact?.stages ?? [], closest);
}

export interface Results {
  body: Body;
  /** The filters, and the words if they found enough as typed. Otherwise any word may change how the query is read. */
  dependencies: Clause[];
}

export async function searchListings(db: Db, viewerId: string | null, sent: SearchQuery, rateNow?: number): Promise<Results> {
  const { q = '' } = sent;
  const filters = selectedBy(sent, []).match;
  const search = searchOf(db, viewerId, sent, rateNow);
  const referenced = !search.from && (await cardByReference(db, viewerId, q));
  if (referenced) return { body: { items: [referenced], nextCursor: null, byReference: true }, dependencies: [] };

  const exact = await exactMatches(search);
  const isLoosened = !!sent.loose && (await isTooFew(search, exact));
  const body = (isLoosened ? await withClosest(search, exact) : undefined) ?? exact?.body;
  const asTyped = exact?.reading.number === 0 ? selectedBy(exact.reading.query, exact.reading.terms).match : filters;
  return {
    body: body ?? { items: [], nextCursor: null, spelled: withSpelledFilters(sent).spelled },
    // The listing that a reference names may yet appear, whatever its words and the filters.
    dependencies: isLoosened || findReference(q) ? [] : asTyped,
  };
}
