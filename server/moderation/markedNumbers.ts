import { and, eq, inArray } from 'drizzle-orm';
import { numberHash, numberHashes } from '../accounts/numberHashes';
import type { Context } from '../core/context';
import { decisions, markedNumbers } from '../db/tables/reports';

type Mark = typeof markedNumbers.$inferSelect.mark;

export async function markNumbers(ctx: Context, decisionId: string, mark: Mark, phones: (string | null | undefined)[]): Promise<void> {
  const rows = phones.flatMap(phone => (phone ? { hash: numberHash(ctx, phone), decisionId, mark } : []));
  if (rows.length) await ctx.db.insert(markedNumbers).values(rows).onConflictDoNothing();
}

export async function isMarked(ctx: Context, phone: string, mark: Mark): Promise<boolean> {
  const rows = await ctx.db
    .select({ id: decisions.id })
    .from(markedNumbers)
    .innerJoin(decisions, eq(decisions.id, markedNumbers.decisionId))
    .where(and(inArray(markedNumbers.hash, numberHashes(ctx, phone)), eq(markedNumbers.mark, mark), eq(decisions.reversed, false)))
    .limit(1);
  return rows.length > 0;
}
