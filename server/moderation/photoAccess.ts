import type { PhotoSize } from '@marketplace/contract/references';
import { and, arrayContains, eq, exists, inArray, not, notExists, or, sql, type SQL } from 'drizzle-orm';
import type { FastifyReply } from 'fastify';
import { readAccessToken, signedInUser } from '../core/accessTokens';
import type { Context } from '../core/context';
import { found, RequestError } from '../core/errors';
import { preparedByShape, opaqueParam } from '../db/prepared';
import { users } from '../db/tables/accounts';
import { listings, revisions } from '../db/tables/listings';
import { media } from '../db/tables/media';
import { orderLines, orders } from '../db/tables/orders';
import { reports } from '../db/tables/reports';
import { shops } from '../db/tables/shops';
import { shopOpenTo, visibleTo } from '../listings/visibility';
import { sendPhotoFile } from '../media/photoFiles';

const ONE = { one: sql`1` };

const IS_ON_SHOW = and(eq(revisions.version, listings.publishedVersion), visibleTo(null, 'lookup'));

// Written as an aggregate because with `exists` the planner expects an early match, and reads every revision instead of using the
// `revisions_photos` index. `offset 0` keeps it from joining every listing for the same reason.
const IS_TAKEN_DOWN = sql`(
  select (bool_or(${listings.state} = 'removed') and not bool_or(${IS_ON_SHOW})) or bool_and(${listings.withdrawnAt} is not null)
  from ${revisions}, lateral (select * from ${listings} where ${listings.id} = ${revisions.listingId} offset 0) as ${listings}
  where ${revisions.content} -> 'photos' @> jsonb_build_array(jsonb_build_object('key', ${media.key}))
) is true`;

/**
 * A photo opens for anyone who has its random address, until it is taken down: its owner's shop is closed or suspended, a listing
 * with it was removed and nothing on show uses it, or every listing with it was deleted. One sent with a report or an answer never does.
 */
function isRestricted({ db }: Pick<Context, 'db'>): SQL<boolean> {
  const shutShop = db
    .select(ONE)
    .from(shops)
    .where(and(eq(shops.ownerId, media.ownerId), not(shopOpenTo(null, shops.id))));
  const asAvatar = db
    .select(ONE)
    .from(users)
    .where(and(eq(users.id, media.ownerId), eq(users.avatarKey, media.key)));
  return sql<boolean>`${or(media.confidential, exists(shutShop), and(IS_TAKEN_DOWN, notExists(asAvatar)))}`;
}

const readPhoto = preparedByShape(db =>
  db
    .select({ ownerId: media.ownerId, restricted: isRestricted({ db }) })
    .from(media)
    .where(eq(media.key, opaqueParam('key', 'text')))
);

/** Those of `keys` that anyone may open. */
export async function unrestrictedPhotos(ctx: Context, keys: string[]): Promise<string[]> {
  const rows = await ctx.db
    .select({ key: media.key })
    .from(media)
    .where(and(inArray(media.key, keys), not(isRestricted(ctx))));
  return rows.map(({ key }) => key);
}

async function holdsPhoto({ db }: Context, userId: string, key: string): Promise<boolean> {
  if (await db.$count(reports, and(eq(reports.reporterId, userId), arrayContains(reports.photoKeys, [key])))) return true;
  const lines = await db
    .select(ONE)
    .from(orderLines)
    .innerJoin(orders, eq(orders.id, orderLines.orderId))
    .where(and(eq(orders.buyerId, userId), sql`${orderLines.photo} ->> 'key' = ${key}`))
    .limit(1);
  return lines.length > 0;
}

/** A restricted photo is for moderators, its owner, and those whose order or report holds it. */
async function mayOpenRestricted(ctx: Context, authorization: string | undefined, key: string, ownerId: string): Promise<boolean> {
  if (!authorization) return false;
  const user = await signedInUser(ctx, await readAccessToken(ctx, authorization.replace(/^Bearer /i, '')));
  return user.role === 'moderator' || user.id === ownerId || holdsPhoto(ctx, user.id, key);
}

/** Every photo leaves the server here. */
export async function servePhoto(ctx: Context, reply: FastifyReply, key: string, size: PhotoSize): Promise<FastifyReply> {
  const { ownerId, restricted } = found((await readPhoto(ctx.db, null, { key }))[0]);
  if (restricted && !(await mayOpenRestricted(ctx, reply.request.headers.authorization, key, ownerId))) throw new RequestError('not_found');
  // A device keeps what it was shown, to save data. A shared cache would go on showing it to others after it is taken down.
  reply.header('cache-control', restricted ? 'no-store' : 'private, max-age=31536000, immutable');
  return sendPhotoFile(ctx, reply, key, size);
}
