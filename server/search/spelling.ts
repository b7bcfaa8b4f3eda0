import { phrasesIn } from '@marketplace/contract/catalogue/lexicon';
import { isVocabulary, queryTerms, satisfies, type Term } from '@marketplace/contract/catalogue/query';
import { rightSpelling, rightSpellingsNear } from '@marketplace/contract/catalogue/rightSpelling';
import { isCorrectable, oneTypoFrom } from '@marketplace/contract/catalogue/typos';
import { stem } from '@marketplace/contract/catalogue/words';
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

const isName = (word: string): boolean => phrasesIn([stem(word)]).some(({ senses }) => senses.some(({ role }) => role !== 'hint'));

const lacksALetter = (word: string): boolean =>
  word.length === KNOWN_SUSPECT_MIN_LETTERS - 1 &&
  isCorrectable(word) &&
  !isName(word) &&
  oneTypoFrom(word).some(near => stem(near).length > word.length && rightSpelling(near));

/**
 * The words that may be slips: those no listing ever held; failing that, long ones, which a seller may once have mistyped too, or which
 * are a letter short of a longer word, as "home" is of "homme".
 */
async function suspectsAmong(db: Db, viewerId: string | null, terms: Term[]): Promise<string[]> {
  const words = terms.map(term => term.typed);
  const doubtful = words.filter(word => (isSuspect(word) && word.length >= KNOWN_SUSPECT_MIN_LETTERS) || lacksALetter(word));
  if (!words.some(isSuspect) && doubtful.length === 0) return [];
  const resolved = await resolveTerms(db, terms);
  if (resolved.unknown.length > 0) return resolved.unknown.filter(word => isSuspect(word) || doubtful.includes(word));
  // If the words do find something, it is the filters that left nothing.
  return (await newestMatches(db, viewerId, resolved, 1)).length > 0 ? [] : doubtful;
}

export function commonestFirst(texts: string[]): string[] {
  const counts = new Map<string, number>();
  for (const text of texts) counts.set(text, (counts.get(text) ?? 0) + 1);
  return [...counts].sort(([, a], [, b]) => b - a).map(([text]) => text);
}

/** One word or two that a typed one may stand for. */
interface Candidate extends Clause {
  spelling: string;
}

function candidateOf(word: string): Candidate {
  const [first, second] = queryTerms(word.replaceAll('-', ''));
  const anyOf = first && second ? [[first, second].map(({ typed }) => stem(typed))] : (first?.anyOf ?? []);
  // Listings' words are stored without their accents.
  const right = rightSpelling(fold(word));
  return { anyOf, spelling: right && fold(right) !== right ? right : word };
}

/** The vocabulary's words come first, since they are surely spelt right. Listings tell whether they are usually plural. */
async function candidatesFor(db: Db, typed: string): Promise<Candidate[]> {
  const held = await nearWords(db, typed);
  const right = rightSpellingsNear(typed, { loosely: held.length === 0 }).map(
    word => held.find(other => stem(other) === stem(word)) ?? word
  );
  return [...new Set([...right, ...held])].map(candidateOf);
}

const isRight = (spelling: string): boolean => !!rightSpelling(fold(spelling).replaceAll('-', ''));

/** A seller's own slip, such as "latutide", can find their listing but is not worth showing. */
const isMisspelt = (spelling: string): boolean =>
  !isRight(spelling) &&
  (isVocabulary(spelling) || (spelling.length > KNOWN_SUSPECT_MIN_LETTERS && rightSpellingsNear(spelling, { loosely: false }).length > 0));

/**
 * The query with its slips mended, if that finds something. Every near word is searched at once and the listings found choose among
 * them, so the rest of the query counts, and no word of a hidden listing is ever offered.
 */
export async function correctedQuery(
  db: Db,
  viewerId: string | null,
  q: string
): Promise<{ text: string; isSpeltRight: boolean } | undefined> {
  const terms = queryTerms(q);
  const candidates = new Map<string, Candidate[]>();
  for (const typed of (await suspectsAmong(db, viewerId, terms)).slice(0, SUSPECTS_MAX)) {
    const near = await candidatesFor(db, typed);
    if (near.length > 0) candidates.set(typed, near);
  }
  if (candidates.size === 0) return undefined;

  const loosened = terms.map(term => ({ ...term, anyOf: [term, ...(candidates.get(term.typed) ?? [])].flatMap(one => one.anyOf) }));
  const ids = (await newestMatches(db, viewerId, await resolveTerms(db, loosened), SAMPLE)).map(row => row.id);
  if (ids.length === 0) return undefined;
  const found = await db.select({ tokens: listings.tokens }).from(listings).where(inArray(listings.id, ids)).orderBy(listings.id);
  const readings = found.map(({ tokens }) => {
    const words = new Set(tokensIn(tokens));
    const typos = terms.filter(term => !satisfies(words, term));
    const mended = new Map(
      typos.map(({ typed }) => [typed, candidates.get(typed)?.find(near => satisfies(words, near))?.spelling ?? typed])
    );
    const text = q.toLowerCase().replace(/[\p{L}\p{M}]+/gu, word => mended.get(fold(word)) ?? word);
    return { text, isSure: [...mended.values()].every(isRight), isSpeltRight: ![...mended.values()].some(isMisspelt) };
  });
  const sure = readings.filter(reading => reading.isSure);
  const [best] = commonestFirst((sure.length > 0 ? sure : readings).map(({ text }) => text));
  return readings.find(({ text }) => text === best);
}
