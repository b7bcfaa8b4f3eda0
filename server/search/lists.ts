import type { Page, PageQuery } from '@marketplace/contract/api/fields';
import type { Parsed } from '@marketplace/contract/api/index';
import type { ListingCard } from '@marketplace/contract/api/listings';
import type { Context } from '../core/context';
import type { Db } from '../db/database';
import { listingSeenBy } from '../listings/listingViews';
import { chosen, type Choices } from './filters';
import type { Selection } from './planner/selection';
import { readListCursor, stagedPage } from './stages';
import { variedPage } from './variedFeed';

type Cards = Promise<Page<ListingCard>>;

/** From the narrowest choice to the widest, each without the one before it. */
const widening = (steps: Choices[]): Selection[] => steps.map((step, i) => ({ ...chosen(step), unless: chosen(steps[i - 1] ?? {}).match }));

/** Newest in the city, then newest elsewhere: the feed, or with `discounted` the deals. */
export function cityFirst(db: Db, viewerId: string | null, query: Parsed<'GET /feed', 'query'> & { discounted?: boolean }): Cards {
  const { city, discounted, cursor, limit } = query;
  const stages = widening(city ? [{ city: [city] }, {}] : [{}]).map(stage => ({ ...stage, discounted }));
  if (query.varied) return variedPage(db, viewerId, stages, query);
  return stagedPage(db, { viewerId, stages, sorting: { by: 'newest' }, from: readListCursor(cursor), limit });
}

/** The same kind and brand, then the same kind, then the same category. */
export async function similarListings(ctx: Context, viewerId: string | null, id: string, { cursor, limit }: PageQuery): Cards {
  const { category, kind, brand } = await listingSeenBy(ctx, viewerId, id);
  const shared = Object.entries({ category, kind, brand }).flatMap(([name, value]) =>
    value ? [[name, [value]] as [string, string[]]] : []
  );
  const stages = widening(shared.map((_, dropped) => Object.fromEntries(shared.slice(0, shared.length - dropped))));
  return stagedPage(ctx.db, { viewerId, stages, sorting: { by: 'newest' }, from: readListCursor(cursor), limit, except: id });
}
