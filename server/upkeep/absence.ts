import { CHANGES } from '@marketplace/contract/changes';
import { and, eq, isNotNull, lte, type SQL } from 'drizzle-orm';
import { announce } from '../core/changes';
import { transaction, type Context } from '../core/context';
import { shops } from '../db/tables/shops';
import { ownShop } from '../shops/queries';

const setAbsence = (ctx: Context, among: SQL | undefined, awayUntil: Date | null): Promise<void> =>
  transaction(ctx, async tx => {
    const changed = await tx.db.update(shops).set({ awayUntil }).where(among).returning({ id: shops.id, ownerId: shops.ownerId });
    for (const shop of changed) await announce(tx, CHANGES.absence(shop), { sellerId: shop.ownerId });
  });

export const goAway = async (ctx: Context, userId: string, until: Date): Promise<void> =>
  setAbsence(ctx, eq(shops.id, (await ownShop(ctx, userId)).id), until);

export const comeBack = (ctx: Context, userId: string): Promise<void> =>
  setAbsence(ctx, and(eq(shops.ownerId, userId), isNotNull(shops.awayUntil)), null);

export const endAbsences = (ctx: Context): Promise<void> => setAbsence(ctx, lte(shops.awayUntil, new Date()), null);
