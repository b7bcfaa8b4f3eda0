import type { Page, PageQuery } from '@marketplace/contract/api/fields';
import type { LoggedDecision } from '@marketplace/contract/api/moderation';
import { and, eq, type SQL } from 'drizzle-orm';
import { theRow } from '../db/database';
import { users } from '../db/tables/accounts';
import { decisions, type DecisionRow } from '../db/tables/reports';
import type { Context } from '../http/context';
import { pageByTime } from '../http/paging';
import { markStale, MODERATORS } from '../notices/notify';
import { isOthersShop } from './caseRows';
import { namedTargetOf } from './evidence';

export async function logDecision(ctx: Context, entry: typeof decisions.$inferInsert): Promise<DecisionRow> {
  await markStale(ctx, MODERATORS, '/moderation');
  return theRow(
    await ctx.db
      .insert(decisions)
      .values({ ...entry, note: entry.note || null, createdAt: new Date() })
      .returning()
  );
}

/** What both the seller and the moderators may know of a decision. */
export const decisionFacts = (row: DecisionRow) => ({
  ...namedTargetOf(row),
  id: row.id,
  action: row.action,
  reason: row.reason,
  note: row.note,
  answer: row.answer,
  reversed: row.reversed,
  createdAt: row.createdAt.toISOString(),
});

export async function readLog({ db }: Context, where: SQL | undefined, query: PageQuery): Promise<Page<LoggedDecision>> {
  const pager = pageByTime('newest', decisions.createdAt, decisions.id, query);
  const rows = await db
    .select({ decision: decisions, moderator: { id: users.id, name: users.name } })
    .from(decisions)
    .innerJoin(users, eq(users.id, decisions.moderatorId))
    .where(and(where, pager.after))
    .orderBy(...pager.order)
    .limit(pager.take);
  return pager.page(
    rows,
    ({ decision }) => [decision.createdAt, decision.id],
    ({ decision, moderator }) => ({ ...decisionFacts(decision), caseId: decision.caseId, moderator })
  );
}

export const decisionLog = (
  ctx: Context,
  moderatorId: string,
  { shopId, ...query }: PageQuery & { shopId?: string }
): Promise<Page<LoggedDecision>> =>
  readLog(ctx, and(isOthersShop(decisions.shopId, moderatorId), shopId ? eq(decisions.shopId, shopId) : undefined), query);
