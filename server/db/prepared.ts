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

/**
 * `select <fields> <rest>`, for `preparedByShape`. Unlike Drizzle's builder it can read from any subquery. Each row travels as one JSON
 * value, which either driver decodes in less than half the time that it takes over separate fields.
 */
export function selectFields<Row>(db: Db, fields: Record<keyof Row, Column | SQL>, rest: SQL) {
  const entries = Object.entries<Column | SQL>(fields);
  const list = sql.join(
    entries.map(([name, field]) => sql`${field} as ${sql.identifier(name)}`),
    sql`, `
  );
  const dates = entries.flatMap(([name, field]) => ('dataType' in field && field.dataType === 'date' ? name : []));
  const query = dialect.sqlToQuery(sql`select to_json(selected) as row from (select ${list} ${rest}) as selected`);
  return {
    prepare(statementName: string): Statement<Row[]> {
      type Config = PreparedQueryConfig & { execute: { rows: { row: Record<string, unknown> }[] } };
      const statement = db._.session.prepareQuery<Config>(query, undefined, statementName, false);
      return {
        async execute(values) {
          const { rows } = await statement.execute(values);
          for (const { row } of rows) for (const name of dates) row[name] &&= new Date(row[name] as string);
          return rows.map(({ row }) => row as Row);
        },
      };
    },
  };
}
