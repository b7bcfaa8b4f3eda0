import { isSmallWord, queryTerms, type Term } from '@marketplace/contract/catalogue/query';
import { piecesOf, stem } from '@marketplace/contract/catalogue/words';
import { fold, nameKey } from '@marketplace/contract/text';
import type { Db } from '../db/database';
import { resolveTerms } from './indexing/knownWords';
import { inTitle } from './indexing/tokens';
import { commonestFirst, newestMatches } from './spelling';

const TITLES_READ = 40;
const SHOWN_MAX = 8;

const wordsOf = (text: string): string[] =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .match(/[\p{L}\p{N}]+(?:['’&-][\p{L}\p{N}]+)*/gu) ?? [];

/** The word of the title that finishes `start` ("ray-ban" for "ban" too), alone and with the word that follows it. */
function continuations(title: string, start: string): string[] {
  const words = wordsOf(title);
  const at = words.findIndex(word => [nameKey(word), ...piecesOf(word).map(piece => piece.text)].some(part => part.startsWith(start)));
  if (at < 0) return [];
  const next = words.findIndex((word, i) => i > at && !isSmallWord(fold(word)));
  return [at, ...(next < 0 ? [] : [next])].map(end => words.slice(at, end + 1).join(' '));
}

/** Read from the titles that this person's search would find, so each completion has results and none betrays a hidden listing. */
export async function completeQuery(db: Db, viewerId: string | null, q: string): Promise<string[]> {
  const typed = wordsOf(q);
  const start = nameKey(typed.pop() ?? '');
  const terms = queryTerms(q, { unfinished: true });
  if (!start || terms.length === 0) return [];

  async function titled(some: Term[], take: number) {
    const resolved = await resolveTerms(db, some);
    return newestMatches(db, viewerId, resolved, take, inTitle(resolved.terms));
  }
  // A title that says "noir" matches "black", but cannot finish it.
  const rows = await titled(
    terms.map(term => (term.prefix ? { ...term, anyOf: [[stem(term.prefix)]] } : term)),
    TITLES_READ
  );
  const spellings = new Map<string, string>();
  for (const ending of commonestFirst(rows.flatMap(row => continuations(row.title ?? '', start)))) {
    const completion = [...typed.filter(word => !ending.split(' ').includes(word)), ending].join(' ');
    if (!spellings.has(nameKey(completion))) spellings.set(nameKey(completion), completion);
  }
  if (spellings.size === 0 && terms.at(-1)?.prefix && (await titled(terms, 1)).length > 0) return [wordsOf(q).join(' ')];
  return [...spellings.values()].slice(0, SHOWN_MAX);
}
