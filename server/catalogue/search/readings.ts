import { queryTerms, type Term } from '@marketplace/contract/catalogue/query';
import type { Db } from '../../db/database';
import { correctedQuery } from './spelling';

export interface Reading {
  terms: Term[];
  correctedTo?: string;
}

type Reader = (db: Db, viewerId: string | null, q: string) => Reading | undefined | Promise<Reading | undefined>;

/** The ways to read a query, each tried only when those before it found nothing. */
export const READERS: Reader[] = [
  function asTyped(_db, _viewerId, q) {
    const terms = queryTerms(q);
    // An emoji alone finds nothing, not everything.
    return q && terms.length === 0 ? undefined : { terms };
  },
  function asUnfinished(_db, _viewerId, q) {
    const terms = queryTerms(q, { unfinished: true });
    return terms.at(-1)?.prefix !== queryTerms(q).at(-1)?.prefix ? { terms } : undefined;
  },
  async function withSlipsMended(db, viewerId, q) {
    const correctedTo = q && (await correctedQuery(db, viewerId, q));
    return correctedTo ? { terms: queryTerms(correctedTo), correctedTo } : undefined;
  },
];
