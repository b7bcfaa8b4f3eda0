import { LIMITS } from '@marketplace/contract/limits';
import { and, eq, isNotNull, isNull, lt, not, sql, type SQL } from 'drizzle-orm';
import { transaction, type Context } from '../core/context';
import { users } from '../db/tables/accounts';
import { listings, revisions } from '../db/tables/listings';
import { media } from '../db/tables/media';
import { orderLines } from '../db/tables/orders';
import { decisions, keptPhotos, reports } from '../db/tables/reports';
import { shops } from '../db/tables/shops';
import { removePhotoFiles } from '../media/photoFiles';

const among = (keys: SQL) => sql`exists (select from (${keys}) as used (key) where used.key = ${media.key})`;

/** Shown by a report, an answer to a decision or an order, which outlast their photo's owner. */
const OTHERS_NEED = sql`select ${keptPhotos.key} from ${keptPhotos} union all select ${orderLines.photo} ->> 'key' from ${orderLines}
  union all select unnest(${reports.screenshotKeys}) from ${reports} union all select ${decisions.answerPhotoKey} from ${decisions}`;
export const CLOSED_LONG_AGO = lt(shops.closedAt, sql`now() - make_interval(days => ${LIMITS.evidenceDays})`);
const IN_LISTINGS = sql`select jsonb_array_elements(${revisions.content} -> 'photos') ->> 'key' from ${revisions}
  join ${listings} on ${listings.id} = ${revisions.listingId} join ${shops} on ${shops.id} = ${listings.shopId}
  where (${CLOSED_LONG_AGO}) is not true`;
const IN_USE = among(sql`${OTHERS_NEED} union all select ${users.avatarKey} from ${users} union all ${IN_LISTINGS}`);

/** The files go before the deletion commits, so that a crash leaves rows to be found again, not pictures that nothing can remove. */
const deletePhotos = (ctx: Context, which: SQL | undefined): Promise<void> =>
  transaction(ctx, async tx => {
    for (const { key } of await tx.db.delete(media).where(which).returning({ key: media.key })) {
      await removePhotoFiles(tx, key);
    }
  });

/** A photo is first marked, and deleted only if nothing uses it for long after: a draft on a phone that is offline may still name it. */
export async function clearUnusedPhotos(ctx: Context): Promise<void> {
  await ctx.db
    .update(media)
    .set({ unusedSince: null })
    .where(and(isNotNull(media.unusedSince), IN_USE));
  await ctx.db
    .update(media)
    .set({ unusedSince: sql`now()` })
    .where(and(isNull(media.unusedSince), not(IN_USE)));
  await deletePhotos(ctx, lt(media.unusedSince, sql`now() - make_interval(days => ${LIMITS.unusedPhotoDays})`));
}

/** Deletes a deleted account's photos. If a crash interrupts it, `clearUnusedPhotos` removes the rest later. */
export const deletePhotosOf = (ctx: Context, ownerId: string): Promise<void> =>
  deletePhotos(
    ctx,
    and(eq(media.ownerId, ownerId), not(among(sql`${OTHERS_NEED} union all ${IN_LISTINGS} and ${shops.ownerId} = ${ownerId}`)))
  );
