import { CHANGES } from '@marketplace/contract/changes';
import { and, eq, gt, inArray, isNotNull, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { Backfill } from '../core/backfills';
import { announce } from '../core/changes';
import type { Db } from '../db/database';
import { listings, revisions } from '../db/tables/listings';
import { searchColumnsInStock } from '../listings/searchedSizes';
import { forgetOutdatedWords, learnWords } from './indexing/knownWords';
import { SEARCH_INDEX_VERSION } from './indexing/searchIndex';

const BATCH = 100;

/** Whatever its state: a sold or hidden listing can come back without another approval. */
const wasPublished = isNotNull(listings.publishedVersion);

/** Writes only the rows that differ, since a write costs an entry in every index of the table. */
async function updateListings(db: Db, rows: { id: string }[]): Promise<void> {
  const names = Object.keys(rows[0] ?? {}).flatMap(name => (name === 'id' ? [] : sql.identifier(toSnakeCase(name))));
  const columnsOf = (table: string) => names.map(name => sql`${sql.identifier(table)}.${name}`);
  const json = JSON.stringify(rows.map(row => Object.fromEntries(Object.entries(row).map(([name, value]) => [toSnakeCase(name), value]))));
  await db.execute(sql`
    update ${listings} set ${names} = row${columnsOf('derived')}
    from json_populate_recordset(null::${listings}, ${json}::text::json) as derived
    where ${listings.id} = derived.id and ${columnsOf('listings')} is distinct from ${columnsOf('derived')}`);
}

/** Derives every listing's search columns, and the known words, again. Until its turn, a listing is found under its old words. */
export const searchIndexRebuild: Backfill = {
  name: 'search index',
  version: SEARCH_INDEX_VERSION,
  count: ({ db }) => db.$count(listings, wasPublished),
  read: ({ db }, afterId) =>
    db
      .select({ id: listings.id })
      .from(listings)
      .where(and(gt(listings.id, afterId), wasPublished))
      .orderBy(listings.id)
      .limit(BATCH),

  async write(ctx, rows) {
    const { db } = ctx;
    const isInBatch = inArray(
      listings.id,
      rows.map(row => row.id)
    );
    // Locked first and read second, so that an edit approved meanwhile is never overwritten with the revision before it.
    await db.select({ id: listings.id }).from(listings).where(isInBatch).orderBy(listings.id).for('no key update');
    const published = await db
      .select({ id: listings.id, content: revisions.content, sizeStock: listings.sizeStock })
      .from(listings)
      .innerJoin(revisions, and(eq(revisions.listingId, listings.id), eq(revisions.version, listings.publishedVersion)))
      .where(isInBatch);
    if (published.length === 0) return;
    const derived = published.map(({ id, content, sizeStock }) => ({ id, ...searchColumnsInStock(content, sizeStock) }));
    await updateListings(db, derived);
    // A size that has run out is not among the tokens, and must be known when it comes back.
    const worded = published.map(({ content, sizeStock }, i) => ({ ...content, tokens: sizeStock ? undefined : derived[i]?.tokens }));
    // Last, because approvals wait for the words that this locks.
    await learnWords(ctx, worded);
  },

  async finish(ctx) {
    await forgetOutdatedWords(ctx.db);
    await announce(ctx, CHANGES.searchIndex());
  },
};
