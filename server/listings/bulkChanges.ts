import type { BulkOutcome } from '@marketplace/contract/api/upkeep';
import { and, inArray, sql, type SQL } from 'drizzle-orm';
import { onceCommitted, transaction, type Context } from '../core/context';
import { RequestError } from '../core/errors';
import { listings } from '../db/tables/listings';
import { shops } from '../db/tables/shops';
import { isListingShop } from './cards';

/** Changes several listings in one transaction. One that the rules refuse is rolled back alone. `reach` bounds what the caller may lock. */
export const changeEach = (
  ctx: Context,
  ids: string[],
  reach: SQL | undefined,
  change: (ctx: Context, id: string) => Promise<unknown>
): Promise<BulkOutcome> =>
  transaction(ctx, async tx => {
    // All at the start and in checkout's order, so as to deadlock with neither a buyer nor the shop's other submissions.
    await tx.db
      .select({ id: listings.id })
      .from(listings)
      .innerJoin(shops, isListingShop)
      .where(and(inArray(listings.id, ids), reach))
      .orderBy(sql`${listings.id} collate "C"`)
      .for('no key update', { of: listings });

    const changed: string[] = [];
    const skipped: BulkOutcome['skipped'] = [];
    for (const id of new Set(ids)) {
      const afterCommit: (() => void)[] = [];
      try {
        await tx.db.transaction(savepoint => change({ ...tx, db: savepoint, afterCommit }, id));
        for (const step of afterCommit) onceCommitted(tx, step);
        changed.push(id);
      } catch (error) {
        if (!(error instanceof RequestError)) throw error;
        skipped.push({ id, code: error.reply.code });
      }
    }
    const done = await tx.db.select({ id: listings.id, state: listings.state }).from(listings).where(inArray(listings.id, changed));
    return { done, skipped };
  });
