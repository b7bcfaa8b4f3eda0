import type { Expense } from '@marketplace/contract/api/business';
import type { PageQuery } from '@marketplace/contract/api/fields';
import type { Parsed, Reply } from '@marketplace/contract/api/index';
import type { Totals } from '@marketplace/contract/business/bookkeeping';
import { CHANGES } from '@marketplace/contract/changes';
import { and, eq, sum } from 'drizzle-orm';
import { announce } from '../core/changes';
import type { Context } from '../core/context';
import { found } from '../core/errors';
import { pageByTime } from '../core/paging';
import { theRow } from '../db/database';
import { expenses, type ExpenseRow } from '../db/tables/business';
import { ownShop } from '../shops/queries';
import { shopHolding, totalsOf } from './books';

const presentExpense = (row: ExpenseRow): Expense => ({ ...row, at: row.at.toISOString() });

export async function expenseTotals(ctx: Context, shopId: string): Promise<Totals> {
  return totalsOf(
    await ctx.db
      .select({ currency: expenses.currency, minor: sum(expenses.amountMinor).mapWith(Number) })
      .from(expenses)
      .where(eq(expenses.shopId, shopId))
      .groupBy(expenses.currency)
  );
}

export async function recordExpense(
  ctx: Context,
  userId: string,
  { at, note, ...fields }: Parsed<'POST /expenses', 'body'>
): Promise<Expense> {
  const shop = await ownShop(ctx, userId);
  const rows = await ctx.db
    .insert(expenses)
    .values({ ...fields, shopId: shop.id, note: note || null, at: at ? new Date(at) : new Date() })
    .returning();
  await announce(ctx, CHANGES.expense({ userId }));
  return presentExpense(theRow(rows));
}

export async function expensesOf(ctx: Context, userId: string, query: PageQuery): Promise<Reply<'GET /expenses'>> {
  const shop = await ownShop(ctx, userId);
  const pager = pageByTime('newest', expenses.at, expenses.id, query);
  const rows = await ctx.db
    .select()
    .from(expenses)
    .where(and(eq(expenses.shopId, shop.id), pager.after))
    .orderBy(...pager.order)
    .limit(pager.take);
  return { ...pager.page(rows, row => [row.at, row.id], presentExpense), totals: await expenseTotals(ctx, shop.id) };
}

export async function deleteExpense(ctx: Context, userId: string, id: string): Promise<void> {
  const shop = await shopHolding(ctx, userId);
  const rows = await ctx.db
    .delete(expenses)
    .where(and(eq(expenses.id, id), eq(expenses.shopId, shop.id)))
    .returning();
  found(rows[0]);
  await announce(ctx, CHANGES.expense({ userId }));
}
