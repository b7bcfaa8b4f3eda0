import type { Searchable } from '@marketplace/contract/catalogue/listingWords';
import { isCorrectable, oneSlipFrom } from '@marketplace/contract/catalogue/slips';
import { piecesOf, stem } from '@marketplace/contract/catalogue/words';
import { sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { preparedByShape, unseen } from '../../db/prepared';
import { knownWords } from '../../db/tables/listings';

export async function rememberWords(db: Db, published: Pick<Searchable, 'title' | 'brand' | 'description'>[]): Promise<void> {
  const words = published.flatMap(({ title, brand, description }) => piecesOf(`${title} ${brand ?? ''} ${description}`));
  const spellings = [...new Set(words.map(piece => piece.text))].filter(isCorrectable);
  // In order, so that two approvals at once cannot deadlock.
  await db.execute(sql`
    insert into ${knownWords} (stem, spelling)
    select * from unnest(${sql.param(spellings.map(stem))}::text[], ${sql.param(spellings)}::text[]) order by 1, 2
    on conflict do nothing`);
}

const withStems = preparedByShape(db =>
  db
    .select()
    .from(knownWords)
    .where(sql`${knownWords.stem} = any(${unseen('stems', 'text[]')}::text[])`)
);

/** The known spelling of each of these words that has one, by stem. */
export async function knownAmong(db: Db, words: string[]): Promise<Map<string, string>> {
  const rows = await withStems(db, null, { stems: words.map(stem) });
  return new Map(rows.map(row => [row.stem, row.spelling]));
}

const ALIKE_MIN_LETTERS = 6;
const ALIKE_MIN_SIMILARITY = 0.45;

/** For a long word with more than one slip in it. */
async function alikeWords(db: Db, word: string): Promise<string[]> {
  if (word.length < ALIKE_MIN_LETTERS) return [];
  const similarity = sql`similarity(${knownWords.stem}, ${word})`;
  const rows = await db
    .select()
    .from(knownWords)
    .where(
      sql`${knownWords.stem} % ${word} and ${similarity} >= ${ALIKE_MIN_SIMILARITY} and abs(length(${knownWords.stem}) - ${word.length}) <= 2`
    )
    .orderBy(sql`${similarity} desc`, knownWords.stem)
    .limit(3);
  return rows.map(row => row.spelling);
}

/** The words that `typed` may be a slip for. Trigrams alone would miss two swapped letters in a short word. */
export async function nearWords(db: Db, typed: string, isAlsoKnown: (word: string) => boolean): Promise<string[]> {
  const slips = oneSlipFrom(typed).filter(word => stem(word) !== stem(typed));
  const known = await knownAmong(db, slips);
  const near = new Map([...slips.filter(isAlsoKnown).map(word => [stem(word), stem(word)] as const), ...known]);
  return near.size > 0 ? [...near.values()].sort() : alikeWords(db, typed);
}
