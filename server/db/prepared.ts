import { sql, type Column, type SQL } from 'drizzle-orm';
import { PgDialect, type PreparedQueryConfig } from 'drizzle-orm/pg-core';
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

/** A parameter wrapped so that PostgreSQL's planner cannot see its value. One plan then serves every value, and is cached. */
export const opaqueParam = (name: string, type: string): SQL => sql`(select ${sql.placeholder(name)}::${sql.raw(type)})`;

const dialect = new PgDialect({ casing: 'snake_case' });

/** Several fields as one JSON array, which either driver decodes in less than half the time that it takes over separate fields. */
function packing<Row>(fields: Record<keyof Row, Column | SQL>) {
  const entries = Object.entries<Column | SQL>(fields);
  const columns = entries.map(([name, field]) => ({ name, isDate: 'dataType' in field && field.dataType === 'date' }));
  // V8 makes a slow dictionary of an object that gets this many fields one by one.
  const blank: Record<string, unknown> = { ...Object.fromEntries(entries.map(([name]) => [name, null])) };
  return {
    array: sql`json_build_array(${sql.join(
      entries.map(([, field]) => field),
      sql`, `
    )})`,
    unpack(values: unknown[]): Row {
      const row = { ...blank };
      columns.forEach(({ name, isDate }, i) => (row[name] = isDate && values[i] ? new Date(values[i] as string) : values[i]));
      return row as Row;
    },
  };
}

/** Stands for a group of fields in a `select` with a join, and gives the same object sooner. */
export function packed<Row>(fields: Record<keyof Row, Column>): SQL<Row> {
  const { array, unpack } = packing<Row>(fields);
  return array.mapWith(unpack) as SQL<Row>;
}

/** `select <fields> <rest>`, for `preparedByShape`. Unlike Drizzle's builder it can read from any subquery. */
export function selectFields<Row>(db: Db, fields: Record<keyof Row, Column | SQL>, rest: SQL) {
  const { array, unpack } = packing<Row>(fields);
  const query = dialect.sqlToQuery(sql`select ${array} as row ${rest}`);
  return {
    prepare(statementName: string): Statement<Row[]> {
      type Config = PreparedQueryConfig & { execute: { rows: { row: unknown[] }[] } };
      const statement = db._.session.prepareQuery<Config>(query, undefined, statementName, false);
      return { execute: async values => (await statement.execute(values)).rows.map(({ row }) => unpack(row)) };
    },
  };
}
