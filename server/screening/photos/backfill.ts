import { CHANGES } from '@marketplace/contract/changes';
import { eq, gt, sql } from 'drizzle-orm';
import type { Backfill } from '../../core/backfills';
import { announce } from '../../core/changes';
import { media } from '../../db/tables/media';
import { listedPhotos } from '../../db/tables/screening';
import { hashesOf, storeHashes } from './photoIndex';
import type { StoredHash } from './photoWorker';

const BATCH = 25;

// A removed listing's photos outlast its revisions. The aggregate keeps the planner on the `revisions_photos` index.
const FIRST_LISTING = sql<string | null>`coalesce(
  (select (array_agg(listing_id order by submitted_at))[1] from revisions
    where content -> 'photos' @> jsonb_build_array(jsonb_build_object('key', media.key)) and submitted_at is not null),
  (select min(listing_id) from removed_photos where key = media.key))`;

/** Indexes the photos of listings submitted before there was an index, or before its hashes changed. */
export const photoIndexBackfill: Backfill<{ id: string; listingId: string | null; hashes: StoredHash[] }> = {
  name: 'photo index',
  version: '1',
  count: ({ db }) => db.$count(media),
  async read(ctx, afterId) {
    const photos = await ctx.db
      .select({ id: media.key, listingId: FIRST_LISTING })
      .from(media)
      .where(gt(media.key, afterId))
      .orderBy(media.key)
      .limit(BATCH);
    const rows = [];
    for (const photo of photos) rows.push({ ...photo, hashes: photo.listingId ? await hashesOf(ctx, photo.id) : [] });
    return rows;
  },
  async write(ctx, rows) {
    for (const { id: key, listingId, hashes } of rows) {
      if (!listingId || !(await ctx.db.$count(media, eq(media.key, key)))) continue;
      await ctx.db.insert(listedPhotos).values({ key, listingId, groupKey: key }).onConflictDoNothing();
      await storeHashes(ctx, key, hashes);
    }
  },
  finish: ctx => announce(ctx, CHANGES.moderation()),
};
