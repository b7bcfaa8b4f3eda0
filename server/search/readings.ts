import { queryTerms, type Term } from '@marketplace/contract/catalogue/query';
import type { Db } from '../db/database';
import { resolveTerms, type ResolvedTerms } from './indexing/knownWords';
import { isFew } from './planner/scan';
import { statisticsOf } from './planner/statistics';
import { correctedQuery } from './spelling';

export interface Reading {
  terms: Term[];
  resolved: ResolvedTerms;
  correctedTo?: string;
}

async function readingOf(db: Db, terms: Term[], correctedTo?: string): Promise<Reading | undefined> {
  // Where the statistics call a word rare, finding its matches costs no more than asking about it first.
  const statistics = await statisticsOf(db);
  const resolved = terms.some(term => isFew(statistics, { match: [term] }))
    ? { terms, unknown: [], rare: true }
    : await resolveTerms(db, terms);
  return resolved.unknown.length > 0 ? undefined : { terms, resolved, correctedTo };
}

/** The ways to read a query, each tried only when those before it found nothing. One that can find nothing gives no reading. */
export const READERS: ((db: Db, viewerId: string | null, q: string) => Promise<Reading | undefined>)[] = [
  async function asTyped(db, _viewerId, q) {
    const terms = queryTerms(q);
    // An emoji alone finds nothing, not everything.
    return q && terms.length === 0 ? undefined : readingOf(db, terms);
  },
  async function asUnfinished(db, _viewerId, q) {
    const terms = queryTerms(q, { unfinished: true });
    return terms.at(-1)?.prefix === queryTerms(q).at(-1)?.prefix ? undefined : readingOf(db, terms);
  },
  async function withTyposCorrected(db, viewerId, q) {
    const correctedTo = await correctedQuery(db, viewerId, q);
    return correctedTo ? readingOf(db, queryTerms(correctedTo), correctedTo) : undefined;
  },
];
