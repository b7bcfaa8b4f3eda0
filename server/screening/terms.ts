import type { Parsed } from '@marketplace/contract/api/index';
import type { WordingTerm } from '@marketplace/contract/api/screening';
import { CHANGES } from '@marketplace/contract/changes';
import { LIMITS } from '@marketplace/contract/limits';
import { desc, eq, ne } from 'drizzle-orm';
import { announce } from '../core/changes';
import type { Context } from '../core/context';
import { refuseProblems } from '../core/errors';
import { theRow } from '../db/database';
import { wordingTerms } from '../db/tables/screening';
import { plainWords } from './wording/words';

const presentTerm = (row: typeof wordingTerms.$inferSelect): WordingTerm => ({ ...row, createdAt: row.createdAt.toISOString() });

export const allTerms = async ({ db }: Context): Promise<WordingTerm[]> =>
  (await db.select().from(wordingTerms).orderBy(desc(wordingTerms.createdAt), wordingTerms.id)).map(presentTerm);

export async function addTerm(ctx: Context, { text, effect }: Parsed<'POST /moderation/terms', 'body'>): Promise<WordingTerm> {
  const key = plainWords(text).join(' ');
  if (key.length < LIMITS.titleMin) refuseProblems({ text: 'too_short' });
  if ((await ctx.db.$count(wordingTerms, ne(wordingTerms.key, key))) >= LIMITS.wordingTerms) refuseProblems({ text: 'too_many_items' });
  const rows = await ctx.db
    .insert(wordingTerms)
    .values({ key, text, effect })
    .onConflictDoUpdate({ target: wordingTerms.key, set: { text, effect } })
    .returning();
  await announce(ctx, CHANGES.moderation());
  return presentTerm(theRow(rows));
}

export async function removeTerm(ctx: Context, id: string): Promise<void> {
  await ctx.db.delete(wordingTerms).where(eq(wordingTerms.id, id));
  await announce(ctx, CHANGES.moderation());
}
