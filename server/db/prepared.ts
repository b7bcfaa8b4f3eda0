import { sql, type SQL } from 'drizzle-orm';
import type { Db } from './database';

interface Statement<Result> {
  execute(values: Record<string, unknown>): Promise<Result>;
}

let statementCount = 0;

/**
 * Builds, parses and plans a statement once for each `shape`, not once a request. A shape holds whatever changes the SQL's text, and
 * there must be few of them, as each connection keeps every plan.
 */
export function preparedByShape<Shape, Result>(build: (db: Db, shape: Shape) => { prepare(name: string): Statement<Result> }) {
  const statementsOf = new WeakMap<Db, Map<string, Statement<Result>>>();
  const names = new Map<string, string>();
  return (db: Db, shape: Shape, values: Record<string, unknown>): Promise<Result> => {
    const key = JSON.stringify(shape);
    const statements = statementsOf.get(db) ?? new Map<string, Statement<Result>>();
    let statement = statements.get(key);
    if (!statement) {
      const name = names.get(key) ?? `s${++statementCount}`;
      names.set(key, name);
      statement = build(db, shape).prepare(name);
      statementsOf.set(db, statements.set(key, statement));
    }
    return statement.execute(values);
  };
}

/** A parameter that the planner cannot see, so that one plan serves every value and PostgreSQL keeps it. */
export const unseen = (name: string, type: string): SQL => sql`(select ${sql.placeholder(name)}::${sql.raw(type)})`;
