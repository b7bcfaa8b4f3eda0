import { and, eq, gt, isNotNull } from 'drizzle-orm';
import type { Backfill } from '../core/backfills';
import { cases } from '../db/tables/reports';
import { isOpenReportOf, lockCase, tallyOf } from './caseRows';

const BATCH = 20;

/** Ranks the open cases afresh. Raise its version when ranking.ts changes. */
export const rankBackfill: Backfill = {
  name: 'case ranks',
  version: '1',
  count: ({ db }) => db.$count(cases, isNotNull(cases.openedAt)),
  read: ({ db }, afterId) =>
    db
      .select({ id: cases.id })
      .from(cases)
      .where(and(gt(cases.id, afterId), isNotNull(cases.openedAt)))
      .orderBy(cases.id)
      .limit(BATCH),
  async write(ctx, rows) {
    for (const { id } of rows) {
      const open = await tallyOf(ctx, await lockCase(ctx, id), isOpenReportOf(id));
      await ctx.db.update(cases).set(open).where(eq(cases.id, id));
    }
  },
};
