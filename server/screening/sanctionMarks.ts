import { and, desc, eq, exists, gt, isNotNull, or, sql, type SQL } from 'drizzle-orm';
import { CHANGES } from '@marketplace/contract/changes';
import type { Backfill } from '../core/backfills';
import { announce } from '../core/changes';
import type { Context } from '../core/context';
import { listings, revisions } from '../db/tables/listings';
import { formerShopDetails } from '../db/tables/reports';
import { sanctionMarks } from '../db/tables/screening';
import { shops } from '../db/tables/shops';
import { nameMarks, textMarks } from './marks';

/** So that suspending a large shop stays quick. */
const LATEST_REVISIONS = 300;

async function listingMarks({ db }: Context, which: SQL) {
  const rows = await db
    .select({ shopId: listings.shopId, listingId: listings.id, content: revisions.content })
    .from(listings)
    .innerJoin(revisions, eq(revisions.listingId, listings.id))
    .where(and(which, isNotNull(revisions.submittedAt)))
    .orderBy(desc(revisions.submittedAt))
    .limit(LATEST_REVISIONS);
  const marks = rows.flatMap(({ content, ...ids }) => textMarks(content).map(mark => ({ ...ids, mark })));
  return [...new Map(marks.map(row => [row.listingId + row.mark, row])).values()];
}

type Mark = typeof sanctionMarks.$inferInsert;

/** As one JSON parameter, since a shop has thousands. */
const insertMarks = ({ db }: Context, cause: Mark['cause'], rows: Omit<Mark, 'cause'>[]) =>
  db.execute(sql`
    insert into ${sanctionMarks} (cause, mark, shop_id, listing_id)
    select ${cause}::text, * from jsonb_to_recordset(${JSON.stringify(rows)}::text::jsonb) as marks(mark text, "shopId" text, "listingId" text)`);

export async function forgetSuspension({ db }: Context, shopId: string): Promise<void> {
  await db.delete(sanctionMarks).where(and(eq(sanctionMarks.shopId, shopId), eq(sanctionMarks.cause, 'suspension')));
}

export async function forgetRemoval({ db }: Context, { id, shopId }: { id: string; shopId: string }): Promise<void> {
  await db
    .delete(sanctionMarks)
    .where(and(eq(sanctionMarks.shopId, shopId), eq(sanctionMarks.listingId, id), eq(sanctionMarks.cause, 'removal')));
}

/** Keeps the shop's present and recent names, and what it wrote, for its owner's next shop to be compared with. */
export async function rememberSuspension(ctx: Context, { id: shopId, name }: { id: string; name: string }): Promise<void> {
  const former = await ctx.db.select({ name: formerShopDetails.name }).from(formerShopDetails).where(eq(formerShopDetails.shopId, shopId));
  const names = [...new Set([{ name }, ...former].flatMap(details => nameMarks(details.name)))].map(mark => ({ shopId, mark }));
  const rows = [...names, ...(await listingMarks(ctx, eq(listings.shopId, shopId)))];
  await forgetSuspension(ctx, shopId);
  await insertMarks(ctx, 'suspension', rows);
}

export async function rememberRemoval(ctx: Context, listing: { id: string; shopId: string }): Promise<void> {
  const rows = await listingMarks(ctx, eq(listings.id, listing.id));
  await forgetRemoval(ctx, listing);
  await insertMarks(ctx, 'removal', rows);
}

const BATCH = 5;
const isRemovedFrom = (shopId: string | typeof shops.id) => and(eq(listings.shopId, shopId), eq(listings.state, 'removed'));
const wasSanctioned = ({ db }: Context) =>
  or(isNotNull(shops.suspendedAt), exists(db.select({ id: listings.id }).from(listings).where(isRemovedFrom(shops.id))));

/** Marks the sanctions decided before there were marks, or before they changed. */
export const sanctionMarksBackfill: Backfill = {
  name: 'sanction marks',
  version: '1',
  count: ctx => ctx.db.$count(shops, wasSanctioned(ctx)),
  read: (ctx, afterId) =>
    ctx.db
      .select({ id: shops.id })
      .from(shops)
      .where(and(gt(shops.id, afterId), wasSanctioned(ctx)))
      .orderBy(shops.id)
      .limit(BATCH),
  async write(ctx, rows) {
    for (const { id } of rows) {
      // Locked, so that a reversal either comes first or deletes these marks.
      const [shop] = await ctx.db.select().from(shops).where(eq(shops.id, id)).for('share');
      if (shop?.suspendedAt) await rememberSuspension(ctx, shop);
      const removed = await ctx.db
        .select({ id: listings.id, shopId: listings.shopId })
        .from(listings)
        .where(isRemovedFrom(id))
        .for('share');
      for (const listing of removed) await rememberRemoval(ctx, listing);
    }
  },
  finish: ctx => announce(ctx, CHANGES.moderation()),
};
