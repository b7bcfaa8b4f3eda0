import path from 'node:path';
import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

type Rows<Row> = { rows: Row[] };

interface RowsResult extends PgQueryResultHKT {
  type: Rows<this['row']>;
}

/** Either driver, or a transaction on it. Raw `count(*)` and bigint come as strings from pg: use `count()` or `mapWith(Number)`. */
export type Db = PgDatabase<RowsResult>;

export interface Database {
  /** For commands and timed work, whose statements may be long. */
  db: Db;
  /** The same database, where a statement is soon given up. Absent where it cannot hang apart from this process. */
  forRequests?: Db;
  /** Hears what other processes publish. `onGap` says that some may have been missed. Absent where there can be no other process. */
  listen?(channel: string, onPayload: (payload: string) => void, onGap: () => void): Promise<void>;
  close(): Promise<void>;
}

// The build copies the folder beside the bundle.
export const MIGRATIONS = { migrationsFolder: path.join(__dirname, 'migrations') };

/**
 * Compiling, or starting parallel workers, costs more than it saves on short queries. With less memory, the matches of a common
 * prefix would be checked again row by row.
 */
export const PLANNER_SETTINGS = { jit: 'off', max_parallel_workers_per_gather: '0', work_mem: '32MB' };

/** The only row of a statement that always returns one, such as an insert with `returning`. */
export function theRow<Row>(rows: Row[]): Row {
  if (!rows[0]) throw new Error('The statement gave no row');
  return rows[0];
}
