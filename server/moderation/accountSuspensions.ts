import type { AccountRecord, Grounds } from '@marketplace/contract/api/moderationFields';
import { ORDER_SIDES } from '@marketplace/contract/orders/orderStates';
import { and, eq, inArray, isNull, or } from 'drizzle-orm';
import { numberHash } from '../accounts/numberHashes';
import { closeRequests } from '../business/requests';
import { ACCOUNT_EXISTS } from '../core/accountHold';
import { transaction, type Context } from '../core/context';
import { found, RequestError } from '../core/errors';
import { users, type UserRow } from '../db/tables/accounts';
import { invoices, serviceRequests } from '../db/tables/business';
import { orders } from '../db/tables/orders';
import type { DecisionRow } from '../db/tables/reports';
import { cancelOrders } from '../orders/progress';
import { findOwnShop } from '../shops/queries';
import { accountRecordOf, namedAccount } from './accountRecords';
import { groundsOf, logDecision, type LogEntry } from './log';
import { suspendAlongWith } from './sanctions';
import { tellSeller } from './sellerDecisions';

export async function lockAccount({ db }: Context, id: string): Promise<UserRow> {
  const locked = await db
    .select()
    .from(users)
    .where(and(eq(users.id, id), ACCOUNT_EXISTS))
    .for('no key update');
  return found(locked[0]);
}

export async function logAndTell(
  ctx: Context,
  user: UserRow,
  entry: Omit<LogEntry, keyof ReturnType<typeof namedAccount>>
): Promise<DecisionRow> {
  const decision = await logDecision(ctx, { ...entry, ...namedAccount(user), sellerTold: true });
  await tellSeller(ctx, { ownerId: user.id }, decision);
  return decision;
}

/** An order already on its way is left to arrive, and so is a booking that is partly paid. */
async function endPurchases(ctx: Context, buyerId: string): Promise<void> {
  const isUnpaid = or(isNull(invoices.id), eq(invoices.receiptedMinor, 0));
  await closeRequests(ctx, buyerId, and(eq(serviceRequests.buyerId, buyerId), isUnpaid));
  // Orders are cancelled after the bookings to avoid a deadlock: a seller who records a payment locks the shop's books, then the order.
  await cancelOrders(ctx, and(eq(orders.buyerId, buyerId), inArray(orders.status, ['placed', 'confirmed'])), ORDER_SIDES);
}

/** For an account that is suspended already, this upholds the decision against its answer. */
export const suspendAccount = (outside: Context, moderatorId: string, id: string, written: Grounds): Promise<AccountRecord> =>
  transaction(outside, async ctx => {
    // Waits for a checkout under way, whose orders are then cancelled with the others.
    const user = await lockAccount(ctx, id);
    if (user.role === 'moderator') throw new RequestError('forbidden');
    const shop = await findOwnShop(ctx, id);
    const entry = { ...(await groundsOf(written, 'suspend_account', shop)), moderatorId };

    if (user.suspensionId) {
      const { answered } = await accountRecordOf(ctx, id);
      if (answered) await logAndTell(ctx, user, { ...entry, action: 'uphold', causeId: user.suspensionId });
    } else {
      const decision = await logAndTell(ctx, user, { ...entry, action: 'suspend_account' });
      await ctx.db
        .update(users)
        .set({ suspensionId: decision.id, numberHash: numberHash(ctx, user.phone) })
        .where(eq(users.id, id));
      if (shop) await suspendAlongWith(ctx, decision, shop.id);
      await endPurchases(ctx, id);
    }
    return accountRecordOf(ctx, id);
  });

/** The person is told under the account that has the number now. */
export async function reinstateAccount(ctx: Context, suspension: DecisionRow, entry: LogEntry): Promise<DecisionRow> {
  const isSuspended = eq(users.suspensionId, suspension.id);
  const [current] = await ctx.db.select().from(users).where(and(isSuspended, ACCOUNT_EXISTS));
  await ctx.db.update(users).set({ suspensionId: null, numberHash: null }).where(isSuspended);
  return current ? logAndTell(ctx, current, entry) : logDecision(ctx, entry);
}
