import type { Page, PageQuery } from '@marketplace/contract/api/fields';
import type { Parsed } from '@marketplace/contract/api/index';
import type { Service } from '@marketplace/contract/api/services';
import { CHANGES } from '@marketplace/contract/changes';
import { LIMITS } from '@marketplace/contract/limits';
import { and, eq, isNull, or, sql } from 'drizzle-orm';
import { announce } from '../core/changes';
import type { Context } from '../core/context';
import { found, RequestError } from '../core/errors';
import { pageByTime } from '../core/paging';
import { theRow } from '../db/database';
import { services, type ServiceRow } from '../db/tables/business';
import { shops, type ShopRow } from '../db/tables/shops';
import { shopOpenTo } from '../listings/visibility';
import { ownShop, refuseSuspended } from '../shops/queries';
import { lockBooks, shopHolding } from './books';

type ServiceFields = Parsed<'POST /services', 'body'>;

const offeredBy = (shopId: string) => and(eq(services.shopId, shopId), isNull(services.withdrawnAt));

/** A suspended or blocked shop's services are there for its owner only. */
const shownTo = (viewerId: string | null) =>
  and(
    isNull(services.withdrawnAt),
    or(
      shopOpenTo(viewerId, services.shopId),
      viewerId ? sql`${services.shopId} = (select ${shops.id} from ${shops} where ${shops.ownerId} = ${viewerId})` : undefined
    )
  );

export async function serviceSeenBy(ctx: Context, viewerId: string | null, id: string): Promise<ServiceRow> {
  const rows = await ctx.db
    .select()
    .from(services)
    .where(and(eq(services.id, id), shownTo(viewerId)));
  return found(rows[0]);
}

export async function servicesOfShop(ctx: Context, viewerId: string | null, shopId: string, query: PageQuery): Promise<Page<Service>> {
  const pager = pageByTime('oldest', services.createdAt, services.id, query);
  const rows = await ctx.db
    .select()
    .from(services)
    .where(and(eq(services.shopId, shopId), shownTo(viewerId), pager.after))
    .orderBy(...pager.order)
    .limit(pager.take);
  return pager.page(
    rows,
    row => [row.createdAt, row.id],
    row => row
  );
}

export async function publishService(ctx: Context, userId: string, fields: ServiceFields): Promise<Service> {
  const shop = await ownShop(ctx, userId);
  refuseSuspended(shop);
  await lockBooks(ctx, shop.id);
  if ((await ctx.db.$count(services, offeredBy(shop.id))) >= LIMITS.servicesPerShop) throw new RequestError('too_many_services');
  await announce(ctx, CHANGES.service(shop));
  return theRow(
    await ctx.db
      .insert(services)
      .values({ ...fields, shopId: shop.id })
      .returning()
  );
}

async function changeService(ctx: Context, shop: ShopRow, id: string, set: Partial<ServiceRow>): Promise<Service> {
  const rows = await ctx.db
    .update(services)
    .set({ ...set, updatedAt: new Date() })
    .where(and(eq(services.id, id), offeredBy(shop.id)))
    .returning();
  const changed = found(rows[0]);
  await announce(ctx, CHANGES.service(shop));
  return changed;
}

export async function replaceService(ctx: Context, userId: string, id: string, fields: ServiceFields): Promise<Service> {
  const shop = await shopHolding(ctx, userId);
  refuseSuspended(shop);
  return changeService(ctx, shop, id, fields);
}

export async function withdrawService(ctx: Context, userId: string, id: string): Promise<void> {
  await changeService(ctx, await shopHolding(ctx, userId), id, { withdrawnAt: new Date() });
}
