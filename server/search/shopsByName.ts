import type { Shop } from '@marketplace/contract/api/shops';
import { and, desc, eq, gt, like, or, sql, type SQL } from 'drizzle-orm';
import type { Backfill } from '../core/backfills';
import type { Db } from '../db/database';
import { users } from '../db/tables/accounts';
import { shops, type ShopRow } from '../db/tables/shops';
import { shopOpenTo } from '../listings/visibility';
import { nameWordsOf } from '../shops/nameSearch';
import { isShopOwner, presentShop, shopProfileColumns } from '../shops/queries';
import { SEARCH_INDEX_VERSION } from './indexing/searchIndex';

/** People add these to a shop's name, or leave them out. */
const SHOP_WORDS = new Set('boutique shop store magasin ets etablissement etablissements chez la le les l de du d et the'.split(' '));
const SHORTEST = 2;
const WORDS_MAX = 8;
/** The share of their trigrams that a misspelt name has in common with the right one. */
const ALIKE = 0.45;
const TRIGRAM = 3;
/** Thousands of shops may be called "… Mode", and ranking them all would slow every search. */
const RANKED_MAX = 200;

/** What the index `shops_by_name` holds, so that "KinMode" and "Kin Mode" are one name. */
const joinedName = sql`replace(${shops.nameWords}, ' ', '')`;

/** These letters stand at the start of one of the name's words, and may run on into the next. */
const hasWord = (letters: string) => and(like(joinedName, `%${letters}%`), sql`${shops.nameWords} ~ ${`(^| )${[...letters].join(' ?')}`}`);

/** The index finds fewer letters than a trigram only at an end of the name. */
const hasIndexedWord = (letters: string) =>
  and(hasWord(letters), letters.length < TRIGRAM ? or(like(joinedName, `${letters}%`), like(joinedName, `%${letters}`)) : undefined);

/** Words that are all too short for the index, as in "tv 32", are looked for as one. */
function hasWords(words: string[]): SQL | undefined {
  if (words.some(word => word.length >= TRIGRAM)) return and(...words.map(hasWord));
  const joined = words.join('');
  return joined.length < SHORTEST ? undefined : hasIndexedWord(joined);
}

/** The exact name first, then verified shops, then the closest names. Misspellings are tried only if nothing else is found. */
export async function shopsByName(db: Db, viewerId: string | null, q: string, limit: number): Promise<Shop[]> {
  const words = nameWordsOf(q).split(' ').slice(0, WORDS_MAX);
  const joined = words.join('');
  if (joined.length < SHORTEST) return [];
  const telling = words.filter(word => !SHOP_WORDS.has(word));
  const likeness = sql`similarity(${joinedName}, ${joined})`;
  const asTyped = or(hasIndexedWord(joined), hasWords(telling));
  const misspelt = sql`${joinedName} % ${joined} and ${likeness} >= ${ALIKE}`;

  for (const isNamed of [asTyped, misspelt]) {
    const someIds = (also?: SQL) =>
      sql`array${db
        .select({ id: shops.id })
        .from(shops)
        .where(and(isNamed, also, shopOpenTo(viewerId, shops.id)))
        .limit(RANKED_MAX)}`;
    const rows = await db
      .select(shopProfileColumns)
      .from(shops)
      .innerJoin(users, isShopOwner)
      .where(sql`${shops.id} = any(${someIds(like(joinedName, joined))} || ${someIds(eq(shops.verified, true))} || ${someIds()})`)
      .orderBy(desc(eq(joinedName, joined)), desc(shops.verified), desc(likeness), desc(shops.followerCount), shops.id)
      .limit(limit);
    if (rows.length > 0) return rows.map(presentShop);
  }
  return [];
}

export const shopNamesRebuild: Backfill<ShopRow> = {
  name: 'words of shop names',
  version: SEARCH_INDEX_VERSION,
  count: ({ db }) => db.$count(shops),
  read: ({ db }, afterId) => db.select().from(shops).where(gt(shops.id, afterId)).orderBy(shops.id).limit(100),
  async write({ db }, rows) {
    for (const { id, name, nameWords: stored } of rows) {
      const nameWords = nameWordsOf(name);
      // A shop renamed meanwhile has its words already.
      if (nameWords !== stored)
        await db
          .update(shops)
          .set({ nameWords })
          .where(and(eq(shops.id, id), eq(shops.name, name)));
    }
  },
};
