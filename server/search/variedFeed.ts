import { id, type Page, type PageQuery } from '@marketplace/contract/api/fields';
import type { ListingCard } from '@marketplace/contract/api/listings';
import { z } from 'zod';
import { readCursor, writeCursor } from '../core/paging';
import type { Db } from '../db/database';
import { presentCard } from '../listings/cards';
import { scanCards } from './planner/scan';
import type { Selection } from './planner/selection';
import { positionOf, type Position } from './planner/sorting';
import { pass, RUN_MAX, RUN_SHOWN, type Trail } from './runs';

const NEWEST = { by: 'newest' } as const;

const time = z.int().min(0).max(Date.UTC(3000));
const cursorShape = z.tuple([
  z.int().min(0),
  z.tuple([z.literal(0), time, id]),
  z.array(z.tuple([id, time, z.int().min(1).max(RUN_MAX)])).max(2),
]);

type Cursor = [stage: number, position: Position | undefined, trail: Trail];

async function* cardsAfter(db: Db, viewerId: string | null, stages: Selection[], [firstStage, start]: Cursor, firstTake: number) {
  for (const [stage, selection] of [...stages.entries()].slice(firstStage)) {
    let after = stage === firstStage ? start : undefined;
    for (let take = firstTake; ; take = Math.min(take * 2, RUN_MAX)) {
      const rows = await scanCards(db, { viewerId, selection, sorting: NEWEST, after, take });
      for (const row of rows) yield { stage, row, position: (after = positionOf(NEWEST, row)) };
      if (rows.length < take) break;
    }
  }
}

/** Newest first, with each shop's run cut to its first cards. The last of those says how many follow it, in `moreFromShop`. */
export async function variedPage(
  db: Db,
  viewerId: string | null,
  stages: Selection[],
  { cursor, limit }: PageQuery
): Promise<Page<ListingCard>> {
  let reached: Cursor = cursor ? readCursor(cursorShape, cursor) : [0, undefined, []];
  let nextCursor: string | null = null;
  const items: ListingCard[] = [];
  /** By shop, the card of this page that counts the rest of its run. */
  const counting = new Map<string, ListingCard>();

  for await (const { stage, row, position } of cardsAfter(db, viewerId, stages, reached, limit + RUN_SHOWN)) {
    const trail = pass(stage === reached[0] ? reached[2] : [], row.shopId, position[1]);
    const [[, , place]] = trail;
    if (place > RUN_SHOWN) {
      const card = counting.get(row.shopId);
      if (card) card.moreFromShop = place - RUN_SHOWN;
    } else {
      counting.delete(row.shopId);
      if (items.length < limit) {
        const card = presentCard(row);
        items.push(card);
        if (place === RUN_SHOWN) counting.set(row.shopId, card);
      } else nextCursor ??= writeCursor(reached);
    }
    reached = [stage, position, trail];
    // A full page reads on until the runs that it counts have ended.
    if (nextCursor && !trail.some(([shopId]) => counting.has(shopId))) break;
  }
  return { items, nextCursor };
}
