import { setImmediate } from 'node:timers/promises';
import { and, eq, inArray, not, sql } from 'drizzle-orm';
import { transaction, type Context } from '../../core/context';
import { listedPhotos, PHOTO_BANDS, photoHashes } from '../../db/tables/screening';
import type { StoredHash } from './photoWorker';
import { pixelsOf, inWorker } from './recogniser';

/** Copies agree in nearly all their tiles, or in over half under a banner. Two shots of one thing can reach a third. */
const SAME_PHOTO = 0.45;
/** Candidates are compared closest first, so after this many strangers the rest are strangers too. */
const MOST_STRANGERS = 12;
const MOST_COPIES = 100;
const BATCH = 20;

export async function hashesOf(ctx: Context, key: string): Promise<StoredHash[]> {
  const picture = await pixelsOf(ctx, key);
  return picture ? inWorker('storedHashes', picture) : [];
}

/** Replaces any that the photo had. A photo deleted meanwhile is passed over. */
export const storeHashes = (ctx: Context, key: string, hashes: StoredHash[]): Promise<void> =>
  transaction(ctx, async ({ db }) => {
    const listed = await db.update(listedPhotos).set({ hashed: true }).where(eq(listedPhotos.key, key)).returning();
    await db.delete(photoHashes).where(eq(photoHashes.key, key));
    if (listed.length && hashes.length) await db.insert(photoHashes).values(hashes.map(hash => ({ ...hash, key })));
  });

/** Indexes the photos that were submitted since the last call. */
export async function hashNewPhotos(ctx: Context, stopping?: AbortSignal): Promise<void> {
  while (!stopping?.aborted) {
    const due = await ctx.db.select({ key: listedPhotos.key }).from(listedPhotos).where(not(listedPhotos.hashed)).limit(BATCH);
    if (due.length === 0) return;
    for (const { key } of due) await storeHashes(ctx, key, await hashesOf(ctx, key));
  }
}

/** The stored hashes that share a band with the sweep. One band at a time, since the embedded database runs on the event loop. */
export async function candidatesFor({ db }: Pick<Context, 'db'>, bands: Int32Array[]) {
  const { key, place, hash } = photoHashes;
  const candidates = new Map<string, { key: string; place: number; hash: Uint8Array; groupKey: string }>();
  for (const [at, band] of PHOTO_BANDS.entries()) {
    const values = `{${[...new Set(bands[at])].join()}}`;
    // As subqueries, because the planner takes thousands of values for a reason to read both tables whole.
    const rows = await db
      .select({ key, place, hash, groupKey: sql<string>`(select group_key from ${listedPhotos} where key = photo_hashes.key)` })
      .from(photoHashes)
      .where(sql`${band} = any((select ${values}::text::int[])::int[])`);
    for (const row of rows) candidates.set(`${row.key} ${row.place}`, row);
    await setImmediate();
  }
  return [...candidates.values()];
}

/** One indexed photo from each group of which this one is a copy, its own apart. */
export async function findCopies(ctx: Context, key: string, ownGroup: string): Promise<{ key: string; groupKey: string }[]> {
  const picture = await pixelsOf(ctx, key);
  if (!picture) return [];
  const swept = await inWorker('sweep', picture);
  const candidates = (await candidatesFor(ctx, swept.bands)).filter(({ groupKey }) => groupKey !== ownGroup);
  const fits = await inWorker('closeFits', { picture, swept, hashes: Buffer.concat(candidates.map(({ hash }) => hash)) });

  const copies: { key: string; groupKey: string }[] = [];
  let strangers = 0;
  for (const { candidate, fit } of fits) {
    if (strangers === MOST_STRANGERS || copies.length === MOST_COPIES) break;
    const other = candidates[candidate];
    if (!other || copies.some(({ groupKey }) => groupKey === other.groupKey)) continue;
    const original = await pixelsOf(ctx, other.key);
    if (original && (await inWorker('agreement', { picture, fit, original, place: other.place })) >= SAME_PHOTO) copies.push(other);
    else strangers++;
  }
  return copies;
}

const joinGroups = (ctx: Context, keys: string[]): Promise<void> =>
  transaction(ctx, async ({ db }) => {
    // Two joins at once could each rename a group that the other has just read.
    await db.execute(sql`select pg_advisory_xact_lock(hashtext('photo groups'))`);
    const members = await db.select().from(listedPhotos).where(inArray(listedPhotos.key, keys));
    const [kept, ...joined] = new Set(members.map(({ groupKey }) => groupKey).sort());
    if (joined.length) await db.update(listedPhotos).set({ groupKey: kept }).where(inArray(listedPhotos.groupKey, joined));
  });

/** Puts each of these photos in one group with its copies. A photo is searched for once: later copies find it themselves. */
export async function groupWithCopies(ctx: Context, keys: string[], isIndexComplete: boolean): Promise<void> {
  await hashNewPhotos(ctx);
  const due = await ctx.db
    .select()
    .from(listedPhotos)
    .where(and(inArray(listedPhotos.key, keys), not(listedPhotos.searched)));
  for (const { key, groupKey } of due) {
    const copies = await findCopies(ctx, key, groupKey);
    if (copies.length) await joinGroups(ctx, [key, ...copies.map(copy => copy.key)]);
    if (isIndexComplete) await ctx.db.update(listedPhotos).set({ searched: true }).where(eq(listedPhotos.key, key));
  }
}
