import { CHANGES } from '@marketplace/contract/changes';
import { and, eq, gt, inArray, isNotNull, isNull, min, ne, or } from 'drizzle-orm';
import { numberHashes } from '../accounts/numberHashes';
import { announce } from '../core/changes';
import { transaction, type Context } from '../core/context';
import { readSetting, writeSetting } from '../db/storedSettings';
import { users } from '../db/tables/accounts';
import { blocks, shops, type ShopRow } from '../db/tables/shops';

/**
 * Makes a new shop the successor of those that closed under its owner's number, so that their blocks, flags and suspensions reach it.
 * It locks them: a suspension under way either ends first, or finds the successor.
 */
export async function succeedClosedShops(
  ctx: Context,
  { id, ownerId }: Pick<ShopRow, 'id' | 'ownerId'>,
  ownerPhone: string
): Promise<void> {
  const { db } = ctx;
  const hadNumber = inArray(shops.ownerNumberHash, numberHashes(ctx, ownerPhone));
  const closedIds = (await db.select({ id: shops.id }).from(shops).where(hadNumber)).map(shop => shop.id);
  if (closedIds.length === 0) return;
  await db
    .update(shops)
    .set({ successorId: id })
    .where(or(inArray(shops.id, closedIds), inArray(shops.successorId, closedIds)));

  const blockers = await db
    .selectDistinct({ userId: blocks.userId })
    .from(blocks)
    .where(and(inArray(blocks.shopId, closedIds), ne(blocks.userId, ownerId)));
  for (const { userId } of blockers) {
    await db.insert(blocks).values({ userId, shopId: id }).onConflictDoNothing();
    await announce(ctx, CHANGES.block({ userId }));
  }
}

/** Links the shops that were reopened under release 0.1.0, once. */
export async function linkReopenedShops(ctx: Context): Promise<void> {
  const { db } = ctx;
  if (!(await readSetting(db, 'hasUnlinkedShops'))) return;
  const closed = await db.select({ hash: shops.ownerNumberHash }).from(shops).where(isNotNull(shops.ownerNumberHash));
  const hashes = new Set(closed.map(({ hash }) => hash));
  const firstClosing = db.select({ at: min(shops.closedAt) }).from(shops);
  const opened = await db
    .select({ id: shops.id, ownerId: shops.ownerId, phone: users.phone })
    .from(shops)
    .innerJoin(users, eq(users.id, shops.ownerId))
    .where(and(isNull(shops.closedAt), gt(shops.createdAt, firstClosing)));
  for (const shop of opened.filter(({ phone }) => numberHashes(ctx, phone).some(hash => hashes.has(hash)))) {
    await transaction(ctx, tx => succeedClosedShops(tx, shop, shop.phone));
  }
  await writeSetting(db, 'hasUnlinkedShops', false);
}
