import { and, eq, ne } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { imitationKeys, nameProblem } from '../accounts/nameRules';
import type { Context } from '../core/context';
import { refuseProblems } from '../core/errors';
import { shops } from '../db/tables/shops';

// Worked out here rather than stored, so that a better table of look-alikes needs no migration.
const keysByName = new LRUCache<string, string[]>({ max: 50_000, memoMethod: imitationKeys });

/** Whether the name could be taken for that of a verified shop, other than the one that `ownerId` owns. */
export async function imitatesVerifiedShop({ db }: Context, ownerId: string, name: string): Promise<boolean> {
  const keys = imitationKeys(name);
  const verified = await db
    .select({ name: shops.name })
    .from(shops)
    .where(and(eq(shops.verified, true), ne(shops.ownerId, ownerId)));
  return verified.some(shop => keysByName.memo(shop.name).some(key => keys.includes(key)));
}

/** Only a name that is being taken is checked: a shop keeps the one that it has. */
export async function refuseMisleadingName(ctx: Context, ownerId: string, name: string): Promise<void> {
  const problem = (await imitatesVerifiedShop(ctx, ownerId, name)) ? 'name_taken' : nameProblem(name);
  if (problem) refuseProblems({ name: problem });
}
