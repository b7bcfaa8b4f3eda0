import { statSync } from 'node:fs';
import { mkdir, readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { LIMITS } from '@marketplace/contract/limits';
import { PHOTO_SIZES } from '@marketplace/contract/references';
import { inArray, min } from 'drizzle-orm';
import { users } from '../db/tables/accounts';
import { media } from '../db/tables/media';
import { DAY } from '../http/allowances';
import type { Context } from '../http/context';
import { photoFile } from '../media/photos';

const PHOTO_FOLDER = /^[0-9a-z]{2}$/;
const KEYS_PER_QUERY = 1000;

/** Leaves out whatever the server would not have given that name. */
async function photoFilesIn(mediaFolder: string, folder: string): Promise<{ key: string; file: string }[]> {
  return (await readdir(path.join(mediaFolder, folder)))
    .map(name => ({ key: name.slice(0, name.indexOf('-')), file: path.join(folder, name) }))
    .filter(({ key, file }) => PHOTO_SIZES.some(size => photoFile(key, size) === file));
}

async function withoutRows(ctx: Context, files: { key: string; file: string }[]): Promise<string[]> {
  const stray: string[] = [];
  for (let start = 0; start < files.length; start += KEYS_PER_QUERY) {
    const batch = files.slice(start, start + KEYS_PER_QUERY);
    const keys = batch.map(({ key }) => key);
    const rows = await ctx.db.select({ key: media.key }).from(media).where(inArray(media.key, keys));
    const known = new Set(rows.map(row => row.key));
    stray.push(...batch.filter(({ key }) => !known.has(key)).map(({ file }) => file));
  }
  return stray;
}

/**
 * A photo's files are written before its row, so a crash or a refusal between the two leaves files that no row names.
 * Files older than the first account are spared: they belong to another database, as when DATABASE_URL is set wrong.
 */
export async function clearStrayFiles(ctx: Context): Promise<void> {
  const { mediaFolder } = ctx.settings;
  const [accounts] = await ctx.db.select({ since: min(users.createdAt) }).from(users);
  if (!accounts?.since) return;
  const [since, until] = [accounts.since.getTime(), Date.now() - LIMITS.unusedPhotoDays * DAY * 1000];
  if (since >= until) return;

  await mkdir(mediaFolder, { recursive: true });
  for (const folder of await readdir(mediaFolder, { withFileTypes: true })) {
    if (!folder.isDirectory() || !PHOTO_FOLDER.test(folder.name)) continue;
    for (const stray of await withoutRows(ctx, await photoFilesIn(mediaFolder, folder.name))) {
      const file = path.join(mediaFolder, stray);
      // Absent if its photo was deleted since the folder was read.
      const written = statSync(file, { throwIfNoEntry: false })?.mtimeMs;
      if (written && written > since && written < until) await rm(file, { force: true });
    }
  }
}
