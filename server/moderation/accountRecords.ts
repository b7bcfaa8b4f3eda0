import type { Page } from '@marketplace/contract/api/fields';
import type { Parsed } from '@marketplace/contract/api/index';
import type { Account, AccountRecord } from '@marketplace/contract/api/moderationFields';
import type { DecisionTarget } from '@marketplace/contract/api/reports';
import { ORDER_NUMBER_LENGTH, type OrderStatus } from '@marketplace/contract/orders/orderStates';
import { readPhone } from '@marketplace/contract/phone';
import { and, between, eq, inArray, isNotNull, or, sql, type SQL } from 'drizzle-orm';
import { ACCOUNT_EXISTS } from '../core/accountHold';
import type { Context } from '../core/context';
import { found } from '../core/errors';
import { pageByTime } from '../core/paging';
import { theRow } from '../db/database';
import { users, type UserRow } from '../db/tables/accounts';
import { orders } from '../db/tables/orders';
import { decisions } from '../db/tables/reports';
import { shops } from '../db/tables/shops';
import { avatarUrlOf } from '../media/photos';
import { IS_UNCOMMITTED } from '../orders/orderRows';
import { isShopOwner } from '../shops/queries';
import { isAboutAccount, readLog } from './log';
import { isMarked } from './markedNumbers';
import { reportingRecordColumns } from './reporterRecords';

const DECISIONS_SHOWN = 50;

/** The end of a phone number: enough to match it with a complaint, without showing a moderator all of it. */
const endingOf = (phone: string): string => phone.slice(-4);

export const namedAccount = ({ id, name, phone, avatarKey }: UserRow): DecisionTarget => ({
  ...{ targetType: 'account', targetId: id, shopId: null },
  title: name || `…${endingOf(phone)}`,
  pictureUrl: avatarUrlOf(avatarKey),
});

/** The person has answered their suspension, and no moderator has upheld it since. */
const ANSWER_AWAITS = sql<boolean>`(${users.suspensionId} is not null and exists (
  select from ${decisions} as suspension where suspension.id = ${users.suspensionId} and suspension.answer is not null
  and not exists (select from ${decisions} as later where later.target_id = ${users.id} and later.cause_id = suspension.id)))`;

const selectAccounts = ({ db }: Context) =>
  db.select({ user: users, shopId: shops.id, answered: ANSWER_AWAITS }).from(users).leftJoin(shops, isShopOwner);

const presentAccount = ({ user, shopId, answered }: Awaited<ReturnType<typeof selectAccounts>>[number]): Account => ({
  ...{ id: user.id, name: user.name, city: user.city, role: user.role, shopId, answered },
  avatarUrl: avatarUrlOf(user.avatarKey),
  phoneEnding: endingOf(user.phone),
  suspended: user.suspensionId !== null,
  createdAt: user.createdAt.toISOString(),
});

const IN_QUEUE = and(isNotNull(users.suspensionId), ACCOUNT_EXISTS, ANSWER_AWAITS);

export const countAnsweredAccounts = ({ db }: Context): Promise<number> => db.$count(users, IN_QUEUE);

/** A seller who complains knows the order's number and its delivery number, which need not be the one that the buyer signs in with. */
async function matching({ db }: Context, typed: string): Promise<SQL | undefined> {
  const phone = readPhone(typed);
  const start = typed.replace(/[^a-z\d]/gi, '').toUpperCase();
  if (!phone && start.length < ORDER_NUMBER_LENGTH) return sql`false`;
  const buyers = await db
    .selectDistinct({ id: orders.buyerId })
    .from(orders)
    .where(phone ? and(IS_UNCOMMITTED, eq(orders.phone, phone)) : between(orders.id, start, start.padEnd(12, 'Z')));
  const ids = buyers.map(({ id }) => id);
  return and(ACCOUNT_EXISTS, or(inArray(users.id, ids), phone ? eq(users.phone, phone) : undefined));
}

export async function findAccounts(ctx: Context, { q, ...query }: Parsed<'GET /moderation/accounts', 'query'>): Promise<Page<Account>> {
  const pager = pageByTime('newest', users.createdAt, users.id, query);
  const which = q ? await matching(ctx, q) : IN_QUEUE;
  const rows = await selectAccounts(ctx)
    .where(and(which, pager.after))
    .orderBy(...pager.order)
    .limit(pager.take);
  return pager.page(rows, ({ user }) => [user.createdAt, user.id], presentAccount);
}

export async function accountRecordOf(ctx: Context, id: string): Promise<AccountRecord> {
  const row = found((await selectAccounts(ctx).where(and(eq(users.id, id), ACCOUNT_EXISTS)))[0]);
  const ordersIn = (...statuses: OrderStatus[]) => ctx.db.$count(orders, and(eq(orders.buyerId, id), inArray(orders.status, statuses)));
  return {
    ...presentAccount(row),
    ...theRow(await ctx.db.select(reportingRecordColumns).from(users).where(eq(users.id, id))),
    reportingStopped: await isMarked(ctx, row.user.phone, 'no_reports'),
    openOrders: await ordersIn('placed', 'confirmed', 'shipped'),
    completedOrders: await ordersIn('delivered', 'received'),
    cancelledOrders: await ordersIn('cancelled'),
    decisions: (await readLog(ctx, isAboutAccount(row.user), { limit: DECISIONS_SHOWN })).items,
  };
}
