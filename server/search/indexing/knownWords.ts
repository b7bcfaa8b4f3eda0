import { listingWords, type Searchable } from '@marketplace/contract/catalogue/listingWords';
import { isMarked } from '@marketplace/contract/catalogue/marks';
import type { Term } from '@marketplace/contract/catalogue/query';
import { soundOf } from '@marketplace/contract/catalogue/sounds';
import { isCorrectable, oneTypoFrom } from '@marketplace/contract/catalogue/typos';
import { piecesOf, stem } from '@marketplace/contract/catalogue/words';
import { eq, inArray, ne, sql } from 'drizzle-orm';
import { signal, type Context } from '../../core/context';
import type { Db } from '../../db/database';
import { knownWords } from '../../db/tables/listings';
import { SEARCH_INDEX_VERSION } from './searchIndex';
import { fitsInSignal, wordsIn } from './tokens';
import { COMPLETIONS_MAX, knownAmong, usesAmong } from './wordLookups';

/** Uses are counted no further: all that matters is whether every match can be fetched cheaply. */
const RARE_BELOW = 500;

/** With its `tokens` if they are at hand, since reading a listing is most of the work. */
type Published = Searchable & { tokens?: string };

/** Gives the words that are new. While a server runs, use `learnWords`. */
export async function rememberWords(db: Db, published: Published[]): Promise<string[]> {
  const words = new Map<string, { spelling: string; uses: number }>();
  for (const listing of published) {
    const spellings = new Map(piecesOf(`${listing.description} ${listing.brand} ${listing.title}`).map(({ text }) => [stem(text), text]));
    for (const word of listing.tokens ? wordsIn(listing.tokens) : listingWords(listing).all)
      words.set(word, { spelling: spellings.get(word) ?? word, uses: (words.get(word)?.uses ?? 0) + 1 });
  }
  const rows = JSON.stringify([...words].map(([word, row]) => ({ stem: word, sound: isCorrectable(word) ? soundOf(word) : null, ...row })));
  // A word last counted under another version of the index starts afresh.
  const isOutdated = sql`${knownWords.indexVersion} <> excluded.index_version`;
  // In order, so that two approvals at once cannot deadlock.
  const written = await db.execute<{ stem: string; inserted: boolean }>(sql`
    insert into ${knownWords} (stem, spelling, sound, uses, index_version)
    select stem, spelling, sound, uses, ${SEARCH_INDEX_VERSION} from json_populate_recordset(null::${knownWords}, ${rows}::text::json) order by stem
    on conflict (stem) do update set
      spelling = case when ${isOutdated} then excluded.spelling else ${knownWords.spelling} end,
      sound = excluded.sound,
      uses = case when ${isOutdated} then 0 else ${knownWords.uses} end + excluded.uses,
      index_version = excluded.index_version
    where ${isOutdated} or ${knownWords.uses} < ${RARE_BELOW}
    returning stem, xmax = 0 as inserted`);
  return written.rows.flatMap(row => (row.inserted ? row.stem : []));
}

/** Remembers these listings' words, and tells every process of the new ones. */
export async function learnWords(ctx: Context, published: Published[]): Promise<void> {
  const added = await rememberWords(ctx.db, published);
  if (added.length > 0) await signal(ctx, 'newWords', fitsInSignal(added) ? added : null);
}

/** Ends a rebuild by dropping the words that no listing gave again. A locked word is one that an approval is giving now. */
export async function forgetOutdatedWords(db: Db): Promise<void> {
  const outdated = db
    .select({ stem: knownWords.stem })
    .from(knownWords)
    .where(ne(knownWords.indexVersion, SEARCH_INDEX_VERSION))
    .for('update', { skipLocked: true });
  await db.delete(knownWords).where(inArray(knownWords.stem, outdated));
}

export interface ResolvedTerms {
  /** The same terms in words that listings hold. The index can skip through a word's entries, but must read all of a prefix's. */
  terms: Term[];
  /** The typed words that no listing has ever held. If there is one, nothing matches. */
  unknown: string[];
  /** Few listings can match. */
  rare: boolean;
}

export async function resolveTerms(db: Db, typed: Term[]): Promise<ResolvedTerms> {
  if (typed.length === 0) return { terms: [], unknown: [], rare: false };
  const known = await usesAmong(
    db,
    typed.flatMap(term => term.anyOf.flat()),
    typed.find(term => term.prefix)?.prefix
  );
  const terms = typed.map(({ prefix, ...term }): Term => {
    const anyOf = term.anyOf.filter(words => words.every(word => known.has(word)));
    if (!prefix) return { ...term, anyOf };
    const whole = [...known.keys()].filter(word => word.startsWith(prefix));
    const others = anyOf.filter(([word = '', ...more]) => more.length > 0 || !word.startsWith(prefix));
    return whole.length > COMPLETIONS_MAX
      ? { ...term, anyOf: others, prefix }
      : { ...term, anyOf: [...others, ...whole.map(word => [word])] };
  });
  const usesOf = ({ anyOf, prefix }: Term) =>
    prefix ? Infinity : anyOf.reduce((sum, words) => sum + Math.min(...words.map(word => known.get(word) ?? 0)), 0);
  return {
    terms,
    unknown: terms.filter(term => usesOf(term) === 0).map(term => term.typed),
    rare: terms.some(term => usesOf(term) < RARE_BELOW),
  };
}

const ALIKE_MIN_LETTERS = 6;
const ALIKE_MIN_SIMILARITY = 0.45;

/** For a long word with more than one slip in it. */
async function alikeWords(db: Db, word: string): Promise<string[]> {
  if (word.length < ALIKE_MIN_LETTERS) return [];
  const similarity = sql`similarity(${knownWords.stem}, ${word})`;
  const isAlike = sql`${knownWords.stem} % ${word} and ${similarity} >= ${ALIKE_MIN_SIMILARITY}`;
  const rows = await db
    .select()
    .from(knownWords)
    .where(sql`${isAlike} and abs(length(${knownWords.stem}) - ${word.length}) <= 2`)
    .orderBy(sql`${similarity} desc`, knownWords.stem)
    .limit(6);
  return rows.map(row => row.spelling).filter(spelling => !isMarked(spelling));
}

/** "Bluetoothcasque" may be two words. */
const halvesOf = (word: string): string[][] =>
  [...word].flatMap((_, cut) => (cut >= 3 && word.length - cut >= 2 ? [[word.slice(0, cut), word.slice(cut)]] : []));

/** What listings hold that `typed` may be a slip for, commonest first. Trigrams alone would miss two swapped letters in a short word. */
export async function nearWords(db: Db, typed: string): Promise<string[]> {
  const typos = [...new Set(oneTypoFrom(typed).map(stem))];
  const known = await knownAmong(db, [...typos, ...halvesOf(typed).flat().map(stem)]);
  const alike = await db
    .select()
    .from(knownWords)
    .where(eq(knownWords.sound, soundOf(typed)))
    .orderBy(knownWords.stem)
    .limit(COMPLETIONS_MAX);
  const words = [...alike, ...typos.flatMap(word => known.get(word) ?? [])]
    .filter(row => row.stem !== stem(typed))
    .sort((a, b) => b.uses - a.uses)
    .map(row => row.spelling);
  const pairs = halvesOf(typed).flatMap(halves => (halves.every(half => known.has(stem(half))) ? halves.join(' ') : []));
  return [...new Set(words.length > 0 ? words : await alikeWords(db, typed)), ...pairs];
}
