import type { Page } from '@marketplace/contract/api/fields';
import type { Parsed } from '@marketplace/contract/api/index';
import type { ServiceRequest } from '@marketplace/contract/api/services';
import { mayClose, type RequestStatus, type ServicePackage } from '@marketplace/contract/business/serviceRules';
import { CHANGES } from '@marketplace/contract/changes';
import { LIMITS } from '@marketplace/contract/limits';
import type { OrderSide } from '@marketplace/contract/orders/orderStates';
import { and, eq, inArray, or, type SQL } from 'drizzle-orm';
import { ACCOUNT_DELETED } from '../core/accountHold';
import { announce } from '../core/changes';
import { transaction, type Context } from '../core/context';
import { consumeByNumber } from '../core/dailyLimits';
import { found, RequestError } from '../core/errors';
import { pageByTime } from '../core/paging';
import { DAY } from '../core/rateLimits';
import { theRow } from '../db/database';
import { users } from '../db/tables/accounts';
import { INVOICE_STANDS, invoices, serviceRequests, services, type ServiceRow } from '../db/tables/business';
import { shops } from '../db/tables/shops';
import { notify } from '../notices/notify';
import { findOwnShop } from '../shops/queries';
import { checkBuyerAccepted } from '../shops/refusedBuyers';
import { lockBooks } from './books';
import { serviceSeenBy } from './services';

type RequestFields = Parsed<'POST /service-requests', 'body'>;

const selectRequests = (ctx: Context) =>
  ctx.db
    .select({
      request: serviceRequests,
      shopName: shops.name,
      sellerId: shops.ownerId,
      buyerName: users.name,
      buyerDeleted: ACCOUNT_DELETED,
      invoiceId: invoices.id,
      paidMinor: invoices.receiptedMinor,
    })
    .from(serviceRequests)
    .innerJoin(shops, eq(shops.id, serviceRequests.shopId))
    .innerJoin(users, eq(users.id, serviceRequests.buyerId))
    .leftJoin(invoices, and(eq(invoices.requestId, serviceRequests.id), INVOICE_STANDS));

export type RequestView = Awaited<ReturnType<typeof selectRequests>>[number];

const sideIn = ({ sellerId }: RequestView, userId: string): OrderSide => (sellerId === userId ? 'seller' : 'buyer');

export function presentRequest(view: RequestView, userId: string): ServiceRequest {
  const { request, shopName, buyerName, buyerDeleted, invoiceId, paidMinor } = view;
  return {
    ...request,
    ...{ shopName, buyerName, buyerDeleted, invoiceId },
    side: sideIn(view, userId),
    canClose: mayClose(request.status, paidMinor ?? 0),
    slot: request.slot?.toISOString() ?? null,
    createdAt: request.createdAt.toISOString(),
  };
}

export async function requestSeenBy(ctx: Context, userId: string, id: string): Promise<RequestView> {
  const isParty = or(eq(serviceRequests.buyerId, userId), eq(shops.ownerId, userId));
  return found((await selectRequests(ctx).where(and(eq(serviceRequests.id, id), isParty)))[0]);
}

export async function requestsOf(
  ctx: Context,
  userId: string,
  query: Parsed<'GET /service-requests', 'query'>
): Promise<Page<ServiceRequest>> {
  const pager = pageByTime('newest', serviceRequests.createdAt, serviceRequests.id, query);
  const isOwn =
    query.side === 'buyer' ? eq(serviceRequests.buyerId, userId) : eq(serviceRequests.shopId, (await findOwnShop(ctx, userId))?.id ?? '');
  const views = await selectRequests(ctx)
    .where(and(isOwn, pager.after))
    .orderBy(...pager.order)
    .limit(pager.take);
  return pager.page(
    views,
    ({ request }) => [request.createdAt, request.id],
    view => presentRequest(view, userId)
  );
}

