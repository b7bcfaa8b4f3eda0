import { id, type Page, type PageQuery } from '@marketplace/contract/api/fields';
import { asc, desc, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';
import { RequestError } from './errors';

export const writeCursor = (position: unknown[]): string => Buffer.from(JSON.stringify(position)).toString('base64url');

export function readCursor<Shape extends z.ZodType>(shape: Shape, cursor: string): z.output<Shape> {
  try {
    return shape.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new RequestError('invalid', { fields: { cursor: 'invalid' } });
  }
}

export const cursorTime = z
  .int()
  .min(0)
  .max(Date.UTC(3000))
  .transform(ms => new Date(ms).toISOString());
const timeAndId = z.tuple([cursorTime, id]);

/** `rows` holds one more than `limit` when there is a next page. */
export function pageFrom<Row, Item>(
  rows: Row[],
  limit: number,
  positionOf: (row: Row) => unknown[],
  present: (row: Row) => Item
): Page<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return { items: rows.slice(0, limit).map(present), nextCursor: last ? writeCursor(positionOf(last)) : null };
}

interface TimePager {
  after: SQL | undefined;
  order: SQL[];
  take: number;
  page<Row, Item>(rows: Row[], positionOf: (row: Row) => [Date | null, string], present: (row: Row) => Item): Page<Item>;
}

/** Pages by position, not by offset, so that rows added meanwhile never repeat or skip one. */
export function pageByTime(first: 'newest' | 'oldest', time: SQLWrapper, rowId: SQLWrapper, { cursor, limit }: PageQuery): TimePager {
  const position = cursor ? readCursor(timeAndId, cursor) : undefined;
  const [beyond, direction] = first === 'newest' ? [sql`<`, desc] : [sql`>`, asc];
  return {
    after: position && sql`(${time}, ${rowId}) ${beyond} (${position[0]}::timestamptz, ${position[1]})`,
    order: [direction(time), direction(rowId)],
    take: limit + 1,
    page: (rows, positionOf, present) => pageFrom(rows, limit, row => positionOf(row).map(part => part?.valueOf()), present),
  };
}
