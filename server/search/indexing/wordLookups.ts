import { sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { Context } from '../../core/context';
import type { Db } from '../../db/database';
import { opaqueParam, preparedByShape } from '../../db/prepared';
import { knownWords } from '../../db/tables/listings';

export const COMPLETIONS_MAX = 32;

const lookUp = preparedByShape(db => {
  const { stem, spelling, uses } = knownWords;
  const prefix = opaqueParam('prefix', 'text');
  const words = () => db.select({ stem, spelling, uses }).from(knownWords);
  const starting = words()
    .where(sql`${stem} ~>=~ ${prefix} and ${stem} ~<~ (${prefix} || chr(1114111))`)
    .limit(sql.placeholder('most'));
  return words()
    .where(sql`${stem} = any(${opaqueParam('stems', 'text[]')}::text[])`)
    .unionAll(starting);
});

/** The known words among these, and those that start with the prefix, up to one more than `COMPLETIONS_MAX`. */
export async function knownAmong(db: Db, stems: string[], prefix?: string) {
  const rows = await lookUp(db, null, { stems, prefix: prefix ?? null, most: COMPLETIONS_MAX + 1 });
  return new Map(rows.map(row => [row.stem, row]));
}

type Uses = [word: string, uses: number];

interface Memory {
  /** By word, or by prefix and star. */
  found: LRUCache<string, Uses[]>;
  /** What was being read when this last rose may lack a new word, and is not kept. */
  changes: number;
}

// New words drop their entries at once. This only bounds how old a count of uses may be.
const TTL_MS = 300_000;
const WORDS_KEPT = 40_000;

const memories = new WeakMap<Db, Memory>();

/** From now on, this process remembers what `usesAmong` finds, so that most searches take one statement less. */
export function keepWordLookups({ db, signals }: Context): void {
  const found = new LRUCache<string, Uses[]>({ maxSize: WORDS_KEPT, sizeCalculation: words => words.length + 1, ttl: TTL_MS });
  const memory = { found, changes: 0 };
  function forget(words: string[] | null) {
    memory.changes++;
    if (!words) found.clear();
    for (const word of words ?? []) {
      found.delete(word);
      for (let end = 1; end <= word.length; end++) found.delete(`${word.slice(0, end)}*`);
    }
  }
  signals.on('newWords', forget);
  signals.on('gap', forget);
  memories.set(db, memory);
}

/** How many listings hold each of the words that `knownAmong` gives. */
export async function usesAmong(db: Db, stems: string[], prefix?: string): Promise<Map<string, number>> {
  const memory = memories.get(db);
  const uses: Uses[] = [];
  function isRecalled(key: string): boolean {
    const kept = memory?.found.get(key);
    uses.push(...(kept ?? []));
    return !!kept;
  }
  const otherStems = stems.filter(stem => !isRecalled(stem));
  const otherPrefix = prefix && !isRecalled(`${prefix}*`) ? prefix : undefined;
  if (otherStems.length === 0 && !otherPrefix) return new Map(uses);

  const changesBefore = memory?.changes;
  const read = [...(await knownAmong(db, otherStems, otherPrefix)).values()].map((row): Uses => [row.stem, row.uses]);
  if (memory && memory.changes === changesBefore) {
    const keep = (key: string, isFound: (word: string) => boolean) =>
      memory.found.set(
        key,
        read.filter(([word]) => isFound(word))
      );
    for (const stem of otherStems) keep(stem, word => word === stem);
    if (otherPrefix) keep(`${otherPrefix}*`, word => word.startsWith(otherPrefix));
  }
  return new Map([...uses, ...read]);
}