/** The side that did not take the step gets a notice of it. */
async function announceStep(
  ctx: Context,
  { request, sellerId }: RequestView,
  status: RequestStatus,
  by: OrderSide,
  accountGone?: true
): Promise<void> {
  const { id: requestId, title, kind, buyerId } = request;
  await notify(ctx, by === 'buyer' ? sellerId : buyerId, { type: 'request.status', requestId, title, kind, status, accountGone });
  await announce(ctx, CHANGES.serviceRequest({ sellerId, buyerId }));
}

/** Call it with the shop's books locked. */
export async function moveRequest(
  ctx: Context,
  view: RequestView,
  status: RequestStatus,
  by: OrderSide,
  accountGone?: true
): Promise<void> {
  await ctx.db.update(serviceRequests).set({ status }).where(eq(serviceRequests.id, view.request.id));
  await announceStep(ctx, view, status, by, accountGone);
}

/** A booking needs one when the service has any. */
function chosenPackage({ packages }: ServiceRow, { kind, packageName }: RequestFields): ServicePackage | undefined {
  const chosen = packages.find(({ name }) => name === packageName);
  if (packageName && !chosen) throw new RequestError('invalid', { fields: { packageName: 'unknown_value' } });
  if (kind === 'booking' && packages.length && !chosen) throw new RequestError('invalid', { fields: { packageName: 'required' } });
  return chosen;
}

export async function requestService(ctx: Context, buyerId: string, fields: RequestFields): Promise<ServiceRequest> {
  const { kind, slot, message, phone, expectedPriceMinor } = fields;
  // Held, so that a shop which is closing either sees this request or has already withdrawn the service.
  await ctx.db.select({ id: services.id }).from(services).where(eq(services.id, fields.serviceId)).for('share');
  const service = await serviceSeenBy(ctx, buyerId, fields.serviceId);
  const { id: serviceId, shopId, title, currency } = service;
  if ((await findOwnShop(ctx, buyerId))?.id === shopId) throw new RequestError('own_shop');
  await checkBuyerAccepted(ctx, shopId, buyerId);

  const chosen = chosenPackage(service, fields);
  const priceMinor = kind === 'booking' ? (chosen?.priceMinor ?? service.priceMinor) : null;
  if (kind === 'booking' && expectedPriceMinor !== undefined && expectedPriceMinor !== priceMinor) throw new RequestError('total_changed');
  await consumeByNumber(ctx, 'service-requests', buyerId, LIMITS.serviceRequestsPerUserPerDay, DAY);

  const terms = { title, currency, priceMinor, packageName: chosen?.name, slot: slot ? new Date(slot) : null };
  const { id } = theRow(
    await ctx.db
      .insert(serviceRequests)
      .values({ ...terms, serviceId, shopId, buyerId, kind, message, phone })
      .returning()
  );
  const view = await requestSeenBy(ctx, buyerId, id);
  await announceStep(ctx, view, 'open', 'buyer');
  return presentRequest(view, buyerId);
}

export const closeRequest = (outside: Context, userId: string, id: string): Promise<ServiceRequest> =>
  transaction(outside, async ctx => {
    await lockBooks(ctx, (await requestSeenBy(ctx, userId, id)).request.shopId);
    const view = await requestSeenBy(ctx, userId, id);
    // A repeat of a call whose reply was lost.
    if (view.request.status === 'closed') return presentRequest(view, userId);
    if (!mayClose(view.request.status, view.paidMinor ?? 0)) throw new RequestError('wrong_state');
    await moveRequest(ctx, view, 'closed', sideIn(view, userId));
    return presentRequest({ ...view, request: { ...view.request, status: 'closed' } }, userId);
  });

/** Closes the unfinished requests that meet `which`, of someone whose account is ending. Nothing stays due on their invoices. */
export async function closeRequests(ctx: Context, userId: string, which: SQL | undefined): Promise<void> {
  const read = () =>
    selectRequests(ctx)
      .where(and(which, inArray(serviceRequests.status, ['open', 'invoiced'])))
      .orderBy(serviceRequests.shopId);
  for (const shopId of new Set((await read()).map(({ request }) => request.shopId))) await lockBooks(ctx, shopId);
  for (const view of await read()) await moveRequest(ctx, view, 'closed', sideIn(view, userId), true);
}
