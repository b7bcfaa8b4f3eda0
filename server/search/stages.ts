import { id, type Page } from '@marketplace/contract/api/fields';
import type { ListingCard } from '@marketplace/contract/api/listings';
import { z } from 'zod';
import { pageFrom, readCursor } from '../core/paging';
import type { Db } from '../db/database';
import { presentCard } from '../listings/cards';
import { scanCards } from './planner/scan';
import type { Selection } from './planner/selection';
import { positionOf, type Position, type ScannedRow, type Sorting } from './planner/sorting';

const figure = z.number().min(0).max(1e30);
const cursorShape = z.tuple([z.int().min(0).max(99), figure, z.int().min(0).max(Date.UTC(3000)), id], figure);

export interface ListCursor {
  stage: number;
  position: Position;
  /** What the list fixed on its first page and needs again. */
  memo: number[];
}

export function readListCursor(cursor: string | undefined): ListCursor | undefined {
  if (!cursor) return undefined;
  const [stage, sortFigure, time, lastId, ...memo] = readCursor(cursorShape, cursor);
  return { stage, position: [sortFigure, time, lastId], memo };
}

export interface Stage extends Selection {
  /** If it is not the list's. */
  sorting?: Sorting;
  /** Its cards are marked as only close to what was asked. */
  approximate?: true;
  /** Set once it has been read from start to end, so that a request that needs it twice reads it once. */
  whole?: ScannedRow[];
}

export interface StagedList {
  viewerId: string | null;
  /** Shown one after the other: my city then the rest, or the matches then the closest. No listing may be in two. */
  stages: Stage[];
  sorting: Sorting;
  from: ListCursor | undefined;
  limit: number;
  memo?: number[];
  /** A listing to leave out. */
  except?: string;
}

/** Pages by position, so that listings published meanwhile never repeat or skip one. */
export async function stagedPage(
  db: Db,
  { viewerId, stages, sorting, from, limit, memo = [], except }: StagedList
): Promise<Page<ListingCard>> {
  const found: { stage: number; row: ScannedRow }[] = [];
  for (const [stage, selection] of stages.entries()) {
    if (stage < (from?.stage ?? 0) || found.length > limit) continue;
    const after = stage === from?.stage ? from.position : undefined;
    const take = limit + 1 - found.length + (except ? 1 : 0);
    const rows = selection.whole ?? (await scanCards(db, { viewerId, selection, sorting: selection.sorting ?? sorting, after, take }));
    if (!after && rows.length < take) selection.whole = rows;
    found.push(...rows.filter(row => row.id !== except).map(row => ({ stage, row })));
  }
  return pageFrom(
    found,
    limit,
    ({ stage, row }) => [stage, ...positionOf(stages[stage]?.sorting ?? sorting, row), ...memo],
    ({ stage, row }) => Object.assign(presentCard(row), { approximate: stages[stage]?.approximate })
  );
}
