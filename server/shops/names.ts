import { eq } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { imitationKeys, nameProblem } from '../accounts/nameRules';
import type { Context } from '../core/context';
import { refuseProblems } from '../core/errors';
import { shops } from '../db/tables/shops';

// Worked out here rather than stored, so that a better table of look-alikes needs no migration.
const keysByName = new LRUCache<string, string[]>({ max: 50_000, memoMethod: imitationKeys });

/** Whether the name could be taken for that of a verified shop, other than the one that `ownerId` owns. */
export type ImitationCheck = (ownerId: string, name: string) => boolean;

/** Reads the verified shops once, for any number of names. */
export async function imitationCheck({ db }: Context): Promise<ImitationCheck> {
  const verified = await db.select({ name: shops.name, ownerId: shops.ownerId }).from(shops).where(eq(shops.verified, true));
  return (ownerId, name) => {
    const keys = imitationKeys(name);
    return verified.some(shop => shop.ownerId !== ownerId && keysByName.memo(shop.name).some(key => keys.includes(key)));
  };
}

export const imitatesVerifiedShop = async (ctx: Context, ownerId: string, name: string): Promise<boolean> =>
  (await imitationCheck(ctx))(ownerId, name);

/** Only a name that is being taken is checked: a shop keeps the one that it has. */
export async function refuseMisleadingName(ctx: Context, ownerId: string, name: string): Promise<void> {
  const problem = (await imitatesVerifiedShop(ctx, ownerId, name)) ? 'name_taken' : nameProblem(name);
  if (problem) refuseProblems({ name: problem });
}
