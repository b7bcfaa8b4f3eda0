import { sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { narrowed, tagOf, type Clause } from '../indexing/tokens';

/** What PostgreSQL's last ANALYZE saw. It chooses how a list is read, and never what the list holds. */
export interface Statistics {
  listings: number;
  /** The share of listings that hold each of the commonest tokens. */
  shares: Map<string, number>;
  /** The same entries, by their first two characters. */
  byStart: Map<string, [token: string, share: number][]>;
  /** The share supposed for any other token. */
  otherShare: number;
  /** Times of publication that part the listings into equal lots, oldest first. */
  times: number[];
}

const RENEW_MS = 60_000;
// Before any ANALYZE, everything is taken for common: that way of reading is never very slow.
const UNKNOWN: Statistics = { listings: Infinity, shares: new Map(), byStart: new Map(), otherShare: 1, times: [] };

async function readStatistics(db: Db): Promise<Statistics> {
  const ofColumn = (column: string) => sql`
    from pg_stats where schemaname = current_schema() and tablename = 'listings' and attname = ${column}`;
  const { rows } = await db.execute<{ listings: number; tokens: string[] | null; shares: number[]; times: string[] | null }>(sql`
    select (select reltuples from pg_class where oid = 'listings'::regclass) as listings,
      (select to_json(histogram_bounds) ${ofColumn('published_at')}) as times,
      to_json(most_common_elems) as tokens, to_json(most_common_elem_freqs) as shares ${ofColumn('tokens')}`);
  const [row] = rows;
  if (!row?.tokens) return UNKNOWN;
  const shares = new Map(row.tokens.map((token, i) => [token, row.shares[i] ?? 0]));
  const byStart: Statistics['byStart'] = new Map(row.tokens.map(token => [token.slice(0, 2), []]));
  for (const entry of shares) byStart.get(entry[0].slice(0, 2))?.push(entry);
  return {
    listings: row.listings,
    shares,
    byStart,
    otherShare: Math.min(...row.shares) / 4,
    times: (row.times ?? []).map(time => Date.parse(time)),
  };
}

const latest = new WeakMap<Db, { takenAt: number; statistics: Promise<Statistics> }>();

export function statisticsOf(db: Db): Promise<Statistics> {
  const cached = latest.get(db);
  if (cached && Date.now() < cached.takenAt + RENEW_MS) return cached.statistics;
  const statistics = readStatistics(db);
  latest.set(db, { takenAt: Date.now(), statistics });
  statistics.catch(() => latest.delete(db));
  return statistics;
}

/** Words and filter values go together, so each further one is taken to narrow less than it would alone. */
const together = (shares: number[]): number => shares.sort((a, b) => a - b).reduce((all, share, i) => all * share ** (0.5 ** i), 1);

// Synonyms are often in the same listings.
const BEYOND_THE_COMMONEST = 0.25;

export function shareOfOne(statistics: Statistics, { anyOf, prefix }: Clause): number {
  const shares = anyOf.map(tokens => together(tokens.map(token => statistics.shares.get(token) ?? 0)));
  if (prefix)
    for (const [token, share] of prefix.length < 2 ? statistics.shares : (statistics.byStart.get(prefix.slice(0, 2)) ?? []))
      if (token.startsWith(prefix)) shares.push(share);
  const [commonest, sum] = [Math.max(0, ...shares), shares.reduce((all, share) => all + share, 0)];
  return Math.min(1, commonest + (sum - commonest) * BEYOND_THE_COMMONEST || statistics.otherShare);
}

const NEUTRAL_TAGS = [tagOf('city', ''), tagOf('colour', '')];
/** A city or a colour says next to nothing about a listing's words, kind or price. */
const isNeutral = ({ anyOf }: Clause): boolean => NEUTRAL_TAGS.some(start => anyOf[0]?.[0]?.startsWith(start));

/** The share of listings likely to meet every clause. */
export function shareOf(statistics: Statistics, clauses: Clause[]): number {
  const related: number[] = [];
  let [neutral, ceiling] = [1, 1];
  for (const clause of clauses) {
    const share = shareOfOne(statistics, clause);
    if (clause.isImplied) ceiling = Math.min(ceiling, share);
    else if (isNeutral(clause)) neutral *= share;
    else related.push(share);
  }
  return Math.min(ceiling, together(related)) * neutral;
}

/** The same, less those that meet all the clauses of any one of `excluded`. */
export function shareSelected(statistics: Statistics, match: Clause[], excluded: Clause[][]): number {
  const share = shareOf(statistics, match);
  const shown = excluded.map(clauses => shareOf(statistics, narrowed(match, clauses)));
  return Math.max(share - Math.max(0, ...shown), share / 10);
}

/** The statistics know each token, but not how often two meet: "robe samsung" has no match. */
export const isGuess = (clauses: Clause[]): boolean => clauses.filter(clause => !isNeutral(clause)).length > 1;

/** How far back from `until` one must go to pass this share of the listings. There is no such time if too few are older. */
export function timeBack({ times }: Statistics, until: number, share: number): number | undefined {
  const lot = times.findLastIndex(time => time <= until);
  const [start = NaN, end = Infinity] = times.slice(lot, lot + 2);
  const place = lot + (until - start) / (end - start) - share * (times.length - 1);
  if (!(place >= 0)) return undefined;
  const [from = 0, to = from] = times.slice(Math.floor(place));
  return from + (to - from) * (place % 1);
}
