import type { SpelledFilters } from '@marketplace/contract/api/search';
import { queryTerms, type Term } from '@marketplace/contract/catalogue/query';
import { spelledFilters } from '@marketplace/contract/search/spelledFilters';
import type { Db } from '../db/database';
import { selectedBy, type FilterQuery } from './filters';
import { resolveTerms, type ResolvedTerms } from './indexing/knownWords';
import { tsqueryOf } from './indexing/tokens';
import type { Selection } from './planner/selection';
import { correctedQuery } from './spelling';

interface Words {
  text: string;
  terms: Term[];
  correctedTo?: string;
}

/** The ways to read a query's words, each tried only when those before it found nothing. */
const READERS: ((q: string, db: Db, viewerId: string | null) => Promise<Words | undefined>)[] = [
  async function asTyped(text) {
    const terms = queryTerms(text);
    // An emoji alone finds nothing, not everything.
    return text && terms.length === 0 ? undefined : { text, terms };
  },
  async function asUnfinished(text) {
    const terms = queryTerms(text, { unfinished: true });
    return tsqueryOf(terms) === tsqueryOf(queryTerms(text)) ? undefined : { text, terms };
  },
  async function withTyposCorrected(q, db, viewerId) {
    const corrected = await correctedQuery(db, viewerId, q);
    return (
      corrected && {
        text: corrected.text,
        terms: queryTerms(corrected.text),
        correctedTo: corrected.isSpeltRight ? corrected.text : undefined,
      }
    );
  },
];

export interface Asked {
  query: FilterQuery;
  /** The place and prices that were taken out of the words and put among the filters of `query`. */
  spelled?: SpelledFilters;
}

export function withSpelledFilters(query: FilterQuery): Asked {
  const spelled = spelledFilters(query.q, query);
  return { query: { ...query, ...spelled }, spelled };
}

/** What a search finds when its words are read as typed. It needs no database, so one listing can be tested against it. */
export function selectionOf(sent: FilterQuery, cdfPerUsd?: number): Selection {
  const { query } = withSpelledFilters(sent);
  return selectedBy(query, queryTerms(query.q ?? ''), cdfPerUsd);
}

export interface Reading extends Asked, Words {
  /** Its place among the readings, by which a later page asks for the same one. */
  number: number;
  resolved: ResolvedTerms;
}

/** Each reading that could find something, likeliest first. A place may be just a word, as in "réchaud makala", so that is tried last. */
export async function* readingsOf(db: Db, viewerId: string | null, sent: FilterQuery, only?: number): AsyncGenerator<Reading> {
  const first = withSpelledFilters(sent);
  const ways = (first.spelled ? [first, { query: sent }] : [first]).flatMap(asked => READERS.map(read => ({ asked, read })));
  for (const [number, { asked, read }] of ways.entries()) {
    const words = only === undefined || only === number ? await read(asked.query.q ?? '', db, viewerId) : undefined;
    const resolved = words && (await resolveTerms(db, words.terms));
    if (words && resolved?.unknown.length === 0) yield { ...asked, ...words, number, resolved };
  }
}
