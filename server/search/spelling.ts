import { isVocabulary, queryTerms, satisfies, type Term } from '@marketplace/contract/catalogue/query';
import { isCorrectable } from '@marketplace/contract/catalogue/typos';
import { fold } from '@marketplace/contract/text';
import { inArray } from 'drizzle-orm';
import type { Db } from '../db/database';
import { listings } from '../db/tables/listings';
import { nearWords, resolveTerms, type ResolvedTerms } from './indexing/knownWords';
import { tokensIn, type Clause } from './indexing/tokens';
import { scanCards } from './planner/scan';

const SUSPECTS_MAX = 6;
const KNOWN_SUSPECT_MIN_LETTERS = 5;
const SAMPLE = 10;

export async function newestMatches(
  db: Db,
  viewerId: string | null,
  { terms, unknown, rare }: ResolvedTerms,
  take: number,
  match: Clause[] = terms
) {
  return unknown.length > 0 ? [] : scanCards(db, { viewerId, selection: { match, rare }, sorting: { by: 'newest' }, take });
}

const isSuspect = (word: string): boolean => isCorrectable(word) && !isVocabulary(word);

/** The words that may be slips: those no listing ever held; failing that, long ones, which a seller may once have mistyped too. */
async function suspectsAmong(db: Db, viewerId: string | null, terms: Term[]): Promise<string[]> {
  const words = terms.map(term => term.typed).filter(isSuspect);
  if (words.length === 0) return [];
  const resolved = await resolveTerms(db, terms);
  if (resolved.unknown.length > 0) return resolved.unknown.filter(isSuspect);
  // If the words do find something, it is the filters that left nothing.
  const isFound = (await newestMatches(db, viewerId, resolved, 1)).length > 0;
  return isFound ? [] : words.filter(word => word.length >= KNOWN_SUSPECT_MIN_LETTERS);
}

export function commonestFirst(texts: string[]): string[] {
  const counts = new Map<string, number>();
  for (const text of texts) counts.set(text, (counts.get(text) ?? 0) + 1);
  return [...counts].sort(([, a], [, b]) => b - a).map(([text]) => text);
}

/**
 * The query with its slips mended, if that finds something. Every near word is searched at once and the listings found choose among
 * them, so the rest of the query counts, and no word of a hidden listing is ever offered.
 */
export async function correctedQuery(db: Db, viewerId: string | null, q: string): Promise<string | undefined> {
  const terms = queryTerms(q);
  const candidates = new Map<string, Term[]>();
  for (const typed of (await suspectsAmong(db, viewerId, terms)).slice(0, SUSPECTS_MAX)) {
    const near = (await nearWords(db, typed, isVocabulary)).flatMap(word => queryTerms(word));
    if (near.length > 0)
      candidates.set(
        typed,
        near.map(({ prefix: _prefix, ...whole }) => whole)
      );
  }
  if (candidates.size === 0) return undefined;

  const loosened = terms.map(term => ({ ...term, anyOf: [term, ...(candidates.get(term.typed) ?? [])].flatMap(one => one.anyOf) }));
  const ids = (await newestMatches(db, viewerId, await resolveTerms(db, loosened), SAMPLE)).map(row => row.id);
  if (ids.length === 0) return undefined;
  const found = await db.select({ tokens: listings.tokens }).from(listings).where(inArray(listings.id, ids)).orderBy(listings.id);
  const readings = found.map(({ tokens }) => {
    const words = new Set(tokensIn(tokens));
    const typos = terms.filter(term => !satisfies(words, term));
    const mended = new Map(typos.map(({ typed }) => [typed, candidates.get(typed)?.find(near => satisfies(words, near))?.typed]));
    return fold(q).replace(/\p{L}+/gu, word => mended.get(word) ?? word);
  });
  return commonestFirst(readings)[0];
}
