import type { Parsed } from '@marketplace/contract/api/index';
import type { Cart, CartGroup } from '@marketplace/contract/api/orders';
import { CHANGES } from '@marketplace/contract/changes';
import type { FieldProblem } from '@marketplace/contract/errors';
import { isCollected } from '@marketplace/contract/listings/delivery';
import { CURRENCY_IDS } from '@marketplace/contract/money';
import { payMethodsFor } from '@marketplace/contract/orders/payMethods';
import { isWaiting, withoutWaiting } from '@marketplace/contract/orders/waitingLines';
import { and, eq, isNotNull, notInArray } from 'drizzle-orm';
import { announce } from '../core/changes';
import type { Context } from '../core/context';
import { RequestError, refuseProblems } from '../core/errors';
import { theRow } from '../db/database';
import { users, type UserRow } from '../db/tables/accounts';
import { cartLines, orderLines, orders, type CartLineRow } from '../db/tables/orders';
import { payCurrenciesOf } from '../gateways/mobileMoney/gateway';
import { countOrdered } from './buyerLimits';
import { linePath, lockCart } from './cart';
import { cartOf, linesOf } from './cartView';
import { deadlineOf } from './lapsing';
import { notifySides, lockOrder } from './orderRows';
import { reminderTime } from './reminders';
import { lockDemands, takeStock } from './supply';

type Checkout = Parsed<'POST /orders', 'body'>;

const totalsText = (groups: NonNullable<Checkout['expectedOrders']>): string =>
  groups
    .map(({ shopId, currency, totalMinor }) => `${shopId} ${currency} ${totalMinor}`)
    .sort()
    .join();

const isAsExpected = ({ totals, groups }: Cart, { expectedTotals, expectedOrders }: Checkout): boolean =>
  (!expectedTotals || CURRENCY_IDS.every(currency => (expectedTotals[currency] ?? 0) === (totals[currency] ?? 0))) &&
  (!expectedOrders || totalsText(expectedOrders) === totalsText(groups));

/** Waiting lines are left for later only if the buyer saw the orders without them. */
function partToOrder(cart: Cart, checkout: Checkout): Cart {
  const rest = withoutWaiting(cart);
  return checkout.expectedOrders?.length && isAsExpected(rest, checkout) ? rest : cart;
}

function refuseUnlessAsSeen(cart: Cart, stored: CartLineRow[], checkout: Checkout): void {
  const lines = linesOf(cart);
  const flagged = lines.flatMap(line => (line.problem ? [[linePath(line), line.problem] as const] : []));
  if (flagged.length) throw new RequestError('out_of_stock', { fields: Object.fromEntries(flagged) });

  const shown = new Set(lines.map(linePath));
  const changes = Object.fromEntries<FieldProblem>([
    ...stored.filter(line => !shown.has(linePath(line))).map(line => [linePath(line), 'unavailable'] as const),
    ...lines.filter(line => line.priceChanged).map(line => [linePath(line), 'price_changed'] as const),
  ]);
  if (lines.length === 0) throw new RequestError('cart_empty', { fields: changes });
  if (!isAsExpected(cart, checkout)) throw new RequestError('total_changed', { fields: changes });
}

async function placeOrder(ctx: Context, buyerId: string, group: CartGroup, { address, city, phone, payMethod }: Checkout): Promise<string> {
  const { shopId, currency, deliveryFeeMinor, totalMinor, lines } = group;
  const createdAt = new Date();
  const { id } = theRow(
    await ctx.db
      .insert(orders)
      .values({
        ...{ buyerId, shopId, currency, deliveryFeeMinor, totalMinor, city, phone, payMethod, createdAt },
        address: address && !isCollected(group) ? address : '',
        lapsesAt: deadlineOf(payMethod, createdAt),
        history: [{ status: 'placed', at: createdAt.toISOString() }],
        ...(payMethod === 'cod'
          ? { payStatus: 'cod_due', stockClaim: 'taken', remindAt: reminderTime() }
          : { payStatus: 'pending', stockClaim: 'none' }),
      })
      .returning({ id: orders.id })
  );
  await ctx.db.insert(orderLines).values(lines.map(line => ({ ...line, orderId: id, size: line.size ?? '' })));
  await notifySides(ctx, await lockOrder(ctx, id), 'order.status', ['seller']);
  return id;
}

/** All or nothing, inside the route's transaction. Gives the new orders' ids in the cart's order. */
export async function checkOut(ctx: Context, buyer: UserRow, checkout: Checkout): Promise<string[]> {
  const buyerId = buyer.id;
  const stored = await lockCart(ctx, buyerId);
  // A suspension takes the same lock, so it either came before this or will cancel these orders.
  if (await ctx.db.$count(users, and(eq(users.id, buyerId), isNotNull(users.suspensionId)))) throw new RequestError('account_suspended');
  // Locked before pricing, so that neither stock nor price moves between the check and the order.
  await lockDemands(ctx, stored);
  const whole = await cartOf(ctx, buyerId);
  const cart = partToOrder(whole, checkout);
  const waitingIds = linesOf(whole).flatMap(line => (isWaiting(line) ? line.listingId : []));
  const wanted = stored.filter(line => !waitingIds.includes(line.listingId));
  const currencies = cart.groups.map(({ currency }) => currency);
  if (!payMethodsFor(payCurrenciesOf(ctx.mobileMoney), currencies).includes(checkout.payMethod))
    refuseProblems({ payMethod: 'not_offered' });
  refuseUnlessAsSeen(cart, wanted, checkout);
  if (!checkout.address && !cart.groups.every(isCollected)) refuseProblems({ address: 'required' });
  await countOrdered(ctx, buyer, linesOf(cart));

  if (checkout.payMethod === 'cod') await takeStock(ctx, await lockDemands(ctx, linesOf(cart)));
  const ids: string[] = [];
  for (const group of cart.groups) ids.push(await placeOrder(ctx, buyerId, group, checkout));
  await ctx.db.delete(cartLines).where(and(eq(cartLines.userId, buyerId), notInArray(cartLines.listingId, waitingIds)));
  await announce(ctx, CHANGES.cart({ userId: buyerId }));
  return ids;
}
