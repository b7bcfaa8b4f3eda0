import { isDeepStrictEqual } from 'node:util';
import type { ListingContent } from '@marketplace/contract/api/listingFields';
import { and, desc, eq, inArray, isNull, ne, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Context } from '../core/context';
import { listings, revisions } from '../db/tables/listings';
import { listedPhotos } from '../db/tables/screening';
import type { ListingView } from '../listings/listingViews';
import { lookalikeKey } from '../accounts/lookalikes';

/** Of the shop's other listings, only those with the likest titles are compared. */
const LIKEST_TITLES = 20;
const COPY_PREFIX = /^(?:cop(?:y of|ie de) )+/i;

/** The keys of every photo known to be a copy of these, among `among`. */
async function copiesAmong({ db }: Context, keys: string[], among: string[]): Promise<string[]> {
  const ours = alias(listedPhotos, 'ours');
  const rows = await db
    .select({ key: listedPhotos.key })
    .from(listedPhotos)
    .innerJoin(ours, eq(ours.groupKey, listedPhotos.groupKey))
    .where(and(inArray(ours.key, keys), inArray(listedPhotos.key, among)));
  return rows.map(({ key }) => key);
}

const keysOf = ({ photos }: ListingContent) => photos.map(({ key }) => key);
const titleKey = ({ title }: ListingContent) => lookalikeKey(title.replace(COPY_PREFIX, ''));
const variantOf = ({ condition, colour, attributes }: ListingContent) => ({ condition, colour, attributes });

/**
 * An earlier listing of the same shop for the same thing: the same title, condition, colour and attributes, with the same description
 * or a photo in common. A trader's ten "Pagne wax" with ten photos and no description are ten things.
 */
export async function earlierTwin(ctx: Context, { listing, revision: { content } }: ListingView): Promise<string | undefined> {
  const cameFirst = listing.publishedAt
    ? sql`${listings.publishedAt} < ${listing.publishedAt.toISOString()}`
    : sql`(${listings.publishedAt} is not null or (${listings.submittedAt}, ${listings.id}) < (${listing.submittedAt?.toISOString()}, ${listing.id}))`;
  const others = await ctx.db
    .select({ id: listings.id, content: revisions.content })
    .from(listings)
    .innerJoin(revisions, and(eq(revisions.listingId, listings.id), eq(revisions.version, listings.submittedVersion)))
    .where(
      and(
        eq(listings.shopId, listing.shopId),
        ne(listings.id, listing.id),
        or(
          and(inArray(listings.state, ['live', 'pending', 'needs_fix']), isNull(listings.withdrawnAt), cameFirst),
          eq(listings.state, 'removed')
        )
      )
    )
    .orderBy(desc(sql`similarity(${revisions.content} ->> 'title', ${content.title})`), desc(listings.submittedAt))
    .limit(LIKEST_TITLES);

  const alike = others.filter(
    other => titleKey(other.content) === titleKey(content) && isDeepStrictEqual(variantOf(other.content), variantOf(content))
  );
  if (alike.length === 0) return undefined;
  const copies = await copiesAmong(
    ctx,
    keysOf(content),
    alike.flatMap(other => keysOf(other.content))
  );
  const description = lookalikeKey(content.description);
  return alike.find(
    other =>
      keysOf(other.content).some(key => copies.includes(key)) || (description && lookalikeKey(other.content.description) === description)
  )?.id;
}
