import type { Order } from '@marketplace/contract/api/orders';
import { DEFAULT_LANGUAGE, PRODUCT_NAME } from '@marketplace/contract/language';
import { LIMITS } from '@marketplace/contract/limits';
import { priceText } from '@marketplace/contract/money';
import { orderNumber } from '@marketplace/contract/orders/orderStates';
import { translatorFor } from '@marketplace/contract/translator';
import { and, eq, isNotNull, isNull, lte, not, sql } from 'drizzle-orm';
import { sendText, type Charge } from '../accounts/texts';
import type { Context } from '../core/context';
import { keyByNumber } from '../core/dailyLimits';
import { RequestError } from '../core/errors';
import { consumeRateLimit, countUses, DAY } from '../core/rateLimits';
import { users } from '../db/tables/accounts';
import { notices } from '../db/tables/notices';
import { orders, type OrderRow } from '../db/tables/orders';
import { shops } from '../db/tables/shops';

const REMINDED_AT_ONCE = 50;
const ALL_ORDER_TEXTS = 'order-texts';

/** For an order that its seller can confirm from now on: a cash order, or one just paid. That happens to an order once. */
export const reminderTime = (): Date => new Date(Date.now() + LIMITS.unseenOrderMinutes * 60_000);

/** Gives the order to the one caller that took its reminder away. */
const takeReminder = (ctx: Context, id: string): Promise<OrderRow[]> =>
  ctx.db
    .update(orders)
    .set({ remindAt: null })
    .where(and(eq(orders.id, id), isNotNull(orders.remindAt)))
    .returning();

export async function markSeen(ctx: Context, { id, side, status }: Order): Promise<void> {
  if (side === 'seller' && status === 'placed') await takeReminder(ctx, id);
}

async function chargeText(ctx: Context, phone: string): Promise<Charge> {
  const ofSeller = keyByNumber(ctx, ALL_ORDER_TEXTS, { phone });
  await consumeRateLimit(ctx, ofSeller, LIMITS.orderTextsPerSellerPerDay, DAY);
  const { count } = await countUses(ctx, ALL_ORDER_TEXTS, DAY);
  const most = ctx.sms.budget?.orderTextsPerDay ?? Infinity;
  if (count <= most) return { receiver: [ofSeller], budget: [ALL_ORDER_TEXTS] };
  if (most > 0) ctx.log.warn('ORDER_SMS_PER_DAY is used up, until its 24 hours end or it is raised');
  throw new RequestError('sms_unavailable');
}

/** It names no item, since a title may hold any character. */
function wordsFor({ settings: { publicUrl } }: Context, { id, totalMinor, currency }: OrderRow): string {
  const facts = {
    product: PRODUCT_NAME,
    number: orderNumber(id),
    amount: priceText(totalMinor, currency, DEFAULT_LANGUAGE),
    link: publicUrl ? new URL(`/my/orders/${id}`, publicUrl).href : '',
  };
  return translatorFor(DEFAULT_LANGUAGE)('sms.unseenOrder', facts).trim();
}

async function remind(ctx: Context, order: OrderRow): Promise<void> {
  const [unaware] = await ctx.db
    .select({ phone: users.phone })
    .from(shops)
    .innerJoin(users, eq(users.id, shops.ownerId))
    .innerJoin(notices, and(eq(notices.userId, users.id), not(notices.read), sql`${notices.event} ->> 'orderId' = ${order.id}`))
    .where(and(eq(shops.id, order.shopId), isNull(shops.suspendedAt)))
    .limit(1);
  if (!unaware) return;
  const { phone } = unaware;
  await sendText(ctx, { phone, words: wordsFor(ctx, order), lifeSeconds: DAY }, tx => chargeText(tx, phone)).catch((error: unknown) => {
    // A text that is over a limit or has failed is not tried again: it may have gone all the same.
    if (!(error instanceof RequestError)) throw error;
  });
}

/** Texts each seller who has neither opened a new order nor read its notice. */
export async function remindSellers(ctx: Context): Promise<void> {
  const due = await ctx.db
    .select({ id: orders.id })
    .from(orders)
    .where(lte(orders.remindAt, new Date()))
    .orderBy(orders.remindAt)
    .limit(REMINDED_AT_ONCE);
  for (const { id } of due) {
    const [order] = await takeReminder(ctx, id);
    if (order?.status === 'placed') await remind(ctx, order);
  }
}
