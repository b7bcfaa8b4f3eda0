import type { Language } from '@marketplace/contract/language';
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../core/context';
import { shops } from '../db/tables/shops';

/** Writes only a change, since locking the shop's row would delay its buyers. */
export async function rememberLanguage({ db }: Context, shopId: string, language: Language): Promise<void> {
  await db
    .update(shops)
    .set({ language })
    .where(and(eq(shops.id, shopId), sql`${shops.language} is distinct from ${language}`));
}
