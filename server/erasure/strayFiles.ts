import { LIMITS } from '@marketplace/contract/limits';
import { inArray, min } from 'drizzle-orm';
import type { Context } from '../core/context';
import { DAY } from '../core/rateLimits';
import { users } from '../db/tables/accounts';
import { media } from '../db/tables/media';
import { photoKeyOf } from '../media/photoFiles';
import { requireOwner } from '../media/storeOwner';

const KEYS_PER_QUERY = 1000;

async function withoutRows(ctx: Context, names: string[]): Promise<string[]> {
  const files = names.flatMap(name => {
    const key = photoKeyOf(name);
    return key ? { key, name } : [];
  });
  const stray: string[] = [];
  for (let start = 0; start < files.length; start += KEYS_PER_QUERY) {
    const batch = files.slice(start, start + KEYS_PER_QUERY);
    const keys = batch.map(({ key }) => key);
    const rows = await ctx.db.select({ key: media.key }).from(media).where(inArray(media.key, keys));
    const known = new Set(rows.map(row => row.key));
    stray.push(...batch.filter(({ key }) => !known.has(key)).map(({ name }) => name));
  }
  return stray;
}

/**
 * A photo's files are written before its row, so a crash or a refusal between the two leaves files that no row names.
 * Files that were there before this database are spared: they may be another's.
 */
export async function clearStrayFiles(ctx: Context): Promise<void> {
  const { adoptedAt } = await requireOwner(ctx.db, ctx.photoStore);
  const [accounts] = await ctx.db.select({ since: min(users.createdAt) }).from(users);
  const [since, until] = [adoptedAt ?? accounts?.since, new Date(Date.now() - LIMITS.unusedPhotoDays * DAY * 1000)];
  if (!since || since >= until) return;

  for await (const files of ctx.photoStore.list()) {
    const old = files.filter(({ writtenAt }) => writtenAt > since && writtenAt < until).map(({ name }) => name);
    for (const name of await withoutRows(ctx, old)) await ctx.photoStore.remove(name);
  }
}
