import type { Listing } from '@marketplace/contract/api/listings';
import { LIMITS } from '@marketplace/contract/limits';
import { and, eq, isNull, or, sql } from 'drizzle-orm';
import type { Context } from '../core/context';
import { opaqueParam, preparedByShape } from '../db/prepared';
import { listings } from '../db/tables/listings';
import { asPublished } from './cards';
import { visibleTo } from './visibility';

/** Another listing names this one as its group. That links the two without an edit, which would send this one back to review. */
export const HEADS_COLOUR_GROUP = sql<boolean>`exists (select from ${listings} as other where other.colour_group = ${listings.id})`;

const readGroup = preparedByShape((db, isSignedIn: boolean) => {
  const group = opaqueParam('group', 'text');
  return db
    .select({ id: listings.id, colour: listings.colour, cover: listings.cover, state: listings.state })
    .from(listings)
    .where(
      and(
        or(eq(listings.colourGroup, group), and(eq(listings.id, group), isNull(listings.colourGroup))),
        // So that no shop can put its goods on another's listing.
        eq(listings.shopId, opaqueParam('shopId', 'text')),
        visibleTo(isSignedIn ? opaqueParam('viewerId', 'text') : null, 'lookup')
      )
    )
    .orderBy(listings.state, listings.publishedAt, listings.id)
    .limit(LIMITS.coloursShown);
});

/** The published colours of a listing's model, those still on sale first. Undefined if there is no other. */
export async function coloursOf(ctx: Context, viewerId: string | null, { id, shopId, colourGroup }: Listing): Promise<Listing['colours']> {
  const rows = await readGroup(ctx.db, viewerId !== null, { viewerId, shopId, group: colourGroup ?? id });
  if (rows.every(row => row.id === id)) return undefined;
  return rows.map(asPublished).map(row => ({ id: row.id, colour: row.colour, photo: row.cover, sold: row.state === 'sold' || undefined }));
}
