import { isSameSearch, paramsOf, savedQueryOf } from '@marketplace/contract/alerts/savedQuery';
import type { SavedSearch } from '@marketplace/contract/api/alerts';
import type { Page, PageQuery } from '@marketplace/contract/api/fields';
import { CHANGES } from '@marketplace/contract/changes';
import { LIMITS } from '@marketplace/contract/limits';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { Backfill } from '../core/backfills';
import { announce } from '../core/changes';
import type { Context } from '../core/context';
import { found, refuseProblems, RequestError } from '../core/errors';
import { pageByTime } from '../core/paging';
import { theRow } from '../db/database';
import { savedSearches } from '../db/tables/alerts';
import { SEARCH_INDEX_VERSION } from '../search/indexing/searchIndex';
import { keysOfSearch, readSearch, readStoredSearch } from './matching';

type Row = typeof savedSearches.$inferSelect;

const present = ({ id, query, createdAt }: Row): SavedSearch => ({ id, query, createdAt: createdAt.toISOString() });

export async function saveSearch(ctx: Context, userId: string, typed: string): Promise<SavedSearch> {
  const query = savedQueryOf(paramsOf(typed));
  // Escaping can make it twelve times longer, and it must fit in a notice's signal.
  if (query.length > LIMITS.savedSearchMax) refuseProblems({ query: 'too_long' });
  const keys = keysOfSearch(readSearch(query));
  // Two devices saving at once would otherwise both find the search missing.
  await ctx.db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${`saved searches ${userId}`}, 0))`);
  const saved = await ctx.db.select().from(savedSearches).where(eq(savedSearches.userId, userId));
  const same = saved.find(row => isSameSearch(row.query, query));
  if (same) return present(same);
  if (saved.length >= LIMITS.savedSearches) throw new RequestError('searches_full');
  const row = theRow(await ctx.db.insert(savedSearches).values({ userId, query, keys }).returning());
  await announce(ctx, CHANGES.savedSearch({ userId }));
  return present(row);
}

export async function searchesOf({ db }: Context, userId: string, query: PageQuery): Promise<Page<SavedSearch>> {
  const pager = pageByTime('newest', savedSearches.createdAt, savedSearches.id, query);
  const rows = await db
    .select()
    .from(savedSearches)
    .where(and(eq(savedSearches.userId, userId), pager.after))
    .orderBy(...pager.order)
    .limit(pager.take);
  return pager.page(rows, row => [row.createdAt, row.id], present);
}

export async function removeSearch(ctx: Context, userId: string, id: string): Promise<void> {
  const [removed] = await ctx.db
    .delete(savedSearches)
    .where(and(eq(savedSearches.id, id), eq(savedSearches.userId, userId)))
    .returning();
  found(removed);
  await announce(ctx, CHANGES.savedSearch({ userId }));
}

/** Keys are tokens, so they are derived again whenever the listings' tokens are. */
export const searchKeysRebuild: Backfill<Row> = {
  name: 'keys of saved searches',
  version: SEARCH_INDEX_VERSION,
  count: ({ db }) => db.$count(savedSearches),
  read: ({ db }, afterId) => db.select().from(savedSearches).where(gt(savedSearches.id, afterId)).orderBy(savedSearches.id).limit(200),
  async write({ db }, rows) {
    for (const row of rows) {
      const selection = readStoredSearch(row.query);
      const keys = selection ? keysOfSearch(selection) : [];
      if (JSON.stringify(keys) !== JSON.stringify(row.keys))
        await db.update(savedSearches).set({ keys }).where(eq(savedSearches.id, row.id));
    }
  },
};
